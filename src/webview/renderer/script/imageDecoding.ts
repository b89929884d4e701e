import type { PixelSize, ResampleRequest } from '../../../pdf/renderer';
import type { SourceHandle } from '../messages';
import { fillWithWhite, fitCanvasSize, runWithCanvas, sendJpegOutput } from './canvas';
import { readSourceRange, sendDeflatedOutput } from './host';

// Reading in bands keeps the canvas within its limits for an image of any height.
const BAND_HEIGHT_PIXELS = 256;
const PNG_FILTER_UP = 2;

/** Resolves with `null` if the source cannot be decoded. */
async function runWithBitmap(
  { sourceId, size }: SourceHandle,
  operation: (bitmap: ImageBitmap) => Promise<PixelSize>,
): Promise<PixelSize | null> {
  const file = new Blob([await readSourceRange(sourceId, 0, size)]);
  const bitmap = await createImageBitmap(file).catch(() => null);
  if (!bitmap) return null;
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

export function flattenImage(handle: SourceHandle): Promise<PixelSize | null> {
  return runWithBitmap(handle, async (bitmap) => {
    const bandSize = { widthPixels: bitmap.width, heightPixels: BAND_HEIGHT_PIXELS };
    await runWithCanvas(bandSize, (context) =>
      sendDeflatedOutput(readFilteredBands(bitmap, context)),
    );
    return { widthPixels: bitmap.width, heightPixels: bitmap.height };
  });
}

export function resampleImage(params: SourceHandle & ResampleRequest): Promise<PixelSize | null> {
  const size = fitCanvasSize(params.widthPixels, params.heightPixels);
  return runWithBitmap(params, (bitmap) =>
    runWithCanvas(size, async (context) => {
      fillWithWhite(context);
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, size.widthPixels, size.heightPixels);
      await sendJpegOutput(context.canvas, params.jpegQuality);
      return size;
    }),
  );
}
