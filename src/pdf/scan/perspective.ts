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

/** Resamples the part of `source` between `corners`, which are in its pixels, into a rectangle. */
export function straightenPixels(source: Pixels, corners: Corners, size: ImageSize): Pixels {
  const { across, down, origin } = getHomography(corners);
  const { width, height } = size;
  const input = source.data;
  const data = new Uint8ClampedArray(4 * width * height).fill(255);
  const maxX = source.width - 1;
  const maxY = source.height - 1;
  for (let row = 0, offset = 0; row < height; row++) {
    const v = (row + 0.5) / height;
    for (let column = 0; column < width; column++, offset += 4) {
      const u = (column + 0.5) / width;
      const scale = 1 / (u * across[2] + v * down[2] + 1);
      const x = Math.min(
        Math.max((u * across[0] + v * down[0] + origin[0]) * scale - 0.5, 0),
        maxX,
      );
      const y = Math.min(
        Math.max((u * across[1] + v * down[1] + origin[1]) * scale - 0.5, 0),
        maxY,
      );
      const left = x | 0;
      const top = y | 0;
      const rightStep = left < maxX ? 4 : 0;
      const downStep = top < maxY ? 4 * source.width : 0;
      for (let channel = 0; channel < 3; channel++) {
        const upper = 4 * (top * source.width + left) + channel;
        const lower = upper + downStep;
        const upperValue = input[upper]! + (input[upper + rightStep]! - input[upper]!) * (x - left);
        const lowerValue = input[lower]! + (input[lower + rightStep]! - input[lower]!) * (x - left);
        data[offset + channel] = upperValue + (lowerValue - upperValue) * (y - top);
      }
    }
  }
  return { width, height, data };
}
