import type { AttachmentOptions } from '../attachments/optionalAttachments';
import { selectPages } from '../select/selectPages';
import type { OutputContext, PdfInput } from '../toolContext';

interface SplitOptions extends AttachmentOptions {
  /** At least 1, and less than the number of pages. */
  firstPartPageCount: number;
}

export function splitPdf(
  input: PdfInput,
  { firstPartPageCount, ...options }: SplitOptions,
  context: OutputContext,
): Promise<void> {
  let partCount = 0;
  const partContext: OutputContext = {
    ...context,
    createOutput: () => context.createOutput({ partNumber: ++partCount }),
  };
  const listParts = (allPageIndexes: number[]): number[][] => [
    allPageIndexes.slice(0, firstPartPageCount),
    allPageIndexes.slice(firstPartPageCount),
  ];
  return selectPages(input, partContext, listParts, options);
}
