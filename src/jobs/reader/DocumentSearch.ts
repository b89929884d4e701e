import { skipDamagedPage } from '../../pdf/RenderError';
import { createTextFinder } from '../../pdf/text/findTextRanges';
import { logError } from '../../utils/errorLog/errorLog';
import { ObservableState } from '../../utils/ObservableState';
import { throwIfCancelled, TimeSlicer } from '../../utils/TimeSlicer';
import { createSnippet, type Snippet } from './createSnippet';

export interface TextMatch {
  pageIndex: number;
  /** The offset in the page's text. */
  start: number;
  snippet: Snippet;
}

export interface SearchState {
  query: string;
  status: 'idle' | 'searching' | 'done' | 'limitReached' | 'failed';
  /** In document order. */
  matches: readonly TextMatch[];
  /** The match that the user has gone to. */
  activeIndex: number | undefined;
  searchedPageCount: number;
  damagedPageCount: number;
  /** Pages without any text, such as scans. */
  emptyPageCount: number;
  error: unknown;
}

type ReadPageText = (pageIndex: number) => Promise<string>;

const MAX_MATCH_COUNT = 2000;
const UPDATE_INTERVAL_MS = 250;
// Short, because the results are rendered right before and after a slice.
const SLICE_DURATION_MS = 20;
const IDLE_STATE: SearchState = {
  query: '',
  status: 'idle',
  matches: [],
  activeIndex: undefined,
  searchedPageCount: 0,
  damagedPageCount: 0,
  emptyPageCount: 0,
  error: undefined,
};

/** Searches a PDF page by page. Its state gains the matches while the search runs. */
export class DocumentSearch extends ObservableState<SearchState> {
  private readonly pageCount: number;
  private readonly readPageText: ReadPageText;
  private controller: AbortController | undefined;

  constructor(pageCount: number, readPageText: ReadPageText) {
    super(IDLE_STATE);
    this.pageCount = pageCount;
    this.readPageText = readPageText;
  }

  /** Replaces the running search. Never rejects. */
  async searchFor(query: string): Promise<void> {
    this.controller?.abort();
    this.controller = new AbortController();
    const { signal } = this.controller;
    const isBlank = query.trim() === '';
    this.updateState({ ...IDLE_STATE, query, status: isBlank ? 'idle' : 'searching' });
    if (isBlank) return;
    try {
      await this.searchPages(query, signal);
    } catch (error) {
      if (signal.aborted) return;
      logError('viewer', error);
      this.updateState({ status: 'failed', error });
    }
  }

  /** Reads pages ahead while the user types, until a search starts or `signal` is aborted. */
  async preloadPages(signal: AbortSignal): Promise<void> {
    for (let pageIndex = 0; pageIndex < this.pageCount; pageIndex++) {
      if (signal.aborted || this.getState().status !== 'idle') return;
      // The search reads a failed page again, and reports it.
      if ((await this.readPageText(pageIndex).catch(() => undefined)) === undefined) return;
    }
  }

  getActiveMatch(): TextMatch | undefined {
    const { matches, activeIndex } = this.getState();
    return activeIndex === undefined ? undefined : matches[activeIndex];
  }

  clearSearch(): void {
    this.controller?.abort();
    this.updateState(IDLE_STATE);
  }

  private async searchPages(query: string, signal: AbortSignal): Promise<void> {
    const findRanges = createTextFinder(query);
    const slicer = new TimeSlicer(signal, SLICE_DURATION_MS);
    const matches: TextMatch[] = [];
    const progress = { searchedPageCount: 0, damagedPageCount: 0, emptyPageCount: 0 };
    let nextUpdateTime = Date.now() + UPDATE_INTERVAL_MS;

    while (progress.searchedPageCount < this.pageCount && matches.length < MAX_MATCH_COUNT) {
      // Cached pages resolve without a turn of the event loop.
      if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
      const pageIndex = progress.searchedPageCount++;
      const text = await this.readPageText(pageIndex).catch(skipDamagedPage);
      throwIfCancelled(signal);
      if (text === undefined) {
        progress.damagedPageCount++;
        continue;
      }
      if (text === '') progress.emptyPageCount++;
      for (const range of findRanges(text).slice(0, MAX_MATCH_COUNT - matches.length)) {
        matches.push({ pageIndex, start: range.start, snippet: createSnippet(text, range) });
      }
      const isFirstMatch = matches.length > 0 && this.getState().matches.length === 0;
      if (isFirstMatch || Date.now() >= nextUpdateTime) {
        this.updateState({ ...progress, matches: [...matches] });
        nextUpdateTime = Date.now() + UPDATE_INTERVAL_MS;
      }
    }
    const status = matches.length < MAX_MATCH_COUNT ? 'done' : 'limitReached';
    this.updateState({ ...progress, matches, status });
  }
}
