import { createUniqueFileName } from '../../utils/fileNames';
import { ZipEncoder } from '../../utils/ZipEncoder';
import type { OutputContext, PdfInput } from '../toolContext';

const READ_LENGTH = 1024 * 1024;

/** Stores the inputs unchanged. A repeated name gets the suffix " (2)", " (3)" and so on. */
export async function zipPdfs(inputs: readonly PdfInput[], context: OutputContext): Promise<void> {
  const paths: string[] = [];
  for (const { name } of inputs) paths.push(createUniqueFileName(name, 'pdf', paths));
  const entries = paths.map((path) => ({ path, modifiedAt: new Date() }));
  // Java's ZipInputStream rejects a stored entry whose checksum follows its content.
  const encoder = await ZipEncoder.start(entries, { isStreamed: false });
  const output = await context.createOutput();
  const totalBytes = inputs.reduce((total, { source }) => total + source.size, 0);
  // JSZip gets the content only for its checksum, so every chunk can reuse one buffer.
  const buffer = new Uint8Array(Math.min(READ_LENGTH, totalBytes));
  let readBytes = 0;

  for (const { source } of inputs) {
    for (let offset = 0; offset < source.size; offset += READ_LENGTH) {
      const chunk = await source.read(offset, READ_LENGTH);
      buffer.set(chunk);
      encoder.addContent(buffer.subarray(0, chunk.length));
      readBytes += chunk.length;
      context.reportProgress(readBytes / totalBytes);
    }
    encoder.endEntry();
    let copiedBytes = 0;
    for (const chunk of encoder.takeOutput()) {
      if (chunk.buffer === buffer.buffer) {
        await output.copyRange(source, copiedBytes, chunk.length);
        copiedBytes += chunk.length;
      } else {
        await output.write(chunk);
      }
    }
  }
}
