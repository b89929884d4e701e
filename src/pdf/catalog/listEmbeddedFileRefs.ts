import { PDFDict, PDFRef, type PDFObject } from 'pdf-lib/cjs';

import { getDict } from '../core/pdfObjects';

/** Returns the embedded file streams of a file specification, and nothing for any other object. */
export function listEmbeddedFileRefs(fileSpec: PDFObject | undefined): PDFRef[] {
  const entries = fileSpec instanceof PDFDict ? getDict(fileSpec, 'EF')?.values() : undefined;
  return entries?.filter((entry) => entry instanceof PDFRef) ?? [];
}
