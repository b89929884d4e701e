import { sha256 } from '@noble/hashes/sha2.js';
import type { PDFRef, PDFStream } from 'pdf-lib/cjs';

import { decodeLatin1 } from '../../utils/latin1';
import { getStreamData, getStreamLength, readStreamBytes } from '../core/InputStream';

interface IndexedStream {
  ref: PDFRef;
  stream: PDFStream;
}

const SAMPLE_LENGTH = 64;

async function readSample(stream: PDFStream): Promise<string> {
  const data = await getStreamData(stream);
  const length = Math.min(SAMPLE_LENGTH, data.length);
  const start = Math.floor((data.length - length) / 2);
  return decodeLatin1(
    'source' in data
      ? await data.source.read(data.offset + start, length)
      : data.subarray(start, start + length),
  );
}

async function computeDigest(stream: PDFStream): Promise<string> {
  return decodeLatin1(sha256(await readStreamBytes(stream)));
}

/** Finds equal streams. One is read only once another has the same dictionary and length. */
export class StreamIndex {
  /** Null where several streams share the key, and so are listed under longer ones. */
  private readonly streamsByKey = new Map<string, IndexedStream | null>();

  /** Resolves with the first stream that was added with the same `dictKey` and data. */
  async addStream(ref: PDFRef, stream: PDFStream, dictKey: string): Promise<PDFRef> {
    const { streamsByKey } = this;
    let key = `${dictKey} ${getStreamLength(stream)}`;
    for (const readFingerprint of [readSample, computeDigest]) {
      const other = streamsByKey.get(key);
      if (other === undefined) break;
      if (other) streamsByKey.set(`${key} ${await readFingerprint(other.stream)}`, other);
      streamsByKey.set(key, null);
      key = `${key} ${await readFingerprint(stream)}`;
    }
    const first = streamsByKey.get(key) ?? { ref, stream };
    streamsByKey.set(key, first);
    return first.ref;
  }
}
