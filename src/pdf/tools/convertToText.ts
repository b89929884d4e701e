import { PdfError } from '../PdfError';
import { runWithDocument } from '../runWithDocument';
import type { PdfInput, ToolContext } from '../toolContext';

interface TextSummary {
  /** Pages that show something whose text is not in the result. */
  unreadPageIndexes: number[];
}

/** Writes the text of all pages as UTF-8, with an empty line between two pages. */
export function convertToText(input: PdfInput, context: ToolContext): Promise<TextSummary> {
  return runWithDocument(context.renderer, input, async (document) => {
    if (document.hasMissingPages) throw new PdfError('damagedPages');
    const output = await context.createOutput();
    const unreadPageIndexes: number[] = [];
    let hasText = false;
    for (let pageIndex = 0; pageIndex < document.pageCount; pageIndex++) {
      const { text, isSearchable } = await document.readPageText(pageIndex);
      if (!isSearchable) unreadPageIndexes.push(pageIndex);
      if (text) await output.write(new TextEncoder().encode(`${hasText ? '\n' : ''}${text}\n`));
      hasText ||= text !== '';
      context.reportProgress((pageIndex + 1) / document.pageCount);
    }
    if (!hasText) throw new PdfError('noText');
    return { unreadPageIndexes };
  });
}
