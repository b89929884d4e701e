// Derives an edit of the state from the text that the browser engine has left in the DOM.
import {
  createLineRange,
  getTypingMarks,
  type EditorState,
  type TextPosition,
} from './editorState';
import { findTextChange } from './findTextChange';
import {
  applyLinePatch,
  concatRuns,
  getLine,
  getLineText,
  sliceRuns,
  type LineSpan,
} from './lines';
import { insertTypedText } from './textEdits';

/** A paragraph, and its offset in the text of its span. */
interface SpanParagraph {
  lineIndex: number;
  text: string;
  startOffset: number;
}

/** Updates a line to `newText`, which the engine produced by typing, composing or autocorrecting. */
export function applyLineText(
  state: EditorState,
  lineIndex: number,
  newText: string,
  caretOffset: number,
): EditorState {
  const line = getLine(state.lines, lineIndex);
  const oldText = getLineText(line);
  if (oldText === newText) return state;

  const { start, end, text } = findTextChange(oldText, newText, caretOffset);
  const isInsertion = start === end;
  const marks = getTypingMarks({
    lines: state.lines,
    selection: createLineRange(lineIndex, start, end),
    pendingMarks: isInsertion ? state.pendingMarks : null,
  });
  const runs = concatRuns(
    sliceRuns(line.runs, 0, start),
    [{ text, marks }],
    sliceRuns(line.runs, end),
  );
  const patch = { startIndex: lineIndex, deleteCount: 1, insertedLines: [{ ...line, runs }] };
  const unusedMarks = isInsertion ? null : state.pendingMarks;
  return {
    ...state,
    lines: applyLinePatch(state.lines, patch),
    // Text that is deleted and retyped keeps its marks.
    pendingMarks: text === '' ? marks : unusedMarks,
  };
}

function listSpanParagraphs({ lines }: EditorState, span: LineSpan): SpanParagraph[] {
  const paragraphs: SpanParagraph[] = [];
  let startOffset = 0;
  for (let lineIndex = span.startIndex; lineIndex < span.endIndex; lineIndex += 1) {
    const line = getLine(lines, lineIndex);
    if (line.type === 'divider') continue;
    const text = getLineText(line);
    paragraphs.push({ lineIndex, text, startOffset });
    startOffset += text.length + 1;
  }
  return paragraphs;
}

function findPosition(paragraphs: SpanParagraph[], offset: number): TextPosition | undefined {
  const paragraph = paragraphs.findLast(({ startOffset }) => startOffset <= offset);
  return paragraph && { lineIndex: paragraph.lineIndex, offset: offset - paragraph.startOffset };
}

/**
 * Updates the paragraphs in `span` to the lines of `newText`, after the engine has added or joined
 * lines. Only the text is taken from it, so the formats are those that a hardware keyboard gives.
 */
export function applySpanText(state: EditorState, span: LineSpan, newText: string): EditorState {
  const paragraphs = listSpanParagraphs(state, span);
  const oldText = paragraphs.map(({ text }) => text).join('\n');
  if (oldText === newText) return state;

  const caret = state.selection.end;
  const caretParagraph = paragraphs.find(({ lineIndex }) => lineIndex === caret.lineIndex);
  const oldCaretOffset = caretParagraph ? caretParagraph.startOffset + caret.offset : 0;
  const caretOffset = Math.max(oldCaretOffset + newText.length - oldText.length, 0);
  const change = findTextChange(oldText, newText, caretOffset);
  const selection = {
    start: findPosition(paragraphs, change.start) ?? caret,
    end: findPosition(paragraphs, change.end) ?? caret,
  };
  return insertTypedText({ ...state, selection }, change.text);
}
