import { getBodyText, getParagraphText } from '../../../notes/noteTree';
import { parseNoteHtml } from '../../../notes/parseNote';
import { serializeDisplayHtml } from '../../../notes/serializeNote';
import {
  createBlock,
  diffLines,
  getLine,
  type Line,
  type LinePatch,
  type LineSpan,
} from '../model/lines';
import { SectionList } from './SectionList';

export type EngineEdit =
  /** The new text of each edited paragraph, by line index. */
  | { scope: 'withinLines'; texts: Map<number, string> }
  /** Lines were added, removed or split. `text` is what the lines of `span` have become. */
  | { scope: 'acrossLines'; span: LineSpan; text: string };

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

function findParagraph(node: Node | null | undefined): Element | null {
  return (node instanceof Element ? node : node?.parentElement)?.closest('p') ?? null;
}

function readText(nodes: readonly Node[]): string {
  const container = document.createElement('div');
  container.append(...nodes.map((node) => node.cloneNode(true)));
  return getBodyText(parseNoteHtml(container.innerHTML));
}

/** Extends `patch`, whose result is `lines`, so that it also replaces the old lines of `span`. */
function extendPatch(patch: LinePatch | null, span: LineSpan, lines: readonly Line[]): LinePatch {
  const startIndex = Math.min(span.startIndex, patch?.startIndex ?? Infinity);
  const endIndex = Math.max(span.endIndex, patch ? patch.startIndex + patch.deleteCount : 0);
  const addedCount = patch ? patch.insertedLines.length - patch.deleteCount : 0;
  const insertedLines = lines.slice(startIndex, endIndex + addedCount);
  return { startIndex, deleteCount: endIndex - startIndex, insertedLines };
}

/** Keeps one `p` or `hr` under `root` for each line, and reports what the engine did to them. */
export class LineRenderer {
  readonly root: HTMLElement;
  readonly sections: SectionList;
  private readonly observer = new MutationObserver((records) => this.addMutations(records));
  private readonly mutatedNodes = new Set<Node>();
  /** Paragraphs that the engine has edited, whose markup may differ from their line. */
  private readonly editedElements = new Set<Element>();
  /** The lines whose elements the engine has added to, moved or removed since the last render. */
  private damagedSpan: LineSpan | null = null;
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
    const paragraph = findParagraph(node);
    return paragraph ? this.elements.indexOf(paragraph) : -1;
  }

  /** Replaces the elements of the lines that changed, and undoes what else the engine has done. */
  renderLines(lines: readonly Line[]): void {
    const patch = diffLines(this.lines, lines);
    const arrangedPatch = this.damagedSpan ? extendPatch(patch, this.damagedSpan, lines) : patch;
    if (!arrangedPatch) return;
    this.writeDom(() => {
      if (patch) this.replaceElements(patch);
      this.sections.arrangeLines(lines, this.elements, arrangedPatch);
    });
    this.lines = lines;
    this.damagedSpan = null;
  }

  /** Records `lines` as rendered, because the engine has already put their text in the DOM. */
  adoptLines(lines: readonly Line[]): void {
    this.lines = lines;
  }

  /**
   * Rewrites edited paragraphs whose markup differs from their line, and returns true if any did.
   * While `isComposing`, the paragraph at the caret waits: replacing it would abort the composition.
   */
  repairMarkup(isComposing: boolean): boolean {
    const composingElement = isComposing ? findParagraph(getSelection()?.focusNode) : null;
    let hasRepaired = false;
    for (const element of this.editedElements) {
      const lineIndex = this.elements.indexOf(element);
      const [expected] =
        lineIndex === -1 ? [] : createLineElements([getLine(this.lines, lineIndex)]);
      if (element === composingElement && element.textContent === expected?.textContent) continue;
      this.editedElements.delete(element);
      if (!expected || expected.outerHTML === element.outerHTML) continue;
      this.writeDom(() => element.replaceWith(expected));
      this.elements[lineIndex] = expected;
      hasRepaired = true;
    }
    return hasRepaired;
  }

  /** Returns what the engine has edited since the last call. */
  takeEngineEdit(): EngineEdit {
    this.addMutations(this.observer.takeRecords());
    const mutatedNodes = [...this.mutatedNodes].filter((node) => node.isConnected);
    this.mutatedNodes.clear();
    const texts = this.readEditedParagraphs(mutatedNodes);
    if (texts) return { scope: 'withinLines', texts };

    const { span, nodes } = this.sections.findEditedRegion(mutatedNodes);
    this.damagedSpan = span;
    for (const element of this.elements.slice(span.startIndex, span.endIndex)) {
      this.editedElements.add(element);
    }
    return { scope: 'acrossLines', span, text: readText(nodes) };
  }

  /** Returns null if the engine has added, removed or split a line. */
  private readEditedParagraphs(mutatedNodes: readonly Node[]): Map<number, string> | null {
    const texts = new Map<number, string>();
    for (const lineIndex of new Set(mutatedNodes.map((node) => this.findLineIndex(node)))) {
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

  private replaceElements({ startIndex, deleteCount, insertedLines }: LinePatch): void {
    const oldElements = this.elements.slice(startIndex, startIndex + deleteCount);
    const newElements = createLineElements(insertedLines);
    // The engine has already typed the first line, and an input method may be composing in it.
    const [firstElement] = oldElements;
    const isTyped = firstElement && this.editedElements.has(firstElement);
    if (isTyped && firstElement.textContent === newElements[0]?.textContent) {
      newElements[0] = firstElement;
    }
    // Taking an old element's position lets the new one reuse its list containers.
    newElements.slice(0, deleteCount).forEach((element, index) => {
      if (element !== firstElement) oldElements[index]?.replaceWith(element);
    });
    this.elements = this.elements
      .slice(0, startIndex)
      .concat(newElements, this.elements.slice(startIndex + deleteCount));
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
