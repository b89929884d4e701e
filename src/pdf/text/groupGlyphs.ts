import { getLineHeight, type PageWord, type WordPlacement } from './pageLayout';
import { toLogicalOrder } from './toLogicalOrder';

export type Glyph = WordPlacement;

// Distances are in line heights.
export const MIN_WORD_GAP = 0.12;
const MAX_BASELINE_SHIFT = 0.3;
const MAX_OVERPRINT_SHIFT = 0.08;
const MAX_ANGLE_DIFFERENCE = 0.05;

const BLANK_TEXT = /^\s+$/;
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

/** Returns where `glyph` starts, along and across the baseline of `origin`. */
function getOffset(origin: Glyph, glyph: Glyph): { along: number; across: number } {
  const cos = Math.cos(origin.angle);
  const sin = Math.sin(origin.angle);
  const deltaX = glyph.x - origin.x;
  const deltaY = glyph.y - origin.y;
  return { along: deltaX * cos + deltaY * sin, across: deltaY * cos - deltaX * sin };
}

/** Returns one glyph for two that are drawn over each other, or undefined if they are not. */
function combineGlyphs(previous: Glyph, glyph: Glyph): Glyph | undefined {
  const { along, across } = getOffset(previous, glyph);
  const lineHeight = getLineHeight(previous);
  if (Math.abs(across) > lineHeight / 2 || Math.abs(along) > 2 * lineHeight) return undefined;
  if (MARKS_ONLY.test(glyph.text) && glyph.width < MIN_WORD_GAP * lineHeight) {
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

function createWord(glyphs: [Glyph, ...Glyph[]]): PageWord {
  const [origin] = glyphs;
  const word: PageWord = { ...origin, text: '', glyphEdges: [], separator: ' ' };
  for (const glyph of toLogicalOrder(glyphs, LETTER_OR_DIGIT)) {
    const { along, across } = getOffset(origin, glyph);
    word.text += glyph.text.replace(PRESENTATION_FORMS, (form) => form.normalize('NFKC'));
    word.width = Math.max(word.width, along + glyph.width);
    word.ascent = Math.max(word.ascent, glyph.ascent - across);
    word.descent = Math.max(word.descent, glyph.descent + across);
    while (word.glyphEdges.length < 2 * word.text.length) {
      word.glyphEdges.push(along, along + glyph.width);
    }
  }
  return word;
}

/** Groups glyphs, given in drawing order, into words in the same order. */
export function groupGlyphs(glyphs: readonly Glyph[]): PageWord[] {
  const groups: [Glyph, ...Glyph[]][] = [];
  let group: [Glyph, ...Glyph[]] | undefined;
  for (const glyph of glyphs) {
    if (BLANK_TEXT.test(glyph.text)) {
      group = undefined;
      continue;
    }
    const previous = group?.at(-1);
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
