import { PdfError } from '../../pdf/PdfError';
import type { DocumentSummary } from '../../pdf/renderer';
import type { ByteSource } from '../../utils/byteStreams';
import { decodeLatin1 } from '../../utils/latin1';
import type { PageConnection } from './PageConnection';

interface DocumentInput {
  sourceId: number;
  source: ByteSource;
  password: string | undefined;
}

/**
 * pdf.js takes each character of a password as one byte, except at revision 6, where it encodes
 * UTF-8 without SASLprep. These forms make it accept every password that the engine accepts.
 */
async function listPasswordForms(password: string): Promise<Set<string>> {
  const { encodePassword } = await import('../../pdf/core/encryption/encodePassword');
  const utf8Forms = encodePassword(password, 6);
  return new Set([
    ...utf8Forms.map((bytes) => new TextDecoder().decode(bytes)),
    ...encodePassword(password, 4).map(decodeLatin1),
    ...utf8Forms.map(decodeLatin1),
  ]);
}

/** Opens a document in the page. Its source stays readable only if that succeeds. */
export async function openInPage(
  connection: PageConnection,
  input: DocumentInput,
): Promise<DocumentSummary> {
  const { sourceId, source } = input;
  const passwords = input.password ? await listPasswordForms(input.password) : [undefined];
  connection.sources.set(sourceId, source);
  try {
    for (const password of passwords) {
      const params = { sourceId, size: source.size, password };
      const { result } = await connection.callMethod('openDocument', params);
      if (!('failure' in result)) return result;
      if (result.failure === 'unreadable') throw new PdfError('unreadable');
    }
    throw new PdfError(input.password ? 'incorrectPassword' : 'passwordRequired');
  } catch (error) {
    connection.sources.delete(sourceId);
    throw error;
  }
}
