import type { ImageSize, Pixels } from '../image/offscreenCanvas';
import { mapCorners, type Corners } from './quadrilateral';

type Vector = [x: number, y: number, depth: number];

/** Maps (u, v) of the unit square to `u * across + v * down + origin`, divided by its depth. */
interface Homography {
  across: Vector;
  down: Vector;
  origin: Vector;
}

// That of a phone's main camera, 28 mm in 35 mm terms, as a share of the photo's longer edge.
const FOCAL_LENGTH = 0.8;

/** Heckbert, "Fundamentals of Texture Mapping and Image Warping", 2.2.3. */
function getHomography([first, second, third, fourth]: Corners): Homography {
  const skewX = first.x - second.x + third.x - fourth.x;
  const skewY = first.y - second.y + third.y - fourth.y;
  const [rightX, rightY] = [second.x - third.x, second.y - third.y];
  const [bottomX, bottomY] = [fourth.x - third.x, fourth.y - third.y];
  const determinant = rightX * bottomY - bottomX * rightY;
  const g = (skewX * bottomY - bottomX * skewY) / determinant;
  const h = (rightX * skewY - skewX * rightY) / determinant;
  return {
    across: [second.x * (1 + g) - first.x, second.y * (1 + g) - first.y, g],
    down: [fourth.x * (1 + h) - first.x, fourth.y * (1 + h) - first.y, h],
    origin: [first.x, first.y, 1],
  };
}

/**
 * Returns the size, in pixels, of the rectangle that `corners` show in perspective. It has the
 * rectangle's true proportions, and the detail of its nearer sides.
 */
export function getStraightenedSize(corners: Corners, photo: ImageSize): ImageSize {
  const points = mapCorners(corners, ({ x, y }) => ({
    x: (x - 0.5) * photo.width,
    y: (y - 0.5) * photo.height,
  }));
  const { across, down } = getHomography(points);
  const focalLength = FOCAL_LENGTH * Math.max(photo.width, photo.height);
  const getLength = ([x, y, depth]: Vector): number => Math.hypot(x, y, depth * focalLength);
  const nearestDepth = 1 + Math.min(0, across[2]) + Math.min(0, down[2]);
  return { width: getLength(across) / nearestDepth, height: getLength(down) / nearestDepth };
}

/** Blends two packed RGBA pixels, two channels at a time. `weight` is that of `second`, of 256. */
function blendPixels(first: number, second: number, weight: number): number {
  const even = Math.imul(first & 0xff00ff, 256 - weight) + Math.imul(second & 0xff00ff, weight);
  const odd =
    Math.imul((first >> 8) & 0xff00ff, 256 - weight) + Math.imul((second >> 8) & 0xff00ff, weight);
  return ((even >> 8) & 0xff00ff) | (odd & ~0xff00ff);
}

/** Resamples the part of `source` between `corners`, which are in its pixels, into a rectangle. */
export function straightenPixels(source: Pixels, corners: Corners, size: ImageSize): Pixels {
  const { across, down, origin } = getHomography(corners);
  const { width, height } = size;
  const stride = source.width;
  const input = new Int32Array(source.data.buffer);
  const output = new Int32Array(width * height);
  // Positions in `source` are counted in 256ths of a pixel.
  const maxX = 256 * (source.width - 1);
  const maxY = 256 * (source.height - 1);

  function straightenRow(row: number): void {
    const v = (row + 0.5) / height;
    const [acrossX, acrossY, acrossDepth] = across;
    const startX = v * down[0] + origin[0];
    const startY = v * down[1] + origin[1];
    const startDepth = v * down[2] + 1;
    for (let column = 0; column < width; column++) {
      const u = (column + 0.5) / width;
      const scale = 256 / (startDepth + u * acrossDepth);
      const x = Math.min(Math.max(((startX + u * acrossX) * scale - 128) | 0, 0), maxX);
      const y = Math.min(Math.max(((startY + u * acrossY) * scale - 128) | 0, 0), maxY);
      const upper = (y >> 8) * stride + (x >> 8);
      const lower = y < maxY ? upper + stride : upper;
      const step = x < maxX ? 1 : 0;
      output[row * width + column] = blendPixels(
        blendPixels(input[upper]!, input[upper + step]!, x & 255),
        blendPixels(input[lower]!, input[lower + step]!, x & 255),
        y & 255,
      );
    }
  }
  for (let row = 0; row < height; row++) straightenRow(row);
  return { width, height, data: new Uint8ClampedArray(output.buffer) };
}
