import { PDFName, type PDFObject } from 'pdf-lib/cjs';

import type { TimeSlicer } from '../../utils/TimeSlicer';
import { isSourceDocument } from '../catalog/fileSpecs';
import { buildLookupTree, NAME_TREE, readLookupTree } from '../catalog/lookupTrees';
import type { PdfDocument } from '../core/pdfDocument';
import { getDict, getOneOrMany } from '../core/pdfObjects';

/** The source document of a hybrid PDF repeats its metadata, in a format that is not edited here. */
export async function removeSourceDocument(
  { catalog, context }: PdfDocument,
  slicer: TimeSlicer,
): Promise<void> {
  const isKept = (fileSpec: PDFObject): boolean => !isSourceDocument(context.lookup(fileSpec));
  const names = getDict(catalog, 'Names');
  const entries = await readLookupTree(NAME_TREE, getDict(names, 'EmbeddedFiles'), slicer);
  const keptEntries = entries.filter(({ value }) => isKept(value));
  if (!names || keptEntries.length === entries.length) return;

  const tree = await buildLookupTree(NAME_TREE, keptEntries, context, slicer);
  names.set(PDFName.of('EmbeddedFiles'), tree);
  if (catalog.has(PDFName.of('AF'))) {
    catalog.set(PDFName.of('AF'), context.obj(getOneOrMany(catalog, 'AF').filter(isKept)));
  }
}
