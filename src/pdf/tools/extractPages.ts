import type { AttachmentOptions } from '../attachments/optionalAttachments';
import { selectPages } from '../select/selectPages';
import type { OutputContext, PdfInput } from '../toolContext';

interface ExtractPagesOptions extends AttachmentOptions {
  /** The distinct zero-based pages to keep, in output order. */
  pageIndexes: readonly number[];
}

export function extractPages(
  input: PdfInput,
  { pageIndexes, ...options }: ExtractPagesOptions,
  context: OutputContext,
): Promise<void> {
  return selectPages(input, context, () => [pageIndexes], options);
}
