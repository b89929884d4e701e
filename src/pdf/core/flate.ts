import { deflate, Inflate } from 'pako';

import { concatBytes } from '../../utils/byteStreams';
import { PdfError } from '../PdfError';
import { checkDecodedLength } from './limits';

const ZLIB_HEADER_LENGTH = 2;
// The default level takes twice as long for a seventh less output. A low `memLevel` shrinks the
// hash table that is cleared for each stream.
const DEFLATE_OPTIONS = { level: 2, memLevel: 5 } as const;

/** Like PDF readers, ignores the zlib checksum and accepts data that lacks its final block. */
export function inflateBytes(bytes: Uint8Array): Uint8Array {
  const chunks: Uint8Array[] = [];
  let decodedLength = 0;
  const inflater = new Inflate({ raw: true });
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
  return deflate(bytes, DEFLATE_OPTIONS);
}
