import { editPdf } from '../core/editPdf';
import { applySaslPrep } from '../core/encryption/encodePassword';
import { ALL_PERMISSIONS, joinLocks } from '../core/encryption/pdfLock';
import { PdfError } from '../PdfError';
import type { OutputContext, PdfInput } from '../toolContext';

/** Sets the password that opens the file, in place of any that it had. Its restrictions stay. */
export async function protectPdf(
  input: PdfInput,
  { password }: { password: string },
  context: OutputContext,
): Promise<void> {
  // SASLprep removes invisible characters, and the empty password opens a file unasked.
  if (applySaslPrep(password) === '') throw new PdfError('passwordRequired');
  await editPdf(input, context, (document) => {
    const lock = { password, permissions: ALL_PERMISSIONS, isOwnerPassword: true };
    document.lock = joinLocks(document.lock ? [lock, document.lock] : [lock]);
  });
}
