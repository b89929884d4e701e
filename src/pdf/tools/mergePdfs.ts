import { PDFBool, PDFName } from 'pdf-lib/cjs';

import { scaleProgress } from '../../utils/progress';
import { LazyContext } from '../core/LazyContext';
import { openPdf } from '../core/openPdf';
import type { PdfDocument } from '../core/pdfDocument';
import { getDict } from '../core/pdfObjects';
import { writePdf } from '../core/writePdf';
import { joinDocuments } from '../join/joinDocuments';
import { PdfError } from '../PdfError';
import type { OutputContext, PdfInput } from '../toolContext';

const OPEN_END_PROGRESS = 0.5;

/** The content of a dynamic XFA form exists only as XML, and its page is a placeholder. */
function isDynamicForm({ catalog }: PdfDocument): boolean {
  const hasXfa = getDict(catalog, 'AcroForm')?.has(PDFName.of('XFA')) ?? false;
  return hasXfa && catalog.lookup(PDFName.of('NeedsRendering')) === PDFBool.True;
}

export async function mergePdfs(
  inputs: readonly PdfInput[],
  context: OutputContext,
): Promise<void> {
  const pdfContext = new LazyContext();
  const documents: PdfDocument[] = [];
  const progressStep = OPEN_END_PROGRESS / inputs.length;
  for (const [index, input] of inputs.entries()) {
    const openContext = scaleProgress(context, index * progressStep, (index + 1) * progressStep);
    const document = await openPdf(input, openContext, pdfContext);
    if (isDynamicForm(document)) throw new PdfError('dynamicForm', { name: input.name });
    documents.push(document);
  }
  const output = await joinDocuments(documents);
  await writePdf(output, scaleProgress(context, OPEN_END_PROGRESS, 1));
}
