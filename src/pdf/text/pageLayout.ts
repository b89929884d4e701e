// All coordinates are in points, from the top left of the page as a reader shows it.

export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Text on a straight baseline that starts at `x`, `y`. */
export interface WordPlacement {
  text: string;
  x: number;
  y: number;
  /** The direction of the baseline, in radians clockwise. */
  angle: number;
  width: number;
  /** The extent above the baseline. */
  ascent: number;
  /** The extent below the baseline. */
  descent: number;
}

export interface PageWord extends WordPlacement {
  /** Two offsets along the baseline for each UTF-16 code unit: its glyph's start and end. */
  glyphEdges: number[];
  /** What follows the word in the page's text. */
  separator: '' | ' ' | '\t' | '\n' | '\n\n';
}

export interface PageLayout {
  width: number;
  height: number;
  /** In reading order. */
  words: PageWord[];
  /** The text that the page draws outside its visible area. */
  croppedText: string;
  /** False if what the page shows is missing from `words`, as in a scan. */
  isSearchable: boolean;
}

export interface PageText extends Pick<PageLayout, 'isSearchable'> {
  /** As `joinWords` returns it. */
  text: string;
}

export function getLineHeight({ ascent, descent }: WordPlacement): number {
  return ascent + descent;
}

/** Returns the upright bounds of the part of `word` between two offsets along its baseline. */
export function getWordBounds(word: WordPlacement, start = 0, end = word.width): Rectangle {
  const cos = Math.cos(word.angle);
  const sin = Math.sin(word.angle);
  const { x, y, ascent, descent } = word;
  return {
    left: x + Math.min(start * cos, end * cos) + Math.min(ascent * sin, -descent * sin),
    right: x + Math.max(start * cos, end * cos) + Math.max(ascent * sin, -descent * sin),
    top: y + Math.min(start * sin, end * sin) + Math.min(-ascent * cos, descent * cos),
    bottom: y + Math.max(start * sin, end * sin) + Math.max(-ascent * cos, descent * cos),
  };
}

export function hasOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** Wrapped lines are joined. A tab separates cells, and an empty line separates blocks. */
export function joinWords(words: readonly PageWord[]): string {
  return words.map(({ text, separator }) => text + separator).join('');
}
