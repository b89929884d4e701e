import { editPdf } from '../../src/pdf/core/editPdf';
import { openPdf } from '../../src/pdf/core/openPdf';
import type { PdfDocument } from '../../src/pdf/core/pdfDocument';
import { createPdfInput, runTool } from './runTool';

export function openDocument(bytes: Uint8Array, password?: string): Promise<PdfDocument> {
  const context = { reportProgress: () => {} };
  return openPdf(createPdfInput(bytes, { password }), context);
}

/** Opens `bytes` with the engine and writes them back without an edit. */
export async function rewritePdf(bytes: Uint8Array): Promise<Uint8Array> {
  const input = createPdfInput(bytes);
  return (await runTool((context) => editPdf(input, context, async () => {}))).output;
}
