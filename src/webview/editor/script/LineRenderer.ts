import { getParagraphText } from '../../../notes/noteTree';
import { parseNoteHtml } from '../../../notes/parseNote';
import { serializeDisplayHtml } from '../../../notes/serializeNote';
import { createBlock, diffLines, getLine, type Line } from '../model/lines';
import { SectionList } from './SectionList';

const RIGHT_TO_LEFT_CHARACTER =
  /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** Exempts a paragraph from `unicode-bidi: plaintext`, which makes Blink reshape it on each key. */
function updateDirection(element: Element): void {
  const text = element.textContent;
  element.toggleAttribute('data-ltr', text !== '' && !RIGHT_TO_LEFT_CHARACTER.test(text));
}

function createLineElements(lines: readonly Line[]): Element[] {
  const container = document.createElement('div');
  container.innerHTML = serializeDisplayHtml(lines.map(createBlock));
  const elements = [...container.children];
  elements.forEach(updateDirection);
  return elements;
}

/** Keeps one `p` or `hr` under `root` for each line, and reports what the engine did to them. */
export class LineRenderer {
  readonly root: HTMLElement;
  readonly sections: SectionList;
  private readonly observer = new MutationObserver((records) => this.addMutations(records));
  private readonly mutatedNodes = new Set<Node>();
  /** Paragraphs that the engine has edited, whose markup may differ from their line. */
  private readonly editedElements = new Set<Element>();
  private lines: readonly Line[] = [];
  private elements: Element[] = [];

  constructor(root: HTMLElement) {
    this.root = root;
    this.sections = new SectionList(root);
    this.observeRoot();
  }

  getElements(): readonly Element[] {
    return this.elements;
  }

  getElement(lineIndex: number): Element {
    const element = this.elements[lineIndex];
    if (!element) throw new RangeError(`lineIndex ${lineIndex} has no element`);
    return element;
  }

  /** Returns -1 if `node` is not inside a rendered paragraph. */
  findLineIndex(node: Node): number {
    const paragraph = (node instanceof Element ? node : node.parentElement)?.closest('p');
    return paragraph ? this.elements.indexOf(paragraph) : -1;
  }

  /** Replaces the elements of the lines that changed. */
  renderLines(lines: readonly Line[]): void {
    const patch = diffLines(this.lines, lines);
    if (!patch) return;
    const { startIndex, deleteCount, insertedLines } = patch;
    const insertedElements = createLineElements(insertedLines);
    this.writeDom(() => {
      // Taking an old element's position lets the new one reuse its list containers.
      insertedElements
        .slice(0, deleteCount)
        .forEach((element, index) => this.getElement(startIndex + index).replaceWith(element));
      this.elements = this.elements
        .slice(0, startIndex)
        .concat(insertedElements, this.elements.slice(startIndex + deleteCount));
      this.sections.arrangeLines(lines, this.elements, patch);
    });
    this.lines = lines;
  }

  /** Records `lines` as rendered, because the engine has already put their text in the DOM. */
  adoptLines(lines: readonly Line[]): void {
    this.lines = lines;
  }

  /** Rewrites edited paragraphs whose markup differs from their line. Returns true if any did. */
  repairMarkup(): boolean {
    let hasRepaired = false;
    for (const element of this.editedElements) {
      const lineIndex = this.elements.indexOf(element);
      if (lineIndex === -1) continue;
      const [expected] = createLineElements([getLine(this.lines, lineIndex)]);
      if (!expected || expected.outerHTML === element.outerHTML) continue;
      this.writeDom(() => element.replaceWith(expected));
      this.elements[lineIndex] = expected;
      hasRepaired = true;
    }
    this.editedElements.clear();
    return hasRepaired;
  }

  /**
   * Returns the text of each paragraph that the engine has edited since the last call, by line
   * index, or null if it has added, removed or split a line.
   */
  takeEditedTexts(): Map<number, string> | null {
    this.addMutations(this.observer.takeRecords());
    const nodes = [...this.mutatedNodes].filter((node) => node.isConnected);
    this.mutatedNodes.clear();
    const texts = new Map<number, string>();
    for (const lineIndex of new Set(nodes.map((node) => this.findLineIndex(node)))) {
      if (lineIndex === -1) return null;
      const element = this.getElement(lineIndex);
      const [block, extraBlock] = parseNoteHtml(element.outerHTML);
      if (block?.type !== 'paragraph' || extraBlock) return null;
      texts.set(lineIndex, getParagraphText(block));
      updateDirection(element);
      this.editedElements.add(element);
    }
    return texts;
  }

  private addMutations(records: MutationRecord[]): void {
    for (const record of records) this.mutatedNodes.add(record.target);
  }

  private observeRoot(): void {
    this.observer.observe(this.root, { subtree: true, childList: true, characterData: true });
  }

  private writeDom(write: () => void): void {
    this.observer.disconnect();
    write();
    this.observeRoot();
  }
}
