// Runs after pell's script, which has created the editable element.
import { NOTE_BODY_CLASS } from '../../../notes/noteStylesheet';
import { connectToApp } from '../../channel/bridge';
import { encodeError } from '../../channel/errorCodec';
import type { EditorHostMethods, EditorMethods, HistoryDirection } from '../messages';
import { isCollapsed } from '../model/editorState';
import { readPosition } from './domPositions';
import { EditorController } from './EditorController';
import { getInputDirection, getShortcutDirection } from './historyInput';
import { handleBeforeInput, handleCompositionStart, handleKeyDown } from './keyboardInput';
import { readTransferData, writeTransferData } from './transferData';

// On these events pell reformats blocks, moves the caret and serialises the whole note.
const PELL_EVENT_TYPES = [
  'input',
  'keydown',
  'keyup',
  'mouseup',
  'touchend',
  'touchcancel',
  'compositionend',
];

function getPellElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`pell's document has no element with id "${id}"`);
  return element;
}

const root = getPellElement('content');
const scroller = getPellElement('editor');
const app = connectToApp<EditorMethods, EditorHostMethods>({
  handleRequest: (request) => controller.handleRequest(request),
  flushEdits: () => {},
});
const controller: EditorController = new EditorController(root, scroller, (event) =>
  app.notify('handleEvent', event),
);
const { editor } = controller;

function captureEvent<Type extends keyof DocumentEventMap>(
  type: Type,
  listener: (event: DocumentEventMap[Type]) => void,
): void {
  document.addEventListener(type, listener, { capture: true });
}

function handleHistoryEvent(event: Event, direction: HistoryDirection | null): void {
  if (!direction) return;
  event.preventDefault();
  controller.stepHistory(direction);
}

function handleCopyOrCut(event: ClipboardEvent): void {
  editor.syncSelection();
  const state = editor.getState();
  if (!event.clipboardData || isCollapsed(state.selection)) return;
  event.preventDefault();
  writeTransferData(event.clipboardData, controller.clipboard.copySelection(state));
  if (event.type === 'cut') editor.applyEdit(controller.clipboard.cutSelection(state));
}

function handlePaste(event: ClipboardEvent): void {
  event.preventDefault();
  editor.syncSelection();
  if (event.clipboardData) controller.pasteContent(readTransferData(event.clipboardData));
}

function handleDrop(event: DragEvent): void {
  event.preventDefault();
  // The standard caretPositionFromPoint is missing from iOS 16.4.
  const point = document.caretRangeFromPoint(event.clientX, event.clientY);
  if (!point || !event.dataTransfer) return;
  const caret = readPosition(editor.renderer, point.startContainer, point.startOffset, 'forward');
  editor.selectRange({ start: caret, end: caret });
  controller.pasteContent(readTransferData(event.dataTransfer));
  editor.takeFocus();
}

// Hidden until the note is loaded, so that nothing can be typed and then overwritten.
root.hidden = true;
root.classList.add(NOTE_BODY_CLASS);
root.setAttribute('role', 'textbox');
root.setAttribute('aria-multiline', 'true');

for (const type of PELL_EVENT_TYPES) {
  document.addEventListener(type, (event) => event.stopPropagation(), { capture: true });
}
captureEvent('keydown', (event) => handleKeyDown(editor, event));
captureEvent('beforeinput', (event) => handleBeforeInput(editor, event));
captureEvent('keydown', (event) => handleHistoryEvent(event, getShortcutDirection(event)));
captureEvent('beforeinput', (event) => handleHistoryEvent(event, getInputDirection(event)));
captureEvent('input', () => editor.readEngineEdit());
captureEvent('compositionstart', () => handleCompositionStart(editor));
captureEvent('compositionend', () => editor.endComposition());
captureEvent('selectionchange', () => editor.syncSelection());
captureEvent('focus', () => controller.handleFocus());
captureEvent('blur', () => controller.reportChanges());
captureEvent('copy', handleCopyOrCut);
captureEvent('cut', handleCopyOrCut);
captureEvent('paste', handlePaste);
captureEvent('drop', handleDrop);
// A drop inserts a copy, so dragging the note's own text would duplicate it.
captureEvent('dragstart', (event) => event.preventDefault());
scroller.addEventListener('scroll', () => controller.handleScroll());
window.addEventListener('resize', () => controller.handleResize());
window.addEventListener('error', ({ error }) => app.notify('reportError', encodeError(error)));

app.signalReady();
