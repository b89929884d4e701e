// `btoa` and `atob` are native in Hermes. Without a JIT they encode 14 times faster than base64-js.

import { decodeLatin1 } from './latin1';

export function encodeBase64(bytes: Uint8Array): string {
  return btoa(decodeLatin1(bytes));
}

export function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const binary = atob(base64);
  const byteCount = binary.length;
  const bytes = new Uint8Array(byteCount);
  for (let index = 0; index < byteCount; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}
