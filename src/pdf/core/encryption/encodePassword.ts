import { pdfDocEncodingDecode } from 'pdf-lib/cjs';

import { decodeLatin1, encodeLatin1 } from '../../../utils/latin1';

const MAX_UTF8_PASSWORD_LENGTH = 127;
const PDF_DOC_CHARACTERS = pdfDocEncodingDecode(Uint8Array.from({ length: 256 }, (_, i) => i));
// The two mapping tables of SASLprep (RFC 4013). NFKC already maps the other spaces.
const NON_ASCII_SPACES = /[\u1680\u200b]/g;
const IGNORED_CHARACTERS =
  /[\u034f\u180b-\u180d\ufe00-\ufe0f\u00ad\u1806\u2060\ufeff\u200c\u200d]/g;

/** Returns undefined if `password` has a character that PDFDocEncoding lacks. */
function encodePdfDocPassword(password: string): Uint8Array | undefined {
  const codes = Array.from(password.normalize('NFC'), (character) =>
    PDF_DOC_CHARACTERS.indexOf(character),
  );
  return codes.includes(-1) ? undefined : Uint8Array.from(codes);
}

function encodeUtf8Password(password: string): Uint8Array {
  return new TextEncoder().encode(password).subarray(0, MAX_UTF8_PASSWORD_LENGTH);
}

export function applySaslPrep(password: string): string {
  return password.replace(NON_ASCII_SPACES, ' ').replace(IGNORED_CHARACTERS, '').normalize('NFKC');
}

/**
 * Returns the encoding that the standard prescribes for `revision`, and then plain UTF-8 if that
 * differs, because many producers use it at every revision.
 */
export function encodePassword(password: string, revision: number): Uint8Array[] {
  const standardBytes =
    revision <= 4 ? encodePdfDocPassword(password) : encodeUtf8Password(applySaslPrep(password));
  const utf8Bytes = encodeUtf8Password(password);
  const encodings = [standardBytes ?? utf8Bytes, utf8Bytes].map(decodeLatin1);
  return [...new Set(encodings)].map(encodeLatin1);
}
