import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { buildPageLayout } from '../../../pdf/text/buildPageLayout';
import { joinWords, type PageLayout, type PageText } from '../../../pdf/text/pageLayout';
import { readGlyphs } from './readGlyphs';
import { startLossReport } from './startLossReport';

/** `page` must come from a document that was loaded for text. */
export async function readPageLayout(page: PDFPageProxy): Promise<PageLayout> {
  const { width, height } = page.getViewport({ scale: 1 });
  const lossReport = startLossReport();
  const glyphs = await readGlyphs(page);
  const layout = buildPageLayout({ width, height, glyphs, hasImage: lossReport.isImageSkipped });
  return { ...layout, isSearchable: layout.isSearchable && !lossReport.isContentLost };
}

export async function readPageText(page: PDFPageProxy): Promise<PageText> {
  const { words, isSearchable } = await readPageLayout(page);
  return { text: joinWords(words), isSearchable };
}
