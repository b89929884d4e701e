import { getSizeClass } from '../../../notes/noteStylesheet';
import { isCollapsed, type EditorState } from '../model/editorState';
import { applyFormatCommand, TOGGLE_MARKS, type FormatCommand } from '../model/formatCommands';
import { shiftListDepth } from '../model/lineFormats';
import { getLine, getLineLength } from '../model/lines';
import { deleteAtLineEnd, deleteAtLineStart, insertText, splitLine } from '../model/textEdits';
import type { BodyEditor } from './BodyEditor';

/** The `inputType` values of keyboard shortcuts and of the Format menu on iOS. */
const FORMAT_INPUT_COMMANDS: Record<string, FormatCommand> = {
  formatBold: { name: 'toggleMark', mark: 'bold' },
  formatItalic: { name: 'toggleMark', mark: 'italic' },
  formatUnderline: { name: 'toggleMark', mark: 'underline' },
};

function isMultiline({ selection }: EditorState): boolean {
  return selection.start.lineIndex !== selection.end.lineIndex;
}

/** Returns null for a deletion inside one line, which is left to the engine. */
function computeDeletion(state: EditorState, inputType: string): EditorState | null {
  const { start, end } = state.selection;
  const isAtLineStart = start.offset === 0;
  const isAtLineEnd = end.offset === getLineLength(getLine(state.lines, end.lineIndex));
  if (!isCollapsed(state.selection)) {
    return isMultiline(state) || (isAtLineStart && isAtLineEnd) ? insertText(state, '') : null;
  }
  if (isAtLineStart && inputType.endsWith('Backward')) return deleteAtLineStart(state);
  return isAtLineEnd && inputType.endsWith('Forward') ? deleteAtLineEnd(state) : null;
}

/** Returns null for an input that is left to the engine. */
function computeEdit(state: EditorState, inputType: string): EditorState | null {
  if (inputType.includes('Composition')) return null;
  if (inputType === 'insertParagraph' || inputType === 'insertLineBreak') return splitLine(state);
  if (inputType.startsWith('delete')) return computeDeletion(state, inputType);
  if (!inputType.startsWith('format')) return null;
  const command = FORMAT_INPUT_COMMANDS[inputType];
  return command ? applyFormatCommand(state, command) : state;
}

export function handleBeforeInput(editor: BodyEditor, event: InputEvent): void {
  const { inputType, data } = event;
  if (!event.cancelable) return;
  editor.syncSelection();
  const state = editor.getState();
  const nextState = computeEdit(state, inputType);
  if (nextState) {
    event.preventDefault();
    editor.applyEdit(nextState);
  } else if (inputType === 'insertText' && data && (isMultiline(state) || /[\r\n]/.test(data))) {
    event.preventDefault();
    editor.applyTypingEdit(data === '\n' ? splitLine(state) : insertText(state, data));
  } else if (inputType.startsWith('history')) {
    event.preventDefault();
    editor.stepHistory(inputType === 'historyUndo' ? 'undo' : 'redo');
  }
}

/** Handles the keys for which an engine may fire no `beforeinput`. */
export function handleKeyDown(editor: BodyEditor, event: KeyboardEvent): void {
  if (event.isComposing) return;
  const key = event.key.toLowerCase();
  if ((event.ctrlKey || event.metaKey) && !event.altKey && (key === 'z' || key === 'y')) {
    event.preventDefault();
    editor.stepHistory(key === 'y' || event.shiftKey ? 'redo' : 'undo');
    return;
  }
  editor.syncSelection();
  const state = editor.getState();
  const { start, end } = state.selection;
  if (!getLine(state.lines, start.lineIndex).list) return;
  if (key === 'tab') {
    event.preventDefault();
    editor.applyEdit(shiftListDepth(state, event.shiftKey ? -1 : 1));
  } else if (key === 'backspace' && end.lineIndex === 0 && end.offset === 0) {
    event.preventDefault();
    editor.applyEdit(deleteAtLineStart(state));
  }
}

/** Composed text cannot be re-rendered, so the engine's typing style shows its marks meanwhile. */
function previewPendingMarks({ pendingMarks, selection }: EditorState): void {
  if (!pendingMarks || !isCollapsed(selection)) return;
  for (const mark of TOGGLE_MARKS) {
    if (document.queryCommandState(mark) !== pendingMarks[mark]) document.execCommand(mark);
  }
  // The page's stylesheet maps this font name to the size.
  document.execCommand('fontName', false, getSizeClass(pendingMarks.size));
}

export function handleCompositionStart(editor: BodyEditor): void {
  editor.syncSelection();
  const state = editor.getState();
  // Composition input cannot be cancelled, so the selected lines are joined before it arrives.
  if (isMultiline(state)) editor.applyTypingEdit(insertText(state, ''));
  editor.startComposition();
  previewPendingMarks(editor.getState());
}
