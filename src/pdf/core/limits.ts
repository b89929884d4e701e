import { PdfError } from '../PdfError';

const MAX_NESTING_DEPTH = 512;
const MAX_DECODED_MEGABYTES = 32;

export function checkNestingDepth(depth: number): void {
  if (depth > MAX_NESTING_DEPTH) {
    throw new PdfError('nestingTooDeep', { maxDepth: MAX_NESTING_DEPTH });
  }
}

export function checkDecodedLength(byteCount: number): void {
  if (byteCount > MAX_DECODED_MEGABYTES * 1024 * 1024) {
    throw new PdfError('streamTooLarge', { maxMegabytes: MAX_DECODED_MEGABYTES });
  }
}
