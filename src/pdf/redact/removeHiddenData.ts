import { PDFName, PDFStream } from 'pdf-lib/cjs';

import { listAllAttachments } from '../attachments/listAttachments';
import { removeAttachments } from '../attachments/removeAttachments';
import type { PdfDocument } from '../core/pdfDocument';
import { getDict, getName } from '../core/pdfObjects';
import { visitDicts } from '../core/visitDicts';
import { removeMetadataEntries } from '../metadata/removeMetadataEntries';

const SCRIPT = PDFName.of('JS');
const THUMBNAIL = PDFName.of('Thumb');

/** Removes what cannot be searched for a term: metadata, attachments, XFA, scripts, thumbnails. */
export function removeHiddenData(document: PdfDocument): void {
  const { catalog, catalogRef, context } = document;
  document.info = undefined;
  removeAttachments(document, listAllAttachments(document));
  getDict(catalog, 'AcroForm')?.delete(PDFName.of('XFA'));
  getDict(catalog, 'Names')?.delete(PDFName.of('JavaScript'));
  visitDicts(context, [catalogRef], (dict) => {
    removeMetadataEntries(dict);
    const isPage = dict.has(PDFName.Parent) && dict.lookup(THUMBNAIL) instanceof PDFStream;
    if (isPage) dict.delete(THUMBNAIL);
    const actionType = getName(dict, 'S');
    if (actionType) dict.delete(SCRIPT);
    if (actionType !== 'JavaScript') return;
    // An action that hides nothing, so that the actions after this one still run.
    dict.set(PDFName.of('S'), PDFName.of('Hide'));
    dict.set(PDFName.of('T'), context.obj([]));
  });
}
