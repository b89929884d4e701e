import { selectPages } from '../select/selectPages';
import type { OutputContext, PdfInput } from '../toolContext';

interface RemovePagesOptions {
  /** The zero-based pages to remove. At least one page must remain. */
  pageIndexes: readonly number[];
}

export function removePages(
  input: PdfInput,
  { pageIndexes }: RemovePagesOptions,
  context: OutputContext,
): Promise<void> {
  const removedIndexes = new Set(pageIndexes);
  return selectPages(input, context, (allPageIndexes) => [
    allPageIndexes.filter((pageIndex) => !removedIndexes.has(pageIndex)),
  ]);
}
