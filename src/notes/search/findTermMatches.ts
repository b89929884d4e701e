import type { TextMatch, TextSpan } from '../findMatches';
import { findSourceRange, foldText } from './foldText';

// Each one costs a pass over its line, and a line can be a whole note.
const MAX_MATCHES_PER_LINE = 20;

function findSpans(text: string, terms: readonly string[]): TextSpan[] {
  const foldedText = foldText(text);
  return terms.flatMap((term) => {
    const spans: TextSpan[] = [];
    let index = foldedText.indexOf(term);
    while (index >= 0 && spans.length < MAX_MATCHES_PER_LINE) {
      spans.push(findSourceRange(text, index, index + term.length));
      index = foldedText.indexOf(term, index + term.length);
    }
    return spans;
  });
}

/** Returns the occurrences of the folded search `terms`, in reading order. */
export function findTermMatches(
  lineTexts: readonly string[],
  terms: readonly string[],
): TextMatch[] {
  return lineTexts.flatMap((text, lineIndex) =>
    findSpans(text, terms)
      .sort((first, second) => first.start - second.start)
      .map((span) => ({ lineIndex, ...span })),
  );
}
