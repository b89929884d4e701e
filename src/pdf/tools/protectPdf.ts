import { editPdf } from '../core/editPdf';
import { ALL_PERMISSIONS, joinLocks } from '../core/encryption/pdfLock';
import type { OutputContext, PdfInput } from '../toolContext';

/** Sets the password that opens the file, in place of any that it had. Its restrictions stay. */
export function protectPdf(
  input: PdfInput,
  { password }: { password: string },
  context: OutputContext,
): Promise<void> {
  return editPdf(input, context, (document) => {
    const lock = { password, permissions: ALL_PERMISSIONS, isOwnerPassword: true };
    document.lock = joinLocks(document.lock ? [lock, document.lock] : [lock]);
  });
}
