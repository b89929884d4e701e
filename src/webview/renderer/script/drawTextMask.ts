import { fitCanvasSize } from '../../../pdf/image/fitCanvasSize';
import type { TextMask, TextMaskRequest } from '../../../pdf/renderer';
import { runWithCanvas } from './canvas';
import { deflateChunks } from '../../../pdf/image/deflateChunks';

/** Distances from the start of the baseline to the edges of the mask, in pixels. */
interface LineBounds {
  left: number;
  right: number;
  ascent: number;
  descent: number;
}

const PADDING_PIXELS = 2;
// Glyph metrics do not scale exactly with the font size.
const SHRINK_SAFETY_FACTOR = 0.95;
const BAYER_MATRIX = [0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5];

function setFont(context: CanvasRenderingContext2D, pixelsPerEm: number): void {
  context.font = `${pixelsPerEm}px sans-serif`;
}

function measureLine(line: string, pixelsPerEm: number): Promise<LineBounds> {
  return runWithCanvas({ widthPixels: 1, heightPixels: 1 }, async (context) => {
    setFont(context, pixelsPerEm);
    const metrics = context.measureText(line);
    const addPadding = (distance: number): number =>
      Math.ceil(Math.max(0, distance)) + PADDING_PIXELS;
    return {
      left: addPadding(metrics.actualBoundingBoxLeft),
      right: addPadding(Math.max(metrics.actualBoundingBoxRight, metrics.width)),
      ascent: addPadding(metrics.actualBoundingBoxAscent),
      descent: addPadding(metrics.actualBoundingBoxDescent),
    };
  });
}

/** Black glyphs come out solid. Color emoji are dithered, which keeps their inner detail. */
function packInkBits({ data, width, height }: ImageData): Uint8Array<ArrayBuffer> {
  const rowLength = Math.ceil(width / 8);
  const bits = new Uint8Array(rowLength * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const offset = (y * width + x) * 4;
      if (data[offset + 3]! < 128) continue;
      const brightness = (data[offset]! + data[offset + 1]! + data[offset + 2]!) / (3 * 255);
      const threshold = (BAYER_MATRIX[(y % 4) * 4 + (x % 4)]! + 0.5) / BAYER_MATRIX.length;
      if (brightness < threshold) bits[y * rowLength + (x >> 3)]! |= 0x80 >> (x % 8);
    }
  }
  return bits;
}

export async function drawTextMask({ text, pixelsPerEm }: TextMaskRequest): Promise<TextMask> {
  // A first-strong isolate gives the line the direction of its own first letter.
  const line = `\u2068${text}\u2069`;
  const { left, right, ascent, descent } = await measureLine(line, pixelsPerEm);
  const size = fitCanvasSize(left + right, ascent + descent);
  const scale = size.widthPixels / (left + right);
  if (scale < 1) {
    return drawTextMask({ text, pixelsPerEm: pixelsPerEm * scale * SHRINK_SAFETY_FACTOR });
  }

  const bytes = await runWithCanvas(size, (context) => {
    setFont(context, pixelsPerEm);
    context.fillText(line, left, ascent);
    const bits = packInkBits(context.getImageData(0, 0, size.widthPixels, size.heightPixels));
    return deflateChunks([bits].values());
  });
  return { ...size, bytes, pixelsPerEm, descentPixels: descent };
}
