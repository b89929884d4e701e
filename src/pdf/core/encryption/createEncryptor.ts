import { ecb } from '@noble/ciphers/aes.js';
import { bytesToHex, randomBytes } from '@noble/ciphers/utils.js';

import { concatBytes } from '../../../utils/byteStreams';
import { encodeLatin1 } from '../../../utils/latin1';
import { createKeyCipher, encryptAes } from './ciphers';
import { computeSha2Hash, SALT_LENGTH } from './deriveKey';
import { encodePassword } from './encodePassword';
import type { PdfLock } from './pdfLock';

// The algorithm numbers are those of ISO 32000-2, 7.6.4.

export interface Encryptor {
  /** The serialized encryption dictionary. */
  dictText: string;
  encryptBytes(bytes: Uint8Array): Uint8Array;
}

/** /U and /UE, or /O and /OE. */
interface PasswordEntries {
  hash: Uint8Array;
  encryptedKey: Uint8Array;
}

const REVISION = 6;
const KEY_LENGTH = 32;
const HANDLER_ENTRIES =
  `/Filter/Standard/V 5/R ${REVISION}/Length 256/StmF/StdCF/StrF/StdCF` +
  '/CF<</StdCF<</AuthEvent/DocOpen/CFM/AESV3/Length 32>>>>';

/** Algorithm 8, and with `userHash`, algorithm 9. */
function createPasswordEntries(
  fileKey: Uint8Array,
  password: Uint8Array,
  userHash: Uint8Array = new Uint8Array(0),
): PasswordEntries {
  const validationSalt = randomBytes(SALT_LENGTH);
  const keySalt = randomBytes(SALT_LENGTH);
  const validationHash = computeSha2Hash(REVISION, password, validationSalt, userHash);
  const intermediateKey = computeSha2Hash(REVISION, password, keySalt, userHash);
  return {
    hash: concatBytes([validationHash, validationSalt, keySalt]),
    encryptedKey: createKeyCipher(intermediateKey).encrypt(fileKey),
  };
}

/** Equivalent to the entries of a random password, without the time that its hashes take. */
function createUnmatchableEntries(): PasswordEntries {
  return { hash: randomBytes(KEY_LENGTH + 2 * SALT_LENGTH), encryptedKey: randomBytes(KEY_LENGTH) };
}

/** Algorithm 10. The `T` says that metadata is encrypted. */
function encryptPermissions(fileKey: Uint8Array, permissions: number): Uint8Array {
  const block = concatBytes([new Uint8Array(8).fill(0xff), encodeLatin1('Tadb'), randomBytes(4)]);
  new DataView(block.buffer).setInt32(0, permissions, true);
  return ecb(fileKey, { disablePadding: true }).encrypt(block);
}

/** Sets up AES-256 at revision 6 with a new random key. */
export function createEncryptor({ password, permissions, isOwnerPassword }: PdfLock): Encryptor {
  const fileKey = randomBytes(KEY_LENGTH);
  // Many readers skip SASLprep. Where it changes the password, the owner's entries accept theirs.
  const encodings = encodePassword(password, REVISION);
  const user = createPasswordEntries(fileKey, encodings[0]!);
  const owner = isOwnerPassword
    ? createPasswordEntries(fileKey, encodings.at(-1)!, user.hash)
    : createUnmatchableEntries();
  const strings = {
    U: user.hash,
    UE: user.encryptedKey,
    O: owner.hash,
    OE: owner.encryptedKey,
    Perms: encryptPermissions(fileKey, permissions),
  };
  const stringEntries = Object.entries(strings).map(
    ([key, bytes]) => `/${key}<${bytesToHex(bytes)}>`,
  );
  return {
    dictText: `<<${HANDLER_ENTRIES}/P ${permissions}${stringEntries.join('')}>>`,
    encryptBytes: (bytes) => encryptAes(fileKey, bytes),
  };
}
