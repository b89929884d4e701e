import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { RenderError } from '../../../pdf/RenderError';

/** Rejects with `RenderError('pageUndecodable')` if the page cannot be parsed. */
export async function runWithPage<Result>(
  pdf: PDFDocumentProxy,
  pageIndex: number,
  operation: (page: PDFPageProxy) => Promise<Result>,
): Promise<Result> {
  const pageNumber = pageIndex + 1;
  const page = await pdf.getPage(pageNumber).catch(() => {
    throw new RenderError('pageUndecodable', { page: pageNumber });
  });
  try {
    return await operation(page);
  } finally {
    page.cleanup();
  }
}
