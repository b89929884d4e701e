import { createTextFinder } from '../../../pdf/text/findTextRanges';
import { SerialQueue } from '../../../utils/SerialQueue';
import type { TextViewAppMethods, TextViewTarget } from '../messages';
import { PageSection } from './PageSection';

const PRELOADED_SCREEN_COUNT = 3;
// The page at this distance from the top edge is the current one.
const READING_LINE_PIXELS = 48;

/** A run of consecutive pages around the target, which grows at both ends as the user scrolls. */
export class PageList {
  sections: PageSection[] = [];
  private readonly container: HTMLElement;
  private readonly readPage: TextViewAppMethods['readPage'];
  private readonly queue = new SerialQueue();
  private findMatches = createTextFinder('');
  private target: TextViewTarget | undefined;
  private pageCount = 0;
  private scriptedScrollY: number | undefined;

  constructor(container: HTMLElement, readPage: TextViewAppMethods['readPage']) {
    this.container = container;
    this.readPage = readPage;
  }

  setQuery(query: string): void {
    this.findMatches = createTextFinder(query);
    for (const section of this.sections) section.renderText(this.findMatches, undefined);
  }

  showTarget(target: TextViewTarget, pageCount: number): void {
    this.target = target;
    this.pageCount = pageCount;
    void this.queue.enqueue(async () => {
      if (target !== this.target) return;
      const section = await this.loadSection(target.pageIndex, target.matchStart);
      this.sections = [section];
      this.container.replaceChildren(section.element);
      const match = section.element.querySelector<HTMLElement>('[aria-current]');
      this.scrollWindow(match ? match.offsetTop - innerHeight / 3 : 0);
    });
    this.loadLaterPages();
    this.loadEarlierPages();
  }

  loadLaterPages(): void {
    this.repeatStep(async () => {
      const { pageIndex, element } = this.sections.at(-1)!;
      const isFilled = element.getBoundingClientRect().top >= innerHeight * PRELOADED_SCREEN_COUNT;
      if (isFilled || pageIndex === this.pageCount - 1) return false;
      const section = await this.loadSection(pageIndex + 1);
      this.sections.push(section);
      this.container.append(section.element);
      return true;
    });
  }

  loadEarlierPages(): void {
    this.repeatStep(async () => {
      const { pageIndex } = this.sections[0]!;
      if (scrollY >= innerHeight * PRELOADED_SCREEN_COUNT || pageIndex === 0) return false;
      const section = await this.loadSection(pageIndex - 1);
      this.sections.unshift(section);
      this.container.prepend(section.element);
      this.scrollWindow(scrollY + section.element.getBoundingClientRect().height);
      return true;
    });
  }

  /** Returns undefined if the script, not the user, has set the scroll position. */
  findScrolledPageIndex(): number | undefined {
    if (scrollY === this.scriptedScrollY) return undefined;
    this.scriptedScrollY = undefined;
    return this.sections.find(
      ({ element }) => element.getBoundingClientRect().bottom > READING_LINE_PIXELS,
    )?.pageIndex;
  }

  /** Runs `step` until it resolves with false, or another target is shown. */
  private repeatStep(step: () => Promise<boolean>): void {
    const { target } = this;
    void this.queue.enqueue(async () => {
      let shouldContinue = this.sections.length > 0;
      while (shouldContinue && target === this.target) shouldContinue = await step();
    });
  }

  private async loadSection(pageIndex: number, activeStart?: number): Promise<PageSection> {
    const section = new PageSection(pageIndex, await this.readPage(pageIndex));
    section.renderText(this.findMatches, activeStart);
    return section;
  }

  private scrollWindow(top: number): void {
    scrollTo(0, top);
    this.scriptedScrollY = scrollY;
  }
}
