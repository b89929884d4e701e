interface TextRange {
  start: number;
  /** Exclusive. */
  end: number;
}

const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
// Accents, and the optional vowel points of Hebrew and Arabic. In other scripts a mark is a letter.
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u0652]/g;
// A soft hyphen, zero-width characters and direction marks, which come with pasted text.
export const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b\u200c\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

// Unicode gives these no canonical decomposition, but users type them as on the right.
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes the differences that search ignores: case, accents, ligatures, indices and quotes. */
export function foldText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character);
}

/** Returns the index in `text` of the character that folds to `foldedIndex`, by binary search. */
export function findSourceIndex(text: string, foldedIndex: number): number {
  let low = 0;
  let high = text.length;
  let foldedLow = 0;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    const foldedMiddle = foldedLow + foldText(text.slice(low, middle)).length;
    if (foldedMiddle > foldedIndex) {
      high = middle - 1;
    } else {
      low = middle;
      foldedLow = foldedMiddle;
    }
  }
  return low;
}

export function findSourceRange(text: string, foldedStart: number, foldedEnd: number): TextRange {
  return {
    start: findSourceIndex(text, foldedStart),
    // The first includes trailing marks; the second a character that is only partly matched.
    end: Math.max(findSourceIndex(text, foldedEnd), findSourceIndex(text, foldedEnd - 1) + 1),
  };
}

/** Returns the range in `text` of the first occurrence of `foldedTerm`. */
export function findTermRange(text: string, foldedTerm: string): TextRange | undefined {
  const start = foldText(text).indexOf(foldedTerm);
  return start < 0 ? undefined : findSourceRange(text, start, start + foldedTerm.length);
}
