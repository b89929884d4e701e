// Light varies slowly over a page, so it is measured on a coarse grid and then interpolated.
import type { ImageSize } from '../image/offscreenCanvas';
import type { Plane } from './planes';

export interface CellGrid extends ImageSize {
  /** The edge of a cell, in pixels. */
  cellSize: number;
}

// A cell is then about 0.75 mm of an A4 page.
const CELLS_ALONG_LONGER_EDGE = 400;

export function createCellGrid({ width, height }: ImageSize): CellGrid {
  const cellSize = Math.ceil(Math.max(width, height) / CELLS_ALONG_LONGER_EDGE);
  return { width: Math.ceil(width / cellSize), height: Math.ceil(height / cellSize), cellSize };
}

export function forEachPixel(
  { width, height }: ImageSize,
  grid: CellGrid,
  visit: (offset: number, cellIndex: number) => void,
): void {
  for (let y = 0; y < height; y++) {
    let cellIndex = Math.floor(y / grid.cellSize) * grid.width;
    for (let x = 0; x < width; cellIndex++) {
      const cellEnd = Math.min(x + grid.cellSize, width);
      for (; x < cellEnd; x++) visit(4 * (y * width + x), cellIndex);
    }
  }
}

/** Fills `row` with the values of `cells`, interpolated for the row of pixels at `y`. */
export function interpolateRow(
  cells: Plane,
  { cellSize }: CellGrid,
  y: number,
  row: Float32Array,
): void {
  const { width, height, values } = cells;
  const position = Math.min(Math.max((y + 0.5) / cellSize - 0.5, 0), height - 1);
  const upper = Math.floor(position) * width;
  const lower = Math.ceil(position) * width;
  const getValue = (column: number): number =>
    values[upper + column]! + (values[lower + column]! - values[upper + column]!) * (position % 1);

  let x = 0;
  let leftValue = getValue(0);
  for (let column = 0; column <= width; column++) {
    const rightValue = getValue(Math.min(column, width - 1));
    const rightX = (column + 0.5) * cellSize - 0.5;
    const slope = (rightValue - leftValue) / cellSize;
    for (; x <= rightX && x < row.length; x++) row[x] = rightValue - slope * (rightX - x);
    leftValue = rightValue;
  }
}
