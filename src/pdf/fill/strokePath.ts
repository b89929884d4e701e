import type { Point } from '../../utils/geometry';

/** One point is a move or a line, and three are a cubic Bézier curve. */
interface PathSegment {
  command: 'move' | 'line' | 'curve';
  points: Point[];
}

function interpolatePoints(from: Point, to: Point, fraction: number): Point {
  'worklet';
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/**
 * Rounds each of a finger's samples into a curve between the midpoints on either side of it. One
 * sample gives a line of no length, which a round cap draws as a dot.
 */
export function smoothStroke(stroke: readonly Point[]): PathSegment[] {
  'worklet';
  if (stroke.length === 0) return [];
  const segments: PathSegment[] = [{ command: 'move', points: [stroke[0]!] }];
  for (let index = 1; index < stroke.length - 1; index++) {
    const sample = stroke[index]!;
    const next = stroke[index + 1]!;
    const points = [
      interpolatePoints(sample, stroke[index - 1]!, 1 / 6),
      interpolatePoints(sample, next, 1 / 6),
      interpolatePoints(sample, next, 1 / 2),
    ];
    segments.push({ command: 'curve', points });
  }
  segments.push({ command: 'line', points: [stroke[stroke.length - 1]!] });
  return segments;
}
