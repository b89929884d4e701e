import { serializeNoteBody } from '../../../notes/serializeNote';
import { countUtf8Bytes } from '../../../utils/countUtf8Bytes';
import type {
  EditorEvent,
  EditorRequest,
  EditorStatus,
  HistoryDirection,
  ReplaceScope,
} from '../messages';
import { createCaret, type EditorState } from '../model/editorState';
import { applyFormatCommand, getActiveFormat } from '../model/formatCommands';
import { buildTree, diffLines, type Line } from '../model/lines';
import { getMatchRange, MatchCursor } from '../model/MatchCursor';
import { NoteClipboard, type ClipboardContent } from '../model/NoteClipboard';
import { replaceMatches } from '../model/replaceMatches';
import { UndoHistory } from '../model/UndoHistory';
import { applyAppearance, updatePlaceholder } from './appearance';
import { BodyEditor } from './BodyEditor';
import { HighlightLayer } from './HighlightLayer';
import { LineRenderer } from './LineRenderer';
import { isRangeInViewport } from './scrollToRange';

function measureBodyBytes({ lines }: EditorState): number {
  return countUtf8Bytes(JSON.stringify(serializeNoteBody(buildTree(lines))));
}

/** Executes the host's requests, and reports every change to it at once. */
export class EditorController {
  readonly editor: BodyEditor;
  readonly clipboard = new NoteClipboard();
  private readonly history = new UndoHistory();
  private readonly highlights: HighlightLayer;
  private readonly root: HTMLElement;
  private readonly postEvent: (event: EditorEvent) => void;
  private readonly cursor = new MatchCursor();
  private maxBodyBytes = 0;
  private reportedLines: readonly Line[] = [];
  private reportedStatusJson = '';

  constructor(root: HTMLElement, scroller: Element, postEvent: (event: EditorEvent) => void) {
    const renderer = new LineRenderer(root);
    this.root = root;
    this.postEvent = postEvent;
    this.editor = new BodyEditor(renderer, scroller, this.history, () => this.reportChanges());
    this.highlights = new HighlightLayer(renderer, this.cursor);
  }

  handleRequest(request: EditorRequest): void {
    const { editor, cursor } = this;
    switch (request.type) {
      case 'loadLines':
        this.maxBodyBytes = request.maxBodyBytes;
        this.reportedLines = request.lines;
        this.root.hidden = false;
        return editor.loadLines(request.lines);
      case 'setAppearance':
        applyAppearance(this.root, request.appearance);
        return this.highlights.scheduleDraw();
      case 'setFocus':
        return request.isFocused ? editor.takeFocus() : this.root.blur();
      case 'applyFormat':
        editor.syncSelection();
        return editor.applyEdit(applyFormatCommand(editor.getState(), request.command));
      case 'stepHistory':
        return this.stepHistory(request.direction);
      case 'recordTitleEdit':
        this.history.recordEdit(
          { field: 'title', title: request.oldTitle },
          { field: 'title', title: request.newTitle },
        );
        return this.reportChanges();
      case 'replaceNote':
        return this.replaceNote(request.lines, request.oldTitle, request.newTitle);
      case 'highlightTerms':
        cursor.setTerms(request.terms);
        return this.showCurrentMatch();
      case 'setSearch':
        cursor.setQuery(request.query);
        return this.showCurrentMatch();
      case 'stepMatch':
        cursor.stepMatch(request.step);
        return this.showCurrentMatch();
      case 'replaceMatches':
        return this.replaceInScope(request.scope, request.replacement);
    }
  }

  /** The keyboard or the find sheet has changed the height of the WebView. */
  handleResize(): void {
    const { end } = this.editor.getState().selection;
    if (this.editor.hasFocus()) this.editor.revealRange({ start: end, end });
    else this.revealCurrentMatch();
    this.highlights.scheduleDraw();
  }

  handleFocus(): void {
    if (this.editor.hasFocus()) this.cursor.setTerms([]);
    this.reportChanges();
  }

