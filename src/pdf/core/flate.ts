import { deflate, Inflate } from 'pako';

import { concatBytes } from '../../utils/byteStreams';
import { PdfError } from '../PdfError';
import { checkDecodedLength } from './limits';

const ZLIB_HEADER_LENGTH = 2;
const MIN_CHUNK_LENGTH = 1024;
const MAX_CHUNK_LENGTH = 256 * 1024;
const TYPICAL_RATIO = 8;
// The default level takes twice as long for a seventh less output. A low `memLevel` shrinks the
// hash table that is cleared for each stream.
const FAST_OPTIONS = { level: 2, memLevel: 5 } as const;
const SMALL_OPTIONS = { level: 9 } as const;
// Level 9 can take a second for each megabyte.
const MAX_THOROUGH_LENGTH = 2 * 1024 * 1024;

/** Like PDF readers, ignores the zlib checksum and accepts data that lacks its final block. */
export function inflateBytes(bytes: Uint8Array): Uint8Array {
  const chunks: Uint8Array[] = [];
  let decodedLength = 0;
  // Most streams are small, and allocating the default chunk for each would take longer.
  const chunkSize = Math.min(MAX_CHUNK_LENGTH, MIN_CHUNK_LENGTH + TYPICAL_RATIO * bytes.length);
  const inflater = new Inflate({ raw: true, chunkSize });
  inflater.onData = (chunk) => {
    decodedLength += chunk.length;
    checkDecodedLength(decodedLength);
    chunks.push(chunk as Uint8Array);
  };
  if (bytes.length > ZLIB_HEADER_LENGTH) inflater.push(bytes.subarray(ZLIB_HEADER_LENGTH), true);
  if (inflater.err) throw new PdfError('unreadable', { reason: inflater.msg });
  return concatBytes(chunks);
}

export function deflateBytes(bytes: Uint8Array): Uint8Array {
  return deflate(bytes, FAST_OPTIONS);
}

export function deflateThoroughly(bytes: Uint8Array): Uint8Array {
  return deflate(bytes, bytes.length <= MAX_THOROUGH_LENGTH ? SMALL_OPTIONS : undefined);
}
