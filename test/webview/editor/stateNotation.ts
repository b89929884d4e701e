// States are written as stored HTML with "|" for the caret, or one "|" at each end of a selection.
import { parseNoteHtml } from '../../../src/notes/parseNote';
import { serializeNoteBody } from '../../../src/notes/serializeNote';
import { getTypingMarks, type EditorState } from '../../../src/webview/editor/model/editorState';
import {
  buildTree,
  concatRuns,
  flattenTree,
  getLineText,
  normalizeLines,
  sliceRuns,
  type Line,
} from '../../../src/webview/editor/model/lines';

export function parseLines(html: string): Line[] {
  return flattenTree(parseNoteHtml(html));
}

export function formatLines(lines: readonly Line[]): string {
  return serializeNoteBody(buildTree(lines)).bodyHtml;
}

export function parseState(html: string): EditorState {
  const markedLines = normalizeLines(parseLines(html));
  const [start = { lineIndex: 0, offset: 0 }, end = start] = markedLines.flatMap(
    (line, lineIndex) =>
      [...getLineText(line).matchAll(/\|/g)].map((match, markerIndex) => ({
        lineIndex,
        offset: match.index - markerIndex,
      })),
  );
  const lines = markedLines.map((line) => ({
    ...line,
    runs: concatRuns(line.runs.map((run) => ({ ...run, text: run.text.replaceAll('|', '') }))),
  }));
  return { lines, selection: { start, end }, pendingMarks: null };
}

/** Writes the caret with the marks that the next typed character would have. */
export function formatCaretState(state: EditorState): string {
  const { lineIndex, offset } = state.selection.end;
  const caretRuns = [{ text: '|', marks: getTypingMarks(state) }];
  const line = state.lines[lineIndex]!;
  const runs = concatRuns(sliceRuns(line.runs, 0, offset), caretRuns, sliceRuns(line.runs, offset));
  return formatLines(state.lines.with(lineIndex, { ...line, runs }));
}