  handleScroll(): void {
    // Not on a tap: skipped text is hidden from the input method, whose offsets would then shift.
    this.editor.renderer.sections.skipDistantSections(this.editor.getState().selection);
    this.highlights.scheduleDraw();
  }

  stepHistory(direction: HistoryDirection): void {
    const value = direction === 'undo' ? this.history.undoStep() : this.history.redoStep();
    if (value && value.field !== 'body')
      this.postEvent({ type: 'titleChanged', title: value.title });
    if (value && value.field !== 'title') this.restoreBody(value.state);
    this.reportChanges();
  }

  private replaceNote(lines: readonly Line[], oldTitle: string, newTitle: string): void {
    const oldState = this.editor.getState();
    this.reportedLines = lines;
    this.editor.loadLines(lines);
    this.history.recordEdit(
      { field: 'both', title: oldTitle, state: oldState },
      { field: 'both', title: newTitle, state: this.editor.getState() },
    );
    this.reportChanges();
  }

  private restoreBody(state: EditorState): void {
    const { start } = state.selection;
    this.cursor.moveTo(start);
    this.editor.setState(state);
    this.editor.revealRange({ start, end: start });
    if (this.cursor.isActive()) this.revealCurrentMatch();
    else this.editor.takeFocus();
  }

  pasteContent(content: ClipboardContent): void {
    const nextState = this.clipboard.pasteContent(this.editor.getState(), content);
    if (!nextState) this.postEvent({ type: 'editRejected', reason: 'noText' });
    else if (this.checkSize(measureBodyBytes(nextState))) this.editor.applyEdit(nextState);
  }

  /** Returns false, and tells the host, if a body of `byteCount` bytes could not be stored. */
  private checkSize(byteCount: number): boolean {
    if (byteCount <= this.maxBodyBytes) return true;
    this.postEvent({ type: 'editRejected', reason: 'tooLarge' });
    return false;
  }

  private replaceInScope(scope: ReplaceScope, replacement: string): void {
    const currentMatch = this.cursor.getCurrentMatch();
    if (!currentMatch) return;
    const currentRange = getMatchRange(currentMatch);
    if (scope === 'current' && !isRangeInViewport(this.editor.renderer, currentRange)) {
      // The user has scrolled away, and must see a match before it changes.
      return this.revealCurrentMatch();
    }
    const matches = scope === 'all' ? this.cursor.getMatches() : [currentMatch];
    // Checked first, because building a far larger text could exhaust the memory.
    if (!this.checkSize(matches.length * replacement.length)) return;
    const nextState = replaceMatches(this.editor.getState(), matches, replacement);
    if (!this.checkSize(measureBodyBytes(nextState))) return;
    // Undo restores this selection, and with it the current match.
    this.editor.selectRange(currentRange);
    this.cursor.recordReplacement(nextState, scope);
    this.editor.applyEdit(nextState);
    this.revealCurrentMatch();
  }

  private revealCurrentMatch(): void {
    const match = this.cursor.getCurrentMatch();
    if (match) this.editor.revealRange(getMatchRange(match), 'center');
  }

  /** Also moves the caret, so that editing resumes at the match. */
  private showCurrentMatch(): void {
    const match = this.cursor.getCurrentMatch();
    if (!match) return this.reportChanges();
    this.revealCurrentMatch();
    this.editor.selectRange(createCaret(match.lineIndex, match.end));
  }

  reportChanges(): void {
    const state = this.editor.getState();
    const patch = diffLines(this.reportedLines, state.lines);
    this.reportedLines = state.lines;
    if (patch) this.postEvent({ type: 'linesChanged', patch });

    updatePlaceholder(this.root, state.lines);
    this.cursor.setLines(state.lines);
    this.highlights.scheduleDraw();

    const status: EditorStatus = {
      format: getActiveFormat(state),
      isFocused: this.editor.hasFocus(),
      canUndo: this.history.canUndo(),
      canRedo: this.history.canRedo(),
      search: this.cursor.getStatus(),
    };
    const statusJson = JSON.stringify(status);
    if (statusJson !== this.reportedStatusJson) this.postEvent({ type: 'statusChanged', status });
    this.reportedStatusJson = statusJson;
  }
}
