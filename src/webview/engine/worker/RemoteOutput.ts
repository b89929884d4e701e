import { toBase64 } from '@exodus/bytes/base64.js';

import { withRangeCopy, type ByteSource, type OutputSink } from '../../../utils/byteStreams';
import type { OutputSegment } from '../messages';

// The app handles a message without yielding, so each limit is about 10 ms of its time.
const MAX_NEW_BYTES = 256 * 1024;
const MAX_COPIED_BYTES = 2 * 1024 * 1024;
// The worker runs ahead of the app by at most this many messages.
const MAX_PENDING_MESSAGES = 4;

/** Sends an operation's output to the app in batches. A range of an input is sent as a reference. */
export class RemoteOutput implements OutputSink {
  private readonly sendSegments: (segments: OutputSegment[]) => Promise<void>;
  private readonly appSourceIds: ReadonlyMap<ByteSource, number>;
  private readonly pendingMessages: Promise<void>[] = [];
  private segments: OutputSegment[] = [];
  private newByteCount = 0;
  private copiedByteCount = 0;

  constructor(
    sendSegments: (segments: OutputSegment[]) => Promise<void>,
    appSourceIds: ReadonlyMap<ByteSource, number>,
  ) {
    this.sendSegments = sendSegments;
    this.appSourceIds = appSourceIds;
  }

  async write(chunk: Uint8Array): Promise<void> {
    for (let start = 0; start < chunk.length;) {
      const bytes = chunk.subarray(start, start + MAX_NEW_BYTES - this.newByteCount);
      this.segments.push(toBase64(bytes));
      this.newByteCount += bytes.length;
      start += bytes.length;
      if (this.newByteCount === MAX_NEW_BYTES) await this.sendBatch();
    }
  }

  async copyRange(source: ByteSource, start: number, byteCount: number): Promise<void> {
    const sourceId = this.appSourceIds.get(source);
    if (sourceId === undefined) return withRangeCopy(this).copyRange(source, start, byteCount);
    const end = start + byteCount;
    for (let offset = start; offset < end;) {
      const length = Math.min(end - offset, MAX_COPIED_BYTES - this.copiedByteCount);
      this.segments.push({ sourceId, offset, length });
      this.copiedByteCount += length;
      offset += length;
      if (this.copiedByteCount === MAX_COPIED_BYTES) await this.sendBatch();
    }
  }

  /** Resolves once the app has written everything. */
  async flush(): Promise<void> {
    if (this.segments.length > 0) await this.sendBatch();
    await Promise.all(this.pendingMessages.splice(0));
  }

  private async sendBatch(): Promise<void> {
    const message = this.sendSegments(this.segments);
    // Its failure is thrown where it is awaited, which may be several turns later.
    message.catch(() => undefined);
    this.segments = [];
    this.newByteCount = 0;
    this.copiedByteCount = 0;
    this.pendingMessages.push(message);
    if (this.pendingMessages.length >= MAX_PENDING_MESSAGES) await this.pendingMessages.shift();
  }
}
