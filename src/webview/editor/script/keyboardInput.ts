import { getSizeClass } from '../../../notes/noteStylesheet';
import {
  comparePositions,
  isCollapsed,
  isMultiline,
  sliceSelection,
  type EditorState,
  type TextRange,
} from '../model/editorState';
import { applyFormatCommand, TOGGLE_MARKS, type FormatCommand } from '../model/formatCommands';
import { shiftListDepth } from '../model/lineFormats';
import { getLine, getLineLength } from '../model/lines';
import {
  deleteAtLineEnd,
  deleteAtLineStart,
  deleteSelection,
  splitLine,
  typeOverSelection,
} from '../model/textEdits';
import type { BodyEditor } from './BodyEditor';

/** The `inputType` values of keyboard shortcuts and of the Format menu on iOS. */
const FORMAT_INPUT_COMMANDS: Record<string, FormatCommand> = {
  formatBold: { name: 'toggleMark', mark: 'bold' },
  formatItalic: { name: 'toggleMark', mark: 'italic' },
  formatUnderline: { name: 'toggleMark', mark: 'underline' },
};

// WebKit fires `beforeinput` for `execCommand` too.
let isPreviewingMarks = false;

/** Returns null for a deletion inside one line, which is left to the engine. */
function computeDeletion(state: EditorState, inputType: string): EditorState | null {
  const { start, end } = state.selection;
  const isAtLineStart = start.offset === 0;
  const isAtLineEnd = end.offset === getLineLength(getLine(state.lines, end.lineIndex));
  if (!isCollapsed(state.selection)) {
    const isWholeText = isAtLineStart && isAtLineEnd;
    return isMultiline(state.selection) || isWholeText ? deleteSelection(state) : null;
  }
  if (isAtLineStart && inputType.endsWith('Backward')) return deleteAtLineStart(state);
  return isAtLineEnd && inputType.endsWith('Forward') ? deleteAtLineEnd(state) : null;
}

/** Returns null for an input that is left to the engine. */
function computeCommand(state: EditorState, inputType: string): EditorState | null {
  if (inputType === 'insertParagraph' || inputType === 'insertLineBreak') return splitLine(state);
  if (inputType.startsWith('delete')) return computeDeletion(state, inputType);
  if (!inputType.startsWith('format')) return null;
  const command = FORMAT_INPUT_COMMANDS[inputType];
  return command ? applyFormatCommand(state, command) : state;
}

function isBreakBeforeCaret(state: EditorState, range: TextRange): boolean {
  const { start: caret } = state.selection;
  const paragraphs = sliceSelection({ ...state, selection: range }).filter(
    ({ type }) => type === 'paragraph',
  );
  return (
    isCollapsed(state.selection) &&
    caret.offset === 0 &&
    comparePositions(range.end, caret) === 0 &&
    paragraphs.length <= 2 &&
    paragraphs.every(({ runs }) => runs.length === 0)
  );
}

/**
 * Android keyboards delete by selecting `range` first, and Blink then ignores `preventDefault`
 * (w3c/input-events#181). Backspace at the start of a line arrives as a selected line break.
 */
function handleInputMethodDeletion(editor: BodyEditor, range: TextRange): void {
  const state = editor.getState();
  if (isBreakBeforeCaret(state, range)) editor.expectEdit(deleteAtLineStart(state));
  else if (isMultiline(range)) {
    editor.expectEdit(deleteSelection({ ...state, selection: range, pendingMarks: null }));
  }
}

function handleTextInput(editor: BodyEditor, event: InputEvent): void {
  const state = editor.getState();
  const text = event.data ?? '';
  const changesLines = isMultiline(state.selection) || /[\r\n]/.test(text);
  if (!changesLines && isCollapsed(state.selection)) return;
  const nextState = typeOverSelection(state, text);
  // A keyboard loses track of a word whose insertion is cancelled (facebook/lexical#7614).
  if (changesLines && event.cancelable) {
    event.preventDefault();
    editor.applyTypingEdit(nextState);
  } else if (text !== '') {
    editor.expectEdit(nextState);
  }
}

function handleCommandInput(editor: BodyEditor, event: InputEvent): void {
  const nextState = computeCommand(editor.getState(), event.inputType);
  if (!nextState) return;
  event.preventDefault();
  if (event.cancelable) editor.applyEdit(nextState);
  else editor.expectEdit(nextState);
}

/** Any input that is not recognised here is made by the engine, and its result is read back. */
export function handleBeforeInput(editor: BodyEditor, event: InputEvent): void {
  const { inputType } = event;
  if (isPreviewingMarks) return;
  const inputMethodRange = editor.readUnreportedRange();
  if (inputMethodRange && !inputType.startsWith('format')) {
    if (inputType === 'deleteContentBackward') handleInputMethodDeletion(editor, inputMethodRange);
    return;
  }
  editor.syncSelection();
  if (inputType === 'insertText' || inputType === 'insertCompositionText') {
    handleTextInput(editor, event);
  } else if (!inputType.includes('Composition')) {
    handleCommandInput(editor, event);
  }
}

/** Handles the list keys for which an engine may fire no `beforeinput`. */
export function handleKeyDown(editor: BodyEditor, event: KeyboardEvent): void {
  editor.syncSelection();
  const state = editor.getState();
  const { start, end } = state.selection;
  if (event.isComposing || !getLine(state.lines, start.lineIndex).list) return;
  if (event.key === 'Tab') {
    event.preventDefault();
    editor.applyEdit(shiftListDepth(state, event.shiftKey ? -1 : 1));
  } else if (event.key === 'Backspace' && end.lineIndex === 0 && end.offset === 0) {
    event.preventDefault();
    editor.applyEdit(deleteAtLineStart(state));
  }
}

/** Composed text cannot be re-rendered, so the engine's typing style shows its marks meanwhile. */
function previewPendingMarks({ pendingMarks, selection }: EditorState): void {
  if (!pendingMarks || !isCollapsed(selection)) return;
  isPreviewingMarks = true;
  for (const mark of TOGGLE_MARKS) {
    if (document.queryCommandState(mark) !== pendingMarks[mark]) document.execCommand(mark);
  }
  // The editor's stylesheet maps this font name to the size.
  document.execCommand('fontName', false, getSizeClass(pendingMarks.size));
  isPreviewingMarks = false;
}

/** Edits nothing: a keyboard also starts a composition to mark a word (ckeditor/ckeditor5#12369). */
export function handleCompositionStart(editor: BodyEditor): void {
  editor.syncSelection();
  editor.startComposition();
  previewPendingMarks(editor.getState());
}
