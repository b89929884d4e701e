import type { Ink } from '../../records/signature';
import type { Point, Rect } from '../../utils/geometry';
import { PAPER_SIZES, type Size } from '../pageSizes';
import type { CharacterWidths, PlacedItem, TextItem } from './fillModel';
import { LINE_HEIGHT_EM, measureLine, splitLines, wrapLine } from './textLayout';

// In points. Text is given by the height of one line.
const DEFAULT_HEIGHTS = { text: 11 * LINE_HEIGHT_EM, tick: 14, cross: 14, signature: 40 };
const MAX_INK_ASPECT_RATIO = 5;
const MIN_WRAP_WIDTH_EM = 8;

/** Shrinks and then shifts a box, whose size is in points, until it lies on the page. */
function fitOnPage({ x, y }: Point, size: Size, pageSize: Size): Rect {
  const scale = Math.min(1, pageSize.width / size.width, pageSize.height / size.height);
  const width = (size.width * scale) / pageSize.width;
  const height = (size.height * scale) / pageSize.height;
  return {
    x: Math.max(0, Math.min(x, 1 - width)),
    y: Math.max(0, Math.min(y, 1 - height)),
    width,
    height,
  };
}

/** A photo that was saved as a PDF can be several times the size of its paper. */
export function getDefaultHeight(kind: PlacedItem['kind'], { width, height }: Size): number {
  return DEFAULT_HEIGHTS[kind] * Math.max(1, Math.min(width, height) / PAPER_SIZES.letter.width);
}

/** In points, and for text the height of one line. */
export function getItemHeight(item: PlacedItem, pageSize: Size): number {
  return (item.rect.height * pageSize.height) / (item.kind === 'text' ? item.lines.length : 1);
}

/** Sets `text` from the top left corner `origin`, wrapping it before the page's right edge. */
export function placeText(
  { text, origin, lineHeight }: { text: string; origin: Point; lineHeight: number },
  pageSize: Size,
  widths: CharacterWidths,
): Pick<TextItem, 'text' | 'lines' | 'rect'> {
  const fontSize = lineHeight / LINE_HEIGHT_EM;
  const maxWidthEm = Math.max(MIN_WRAP_WIDTH_EM, ((1 - origin.x) * pageSize.width) / fontSize - 1);
  const lines = splitLines(text).flatMap((line) => wrapLine(line, maxWidthEm, widths));
  const widthEm = lines.reduce(
    (maxWidth, line) => Math.max(maxWidth, measureLine(line, widths)),
    1,
  );
  const size = { width: widthEm * fontSize, height: lines.length * lineHeight };
  return { text, lines, rect: fitOnPage(origin, size, pageSize) };
}

/** Centres `ink` on `center`, as large as fits `height` and `maxWidth`. */
export function placeInk(
  { aspectRatio }: Ink,
  {
    center,
    height,
    maxWidth = height * MAX_INK_ASPECT_RATIO,
  }: { center: Point; height: number; maxWidth?: number },
  pageSize: Size,
): Rect {
  const width = Math.min(maxWidth, height * aspectRatio);
  const size = { width, height: width / aspectRatio };
  const origin = {
    x: center.x - size.width / pageSize.width / 2,
    y: center.y - size.height / pageSize.height / 2,
  };
  return fitOnPage(origin, size, pageSize);
}
