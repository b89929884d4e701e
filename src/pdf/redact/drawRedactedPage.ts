import { PDFName, type PDFRef } from 'pdf-lib/cjs';

import { formatTransform, registerContent } from '../contentStream';
import type { PdfPage } from '../core/pdfDocument';
import { getPageFrame } from '../getPageFrame';
import { encodeSmallestImage } from '../image/encodePixels';
import { registerImage } from '../image/pdfImage';
import type { RendererDocument } from '../renderer';
import type { InvisibleTextWriter } from '../textLayer/InvisibleTextWriter';
import { getCoreBounds, isTouchedByMark } from './marks';
import { isConcealed, paintMark } from './pagePixels';
import type { PagePlan } from './planRedaction';

const DOTS_PER_INCH = 200;

/**
 * Fills the empty `page` with a marked picture of the original, and with invisible copies of the
 * words that no mark touches. Resolves with the picture, for the caller to flush.
 */
export async function drawRedactedPage(
  page: PdfPage,
  { pageIndex, marks }: PagePlan,
  original: RendererDocument,
  textWriter: InvisibleTextWriter,
): Promise<PDFRef> {
  const { context } = page.dict;
  const layout = await original.readPageLayout(pageIndex);
  const pixels = await original.renderPagePixels({ pageIndex, dotsPerInch: DOTS_PER_INCH });
  const words = layout.words.filter(
    (word) => !isTouchedByMark(word, marks) && !isConcealed(pixels, getCoreBounds(word), marks),
  );
  for (const mark of marks) paintMark(pixels, mark);

  const frame = getPageFrame(page);
  const objects = {
    Image: registerImage(context, await encodeSmallestImage(pixels)),
    Text: textWriter.createForm(words, frame),
  };
  const scale = formatTransform([frame.width, 0, 0, frame.height, 0, 0]);
  const operators = `q ${formatTransform(frame.matrix)} q ${scale}/Image Do Q/Text Do Q`;
  page.dict.set(PDFName.Resources, context.obj({ XObject: objects }));
  page.dict.set(PDFName.Contents, registerContent(context, operators));
  return objects.Image;
}
