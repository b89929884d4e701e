import { concatBytes, type ByteSource } from './byteStreams';
import { startWindowRead, type ByteWindow } from './WindowPrefetcher';

const BLOCK_LENGTH = 256 * 1024;
const MAX_READ_AHEAD_LENGTH = 4 * BLOCK_LENGTH;
// Shorter runs are common in a file of which little is needed.
const MIN_RUN_LENGTH = 128 * 1024;
// Covers the dictionaries between two streams.
const MAX_GAP_LENGTH = 16 * 1024;

/** Once reads follow one another, fetches the next bytes while the caller works on the last. */
export class ReadAheadSource implements ByteSource {
  readonly size: number;
  private readonly source: ByteSource;
  /** Adjacent, and in rising order. */
  private blocks: ByteWindow[] = [];
  private previousEnd = -Infinity;
  private runLength = 0;

  constructor(source: ByteSource) {
    this.source = source;
    this.size = source.size;
  }

  async read(offset: number, length: number): Promise<Uint8Array> {
    const end = Math.min(offset + length, this.size);
    if (end <= offset) return new Uint8Array(0);
    const isSequential = Math.abs(offset - this.previousEnd) <= MAX_GAP_LENGTH;
    this.runLength = (isSequential ? this.runLength : 0) + end - offset;
    this.previousEnd = end;

    const parts = this.readParts(offset, end);
    if (isSequential && this.runLength >= MIN_RUN_LENGTH) this.fetchBlocksAfter(end);
    const chunks = await Promise.all(parts);
    return chunks.length === 1 ? chunks[0]! : concatBytes(chunks);
  }

  /** Takes what the blocks hold of the range, reads the rest, and drops the blocks before its end. */
  private readParts(offset: number, end: number): Promise<Uint8Array>[] {
    const parts: Promise<Uint8Array>[] = [];
    let partOffset = offset;
    for (const block of this.blocks) {
      const start = Math.max(offset, block.offset);
      const stop = Math.min(end, block.offset + BLOCK_LENGTH);
      if (start >= stop) continue;
      if (partOffset < start) parts.push(this.source.read(partOffset, start - partOffset));
      parts.push(
        block.bytes.then((bytes) => bytes.slice(start - block.offset, stop - block.offset)),
      );
      partOffset = stop;
    }
    if (partOffset < end) parts.push(this.source.read(partOffset, end - partOffset));
    this.blocks = this.blocks.filter((block) => block.offset + BLOCK_LENGTH > end);
    return parts;
  }

  private fetchBlocksAfter(end: number): void {
    // Blocks that do not reach back to `end` belong to an earlier run.
    if (this.blocks[0] && this.blocks[0].offset > end) this.blocks = [];
    const lastBlock = this.blocks.at(-1);
    const firstOffset = lastBlock ? lastBlock.offset + BLOCK_LENGTH : end;
    const limit = Math.min(end + Math.min(this.runLength, MAX_READ_AHEAD_LENGTH), this.size);
    for (let offset = firstOffset; offset < limit; offset += BLOCK_LENGTH) {
      this.blocks.push(startWindowRead(this.source, offset, BLOCK_LENGTH));
    }
  }
}
