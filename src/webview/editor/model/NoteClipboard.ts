import { exportText } from '../../../notes/export/exportText';
import { NOTE_BODY_CLASS } from '../../../notes/noteStylesheet';
import { parseForeignHtml } from '../../../notes/foreign/parseForeignHtml';
import { serializeDisplayHtml } from '../../../notes/serializeNote';
import { areRangesEqual, excludeFinalBreak, sliceSelection, type EditorState } from './editorState';
import { insertLines } from './insertLines';
import {
  areLinesEqual,
  BLANK_LINE,
  buildTree,
  flattenTree,
  getLineText,
  normalizeLists,
  type Line,
} from './lines';
import { deleteSelection, insertText } from './textEdits';

/** Either representation may be empty. */
export interface ClipboardContent {
  text: string;
  html: string;
}

interface Cut {
  before: EditorState;
  after: EditorState;
}

const EXCERPT_ATTRIBUTE = 'data-deckle-excerpt';

/** Text from within one line is copied without the list or alignment of that line. */
function sliceExcerpt(state: EditorState): Line[] {
  const lines = sliceSelection(state);
  return lines.length > 1
    ? normalizeLists(lines)
    : lines.map(({ runs }) => ({ ...BLANK_LINE, runs }));
}

/** The preceding lines are exported too and then dropped, so that list items keep their numbers. */
function formatSelectedText(state: EditorState): string {
  const { start, end } = state.selection;
  const selectedLines = sliceSelection(state);
  if (selectedLines.length === 1) return selectedLines.map(getLineText).join('');
  const tree = buildTree(state.lines.slice(0, start.lineIndex).concat(selectedLines));
  const lineTexts = exportText({ title: '', tree }).split('\n');
  // A selection that ends at the start of an item does not include its marker.
  const lastText = end.offset === 0 ? '' : lineTexts[end.lineIndex];
  return [...lineTexts.slice(start.lineIndex, end.lineIndex), lastText].join('\n');
}

function isInverseOfCut({ before, after }: Cut, state: EditorState, fragment: Line[]): boolean {
  return (
    areRangesEqual(state.selection, after.selection) &&
    areLinesEqual(state.lines, after.lines) &&
    areLinesEqual(fragment, sliceExcerpt(before))
  );
}

/** Cut, copy and paste. The engine's own copy would inline the theme's colours and lose sizes. */
export class NoteClipboard {
  /** A cut also outdents the descendants of the items that it takes, which no clipboard records. */
  private lastCut: Cut | null = null;

  copySelection(state: EditorState): ClipboardContent {
    const content = serializeDisplayHtml(buildTree(sliceExcerpt(state)));
    return {
      text: formatSelectedText(state),
      html: `<div ${EXCERPT_ATTRIBUTE} class="${NOTE_BODY_CLASS}" style="white-space:pre-wrap">${content}</div>`,
    };
  }

  cutSelection(state: EditorState): EditorState {
    this.lastCut = { before: state, after: deleteSelection(state) };
    return this.lastCut.after;
  }

  /**
   * Replaces the selection. `html` is parsed as a string and never reaches the DOM. Returns null if
   * the content holds nothing that a note can contain.
   */
  pasteContent(state: EditorState, { text, html }: ClipboardContent): EditorState | null {
    const fragment = flattenTree(parseForeignHtml(html));
    const isExcerpt = html.includes(EXCERPT_ATTRIBUTE) && fragment.length > 0;
    if (!isExcerpt && fragment.every(({ type, runs }) => type !== 'divider' && runs.length === 0)) {
      if (text === '') return null;
      return insertText(text.endsWith('\n') ? state : excludeFinalBreak(state), text);
    }
    if (this.lastCut && isInverseOfCut(this.lastCut, state, fragment)) {
      const { lines, selection } = this.lastCut.before;
      return { lines, selection: { start: selection.end, end: selection.end }, pendingMarks: null };
    }
    const endsWithBreak = fragment.at(-1)?.runs.length === 0;
    const targetState = endsWithBreak ? state : excludeFinalBreak(state);
    return insertLines(targetState, fragment, isExcerpt ? 'excerpt' : 'document');
  }
}
