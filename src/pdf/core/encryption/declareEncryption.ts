import { PDFName } from 'pdf-lib/cjs';

import { createFileId, type PdfDocument } from '../pdfDocument';
import { getDict, getElements, getNumber, isString } from '../pdfObjects';

const BASE_VERSION = '1.7';
const EXTENSION_LEVEL = 8;

/**
 * Returns a copy of `document` that meets the conditions for revision 6: a file identifier of two
 * direct strings, and either PDF 2.0 or Adobe's extension level 8 to PDF 1.7.
 */
export function declareEncryption(document: PdfDocument): PdfDocument {
  const { context } = document;
  const idParts = getElements(document.fileId);
  const hasValidId = idParts.length === 2 && idParts.every(isString);
  const fileId = hasValidId ? document.fileId : createFileId(context);
  if (document.version > BASE_VERSION) return { ...document, fileId };

  const catalog = document.catalog.clone();
  const extensions = getDict(catalog, 'Extensions')?.clone() ?? context.obj({});
  if ((getNumber(getDict(extensions, 'ADBE'), 'ExtensionLevel') ?? 0) < EXTENSION_LEVEL) {
    const extension = context.obj({ BaseVersion: BASE_VERSION, ExtensionLevel: EXTENSION_LEVEL });
    extensions.set(PDFName.of('ADBE'), extension);
    catalog.set(PDFName.of('Extensions'), extensions);
  }
  return { ...document, catalog, fileId, version: BASE_VERSION };
}
