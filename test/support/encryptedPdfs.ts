import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const USER_PASSWORD = 'pässwört €';
export const OWNER_PASSWORD = 'owner';

/** The files that need `USER_PASSWORD` or `OWNER_PASSWORD`. */
export const LOCKED_PDF_NAMES = [
  'r2-rc4-40',
  'r3-rc4-128-object-streams',
  'r4-aes-128',
  'r4-rc4-128-cleartext-metadata',
  'r5-aes-256',
  'r6-aes-256-linearized',
] as const;

type EncryptedPdfName = (typeof LOCKED_PDF_NAMES)[number] | 'owner-password-only' | 'utf8-password';

/** Each has the three pages of `TAGGED_REPORT`. fixtures/encrypted/README.md says what else. */
export function readEncryptedPdf(name: EncryptedPdfName): Uint8Array {
  return new Uint8Array(readFileSync(join(__dirname, '../fixtures/encrypted', `${name}.pdf`)));
}
