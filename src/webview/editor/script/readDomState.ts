import { parseNoteHtml } from '../../../notes/parseNote';
import { createCaret, type EditorState } from '../model/editorState';
import {
  flattenTree,
  getLine,
  getLineLength,
  getLineText,
  normalizeLines,
  type Line,
} from '../model/lines';
import { getDomSelection } from './domPositions';

// A Unicode noncharacter, reserved for internal use.
const CARET_SENTINEL = '\ufdd0';

function readLines(root: Element): Line[] {
  return normalizeLines(flattenTree(parseNoteHtml(root.innerHTML)));
}

/** Parses arbitrary markup under `root`. It leaves a sentinel behind, so render the result. */
export function readDomState(root: Element): EditorState {
  // Copies, so that the renderer takes no line for unchanged.
  const lines = readLines(root).map((line) => ({ ...line }));
  getDomSelection(root)?.insertNode(new Text(CARET_SENTINEL));
  const markedTexts = readLines(root).map(getLineText);
  const markedIndex = markedTexts.findIndex((text) => text.includes(CARET_SENTINEL));
  const lineIndex = lines[markedIndex]?.type === 'paragraph' ? markedIndex : lines.length - 1;
  const markedOffset = markedTexts[markedIndex]?.indexOf(CARET_SENTINEL) ?? Infinity;
  const offset = Math.min(markedOffset, getLineLength(getLine(lines, lineIndex)));
  return { lines, selection: createCaret(lineIndex, offset), pendingMarks: null };
}
