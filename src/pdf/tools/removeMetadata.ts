import { scaleProgress, type ProgressContext } from '../../utils/progress';
import { listAllAttachments } from '../attachments/listAttachments';
import {
  nameOptionalAttachments,
  removeOptionalAttachments,
  type AttachmentOptions,
} from '../attachments/optionalAttachments';
import { openPdf } from '../core/openPdf';
import { writePdf } from '../core/writePdf';
import { cleanAttachments } from '../metadata/cleanAttachments';
import { cleanDocument } from '../metadata/cleanDocument';
import type { OutputContext, PdfInput } from '../toolContext';

const OPEN_END_PROGRESS = 0.4;

export async function removeMetadata(
  input: PdfInput,
  options: AttachmentOptions,
  context: OutputContext,
): Promise<void> {
  const document = await openPdf(input, scaleProgress(context, 0, OPEN_END_PROGRESS));
  const { attachments, writeOptions } = await cleanDocument(document);
  removeOptionalAttachments(document, await cleanAttachments(attachments), options);
  await writePdf(document, scaleProgress(context, OPEN_END_PROGRESS, 1), writeOptions);
}

/** Names the attachments that `removeMetadata` leaves out unless it is asked to keep them. */
export async function listUncleanableAttachments(
  input: PdfInput,
  context: ProgressContext,
): Promise<string[]> {
  const attachments = listAllAttachments(await openPdf(input, context));
  return nameOptionalAttachments(await cleanAttachments(attachments));
}
