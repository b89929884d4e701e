import { randomBytes } from '@noble/ciphers/utils.js';
import type { PDFArray, PDFContext, PDFDict, PDFRef } from 'pdf-lib/cjs';

import type { PdfLock } from './encryption/pdfLock';
import { LazyContext } from './LazyContext';
import { createByteString } from './pdfObjects';

export interface PdfPage {
  ref: PDFRef;
  /** Holds the attributes that the page inherited. Their values may be shared with other pages. */
  dict: PDFDict;
}

export interface PdfDocument {
  /** Several documents may share one context. A reference without an object in it means null. */
  context: LazyContext;
  /** The name of the input, for errors. */
  fileName?: string;
  catalogRef: PDFRef;
  catalog: PDFDict;
  info?: PDFDict;
  fileId?: PDFArray;
  /** The version in the file header, such as `1.7`. */
  version: string;
  usesObjectStreams: boolean;
  /** Whether the input was. The document itself is always decrypted. */
  isEncrypted: boolean;
  /** The writer encrypts the output with it. `openPdf` sets it to the input's. */
  lock?: PdfLock;
  pages: readonly PdfPage[];
}

const FILE_ID_LENGTH = 16;

export function createFileId(context: PDFContext): PDFArray {
  const id = createByteString(randomBytes(FILE_ID_LENGTH));
  return context.obj([id, id]);
}

/** Returns a document with no pages. `setPages` gives it its page tree. */
export function createPdfDocument(context = new LazyContext()): PdfDocument {
  const catalog = context.obj({ Type: 'Catalog' });
  const catalogRef = context.register(catalog);
  return {
    context,
    catalogRef,
    catalog,
    version: '1.7',
    usesObjectStreams: false,
    isEncrypted: false,
    pages: [],
  };
}
