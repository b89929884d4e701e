import { findTermRange } from './foldText';

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` around the first occurrence of each of the folded `terms`. */
export function splitAtMatches(text: string, terms: string[]): TextSegment[] {
  const ranges = terms
    .flatMap((term) => findTermRange(text, term) ?? [])
    .sort((first, second) => first.start - second.start);
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end } of ranges) {
    segments.push(
      { text: text.slice(offset, start), isMatch: false },
      { text: text.slice(Math.max(offset, start), end), isMatch: true },
    );
    offset = Math.max(offset, end);
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}
