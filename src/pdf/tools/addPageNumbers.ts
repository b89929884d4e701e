import type { PDFRef } from 'pdf-lib/cjs';

import { editPdf } from '../core/editPdf';
import { addPageResource } from '../stamp/addPageResource';
import { createHelveticaLine, registerOutlineFont, registerTextFont } from '../stamp/helvetica';
import type { MarginPosition } from '../stamp/marginLayout';
import type { Stamp, StampTarget } from '../stamp/PageStamper';
import { drawMarginLine, MARGIN_OUTLINE_WIDTH_EM } from '../stamp/stampLayout';
import { stampPages } from '../stamp/stampPages';
import type { OutputContext, PdfInput } from '../toolContext';

export interface PageNumberOptions {
  format: 'n' | 'n / total';
  startNumber: number;
  /** The printed total. By default it is the number of the input's last page. */
  lastNumber?: number;
  position?: MarginPosition;
}

export function addPageNumbers(
  input: PdfInput,
  { format, startNumber, lastNumber, position }: PageNumberOptions,
  context: OutputContext,
): Promise<void> {
  return editPdf(input, context, async (document, editContext) => {
    const total = lastNumber ?? startNumber + document.pages.length - 1;
    const suffix = format === 'n' ? '' : ` / ${total}`;
    const addFont = (ref: PDFRef): string => addPageResource(document, 'Font', ref);
    const fontNames = {
      text: addFont(registerTextFont(document.context)),
      outline: addFont(registerOutlineFont(document.context)),
    };

    function drawPageNumber(target: StampTarget): Stamp {
      const label = `${startNumber + target.pageIndex}${suffix}`;
      const line = createHelveticaLine(label, fontNames, MARGIN_OUTLINE_WIDTH_EM);
      return drawMarginLine(line, 'Footer', target, position);
    }
    await stampPages(document, drawPageNumber, editContext);
  });
}
