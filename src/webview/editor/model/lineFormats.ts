import type { Alignment } from '../../../notes/noteTree';
import { MAX_LIST_DEPTH } from '../../../notes/NoteTreeBuilder';
import type { EditorState } from './editorState';
import { getListDepth, normalizeLines, type Line } from './lines';

export type ListType = 'bullet' | 'numbered';

/** Exclusive. A selection that ends at offset 0 of a later line does not include that line. */
function getEndIndex({ selection: { start, end } }: EditorState): number {
  return end.offset === 0 && end.lineIndex > start.lineIndex ? end.lineIndex : end.lineIndex + 1;
}

function updateLines(
  state: EditorState,
  update: (line: Line) => Line,
  endIndex = getEndIndex(state),
): EditorState {
  const startIndex = state.selection.start.lineIndex;
  const lines = state.lines.map((line, index) =>
    index >= startIndex && index < endIndex ? update(line) : line,
  );
  return { ...state, lines: normalizeLines(lines) };
}

export function setAlignment(state: EditorState, alignment: Alignment): EditorState {
  return updateLines(state, (line) =>
    line.type === 'divider' || line.alignment === alignment ? line : { ...line, alignment },
  );
}

/** Returns the list type that all selected paragraphs share. */
export function getSelectedListType(state: EditorState): ListType | null {
  const paragraphs = state.lines
    .slice(state.selection.start.lineIndex, getEndIndex(state))
    .filter((line) => line.type === 'paragraph');
  if (paragraphs.every((line) => line.list?.ordered === true)) return 'numbered';
  return paragraphs.every((line) => line.list?.ordered === false) ? 'bullet' : null;
}

export function toggleListType(state: EditorState, listType: ListType): EditorState {
  const isActive = getSelectedListType(state) === listType;
  const ordered = listType === 'numbered';
  return updateLines(state, (line) => {
    if (isActive) return { ...line, list: null };
    if (line.type === 'divider') return line;
    return { ...line, list: { ordered, depth: line.list?.depth ?? 1, startsItem: true } };
  });
}

/** An item can be nested only under a preceding sibling. */
export function canIndent({ lines, selection: { start } }: EditorState): boolean {
  const depth = getListDepth(lines[start.lineIndex]);
  return depth > 0 && depth < MAX_LIST_DEPTH && depth <= getListDepth(lines[start.lineIndex - 1]);
}

/** Indents or outdents the selected list items together with their descendants. */
export function shiftListDepth(state: EditorState, step: 1 | -1): EditorState {
  if (step === 1 && !canIndent(state)) return state;
  let endIndex = getEndIndex(state);
  const lastDepth = getListDepth(state.lines[endIndex - 1]);
  while (lastDepth > 0 && getListDepth(state.lines[endIndex]) > lastDepth) endIndex += 1;
  // Items that arrive beside an existing sibling take its list type.
  const { lineIndex } = state.selection.start;
  const targetDepth = getListDepth(state.lines[lineIndex]) + step;
  const precedingList = state.lines
    .slice(0, lineIndex)
    .findLast((line) => getListDepth(line) <= targetDepth)?.list;

  function shiftLine(line: Line): Line {
    if (!line.list) return line;
    const depth = line.list.depth + step;
    const { ordered } = precedingList?.depth === depth ? precedingList : line.list;
    return { ...line, list: depth === 0 ? null : { ...line.list, ordered, depth } };
  }
  return updateLines(state, shiftLine, endIndex);
}
