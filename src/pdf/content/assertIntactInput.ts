import { openPdf } from '../core/openPdf';
import { getErrorPageNumber } from '../errorLocation';
import { inspectPdf } from '../inspectPdf';
import { isUnreadablePdfError, PdfError } from '../PdfError';
import type { PdfInput } from '../toolContext';
import { assertIntactPages } from './assertIntactPages';

/**
 * For tools that only draw pages, by default all of them. A file whose structure the engine cannot
 * read passes, because pdf.js may still be able to.
 */
export async function assertIntactInput(
  input: PdfInput,
  pageIndexes?: readonly number[],
): Promise<void> {
  try {
    // Unlock learns the password, and so what kind of file it has, only now.
    const inspection = await inspectPdf(input);
    if ('placeholder' in inspection && inspection.placeholder) {
      throw new PdfError(inspection.placeholder);
    }
    const document = await openPdf(input, { reportProgress: () => {} });
    await assertIntactPages(document, pageIndexes ?? document.pages.keys());
  } catch (error) {
    if (getErrorPageNumber(error) || !isUnreadablePdfError(error)) throw error;
  }
}
