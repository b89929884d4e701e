import type { ByteRange, OutputSink } from './byteStreams';
import { encodeLatin1 } from './latin1';

const CHUNK_LENGTH = 256 * 1024;

/** Collects many small pieces into chunks, since each write is a native call. */
export class BufferedSink {
  /** The number of bytes appended so far. */
  offset = 0;
  private readonly sink: OutputSink;
  private readonly chunk = new Uint8Array(CHUNK_LENGTH);
  private pendingParts: (Uint8Array | ByteRange)[] = [];
  private pendingText = '';
  private flushedOffset = 0;

  constructor(sink: OutputSink) {
    this.sink = sink;
  }

  appendText(text: string): void {
    this.pendingText += text;
    this.offset += text.length;
  }

  appendData(data: Uint8Array | ByteRange): void {
    this.encodePendingText();
    this.pendingParts.push(data);
    this.offset += data.length;
  }

  isFull(): boolean {
    return this.offset - this.flushedOffset >= CHUNK_LENGTH / 2;
  }

  async flush(): Promise<void> {
    this.encodePendingText();
    let length = 0;
    for (const part of this.pendingParts) {
      const isRange = 'source' in part;
      if (length > 0 && (isRange || length + part.length > CHUNK_LENGTH)) {
        await this.sink.write(this.chunk.subarray(0, length));
        length = 0;
      }
      if (isRange) {
        await this.sink.copyRange(part.source, part.offset, part.length);
      } else if (part.length > CHUNK_LENGTH) {
        await this.sink.write(part);
      } else {
        this.chunk.set(part, length);
        length += part.length;
      }
    }
    await this.sink.write(this.chunk.subarray(0, length));
    this.pendingParts = [];
    this.flushedOffset = this.offset;
  }

  private encodePendingText(): void {
    this.pendingParts.push(encodeLatin1(this.pendingText));
    this.pendingText = '';
  }
}
