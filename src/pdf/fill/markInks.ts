import type { Ink } from '../../records/signature';

type Line = readonly [x1: number, y1: number, x2: number, y2: number];

function createMark(strokeWidth: number, ...lines: Line[]): Ink {
  const strokes = lines.map(([x1, y1, x2, y2]) => [
    { x: x1, y: y1 },
    { x: x2, y: y2 },
  ]);
  return { strokes, strokeWidth, aspectRatio: 1 };
}

export const MARK_INKS = {
  tick: createMark(0.12, [0.15, 0.55, 0.4, 0.8], [0.4, 0.8, 0.85, 0.2]),
  cross: createMark(0.12, [0.2, 0.2, 0.8, 0.8], [0.8, 0.2, 0.2, 0.8]),
  dot: createMark(0.5, [0.5, 0.5, 0.5, 0.5]),
};
