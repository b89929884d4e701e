import { scaleProgress } from '../../utils/progress';
import { openPdf } from '../core/openPdf';
import { writePdf } from '../core/writePdf';
import { PdfError } from '../PdfError';
import type { OutputContext, PdfInput } from '../toolContext';

// Stream data is decrypted as it is written, so writing takes most of the time.
const OPEN_END_PROGRESS = 0.2;

/**
 * Removes the encryption and changes nothing else. If it rejects and `isUnreadablePdfError` holds,
 * rebuilding the pages as images may still work.
 */
export async function unlockPdf(input: PdfInput, context: OutputContext): Promise<void> {
  const document = await openPdf(
    { ...input, dropsLock: true },
    scaleProgress(context, 0, OPEN_END_PROGRESS),
  );
  if (!document.isEncrypted) throw new PdfError('notLocked');
  await writePdf(document, scaleProgress(context, OPEN_END_PROGRESS, 1));
}
