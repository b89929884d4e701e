import type { PDFDict, PDFObject } from 'pdf-lib/cjs';

import { getArray, getElements } from '../core/pdfObjects';

/** Concatenates the arrays at `key`. Returns undefined, which omits an entry, if all are empty. */
export function concatArrays(
  dicts: readonly (PDFDict | undefined)[],
  key: string,
): PDFObject[] | undefined {
  const elements = dicts.flatMap((dict) => getElements(getArray(dict, key)));
  return elements.length > 0 ? elements : undefined;
}
