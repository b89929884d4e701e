import { Inflate } from 'pako';

import type { ByteSink } from '../../utils/byteStreams';
import { updateCrc32 } from '../../utils/crc32';
import { TransferError } from '../TransferError';
import { readView, type ZipEntryHeader, type ZipInput } from './zipDirectory';

const LOCAL_HEADER_LENGTH = 30;
const METHOD_STORED = 0;
const METHOD_DEFLATED = 8;
const STORED_CHUNK_LENGTH = 256 * 1024;
// A chunk can inflate to a thousand times its length.
const DEFLATED_CHUNK_LENGTH = 16 * 1024;
const MIN_WINDOW_BITS = 8;
const MAX_WINDOW_BITS = 15;

/** Allocates no more than `size` needs, since an archive can have thousands of small entries. */
function createInflater(size: number): Inflate {
  const sizeBits = Math.ceil(Math.log2(size + 1));
  return new Inflate({
    raw: true,
    chunkSize: Math.min(size + 1, STORED_CHUNK_LENGTH),
    windowBits: Math.min(Math.max(sizeBits, MIN_WINDOW_BITS), MAX_WINDOW_BITS),
  });
}

async function findDataOffset({ source }: ZipInput, header: ZipEntryHeader): Promise<number> {
  const localHeader = await readView(source, header.localHeaderOffset, LOCAL_HEADER_LENGTH);
  const variableLength = localHeader.getUint16(26, true) + localHeader.getUint16(28, true);
  return header.localHeaderOffset + LOCAL_HEADER_LENGTH + variableLength;
}

/**
 * Writes the content to `sink` in chunks that `sink` may keep, and then verifies it. Rejects with a
 * RangeError if it lies outside the archive.
 */
export async function copyZipEntry(
  input: ZipInput,
  header: ZipEntryHeader,
  sink: ByteSink,
): Promise<void> {
  const { name, source, slicer } = input;
  const { method, size, compressedSize } = header;
  if (header.isEncrypted) throw new TransferError('zipEncrypted', { name });
  if (method !== METHOD_STORED && method !== METHOD_DEFLATED) {
    throw new TransferError('zipMethodUnsupported', { name });
  }

  const contentChunks: Uint8Array[] = [];
  const inflater = method === METHOD_DEFLATED ? createInflater(size) : null;
  if (inflater) inflater.onData = (chunk: Uint8Array) => contentChunks.push(chunk);
  const chunkLength = inflater ? DEFLATED_CHUNK_LENGTH : STORED_CHUNK_LENGTH;
  const dataOffset = await findDataOffset(input, header);
  let contentLength = 0;
  let crc = 0;

  for (let start = 0; start < compressedSize; start += chunkLength) {
    const length = Math.min(chunkLength, compressedSize - start);
    const { buffer, byteOffset } = await readView(source, dataOffset + start, length);
    const data = new Uint8Array(buffer, byteOffset, length);
    if (inflater) inflater.push(data, start + length === compressedSize);
    else contentChunks.push(data);
    for (const chunk of contentChunks.splice(0)) {
      contentLength += chunk.length;
      if (contentLength > size) throw new TransferError('zipDamaged', { name });
      crc = updateCrc32(crc, chunk);
      await sink.write(chunk);
      if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    }
  }
  if (contentLength !== size || crc !== header.crc) throw new TransferError('zipDamaged', { name });
}
