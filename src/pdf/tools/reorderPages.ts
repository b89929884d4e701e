import { PdfError } from '../PdfError';
import { selectPages } from '../select/selectPages';
import type { OutputContext, PdfInput } from '../toolContext';

interface ReorderOptions {
  /** Every zero-based page index once, in the new order. */
  pageIndexes: readonly number[];
}

export function reorderPages(
  input: PdfInput,
  { pageIndexes }: ReorderOptions,
  context: OutputContext,
): Promise<void> {
  return selectPages(input, context, (allPageIndexes) => {
    // The order was made from the page count in the file, which is wrong in a damaged page tree.
    if (new Set(pageIndexes).size < allPageIndexes.length) throw new PdfError('damagedPages');
    return [pageIndexes];
  });
}
