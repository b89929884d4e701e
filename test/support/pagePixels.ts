import { inflateSync } from 'node:zlib';

import type { Renderer } from '../../src/pdf/renderer';
import { createMemorySource } from '../../src/utils/byteStreams';
import { QUADRANT_GRAYS, type Raster } from './buildImages';
import { setUpEngine } from './engineClients';

interface InkMargins {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const MAX_INK_SAMPLE = 235;
const GRAY_TOLERANCE = 6;

/** Returns the real renderer, which is stopped after the test file. */
export function setUpRenderer(): Renderer {
  return setUpEngine().renderer;
}

/** Draws the first page of `pdf` with pdf.js, at one pixel per point. */
export async function renderPixels(renderer: Renderer, pdf: Uint8Array): Promise<Raster> {
  const document = await renderer.openDocument(createMemorySource(pdf));
  const page = await document.renderPageImage({ pageIndex: 0, dotsPerInch: 72, jpegQuality: 1 });
  document.close();
  const rows = inflateSync((await renderer.flattenImage(page.bytes))!.bytes);
  const stride = 1 + page.widthPixels * 3;
  // Reverses the PNG "Up" filter.
  for (let offset = stride; offset < rows.length; offset++) rows[offset]! += rows[offset - stride]!;
  return {
    width: page.widthPixels,
    height: page.heightPixels,
    getPixel: (x, y) => [1, 2, 3].map((offset) => rows[y * stride + x * 3 + offset]!),
  };
}

/** Returns the distance from each edge of a white page to the nearest ink. */
export function measureInkMargins({ width, height, getPixel }: Raster): InkMargins {
  const margins = { left: width, top: height, right: width, bottom: height };
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (getPixel(x, y)[1]! > MAX_INK_SAMPLE) continue;
      margins.left = Math.min(margins.left, x);
      margins.top = Math.min(margins.top, y);
      margins.right = Math.min(margins.right, width - 1 - x);
      margins.bottom = Math.min(margins.bottom, height - 1 - y);
    }
  }
  return margins;
}

/** Returns the gray at each quadrant's center, snapped to a value of `QUADRANT_GRAYS` if near. */
export function readQuadrantGrays({ width, height, getPixel }: Raster): number[] {
  return [1, 3].flatMap((row) =>
    [1, 3].map((column) => {
      const gray = getPixel(Math.floor((width * column) / 4), Math.floor((height * row) / 4))[1]!;
      return QUADRANT_GRAYS.find((value) => Math.abs(value - gray) <= GRAY_TOLERANCE) ?? gray;
    }),
  );
}
