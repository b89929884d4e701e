import type { ImageSize } from '../image/offscreenCanvas';

/** One channel of an image. */
export interface Plane extends ImageSize {
  values: Float32Array;
}

export type Color = [red: number, green: number, blue: number];
export type ColorPlanes = [red: Plane, green: Plane, blue: Plane];

export function createPlane(
  { width, height }: ImageSize,
  getValue: (index: number) => number,
): Plane {
  const values = new Float32Array(width * height);
  for (let index = 0; index < values.length; index++) values[index] = getValue(index);
  return { width, height, values };
}

export function mapChannels<Value>(getValue: (channel: 0 | 1 | 2) => Value): [Value, Value, Value] {
  return [getValue(0), getValue(1), getValue(2)];
}

export function getColor(planes: ColorPlanes, index: number): Color {
  return [planes[0].values[index]!, planes[1].values[index]!, planes[2].values[index]!];
}

export function getLuminance(red: number, green: number, blue: number): number {
  return 0.3 * red + 0.59 * green + 0.11 * blue;
}

export function createLuminancePlane([red, green, blue]: ColorPlanes): Plane {
  return createPlane(red, (index) =>
    getLuminance(red.values[index]!, green.values[index]!, blue.values[index]!),
  );
}

/** The difference in hue and saturation, from 0 to 2. A shadow hardly changes it. */
export function getChromaDistance(first: Color, second: Color): number {
  const firstSum = first[0] + first[1] + first[2] + 1;
  const secondSum = second[0] + second[1] + second[2] + 1;
  return (
    Math.abs(first[0] / firstSum - second[0] / secondSum) +
    Math.abs(first[1] / firstSum - second[1] / secondSum) +
    Math.abs(first[2] / firstSum - second[2] / secondSum)
  );
}

export function getPercentile(values: ArrayLike<number>, fraction: number): number {
  return Float32Array.from(values).sort()[Math.floor(fraction * (values.length - 1))] ?? 0;
}

export function getMedianColor(colors: readonly Color[]): Color {
  return mapChannels((channel) =>
    getPercentile(
      colors.map((color) => color[channel]),
      0.5,
    ),
  );
}

function getMinimum(values: Float32Array, start: number, end: number): number {
  let minimum = Infinity;
  for (let index = start; index < end; index++)
    if (values[index]! < minimum) minimum = values[index]!;
  return minimum;
}

function getMaximum(values: Float32Array, start: number, end: number): number {
  let maximum = -Infinity;
  for (let index = start; index < end; index++)
    if (values[index]! > maximum) maximum = values[index]!;
  return maximum;
}

function getMean(values: Float32Array, start: number, end: number): number {
  let total = 0;
  for (let index = start; index < end; index++) total += values[index]!;
  return total / (end - start);
}

type FilterKind = 'min' | 'max' | 'mean';

/** Filters each row and writes it as a column, so that two passes filter both directions. */
function filterAndTranspose(plane: Plane, radius: number, kind: FilterKind): Plane {
  const { width, height, values } = plane;
  const output = new Float32Array(values.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const start = y * width + Math.max(0, x - radius);
      const end = y * width + Math.min(width, x + radius + 1);
      if (kind === 'mean') output[x * height + y] = getMean(values, start, end);
      else if (kind === 'min') output[x * height + y] = getMinimum(values, start, end);
      else output[x * height + y] = getMaximum(values, start, end);
    }
  }
  return { width: height, height: width, values: output };
}

/** Replaces each value by the minimum, maximum or mean of the square around it. */
export function filterPlane(plane: Plane, radius: number, kind: FilterKind): Plane {
  return filterAndTranspose(filterAndTranspose(plane, radius, kind), radius, kind);
}

/** A morphological closing: it erases dark marks up to twice `radius` wide, and keeps other edges. */
export function closePlane(plane: Plane, radius: number): Plane {
  return filterPlane(filterPlane(plane, radius, 'max'), radius, 'min');
}
