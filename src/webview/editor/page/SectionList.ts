import type { TextRange } from '../model/editorState';
import { buildTree, type Line, type LinePatch } from '../model/lines';
import { estimateRowCount, splitIntoSections } from '../model/splitIntoSections';
import { arrangeElements, setChildren } from './arrangeElements';
import { getOverscanBounds } from './getOverscanBounds';

/** The lines from `startIndex` up to, but not including, `endIndex`. */
interface LineSpan {
  startIndex: number;
  endIndex: number;
}

interface Section extends LineSpan {
  element: HTMLElement;
}

/** The stylesheet lets the engine skip the style, layout and paint of a section with this class. */
const SKIPPABLE_CLASS = 'skippable';
// About 5,000 words. A shorter note is fast enough when laid out whole.
const MIN_SECTION_COUNT_TO_SKIP = 12;
// The engine moves the caret and deletes across skipped text as if it were not there.
const SELECTION_MARGIN_LINE_COUNT = 2;

function isNearViewport({ element }: Section): boolean {
  const { top, bottom } = element.getBoundingClientRect();
  const bounds = getOverscanBounds();
  return bottom > bounds.top && top < bounds.bottom;
}

function isNearRangeEnds({ startIndex, endIndex }: Section, { start, end }: TextRange): boolean {
  return [start, end].some(
    ({ lineIndex }) =>
      lineIndex >= startIndex - SELECTION_MARGIN_LINE_COUNT &&
      lineIndex < endIndex + SELECTION_MARGIN_LINE_COUNT,
  );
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
  private sections: Section[] = [];

  constructor(root: HTMLElement) {
    this.root = root;
  }

  /** `lines` and `lineElements` already include `patch`. */
  arrangeLines(lines: readonly Line[], lineElements: readonly Element[], patch: LinePatch): void {
    const indexShift = patch.insertedLines.length - patch.deleteCount;
    // A section that only touches the patch is rearranged too, as a list item may now span both.
    const before = this.sections.filter(({ endIndex }) => endIndex < patch.startIndex);
    const after = this.sections
      .filter(({ startIndex }) => startIndex > patch.startIndex + patch.deleteCount)
      .map(({ element, startIndex, endIndex }) => ({
        element,
        startIndex: startIndex + indexShift,
        endIndex: endIndex + indexShift,
      }));
    const outdated = this.sections.slice(before.length, this.sections.length - after.length);

    let endIndex = before.at(-1)?.endIndex ?? 0;
    const changedLines = lines.slice(endIndex, after[0]?.startIndex);
    const rearranged = splitIntoSections(changedLines).map((sectionLines, index) => {
      const startIndex = endIndex;
      endIndex += sectionLines.length;
      const element = outdated[index]?.element ?? this.createSectionElement();
      element.style.setProperty('--row-count', String(estimateRowCount(sectionLines)));
      element.firstElementChild?.removeAttribute('start');
      arrangeElements(element, buildTree(sectionLines), lineElements.slice(startIndex, endIndex));
      return { element, startIndex, endIndex };
    });

    this.sections = [...before, ...rearranged, ...after];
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
    const skippable = this.sections.filter(
      (section) => section.element.classList.contains(SKIPPABLE_CLASS) && isNearViewport(section),
    );
    for (const { element } of skippable) element.classList.remove(SKIPPABLE_CLASS);
    return skippable.length > 0;
  }

  /** Lets the engine skip the sections that are near neither the viewport nor `selection`. */
  skipDistantSections(selection: TextRange): void {
    const distant = this.sections.filter(
      (section) => !isNearRangeEnds(section, selection) && !isNearViewport(section),
    );
    for (const { element } of distant) element.classList.add(SKIPPABLE_CLASS);
  }

  findLinesNearViewport(): LineSpan {
    const sections = this.sections.filter(isNearViewport);
    return { startIndex: sections[0]?.startIndex ?? 0, endIndex: sections.at(-1)?.endIndex ?? 0 };
  }

  private createSectionElement(): HTMLElement {
    const element = document.createElement('div');
    element.className = SKIPPABLE_CLASS;
    return element;
  }
}
