import type { PdfInput } from '../pdf/toolContext';
import { createUniqueFileName } from '../utils/fileNames';
import { requireValue } from '../utils/requireValue';
import { TimeSlicer } from '../utils/TimeSlicer';
import { ZipEncoder } from '../utils/ZipEncoder';
import type { OperationOptions } from '../webview/engine/engine';

// Small enough for the checksum of one chunk to fit in a time slice without a JIT.
const CHUNK_LENGTH = 256 * 1024;

/**
 * Stores the inputs unchanged. A repeated name gets the suffix " (2)", " (3)" and so on. It runs on
 * the app's thread, because the checksum costs less than sending the bytes to the WebView.
 */
export async function zipPdfs(
  inputs: readonly PdfInput[],
  { signal, onProgress, createOutput }: OperationOptions,
): Promise<void> {
  const slicer = new TimeSlicer(signal);
  // Loading JSZip has just taken a part of this task.
  await slicer.yieldToEventLoop();
  const paths: string[] = [];
  for (const { name } of inputs) paths.push(createUniqueFileName(name, 'pdf', paths));
  const entries = paths.map((path) => ({ path, modifiedAt: new Date() }));
  // Java's ZipInputStream rejects a stored entry whose checksum follows its content.
  const encoder = await ZipEncoder.start(entries, { isStreamed: false });
  const output = await requireValue(createOutput, 'createOutput')({});
  const totalBytes = inputs.reduce((total, { source }) => total + source.size, 0);
  // JSZip gets the content only for its checksum, so every chunk can reuse one buffer.
  const buffer = new Uint8Array(CHUNK_LENGTH);
  let readBytes = 0;

  for (const { source } of inputs) {
    for (let offset = 0; offset < source.size; offset += CHUNK_LENGTH) {
      const chunk = await source.read(offset, CHUNK_LENGTH);
      buffer.set(chunk);
      encoder.addContent(buffer.subarray(0, chunk.length));
      readBytes += chunk.length;
      onProgress?.(readBytes / totalBytes);
      if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    }
    encoder.endEntry();
    let copiedBytes = 0;
    for (const chunk of encoder.takeOutput()) {
      if (chunk.buffer === buffer.buffer) {
        await output.write(await source.read(copiedBytes, chunk.length));
        copiedBytes += chunk.length;
      } else {
        await output.write(chunk);
      }
      if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    }
  }
}
