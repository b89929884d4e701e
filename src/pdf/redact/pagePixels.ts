import type { PageImage } from '../renderer';
import type { Rectangle } from '../text/pageLayout';

const OPAQUE_BLACK = new Uint32Array(Uint8Array.of(0, 0, 0, 255).buffer)[0]!;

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

/** False if `rectangle` is all one colour, so that nothing in it can be read. */
export function hasInk(page: PageImage, rectangle: Rectangle): boolean {
  const rows = listPixelRows(page, rectangle);
  const firstPixel = rows[0]?.[0];
  return rows.some((row) => row.some((pixel) => pixel !== firstPixel));
}
