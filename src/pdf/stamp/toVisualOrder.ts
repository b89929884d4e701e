// The Hebrew, Arabic, Syriac, Thaana and N'Ko blocks, and their presentation forms.
const RTL_BLOCKS = '\\u0590-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc';
const RTL_LETTER = `(?!\\p{Nd})[${RTL_BLOCKS}]`;
const LTR_LETTER = `(?![${RTL_BLOCKS}])\\p{L}`;
const NUMBER = '\\p{Nd}+(?:[.,:/-]\\p{Nd}+)*%?';

/** A run extends from a letter to the last letter or digit before the next opposite letter. */
function formatRunPattern(letter: string, oppositeLetter: string): string {
  return `${letter}(?:(?:(?!${oppositeLetter}).)*(?:${letter}|\\p{Nd}))?`;
}

const RTL_RUN = new RegExp(formatRunPattern(RTL_LETTER, LTR_LETTER), 'gu');
const REVERSAL_UNIT = new RegExp(`${formatRunPattern(LTR_LETTER, RTL_LETTER)}|${NUMBER}|.`, 'gu');
const RTL_LINE_START = new RegExp(`^\\P{L}*${RTL_LETTER}`, 'u');

/** Numbers and left-to-right runs keep their own order. */
function reverseRun(run: string): string {
  return (run.match(REVERSAL_UNIT) ?? []).reverse().join('');
}

/**
 * Orders one line's characters from left to right, as they are drawn. This is the Unicode
 * bidirectional algorithm without explicit embeddings, which is what text extractors undo.
 */
export function toVisualOrder(line: string): string {
  return RTL_LINE_START.test(line) ? reverseRun(line) : line.replace(RTL_RUN, reverseRun);
}
