import type { EncodedImage } from '../renderer';
import { deflateChunks } from './deflateChunks';
import { encodeImageFile, toPixels } from './offscreenCanvas';
import { createRgbImage, type PdfImage } from './pdfImage';

const RGBA_LENGTH = 4;
const ROWS_PER_CHUNK = 256;
const JPEG_QUALITY = 0.85;

function isGray({ bytes }: EncodedImage): boolean {
  for (let offset = 0; offset < bytes.length; offset += RGBA_LENGTH) {
    if (bytes[offset] !== bytes[offset + 1] || bytes[offset] !== bytes[offset + 2]) return false;
  }
  return true;
}

/** Yields rows of the first `componentCount` components, each after the PNG filter byte 0. */
function* packRows(
  { bytes, widthPixels, heightPixels }: EncodedImage,
  componentCount: number,
): Generator<Uint8Array<ArrayBuffer>> {
  const rowLength = 1 + widthPixels * componentCount;
  let pixelOffset = 0;
  for (let firstRow = 0; firstRow < heightPixels; firstRow += ROWS_PER_CHUNK) {
    const chunk = new Uint8Array(Math.min(ROWS_PER_CHUNK, heightPixels - firstRow) * rowLength);
    for (let rowStart = 0; rowStart < chunk.length; rowStart += rowLength) {
      for (let offset = rowStart + 1; offset < rowStart + rowLength; pixelOffset += RGBA_LENGTH) {
        for (let index = 0; index < componentCount; index++)
          chunk[offset++] = bytes[pixelOffset + index]!;
      }
    }
    yield chunk;
  }
}

async function encodeLosslessImage(pixels: EncodedImage): Promise<PdfImage> {
  const componentCount = isGray(pixels) ? 1 : 3;
  const bytes = await deflateChunks(packRows(pixels, componentCount));
  return { ...createRgbImage({ ...pixels, bytes }, 'png'), componentCount };
}

async function encodeJpegImage(pixels: EncodedImage): Promise<PdfImage> {
  const bytes = await encodeImageFile(toPixels(pixels), {
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return createRgbImage({ ...pixels, bytes }, 'jpeg');
}

/** Encodes opaque RGBA rows without loss, or as a JPEG if that is smaller. */
export async function encodeSmallestImage(pixels: EncodedImage): Promise<PdfImage> {
  const lossless = await encodeLosslessImage(pixels);
  const jpeg = await encodeJpegImage(pixels);
  return lossless.bytes.length <= jpeg.bytes.length ? lossless : jpeg;
}
