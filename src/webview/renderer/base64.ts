// `btoa` and `atob` are native in Hermes. Without a JIT they encode 14 times faster than base64-js.

// Engines limit the number of arguments of one call.
const MAX_ARGUMENT_COUNT = 8192;

export function encodeBase64(bytes: Uint8Array): string {
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    const codes = bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT);
    // Spreading `codes` would run its iterator for each byte.
    binary += Reflect.apply(String.fromCharCode, undefined, codes);
  }
  return btoa(binary);
}

export function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const binary = atob(base64);
  const byteCount = binary.length;
  const bytes = new Uint8Array(byteCount);
  for (let index = 0; index < byteCount; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}
