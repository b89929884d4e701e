import type { OutputContext } from '../toolContext';
import type { PdfDocument } from './pdfDocument';
import { PdfWriter, type WriteOptions } from './PdfWriter';

/** Writes `document` to the job's next output file. */
export async function writePdf(
  document: PdfDocument,
  context: OutputContext,
  options?: WriteOptions,
): Promise<void> {
  await new PdfWriter(document, await context.createOutput(), context, options).finish();
}
