import { cbc } from '@noble/ciphers/aes.js';
import { randomBytes } from '@noble/ciphers/utils.js';

const AES_BLOCK_LENGTH = 16;

/** RC4 is symmetric, so this also encrypts. @noble/ciphers leaves it out as insecure. */
export function decryptRc4(key: Uint8Array, bytes: Uint8Array): Uint8Array {
  const state = new Uint8Array(256);
  for (let i = 0; i < 256; i++) state[i] = i;
  for (let i = 0, j = 0, keyLength = key.length; i < 256; i++) {
    const value = state[i]!;
    j = (j + value + key[i % keyLength]!) & 0xff;
    state[i] = state[j]!;
    state[j] = value;
  }
  const output = new Uint8Array(bytes.length);
  for (let offset = 0, i = 0, j = 0; offset < bytes.length; offset++) {
    i = (i + 1) & 0xff;
    const first = state[i]!;
    j = (j + first) & 0xff;
    const second = state[j]!;
    state[i] = second;
    state[j] = first;
    output[offset] = bytes[offset]! ^ state[(first + second) & 0xff]!;
  }
  return output;
}

/**
 * `bytes` are an initialization vector and CBC blocks. Like PDF readers, this ignores an
 * incomplete last block and keeps a last block whose padding is invalid.
 */
export function decryptAes(key: Uint8Array, bytes: Uint8Array): Uint8Array {
  const length = Math.max(0, bytes.length - (bytes.length % AES_BLOCK_LENGTH) - AES_BLOCK_LENGTH);
  if (length === 0) return new Uint8Array(0);
  const cipher = cbc(key, bytes.subarray(0, AES_BLOCK_LENGTH), { disablePadding: true });
  const output = cipher.decrypt(bytes.subarray(AES_BLOCK_LENGTH, AES_BLOCK_LENGTH + length));
  const paddingLength = output[length - 1] ?? 0;
  const isPadded =
    paddingLength <= AES_BLOCK_LENGTH &&
    output.subarray(length - paddingLength).every((byte) => byte === paddingLength);
  return isPadded ? output.subarray(0, length - paddingLength) : output;
}

/** Returns a random initialization vector and the padded CBC blocks. */
export function encryptAes(key: Uint8Array, bytes: Uint8Array): Uint8Array {
  const paddedLength = bytes.length - (bytes.length % AES_BLOCK_LENGTH) + AES_BLOCK_LENGTH;
  const output = new Uint8Array(AES_BLOCK_LENGTH + paddedLength);
  const initializationVector = randomBytes(AES_BLOCK_LENGTH);
  output.set(initializationVector);
  cbc(key, initializationVector).encrypt(bytes, output.subarray(AES_BLOCK_LENGTH));
  return output;
}

/** The cipher of /UE and /OE, which hold the file encryption key. */
export function createKeyCipher(intermediateKey: Uint8Array): ReturnType<typeof cbc> {
  return cbc(intermediateKey, new Uint8Array(AES_BLOCK_LENGTH), { disablePadding: true });
}
