import { PDFName } from 'pdf-lib/cjs';

import { decodeLatin1 } from '../../../utils/latin1';

const CACHE_SIZE = 1024;

/** By a hash of the text. A file repeats a few names, which then need no string to be built. */
const recentNames = new Array<{ text: string; name: PDFName } | undefined>(CACHE_SIZE);

export function matchesText(bytes: Uint8Array, start: number, text: string): boolean {
  for (let index = 0; index < text.length; index++) {
    if (bytes[start + index] !== text.charCodeAt(index)) return false;
  }
  return true;
}

/** Returns the name that is spelled from `start` to `end`, without its slash. */
export function internName(bytes: Uint8Array, start: number, end: number): PDFName {
  let hash = 0;
  for (let offset = start; offset < end; offset++) hash = (hash * 31 + bytes[offset]!) % CACHE_SIZE;
  let cached = recentNames[hash];
  if (cached?.text.length !== end - start || !matchesText(bytes, start, cached.text)) {
    const text = decodeLatin1(bytes.subarray(start, end));
    cached = { text, name: PDFName.of(text) };
    recentNames[hash] = cached;
  }
  return cached.name;
}
