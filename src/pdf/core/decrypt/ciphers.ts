import { cbc } from '@noble/ciphers/aes.js';

import type { TimeSlicer } from '../../../utils/TimeSlicer';

/** Yields after each bounded step of the work, and returns the plaintext. */
export type Decryption = Generator<void, Uint8Array>;

export const AES_BLOCK_LENGTH = 16;
// A multiple of the AES block length that takes a few milliseconds without a JIT.
const STEP_LENGTH = 16 * 1024;

/** RC4 is symmetric, so this also encrypts. @noble/ciphers leaves it out as insecure. */
export function* decryptRc4(key: Uint8Array, bytes: Uint8Array): Decryption {
  const applyKeystream = createRc4(key);
  const output = bytes.slice();
  for (let offset = 0; offset < output.length; offset += STEP_LENGTH) {
    applyKeystream(output.subarray(offset, offset + STEP_LENGTH));
    yield;
  }
  return output;
}

function createRc4(key: Uint8Array): (bytes: Uint8Array) => void {
  const state = new Uint8Array(256);
  for (let i = 0; i < 256; i++) state[i] = i;
  for (let i = 0, j = 0, keyLength = key.length; i < 256; i++) {
    const value = state[i]!;
    j = (j + value + key[i % keyLength]!) & 0xff;
    state[i] = state[j]!;
    state[j] = value;
  }
  const cursor = { i: 0, j: 0 };
  return (bytes) => {
    let { i, j } = cursor;
    for (let offset = 0, length = bytes.length; offset < length; offset++) {
      i = (i + 1) & 0xff;
      const first = state[i]!;
      j = (j + first) & 0xff;
      const second = state[j]!;
      state[i] = second;
      state[j] = first;
      bytes[offset]! ^= state[(first + second) & 0xff]!;
    }
    Object.assign(cursor, { i, j });
  };
}

/**
 * `bytes` are an initialization vector and CBC blocks. Like PDF readers, this ignores an
 * incomplete last block and keeps a last block whose padding is invalid.
 */
export function* decryptAes(key: Uint8Array, bytes: Uint8Array): Decryption {
  const length = Math.max(0, bytes.length - (bytes.length % AES_BLOCK_LENGTH) - AES_BLOCK_LENGTH);
  const ciphertext = bytes.subarray(AES_BLOCK_LENGTH, AES_BLOCK_LENGTH + length);
  const output = new Uint8Array(length);
  for (let offset = 0; offset < length; offset += STEP_LENGTH) {
    const previousBlock = bytes.subarray(offset, offset + AES_BLOCK_LENGTH);
    const cipher = cbc(key, previousBlock, { disablePadding: true });
    output.set(cipher.decrypt(ciphertext.subarray(offset, offset + STEP_LENGTH)), offset);
    yield;
  }
  const paddingLength = output[length - 1] ?? 0;
  const isPadded =
    paddingLength <= AES_BLOCK_LENGTH &&
    output.subarray(length - paddingLength).every((byte) => byte === paddingLength);
  return isPadded ? output.subarray(0, length - paddingLength) : output;
}

export function runDecryption(decryption: Decryption): Uint8Array {
  let step = decryption.next();
  while (!step.done) step = decryption.next();
  return step.value;
}

export async function runDecryptionInSlices(
  decryption: Decryption,
  slicer: TimeSlicer,
): Promise<Uint8Array> {
  let step = decryption.next();
  while (!step.done) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    step = decryption.next();
  }
  return step.value;
}
