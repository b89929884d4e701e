import { fromBase64 } from '@exodus/bytes/base64.js';

import { readAsBase64 } from '../../utils/base64';
import type { ByteSource } from '../../utils/byteStreams';

/** Stands for a `ByteSource` on the other side of a channel. */
export interface SourceHandle {
  sourceId: number;
  size: number;
}

export type SourceMethods = {
  readSource(sourceId: number, offset: number, length: number): Promise<Uint8Array>;
};

/** For a channel that carries only strings. */
export type Base64SourceMethods = {
  readSourceAsBase64(sourceId: number, offset: number, length: number): Promise<string>;
};

// The app handles a chunk in about 10 ms, even if it has to encode it itself.
const READ_CHUNK_BYTES = 256 * 1024;
// Both sides and the bridge then work at the same time.
const PARALLEL_READ_COUNT = 4;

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

  readonly readSource: SourceMethods['readSource'] = async (sourceId, offset, length) =>
    this.getSource(sourceId).read(offset, length);

  readonly readSourceAsBase64: Base64SourceMethods['readSourceAsBase64'] = async (
    sourceId,
    offset,
    length,
  ) => readAsBase64(this.getSource(sourceId), offset, length);

  private getSource(sourceId: number): ByteSource {
    const source = this.sources.get(sourceId);
    if (!source) throw new Error(`source ${sourceId} was released`);
    return source;
  }
}

export function createDecodingReader(
  readSourceAsBase64: Base64SourceMethods['readSourceAsBase64'],
): SourceMethods['readSource'] {
  return async (...range) => fromBase64(await readSourceAsBase64(...range));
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
