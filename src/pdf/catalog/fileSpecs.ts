import { PDFDict, PDFName, PDFRef, type PDFObject } from 'pdf-lib/cjs';

import { getDict } from '../core/pdfObjects';
import { decodeTextString } from './textStrings';

// LibreOffice does not translate this text.
const SOURCE_DOCUMENT_DESCRIPTION = 'Embedded original document of this PDF file';

/** Returns the embedded file streams of a file specification, and nothing for any other object. */
export function listEmbeddedFileRefs(fileSpec: PDFObject | undefined): PDFRef[] {
  const entries = fileSpec instanceof PDFDict ? getDict(fileSpec, 'EF')?.values() : undefined;
  return entries?.filter((entry) => entry instanceof PDFRef) ?? [];
}

/** True for the editable copy of the whole document that LibreOffice attaches to a hybrid PDF. */
export function isSourceDocument(fileSpec: PDFObject | undefined): boolean {
  return (
    fileSpec instanceof PDFDict &&
    decodeTextString(fileSpec.lookup(PDFName.of('Desc'))) === SOURCE_DOCUMENT_DESCRIPTION
  );
}
