import type { Pixels } from '../image/offscreenCanvas';
import { createCellGrid, forEachPixel, interpolateRow, type CellGrid } from './cells';
import { eraseBorderStrips } from './eraseBorderStrips';
import { estimatePaper } from './estimatePaper';
import type { ScanColor } from './photoEdits';
import { closePlane, createPlane, filterPlane, getLuminance } from './planes';

const WHITE = 255;
// As shares of the paper's brightness. The white point lies below the paper's grain and noise.
const BLACK_POINT = 0.15;
const WHITE_POINT = 0.9;
const GAMMA = 1.35;

// The threshold lies this far from the background toward the darkest ink nearby.
const THRESHOLD_DEPTH_SHARE = 0.4;
const MIN_THRESHOLD_DEPTH = 28;
const MIN_THRESHOLD = 110;
const INK_RADIUS_CELLS = 2;

const TONE_CURVE = Uint8ClampedArray.from({ length: WHITE + 1 }, (_, value) => {
  const tone = Math.max(0, value / WHITE - BLACK_POINT) / (WHITE_POINT - BLACK_POINT);
  return WHITE * tone ** GAMMA;
});

function getRow({ width, data }: Pixels, y: number): Uint8ClampedArray {
  return data.subarray(4 * width * y, 4 * width * (y + 1));
}

function applyGains(row: Uint8ClampedArray, channel: number, gains: Float32Array): void {
  for (let x = 0, offset = channel; x < gains.length; x++, offset += 4) {
    const value = (row[offset]! * gains[x]!) | 0;
    row[offset] = TONE_CURVE[value < 255 ? value : 255]!;
  }
}

function applyThresholds(row: Uint8ClampedArray, thresholds: Float32Array): void {
  for (let x = 0, offset = 0; x < thresholds.length; x++, offset += 4) {
    row[offset] = row[offset + 1] = row[offset + 2] = row[offset]! < thresholds[x]! ? 0 : 255;
  }
}

/** Divides by the paper's color, which removes shadows and the tint of the light. */
function whitenPaper(pixels: Pixels, grid: CellGrid): void {
  const rowGains = new Float32Array(pixels.width);
  estimatePaper(pixels, grid).forEach(({ values }, channel) => {
    const gains = createPlane(grid, (index) => WHITE / Math.max(1, values[index]!));
    for (let y = 0; y < pixels.height; y++) {
      interpolateRow(gains, grid, y, rowGains);
      applyGains(getRow(pixels, y), channel, rowGains);
    }
  });
}

function convertToGray({ data }: Pixels): void {
  for (let offset = 0; offset < data.length; offset += 4) {
    const gray = getLuminance(data[offset]!, data[offset + 1]!, data[offset + 2]!);
    data[offset] = data[offset + 1] = data[offset + 2] = gray;
  }
}

/** The threshold follows the ink and its background, so faint and highlighted print both survive. */
function convertToBlackAndWhite(pixels: Pixels, grid: CellGrid): void {
  const { data } = pixels;
  const minimums = createPlane(grid, () => WHITE);
  const maximums = createPlane(grid, () => 0);
  forEachPixel(pixels, grid, (offset, index) => {
    const gray = data[offset]!;
    if (gray < minimums.values[index]!) minimums.values[index] = gray;
    if (gray > maximums.values[index]!) maximums.values[index] = gray;
  });
  const backgrounds = closePlane(maximums, INK_RADIUS_CELLS).values;
  const cellDepths = createPlane(grid, (index) => backgrounds[index]! - minimums.values[index]!);
  const depths = filterPlane(cellDepths, INK_RADIUS_CELLS, 'max').values;
  const thresholds = createPlane(grid, (index) => {
    const depth = Math.max(MIN_THRESHOLD_DEPTH, THRESHOLD_DEPTH_SHARE * depths[index]!);
    return Math.max(MIN_THRESHOLD, backgrounds[index]! - depth);
  });

  const rowThresholds = new Float32Array(pixels.width);
  for (let y = 0; y < pixels.height; y++) {
    interpolateRow(thresholds, grid, y, rowThresholds);
    applyThresholds(getRow(pixels, y), rowThresholds);
  }
}

/** Makes the photo of a page look like a scan of it, in place. */
export function cleanPage(pixels: Pixels, color: ScanColor): void {
  const grid = createCellGrid(pixels);
  whitenPaper(pixels, grid);
  eraseBorderStrips(pixels);
  if (color !== 'color') convertToGray(pixels);
  if (color === 'blackAndWhite') convertToBlackAndWhite(pixels, grid);
}
