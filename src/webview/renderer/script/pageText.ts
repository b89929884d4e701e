import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { buildPageLayout } from '../../../pdf/text/buildPageLayout';
import { joinWords, type PageLayout, type PageText } from '../../../pdf/text/pageLayout';
import type { PageTextsRequest } from '../messages';
import type { LoadedPdf } from './loadPdf';
import { readGlyphs } from './readGlyphs';
import { runWithPage } from './runWithPage';
import { startLossReport } from './startLossReport';

// Other calls of the renderer wait for a batch, and so does the first match in it.
const MAX_BATCH_DURATION_MS = 100;

/** `page` must come from a document that was loaded for text. */
export async function readPageLayout(page: PDFPageProxy): Promise<PageLayout> {
  const { width, height } = page.getViewport({ scale: 1 });
  const lossReport = startLossReport();
  const glyphs = await readGlyphs(page);
  const layout = buildPageLayout({ width, height, glyphs, hasImage: lossReport.isImageSkipped });
  return { ...layout, isSearchable: layout.isSearchable && !lossReport.isContentLost };
}

async function readPageText(page: PDFPageProxy): Promise<PageText> {
  const { words, isSearchable } = await readPageLayout(page);
  return { text: joinWords(words), isSearchable };
}

/** Reads at least the first page. A later page that fails ends the batch, and is not part of it. */
export async function readPageTexts(
  { pdf }: LoadedPdf,
  { firstPageIndex, maxPageCount }: PageTextsRequest,
): Promise<PageText[]> {
  const deadline = performance.now() + MAX_BATCH_DURATION_MS;
  const pageCount = Math.min(maxPageCount, pdf.numPages - firstPageIndex);
  const pages = [await runWithPage(pdf, firstPageIndex, readPageText)];
  while (pages.length < pageCount && performance.now() < deadline) {
    const pageIndex = firstPageIndex + pages.length;
    const page = await runWithPage(pdf, pageIndex, readPageText).catch(() => undefined);
    if (!page) break;
    pages.push(page);
  }
  return pages;
}
