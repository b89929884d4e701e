import { smoothStroke } from '../../../pdf/fill/strokePath';
import type { Ink } from '../../../records/signature';
import type { Point } from '../../../utils/geometry';

const SVG_COMMANDS = { move: 'M', line: 'L', curve: 'C' };
const ROUNDING_FACTOR = 10_000;

export function formatSvgPath(stroke: readonly Point[]): string {
  'worklet';
  return smoothStroke(stroke)
    .map(({ command, points }) => {
      const coordinates = points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`);
      return SVG_COMMANDS[command] + coordinates.join(' ');
    })
    .join('');
}

function getRange(values: readonly number[], margin: number): { start: number; length: number } {
  const start = values.reduce((min, value) => Math.min(min, value)) - margin;
  const end = values.reduce((max, value) => Math.max(max, value)) + margin;
  return { start, length: end - start };
}

function roundFraction(value: number): number {
  return Math.round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR;
}

/** Crops strokes, of which there must be some, to the box that holds their ink. */
export function createInk(strokes: readonly Point[][], penWidth: number): Ink {
  const points = strokes.flat();
  const xRange = getRange(
    points.map(({ x }) => x),
    penWidth,
  );
  const yRange = getRange(
    points.map(({ y }) => y),
    penWidth,
  );
  return {
    strokes: strokes.map((stroke) =>
      stroke.map(({ x, y }) => ({
        x: roundFraction((x - xRange.start) / xRange.length),
        y: roundFraction((y - yRange.start) / yRange.length),
      })),
    ),
    strokeWidth: penWidth / xRange.length,
    aspectRatio: xRange.length / yRange.length,
  };
}
