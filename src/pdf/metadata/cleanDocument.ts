import type { PDFDict, PDFStream } from 'pdf-lib/cjs';

import { isAttachment } from '../attachments/listAttachments';
import { listAnnotations, listAppearanceStreams } from '../catalog/annotations';
import { listPageSources } from '../content/listPageSources';
import { createFileId, type PdfDocument } from '../core/pdfDocument';
import { getName, getOneOrMany } from '../core/pdfObjects';
import type { WriteOptions } from '../core/PdfWriter';
import { visitDicts } from '../core/visitDicts';
import { locateError } from '../errorLocation';
import { getResourceContent } from '../select/resources';
import { removeContentPaths } from './removeContentPaths';
import { removeImageMetadata } from './removeImageMetadata';
import { removeMetadataEntries } from './removeMetadataEntries';
import { removePathEntries, removePathKeys } from './removePathEntries';
import { removeUntypedPhotoMetadata } from './removeUntypedPhotoMetadata';
import { removeXfaMetadata } from './removeXfaMetadata';

interface CleanedDocument {
  /** The file specifications of the attachments, which are not cleaned yet. */
  attachments: PDFDict[];
  /** Streams are cleaned as they are written. */
  writeOptions: WriteOptions;
}

function findPageNumber({ pages }: PdfDocument, stream: PDFStream): number | undefined {
  const pageIndex = pages.findIndex((page) => listPageSources(page, undefined).includes(stream));
  return pageIndex < 0 ? undefined : pageIndex + 1;
}

/** Earlier revisions need no work: the writer copies only what the current one references. */
export async function cleanDocument(document: PdfDocument): Promise<CleanedDocument> {
  const { context } = document;
  const attachments: PDFDict[] = [];
  document.info = undefined;
  document.fileId = createFileId(context);
  visitDicts(context, [document.catalogRef], (dict) => {
    removeMetadataEntries(dict);
    removePathEntries(dict);
    if (isAttachment(dict)) attachments.push(dict);
  });
  removePathKeys(document.catalog);
  await removeXfaMetadata(document);

  const contentStreams = new Set([
    ...document.pages
      .flatMap(({ dict }) => getOneOrMany(dict, 'Contents'))
      .map((entry) => context.lookup(entry)),
    ...listAnnotations(document.pages).flatMap(({ dict }) => listAppearanceStreams(dict)),
  ]);
  async function transformStream(stream: PDFStream): Promise<PDFStream> {
    if (contentStreams.has(stream) || getResourceContent(stream)) {
      return removeContentPaths(stream).catch((error: unknown) => {
        throw locateError(error, { pageNumber: findPageNumber(document, stream) });
      });
    }
    // XMP gets this far only if something other than a /Metadata entry refers to it.
    if (getName(stream.dict, 'Type') === 'Metadata') return context.stream('');
    return removeUntypedPhotoMetadata(await removeImageMetadata(stream));
  }
  return { attachments, writeOptions: { transformStream } };
}
