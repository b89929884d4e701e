import { scaleProgress } from '../../utils/progress';
import type { OutputContext, PdfInput } from '../toolContext';
import { openPdf } from './openPdf';
import type { PdfDocument } from './pdfDocument';
import type { WriteOptions } from './PdfWriter';
import { writePdf } from './writePdf';

const OPEN_END_PROGRESS = 0.4;
const EDIT_END_PROGRESS = 0.5;

/** Opens `input`, lets `edit` modify the document, and writes it to one output. */
export async function editPdf<Context extends OutputContext>(
  input: PdfInput,
  context: Context,
  edit: (document: PdfDocument, editContext: Context) => Promise<void> | void,
  options?: WriteOptions,
): Promise<void> {
  const document = await openPdf(input, scaleProgress(context, 0, OPEN_END_PROGRESS));
  await edit(document, scaleProgress(context, OPEN_END_PROGRESS, EDIT_END_PROGRESS));
  await writePdf(document, scaleProgress(context, EDIT_END_PROGRESS, 1), options);
}
