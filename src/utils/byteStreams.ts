import type { TimeSlicer } from './TimeSlicer';

/** Random access to a file, so that a large input need not be held in memory. */
export interface ByteSource {
  readonly size: number;
  /** Resolves with a new array that the caller owns. It is shorter than `length` only at the end. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Sequential output. The caller may reuse `chunk` once `write` has resolved. */
export interface ByteSink {
  write(chunk: Uint8Array): Promise<void>;
}

interface MemorySink extends ByteSink {
  getBytes(): Uint8Array;
}

// A native read or write blocks the JavaScript thread. A typical photo fits one chunk, uncopied.
const IO_CHUNK_LENGTH = 4 * 1024 * 1024;

export function concatBytes(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
  };
}

export function createMemorySink(): MemorySink {
  const chunks: Uint8Array[] = [];
  return {
    write: async (chunk) => {
      chunks.push(chunk.slice());
    },
    getBytes: () => concatBytes(chunks),
  };
}

/** Reads a range of any length without blocking. The range must lie inside `source`. */
export async function readRange(
  source: ByteSource,
  offset: number,
  length: number,
  slicer: TimeSlicer,
): Promise<Uint8Array> {
  if (length <= IO_CHUNK_LENGTH) return source.read(offset, length);
  const bytes = new Uint8Array(length);
  for (let start = 0; start < length; start += IO_CHUNK_LENGTH) {
    bytes.set(await source.read(offset + start, Math.min(IO_CHUNK_LENGTH, length - start)), start);
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return bytes;
}

/** Writes an array of any length without blocking. */
export async function writeInChunks(
  sink: ByteSink,
  bytes: Uint8Array,
  slicer: TimeSlicer,
): Promise<void> {
  for (let start = 0; start < bytes.length; start += IO_CHUNK_LENGTH) {
    await sink.write(bytes.subarray(start, start + IO_CHUNK_LENGTH));
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
}
