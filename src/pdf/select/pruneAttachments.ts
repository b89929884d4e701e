import type { PDFObject } from 'pdf-lib/cjs';

import { listOwnedAttachments } from '../attachments/listAttachments';
import { listEmbeddedFileRefs } from '../catalog/fileSpecs';
import { getOneOrMany } from '../core/pdfObjects';
import type { PageSelection } from './pageSelection';
import { filterNameTree } from './pruneNames';

/** Removes the files that belong only to removed pages, which the catalog may list as well. */
export function pruneAttachments(selection: PageSelection): void {
  const { catalog, context, editor } = selection;
  const { keptPages, keptAnnotations, removedPages, removedAnnotations } = selection;
  const removedSpecs = listOwnedAttachments([...removedPages, ...removedAnnotations]);
  const keptSpecs = listOwnedAttachments([...keptPages, ...keptAnnotations]);
  const keptFiles = new Set(keptSpecs.flatMap(listEmbeddedFileRefs));
  for (const ref of removedSpecs.flatMap(listEmbeddedFileRefs)) {
    if (!keptFiles.has(ref)) editor.omitObject(ref);
  }

  const isRemoved = (entry: PDFObject): boolean =>
    listEmbeddedFileRefs(context.lookup(entry)).some((ref) => editor.isOmitted(ref));
  filterNameTree(selection, 'EmbeddedFiles', isRemoved);
  for (const entry of getOneOrMany(catalog, 'AF').filter(isRemoved)) editor.omitObject(entry);
  editor.removeOmittedElements(catalog, 'AF');
}
