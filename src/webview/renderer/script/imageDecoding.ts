import { fitCanvasSize } from '../../../pdf/image/fitCanvasSize';
import type { EncodedImage, ResampleRequest } from '../../../pdf/renderer';
import { encodeJpeg, fillWithWhite, runWithCanvas } from './canvas';
import { deflateChunks } from '../../../pdf/image/deflateChunks';

// Reading in bands keeps the canvas within its limits for an image of any height.
const BAND_HEIGHT_PIXELS = 256;
const PNG_FILTER_UP = 2;

/** Resolves with undefined if `file` cannot be decoded. */
async function runWithBitmap(
  file: Uint8Array,
  operation: (bitmap: ImageBitmap) => Promise<EncodedImage>,
): Promise<EncodedImage | undefined> {
  const blob = new Blob([file as Uint8Array<ArrayBuffer>]);
  const bitmap = await createImageBitmap(blob).catch(() => undefined);
  if (!bitmap) return undefined;
  try {
    return await operation(bitmap);
  } finally {
    bitmap.close();
  }
}

/** Yields bands of RGB rows, each row as its difference from the row above. */
function* readFilteredBands(
  bitmap: ImageBitmap,
  context: CanvasRenderingContext2D,
): Generator<Uint8Array<ArrayBuffer>> {
  const rowLength = bitmap.width * 3;
  const rowAbove = new Uint8Array(rowLength);
  for (let top = 0; top < bitmap.height; top += BAND_HEIGHT_PIXELS) {
    const rowCount = Math.min(BAND_HEIGHT_PIXELS, bitmap.height - top);
    fillWithWhite(context);
    context.drawImage(bitmap, 0, -top);
    const rgba = context.getImageData(0, 0, bitmap.width, rowCount).data;

    const band = new Uint8Array(rowCount * (1 + rowLength));
    let readOffset = 0;
    let writeOffset = 0;
    for (let row = 0; row < rowCount; row++) {
      band[writeOffset++] = PNG_FILTER_UP;
      for (let sampleIndex = 0; sampleIndex < rowLength; sampleIndex++) {
        const sample = rgba[readOffset++]!;
        band[writeOffset++] = sample - rowAbove[sampleIndex]!;
        rowAbove[sampleIndex] = sample;
        const isAlphaNext = readOffset % 4 === 3;
        if (isAlphaNext) readOffset++;
      }
    }
    yield band;
  }
}

export function flattenImage(file: Uint8Array): Promise<EncodedImage | undefined> {
  return runWithBitmap(file, async (bitmap) => {
    const bandSize = { widthPixels: bitmap.width, heightPixels: BAND_HEIGHT_PIXELS };
    const bytes = await runWithCanvas(bandSize, (context) =>
      deflateChunks(readFilteredBands(bitmap, context)),
    );
    return { widthPixels: bitmap.width, heightPixels: bitmap.height, bytes };
  });
}

export function resampleImage(
  file: Uint8Array,
  request: ResampleRequest,
): Promise<EncodedImage | undefined> {
  const size = fitCanvasSize(request.widthPixels, request.heightPixels);
  return runWithBitmap(file, (bitmap) =>
    runWithCanvas(size, async (context) => {
      fillWithWhite(context);
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, size.widthPixels, size.heightPixels);
      return { ...size, bytes: encodeJpeg(context.canvas, request.jpegQuality) };
    }),
  );
}
