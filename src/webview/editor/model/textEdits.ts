import { getBodyText, type Marks } from '../../../notes/noteTree';
import { parsePlainText } from '../../../notes/parseNote';
import { createCaret, getTypingMarks, isCollapsed, type EditorState } from './editorState';
import {
  applyLinePatch,
  BLANK_LINE,
  concatRuns,
  DIVIDER_LINE,
  getLine,
  getLineLength,
  getListDepth,
  normalizeLines,
  sliceRuns,
  type Line,
} from './lines';
import { shiftListDepth } from './lineFormats';

/** Returns what remains of the first and of the last selected line without the selection. */
function splitAtSelection({ lines, selection: { start, end } }: EditorState): [Line, Line] {
  const firstLine = getLine(lines, start.lineIndex);
  const tailRuns = sliceRuns(getLine(lines, end.lineIndex).runs, end.offset);
  const tailList = firstLine.list && { ...firstLine.list, startsItem: true };
  return [
    { ...firstLine, runs: sliceRuns(firstLine.runs, 0, start.offset) },
    { ...firstLine, runs: tailRuns, list: tailList },
  ];
}

/** Puts the caret at `caretOffset` in the last of `insertedLines`, which is a paragraph. */
function replaceSelectedLines(
  { lines, selection: { start, end } }: EditorState,
  insertedLines: Line[],
  caretOffset: number,
): EditorState {
  const startIndex = start.lineIndex;
  const deleteCount = end.lineIndex - startIndex + 1;
  return {
    lines: normalizeLines(applyLinePatch(lines, { startIndex, deleteCount, insertedLines })),
    selection: createCaret(startIndex + insertedLines.length - 1, caretOffset),
    pendingMarks: null,
  };
}

/** Lines inserted into a list become its items, and keep their relative nesting. */
function nestInList(line: Line, target: Line): Line {
  if (line.type === 'divider' || !target.list) return line;
  const extraDepth = Math.max(getListDepth(line) - 1, 0);
  const list = {
    ordered: line.list && extraDepth > 0 ? line.list.ordered : target.list.ordered,
    depth: target.list.depth + extraDepth,
    startsItem: line.list?.startsItem ?? true,
  };
  return { ...line, list };
}

/** Replaces the selection with `fragment`, which has at least one line. */
export function insertLines(state: EditorState, fragment: readonly Line[]): EditorState {
  const [head, tail] = splitAtSelection(state);
  const newLines = fragment.map((line) => nestInList(line, head));
  // Joining an item of an inserted list to the adjacent text would take it out of its list.
  const canJoin = (line: Line, neighbor: Line): boolean =>
    line.type === 'paragraph' &&
    (fragment.length === 1 ||
      neighbor.runs.length === 0 ||
      getListDepth(line) === getListDepth(neighbor));

  const firstLine = getLine(newLines, 0);
  if (canJoin(firstLine, head)) {
    const isInline = fragment.length === 1 && tail.runs.length > 0;
    const keepsFormat = head.runs.length > 0 || head.list !== null || isInline;
    const runs = concatRuns(head.runs, firstLine.runs);
    newLines[0] = { ...(keepsFormat ? head : firstLine), runs };
  } else if (head.runs.length > 0) {
    newLines.unshift(head);
  }

  const lastLine = getLine(newLines, newLines.length - 1);
  if (!canJoin(lastLine, tail)) return replaceSelectedLines(state, [...newLines, tail], 0);
  newLines[newLines.length - 1] = { ...lastLine, runs: concatRuns(lastLine.runs, tail.runs) };
  return replaceSelectedLines(state, newLines, getLineLength(lastLine));
}

/** Replaces the selection with `text`, which may be empty or hold line breaks. */
export function insertText(state: EditorState, text: string): EditorState {
  const marks = getTypingMarks(state);
  const { alignment } = getLine(state.lines, state.selection.start.lineIndex);
  // The parser drops one final line break. A plain "\n" would fuse with a final "\r" in `text`.
  const fragment = getBodyText(parsePlainText(`${text}\r\n`))
    .split('\n')
    .map((lineText) => ({
      ...BLANK_LINE,
      alignment,
      runs: concatRuns([{ text: lineText, marks }]),
    }));
  // Text that is deleted and retyped keeps its marks.
  return { ...insertLines(state, fragment), pendingMarks: text === '' ? marks : null };
}

export function insertDivider(state: EditorState): EditorState {
  // A formatting button must not delete the selected text.
  const { end } = state.selection;
  const collapsedState = { ...state, selection: { start: end, end } };
  const [head, tail] = splitAtSelection(collapsedState);
  const newLines = [DIVIDER_LINE, tail.runs.length > 0 ? tail : BLANK_LINE];
  if (head.runs.length > 0) newLines.unshift(head);
  return replaceSelectedLines(collapsedState, newLines, 0);
}

/** Enter. In an empty list item it leaves one list level instead. */
export function splitLine(state: EditorState): EditorState {
  const [head, tail] = splitAtSelection(state);
  const isAtLineEnd = tail.runs.length === 0;
  if (head.list && head.runs.length === 0 && isAtLineEnd && isCollapsed(state.selection)) {
    return shiftListDepth(state, -1);
  }
  const marks = getTypingMarks(state);
  const pendingMarks: Marks =
    marks.size === 'heading' && isAtLineEnd ? { ...marks, size: 'normal' } : marks;
  return { ...replaceSelectedLines(state, [head, tail], 0), pendingMarks };
}

function removeLine(lines: readonly Line[], startIndex: number): Line[] {
  return normalizeLines(applyLinePatch(lines, { startIndex, deleteCount: 1, insertedLines: [] }));
}

/** Joins the paragraph at `lineIndex + 1` to the line at `lineIndex`. */
function joinLines(state: EditorState, lineIndex: number): EditorState {
  const line = getLine(state.lines, lineIndex);
  // Removing the upper line lets the lower one keep its format.
  if (line.type === 'divider' || (line.runs.length === 0 && !line.list)) {
    const lines = removeLine(state.lines, lineIndex);
    return { lines, selection: createCaret(lineIndex, 0), pendingMarks: null };
  }
  const start = { lineIndex, offset: getLineLength(line) };
  const end = { lineIndex: lineIndex + 1, offset: 0 };
  return insertLines({ ...state, selection: { start, end } }, [BLANK_LINE]);
}

/** Backspace with the caret at offset 0. */
export function deleteAtLineStart(state: EditorState): EditorState {
  const { lineIndex } = state.selection.start;
  if (getLine(state.lines, lineIndex).list?.startsItem) return shiftListDepth(state, -1);
  return lineIndex === 0 ? state : joinLines(state, lineIndex - 1);
}

/** Forward delete with the caret at the end of a line. */
export function deleteAtLineEnd(state: EditorState): EditorState {
  const { lineIndex } = state.selection.start;
  const nextLine = state.lines[lineIndex + 1];
  if (!nextLine) return state;
  if (nextLine.type === 'paragraph') return joinLines(state, lineIndex);
  return { ...state, lines: removeLine(state.lines, lineIndex + 1) };
}
