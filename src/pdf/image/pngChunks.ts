import { concatBytes } from '../../utils/byteStreams';
import { updateCrc32 } from '../../utils/crc32';
import { decodeLatin1, encodeLatin1 } from '../../utils/latin1';
import { hasSignature } from './hasSignature';

interface PngChunk {
  type: string;
  /** A view of the whole chunk, from its length to its checksum. */
  bytes: Uint8Array;
  data: Uint8Array;
}

const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
const CHUNK_OVERHEAD_BYTES = 12;

export function isPng(file: Uint8Array): boolean {
  return hasSignature(file, PNG_SIGNATURE);
}

/** Returns the chunks up to IEND, or undefined if the file ends before that. */
export function readPngChunks(file: Uint8Array): PngChunk[] | undefined {
  const view = new DataView(file.buffer, file.byteOffset, file.length);
  const chunks: PngChunk[] = [];
  let start = PNG_SIGNATURE.length;
  while (start + CHUNK_OVERHEAD_BYTES <= file.length) {
    const end = start + CHUNK_OVERHEAD_BYTES + view.getUint32(start);
    const type = decodeLatin1(file.subarray(start + 4, start + 8));
    chunks.push({
      type,
      bytes: file.subarray(start, end),
      data: file.subarray(start + 8, end - 4),
    });
    if (type === 'IEND') return chunks;
    start = end;
  }
  return undefined;
}

export function hasValidChecksum({ bytes }: PngChunk): boolean {
  const expectedCrc = new DataView(bytes.buffer, bytes.byteOffset).getUint32(bytes.length - 4);
  return updateCrc32(0, bytes.subarray(4, -4)) === expectedCrc;
}

export function createPngChunk(type: string, data: Uint8Array): Uint8Array {
  const bytes = concatBytes([new Uint8Array(4), encodeLatin1(type), data, new Uint8Array(4)]);
  const view = new DataView(bytes.buffer);
  view.setUint32(0, data.length);
  view.setUint32(bytes.length - 4, updateCrc32(0, bytes.subarray(4, -4)));
  return bytes;
}

export function joinPngChunks(chunks: readonly Uint8Array[]): Uint8Array {
  return concatBytes([encodeLatin1(PNG_SIGNATURE), ...chunks]);
}
