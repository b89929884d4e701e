import { cbc } from '@noble/ciphers/aes.js';
import { equalBytes, hexToBytes } from '@noble/ciphers/utils.js';
import { md5 } from '@noble/hashes/legacy.js';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js';

import { concatBytes } from '../../../utils/byteStreams';
import { PdfError } from '../../PdfError';
import { createKeyCipher, decryptRc4 } from './ciphers';
import { encodePassword } from './encodePassword';
import type { Encryption } from './readEncryption';

// The algorithm numbers and their constants are those of ISO 32000-2, 7.6.4.

const PASSWORD_PADDING = hexToBytes(
  '28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a',
);
export const SALT_LENGTH = 8;
const EMPTY_BYTES = new Uint8Array(0);
const ROUND_HASHES = [sha256, sha384, sha512];

function padPassword(password: Uint8Array): Uint8Array {
  return concatBytes([password, PASSWORD_PADDING]).subarray(0, PASSWORD_PADDING.length);
}

/** Each round XORs a keystream, so the same rounds both encrypt and decrypt. */
function applyRc4Rounds(key: Uint8Array, bytes: Uint8Array, revision: number): Uint8Array {
  const roundCount = revision >= 3 ? 20 : 1;
  let output = bytes;
  for (let round = 0; round < roundCount; round++) {
    const roundKey = key.map((byte) => byte ^ round);
    output = decryptRc4(roundKey, output);
  }
  return output;
}

function computeMd5Key(
  { revision, keyLength }: Encryption,
  input: Uint8Array,
  rehashedLength: number,
): Uint8Array {
  const roundCount = revision >= 3 ? 50 : 0;
  let hash = md5(input);
  for (let round = 0; round < roundCount; round++) hash = md5(hash.subarray(0, rehashedLength));
  return hash.slice(0, keyLength);
}

/** Algorithms 2 and 6. */
function deriveMd5UserKey(encryption: Encryption, password: Uint8Array): Uint8Array | undefined {
  const { revision, keyLength, fileId, ownerHash, userHash, permissions } = encryption;
  const input = concatBytes([
    padPassword(password),
    ownerHash.subarray(0, 32),
    Uint8Array.of(permissions, permissions >> 8, permissions >> 16, permissions >> 24),
    fileId,
    encryption.encryptsMetadata ? EMPTY_BYTES : Uint8Array.of(0xff, 0xff, 0xff, 0xff),
  ]);
  const key = computeMd5Key(encryption, input, keyLength);
  const plaintext = revision >= 3 ? md5(concatBytes([PASSWORD_PADDING, fileId])) : PASSWORD_PADDING;
  const hash = applyRc4Rounds(key, plaintext, revision);
  return equalBytes(hash.subarray(0, 16), userHash.subarray(0, 16)) ? key : undefined;
}

/** Algorithm 7: the owner password decrypts the user password. */
function deriveMd5OwnerKey(encryption: Encryption, password: Uint8Array): Uint8Array | undefined {
  const { revision, keyLength, ownerHash } = encryption;
  // The standard rehashes all 16 bytes, but some producers rehash only `keyLength` of them.
  for (const rehashedLength of new Set([16, keyLength])) {
    const ownerKey = computeMd5Key(encryption, padPassword(password), rehashedLength);
    const userPassword = applyRc4Rounds(ownerKey, ownerHash.subarray(0, 32), revision);
    const key = deriveMd5UserKey(encryption, userPassword);
    if (key) return key;
  }
  return undefined;
}

/** Algorithm 2.B. Revision 5 uses only its first hash. */
export function computeSha2Hash(
  revision: number,
  password: Uint8Array,
  salt: Uint8Array,
  userHash: Uint8Array,
): Uint8Array {
  let hash = sha256(concatBytes([password, salt, userHash]));
  if (revision === 5) return hash;
  for (let round = 0, lastByte = 0; round < 64 || lastByte > round - 32; round++) {
    const block = concatBytes([password, hash, userHash]);
    const cipher = cbc(hash.subarray(0, 16), hash.subarray(16, 32), { disablePadding: true });
    const encrypted = cipher.encrypt(concatBytes(new Array<Uint8Array>(64).fill(block)));
    const byteSum = encrypted.subarray(0, 16).reduce((sum, byte) => sum + byte, 0);
    hash = ROUND_HASHES[byteSum % 3]!(encrypted);
    lastByte = encrypted[encrypted.length - 1]!;
  }
  return hash.subarray(0, 32);
}

type Role = 'user' | 'owner';

/** /U and /O each hold a hash, a validation salt and a key salt. */
function hashWithStoredSalt(
  encryption: Encryption,
  role: Role,
  password: Uint8Array,
  saltOffset: number,
): Uint8Array {
  const salt = encryption[`${role}Hash`].subarray(saltOffset, saltOffset + SALT_LENGTH);
  const userHash = role === 'owner' ? encryption.userHash.subarray(0, 48) : EMPTY_BYTES;
  return computeSha2Hash(encryption.revision, password, salt, userHash);
}

/** Algorithms 11 and 12. */
function matchesSha2Hash(encryption: Encryption, role: Role, password: Uint8Array): boolean {
  const hash = hashWithStoredSalt(encryption, role, password, 32);
  return equalBytes(hash, encryption[`${role}Hash`].subarray(0, 32));
}

/** Algorithm 2.A. */
function deriveSha2Key(
  encryption: Encryption,
  role: Role,
  password: Uint8Array,
): Uint8Array | undefined {
  if (!matchesSha2Hash(encryption, role, password)) return undefined;
  const cipher = createKeyCipher(hashWithStoredSalt(encryption, role, password, 40));
  return cipher.decrypt(encryption[`${role}EncryptedKey`].subarray(0, 32));
}

/** Returns the file encryption key, given the user password or the owner password. */
export function deriveKey(encryption: Encryption, password: string): Uint8Array {
  for (const bytes of encodePassword(password, encryption.revision)) {
    const usesMd5 = encryption.revision <= 4;
    const userKey = usesMd5
      ? deriveMd5UserKey(encryption, bytes)
      : deriveSha2Key(encryption, 'user', bytes);
    if (userKey) return userKey;
    // An empty owner password means that none was set.
    if (password === '') throw new PdfError('passwordRequired');
    const ownerKey = usesMd5
      ? deriveMd5OwnerKey(encryption, bytes)
      : deriveSha2Key(encryption, 'owner', bytes);
    if (ownerKey) return ownerKey;
  }
  throw new PdfError('incorrectPassword');
}

export function isOwnerPassword(encryption: Encryption, password: string): boolean {
  return encodePassword(password, encryption.revision).some((bytes) =>
    encryption.revision <= 4
      ? deriveMd5OwnerKey(encryption, bytes)
      : matchesSha2Hash(encryption, 'owner', bytes),
  );
}
