import { Inflate } from 'pako';

import { updateCrc32 } from '../../utils/crc32';
import { TransferError } from '../TransferError';
import { readView, type ZipEntryHeader, type ZipInput } from './zipDirectory';

const LOCAL_HEADER_LENGTH = 30;
const METHOD_STORED = 0;
const METHOD_DEFLATED = 8;
const CHUNK_LENGTH = 16 * 1024;

async function readCompressedData(
  { source }: ZipInput,
  header: ZipEntryHeader,
): Promise<Uint8Array> {
  const { localHeaderOffset, compressedSize } = header;
  const localHeader = await readView(source, localHeaderOffset, LOCAL_HEADER_LENGTH);
  const variableLength = localHeader.getUint16(26, true) + localHeader.getUint16(28, true);
  const dataOffset = localHeaderOffset + LOCAL_HEADER_LENGTH + variableLength;
  const { buffer, byteOffset } = await readView(source, dataOffset, compressedSize);
  return new Uint8Array(buffer, byteOffset, compressedSize);
}

/** Resolves with the verified content. Rejects with a RangeError if it lies outside the archive. */
export async function readZipEntry(input: ZipInput, header: ZipEntryHeader): Promise<Uint8Array> {
  const { name, slicer } = input;
  if (header.isEncrypted) throw new TransferError('zipEncrypted', { name });
  if (header.method !== METHOD_STORED && header.method !== METHOD_DEFLATED) {
    throw new TransferError('zipMethodUnsupported', { name });
  }

  const content = new Uint8Array(header.size);
  let contentLength = 0;
  let crc = 0;
  function appendContent(chunk: Uint8Array): void {
    if (contentLength + chunk.length > header.size) throw new TransferError('zipDamaged', { name });
    content.set(chunk, contentLength);
    contentLength += chunk.length;
    crc = updateCrc32(crc, chunk);
  }
  const inflater = header.method === METHOD_DEFLATED ? new Inflate({ raw: true }) : null;
  if (inflater) inflater.onData = appendContent;

  const data = await readCompressedData(input, header);
  for (let offset = 0; offset < data.length; offset += CHUNK_LENGTH) {
    const chunk = data.subarray(offset, offset + CHUNK_LENGTH);
    if (inflater) inflater.push(chunk, offset + CHUNK_LENGTH >= data.length);
    else appendContent(chunk);
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  if (contentLength !== header.size || crc !== header.crc) {
    throw new TransferError('zipDamaged', { name });
  }
  return content;
}
