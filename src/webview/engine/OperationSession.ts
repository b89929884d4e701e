import type { OutputDescription } from '../../pdf/toolContext';
import { writeFromBase64 } from '../../utils/base64';
import { createMemorySource, type ByteSource, type ReopenableSink } from '../../utils/byteStreams';
import { requireValue } from '../../utils/requireValue';
import { SerialQueue } from '../../utils/SerialQueue';
import type { SourceHandle, SourceRegistry } from '../channel/remoteSources';
import type { ByteFunction } from './argumentCodec';
import type { OperationOptions } from './engine';
import type { OutputSegment } from './messages';

// The app encodes a longer result in chunks, so that its thread does not stall.
const MAX_DIRECT_RESULT_BYTES = 512 * 1024;

/** The app's side of one operation: what the worker may read and call, and where it writes. */
export class OperationSession {
  private readonly sources: SourceRegistry;
  private readonly options: OperationOptions;
  private readonly sourceHandles: SourceHandle[] = [];
  private readonly functions: ByteFunction[] = [];
  private readonly outputQueue = new SerialQueue();
  private output: ReopenableSink | undefined;
  private isClosed = false;

  constructor(sources: SourceRegistry, options: OperationOptions) {
    this.sources = sources;
    this.options = options;
  }

  registerSource(source: ByteSource): SourceHandle {
    this.assertOpen();
    const handle = this.sources.registerSource(source);
    this.sourceHandles.push(handle);
    return handle;
  }

  registerFunction(byteFunction: ByteFunction): number {
    return this.functions.push(byteFunction) - 1;
  }

  /** A long result is released once it has been read, since a backup passes through here whole. */
  async callArgument(functionIndex: number, args: unknown[]): Promise<Uint8Array | SourceHandle> {
    const byteFunction = requireValue(this.functions[functionIndex], `function ${functionIndex}`);
    const bytes = await byteFunction(...args);
    if (bytes.length <= MAX_DIRECT_RESULT_BYTES) return bytes;
    const result = createMemorySource(bytes);
    let unreadByteCount = result.size;
    const handle = this.registerSource({
      size: result.size,
      read: (offset, length) => {
        unreadByteCount -= length;
        if (unreadByteCount <= 0) this.sources.releaseSource(handle);
        return result.read(offset, length);
      },
    });
    return handle;
  }

  reportProgress(fraction: number): void {
    this.options.onProgress?.(fraction);
  }

  createOutput(description: OutputDescription): Promise<void> {
    return this.outputQueue.enqueue(async () => {
      this.assertOpen();
      this.output = await requireValue(this.options.createOutput, 'createOutput')(description);
    });
  }

  writeOutput(segments: OutputSegment[]): Promise<void> {
    return this.outputQueue.enqueue(async () => {
      const output = requireValue(this.output, 'output');
      for (const segment of segments) {
        this.assertOpen();
        if (typeof segment === 'string') {
          await writeFromBase64(output, segment);
        } else {
          const { sourceId, offset, length } = segment;
          await output.write(await this.sources.readSource(sourceId, offset, length));
        }
      }
    });
  }

  reopenOutput(): Promise<SourceHandle> {
    return this.outputQueue.enqueue(async () =>
      this.registerSource(await requireValue(this.output, 'output').reopen()),
    );
  }

  /** Resolves once no write is running, so that the caller may close or delete the outputs. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.outputQueue.enqueue(async () => {
      for (const handle of this.sourceHandles) this.sources.releaseSource(handle);
    });
  }

  private assertOpen(): void {
    if (this.isClosed) throw new Error('the operation has ended');
  }
}
