import type { TextSpan } from './findMatches';
import { appendRun, type TextRun } from './noteTree';

/**
 * Replaces each of `spans`, which are sorted, non-empty and disjoint. `replacement` takes the marks
 * of the span's first character, and the surrounding text keeps its own.
 */
export function replaceSpans(
  runs: readonly TextRun[],
  spans: readonly TextSpan[],
  replacement: string,
): TextRun[] {
  const result: TextRun[] = [];
  let spanIndex = 0;
  let runStart = 0;
  // The text before this offset has been copied or replaced.
  let readOffset = 0;
  for (const { text, marks } of runs) {
    const runEnd = runStart + text.length;
    let span = spans[spanIndex];
    while (span && span.start < runEnd) {
      const precedingText = text.slice(readOffset - runStart, span.start - runStart);
      appendRun(result, precedingText + replacement, marks);
      readOffset = span.end;
      spanIndex += 1;
      span = spans[spanIndex];
    }
    appendRun(result, text.slice(readOffset - runStart), marks);
    readOffset = Math.max(readOffset, runEnd);
    runStart = runEnd;
  }
  return result;
}
