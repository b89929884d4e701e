import { PDFDict, PDFName, type PDFObject } from 'pdf-lib/cjs';

import { listAnnotations } from '../catalog/annotations';
import { listEmbeddedFileRefs } from '../catalog/fileSpecs';
import { NAME_TREE, readLookupTree } from '../catalog/lookupTrees';
import type { PdfDocument } from '../core/pdfDocument';
import { getDict, getOneOrMany } from '../core/pdfObjects';
import { visitDicts } from '../core/visitDicts';

const EMBEDDED_FILES = PDFName.of('EF');

/** True for a file specification that holds its file. */
export function isAttachment(object: PDFObject | undefined): object is PDFDict {
  return object instanceof PDFDict && object.has(EMBEDDED_FILES);
}

/** Lists the file specification of every attachment, wherever the document holds it. */
export function listAllAttachments({ context, catalogRef }: PdfDocument): PDFDict[] {
  const fileSpecs: PDFDict[] = [];
  visitDicts(context, [catalogRef], (dict) => {
    if (isAttachment(dict)) fileSpecs.push(dict);
  });
  return fileSpecs;
}

/** Lists the attachments that pages or annotations carry (FS) or are associated with (AF). */
export function listOwnedAttachments(owners: readonly { dict: PDFDict }[]): PDFDict[] {
  return owners.flatMap(({ dict }) =>
    [...getOneOrMany(dict, 'FS'), ...getOneOrMany(dict, 'AF')]
      .map((entry) => dict.context.lookup(entry))
      .filter(isAttachment),
  );
}

/** Lists the attachments that belong to the document as a whole, and to none of its pages. */
export function listDocumentAttachments({ catalog, context, pages }: PdfDocument): PDFDict[] {
  const tree = getDict(getDict(catalog, 'Names'), 'EmbeddedFiles');
  const fileSpecs = new Set([
    ...readLookupTree(NAME_TREE, tree)
      .map(({ value }) => context.lookup(value))
      .filter(isAttachment),
    ...listOwnedAttachments([{ dict: catalog }]),
  ]);
  if (fileSpecs.size === 0) return [];
  const pageFiles = new Set(
    listOwnedAttachments([...pages, ...listAnnotations(pages)]).flatMap(listEmbeddedFileRefs),
  );
  return [...fileSpecs].filter(
    (fileSpec) => !listEmbeddedFileRefs(fileSpec).some((ref) => pageFiles.has(ref)),
  );
}
