import type { Pixels } from '../image/offscreenCanvas';

const CHANNEL_COUNT = 4;

/** Returns the mean of each square of `factor` by `factor` pixels. It must divide both edges. */
export function averageBlocks({ width, height, data }: Pixels, factor: number): Pixels {
  const size = { width: width / factor, height: height / factor };
  const sums = new Uint32Array(size.width * size.height * CHANNEL_COUNT);
  for (let y = 0, offset = 0; y < height; y++) {
    const rowStart = Math.floor(y / factor) * size.width;
    for (let x = 0; x < width; x++) {
      const sumOffset = (rowStart + Math.floor(x / factor)) * CHANNEL_COUNT;
      for (let channel = 0; channel < CHANNEL_COUNT; channel++)
        sums[sumOffset + channel]! += data[offset++]!;
    }
  }
  return { ...size, data: Uint8ClampedArray.from(sums, (sum) => sum / factor ** 2) };
}
