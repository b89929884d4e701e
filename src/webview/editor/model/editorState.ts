import { PLAIN_MARKS, type Marks } from '../../../notes/noteTree';
import { getLine, getLineLength, sliceRuns, type Line } from './lines';

/** A UTF-16 offset into a paragraph, never into a divider. */
export interface TextPosition {
  readonly lineIndex: number;
  readonly offset: number;
}

/** `start` is not after `end`. */
export interface TextRange {
  readonly start: TextPosition;
  readonly end: TextPosition;
}

export interface EditorState {
  readonly lines: readonly Line[];
  readonly selection: TextRange;
  /** Overrides the marks that typed text would inherit, until it is typed or the caret moves. */
  readonly pendingMarks: Marks | null;
}

export function createCaret(lineIndex: number, offset: number): TextRange {
  return createLineRange(lineIndex, offset, offset);
}

export function createLineRange(lineIndex: number, start: number, end: number): TextRange {
  return { start: { lineIndex, offset: start }, end: { lineIndex, offset: end } };
}

export function comparePositions(first: TextPosition, second: TextPosition): number {
  return first.lineIndex - second.lineIndex || first.offset - second.offset;
}

export function isCollapsed({ start, end }: TextRange): boolean {
  return comparePositions(start, end) === 0;
}

export function isMultiline({ start, end }: TextRange): boolean {
  return start.lineIndex !== end.lineIndex;
}

/** A triple click selects like this: from the start of a line to the start of a later one. */
export function isWholeLines(range: TextRange): boolean {
  return isMultiline(range) && range.start.offset === 0 && range.end.offset === 0;
}

/** Ends a selection of whole lines before its last line break. */
export function excludeFinalBreak(state: EditorState): EditorState {
  if (!isWholeLines(state.selection)) return state;
  const { start, end } = state.selection;
  const lineIndex = state.lines
    .slice(0, end.lineIndex)
    .findLastIndex(({ type }) => type === 'paragraph');
  const offset = getLineLength(getLine(state.lines, lineIndex));
  return { ...state, selection: { start, end: { lineIndex, offset } } };
}

export function areRangesEqual(first: TextRange, second: TextRange): boolean {
  return (
    comparePositions(first.start, second.start) === 0 &&
    comparePositions(first.end, second.end) === 0
  );
}

/** Returns the lines that the selection touches, trimmed to the selected text. */
export function sliceSelection({ lines, selection: { start, end } }: EditorState): Line[] {
  return lines.slice(start.lineIndex, end.lineIndex + 1).map((line, index, selectedLines) => {
    const startOffset = index === 0 ? start.offset : 0;
    const endOffset = index === selectedLines.length - 1 ? end.offset : Infinity;
    return { ...line, runs: sliceRuns(line.runs, startOffset, endOffset) };
  });
}

/** Returns the marks for text typed over the selection. */
export function getTypingMarks({ lines, selection, pendingMarks }: EditorState): Marks {
  if (pendingMarks) return pendingMarks;
  const { lineIndex, offset } = selection.start;
  const { runs } = getLine(lines, lineIndex);
  const sourceOffset = isCollapsed(selection) ? Math.max(offset - 1, 0) : offset;
  const sourceRun = sliceRuns(runs, sourceOffset, sourceOffset + 1)[0] ?? runs.at(-1);
  return sourceRun?.marks ?? PLAIN_MARKS;
}
