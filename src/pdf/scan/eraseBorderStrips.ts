import type { Pixels } from '../image/offscreenCanvas';

const MIN_PAPER_SAMPLE = 235;
// As shares of the page's shorter edge. No letter that touches the border is this long.
const MAX_STRIP_DEPTH = 0.025;
const MIN_STRIP_LENGTH = 0.06;

/** `getOffset` locates the pixel at a position along one border and at a depth from it. */
function eraseAlongBorder(
  { width, height, data }: Pixels,
  length: number,
  getOffset: (position: number, depth: number) => number,
): void {
  const maxDepth = MAX_STRIP_DEPTH * Math.min(width, height);
  const minLength = MIN_STRIP_LENGTH * Math.min(width, height);
  const isPaper = (offset: number): boolean =>
    Math.min(data[offset]!, data[offset + 1]!, data[offset + 2]!) >= MIN_PAPER_SAMPLE;
  const depths = Array.from({ length }, (_, position) => {
    let depth = 0;
    while (depth < maxDepth && !isPaper(getOffset(position, depth))) depth++;
    return depth < maxDepth ? depth : 0;
  });

  let start = 0;
  for (let end = 0; end <= length; end++) {
    if (depths[end]) continue;
    for (let position = start; end - start >= minLength && position < end; position++) {
      for (let depth = 0; depth < depths[position]!; depth++) {
        const offset = getOffset(position, depth);
        data.fill(255, offset, offset + 3);
      }
    }
    start = end + 1;
  }
}

/** Whitens the thin strips of table that show where a page's edge bends inside its crop. */
export function eraseBorderStrips(pixels: Pixels): void {
  const { width, height } = pixels;
  const getOffset = (x: number, y: number): number => 4 * (y * width + x);
  eraseAlongBorder(pixels, width, (x, depth) => getOffset(x, depth));
  eraseAlongBorder(pixels, width, (x, depth) => getOffset(x, height - 1 - depth));
  eraseAlongBorder(pixels, height, (y, depth) => getOffset(depth, y));
  eraseAlongBorder(pixels, height, (y, depth) => getOffset(width - 1 - depth, y));
}
