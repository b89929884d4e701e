import { foldText } from '../../notes/search/foldText';

export interface TextRange {
  start: number;
  /** Exclusive. */
  end: number;
}

const GAP = '[\\s\\p{Pd}\\p{Cf}]';
// A long number is also grouped with these, as in (030) 123.45.67.
const NUMBER_GAP = '[\\s\\p{Pd}\\p{Cf}./()]';
const GAPS = new RegExp(`${GAP}+`, 'gu');
const NUMBER_GAPS = new RegExp(`${NUMBER_GAP}+`, 'gu');
const LONG_NUMBER = /^\+?\d{7,}$/;
// Only scripts with capitals: the others do not mark the edges of a word with spaces.
const WORD_CHARACTER = /[\p{Ll}\d]/u;
const REGEXP_SYNTAX = /[\\^$.*+?()[\]{}|/]/;
// Text as long as this is not found across neighbouring words by chance.
const MIN_DISTINCTIVE_LENGTH = 7;

/** Returns the folded parts of `query` between its gaps, and the pattern of such a gap. */
function splitQuery(query: string): { parts: string[]; gapPattern: string } {
  const foldedQuery = foldText(query);
  const number = foldedQuery.replace(NUMBER_GAPS, '');
  if (LONG_NUMBER.test(number)) return { parts: [number], gapPattern: NUMBER_GAP };
  return { parts: foldedQuery.split(GAPS).filter(Boolean), gapPattern: GAP };
}

/** Returns, for each code unit of the folded text, the range of its character in `text`. */
function mapFoldedIndexes(text: string): TextRange[] {
  const ranges: TextRange[] = [];
  let start = 0;
  for (const character of text) {
    const range = { start, end: start + character.length };
    const foldedLength = character < '\x80' ? 1 : foldText(character).length;
    const previousRange = ranges.at(-1);
    // An accent belongs to the letter before it.
    if (foldedLength === 0 && previousRange) previousRange.end = range.end;
    for (let index = 0; index < foldedLength; index++) ranges.push(range);
    start = range.end;
  }
  return ranges;
}

function isWholeWords(foldedText: string, { start, end }: TextRange): boolean {
  return !WORD_CHARACTER.test(foldedText.charAt(start - 1) + foldedText.charAt(end));
}

/** Compiles `query` once, for use on many texts. See `findTextRanges`. */
export function createTextFinder(query: string): (text: string) => TextRange[] {
  const { parts, gapPattern } = splitQuery(query);
  const characters = [...parts.join('')];
  if (characters.length === 0) return () => [];
  const escaped = characters.map((character) => character.replace(REGEXP_SYNTAX, '\\$&'));
  const pattern = new RegExp(escaped.join(`${gapPattern}*`), 'gu');
  const isDistinctive = characters.length >= MIN_DISTINCTIVE_LENGTH;

  return (text) => {
    const foldedText = foldText(text);
    const foldedRanges: TextRange[] = [];
    for (let match = pattern.exec(foldedText); match; match = pattern.exec(foldedText)) {
      const range = { start: match.index, end: pattern.lastIndex };
      const hasExtraGap = match[0].split(GAPS).length > parts.length;
      // "Anna" is in "A N N A", but not in "Ryan Nash".
      if (isDistinctive || !hasExtraGap || isWholeWords(foldedText, range))
        foldedRanges.push(range);
      else pattern.lastIndex = match.index + (characters[0]?.length ?? 1);
    }
    if (foldedRanges.length === 0) return [];
    const sourceRanges = mapFoldedIndexes(text);
    return foldedRanges.map(({ start, end }) => ({
      start: sourceRanges[start]?.start ?? 0,
      end: sourceRanges[end - 1]?.end ?? text.length,
    }));
  };
}

/** Finds `query` in `text`, whatever the case, accents, hyphens and spacing of either. */
export function findTextRanges(text: string, query: string): TextRange[] {
  return createTextFinder(query)(text);
}
