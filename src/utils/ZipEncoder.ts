import JSZip from 'jszip/dist/jszip.js';

import { updateCrc32 } from './crc32';
import { requireValue } from './requireValue';

// Without a JIT, JSZip's own checksum is most of its time, and a third as fast as this one.
JSZip.defaults.crc32 = (bytes, crc) => updateCrc32(crc, bytes);

// JSZip writes no ZIP64 records.
export const MAX_ZIP_ENTRY_COUNT = 0xffff;
export const MAX_ZIP_BYTES = 0xffffffff;

interface ZipEntry {
  /** Unique within the archive, with `/` between directories. */
  path: string;
  modifiedAt: Date;
}

/** As much of a Node stream as JSZip uses. JSZip handles each event synchronously. */
class EntryStream {
  readonly listeners = new Map<string, (chunk?: Uint8Array) => void>();
  readonly resume: () => void;

  constructor(onResume: () => void) {
    this.resume = onResume;
  }

  on(eventName: string, listener: (chunk?: Uint8Array) => void): this {
    this.listeners.set(eventName, listener);
    return this;
  }

  pause(): void {}
}

/** Drives JSZip to write an uncompressed archive, from the chunks of one entry after another. */
export class ZipEncoder {
  /** The total length of the chunks that `takeOutput` would return. */
  outputLength = 0;
  private readonly output: Uint8Array[] = [];
  /** The current entry is the last. */
  private readonly streams: EntryStream[] = [];

  /**
   * With `isStreamed`, content is output at once, and its checksum follows it. Without, an entry is
   * output when it ends, as a header and the very arrays that were passed to `addContent`.
   */
  static async start(
    entries: readonly ZipEntry[],
    { isStreamed }: { isStreamed: boolean },
  ): Promise<ZipEncoder> {
    const encoder = new ZipEncoder();
    await new Promise<void>((resolve, reject) => {
      const zip = new JSZip();
      for (const { path, modifiedAt } of entries) {
        if (zip.file(path)) throw new Error('entries has a duplicate path');
        const stream = new EntryStream(resolve);
        // A ZIP timestamp is in local time, and JSZip writes the UTC fields of `date`.
        const date = new Date(modifiedAt.getTime() - modifiedAt.getTimezoneOffset() * 60_000);
        zip.file(path, stream as unknown as NodeJS.ReadableStream, { date, createFolders: false });
        encoder.streams.push(stream);
      }
      encoder.streams.reverse();
      zip
        .generateInternalStream({
          type: 'uint8array',
          compression: 'STORE',
          streamFiles: isStreamed,
        })
        .on('data', (chunk) => {
          encoder.output.push(chunk);
          encoder.outputLength += chunk.length;
        })
        .on('end', resolve)
        .on('error', reject)
        .resume();
    });
    return encoder;
  }

  addContent(chunk: Uint8Array): void {
    // JSZip resets the checksum on an empty chunk.
    if (chunk.length > 0) this.getListener('data')(chunk);
  }

  /** The central directory is output with the last entry. */
  endEntry(): void {
    const previousLength = this.outputLength;
    this.getListener('end')();
    this.streams.pop();
    // JSZip catches an exception here, and reports it only in a later task.
    if (this.outputLength === previousLength) throw new Error('JSZip failed to end the entry');
  }

  takeOutput(): Uint8Array[] {
    this.outputLength = 0;
    return this.output.splice(0);
  }

  private getListener(eventName: string): (chunk?: Uint8Array) => void {
    return requireValue(this.streams.at(-1)?.listeners.get(eventName), `${eventName} listener`);
  }
}
