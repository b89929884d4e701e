import { readRange } from '../utils/byteStreams';
import { createUniqueFileName } from '../utils/fileNames';
import { writeZip, type ZipEntry } from '../utils/writeZip';
import type { OutputContext, PdfInput } from './toolContext';

/** Stores the inputs unchanged. A repeated name gets the suffix " (2)", " (3)" and so on. */
export async function zipPdfs(inputs: readonly PdfInput[], context: OutputContext): Promise<void> {
  const { slicer } = context;
  const entries: ZipEntry[] = [];
  for (const { name, source } of inputs) {
    const usedPaths = entries.map(({ path }) => path);
    entries.push({
      path: createUniqueFileName(name, 'pdf', usedPaths),
      weight: source.size,
      readBytes: () => readRange(source, 0, source.size, slicer),
    });
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  await writeZip(entries, await context.createOutput(), context);
}
