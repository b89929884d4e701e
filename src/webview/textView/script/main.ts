import { connectToApp } from '../../channel/bridge';
import type { TextViewAppearance, TextViewAppMethods, TextViewMethods } from '../messages';
import { PageList } from './PageList';
import { readPassage } from './readPassage';

// Adding a page above sets the scroll position, which on iOS would stop a fling.
const SCROLL_IDLE_MS = 120;

function setAppearance(appearance: TextViewAppearance): void {
  const { style } = document.documentElement;
  document.documentElement.lang = appearance.languageTag;
  document.title = appearance.title;
  style.colorScheme = appearance.colorScheme;
  style.fontSize = `${appearance.fontSizePixels}px`;
  for (const [name, color] of Object.entries(appearance.colors)) {
    style.setProperty(`--${name}`, color);
  }
}

function clearSelection(): void {
  getSelection()?.removeAllRanges();
}

const container = document.querySelector('main')!;
const pageList: PageList = new PageList(container, (pageIndex) =>
  app.callMethod('readPage', pageIndex),
);
const app = connectToApp<TextViewMethods, TextViewAppMethods>({
  setAppearance,
  clearSelection,
  setQuery: (query) => pageList.setQuery(query),
  showTarget(target, pageCount) {
    clearSelection();
    reportedPageIndex = target.pageIndex;
    pageList.showTarget(target, pageCount);
  },
});

let reportedPageIndex: number | undefined;
let scrollIdleTimer: number | undefined;
let hadSelectionAtPress = false;

addEventListener('scroll', () => {
  const pageIndex = pageList.findScrolledPageIndex();
  if (pageIndex === undefined) return;
  if (pageIndex !== reportedPageIndex) app.notify('reportPage', pageIndex);
  reportedPageIndex = pageIndex;
  pageList.loadLaterPages();
  clearTimeout(scrollIdleTimer);
  scrollIdleTimer = window.setTimeout(() => pageList.loadEarlierPages(), SCROLL_IDLE_MS);
});
// A WebView can load before it has a size.
addEventListener('resize', () => {
  pageList.loadLaterPages();
  pageList.loadEarlierPages();
});
document.addEventListener('selectionchange', () =>
  app.notify('reportSelection', readPassage(pageList.sections)),
);
container.addEventListener('pointerdown', () => {
  hadSelectionAtPress = readPassage(pageList.sections) !== null;
});
// Not on the document, for which iOS makes no click of a tap.
container.addEventListener('click', () => {
  if (!hadSelectionAtPress && !readPassage(pageList.sections)) app.notify('reportTap');
});

app.signalReady();
