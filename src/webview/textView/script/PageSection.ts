import type { TextRange } from '../../../pdf/text/findTextRanges';
import type { TextViewPage } from '../messages';

export const BLOCK_SEPARATOR = '\n\n';

function createTextElement(tagName: string, text: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent: text });
}

/** One PDF page's heading and text. */
export class PageSection {
  readonly element = document.createElement('section');
  readonly pageIndex: number;
  private readonly page: TextViewPage;

  constructor(pageIndex: number, page: TextViewPage) {
    this.pageIndex = pageIndex;
    this.page = page;
  }

  renderText(findMatches: (text: string) => TextRange[], activeStart: number | undefined): void {
    const { heading, text, notice } = this.page;
    this.element.replaceChildren(createTextElement('h1', heading));
    if (notice) {
      this.element.append(Object.assign(createTextElement('div', notice), { className: 'notice' }));
      return;
    }
    const matches = findMatches(text);
    let start = 0;
    for (const block of text.split(BLOCK_SEPARATOR)) {
      const end = start + block.length;
      this.element.append(this.createParagraph({ start, end }, matches, activeStart));
      start = end + BLOCK_SEPARATOR.length;
    }
  }

  private createParagraph(
    block: TextRange,
    matches: TextRange[],
    activeStart: number | undefined,
  ): HTMLElement {
    const { text } = this.page;
    const paragraph = Object.assign(document.createElement('p'), { dir: 'auto' });
    let offset = block.start;
    for (const match of matches) {
      // A match can continue in the next block.
      const start = Math.max(match.start, offset);
      const end = Math.min(match.end, block.end);
      if (start >= end) continue;
      const mark = createTextElement('mark', text.slice(start, end));
      if (match.start === activeStart) mark.setAttribute('aria-current', 'true');
      paragraph.append(text.slice(offset, start), mark);
      offset = end;
    }
    paragraph.append(text.slice(offset, block.end));
    return paragraph;
  }
}
