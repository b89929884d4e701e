import { PDFArray, PDFDict, PDFRef, PDFStream, type PDFContext, type PDFObject } from 'pdf-lib/cjs';

import { RefMap } from './RefMap';

/**
 * Calls `visit` for every dictionary reachable from `roots`, those of streams included. Entries
 * that `visit` deletes are not followed.
 */
export function visitDicts(
  context: PDFContext,
  roots: readonly PDFObject[],
  visit: (dict: PDFDict, ref: PDFRef | undefined) => void,
): void {
  const visitedRefs = new RefMap<boolean>();
  const stack = [...roots];
  while (stack.length > 0) {
    let object = stack.pop();
    const ref = object instanceof PDFRef ? object : undefined;
    if (ref) {
      if (visitedRefs.get(ref)) continue;
      visitedRefs.set(ref, true);
      object = context.lookup(ref);
      if (object instanceof PDFStream) object = object.dict;
    }
    if (object instanceof PDFDict) {
      visit(object, ref);
      object.forEach((value) => stack.push(value));
    } else if (object instanceof PDFArray) {
      object.asArray().forEach((element) => stack.push(element));
    }
  }
}
