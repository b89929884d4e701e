import type { PDFStream } from 'pdf-lib/cjs';

import { decodeStream } from '../core/decodeStream';
import { isMalformedPdfError } from '../PdfError';

/** For metadata and scripts. Viewers treat a malformed one as empty, so it must not fail a job. */
export async function decodeOptionalStream(stream: PDFStream): Promise<Uint8Array> {
  try {
    return await decodeStream(stream);
  } catch (error) {
    if (isMalformedPdfError(error)) return new Uint8Array(0);
    throw error;
  }
}
