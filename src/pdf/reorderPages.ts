import { selectPages } from './select/selectPages';
import type { OutputContext, PdfInput } from './toolContext';

interface ReorderOptions {
  /** Every zero-based page index once, in the new order. */
  pageIndexes: readonly number[];
}

export function reorderPages(
  input: PdfInput,
  { pageIndexes }: ReorderOptions,
  context: OutputContext,
): Promise<void> {
  return selectPages(input, context, () => [pageIndexes]);
}
