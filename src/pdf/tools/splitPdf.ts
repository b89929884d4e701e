import { selectPages } from '../select/selectPages';
import type { OutputContext, PdfInput } from '../toolContext';

interface SplitOptions {
  /** At least 1, and less than the number of pages. */
  firstPartPageCount: number;
}

export function splitPdf(
  input: PdfInput,
  { firstPartPageCount }: SplitOptions,
  context: OutputContext,
): Promise<void> {
  let partCount = 0;
  const partContext: OutputContext = {
    ...context,
    createOutput: () => context.createOutput({ partNumber: ++partCount }),
  };
  return selectPages(input, partContext, (allPageIndexes) => [
    allPageIndexes.slice(0, firstPartPageCount),
    allPageIndexes.slice(firstPartPageCount),
  ]);
}
