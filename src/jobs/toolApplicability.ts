import type { DocumentSummary, Renderer } from '../pdf/renderer';
import { runWithDocument } from '../pdf/runWithDocument';
import type { PdfInput } from '../pdf/toolContext';
import type { ToolId } from '../records/records';
import { hasPdfErrorCode } from './inspectors';
import { TOOLS } from './tools';

type PdfTraits = Partial<Pick<DocumentSummary, 'isEncrypted' | 'pageCount'>>;

export async function readPdfTraits(renderer: Renderer, input: PdfInput): Promise<PdfTraits> {
  try {
    return await runWithDocument(renderer, input, async ({ isEncrypted, pageCount }) => ({
      isEncrypted,
      pageCount,
    }));
  } catch (error) {
    if (hasPdfErrorCode(error, 'passwordRequired')) return { isEncrypted: true };
    throw error;
  }
}

/** False if the tool is known to refuse a PDF with these traits. */
export function isToolApplicable(toolId: ToolId, traits: PdfTraits = {}): boolean {
  const { kind, needsSeveralPages } = TOOLS[toolId].inputs;
  if (toolId === 'unlock') return traits.isEncrypted !== false;
  return kind === 'pdf' && !(needsSeveralPages && traits.pageCount === 1);
}
