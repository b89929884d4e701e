import { createCaret, type EditorState } from './editorState';
import {
  applyLinePatch,
  buildTree,
  concatRuns,
  getLine,
  getLineLength,
  getListDepth,
  normalizeLines,
  sliceRuns,
  type Line,
} from './lines';

/**
 * An excerpt was copied from a note, so its last line may end anywhere and always continues into
 * the text after the caret. The last line of a document is complete.
 */
export type FragmentKind = 'excerpt' | 'document';

/** Returns what remains of the first and of the last selected line without the selection. */
export function splitAtSelection({ lines, selection: { start, end } }: EditorState): [Line, Line] {
  const firstLine = getLine(lines, start.lineIndex);
  const tailRuns = sliceRuns(getLine(lines, end.lineIndex).runs, end.offset);
  const tailList = firstLine.list && { ...firstLine.list, startsItem: true };
  return [
    { ...firstLine, runs: sliceRuns(firstLine.runs, 0, start.offset) },
    { ...firstLine, runs: tailRuns, list: tailList },
  ];
}

/** Puts the caret at `caretOffset` in the last of `insertedLines`, which is a paragraph. */
export function replaceSelectedLines(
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

/**
 * Plain lines, or the lines of one list, become items of the list that holds `target`. A fragment
 * with more structure than that keeps it.
 */
function nestInList(fragment: readonly Line[], { list: targetList }: Line): Line[] {
  const blocks = buildTree(fragment);
  const isMixed = blocks.length > 1 && blocks.some(({ type }) => type === 'list');
  if (!targetList || isMixed) return [...fragment];
  return fragment.map((line) => {
    if (line.type === 'divider' && !line.list) return line;
    const extraDepth = Math.max(getListDepth(line) - 1, 0);
    const list = {
      ordered: line.list && extraDepth > 0 ? line.list.ordered : targetList.ordered,
      depth: targetList.depth + extraDepth,
      startsItem: line.list?.startsItem ?? true,
    };
    return { ...line, list };
  });
}

/** One paragraph is inserted as text. Only a blank line also takes its list and alignment. */
function insertParagraph(state: EditorState, paragraph: Line): EditorState {
  const [head, tail] = splitAtSelection(state);
  const isBlank = head.runs.length === 0 && tail.runs.length === 0;
  const line: Line = {
    type: 'paragraph',
    runs: concatRuns(head.runs, paragraph.runs, tail.runs),
    alignment: isBlank ? (paragraph.alignment ?? head.alignment) : head.alignment,
    list: isBlank ? (head.list ?? paragraph.list) : head.list,
  };
  return replaceSelectedLines(state, [line], getLineLength(head) + getLineLength(paragraph));
}

function joinHead(head: Line, firstLine: Line): Line[] {
  if (firstLine.type === 'divider') return head.runs.length > 0 ? [head, firstLine] : [firstLine];
  if (head.runs.length === 0) {
    const isSameListType = head.list?.ordered === firstLine.list?.ordered;
    return [isSameListType ? { ...firstLine, list: head.list } : firstLine];
  }
  // Joining an item to a plain paragraph would take it out of its list.
  if (firstLine.list && !head.list && firstLine.runs.length > 0) return [head, firstLine];
  return [{ ...head, runs: concatRuns(head.runs, firstLine.runs) }];
}

function canJoinTail(lastLine: Line, tail: Line, kind: FragmentKind): boolean {
  return (
    lastLine.type === 'paragraph' &&
    (kind === 'excerpt' || tail.runs.length === 0 || getListDepth(lastLine) === getListDepth(tail))
  );
}

/** Replaces the selection with `fragment`, which has at least one line. */
export function insertLines(
  state: EditorState,
  fragment: readonly Line[],
  kind: FragmentKind = 'document',
): EditorState {
  const firstLine = getLine(fragment, 0);
  if (fragment.length === 1 && firstLine.type === 'paragraph') {
    return insertParagraph(state, firstLine);
  }
  const [head, tail] = splitAtSelection(state);
  const nestedLines = nestInList(fragment, head);
  const newLines = joinHead(head, getLine(nestedLines, 0)).concat(nestedLines.slice(1));
  const lastLine = getLine(newLines, newLines.length - 1);
  if (!canJoinTail(lastLine, tail, kind))
    return replaceSelectedLines(state, [...newLines, tail], 0);

  // Whole lines that are inserted above a line leave its format alone.
  const isAboveTail = head.runs.length === 0 && lastLine.runs.length === 0;
  newLines[newLines.length - 1] = {
    ...(isAboveTail ? head : lastLine),
    runs: concatRuns(lastLine.runs, tail.runs),
  };
  return replaceSelectedLines(state, newLines, getLineLength(lastLine));
}
