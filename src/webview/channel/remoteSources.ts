import type { ByteSource } from '../../utils/byteStreams';

/** Stands for a `ByteSource` on the other side of a channel. */
export interface SourceHandle {
  sourceId: number;
  size: number;
}

export type SourceMethods = {
  readSource(sourceId: number, offset: number, length: number): Promise<Uint8Array>;
};

// Without a JIT, the app encodes a chunk in under 10 ms.
const READ_CHUNK_BYTES = 128 * 1024;
// Both sides and the bridge then work at the same time.
const PARALLEL_READ_COUNT = 6;

/** The sources that the other side of a channel may read. */
export class SourceRegistry {
  private readonly sources = new Map<number, ByteSource>();
  private nextSourceId = 1;

  registerSource(source: ByteSource): SourceHandle {
    const sourceId = this.nextSourceId++;
    this.sources.set(sourceId, source);
    return { sourceId, size: source.size };
  }

  releaseSource({ sourceId }: SourceHandle): void {
    this.sources.delete(sourceId);
  }

  readonly readSource: SourceMethods['readSource'] = async (sourceId, offset, length) => {
    const source = this.sources.get(sourceId);
    if (!source) throw new Error(`source ${sourceId} was released`);
    return source.read(offset, length);
  };
}

export function createRemoteSource(
  { sourceId, size }: SourceHandle,
  readSource: SourceMethods['readSource'],
): ByteSource {
  async function read(offset: number, requestedLength: number): Promise<Uint8Array> {
    const length = Math.max(0, Math.min(requestedLength, size - offset));
    if (length <= READ_CHUNK_BYTES) return readSource(sourceId, offset, length);
    const bytes = new Uint8Array(length);
    let nextStart = 0;
    async function readChunks(): Promise<void> {
      while (nextStart < length) {
        const start = nextStart;
        nextStart = Math.min(length, start + READ_CHUNK_BYTES);
        bytes.set(await readSource(sourceId, offset + start, nextStart - start), start);
      }
    }
    await Promise.all(Array.from({ length: PARALLEL_READ_COUNT }, readChunks));
    return bytes;
  }
  return { size, read };
}
