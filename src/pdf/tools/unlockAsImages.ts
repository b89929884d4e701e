import { assertIntactInput } from '../content/assertIntactInput';
import { writeImagePages, type ImagePage } from '../image/imagePages';
import { createRgbImage } from '../image/pdfImage';
import { PdfError } from '../PdfError';
import type { PdfInput, ToolContext } from '../toolContext';

const PAGE_QUALITY = { dotsPerInch: 200, jpegQuality: 0.85 };

/** Rebuilds an encrypted PDF from pictures of its pages, which pdf.js decrypts and draws. */
export async function unlockAsImages(input: PdfInput, context: ToolContext): Promise<void> {
  const document = await context.renderer.openDocument(input.source, input.password);

  async function renderPage(pageIndex: number): Promise<ImagePage> {
    const page = await document.renderPageImage({ pageIndex, ...PAGE_QUALITY });
    return {
      image: createRgbImage(page, 'jpeg'),
      pageSize: { width: page.widthPoints, height: page.heightPoints },
    };
  }

  try {
    if (!document.isEncrypted) throw new PdfError('notLocked');
    if (document.hasMissingPages || document.pageCount === 0) throw new PdfError('damagedPages');
    await assertIntactInput(input);
    await writeImagePages(document.pageCount, renderPage, context);
  } finally {
    document.close();
  }
}
