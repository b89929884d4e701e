import { concatBytes, type ByteSource } from '../../utils/byteStreams';
import { ZipEncoder } from '../../utils/ZipEncoder';
import { createProgressMeter, type SlicedContext } from '../transferContext';

export interface ArchiveEntry {
  /** Unique within the archive, with `/` between directories. */
  path: string;
  modifiedAt: string;
  /** The size of a file, or about the length of a text. */
  weight: number;
  /** A file, or a function that is called once for the entry's text. */
  content: ByteSource | (() => string);
}

// Small enough for the checksum of one chunk to fit in a time slice without a JIT.
const CHUNK_LENGTH = 256 * 1024;

/** A file's chunk is passed on as it is, so that a large backup makes half the garbage. */
function takeChunk(encoder: ZipEncoder): Uint8Array {
  const parts = encoder.takeOutput();
  return (parts.length === 1 && parts[0]) || concatBytes(parts);
}

/** Yields an uncompressed archive in chunks, none of them empty. */
export async function* encodeZip(
  entries: readonly ArchiveEntry[],
  context: SlicedContext,
): AsyncGenerator<Uint8Array, void> {
  const totalWeight = entries.reduce((total, { weight }) => total + weight, 0);
  const finishWork = createProgressMeter(context, totalWeight);
  const textEncoder = new TextEncoder();
  const encoder = await ZipEncoder.start(
    entries.map(({ path, modifiedAt }) => ({ path, modifiedAt: new Date(modifiedAt) })),
    { isStreamed: true },
  );

  for (const { content, weight } of entries) {
    if (encoder.outputLength >= CHUNK_LENGTH) yield takeChunk(encoder);
    if (typeof content === 'function') {
      encoder.addContent(textEncoder.encode(content()));
      await finishWork(weight);
    } else {
      for (let offset = 0; offset < content.size; offset += CHUNK_LENGTH) {
        const chunk = await content.read(offset, CHUNK_LENGTH);
        encoder.addContent(chunk);
        if (encoder.outputLength >= CHUNK_LENGTH) yield takeChunk(encoder);
        await finishWork(chunk.length);
      }
    }
    encoder.endEntry();
  }
  yield takeChunk(encoder);
}
