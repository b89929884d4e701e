// The editor as an input method sees it: plain text with a line break between paragraphs.

export function getRoot() {
  return document.querySelector<HTMLElement>('[role=textbox]')!;
}

function listParagraphs() {
  return [...getRoot().querySelectorAll('p')];
}

export function getPlainText() {
  return listParagraphs()
    .map((paragraph) => paragraph.textContent)
    .join('\n');
}

export function getTextOffset(node: Node, nodeOffset: number) {
  let offset = 0;
  for (const paragraph of listParagraphs()) {
    if (paragraph.contains(node)) {
      const range = new Range();
      range.setStart(paragraph, 0);
      range.setEnd(node, nodeOffset);
      return offset + range.toString().length;
    }
    offset += paragraph.textContent.length + 1;
  }
  throw new Error(`${node.nodeName} is outside every paragraph of ${getRoot().innerHTML}`);
}

function findDomPoint(textOffset: number): [Node, number] {
  let offset = textOffset;
  for (const paragraph of listParagraphs()) {
    const walker = document.createTreeWalker(paragraph, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const { length } = walker.currentNode as Text;
      if (offset <= length) return [walker.currentNode, offset];
      offset -= length;
    }
    if (offset === 0) return [paragraph, 0];
    offset -= 1;
  }
  throw new RangeError(`textOffset ${textOffset} is past the end of the text`);
}

export function createDomRange(start: number, end: number) {
  const range = new Range();
  range.setStart(...findDomPoint(start));
  range.setEnd(...findDomPoint(end));
  return range;
}

export function getRangeOffsets(range: Range) {
  return {
    start: getTextOffset(range.startContainer, range.startOffset),
    end: getTextOffset(range.endContainer, range.endOffset),
  };
}

export function getSelectionOffsets() {
  return getRangeOffsets(getSelection()!.getRangeAt(0));
}

/** As inside the engine, `selectionchange` follows only in a later task. */
export function setEngineSelection(start: number, end = start) {
  getSelection()!.setBaseAndExtent(...findDomPoint(start), ...findDomPoint(end));
}

/** Selects as the user does, whose next action always comes after `selectionchange`. */
export function selectOffsets(start: number, end: number) {
  setEngineSelection(start, end);
  document.dispatchEvent(new Event('selectionchange'));
}

/** Returns false if the event was cancelled. */
export function dispatchKeyDown(init: KeyboardEventInit) {
  return getRoot().dispatchEvent(
    new KeyboardEvent('keydown', { bubbles: true, cancelable: true, ...init }),
  );
}

/** Returns false if the event was cancelled. */
export function dispatchBeforeInput(inputType: string, init: InputEventInit = {}) {
  return getRoot().dispatchEvent(
    new InputEvent('beforeinput', { inputType, bubbles: true, cancelable: true, ...init }),
  );
}

/** Has the engine edit the DOM itself and fire `input`, without the `beforeinput` of WebKit. */
export function runEngineCommand(command: string, text?: string) {
  const hideEvent = (event: Event) => event.stopImmediatePropagation();
  addEventListener('beforeinput', hideEvent, true);
  document.execCommand(command, false, text);
  removeEventListener('beforeinput', hideEvent, true);
}

export function replaceSelection(text: string) {
  if (text !== '') runEngineCommand('insertText', text);
  else if (!getSelection()!.isCollapsed) runEngineCommand('delete');
}

export function sendKey(key: 'Enter' | 'Backspace', { cancelable = true } = {}) {
  const inputType = key === 'Enter' ? 'insertParagraph' : 'deleteContentBackward';
  if (dispatchKeyDown({ key }) && dispatchBeforeInput(inputType, { cancelable })) {
    runEngineCommand(key === 'Enter' ? 'insertParagraph' : 'delete');
  }
}

export function waitForTimers() {
  return new Promise((resolve) => setTimeout(resolve));
}
