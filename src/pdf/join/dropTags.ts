import { PDFName } from 'pdf-lib/cjs';

import type { PdfDocument } from '../core/pdfDocument';
import { getArray } from '../core/pdfObjects';
import { visitDicts } from '../core/visitDicts';

const STRUCTURE_TREE_ROOT = PDFName.of('StructTreeRoot');
const STRUCT_PARENT = PDFName.of('StructParent');
const STRUCT_PARENTS = PDFName.of('StructParents');
const BOOKMARK_ELEMENT = PDFName.of('SE');
const DESTINATION = PDFName.of('D');
const STRUCTURE_DESTINATION = PDFName.of('SD');

/** Deletes the structure tree and every entry that points into it. */
export function dropTags({ catalog, context }: PdfDocument): void {
  if (!catalog.delete(STRUCTURE_TREE_ROOT)) return;
  visitDicts(context, [catalog], (dict) => {
    dict.delete(STRUCT_PARENT);
    dict.delete(STRUCT_PARENTS);
    // These two keys are short enough to be the name of a resource or of a button's state.
    if (dict.has(BOOKMARK_ELEMENT) && dict.has(PDFName.Title)) dict.delete(BOOKMARK_ELEMENT);
    if (dict.has(DESTINATION) && getArray(dict, 'SD')) dict.delete(STRUCTURE_DESTINATION);
  });
}
