import type { PDFContext, PDFRef } from 'pdf-lib/cjs';

import { scaleProgress } from '../../utils/progress';
import { formatTransform, registerContent } from '../contentStream';
import { setPages } from '../core/pageTree';
import { createPdfDocument, type PdfPage } from '../core/pdfDocument';
import { PdfWriter } from '../core/PdfWriter';
import type { Size } from '../pageSizes';
import type { OutputContext } from '../toolContext';
import { getOrientationMatrix } from './orientation';
import { registerImage, type PdfImage } from './pdfImage';

interface ImageLayout {
  pageSize: Size;
  /** The size of the upright image, which is centered. By default it fills the page. */
  imageSize?: Size;
  /** The EXIF orientation of the stored pixels. */
  orientation?: number;
}

export interface ImagePage extends ImageLayout {
  image: PdfImage;
}

const IMAGES_END_PROGRESS = 0.99;

export function createImagePage(
  context: PDFContext,
  imageRef: PDFRef,
  { pageSize, imageSize = pageSize, orientation }: ImageLayout,
): PdfPage {
  const left = (pageSize.width - imageSize.width) / 2;
  const bottom = (pageSize.height - imageSize.height) / 2;
  const position = formatTransform([imageSize.width, 0, 0, imageSize.height, left, bottom]);
  const rotation = formatTransform(getOrientationMatrix(orientation));
  const dict = context.obj({
    Type: 'Page',
    MediaBox: [0, 0, pageSize.width, pageSize.height],
    Resources: { XObject: { Image: imageRef } },
    Contents: registerContent(context, `q ${position} ${rotation} /Image Do Q`),
  });
  return { ref: context.register(dict), dict };
}

/** Writes a new PDF with one image on each page, and holds one image in memory at a time. */
export async function writeImagePages(
  pageCount: number,
  loadPage: (pageIndex: number) => Promise<ImagePage>,
  context: OutputContext,
): Promise<void> {
  const document = createPdfDocument();
  const finishContext = scaleProgress(context, IMAGES_END_PROGRESS, 1);
  const writer = new PdfWriter(document, await context.createOutput(), finishContext);
  const pages: PdfPage[] = [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const { image, ...layout } = await loadPage(pageIndex);
    const imageRef = registerImage(document.context, image);
    await writer.flushObject(imageRef);
    pages.push(createImagePage(document.context, imageRef, layout));
    context.reportProgress(((pageIndex + 1) / pageCount) * IMAGES_END_PROGRESS);
  }
  setPages(document, pages);
  await writer.finish();
}
