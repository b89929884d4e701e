import { NOTE_BODY_CLASS } from '../../../notes/noteStylesheet';
import { getBodyText } from '../../../notes/noteTree';
import { parseForeignHtml } from '../../../notes/parseNote';
import { serializeDisplayHtml } from '../../../notes/serializeNote';
import { sliceSelection, type EditorState } from '../model/editorState';
import { BLANK_LINE, buildTree, flattenTree, normalizeLists } from '../model/lines';
import { insertLines, insertText } from '../model/textEdits';

/**
 * Replaces the selection with pasted or dropped `data`, whose markup is parsed as a string and
 * never reaches the DOM. Returns null if it holds nothing that a note can contain.
 */
export function insertTransferData(state: EditorState, data: DataTransfer): EditorState | null {
  const fragment = flattenTree(parseForeignHtml(data.getData('text/html')));
  if (fragment.some((line) => line.type === 'divider' || line.runs.length > 0)) {
    return insertLines(state, fragment);
  }
  // A link copied from the iOS share sheet has no text/plain representation.
  const text = data.getData('text/plain') || data.getData('text/uri-list');
  return text === '' ? null : insertText(state, text);
}

/** The engine's own copy would inline the theme's colours and lose the size classes. */
export function writeTransferData(state: EditorState, data: DataTransfer): void {
  const selectedLines = sliceSelection(state);
  // Text from within one line is copied without the list or alignment of that line.
  const lines =
    selectedLines.length > 1
      ? normalizeLists(selectedLines)
      : selectedLines.map(({ runs }) => ({ ...BLANK_LINE, runs }));
  const tree = buildTree(lines);
  data.setData('text/plain', getBodyText(tree));
  data.setData(
    'text/html',
    `<div class="${NOTE_BODY_CLASS}" style="white-space:pre-wrap">${serializeDisplayHtml(tree)}</div>`,
  );
}
