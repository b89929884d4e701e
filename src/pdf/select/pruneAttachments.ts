import type { PDFDict, PDFObject, PDFRef } from 'pdf-lib/cjs';

import { isSourceDocument, listEmbeddedFileRefs } from '../catalog/fileSpecs';
import { getOneOrMany } from '../core/pdfObjects';
import type { PageSelection } from './pageSelection';
import { filterNameTree } from './pruneNames';

/** Collects the files that pages or annotations carry (FS) or are associated with (AF). */
function collectAttachedFiles(
  { context }: PageSelection,
  owners: readonly { dict: PDFDict }[],
): Set<PDFRef> {
  const fileRefs = new Set<PDFRef>();
  for (const { dict } of owners) {
    for (const entry of [...getOneOrMany(dict, 'FS'), ...getOneOrMany(dict, 'AF')]) {
      for (const ref of listEmbeddedFileRefs(context.lookup(entry))) fileRefs.add(ref);
    }
  }
  return fileRefs;
}

/**
 * Removes the files that belong only to removed pages, which the catalog may list as well, and a
 * source document, which holds every page.
 */
export function pruneAttachments(selection: PageSelection): void {
  const { catalog, context, editor } = selection;
  const { keptPages, keptAnnotations, removedPages, removedAnnotations } = selection;
  const candidates = collectAttachedFiles(selection, [...removedPages, ...removedAnnotations]);
  const keptFiles = collectAttachedFiles(selection, [...keptPages, ...keptAnnotations]);
  for (const ref of candidates) if (!keptFiles.has(ref)) editor.omitObject(ref);

  function isRemoved(entry: PDFObject): boolean {
    const fileSpec = context.lookup(entry);
    const fileRefs = listEmbeddedFileRefs(fileSpec);
    return isSourceDocument(fileSpec) || fileRefs.some((ref) => editor.isOmitted(ref));
  }
  filterNameTree(selection, 'EmbeddedFiles', isRemoved);
  for (const entry of getOneOrMany(catalog, 'AF').filter(isRemoved)) editor.omitObject(entry);
  editor.removeOmittedElements(catalog, 'AF');
}
