import { PDFStream, type PDFContext, type PDFDict } from 'pdf-lib/cjs';

import { concatBytes, type ByteRange } from '../../utils/byteStreams';
import { getNumber } from './pdfObjects';

/** A stream's bytes, or the range of an input file that holds them as they are. */
export type StreamData = Uint8Array | ByteRange;

type ReadBytes = () => Promise<Uint8Array>;

/** A stream whose bytes stay in the input file until they are needed. */
export class InputStream extends PDFStream {
  readonly data: StreamData | ReadBytes;

  constructor(dict: PDFDict, data: StreamData | ReadBytes) {
    super(dict);
    this.data = data;
  }

  override clone(context?: PDFContext): InputStream {
    return new InputStream(this.dict.clone(context), this.data);
  }
}

/** Reads nothing, so the length of an encrypted stream is that of its ciphertext. */
export function getStreamLength(stream: PDFStream): number {
  if (!(stream instanceof InputStream)) return stream.getContentsSize();
  return typeof stream.data === 'function'
    ? (getNumber(stream.dict, 'Length') ?? 0)
    : stream.data.length;
}

/** A stream that is written as `parts`, so that ranges of an input need not be read. */
export class SplicedStream extends InputStream {
  readonly parts: readonly StreamData[];

  constructor(dict: PDFDict, parts: readonly StreamData[]) {
    super(dict, async () => concatBytes(await Promise.all(parts.map(readStreamData))));
    this.parts = parts;
  }
}

/** Like `readStreamBytes`, but leaves bytes that need no decryption in their file. */
export async function getStreamData(stream: PDFStream): Promise<StreamData> {
  if (!(stream instanceof InputStream)) return stream.getContents();
  return typeof stream.data === 'function' ? stream.data() : stream.data;
}

export async function getStreamParts(stream: PDFStream): Promise<readonly StreamData[]> {
  return stream instanceof SplicedStream ? stream.parts : [await getStreamData(stream)];
}

async function readStreamData(data: StreamData): Promise<Uint8Array> {
  return 'source' in data ? data.source.read(data.offset, data.length) : data;
}

/** Resolves with the decrypted but still filtered bytes, which the caller must not modify. */
export async function readStreamBytes(stream: PDFStream): Promise<Uint8Array> {
  return readStreamData(await getStreamData(stream));
}
