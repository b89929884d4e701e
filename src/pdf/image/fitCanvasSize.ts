import type { PixelSize } from '../renderer';

// WebKit on iOS draws nothing on a larger canvas.
const MAX_CANVAS_PIXELS = 4096 * 4096;
const MAX_CANVAS_EDGE_PIXELS = 16_384;

/** Returns the whole-pixel size nearest to `width` by `height` that a canvas can have. */
export function fitCanvasSize(width: number, height: number): PixelSize {
  const roundedWidth = Math.max(1, Math.round(width));
  const roundedHeight = Math.max(1, Math.round(height));
  const scale = Math.min(
    1,
    Math.sqrt(MAX_CANVAS_PIXELS / (roundedWidth * roundedHeight)),
    MAX_CANVAS_EDGE_PIXELS / Math.max(roundedWidth, roundedHeight),
  );
  return {
    widthPixels: Math.max(1, Math.floor(roundedWidth * scale)),
    heightPixels: Math.max(1, Math.floor(roundedHeight * scale)),
  };
}
