import { concatBytes, type ByteSource } from './byteStreams';
import { decodeLatin1, encodeLatin1 } from './latin1';
import { holdsRange, startWindowRead, WindowPrefetcher, type ByteWindow } from './WindowPrefetcher';

// A read after a jump is short, since the rest is often a stream that is never needed. Each
// further read in sequence is longer, since the round trip then costs more than the bytes.
const MIN_READ_AHEAD_LENGTH = 8 * 1024;
const MAX_READ_AHEAD_LENGTH = 256 * 1024;
const READ_AHEAD_GROWTH = 4;
const MAX_WHOLE_FILE_LENGTH = 256 * 1024;
const HEAD_LENGTH = 32 * 1024;
const TAIL_LENGTH = 64 * 1024;
export const MIN_JUMP_LENGTH = 64 * 1024;

/** Serves the parser's many small reads from one buffer, since each read is a round trip. */
export class BufferedSource {
  readonly source: ByteSource;
  private buffer: Uint8Array = new Uint8Array(0);
  private bufferOffset = 0;
  private endWindows: ByteWindow[] = [];
  private prefetcher: WindowPrefetcher | undefined;
  private readAheadLength = MIN_READ_AHEAD_LENGTH;

  constructor(source: ByteSource) {
    this.source = source;
  }

  /** Announces repeated reads near both ends of the file, which are then fetched together and kept. */
  expectEnds(): void {
    const { source } = this;
    if (source.size <= MAX_WHOLE_FILE_LENGTH) return;
    this.endWindows = [
      startWindowRead(source, 0, HEAD_LENGTH),
      startWindowRead(source, source.size - TAIL_LENGTH, TAIL_LENGTH),
    ];
  }

  /** Announces reads at or shortly after each of the rising `offsets`. */
  expectJumps(offsets: readonly number[]): void {
    this.prefetcher = new WindowPrefetcher(this.source, offsets);
  }

  /**
   * Returns a view from `offset` to the end of the buffer, if that has at least `minLength` bytes
   * or reaches the end of the file. The view has at most `maxLength` bytes.
   */
  peek(offset: number, minLength: number, maxLength = this.buffer.length): Uint8Array | undefined {
    const bufferEnd = this.bufferOffset + this.buffer.length;
    const isBuffered =
      offset >= this.bufferOffset &&
      (offset + minLength <= bufferEnd || bufferEnd >= this.source.size);
    const start = offset - this.bufferOffset;
    return isBuffered ? this.buffer.subarray(start, start + maxLength) : undefined;
  }

  /** Like `peek`, but fills the buffer when it has to. */
  async read(offset: number, minLength: number): Promise<Uint8Array> {
    const view = this.peek(offset, minLength);
    if (view) return view;
    if (offset >= this.source.size) return new Uint8Array(0);
    if (this.source.size <= MAX_WHOLE_FILE_LENGTH) {
      this.buffer = await this.source.read(0, this.source.size);
      return this.buffer.subarray(offset);
    }
    const neededLength = Math.min(minLength, this.source.size - offset);
    const prefetched =
      this.endWindows.find((endWindow) => holdsRange(endWindow, offset, neededLength)) ??
      this.prefetcher?.findWindow(offset, neededLength);
    if (prefetched) {
      this.buffer = await prefetched.bytes;
      this.bufferOffset = prefetched.offset;
      this.readAheadLength = Math.max(MIN_READ_AHEAD_LENGTH, prefetched.length);
      return this.buffer.subarray(offset - prefetched.offset);
    }
    const skippedLength = offset - (this.bufferOffset + this.buffer.length);
    const isSequential = offset >= this.bufferOffset && skippedLength < MIN_JUMP_LENGTH;
    this.readAheadLength = isSequential
      ? Math.min(READ_AHEAD_GROWTH * this.readAheadLength, MAX_READ_AHEAD_LENGTH)
      : MIN_READ_AHEAD_LENGTH;
    const length = Math.min(Math.max(minLength, this.readAheadLength), this.source.size - offset);
    const rest = this.peek(offset, 0) ?? new Uint8Array(0);
    const bytes = await this.source.read(offset + rest.length, length - rest.length);
    this.buffer = rest.length > 0 ? concatBytes([rest, bytes]) : bytes;
    this.bufferOffset = offset;
    return this.buffer;
  }

  /** Returns the Latin-1 text of the part of the range that lies inside the file. */
  async readText(start: number, end: number): Promise<string> {
    const offset = Math.max(0, start);
    const bytes = await this.read(offset, end - offset);
    return decodeLatin1(bytes.subarray(0, end - offset));
  }

  /** Returns the offset of the first `keyword` between `start` and `end`, or undefined. */
  async findKeyword(keyword: string, start: number, end: number): Promise<number | undefined> {
    const pattern = encodeLatin1(keyword);
    for (let offset = start; ;) {
      const bytes = (await this.read(offset, pattern.length)).subarray(
        0,
        Math.max(0, end - offset),
      );
      const lastIndex = bytes.length - pattern.length;
      if (lastIndex < 0) return undefined;
      let index = bytes.indexOf(pattern[0]!);
      while (index >= 0 && index <= lastIndex) {
        let matchLength = 1;
        while (
          matchLength < pattern.length &&
          bytes[index + matchLength] === pattern[matchLength]
        ) {
          matchLength++;
        }
        if (matchLength === pattern.length) return offset + index;
        index = bytes.indexOf(pattern[0]!, index + 1);
      }
      offset += lastIndex + 1;
    }
  }
}
