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
