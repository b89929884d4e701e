import { fromBase64 } from '@exodus/bytes/base64.js';

import type { PixelSize } from '../../../pdf/renderer';

/** Runs `operation` on a transparent canvas, which is released afterwards. */
export async function runWithCanvas<Result>(
  size: PixelSize,
  operation: (context: CanvasRenderingContext2D) => Promise<Result>,
): Promise<Result> {
  const canvas = document.createElement('canvas');
  canvas.width = size.widthPixels;
  canvas.height = size.heightPixels;
  try {
    // A software canvas, unlike a GPU one, keeps its content while the app is in the background.
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error(`cannot allocate a ${canvas.width}x${canvas.height} canvas`);
    return await operation(context);
  } finally {
    // WebKit counts a canvas against its memory limit until it is resized or collected.
    canvas.width = 0;
    canvas.height = 0;
  }
}

export function fillWithWhite(context: CanvasRenderingContext2D): void {
  context.fillStyle = 'white';
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
}

export function encodeJpegUri(canvas: HTMLCanvasElement, jpegQuality: number): string {
  // Chromium runs `toBlob` in idle periods, which a hidden page may wait seconds for.
  const uri = canvas.toDataURL('image/jpeg', jpegQuality);
  if (!uri.startsWith('data:image/jpeg')) {
    throw new Error(`cannot encode a ${canvas.width}x${canvas.height} canvas`);
  }
  return uri;
}

export function encodeJpeg(canvas: HTMLCanvasElement, jpegQuality: number): Uint8Array {
  const uri = encodeJpegUri(canvas, jpegQuality);
  return fromBase64(uri.slice(uri.indexOf(',') + 1));
}
