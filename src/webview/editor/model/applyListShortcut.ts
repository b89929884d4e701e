import { createLineRange, isCollapsed, type EditorState } from './editorState';
import { toggleListType, type ListType } from './lineFormats';
import { getLine, getLineText } from './lines';
import { deleteSelection } from './textEdits';

const LIST_TYPES_BY_PREFIX = new Map<string, ListType>([
  ['- ', 'bullet'],
  ['* ', 'bullet'],
  ['• ', 'bullet'],
  ['1. ', 'numbered'],
  ['1) ', 'numbered'],
]);

/**
 * Starts a list if the typing that led from `previousState` to `state` has completed a list prefix
 * at the start of a plain line. Otherwise returns null.
 */
export function applyListShortcut(
  previousState: EditorState,
  state: EditorState,
): EditorState | null {
  const { lineIndex, offset } = state.selection.end;
  const line = getLine(state.lines, lineIndex);
  const prefix = getLineText(line).slice(0, offset);
  const listType = LIST_TYPES_BY_PREFIX.get(prefix);
  if (!listType || line.list || !isCollapsed(state.selection)) return null;
  // Deleting back to a prefix that Undo has kept as text starts no list.
  if (getLineText(getLine(previousState.lines, lineIndex)).startsWith(prefix)) return null;
  const selection = createLineRange(lineIndex, 0, offset);
  return toggleListType(deleteSelection({ ...state, selection }), listType);
}
