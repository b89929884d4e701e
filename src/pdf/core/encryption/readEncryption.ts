import { PDFBool, PDFName, type PDFDict } from 'pdf-lib/cjs';

import { PdfError } from '../../PdfError';
import { getArray, getDict, getName, getNumber, getStringBytes } from '../pdfObjects';

/** The values of a crypt filter's /CFM. `V2` is RC4. */
const CIPHER_NAMES = ['None', 'V2', 'AESV2', 'AESV3'] as const;
export type CipherName = (typeof CIPHER_NAMES)[number];

/** The parameters of the standard security handler (ISO 32000-2, 7.6.4). */
export interface Encryption {
  revision: number;
  /** In bytes. */
  keyLength: number;
  permissions: number;
  encryptsMetadata: boolean;
  fileId: Uint8Array;
  ownerHash: Uint8Array;
  userHash: Uint8Array;
  ownerEncryptedKey: Uint8Array;
  userEncryptedKey: Uint8Array;
  stringCipher: CipherName;
  streamCipher: CipherName;
  attachmentCipher: CipherName;
  getCipher(cryptFilterName: string | undefined): CipherName;
}

const REVISIONS_BY_VERSION = new Map([
  [1, [2, 3, 4]],
  [2, [2, 3, 4]],
  [4, [4]],
  [5, [5, 6]],
]);

function getKeyLength(dict: PDFDict, version: number): number {
  if (version === 5) return 32;
  if (version === 4) return 16;
  const declaredLength = version === 1 ? 40 : (getNumber(dict, 'Length') ?? 40);
  // /Length is in bits, but some producers give it in bytes.
  const keyLength = declaredLength < 40 ? declaredLength : declaredLength / 8;
  return Math.max(5, Math.min(16, Math.floor(keyLength)));
}

/** The objects that the trailer's /Encrypt and /ID refer to must have been loaded. */
export function readEncryption(trailer: PDFDict): Encryption {
  const dict = getDict(trailer, 'Encrypt');
  if (!dict) throw new PdfError('unreadable', { reason: 'no encryption dictionary' });
  const version = getNumber(dict, 'V') ?? 1;
  const revision = getNumber(dict, 'R') ?? 0;
  const isSupportedRevision = REVISIONS_BY_VERSION.get(version)?.includes(revision);
  if (getName(dict, 'Filter') !== 'Standard' || !isSupportedRevision) {
    throw new PdfError('unsupportedEncryption');
  }

  function getBytes(key: string, minLength: number): Uint8Array {
    const bytes = getStringBytes(dict?.lookup(PDFName.of(key))) ?? new Uint8Array(0);
    if (bytes.length < minLength) {
      throw new PdfError('unreadable', { reason: `/${key} is shorter than ${minLength} bytes` });
    }
    return bytes;
  }

  function getCipher(cryptFilterName = 'Identity'): CipherName {
    if (version < 4) return 'V2';
    if (cryptFilterName === 'Identity') return 'None';
    const cryptFilter = getDict(getDict(dict, 'CF'), cryptFilterName);
    const method = cryptFilter && (getName(cryptFilter, 'CFM') ?? 'None');
    const cipher = CIPHER_NAMES.find((name) => name === method);
    if (!cipher) throw new PdfError('unsupportedEncryption');
    return cipher;
  }

  const isAes256 = version === 5;
  return {
    revision,
    keyLength: getKeyLength(dict, version),
    permissions: getNumber(dict, 'P') ?? 0,
    encryptsMetadata: version < 4 || dict.lookup(PDFName.of('EncryptMetadata')) !== PDFBool.False,
    fileId: getStringBytes(getArray(trailer, 'ID')?.lookup(0)) ?? new Uint8Array(0),
    ownerHash: getBytes('O', isAes256 ? 48 : 32),
    userHash: getBytes('U', isAes256 ? 48 : 16),
    ownerEncryptedKey: getBytes('OE', isAes256 ? 32 : 0),
    userEncryptedKey: getBytes('UE', isAes256 ? 32 : 0),
    stringCipher: getCipher(getName(dict, 'StrF')),
    streamCipher: getCipher(getName(dict, 'StmF')),
    attachmentCipher: getCipher(getName(dict, 'EFF') ?? getName(dict, 'StmF')),
    getCipher,
  };
}
