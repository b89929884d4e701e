import { PDFName, PDFStream, type PDFDict } from 'pdf-lib/cjs';

import { listEmbeddedFileRefs } from '../catalog/fileSpecs';
import { decodeTextString } from '../catalog/textStrings';
import { getName } from '../core/pdfObjects';

/** Matches the end of a file name or of a media type. */
const CLEANABLE_FORMAT_PATTERN = /(?:pdf|jpe?g)$/i;

/** Goes by name and media type, so that no attachment of another format has to be inflated. */
export function listCleanableAttachments(fileSpec: PDFDict): PDFStream[] {
  return listEmbeddedFileRefs(fileSpec)
    .map((ref) => fileSpec.context.lookup(ref))
    .filter((stream) => stream instanceof PDFStream)
    .filter((stream) =>
      [
        getName(stream.dict, 'Subtype'),
        decodeTextString(fileSpec.lookup(PDFName.of('F'))),
        decodeTextString(fileSpec.lookup(PDFName.of('UF'))),
      ].some((label) => label && CLEANABLE_FORMAT_PATTERN.test(label)),
    );
}
