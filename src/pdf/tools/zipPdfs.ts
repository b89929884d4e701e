import JSZip from 'jszip';

import type { ByteSource, OutputSink } from '../../utils/byteStreams';
import { createUniqueFileName } from '../../utils/fileNames';
import type { OutputContext, PdfInput } from '../toolContext';

const READ_LENGTH = 4 * 1024 * 1024;

/** Drives JSZip one entry at a time. JSZip gets each entry as a promise that is resolved later. */
class ZipEncoder {
  private readonly contentResolvers: ((content: Uint8Array) => void)[] = [];
  private readonly chunks: Uint8Array[] = [];
  private pendingEntry: { resolve(): void; reject(error: Error): void } | undefined;

  constructor(paths: readonly string[]) {
    const zip = new JSZip();
    // A ZIP timestamp is in local time, and JSZip writes the UTC fields of `date`.
    const date = new Date(Date.now() - new Date().getTimezoneOffset() * 60_000);
    for (const path of paths) {
      const content = new Promise<Uint8Array>((resolve) => this.contentResolvers.push(resolve));
      zip.file(path, content, { date });
    }
    // Not `streamFiles`: Java's ZipInputStream rejects a stored entry with a data descriptor.
    zip
      .generateInternalStream({ type: 'uint8array', compression: 'STORE' })
      .on('data', (chunk) => {
        this.chunks.push(chunk);
        this.pendingEntry?.resolve();
      })
      .on('error', (error) => this.pendingEntry?.reject(error))
      .resume();
  }

  /**
   * Resolves with the next entry's header and views of `content`, which JSZip emits together once
   * it has the checksum. The central directory comes with the last entry.
   */
  async encodeEntry(content: Uint8Array): Promise<Uint8Array[]> {
    await new Promise<void>((resolve, reject) => {
      this.pendingEntry = { resolve, reject };
      this.contentResolvers.shift()?.(content);
    });
    return this.chunks.splice(0);
  }
}

/** The views of `content` are written as one copy of `source`, whose bytes it holds. */
async function writeEntry(
  chunks: Uint8Array[],
  content: Uint8Array,
  source: ByteSource,
  output: OutputSink,
): Promise<void> {
  for (const chunk of chunks) {
    if (chunk.buffer !== content.buffer) await output.write(chunk);
    else if (chunk.byteOffset === 0) await output.copyRange(source, 0, source.size);
  }
}

/** Stores the inputs unchanged. A repeated name gets the suffix " (2)", " (3)" and so on. */
export async function zipPdfs(inputs: readonly PdfInput[], context: OutputContext): Promise<void> {
  const paths: string[] = [];
  for (const { name } of inputs) paths.push(createUniqueFileName(name, 'pdf', paths));
  const encoder = new ZipEncoder(paths);
  const output = await context.createOutput();
  const sizes = inputs.map(({ source }) => source.size);
  const totalBytes = sizes.reduce((total, size) => total + size, 0);
  // JSZip needs an entry in one array. All entries share it, so the largest sets the peak memory.
  const buffer = new Uint8Array(Math.max(...sizes));
  let readBytes = 0;

  for (const { source } of inputs) {
    const content = buffer.subarray(0, source.size);
    for (let offset = 0; offset < source.size; offset += READ_LENGTH) {
      const chunk = await source.read(offset, READ_LENGTH);
      content.set(chunk, offset);
      readBytes += chunk.length;
      context.reportProgress(readBytes / totalBytes);
    }
    await writeEntry(await encoder.encodeEntry(content), content, source, output);
  }
}
