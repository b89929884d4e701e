import { PDFDict, PDFName, PDFStream, type PDFObject } from 'pdf-lib/cjs';

import { listEmbeddedFileRefs } from '../catalog/fileSpecs';
import { buildLookupTree, NAME_TREE, readLookupTree } from '../catalog/lookupTrees';
import type { PdfDocument } from '../core/pdfDocument';
import { getDict, getName, getOneOrMany } from '../core/pdfObjects';

type IsRemoved = (object: PDFObject | undefined) => boolean;

const EMBEDDED_FILES = PDFName.of('EmbeddedFiles');

function removeElements(dict: PDFDict, key: string, isRemoved: IsRemoved): void {
  const elements = getOneOrMany(dict, key);
  const keptElements = elements.filter((element) => !isRemoved(dict.context.lookup(element)));
  if (keptElements.length === elements.length) return;
  if (keptElements.length === 0) dict.delete(PDFName.of(key));
  else dict.set(PDFName.of(key), dict.context.obj(keptElements));
}

function removeFromNameTree({ catalog, context }: PdfDocument, isRemoved: IsRemoved): void {
  const names = getDict(catalog, 'Names');
  const keptEntries = readLookupTree(NAME_TREE, getDict(names, 'EmbeddedFiles')).filter(
    ({ value }) => !isRemoved(context.lookup(value)),
  );
  if (keptEntries.length > 0) {
    names?.set(EMBEDDED_FILES, buildLookupTree(NAME_TREE, keptEntries, context));
    return;
  }
  names?.delete(EMBEDDED_FILES);
  if (getName(catalog, 'PageMode') === 'UseAttachments') catalog.delete(PDFName.of('PageMode'));
}

/** Removes the files of `fileSpecs`, with their names and the comments that carry them. */
export function removeAttachments(document: PdfDocument, fileSpecs: readonly PDFDict[]): void {
  if (fileSpecs.length === 0) return;
  const removedSpecs = new Set<PDFObject | undefined>(fileSpecs);
  const isRemovedSpec: IsRemoved = (object) => removedSpecs.has(object);
  const isRemovedComment: IsRemoved = (object) =>
    object instanceof PDFDict &&
    [object, getDict(object, 'Parent')].some((comment) => isRemovedSpec(getDict(comment, 'FS')));

  removeFromNameTree(document, isRemovedSpec);
  removeElements(document.catalog, 'AF', isRemovedSpec);
  for (const { dict } of document.pages) {
    removeElements(dict, 'AF', isRemovedSpec);
    removeElements(dict, 'Annots', isRemovedComment);
  }
  // Actions, tags and media can still refer to a file specification or to its file.
  for (const fileSpec of fileSpecs) {
    for (const ref of listEmbeddedFileRefs(fileSpec)) {
      if (document.context.lookup(ref) instanceof PDFStream) document.context.delete(ref);
    }
    for (const key of fileSpec.keys()) if (key !== PDFName.Type) fileSpec.delete(key);
  }
}
