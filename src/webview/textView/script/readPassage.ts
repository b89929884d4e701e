import type { Passage } from '../messages';
import { BLOCK_SEPARATOR, type PageSection } from './PageSection';

function readSelectedText(paragraph: Element, selection: Range): string {
  const range = document.createRange();
  range.selectNodeContents(paragraph);
  const { startContainer, startOffset, endContainer, endOffset } = selection;
  if (paragraph.contains(startContainer)) range.setStart(startContainer, startOffset);
  if (paragraph.contains(endContainer)) range.setEnd(endContainer, endOffset);
  return range.toString().trim();
}

/** Returns the selected text of the PDF, without the page headings. */
export function readPassage(sections: readonly PageSection[]): Passage | null {
  const selection = getSelection();
  if (!selection || selection.isCollapsed) return null;
  const range = selection.getRangeAt(0);
  const blocks = sections
    .filter(({ element }) => range.intersectsNode(element))
    .flatMap(({ element, pageIndex }) =>
      Array.from(element.querySelectorAll('p'))
        .filter((paragraph) => range.intersectsNode(paragraph))
        .map((paragraph) => ({ pageIndex, text: readSelectedText(paragraph, range) })),
    )
    .filter(({ text }) => text !== '');
  if (blocks.length === 0) return null;
  return {
    text: blocks.map(({ text }) => text).join(BLOCK_SEPARATOR),
    firstPageIndex: blocks[0]!.pageIndex,
    lastPageIndex: blocks.at(-1)!.pageIndex,
  };
}
