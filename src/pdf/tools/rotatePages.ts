import { PDFName, PDFNumber } from 'pdf-lib/cjs';

import { editPdf } from '../core/editPdf';
import { getPage, getPageRotation } from '../core/pageTree';
import type { OutputContext, PdfInput } from '../toolContext';

export interface RotateOptions {
  /** Zero-based. A page that is listed twice is rotated once. */
  pageIndexes: readonly number[];
  /** Clockwise, in degrees. */
  angle: 90 | 180 | 270;
}

export function rotatePages(
  input: PdfInput,
  { pageIndexes, angle }: RotateOptions,
  context: OutputContext,
): Promise<void> {
  return editPdf(input, context, (document) => {
    for (const pageIndex of new Set(pageIndexes)) {
      const page = getPage(document, pageIndex);
      page.dict.set(PDFName.Rotate, PDFNumber.of((getPageRotation(page) + angle) % 360));
    }
  });
}
