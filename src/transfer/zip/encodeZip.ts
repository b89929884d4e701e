// JSZip is no use for a backup: it holds each entry whole in memory, and writes no ZIP64 records.
import { concatBytes, type ByteSource } from '../../utils/byteStreams';
import { updateCrc32 } from '../../utils/crc32';
import { requireValue } from '../../utils/requireValue';
import { createProgressMeter, type SlicedContext } from '../transferContext';
import {
  encodeCentralHeader,
  encodeEndRecords,
  encodeLocalHeader,
  type StoredEntry,
} from './zipRecords';

export interface ArchiveEntry {
  /** Unique within the archive, with `/` between directories. */
  path: string;
  modifiedAt: string;
  /** The size of a file, or an estimate for text, for the progress. */
  weight: number;
  /** A file, or a function that is called once for the entry's text. */
  content: ByteSource | (() => string);
}

type FinishWork = (weight: number) => Promise<void>;

// A file is read once for its checksum and once to copy it.
const READ_COUNT = 2;
// Without a JIT, the checksum of a chunk takes about 20 ms.
const CHUNK_LENGTH = 256 * 1024;

/** Collects small parts into chunks, since each write is a native call or a message. */
class ChunkBuffer {
  /** The number of bytes appended so far. */
  offset = 0;
  private parts: Uint8Array[] = [];
  private takenOffset = 0;

  appendBytes(bytes: Uint8Array): void {
    this.parts.push(bytes);
    this.offset += bytes.length;
  }

  isFull(): boolean {
    return this.offset - this.takenOffset >= CHUNK_LENGTH;
  }

  takeChunk(): Uint8Array {
    this.takenOffset = this.offset;
    return concatBytes(this.parts.splice(0));
  }
}

async function* readChunks(source: ByteSource, finishWork: FinishWork): AsyncGenerator<Uint8Array> {
  for (let offset = 0; offset < source.size; offset += CHUNK_LENGTH) {
    const chunk = await source.read(offset, CHUNK_LENGTH);
    yield chunk;
    await finishWork(chunk.length / READ_COUNT);
  }
}

async function* generateChunks(
  entries: readonly ArchiveEntry[],
  fileChecksums: ReadonlyMap<ByteSource, number>,
  finishWork: FinishWork,
): AsyncGenerator<Uint8Array, void> {
  const encoder = new TextEncoder();
  const buffer = new ChunkBuffer();
  const storedEntries: StoredEntry[] = [];

  function startEntry({ path, modifiedAt }: ArchiveEntry, size: number, crc: number): void {
    const pathBytes = encoder.encode(path);
    const entry = {
      pathBytes,
      size,
      crc,
      localHeaderOffset: buffer.offset,
      modifiedAt: new Date(modifiedAt),
    };
    storedEntries.push(entry);
    buffer.appendBytes(encodeLocalHeader(entry));
  }

  for (const entry of entries) {
    const { content } = entry;
    if (typeof content === 'function') {
      const bytes = encoder.encode(content());
      startEntry(entry, bytes.length, updateCrc32(0, bytes));
      buffer.appendBytes(bytes);
      await finishWork(entry.weight);
    } else {
      startEntry(entry, content.size, requireValue(fileChecksums.get(content), 'checksum'));
      for await (const chunk of readChunks(content, finishWork)) {
        buffer.appendBytes(chunk);
        if (buffer.isFull()) yield buffer.takeChunk();
      }
    }
    if (buffer.isFull()) yield buffer.takeChunk();
  }

  const directoryOffset = buffer.offset;
  for (const entry of storedEntries) {
    buffer.appendBytes(encodeCentralHeader(entry));
    if (buffer.isFull()) yield buffer.takeChunk();
    await finishWork(0);
  }
  buffer.appendBytes(
    encodeEndRecords(entries.length, directoryOffset, buffer.offset - directoryOffset),
  );
  yield buffer.takeChunk();
}

/**
 * Resolves with the chunks of an uncompressed archive, none of them empty. The checksums of files
 * come first, because Java's ZipInputStream rejects a stored entry whose checksum follows its data.
 */
export async function encodeZip(
  entries: readonly ArchiveEntry[],
  context: SlicedContext,
): Promise<AsyncGenerator<Uint8Array, void>> {
  const totalWeight = entries.reduce((total, { weight }) => total + weight, 0);
  const finishWork = createProgressMeter(context, totalWeight);
  const fileChecksums = new Map<ByteSource, number>();
  for (const { content } of entries) {
    if (typeof content === 'function') continue;
    let crc = 0;
    for await (const chunk of readChunks(content, finishWork)) crc = updateCrc32(crc, chunk);
    fileChecksums.set(content, crc);
  }
  return generateChunks(entries, fileChecksums, finishWork);
}
