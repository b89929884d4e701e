import { getBodyText, type Marks } from '../../../notes/noteTree';
import { parsePlainText } from '../../../notes/parseNote';
import {
  createCaret,
  excludeFinalBreak,
  getTypingMarks,
  isCollapsed,
  isWholeLines,
  type EditorState,
} from './editorState';
import { insertLines, replaceSelectedLines, splitAtSelection } from './insertLines';
import { shiftListDepth } from './lineFormats';
import {
  applyLinePatch,
  BLANK_LINE,
  concatRuns,
  DIVIDER_LINE,
  getLine,
  getLineLength,
  normalizeLines,
  type Line,
} from './lines';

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

export function deleteSelection(state: EditorState): EditorState {
  if (!isWholeLines(state.selection)) return insertText(state, '');
  // The following line is outside the selection, so it keeps its format.
  return replaceSelectedLines(state, [getLine(state.lines, state.selection.end.lineIndex)], 0);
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

/** Replaces the selection with text from a keyboard. A single line break in it stands for Enter. */
export function insertTypedText(state: EditorState, text: string): EditorState {
  if (text === '') return deleteSelection(state);
  const [textBefore, textAfter, ...otherTexts] = text.split('\n');
  if (textAfter === undefined || otherTexts.length > 0) return insertText(state, text);
  const splitState = splitLine(textBefore ? insertText(state, textBefore) : state);
  return textAfter ? insertText(splitState, textAfter) : splitState;
}

/** Like `insertTypedText`, but text that is typed over whole lines stays a line of its own. */
export function typeOverSelection(state: EditorState, text: string): EditorState {
  const keepsFinalBreak = text !== '' && !text.endsWith('\n');
  return insertTypedText(keepsFinalBreak ? excludeFinalBreak(state) : state, text);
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
