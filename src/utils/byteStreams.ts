/** Random access to a file, so that a large input need not be held in memory. */
export interface ByteSource {
  readonly size: number;
  /** Resolves with a new array that the caller owns. It is shorter than `length` only at the end. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** A file can encode natively, which is many times faster than Hermes. Call `readAsBase64`. */
  readBase64?(offset: number, length: number): Promise<string>;
}

/** Sequential output. The caller may reuse `chunk` once `write` has resolved. */
export interface ByteSink {
  write(chunk: Uint8Array): Promise<void>;
  /** A file can decode natively, which is many times faster than Hermes. Call `writeFromBase64`. */
  writeBase64?(base64: string): Promise<void>;
}

/** A sink that can also take its bytes from a source, so that they never pass through the caller. */
export interface OutputSink extends ByteSink {
  /** Appends a range that lies inside `source`. */
  copyRange(source: ByteSource, offset: number, length: number): Promise<void>;
}

export interface ReopenableSink extends ByteSink {
  /** Ends the writing, and opens the bytes for reading. */
  reopen(): Promise<ByteSource>;
}

export interface ByteRange {
  source: ByteSource;
  offset: number;
  length: number;
}

interface MemorySink extends OutputSink, ReopenableSink {
  getBytes(): Uint8Array;
}

const COPY_CHUNK_LENGTH = 1024 * 1024;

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

/** Gives `sink` a `copyRange` that reads and writes one chunk at a time. */
export function withRangeCopy(sink: ByteSink): OutputSink {
  return {
    write: (chunk) => sink.write(chunk),
    copyRange: async (source, offset, length) => {
      for (let start = 0; start < length; start += COPY_CHUNK_LENGTH) {
        await sink.write(
          await source.read(offset + start, Math.min(COPY_CHUNK_LENGTH, length - start)),
        );
      }
    },
  };
}

export function createMemorySink(): MemorySink {
  const chunks: Uint8Array[] = [];
  const sink = withRangeCopy({
    write: async (chunk) => {
      chunks.push(chunk.slice());
    },
  });
  const getBytes = (): Uint8Array => concatBytes(chunks);
  return { ...sink, getBytes, reopen: async () => createMemorySource(getBytes()) };
}
