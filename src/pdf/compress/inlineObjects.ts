import { PDFArray, PDFDict, PDFName, PDFRef, PDFStream, type PDFObject } from 'pdf-lib/cjs';

import type { PdfDocument } from '../core/pdfDocument';
import { RefMap } from '../core/RefMap';
import { visitDicts } from '../core/visitDicts';

/** The standard allows a direct value for each of these. */
const INLINE_KEYS = [
  ...['A', 'Annots', 'MediaBox', 'Names', 'ParentTree', 'Resources'],
  ...['ColorSpace', 'ExtGState', 'Font', 'Pattern', 'Shading', 'XObject'],
  ...['DescendantFonts', 'W', 'Widths'],
].map((key) => PDFName.of(key));

function countReferences({ context, catalogRef }: PdfDocument): RefMap<number> {
  const counts = new RefMap<number>();
  const stack: (PDFObject | undefined)[] = [catalogRef];
  while (stack.length > 0) {
    const object = stack.pop();
    if (object instanceof PDFRef) {
      const count = counts.get(object) ?? 0;
      counts.set(object, count + 1);
      if (count === 0) stack.push(context.lookup(object));
    } else if (object instanceof PDFStream) stack.push(object.dict);
    else if (object instanceof PDFDict) object.forEach((value) => stack.push(value));
    else if (object instanceof PDFArray) object.asArray().forEach((value) => stack.push(value));
  }
  return counts;
}

/**
 * Puts objects that are used once in the place of their references. Outside an object stream, an
 * indirect object costs 40 bytes more.
 */
export function inlineObjects(document: PdfDocument): void {
  const { context, catalogRef } = document;
  const counts = countReferences(document);
  visitDicts(context, [catalogRef], (dict) => {
    for (const key of INLINE_KEYS) {
      const ref = dict.get(key);
      const value = ref instanceof PDFRef && counts.get(ref) === 1 && context.lookup(ref);
      // A key can also be the name of a font or a layer, which has a type and stays indirect.
      const isUntypedDict = value instanceof PDFDict && !value.has(PDFName.Type);
      if (isUntypedDict || value instanceof PDFArray) dict.set(key, value);
    }
  });
}
