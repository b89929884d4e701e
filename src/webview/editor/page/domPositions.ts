import type { TextPosition, TextRange } from '../model/editorState';
import type { LineRenderer } from './LineRenderer';

/** Returns null if the selection is outside `root`. */
export function getDomSelection(root: Element): Range | null {
  const selection = document.getSelection();
  const range = selection?.rangeCount ? selection.getRangeAt(0) : null;
  return range && root.contains(range.commonAncestorContainer) ? range : null;
}

/** A point between paragraphs resolves to the nearest paragraph in the direction of `bias`. */
export function readPosition(
  renderer: LineRenderer,
  node: Node,
  nodeOffset: number,
  bias: 'backward' | 'forward',
): TextPosition {
  const range = document.createRange();
  range.setStart(node, nodeOffset);
  const lineIndex = renderer.findLineIndex(node);
  if (lineIndex !== -1) {
    range.setStart(renderer.getElement(lineIndex), 0);
    return { lineIndex, offset: range.toString().length };
  }
  const elements = renderer.getElements();
  const isParagraphOnSide = (element: Element, side: 1 | -1): boolean =>
    element.localName === 'p' && range.comparePoint(element, 0) === side;
  const nextIndex = elements.findIndex((element) => isParagraphOnSide(element, 1));
  const previousIndex = elements.findLastIndex((element) => isParagraphOnSide(element, -1));
  if (previousIndex === -1 || (bias === 'forward' && nextIndex !== -1)) {
    return { lineIndex: nextIndex, offset: 0 };
  }
  const offset = renderer.getElement(previousIndex).textContent.length;
  return { lineIndex: previousIndex, offset };
}

function findDomPoint(renderer: LineRenderer, position: TextPosition): [Node, number] {
  const element = renderer.getElement(position.lineIndex);
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  let remainingOffset = position.offset;
  while (walker.nextNode()) {
    const { length } = walker.currentNode as Text;
    if (remainingOffset <= length) return [walker.currentNode, remainingOffset];
    remainingOffset -= length;
  }
  return [element, 0];
}

export function createDomRange(renderer: LineRenderer, { start, end }: TextRange): Range {
  const range = document.createRange();
  range.setStart(...findDomPoint(renderer, start));
  range.setEnd(...findDomPoint(renderer, end));
  return range;
}

export function writeSelection(renderer: LineRenderer, { start, end }: TextRange): void {
  document
    .getSelection()
    ?.setBaseAndExtent(...findDomPoint(renderer, start), ...findDomPoint(renderer, end));
}
