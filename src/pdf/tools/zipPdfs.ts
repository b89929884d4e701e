import type { ByteSource } from '../../utils/byteStreams';
import { createUniqueFileName } from '../../utils/fileNames';
import { TimeSlicer } from '../../utils/TimeSlicer';
import { writeZip, type ZipEntry } from '../../utils/writeZip';
import type { OutputContext, PdfInput } from '../toolContext';

// Small, because each read allocates an array that stays in memory until the next collection.
const READ_LENGTH = 64 * 1024;

async function readIntoBuffer(
  source: ByteSource,
  buffer: Uint8Array,
  slicer: TimeSlicer,
): Promise<Uint8Array> {
  for (let offset = 0; offset < source.size; offset += READ_LENGTH) {
    buffer.set(await source.read(offset, READ_LENGTH), offset);
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return buffer.subarray(0, source.size);
}

/** Stores the inputs unchanged. A repeated name gets the suffix " (2)", " (3)" and so on. */
export async function zipPdfs(inputs: readonly PdfInput[], context: OutputContext): Promise<void> {
  const slicer = new TimeSlicer();
  // JSZip needs an entry in one array. All entries share it, so the largest sets the peak memory.
  const buffer = new Uint8Array(Math.max(0, ...inputs.map(({ source }) => source.size)));
  const entries: ZipEntry[] = [];
  for (const { name, source } of inputs) {
    const usedPaths = entries.map(({ path }) => path);
    entries.push({
      path: createUniqueFileName(name, 'pdf', usedPaths),
      weight: source.size,
      readBytes: () => readIntoBuffer(source, buffer, slicer),
    });
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  await writeZip(entries, await context.createOutput(), { ...context, slicer });
}
