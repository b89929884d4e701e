import type { AttachmentOptions } from '../attachments/optionalAttachments';
import { selectPages } from '../select/selectPages';
import type { OutputContext, PdfInput } from '../toolContext';

interface RemovePagesOptions extends AttachmentOptions {
  /** The zero-based pages to remove. At least one page must remain. */
  pageIndexes: readonly number[];
}

export function removePages(
  input: PdfInput,
  { pageIndexes, ...options }: RemovePagesOptions,
  context: OutputContext,
): Promise<void> {
  const removedIndexes = new Set(pageIndexes);
  const listKeptPages = (allPageIndexes: number[]): number[][] => [
    allPageIndexes.filter((pageIndex) => !removedIndexes.has(pageIndex)),
  ];
  return selectPages(input, context, listKeptPages, options);
}
