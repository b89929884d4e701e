import type { HistoryDirection } from '../messages';

/** An engine fires no `beforeinput` for these keys while its own undo stack is empty. */
export function getShortcutDirection(event: KeyboardEvent): HistoryDirection | null {
  if (event.isComposing || event.altKey || !(event.ctrlKey || event.metaKey)) return null;
  const key = event.key.toLowerCase();
  if (key === 'z') return event.shiftKey ? 'redo' : 'undo';
  return key === 'y' ? 'redo' : null;
}

/** Covers the system's menus and the shake and three-finger gestures on iOS. */
export function getInputDirection({ inputType }: InputEvent): HistoryDirection | null {
  if (inputType === 'historyUndo') return 'undo';
  return inputType === 'historyRedo' ? 'redo' : null;
}
