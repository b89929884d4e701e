// The worker's own canvas and image encoders.
import type { EncodedImage } from '../renderer';

export interface ImageSize {
  width: number;
  height: number;
}

/** Rows of RGBA samples. */
export interface Pixels extends ImageSize {
  data: Uint8ClampedArray<ArrayBuffer>;
}

type Context = OffscreenCanvasRenderingContext2D;

/** Returns a view of an image whose bytes are RGBA rows. */
export function toPixels({ bytes, widthPixels, heightPixels }: EncodedImage): Pixels {
  const data = new Uint8ClampedArray(bytes.buffer as ArrayBuffer, bytes.byteOffset, bytes.length);
  return { width: widthPixels, height: heightPixels, data };
}

export async function runWithOffscreenCanvas<Result>(
  { width, height }: ImageSize,
  operation: (context: Context) => Promise<Result> | Result,
): Promise<Result> {
  const canvas = new OffscreenCanvas(width, height);
  try {
    // A software canvas, unlike a GPU one, keeps its content while the app is in the background.
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error(`cannot allocate a ${width}x${height} canvas`);
    return await operation(context);
  } finally {
    // WebKit counts a canvas against its memory limit until it is resized or collected.
    canvas.width = 0;
    canvas.height = 0;
  }
}

function runWithPixels<Result>(
  pixels: Pixels,
  operation: (canvas: OffscreenCanvas) => Promise<Result>,
): Promise<Result> {
  return runWithOffscreenCanvas(pixels, (context) => {
    context.putImageData(new ImageData(pixels.data, pixels.width), 0, 0);
    return operation(context.canvas);
  });
}

export async function encodeImageFile(
  pixels: Pixels,
  options: ImageEncodeOptions,
): Promise<Uint8Array> {
  const file = await runWithPixels(pixels, (canvas) => canvas.convertToBlob(options));
  return new Uint8Array(await file.arrayBuffer());
}

export function resizePixels(pixels: Pixels, { width, height }: ImageSize): Promise<Pixels> {
  return runWithPixels(pixels, (source) =>
    runWithOffscreenCanvas({ width, height }, (context) => {
      context.imageSmoothingQuality = 'high';
      context.drawImage(source, 0, 0, width, height);
      return context.getImageData(0, 0, width, height);
    }),
  );
}
