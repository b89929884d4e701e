import JSZip from 'jszip';

import type { ByteSink } from './byteStreams';
import type { TimeSlicer } from './TimeSlicer';

export interface ZipEntry {
  /** Unique within the archive, with `/` between directories. */
  path: string;
  /** The entry's share of the progress, relative to the other entries. Defaults to 1. */
  weight?: number;
  /** Called once, after the previous entry has been written. */
  readBytes(): Uint8Array | Promise<Uint8Array>;
}

interface ZipContext {
  slicer: TimeSlicer;
  reportProgress(fraction: number): void;
}

type ResolveContent = (bytes: Uint8Array) => void;

// JSZip writes no ZIP64 records.
const MAX_ENTRY_COUNT = 0xffff;
// JSZip adds this many bytes to an entry's checksum in each setImmediate callback.
const JSZIP_BLOCK_LENGTH = 16 * 1024;

function waitForImmediate(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Drives JSZip one entry at a time. JSZip gets each entry as a promise that is resolved later. */
class ZipEncoder {
  private readonly stream: JSZip.JSZipStreamHelper<Uint8Array>;
  private readonly slicer: TimeSlicer;
  private readonly chunks: Uint8Array[] = [];
  private error: Error | undefined;

  constructor(zip: JSZip, slicer: TimeSlicer) {
    this.slicer = slicer;
    // Not `streamFiles`: Java's ZipInputStream rejects a stored entry with a data descriptor.
    this.stream = zip
      .generateInternalStream({ type: 'uint8array', compression: 'STORE' })
      .on('data', (chunk) => this.chunks.push(chunk))
      .on('error', (error) => (this.error = error))
      .resume();
  }

  /**
   * Resolves with the chunks of the current entry, which JSZip emits together once it has the
   * checksum. The central directory comes with the last entry.
   */
  async takeChunks(onBlock?: (byteCount: number) => void): Promise<Uint8Array[]> {
    for (let byteCount = 0; this.chunks.length === 0; byteCount += JSZIP_BLOCK_LENGTH) {
      // setImmediate is a microtask in React Native, so only another one can interrupt JSZip.
      await waitForImmediate();
      if (this.error) throw this.error;
      if (!this.slicer.isSliceExpired()) continue;
      onBlock?.(byteCount);
      this.stream.pause();
      await this.slicer.yieldToEventLoop();
      this.stream.resume();
      // Resuming takes one callback, and a pause right after it would let no block through.
      await waitForImmediate();
    }
    return this.chunks.splice(0);
  }
}

/** The JSZip instance must not outlive this call: it would keep every entry's bytes in memory. */
async function startEncoder(
  entries: readonly ZipEntry[],
  resolvers: Map<string, ResolveContent>,
  slicer: TimeSlicer,
): Promise<ZipEncoder> {
  if (entries.length > MAX_ENTRY_COUNT) throw new Error(`entries.length is ${entries.length}`);
  const zip = new JSZip();
  // A ZIP timestamp is in local time, and JSZip writes the UTC fields of `date`.
  const date = new Date(Date.now() - new Date().getTimezoneOffset() * 60_000);
  for (const { path } of entries) {
    if (resolvers.has(path)) throw new Error(`duplicate entry path: ${path}`);
    const content = new Promise<Uint8Array>((resolve) => resolvers.set(path, resolve));
    zip.file(path, content, { date, createFolders: false });
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return new ZipEncoder(zip, slicer);
}

/** Writes an uncompressed ZIP archive, holding the bytes of one entry at a time. */
export async function writeZip(
  entries: readonly ZipEntry[],
  sink: ByteSink,
  { slicer, reportProgress }: ZipContext,
): Promise<void> {
  const resolvers = new Map<string, ResolveContent>();
  const encoder = await startEncoder(entries, resolvers, slicer);
  const totalWeight = entries.reduce((total, { weight = 1 }) => total + weight, 0);
  let writtenWeight = 0;

  async function writeChunks(chunks: Uint8Array[]): Promise<void> {
    for (const chunk of chunks) {
      await sink.write(chunk);
      if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    }
  }

  async function writeEntry({ path, weight = 1, readBytes }: ZipEntry): Promise<void> {
    const bytes = await readBytes();
    resolvers.get(path)?.(bytes);
    resolvers.delete(path);
    const chunks = await encoder.takeChunks((byteCount) => {
      const fraction = byteCount < bytes.length ? byteCount / bytes.length : 1;
      reportProgress((writtenWeight + weight * fraction) / totalWeight);
    });
    await writeChunks(chunks);
    writtenWeight += weight;
    reportProgress(writtenWeight / totalWeight);
  }

  for (const entry of entries) await writeEntry(entry);
  if (entries.length === 0) await writeChunks(await encoder.takeChunks());
}
