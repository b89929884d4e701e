import { editPdf } from './core/editPdf';
import { addPageResource } from './stamp/addPageResource';
import { createHelveticaLine, registerHelvetica } from './stamp/helvetica';
import { drawMarginLine } from './stamp/stampLayout';
import { stampPages, type StampTarget } from './stamp/stampPages';
import type { OutputContext, PdfInput } from './toolContext';

export interface PageNumberOptions {
  format: 'n' | 'n / total';
  startNumber: number;
  /** The printed total. By default it is the number of the input's last page. */
  lastNumber?: number;
}

export function addPageNumbers(
  input: PdfInput,
  { format, startNumber, lastNumber }: PageNumberOptions,
  context: OutputContext,
): Promise<void> {
  return editPdf(input, context, async (document, editContext) => {
    const total = lastNumber ?? startNumber + document.pages.length - 1;
    const suffix = format === 'n' ? '' : ` / ${total}`;
    const fontRef = registerHelvetica(document.context);
    const fontName = await addPageResource(document, 'Font', fontRef, editContext.slicer);

    function drawPageNumber(target: StampTarget): string {
      const label = `${startNumber + target.pageIndex}${suffix}`;
      return drawMarginLine(createHelveticaLine(label, fontName), 'Footer', target);
    }
    await stampPages(document, drawPageNumber, editContext);
  });
}
