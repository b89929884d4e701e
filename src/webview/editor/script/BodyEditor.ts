import type { HistoryDirection } from '../messages';
import { applyTypedText } from '../model/applyTypedText';
import {
  areRangesEqual,
  comparePositions,
  createCaret,
  isCollapsed,
  type EditorState,
  type TextRange,
} from '../model/editorState';
import { BLANK_LINE, diffLines, type Line } from '../model/lines';
import { UndoHistory } from '../model/UndoHistory';
import { getDomSelection, readPosition, writeSelection } from './domPositions';
import type { LineRenderer } from './LineRenderer';
import { readDomState } from './readDomState';
import { scrollToRange } from './scrollToRange';

/** A longer pause in typing starts a new undo step. */
const TYPING_STEP_TIMEOUT_MS = 1000;

/**
 * Holds the editor state and keeps the DOM equal to it. The engine edits text within a line, so
 * that input methods and autocorrect work, and the result is read back. Every other edit is made on
 * the state and rendered, so that it is the same in Blink and WebKit.
 */
export class BodyEditor {
  readonly renderer: LineRenderer;
  private readonly scroller: Element;
  private readonly onUpdate: () => void;
  private readonly history = new UndoHistory();
  private state: EditorState = {
    lines: [BLANK_LINE],
    selection: createCaret(0, 0),
    pendingMarks: null,
  };
  private composition: 'none' | 'started' | 'edited' = 'none';
  /** null if the last action was not typing. */
  private lastTypingTime: number | null = null;

  constructor(renderer: LineRenderer, scroller: Element, onUpdate: () => void) {
    this.renderer = renderer;
    this.scroller = scroller;
    this.onUpdate = onUpdate;
  }

  getState(): EditorState {
    return this.state;
  }

  getHistoryStatus(): { canUndo: boolean; canRedo: boolean } {
    return { canUndo: this.history.canUndo(), canRedo: this.history.canRedo() };
  }

  hasFocus(): boolean {
    return document.activeElement === this.renderer.root;
  }

  loadLines(lines: readonly Line[]): void {
    const lineIndex = lines.findIndex((line) => line.type === 'paragraph');
    this.renderState({ lines, selection: createCaret(lineIndex, 0), pendingMarks: null });
  }

  takeFocus(): void {
    const hadFocus = this.hasFocus();
    this.renderer.root.focus({ preventScroll: true });
    if (!hadFocus) writeSelection(this.renderer, this.state.selection);
  }

  revealRange(range: TextRange): void {
    scrollToRange(this.scroller, this.renderer, range);
  }

  selectRange(selection: TextRange): void {
    this.renderState({ ...this.state, selection, pendingMarks: null });
  }

  /** Reads the DOM selection into the state. `selectionchange` alone can lag behind input. */
  syncSelection(): void {
    const range = this.hasFocus() ? getDomSelection(this.renderer.root) : null;
    if (!range) return;
    const selection = this.readRange(range);
    // Beside a divider the engine would type outside any paragraph.
    if (range.collapsed && this.renderer.findLineIndex(range.startContainer) === -1) {
      writeSelection(this.renderer, selection);
    }
    if (areRangesEqual(selection, this.state.selection)) return;
    this.state = { ...this.state, selection, pendingMarks: null };
    this.renderer.sections.layOutRange(selection);
    if (this.composition === 'none') this.lastTypingTime = null;
    this.onUpdate();
  }

  /** Renders `nextState` as one undo step. */
  applyEdit(nextState: EditorState): void {
    if (diffLines(this.state.lines, nextState.lines)) {
      this.history.recordEdit(this.state, nextState, false);
    }
    this.renderState(nextState);
  }

  /** Like `applyEdit`, but the typing that follows joins the same undo step. */
  applyTypingEdit(nextState: EditorState): void {
    this.applyEdit(nextState);
    this.lastTypingTime = performance.now();
  }

  stepHistory(direction: HistoryDirection): void {
    const state = direction === 'undo' ? this.history.undoStep() : this.history.redoStep();
    if (!state) return;
    this.renderState(state);
    const { start } = state.selection;
    this.revealRange({ start, end: start });
  }

  /** Reads back an edit that the engine has made. */
  readNativeEdit(): void {
    const texts = this.renderer.takeEditedTexts();
    if (!texts) {
      this.applyEdit(readDomState(this.renderer.root));
      return;
    }
    const range = getDomSelection(this.renderer.root);
    const selection = range ? this.readRange(range) : this.state.selection;
    let nextState = { ...this.state, selection };
    for (const [lineIndex, text] of texts) {
      const caretOffset = selection.end.lineIndex === lineIndex ? selection.end.offset : 0;
      nextState = applyTypedText(nextState, lineIndex, text, caretOffset);
    }
    if (nextState.lines !== this.state.lines) this.recordTyping(nextState);
    this.state = nextState;
    this.renderer.adoptLines(nextState.lines);
    this.repairMarkup();
    this.onUpdate();
  }

  startComposition(): void {
    this.composition = 'started';
  }

  endComposition(): void {
    this.composition = 'none';
    // The engine may still insert the committed text, or start the next composition, in this task.
    setTimeout(() => this.repairMarkup());
  }

  private recordTyping(nextState: EditorState): void {
    const now = performance.now();
    const extendsLastStep =
      this.lastTypingTime !== null &&
      (this.composition === 'edited' || now - this.lastTypingTime < TYPING_STEP_TIMEOUT_MS);
    this.history.recordEdit(this.state, nextState, extendsLastStep);
    this.lastTypingTime = now;
    if (this.composition === 'started') this.composition = 'edited';
  }

  /** Waits for the end of a composition, which replacing its text node would abort. */
  private repairMarkup(): void {
    if (this.composition === 'none' && this.renderer.repairMarkup()) this.restoreSelection();
  }

  /** Setting the DOM selection would take the focus from another field. */
  private restoreSelection(): void {
    if (this.hasFocus()) writeSelection(this.renderer, this.state.selection);
  }

  private readRange(range: Range): TextRange {
    const start = readPosition(this.renderer, range.startContainer, range.startOffset, 'forward');
    const end = readPosition(this.renderer, range.endContainer, range.endOffset, 'backward');
    if (comparePositions(start, end) <= 0) return { start, end };
    // The range lies between two paragraphs, so the caret continues in its direction of travel.
    const caret = comparePositions(this.state.selection.end, start) < 0 ? start : end;
    return { start: caret, end: caret };
  }

  private renderState(state: EditorState): void {
    const isDomCurrent =
      state.lines === this.state.lines && state.selection === this.state.selection;
    this.state = state;
    this.lastTypingTime = null;
    if (!isDomCurrent) {
      // Blink drops a composition without `compositionend` when its text node is replaced.
      this.composition = 'none';
      this.renderer.renderLines(state.lines);
      this.renderer.repairMarkup();
      this.renderer.sections.layOutRange(state.selection);
      this.restoreSelection();
      if (isCollapsed(state.selection)) this.revealRange(state.selection);
    }
    this.onUpdate();
  }
}
