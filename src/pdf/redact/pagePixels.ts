import type { PageImage } from '../renderer';
import type { Rectangle } from '../text/pageLayout';

// RGBA, read as a little-endian integer.
const OPAQUE_BLACK = 0xff000000;
const MAX_DARK_LEVEL = 64;

/** Returns a view of each row of the pixels that `rectangle` touches, one element for each pixel. */
function listPixelRows(page: PageImage, rectangle: Rectangle): Uint32Array[] {
  const { bytes, widthPixels, heightPixels } = page;
  const pixels = new Uint32Array(bytes.buffer, bytes.byteOffset, widthPixels * heightPixels);
  const scaleX = widthPixels / page.widthPoints;
  const scaleY = heightPixels / page.heightPoints;
  const left = Math.max(0, Math.floor(rectangle.left * scaleX));
  const right = Math.min(widthPixels, Math.ceil(rectangle.right * scaleX));
  const bottom = Math.min(heightPixels, Math.ceil(rectangle.bottom * scaleY));
  const rows: Uint32Array[] = [];
  for (let y = Math.max(0, Math.floor(rectangle.top * scaleY)); y < bottom && left < right; y++) {
    rows.push(pixels.subarray(y * widthPixels + left, y * widthPixels + right));
  }
  return rows;
}

export function paintMark(page: PageImage, mark: Rectangle): void {
  for (const row of listPixelRows(page, mark)) row.fill(OPAQUE_BLACK);
}

/** Returns the red level of `rectangle` if it is all one colour, so that nothing in it shows. */
function getUniformLevel(page: PageImage, rectangle: Rectangle): number | undefined {
  const rows = listPixelRows(page, rectangle);
  const firstPixel = rows[0]?.[0] ?? OPAQUE_BLACK;
  const isUniform = rows.every((row) => row.every((pixel) => pixel === firstPixel));
  return isUniform ? firstPixel & 0xff : undefined;
}

/**
 * True for a word that does not show and was meant to go: it is under an earlier black box, or it
 * is level with a mark, like the clipped end of a cell whose start the user has covered.
 */
export function isConcealed(
  page: PageImage,
  word: Rectangle,
  marks: readonly Rectangle[],
): boolean {
  const level = getUniformLevel(page, word);
  if (level === undefined) return false;
  return (
    level <= MAX_DARK_LEVEL ||
    marks.some(({ top, bottom }) => top < word.bottom && word.top < bottom)
  );
}
