import { createTermFinder } from './marks';

/** Returns the text without the terms, or undefined if it holds none of them. */
export type TextScrubber = (text: string) => string | undefined;

export const REPLACEMENT_TEXT = '█';

const PERCENT_ESCAPES = /(?:%[\da-f]{2})+/gi;
// Addresses and identifiers separate words with these.
const WORD_JOINERS = /[._+]/g;

function decodePercentEscapes(escapes: string): string {
  const bytes = escapes.slice(1).split('%');
  return new TextDecoder().decode(Uint8Array.from(bytes, (digits) => parseInt(digits, 16)));
}

export function createTextScrubber(terms: readonly string[]): TextScrubber {
  const findMatches = createTermFinder(terms.map((term) => term.replace(WORD_JOINERS, ' ')));
  return (encodedText) => {
    const text = encodedText.replace(PERCENT_ESCAPES, decodePercentEscapes);
    const matches = findMatches(text.replace(WORD_JOINERS, ' '), 0);
    if (matches.length === 0) return undefined;
    let output = '';
    let offset = 0;
    for (const { start, end } of matches) {
      if (start >= offset) output += text.slice(offset, start) + REPLACEMENT_TEXT;
      offset = Math.max(offset, end);
    }
    return output + text.slice(offset);
  };
}
