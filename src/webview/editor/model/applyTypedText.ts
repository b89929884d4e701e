import { createLineRange, getTypingMarks, type EditorState } from './editorState';
import { applyLinePatch, concatRuns, getLine, getLineText, sliceRuns } from './lines';

function isLowSurrogate(text: string, offset: number): boolean {
  return /[\udc00-\udfff]/.test(text.charAt(offset));
}

/**
 * Updates a line to `newText`, which the engine produced by typing, composing or autocorrecting.
 * `caretOffset` is the caret after the edit: it locates an edit among repeated characters.
 */
export function applyTypedText(
  state: EditorState,
  lineIndex: number,
  newText: string,
  caretOffset: number,
): EditorState {
  const line = getLine(state.lines, lineIndex);
  const oldText = getLineText(line);
  if (oldText === newText) return state;

  let start = 0;
  let oldEnd = oldText.length;
  let newEnd = newText.length;
  function trimCommonSuffix(minNewEnd: number): void {
    while (oldEnd > start && newEnd > minNewEnd && oldText[oldEnd - 1] === newText[newEnd - 1]) {
      oldEnd -= 1;
      newEnd -= 1;
    }
  }
  trimCommonSuffix(caretOffset);
  while (start < Math.min(oldEnd, newEnd) && oldText[start] === newText[start]) start += 1;
  // Autocorrect can change a word that ends before the caret.
  trimCommonSuffix(start);
  // Two different emoji can share a surrogate, and a pair must stay in one run.
  if (start > 0 && isLowSurrogate(oldText, start)) start -= 1;
  if (isLowSurrogate(oldText, oldEnd)) {
    oldEnd += 1;
    newEnd += 1;
  }

  const text = newText.slice(start, newEnd);
  const isInsertion = start === oldEnd;
  const marks = getTypingMarks({
    lines: state.lines,
    selection: createLineRange(lineIndex, start, oldEnd),
    pendingMarks: isInsertion ? state.pendingMarks : null,
  });
  const runs = concatRuns(
    sliceRuns(line.runs, 0, start),
    [{ text, marks }],
    sliceRuns(line.runs, oldEnd),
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
