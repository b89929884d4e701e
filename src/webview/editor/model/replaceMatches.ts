import type { TextMatch } from '../../../notes/findMatches';
import { replaceSpans } from '../../../notes/replaceSpans';
import { createCaret, type EditorState } from './editorState';

/** Replaces `matches`, which are in reading order, and puts the caret after the first. */
export function replaceMatches(
  state: EditorState,
  matches: readonly TextMatch[],
  replacement: string,
): EditorState {
  const [firstMatch] = matches;
  if (!firstMatch) return state;
  const matchesByLine = new Map<number, TextMatch[]>();
  for (const match of matches) {
    const lineMatches = matchesByLine.get(match.lineIndex) ?? [];
    lineMatches.push(match);
    matchesByLine.set(match.lineIndex, lineMatches);
  }
  return {
    lines: state.lines.map((line, lineIndex) => {
      const spans = matchesByLine.get(lineIndex);
      return spans ? { ...line, runs: replaceSpans(line.runs, spans, replacement) } : line;
    }),
    selection: createCaret(firstMatch.lineIndex, firstMatch.start + replacement.length),
    pendingMarks: null,
  };
}
