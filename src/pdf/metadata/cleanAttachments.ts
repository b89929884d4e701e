import { PDFStream, type PDFDict, type PDFRef } from 'pdf-lib/cjs';

import { createMemorySink, createMemorySource } from '../../utils/byteStreams';
import { decodeLatin1 } from '../../utils/latin1';
import { listEmbeddedFileRefs } from '../catalog/fileSpecs';
import { openPdf } from '../core/openPdf';
import { writePdf } from '../core/writePdf';
import { inspectPdf } from '../inspectPdf';
import { isUnreadablePdfError } from '../PdfError';
import { cleanDocument } from './cleanDocument';
import { removePhotoMetadata } from './removePhotoMetadata';
import { transformFileStream } from './transformFileStream';

// Each level of attached PDFs is held in memory, and a PDF can be made to contain itself.
const MAX_ATTACHMENT_DEPTH = 4;
// The parser looks further for a header, and would find that of a PDF inside a ZIP.
const MAX_HEADER_LENGTH = 16;

/** A locked file cannot be read, and a signed one would lose its signature. */
async function cleanAttachedPdf(file: Uint8Array, depth: number): Promise<Uint8Array | undefined> {
  if (depth > MAX_ATTACHMENT_DEPTH) return undefined;
  const input = { name: '', source: createMemorySource(file) };
  const inspection = await inspectPdf(input);
  if (inspection.lock === 'needsPassword' || inspection.isSigned) return undefined;

  const sink = createMemorySink();
  const context = { reportProgress: () => {}, createOutput: async () => sink };
  const document = await openPdf(input, context);
  const { attachments, writeOptions } = await cleanDocument(document);
  if ((await cleanAttachments(attachments, depth + 1)).length > 0) return undefined;
  await writePdf(document, context, writeOptions);
  return sink.getBytes();
}

async function cleanFileStream(stream: PDFStream, depth: number): Promise<PDFStream | undefined> {
  try {
    return await transformFileStream(stream, (file) =>
      decodeLatin1(file.subarray(0, MAX_HEADER_LENGTH)).includes('%PDF-')
        ? cleanAttachedPdf(file, depth)
        : removePhotoMetadata(file),
    );
  } catch (error) {
    if (isUnreadablePdfError(error)) return undefined;
    throw error;
  }
}

/**
 * Removes the metadata of attached PDFs and photos, whatever their names, and resolves with the
 * attachments that it could not clean. `depth` is the number of PDFs that enclose them.
 */
export async function cleanAttachments(
  fileSpecs: readonly PDFDict[],
  depth = 1,
): Promise<PDFDict[]> {
  const isCleanedByRef = new Map<PDFRef, boolean>();
  for (const fileSpec of fileSpecs) {
    for (const ref of listEmbeddedFileRefs(fileSpec)) {
      if (isCleanedByRef.has(ref)) continue;
      const stream = fileSpec.context.lookup(ref);
      const cleanedStream = stream instanceof PDFStream && (await cleanFileStream(stream, depth));
      if (cleanedStream) fileSpec.context.assign(ref, cleanedStream);
      isCleanedByRef.set(ref, Boolean(cleanedStream));
    }
  }
  return fileSpecs.filter((fileSpec) =>
    listEmbeddedFileRefs(fileSpec).some((ref) => !isCleanedByRef.get(ref)),
  );
}
