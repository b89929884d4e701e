// The screen and the job both find marks with these functions, so they agree on what is covered.
import type { Rect } from '../../utils/geometry';
import type { Size } from '../pageSizes';
import { createTextFinder, type TextRange } from '../text/findTextRanges';
import {
  getLineHeight,
  getWordBounds,
  hasOverlap,
  type PageWord,
  type Rectangle,
} from '../text/pageLayout';

export interface TermMatch extends TextRange {
  /** The same whenever the same file is searched for `term`. */
  id: string;
  term: string;
  pageIndex: number;
}

export interface DrawnArea extends Rect {
  pageIndex: number;
}

export interface RedactOptions {
  terms: readonly string[];
  /** The matches that stay legible. */
  skippedMatchIds: readonly string[];
  areas: readonly DrawnArea[];
}

export interface RedactionSummary {
  /** Matches and drawn areas. */
  markCount: number;
  /** Empty if there were no terms. */
  unsearchedPageIndexes: number[];
}

/** In line heights. Accents and italic letters extend beyond a glyph's box. */
const MARK_PADDING = 0.07;

export function createTermFinder(
  terms: readonly string[],
): (pageText: string, pageIndex: number) => TermMatch[] {
  const finders = terms.map((term) => ({ term, findRanges: createTextFinder(term) }));
  return (pageText, pageIndex) =>
    finders
      .flatMap(({ term, findRanges }) =>
        findRanges(pageText).map((range) => {
          return { ...range, id: `${pageIndex}:${range.start}:${term}`, term, pageIndex };
        }),
      )
      .sort((first, second) => first.start - second.start);
}

/** A slanted word gets a rectangle for each glyph, as one around it all would cover much else. */
function coverGlyphs(word: PageWord, edges: readonly number[]): Rectangle[] {
  const padding = MARK_PADDING * getLineHeight(word);
  const paddedWord = { ...word, ascent: word.ascent + padding };
  const isSlanted = Math.abs(Math.sin(2 * word.angle)) > 0.2;
  const groups = isSlanted
    ? edges.flatMap((_edge, index) => (index % 2 === 0 ? [edges.slice(index, index + 2)] : []))
    : [edges];
  return groups.map((group) =>
    getWordBounds(paddedWord, Math.min(...group) - padding, Math.max(...group) + padding),
  );
}

/** Joins neighbours on a line, so that the marks do not show the length of each word. */
function joinRectangles(rectangles: readonly Rectangle[]): Rectangle[] {
  const joined: Rectangle[] = [];
  for (const next of rectangles) {
    const last = joined.at(-1);
    const gap = last ? Math.max(next.left - last.right, last.left - next.right) : Infinity;
    const isLevel =
      last && Math.abs(last.top - next.top) + Math.abs(last.bottom - next.bottom) < 0.1;
    if (last && isLevel && gap < next.bottom - next.top) {
      last.left = Math.min(last.left, next.left);
      last.right = Math.max(last.right, next.right);
    } else {
      joined.push({ ...next });
    }
  }
  return joined;
}

/** Returns the rectangles that cover `range` of the text that `joinWords` makes of `words`. */
export function coverRange(words: readonly PageWord[], range: TextRange): Rectangle[] {
  const rectangles: Rectangle[] = [];
  let wordStart = 0;
  for (const word of words) {
    if (wordStart >= range.end) break;
    const start = Math.max(range.start - wordStart, 0);
    if (start < word.text.length) {
      const edges = word.glyphEdges.slice(2 * start, 2 * (range.end - wordStart));
      rectangles.push(...coverGlyphs(word, edges));
    }
    wordStart += word.text.length + word.separator.length;
  }
  return joinRectangles(rectangles);
}

/** Leaves out the top and the bottom of the word's box, which the lines beside it can reach. */
export function getCoreBounds(word: PageWord, start?: number, end?: number): Rectangle {
  return getWordBounds({ ...word, ascent: 0.7 * word.ascent, descent: 0 }, start, end);
}

export function isTouchedByMark(
  word: PageWord,
  marks: readonly Rectangle[],
  start?: number,
  end?: number,
): boolean {
  const bounds = getCoreBounds(word, start, end);
  return marks.some((mark) => hasOverlap(bounds, mark));
}

export function toRectangle({ x, y, width, height }: Rect, page: Size): Rectangle {
  return {
    left: x * page.width,
    top: y * page.height,
    right: (x + width) * page.width,
    bottom: (y + height) * page.height,
  };
}

export function toFractionRect({ left, top, right, bottom }: Rectangle, page: Size): Rect {
  return {
    x: left / page.width,
    y: top / page.height,
    width: (right - left) / page.width,
    height: (bottom - top) / page.height,
  };
}
