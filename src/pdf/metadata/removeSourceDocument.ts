import { PDFName, type PDFObject } from 'pdf-lib/cjs';

import { isSourceDocument } from '../catalog/fileSpecs';
import { buildLookupTree, NAME_TREE, readLookupTree } from '../catalog/lookupTrees';
import type { PdfDocument } from '../core/pdfDocument';
import { getDict, getOneOrMany } from '../core/pdfObjects';

/** The source document of a hybrid PDF repeats its metadata, in a format that is not edited here. */
export function removeSourceDocument({ catalog, context }: PdfDocument): void {
  const isKept = (fileSpec: PDFObject): boolean => !isSourceDocument(context.lookup(fileSpec));
  const names = getDict(catalog, 'Names');
  const entries = readLookupTree(NAME_TREE, getDict(names, 'EmbeddedFiles'));
  const keptEntries = entries.filter(({ value }) => isKept(value));
  if (!names || keptEntries.length === entries.length) return;

  const tree = buildLookupTree(NAME_TREE, keptEntries, context);
  names.set(PDFName.of('EmbeddedFiles'), tree);
  if (catalog.has(PDFName.of('AF'))) {
    catalog.set(PDFName.of('AF'), context.obj(getOneOrMany(catalog, 'AF').filter(isKept)));
  }
}
