import type { Pixels } from '../image/offscreenCanvas';
import { forEachPixel, type CellGrid } from './cells';
import {
  closePlane,
  createLuminancePlane,
  createPlane,
  filterPlane,
  getChromaDistance,
  getColor,
  getMedianColor,
  getPercentile,
  mapChannels,
  type ColorPlanes,
  type Plane,
} from './planes';

const PRINT_RADIUS_CELLS = 3;
const PAPER_PERCENTILE = 0.75;
const COLOR_SAMPLE_STEP = 7;
const MIN_SHADOW_BRIGHTNESS = 0.25;
// A shadow is lit by other light than the rest of the page, and so has another tint.
const MAX_SHADOW_CHROMA_DISTANCE = 0.18;
// A patch that is enclosed by lighter paper is a crease if it is this light, and else a picture.
const MIN_CREASE_BRIGHTNESS = 0.9;

/** Averages the pixels of each cell that are at least as light as its mean, which leaves out ink. */
function measureCells(pixels: Pixels, grid: CellGrid): ColorPlanes {
  const { data } = pixels;
  const createTotals = (): Uint32Array => new Uint32Array(grid.width * grid.height);
  const [greenTotals, counts, lightCounts] = mapChannels(createTotals);
  const [reds, greens, blues] = mapChannels(createTotals);
  forEachPixel(pixels, grid, (offset, index) => {
    greenTotals[index]! += data[offset + 1]!;
    counts[index]!++;
  });
  forEachPixel(pixels, grid, (offset, index) => {
    if (data[offset + 1]! * counts[index]! < greenTotals[index]!) return;
    reds[index]! += data[offset]!;
    greens[index]! += data[offset + 1]!;
    blues[index]! += data[offset + 2]!;
    lightCounts[index]!++;
  });
  const getMeans = (totals: Uint32Array): Plane =>
    createPlane(grid, (index) => totals[index]! / lightCounts[index]!);
  return [getMeans(reds), getMeans(greens), getMeans(blues)];
}

/**
 * Raises each dark patch to the level at which it would spill over the border (a morphological
 * reconstruction). A shadow comes in from the border, so it stays.
 */
function fillBasins({ width, height, values }: Plane): Float32Array {
  const levels = values.slice();
  for (let y = 1; y < height - 1; y++) levels.fill(Infinity, y * width + 1, (y + 1) * width - 1);
  // Two sweeps each way follow any shadow that is not a spiral.
  for (const step of [1, -1, 1, -1]) {
    const [first, last] = [width + 1, levels.length - width - 2];
    for (let index = step > 0 ? first : last; index >= first && index <= last; index += step) {
      const level = Math.min(levels[index]!, levels[index - step]!, levels[index - step * width]!);
      levels[index] = Math.max(values[index]!, level);
    }
  }
  return levels;
}

/** Returns 1 for the cells that show bare paper, and 0 for pictures, colored areas and the table. */
function findBarePaper(surfaces: ColorPlanes): Plane {
  const luminances = createLuminancePlane(surfaces).values;
  const sampleIndexes = Array.from(
    { length: Math.ceil(luminances.length / COLOR_SAMPLE_STEP) },
    (_, index) => index * COLOR_SAMPLE_STEP,
  );
  const paperLuminance = getPercentile(
    sampleIndexes.map((index) => luminances[index]!),
    PAPER_PERCENTILE,
  );
  const paper = getMedianColor(
    sampleIndexes
      .filter((index) => luminances[index]! >= paperLuminance)
      .map((index) => getColor(surfaces, index)),
  );
  const spillLevels = surfaces.map(fillBasins);
  return createPlane(surfaces[0], (index) => {
    const color = getColor(surfaces, index);
    return Number(
      luminances[index]! >= MIN_SHADOW_BRIGHTNESS * paperLuminance &&
        getChromaDistance(color, paper) <= MAX_SHADOW_CHROMA_DISTANCE &&
        color.every(
          (value, channel) => value >= MIN_CREASE_BRIGHTNESS * spillLevels[channel]![index]!,
        ),
    );
  });
}

/** Replaces each value whose weight is 0 by those around it, through a pyramid of half sizes. */
function fillGaps(plane: Plane, weights: Plane): Plane {
  const { width, height, values } = plane;
  if (values.length === 1 || !weights.values.includes(0)) return plane;
  const halfSize = { width: Math.ceil(width / 2), height: Math.ceil(height / 2) };
  const getHalfIndex = (index: number): number =>
    ((index / width) >> 1) * halfSize.width + ((index % width) >> 1);
  const halfWeights = createPlane(halfSize, () => 0);
  const totals = halfWeights.values.slice();
  weights.values.forEach((weight, index) => {
    halfWeights.values[getHalfIndex(index)]! += weight;
    totals[getHalfIndex(index)]! += weight * values[index]!;
  });
  const means = createPlane(halfSize, (index) => totals[index]! / (halfWeights.values[index] || 1));
  const halfValues = filterPlane(fillGaps(means, halfWeights), 1, 'mean').values;
  return createPlane(plane, (index) =>
    weights.values[index] ? values[index]! : halfValues[getHalfIndex(index)]!,
  );
}

/** Returns the color that bare paper has, or would have, in each cell. */
export function estimatePaper(pixels: Pixels, grid: CellGrid): ColorPlanes {
  const cells = measureCells(pixels, grid);
  const surfaces = mapChannels((channel) => closePlane(cells[channel], PRINT_RADIUS_CELLS));
  const weights = findBarePaper(surfaces);
  if (!weights.values.includes(1)) return surfaces;
  return mapChannels((channel) => fillGaps(surfaces[channel], weights));
}
