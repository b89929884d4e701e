import type { RendererDocument } from '../../pdf/renderer';
import type { PageText } from '../../pdf/text/pageLayout';
import { requireValue } from '../../utils/requireValue';
import { throwIfCancelled } from '../../utils/TimeSlicer';
import type { PageTextsRequest } from './messages';

type ReadPageTexts = (request: PageTextsRequest, signal?: AbortSignal) => Promise<PageText[]>;

const BATCH_GROWTH = 4;

/** Reads ahead while pages are read in order, since a round trip can cost as much as a page. */
export function createPageTextReader(
  readPageTexts: ReadPageTexts,
): RendererDocument['readPageText'] {
  let batch = { firstPageIndex: 0, pages: [] as PageText[] };

  return async (pageIndex, signal) => {
    throwIfCancelled(signal);
    const offset = pageIndex - batch.firstPageIndex;
    const bufferedPage = batch.pages[offset];
    if (bufferedPage) return bufferedPage;
    const isSequential = offset > 0 && offset === batch.pages.length;
    const maxPageCount = isSequential ? BATCH_GROWTH * offset : 1;
    const pages = await readPageTexts({ firstPageIndex: pageIndex, maxPageCount }, signal);
    batch = { firstPageIndex: pageIndex, pages };
    return requireValue(pages[0], `text of page ${pageIndex}`);
  };
}
