import { comparePositions, type TextPosition, type TextRange } from '../model/editorState';
import type { LineRenderer } from './LineRenderer';

// Shared, because the engine updates every uncollected Range on each DOM mutation.
const scratchRange = new Range();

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
  scratchRange.setStart(node, nodeOffset);
  scratchRange.collapse(true);
  const lineIndex = renderer.findLineIndex(node);
  if (lineIndex !== -1) {
    scratchRange.setStart(renderer.getElement(lineIndex), 0);
    return { lineIndex, offset: scratchRange.toString().length };
  }
  const elements = renderer.getElements();
  const isParagraphOnSide = (element: Element, side: 1 | -1): boolean =>
    element.localName === 'p' && scratchRange.comparePoint(element, 0) === side;
  const nextIndex = elements.findIndex((element) => isParagraphOnSide(element, 1));
  const previousIndex = elements.findLastIndex((element) => isParagraphOnSide(element, -1));
  if (previousIndex === -1 || (bias === 'forward' && nextIndex !== -1)) {
    return { lineIndex: nextIndex, offset: 0 };
  }
  const offset = renderer.getElement(previousIndex).textContent.length;
  return { lineIndex: previousIndex, offset };
}

export function readRange(
  renderer: LineRenderer,
  range: Range,
  previousSelection: TextRange,
): TextRange {
  const start = readPosition(renderer, range.startContainer, range.startOffset, 'forward');
  const end = readPosition(renderer, range.endContainer, range.endOffset, 'backward');
  if (comparePositions(start, end) <= 0) return { start, end };
  // The range lies between two paragraphs, so the caret continues in its direction of travel.
  const caret = comparePositions(previousSelection.end, start) < 0 ? start : end;
  return { start: caret, end: caret };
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

/** The result is valid until the next call to this module. */
export function getDomRange(renderer: LineRenderer, { start, end }: TextRange): Range {
  scratchRange.setStart(...findDomPoint(renderer, start));
  scratchRange.setEnd(...findDomPoint(renderer, end));
  return scratchRange;
}

export function writeSelection(renderer: LineRenderer, { start, end }: TextRange): void {
  document
    .getSelection()
    ?.setBaseAndExtent(...findDomPoint(renderer, start), ...findDomPoint(renderer, end));
}
