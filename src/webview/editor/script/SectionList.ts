import { LINE_HEIGHT, PARAGRAPH_SPACING } from '../../../notes/noteStylesheet';
import type { TextRange } from '../model/editorState';
import { buildTree, type Line, type LinePatch, type LineSpan } from '../model/lines';
import { estimateRowCount, mapSectionStart, splitIntoSections } from '../model/sections';
import { arrangeElements, setChildren } from './arrangeElements';
import { sliceNearViewport } from './sliceNearViewport';

interface Section extends LineSpan {
  element: HTMLElement;
}

/** The stylesheet lets the engine skip the style, layout and paint of a section with this class. */
const SKIPPABLE_CLASS = 'skippable';
// About 5,000 words. A shorter note is fast enough when laid out whole.
const MIN_SECTION_COUNT_TO_SKIP = 20;
// The engine moves the caret and deletes across skipped text as if it were not there.
const SELECTION_MARGIN_LINE_COUNT = 2;

function isNearRangeEnds({ startIndex, endIndex }: Section, { start, end }: TextRange): boolean {
  return [start, end].some(
    ({ lineIndex }) =>
      lineIndex >= startIndex - SELECTION_MARGIN_LINE_COUNT &&
      lineIndex < endIndex + SELECTION_MARGIN_LINE_COUNT,
  );
}

function getSpan(sections: readonly Section[]): LineSpan {
  return { startIndex: sections[0]?.startIndex ?? 0, endIndex: sections.at(-1)?.endIndex ?? 0 };
}

function createSectionElement(): HTMLElement {
  const element = document.createElement('div');
  element.className = SKIPPABLE_CLASS;
  return element;
}

function fillSection(element: HTMLElement, lines: readonly Line[], lineElements: Element[]): void {
  const height = estimateRowCount(lines) * LINE_HEIGHT + lines.length * PARAGRAPH_SPACING;
  // With `auto`, the estimate holds only until the section has been laid out once.
  element.style.containIntrinsicHeight = `auto ${height}rem`;
  for (const list of element.querySelectorAll('ol[start]')) list.removeAttribute('start');
  arrangeElements(element, buildTree(lines), lineElements);
}

/** Numbers an ordered list at the start of a section on from the one that ends the previous. */
function continueNumbering({ element }: Section): void {
  const list = element.firstElementChild;
  if (!(list instanceof HTMLOListElement)) return;
  const previous = element.previousElementSibling?.lastElementChild;
  const start =
    previous instanceof HTMLOListElement ? previous.start + previous.childElementCount : 1;
  if (list.start !== start) list.start = start;
}

/**
 * Groups the line elements into sections, which are the children of `root`. An edit rearranges only
 * its own sections, and in a long note the engine lays out only those that are in use.
 */
export class SectionList {
  private readonly root: HTMLElement;
  private sections: Section[] = [{ element: createSectionElement(), startIndex: 0, endIndex: 0 }];

  constructor(root: HTMLElement) {
    this.root = root;
  }

  /** `lines` and `lineElements` already include `patch`. */
  arrangeLines(lines: readonly Line[], lineElements: readonly Element[], patch: LinePatch): void {
    const patchEndIndex = patch.startIndex + patch.insertedLines.length;
    this.sections = this.mapSections(lines, patch).flatMap((section) => {
      if (section.endIndex < patch.startIndex || section.startIndex > patchEndIndex) return section;
      let endIndex = section.startIndex;
      return splitIntoSections(lines.slice(endIndex, section.endIndex)).map((partLines, index) => {
        const startIndex = endIndex;
        endIndex += partLines.length;
        const element = index === 0 ? section.element : createSectionElement();
        fillSection(element, partLines, lineElements.slice(startIndex, endIndex));
        return { element, startIndex, endIndex };
      });
    });
    setChildren(
      this.root,
      this.sections.map(({ element }) => element),
    );
    this.sections.forEach(continueNumbering);
    this.root.classList.toggle('long', this.sections.length >= MIN_SECTION_COUNT_TO_SKIP);
  }

  /** Has the engine lay out the sections at both ends of `range`, wherever the viewport is. */
  layOutRange(range: TextRange): void {
    for (const section of this.sections) {
      if (isNearRangeEnds(section, range)) section.element.classList.remove(SKIPPABLE_CLASS);
    }
  }

  /** Returns true if a section may have changed from its estimated height to its real one. */
  layOutViewport(): boolean {
    const skippable = this.listNearViewport().filter(({ element }) =>
      element.classList.contains(SKIPPABLE_CLASS),
    );
    for (const { element } of skippable) element.classList.remove(SKIPPABLE_CLASS);
    return skippable.length > 0;
  }

  /** Lets the engine skip just the sections that are near neither the viewport nor `selection`. */
  skipDistantSections(selection: TextRange): void {
    const nearViewport = this.listNearViewport();
    for (const section of this.sections) {
      const isInUse = nearViewport.includes(section) || isNearRangeEnds(section, selection);
      section.element.classList.toggle(SKIPPABLE_CLASS, !isInUse);
    }
  }

  /**
   * Returns the lines of the sections that the engine has changed, and the children of the root
   * that are now in their position.
   */
  findEditedRegion(mutatedNodes: readonly Node[]): { span: LineSpan; nodes: Node[] } {
    const { sections } = this;
    const nodes = [...this.root.childNodes];
    const isIntact = (index: number): boolean =>
      sections.at(index)?.element === nodes.at(index) &&
      !mutatedNodes.some((node) => nodes.at(index)?.contains(node));
    // At least one section remains, to take any text that the engine has put between two.
    let headCount = 0;
    let tailCount = 0;
    while (headCount < sections.length - 1 && isIntact(headCount)) headCount += 1;
    while (headCount + tailCount < sections.length - 1 && isIntact(-1 - tailCount)) tailCount += 1;
    return {
      span: getSpan(sections.slice(headCount, sections.length - tailCount)),
      nodes: nodes.slice(headCount, nodes.length - tailCount),
    };
  }

  findLinesNearViewport(): LineSpan {
    return getSpan(this.listNearViewport());
  }

  private listNearViewport(): Section[] {
    return sliceNearViewport(this.sections, ({ element }) => element.getBoundingClientRect());
  }

  /** Returns the sections that remain after `patch`, each extended up to the next. */
  private mapSections(lines: readonly Line[], patch: LinePatch): Section[] {
    const remaining = this.sections.flatMap(({ element, startIndex: oldIndex }) => {
      const startIndex = mapSectionStart(oldIndex, lines, patch);
      return startIndex === null ? [] : { element, startIndex };
    });
    return remaining
      .map((section, index) => ({
        ...section,
        endIndex: remaining[index + 1]?.startIndex ?? lines.length,
      }))
      .filter(({ startIndex, endIndex }) => startIndex < endIndex);
  }
}
