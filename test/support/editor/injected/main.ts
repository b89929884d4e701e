// Runs in the WebView before its own scripts. Tests call the exports through `callInjected`.
import type { TextPosition, TextRange } from '../../../../src/webview/editor/model/editorState';
import type { ClipboardContent } from '../../../../src/webview/editor/model/NoteClipboard';
import {
  getPlainText,
  getRoot,
  getSelectionOffsets,
  getTextOffset,
  runEngineCommand,
  selectOffsets,
  waitForTimers,
} from './textField';

export { performKeyboardActions, switchKeyboard } from './keyboards';
export { getPlainText, getSelectionOffsets, selectOffsets };

const postedMessages: string[] = [];
const uncaughtErrors: string[] = [];

Object.assign(window, {
  ReactNativeWebView: { postMessage: (message: string) => postedMessages.push(message) },
});

function recordError({ message }: ErrorEvent) {
  uncaughtErrors.push(message);
}

function listLineElements() {
  return [...getRoot().querySelectorAll('p, hr')];
}

export async function runAction(action: () => unknown) {
  addEventListener('error', recordError);
  const value = await action();
  await waitForTimers();
  if (uncaughtErrors.length > 0) throw new Error(uncaughtErrors.splice(0).join('\n'));
  return { value, messages: postedMessages.splice(0) };
}

export function getDisplayedHtml() {
  return getRoot().innerHTML;
}

export function selectRange({ start, end }: TextRange) {
  const toTextOffset = ({ lineIndex, offset }: TextPosition) =>
    getTextOffset(listLineElements()[lineIndex]!, 0) + offset;
  selectOffsets(toTextOffset(start), toTextOffset(end));
}

export function getCaretPosition(): TextPosition {
  const { endContainer } = getSelection()!.getRangeAt(0);
  const elements = listLineElements();
  const lineIndex = elements.findIndex((element) => element.contains(endContainer));
  return { lineIndex, offset: getSelectionOffsets().end - getTextOffset(elements[lineIndex]!, 0) };
}

/** Returns what the clipboard holds afterwards. */
export function dispatchClipboardEvent(
  type: 'cut' | 'copy' | 'paste',
  { text = '', html = '' }: Partial<ClipboardContent> = {},
): ClipboardContent {
  const clipboardData = new DataTransfer();
  clipboardData.setData('text/plain', text);
  clipboardData.setData('text/html', html);
  getRoot().dispatchEvent(
    new ClipboardEvent(type, { clipboardData, bubbles: true, cancelable: true }),
  );
  return { text: clipboardData.getData('text/plain'), html: clipboardData.getData('text/html') };
}

/** Runs an editing command, and returns how many line elements did not survive it. */
export function countReplacedElements(command: string) {
  const elements = listLineElements();
  runEngineCommand(command);
  return elements.filter((element) => !element.isConnected).length;
}

export function scrollToTop() {
  getRoot().parentElement!.scrollTop = 0;
}

/** Returns the texts that lie over the highlights in the viewport. */
export async function listHighlightedLines(selector: 'mark' | 'mark.current') {
  for (let frame = 0; frame < 3; frame += 1) await new Promise(requestAnimationFrame);
  return [...document.querySelectorAll(selector)].flatMap((highlight) => {
    const { x, y, width, height } = highlight.getBoundingClientRect();
    return (
      document.elementFromPoint(x + width / 2, y + height / 2)?.closest('p')?.textContent ?? []
    );
  });
}

export function measureLastLine(rootWidth: number) {
  getRoot().style.width = `${rootWidth}px`;
  const paragraph = listLineElements().at(-1)!;
  return {
    width: paragraph.getBoundingClientRect().width,
    itemMarker: getComputedStyle(paragraph.parentElement!).listStyleType,
    inlineMarker: getComputedStyle(paragraph, '::before').content,
  };
}
