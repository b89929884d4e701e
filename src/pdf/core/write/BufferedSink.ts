import { writeInChunks, type ByteSink } from '../../../utils/byteStreams';
import { encodeLatin1 } from '../../../utils/latin1';
import type { TimeSlicer } from '../../../utils/TimeSlicer';

const CHUNK_LENGTH = 256 * 1024;

/** Collects the writer's many small pieces into chunks, since each write is a native call. */
export class BufferedSink {
  /** The number of bytes appended so far. */
  offset = 0;
  private readonly sink: ByteSink;
  private readonly slicer: TimeSlicer;
  private readonly chunk = new Uint8Array(CHUNK_LENGTH);
  private pendingParts: Uint8Array[] = [];
  private pendingText = '';
  private flushedOffset = 0;

  constructor(sink: ByteSink, slicer: TimeSlicer) {
    this.sink = sink;
    this.slicer = slicer;
  }

  appendText(text: string): void {
    this.pendingText += text;
    this.offset += text.length;
  }

  appendBytes(bytes: Uint8Array): void {
    this.encodePendingText();
    this.pendingParts.push(bytes);
    this.offset += bytes.length;
  }

  isFull(): boolean {
    return this.offset - this.flushedOffset >= CHUNK_LENGTH / 2;
  }

  async flush(): Promise<void> {
    this.encodePendingText();
    let length = 0;
    for (const part of this.pendingParts) {
      if (length > 0 && length + part.length > CHUNK_LENGTH) {
        await this.writeBytes(this.chunk.subarray(0, length));
        length = 0;
      }
      if (part.length > CHUNK_LENGTH) {
        await this.writeBytes(part);
      } else {
        this.chunk.set(part, length);
        length += part.length;
      }
    }
    await this.writeBytes(this.chunk.subarray(0, length));
    this.pendingParts = [];
    this.flushedOffset = this.offset;
  }

  private encodePendingText(): void {
    this.pendingParts.push(encodeLatin1(this.pendingText));
    this.pendingText = '';
  }

  private writeBytes(bytes: Uint8Array): Promise<void> {
    return writeInChunks(this.sink, bytes, this.slicer);
  }
}
