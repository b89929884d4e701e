import type { ByteSource } from './byteStreams';

/** A range of a source that is being read before it is needed. */
export interface ByteWindow {
  offset: number;
  length: number;
  bytes: Promise<Uint8Array>;
}

const WINDOW_LENGTH = 4 * 1024;
const PREFETCH_COUNT = 32;

export function startWindowRead(source: ByteSource, offset: number, length: number): ByteWindow {
  const bytes = source.read(offset, length);
  // A failure matters only if the window is used, and is thrown then.
  bytes.catch(() => undefined);
  return { offset, length, bytes };
}

export function holdsRange(byteWindow: ByteWindow, offset: number, length: number): boolean {
  return offset >= byteWindow.offset && offset + length <= byteWindow.offset + byteWindow.length;
}

/** Reads short windows that will be needed in order, many at a time, so that their latencies overlap. */
export class WindowPrefetcher {
  private readonly source: ByteSource;
  private readonly offsets: readonly number[];
  private readonly windows: ByteWindow[] = [];
  private nextIndex = 0;

  /** `offsets` must rise. */
  constructor(source: ByteSource, offsets: readonly number[]) {
    this.source = source;
    this.offsets = offsets;
    this.startReads();
  }

  /** Returns the window that holds the range, if there is one, and drops those before it. */
  findWindow(offset: number, length: number): ByteWindow | undefined {
    const { windows } = this;
    while (windows[0] && windows[0].offset + WINDOW_LENGTH <= offset) {
      windows.shift();
      this.startReads();
    }
    const [first] = windows;
    return first && holdsRange(first, offset, length) ? first : undefined;
  }

  private startReads(): void {
    while (this.windows.length < PREFETCH_COUNT && this.nextIndex < this.offsets.length) {
      const offset = this.offsets[this.nextIndex++]!;
      this.windows.push(startWindowRead(this.source, offset, WINDOW_LENGTH));
    }
  }
}
