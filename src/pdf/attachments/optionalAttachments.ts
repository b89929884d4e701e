// Attachments that could reveal what a tool removes. They stay only if the user asks for that, and
// the source of a hybrid PDF, which repeats all pages and metadata, never does.
import { PDFName, type PDFDict } from 'pdf-lib/cjs';

import { isSourceDocument } from '../catalog/fileSpecs';
import { decodeTextString } from '../catalog/textStrings';
import type { PdfDocument } from '../core/pdfDocument';
import { removeAttachments } from './removeAttachments';

export interface AttachmentOptions {
  keepsAttachments?: boolean;
}

export function removeOptionalAttachments(
  document: PdfDocument,
  fileSpecs: readonly PDFDict[],
  { keepsAttachments }: AttachmentOptions,
): void {
  removeAttachments(document, keepsAttachments ? fileSpecs.filter(isSourceDocument) : fileSpecs);
}

/** Returns names without directories. A name is empty if its file specification has none. */
export function nameOptionalAttachments(fileSpecs: readonly PDFDict[]): string[] {
  return fileSpecs
    .filter((fileSpec) => !isSourceDocument(fileSpec))
    .map((fileSpec) => {
      const paths = ['UF', 'F', 'Desc'].map((key) =>
        decodeTextString(fileSpec.lookup(PDFName.of(key))),
      );
      return (paths.find(Boolean) ?? '').replace(/^.*[/\\]/s, '');
    });
}
