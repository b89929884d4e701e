import { Deflate, Inflate } from 'pako';

import { concatBytes } from '../../utils/byteStreams';
import type { TimeSlicer } from '../../utils/TimeSlicer';
import { PdfError } from '../PdfError';
import { checkDecodedLength } from './limits';

const ZLIB_HEADER_LENGTH = 2;
// Deflate expands by up to 1,032 times, so one step produces at most about 256 KB.
const INFLATE_STEP_LENGTH = 256;
// About 5 ms without a JIT.
const DEFLATE_STEP_LENGTH = 4 * 1024;
// The default level takes twice as long for a seventh less output. A low `memLevel` shrinks the
// hash table that is cleared for each stream.
const DEFLATE_OPTIONS = { level: 2, memLevel: 5 } as const;

/** Like PDF readers, ignores the zlib checksum and accepts data that lacks its final block. */
export async function inflateBytes(bytes: Uint8Array, slicer: TimeSlicer): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let decodedLength = 0;
  const inflater = new Inflate({ raw: true });
  inflater.onData = (chunk) => {
    decodedLength += chunk.length;
    checkDecodedLength(decodedLength);
    chunks.push(chunk as Uint8Array);
  };
  for (let offset = ZLIB_HEADER_LENGTH; offset < bytes.length; offset += INFLATE_STEP_LENGTH) {
    const end = offset + INFLATE_STEP_LENGTH;
    if (!inflater.push(bytes.subarray(offset, end), end >= bytes.length)) break;
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  if (inflater.err) throw new PdfError('unreadable', { reason: inflater.msg });
  return concatBytes(chunks);
}

export async function deflateBytes(bytes: Uint8Array, slicer: TimeSlicer): Promise<Uint8Array> {
  const deflater = new Deflate(DEFLATE_OPTIONS);
  for (let offset = 0; offset < bytes.length; offset += DEFLATE_STEP_LENGTH) {
    deflater.push(bytes.subarray(offset, offset + DEFLATE_STEP_LENGTH), false);
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  deflater.push(new Uint8Array(0), true);
  return deflater.result as Uint8Array;
}
