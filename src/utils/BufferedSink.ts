import { ByteBuilder } from './ByteBuilder';
import type { ByteRange, OutputSink } from './byteStreams';

const CHUNK_LENGTH = 128 * 1024;

/** Collects many small pieces into chunks, since each write is a native call. */
export class BufferedSink {
  /** The number of bytes appended so far. */
  offset = 0;
  private readonly sink: OutputSink;
  /** Holds what follows `pendingParts`. */
  private readonly builder = new ByteBuilder();
  private readonly pendingParts: (Uint8Array | ByteRange)[] = [];
  private flushedOffset = 0;

  constructor(sink: OutputSink) {
    this.sink = sink;
  }

  appendText(text: string): void {
    this.builder.appendText(text);
    this.offset += text.length;
  }

  appendData(data: Uint8Array | ByteRange): void {
    if ('source' in data || data.length > CHUNK_LENGTH) {
      this.pendingParts.push(this.builder.takeBytes().slice(), data);
    } else {
      this.builder.appendBytes(data);
    }
    this.offset += data.length;
  }

  isFull(): boolean {
    return this.offset - this.flushedOffset >= CHUNK_LENGTH;
  }

  async flush(): Promise<void> {
    for (const part of [...this.pendingParts.splice(0), this.builder.takeBytes()]) {
      if ('source' in part) await this.sink.copyRange(part.source, part.offset, part.length);
      else await this.sink.write(part);
    }
    this.flushedOffset = this.offset;
  }
}
