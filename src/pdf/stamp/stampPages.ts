import { createProgressCounter, type ProgressContext } from '../../utils/progress';
import type { PdfDocument } from '../core/pdfDocument';
import { PageStamper, type Stamp, type StampTarget } from './PageStamper';

/** Draws the stamp from `drawStamp` over each page. */
export async function stampPages(
  document: PdfDocument,
  drawStamp: (target: StampTarget) => Stamp,
  { reportProgress }: ProgressContext,
): Promise<void> {
  const stamper = new PageStamper(document);
  const advanceProgress = createProgressCounter(document.pages.length, reportProgress);
  for (const pageIndex of document.pages.keys()) {
    await stamper.stampPage(pageIndex, drawStamp);
    advanceProgress();
  }
}
