import type { PDFArray, PDFContext, PDFStream } from 'pdf-lib/cjs';

import type { TimeSlicer } from '../utils/TimeSlicer';
import { editPdf } from './core/editPdf';
import type { PdfDocument } from './core/pdfDocument';
import { createByteString, getName } from './core/pdfObjects';
import { visitDicts } from './core/visitDicts';
import { removeImageMetadata } from './metadata/removeImageMetadata';
import { removeMetadataEntries } from './metadata/removeMetadataEntries';
import { removeXfaMetadata } from './metadata/removeXfaMetadata';
import type { OutputContext, PdfInput } from './toolContext';

const FILE_ID_LENGTH = 16;

/** PDF 2.0 requires a file identifier. It only has to be unique, not unpredictable. */
function createFileId(context: PDFContext): PDFArray {
  const id = createByteString(new Uint8Array(FILE_ID_LENGTH).map(() => Math.random() * 256));
  return context.obj([id, id]);
}

async function removeStreamMetadata(stream: PDFStream, slicer: TimeSlicer): Promise<PDFStream> {
  // XMP gets this far only if something other than a /Metadata entry refers to it.
  if (getName(stream.dict, 'Type') === 'Metadata') return stream.dict.context.stream('');
  return removeImageMetadata(stream, slicer);
}

/** Earlier revisions need no work: the writer copies only what the current one references. */
export function removeMetadata(input: PdfInput, context: OutputContext): Promise<void> {
  const { slicer } = context;
  async function removeDocumentMetadata(document: PdfDocument): Promise<void> {
    document.info = undefined;
    document.fileId = createFileId(document.context);
    await visitDicts(document.context, [document.catalogRef], slicer, removeMetadataEntries);
    await removeXfaMetadata(document, slicer);
  }
  return editPdf(input, context, removeDocumentMetadata, {
    transformStream: (stream) => removeStreamMetadata(stream, slicer),
  });
}
