import { applyListShortcut } from '../model/applyListShortcut';
import {
  areRangesEqual,
  createCaret,
  isCollapsed,
  type EditorState,
  type TextRange,
} from '../model/editorState';
import { applyLineText, applySpanText } from '../model/engineEdits';
import { BLANK_LINE, diffLines, type Line } from '../model/lines';
import type { UndoHistory } from '../model/UndoHistory';
import { getDomSelection, readRange, writeSelection } from './domPositions';
import type { LineRenderer } from './LineRenderer';
import { scrollToRange, type ScrollAlignment } from './scrollToRange';

/**
 * Holds the editor state and keeps the DOM equal to it. The engine edits text within a line, so
 * that input methods and autocorrect work, and the result is read back. Every other edit is made on
 * the state and rendered, so that it is the same in Blink and WebKit and on every keyboard.
 */
export class BodyEditor {
  readonly renderer: LineRenderer;
  private readonly scroller: Element;
  private readonly history: UndoHistory;
  private readonly onUpdate: () => void;
  private state: EditorState = {
    lines: [BLANK_LINE],
    selection: createCaret(0, 0),
    pendingMarks: null,
  };
  private composition: 'none' | 'started' | 'edited' = 'none';
  /** The result of an input that the engine is about to perform in its own way. */
  private expectedState: EditorState | null = null;
  /** While true, the DOM selection follows the state instead of the reverse. */
  private isSelectionPinned = false;

  constructor(
    renderer: LineRenderer,
    scroller: Element,
    history: UndoHistory,
    onUpdate: () => void,
  ) {
    this.renderer = renderer;
    this.scroller = scroller;
    this.history = history;
    this.onUpdate = onUpdate;
  }

  getState(): EditorState {
    return this.state;
  }

  hasFocus(): boolean {
    return document.activeElement === this.renderer.root;
  }

  loadLines(lines: readonly Line[]): void {
    const lineIndex = lines.findIndex((line) => line.type === 'paragraph');
    this.history.closeStep();
    this.setState({ lines, selection: createCaret(lineIndex, 0), pendingMarks: null });
  }

  takeFocus(): void {
    const hadFocus = this.hasFocus();
    this.renderer.root.focus({ preventScroll: true });
    if (!hadFocus) writeSelection(this.renderer, this.state.selection);
  }

  revealRange(range: TextRange, alignment: ScrollAlignment = 'nearest'): void {
    scrollToRange(this.scroller, this.renderer, range, alignment);
  }

  selectRange(selection: TextRange): void {
    this.setState({ ...this.state, selection, pendingMarks: null });
  }

  /** Reads the DOM selection into the state. `selectionchange` alone can lag behind input. */
  syncSelection(): void {
    if (this.isSelectionPinned) this.restoreSelection();
    this.isSelectionPinned = false;
    const range = this.hasFocus() ? getDomSelection(this.renderer.root) : null;
    if (!range) return;
    const selection = readRange(this.renderer, range, this.state.selection);
    // Beside a divider the engine would type outside any paragraph.
    if (range.collapsed && this.renderer.findLineIndex(range.startContainer) === -1) {
      writeSelection(this.renderer, selection);
    }
    if (areRangesEqual(selection, this.state.selection)) return;
    this.state = { ...this.state, selection, pendingMarks: null };
    this.renderer.sections.layOutRange(selection);
    if (this.composition === 'none') this.history.closeStep();
    this.onUpdate();
  }

  /** Returns the range that an input method has just selected in order to replace it, if any. */
  readUnreportedRange(): TextRange | null {
    const domRange = getDomSelection(this.renderer.root);
    if (!domRange || domRange.collapsed) return null;
    const range = readRange(this.renderer, domRange, this.state.selection);
    return isCollapsed(range) || !areRangesEqual(range, this.state.selection) ? range : null;
  }

  /** Renders `nextState` as one undo step. */
  applyEdit(nextState: EditorState): void {
    this.applyTypingEdit(nextState);
    this.history.closeStep();
  }

