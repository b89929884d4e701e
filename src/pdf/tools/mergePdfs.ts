import { scaleProgress } from '../../utils/progress';
import { LazyContext } from '../core/LazyContext';
import { openPdf } from '../core/openPdf';
import type { PdfDocument } from '../core/pdfDocument';
import { writePdf } from '../core/writePdf';
import { runAtLocation } from '../errorLocation';
import { joinDocuments } from '../join/joinDocuments';
import { shareDuplicates } from '../share/shareDuplicates';
import type { OutputContext, PdfInput } from '../toolContext';

const OPEN_END_PROGRESS = 0.4;
const SHARE_END_PROGRESS = 0.6;

export async function mergePdfs(
  inputs: readonly PdfInput[],
  context: OutputContext,
): Promise<void> {
  const pdfContext = new LazyContext();
  const documents: PdfDocument[] = [];
  const progressStep = OPEN_END_PROGRESS / inputs.length;
  for (const [index, input] of inputs.entries()) {
    const openContext = scaleProgress(context, index * progressStep, (index + 1) * progressStep);
    const document = await runAtLocation({ fileName: input.name }, () =>
      openPdf(input, openContext, pdfContext),
    );
    documents.push(document);
  }
  const output = await joinDocuments(documents);
  await shareDuplicates(output, scaleProgress(context, OPEN_END_PROGRESS, SHARE_END_PROGRESS));
  await writePdf(output, scaleProgress(context, SHARE_END_PROGRESS, 1));
}
