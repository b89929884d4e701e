import type { Point } from '../../utils/geometry';
import type { EncodedImage } from '../renderer';

/** Rows of one byte for each pixel, where 255 is white. */
export interface GrayImage {
  width: number;
  height: number;
  samples: Uint8Array;
}

/** A rectangle on an image, turned clockwise about its center by `angle` radians. */
export interface ImageView {
  center: Point;
  width: number;
  height: number;
  angle: number;
}

const WHITE = 255;

export function convertRgbaToGray({ widthPixels, heightPixels, bytes }: EncodedImage): GrayImage {
  const samples = new Uint8Array(widthPixels * heightPixels);
  for (let index = 0, offset = 0; index < samples.length; index++, offset += 4) {
    samples[index] =
      (77 * bytes[offset]! + 151 * bytes[offset + 1]! + 28 * bytes[offset + 2]!) >> 8;
  }
  return { width: widthPixels, height: heightPixels, samples };
}

/** Returns the smallest view at `angle` that holds the whole image. */
export function getEnclosingView({ width, height }: GrayImage, angle: number): ImageView {
  const cos = Math.abs(Math.cos(angle));
  const sin = Math.abs(Math.sin(angle));
  return {
    center: { x: width / 2, y: height / 2 },
    width: Math.round(width * cos + height * sin),
    height: Math.round(width * sin + height * cos),
    angle,
  };
}

/** Returns the position on the image of a point of `view`. */
export function mapViewPoint({ center, width, height, angle }: ImageView, point: Point): Point {
  const x = point.x - width / 2;
  const y = point.y - height / 2;
  return {
    x: center.x + x * Math.cos(angle) - y * Math.sin(angle),
    y: center.y + x * Math.sin(angle) + y * Math.cos(angle),
  };
}

/** Samples `view` with bilinear interpolation. What lies outside the image is white. */
export function extractView({ width, height, samples }: GrayImage, view: ImageView): GrayImage {
  const output = new Uint8Array(view.width * view.height).fill(WHITE);
  const stepX = Math.cos(view.angle);
  const stepY = Math.sin(view.angle);
  for (let row = 0; row < view.height; row++) {
    const start = mapViewPoint(view, { x: 0.5, y: row + 0.5 });
    for (let column = 0; column < view.width; column++) {
      const x = start.x - 0.5 + column * stepX;
      const y = start.y - 0.5 + column * stepY;
      if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) continue;
      const index = (y | 0) * width + (x | 0);
      const rightShare = x - (x | 0);
      const upper = samples[index]! * (1 - rightShare) + samples[index + 1]! * rightShare;
      const lower =
        samples[index + width]! * (1 - rightShare) + samples[index + width + 1]! * rightShare;
      output[row * view.width + column] = upper + (lower - upper) * (y - (y | 0)) + 0.5;
    }
  }
  return { width: view.width, height: view.height, samples: output };
}