  /** Like `applyEdit`, but the typing that follows joins the same undo step. */
  applyTypingEdit(nextState: EditorState): void {
    this.history.closeStep();
    this.recordEdit(nextState);
    this.setState(nextState);
  }

  /** Applies `nextState` once the engine has performed an input that cannot be cancelled. */
  expectEdit(nextState: EditorState): void {
    this.expectedState = nextState;
    // No `input` event follows if the engine finds nothing to change.
    setTimeout(() => {
      if (this.expectedState === nextState) this.readEngineEdit();
    });
  }

  readEngineEdit(): void {
    const { expectedState, state } = this;
    this.expectedState = null;
    const edit = this.renderer.takeEngineEdit();
    if (expectedState) this.overrideEngineEdit(expectedState);
    else if (edit.scope === 'withinLines') this.adoptLineTexts(edit.texts);
    else this.overrideEngineEdit(applySpanText(state, edit.span, edit.text));
  }

  startComposition(): void {
    this.composition = 'started';
  }

  endComposition(): void {
    this.composition = 'none';
    // The engine may still insert the committed text, or start the next composition, in this task.
    setTimeout(() => {
      // A tap ends a composition before `selectionchange` reports its caret.
      this.syncSelection();
      this.repairMarkup();
    });
  }

  /** Renders `state` without an undo step. */
  setState(state: EditorState): void {
    const isDomCurrent =
      state.lines === this.state.lines && state.selection === this.state.selection;
    this.state = state;
    this.expectedState = null;
    if (!isDomCurrent) {
      // Blink drops a composition without `compositionend` when its text node is replaced.
      this.composition = 'none';
      this.renderState();
    }
    this.onUpdate();
  }

  private adoptLineTexts(texts: Map<number, string>): void {
    const previousState = this.state;
    const range = getDomSelection(this.renderer.root);
    const { selection: previousSelection } = previousState;
    const selection = range
      ? readRange(this.renderer, range, previousSelection)
      : previousSelection;
    let nextState = { ...previousState, selection };
    for (const [lineIndex, text] of texts) {
      const caretOffset = selection.end.lineIndex === lineIndex ? selection.end.offset : 0;
      nextState = applyLineText(nextState, lineIndex, text, caretOffset);
    }
    this.recordEdit(nextState);
    this.state = nextState;
    this.renderer.adoptLines(nextState.lines);
    this.repairMarkup();
    this.onUpdate();

    const listState = applyListShortcut(previousState, nextState);
    if (!listState) return;
    this.applyEdit(listState);
    this.pinSelection();
  }

  private overrideEngineEdit(nextState: EditorState): void {
    const caretNode = getSelection()?.focusNode;
    this.history.closeStep();
    this.recordEdit(nextState);
    this.state = nextState;
    this.renderState();
    if (!caretNode?.isConnected) this.composition = 'none';
    this.pinSelection();
    this.onUpdate();
  }

  /** After the `input` event, Blink sets the caret by a text offset that rendering has outdated. */
  private pinSelection(): void {
    this.isSelectionPinned = true;
    setTimeout(() => this.syncSelection());
  }

  private recordEdit(nextState: EditorState): void {
    if (!diffLines(this.state.lines, nextState.lines)) return;
    // However slowly a word is composed, it is one step.
    const timeoutMs = this.composition === 'edited' ? Infinity : undefined;
    this.history.recordEdit(
      { field: 'body', state: this.state },
      { field: 'body', state: nextState },
      timeoutMs,
    );
    if (this.composition === 'started') this.composition = 'edited';
  }

  private repairMarkup(): void {
    if (this.renderer.repairMarkup(this.composition !== 'none')) this.restoreSelection();
  }

  /** Setting the DOM selection would take the focus from another field. */
  private restoreSelection(): void {
    if (this.hasFocus()) writeSelection(this.renderer, this.state.selection);
  }

  private renderState(): void {
    const { lines, selection } = this.state;
    this.renderer.renderLines(lines);
    this.renderer.repairMarkup(this.composition !== 'none');
    this.renderer.sections.layOutRange(selection);
    this.restoreSelection();
    if (isCollapsed(selection)) this.revealRange(selection);
  }
}
