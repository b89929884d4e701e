import { getLineHeight, type PageWord, type WordPlacement } from './pageLayout';
import { toLogicalOrder } from './toLogicalOrder';

export type Glyph = WordPlacement;

// Distances are in line heights.
export const MIN_WORD_GAP = 0.12;
const MAX_BASELINE_SHIFT = 0.3;
const MAX_OVERPRINT_SHIFT = 0.08;
const MAX_ANGLE_DIFFERENCE = 0.05;

const BLANK_TEXT = /^\s+$/;
const CONTROL_CHARACTERS = /(?!\s)\p{Cc}/gu;
const MARKS_ONLY = /^\p{M}+$/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
// Kangxi radicals, ligatures and the positional forms of Arabic, which nobody types.
const PRESENTATION_FORMS = /[\u2f00-\u2fd5\ufb00-\ufdff\ufe70-\ufefc]/g;

// TeX draws an accented letter as a spacing accent, and then the letter under it.
const COMBINING_MARK_BY_ACCENT = new Map([
  ['`', '\u0300'],
  ['´', '\u0301'],
  ['ˆ', '\u0302'],
  ['˜', '\u0303'],
  ['¯', '\u0304'],
  ['˘', '\u0306'],
  ['˙', '\u0307'],
  ['¨', '\u0308'],
  ['˚', '\u030a'],
  ['˝', '\u030b'],
  ['ˇ', '\u030c'],
  ['¸', '\u0327'],
]);

/** Nearly every glyph is one visible ASCII character, which no pattern above needs to test. */
function isPlainGlyph({ text }: Glyph): boolean {
  const code = text.charCodeAt(0);
  return text.length === 1 && code > 0x20 && code < 0x7f;
}

/** Returns where `glyph` starts, along and across the baseline of `origin`. */
function getOffset(origin: Glyph, glyph: Glyph): { along: number; across: number } {
  const deltaX = glyph.x - origin.x;
  const deltaY = glyph.y - origin.y;
  const cos = origin.angle === 0 ? 1 : Math.cos(origin.angle);
  const sin = origin.angle === 0 ? 0 : Math.sin(origin.angle);
  return { along: deltaX * cos + deltaY * sin, across: deltaY * cos - deltaX * sin };
}

/** Returns one glyph for two that are drawn over each other, or undefined if they are not. */
function combineGlyphs(previous: Glyph, glyph: Glyph): Glyph | undefined {
  const { along, across } = getOffset(previous, glyph);
  const lineHeight = getLineHeight(previous);
  if (Math.abs(across) > lineHeight / 2 || Math.abs(along) > 2 * lineHeight) return undefined;
  if (glyph.width < MIN_WORD_GAP * lineHeight && MARKS_ONLY.test(glyph.text)) {
    return { ...previous, text: (previous.text + glyph.text).normalize() };
  }
  if (Math.abs(along) >= previous.width / 2) return undefined;
  const mark = COMBINING_MARK_BY_ACCENT.get(previous.text);
  if (mark) return { ...glyph, text: (glyph.text.replace('ı', 'i') + mark).normalize() };
  // Some producers simulate bold type by drawing each glyph twice.
  const isOverprint = Math.hypot(along, across) < MAX_OVERPRINT_SHIFT * lineHeight;
  return isOverprint && glyph.text === previous.text ? previous : undefined;
}

function continuesWord(previous: Glyph, glyph: Glyph): boolean {
  const { along, across } = getOffset(previous, glyph);
  const lineHeight = Math.max(getLineHeight(previous), getLineHeight(glyph));
  return (
    Math.abs(glyph.angle - previous.angle) < MAX_ANGLE_DIFFERENCE &&
    Math.abs(across) < MAX_BASELINE_SHIFT * lineHeight &&
    along > -MIN_WORD_GAP * lineHeight &&
    along < previous.width + MIN_WORD_GAP * lineHeight
  );
}

/** InDesign draws a space over the second half of each ligature. */
function isDrawnOver(previous: Glyph, space: Glyph): boolean {
  const { along } = getOffset(previous, space);
  return (
    continuesWord(previous, space) &&
    along + space.width / 2 < previous.width - MAX_OVERPRINT_SHIFT * getLineHeight(previous)
  );
}

function cleanGlyphText(text: string): string {
  return text
    .replace(CONTROL_CHARACTERS, '\ufffd')
    .replace(PRESENTATION_FORMS, (form) => form.normalize('NFKC'));
}

function createWord(glyphs: [Glyph, ...Glyph[]]): PageWord {
  const [origin] = glyphs;
  const { x, y, angle } = origin;
  let { width, ascent, descent } = origin;
  let text = '';
  const glyphEdges: number[] = [];
  const isPlain = glyphs.every(isPlainGlyph);
  for (const glyph of isPlain ? glyphs : toLogicalOrder(glyphs, LETTER_OR_DIGIT)) {
    const { along, across } = getOffset(origin, glyph);
    text += isPlain ? glyph.text : cleanGlyphText(glyph.text);
    width = Math.max(width, along + glyph.width);
    ascent = Math.max(ascent, glyph.ascent - across);
    descent = Math.max(descent, glyph.descent + across);
    while (glyphEdges.length < 2 * text.length) glyphEdges.push(along, along + glyph.width);
  }
  return { text, x, y, angle, width, ascent, descent, glyphEdges, separator: ' ' };
}

/** Groups glyphs, given in drawing order, into words in the same order. */
export function groupGlyphs(glyphs: readonly Glyph[]): PageWord[] {
  const groups: [Glyph, ...Glyph[]][] = [];
  let group: [Glyph, ...Glyph[]] | undefined;
  for (const glyph of glyphs) {
    const previous = group?.at(-1);
    if (!isPlainGlyph(glyph) && BLANK_TEXT.test(glyph.text)) {
      if (previous && !isDrawnOver(previous, glyph)) group = undefined;
      continue;
    }
    const combined = previous && combineGlyphs(previous, glyph);
    if (group && combined) {
      group[group.length - 1] = combined;
    } else if (group && previous && continuesWord(previous, glyph)) {
      group.push(glyph);
    } else {
      group = [glyph];
      groups.push(group);
    }
  }
  return groups.map(createWord).filter(({ text }) => text !== '');
}
