import { assertIntactInput } from '../content/assertIntactInput';
import { encodeImageFile, toPixels } from '../image/offscreenCanvas';
import type { PagePixelsRequest, RendererDocument } from '../renderer';
import type { PdfInput, ToolContext } from '../toolContext';

export interface ImageFormatOptions {
  format: 'jpg' | 'png';
  dotsPerInch: number;
}

const JPEG_QUALITY = 0.9;

async function renderImageFile(
  document: RendererDocument,
  format: ImageFormatOptions['format'],
  request: PagePixelsRequest,
): Promise<Uint8Array> {
  if (format === 'jpg') {
    return (await document.renderPageImage({ ...request, jpegQuality: JPEG_QUALITY })).bytes;
  }
  return encodeImageFile(toPixels(await document.renderPagePixels(request)), { type: 'image/png' });
}

/** Writes one image for each of the zero-based `pageIndexes`, showing the page as a reader does. */
export async function convertToImages(
  input: PdfInput,
  { pageIndexes, format, dotsPerInch }: ImageFormatOptions & { pageIndexes: readonly number[] },
  context: ToolContext,
): Promise<void> {
  await assertIntactInput(input, pageIndexes);
  const document = await context.renderer.openDocument(input.source, input.password);
  try {
    for (const [outputIndex, pageIndex] of pageIndexes.entries()) {
      const file = await renderImageFile(document, format, { pageIndex, dotsPerInch });
      const sink = await context.createOutput({ pageNumber: pageIndex + 1 });
      await sink.write(file);
      context.reportProgress((outputIndex + 1) / pageIndexes.length);
    }
  } finally {
    document.close();
  }
}
