// Well below the engines' limits on the number of call arguments.
const DECODE_CHUNK_LENGTH = 8192;
const textEncoder = new TextEncoder();

/** Returns a string with one character for each byte. Expo's TextDecoder supports only UTF-8. */
export function decodeLatin1(bytes: Uint8Array): string {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_LENGTH) {
    const chunk = bytes.subarray(offset, offset + DECODE_CHUNK_LENGTH);
    text += Reflect.apply(String.fromCharCode, undefined, chunk);
  }
  return text;
}

/** Returns one byte for each character of `text`, whose code units must be below 256. */
export function encodeLatin1(text: string): Uint8Array {
  // The native encoder is many times faster than a loop, and gives the same bytes for ASCII.
  const utf8Bytes = textEncoder.encode(text);
  if (utf8Bytes.length === text.length) return utf8Bytes;
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}
