import { PDFName, type PDFArray, type PDFContext, type PDFStream } from 'pdf-lib/cjs';

import { createMemorySink, createMemorySource } from '../../utils/byteStreams';
import { editPdf } from '../core/editPdf';
import type { PdfDocument } from '../core/pdfDocument';
import { createByteString, getName } from '../core/pdfObjects';
import { visitDicts } from '../core/visitDicts';
import { isJpeg } from '../image/jpegSegments';
import { inspectPdf } from '../inspectPdf';
import { listCleanableAttachments } from '../metadata/listCleanableAttachments';
import { removeImageMetadata } from '../metadata/removeImageMetadata';
import { removeMetadataEntries } from '../metadata/removeMetadataEntries';
import { removePhotoMetadata } from '../metadata/removePhotoMetadata';
import { removeSourceDocument } from '../metadata/removeSourceDocument';
import { removeXfaMetadata } from '../metadata/removeXfaMetadata';
import { transformAttachment } from '../metadata/transformAttachment';
import { isUnreadablePdfError } from '../PdfError';
import type { OutputContext, PdfInput } from '../toolContext';

const EMBEDDED_FILES = PDFName.of('EF');
// Each level of attached PDFs is held in memory, and a PDF can be made to contain itself.
const MAX_ATTACHMENT_DEPTH = 4;
const FILE_ID_LENGTH = 16;

/** PDF 2.0 requires a file identifier. It only has to be unique, not unpredictable. */
function createFileId(context: PDFContext): PDFArray {
  const id = createByteString(new Uint8Array(FILE_ID_LENGTH).map(() => Math.random() * 256));
  return context.obj([id, id]);
}

async function removeStreamMetadata(stream: PDFStream): Promise<PDFStream> {
  // XMP gets this far only if something other than a /Metadata entry refers to it.
  if (getName(stream.dict, 'Type') === 'Metadata') return stream.dict.context.stream('');
  return removeImageMetadata(stream);
}

/** A locked file cannot be read, and the user was not warned about losing a signature in one. */
async function cleanAttachedPdf(file: Uint8Array, depth: number): Promise<Uint8Array> {
  if (depth > MAX_ATTACHMENT_DEPTH) return file;
  const input = { name: '', source: createMemorySource(file) };
  const inspection = await inspectPdf(input);
  if (inspection.lock === 'needsPassword' || inspection.isSigned) return file;
  const sink = createMemorySink();
  const context = { reportProgress: () => {}, createOutput: async () => sink };
  await cleanPdf({ ...input, encryptionKey: inspection.encryptionKey }, depth, context);
  return sink.getBytes();
}

async function cleanAttachment(stream: PDFStream, depth: number): Promise<PDFStream> {
  try {
    return await transformAttachment(stream, async (file) =>
      isJpeg(file) ? removePhotoMetadata(file) : cleanAttachedPdf(file, depth),
    );
  } catch (error) {
    // It stays as it is, like an attachment of any other format.
    if (isUnreadablePdfError(error)) return stream;
    throw error;
  }
}

/** `depth` is the number of PDFs that enclose `input`. */
function cleanPdf(input: PdfInput, depth: number, context: OutputContext): Promise<void> {
  const attachments = new Set<PDFStream>();
  async function removeDocumentMetadata(document: PdfDocument): Promise<void> {
    document.info = undefined;
    document.fileId = createFileId(document.context);
    visitDicts(document.context, [document.catalogRef], (dict) => {
      removeMetadataEntries(dict);
      if (!dict.has(EMBEDDED_FILES)) return;
      for (const stream of listCleanableAttachments(dict)) attachments.add(stream);
    });
    removeSourceDocument(document);
    await removeXfaMetadata(document);
  }
  return editPdf(input, context, removeDocumentMetadata, {
    transformStream: (stream) =>
      attachments.has(stream) ? cleanAttachment(stream, depth + 1) : removeStreamMetadata(stream),
  });
}

/** Earlier revisions need no work: the writer copies only what the current one references. */
export function removeMetadata(input: PdfInput, context: OutputContext): Promise<void> {
  return cleanPdf(input, 0, context);
}
