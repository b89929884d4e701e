import type { Ink } from '../../records/signature';
import { formatNumbers } from '../contentStream';
import type { Box } from '../geometry';
import { smoothStroke } from './strokePath';

const PATH_OPERATORS = { move: 'm', line: 'l', curve: 'c' };

/** Returns the operators that stroke `ink` inside `box`, in the current colour. */
export function drawInk({ strokes, strokeWidth }: Ink, { left, bottom, right, top }: Box): string {
  const path = strokes.flatMap(smoothStroke).map(({ command, points }) => {
    const coordinates = points.flatMap(({ x, y }) => [
      left + x * (right - left),
      top - y * (top - bottom),
    ]);
    return `${coordinates.map((value) => value.toFixed(2)).join(' ')} ${PATH_OPERATORS[command]}`;
  });
  return `1 J 1 j ${formatNumbers([strokeWidth * (right - left)])} w\n${path.join('\n')} S`;
}
