import { PDFDict, PDFName, PDFStream, type PDFArray, type PDFObject } from 'pdf-lib/cjs';

import type { PdfPage } from '../core/pdfDocument';
import { getArray, getDict, getNumber } from '../core/pdfObjects';

const ANNOTATION_KEYS = ['Rect', 'FT', 'Dest'].map((key) => PDFName.of(key));
const HIDDEN_OR_NO_VIEW_FLAGS = 0b10_0010;

export interface Annotation {
  /** The object as the page lists it: a reference, or `dict` itself. */
  entry: PDFObject;
  dict: PDFDict;
}

export function listAnnotations(pages: readonly PdfPage[]): Annotation[] {
  const annotations: Annotation[] = [];
  const visitedArrays = new Set<PDFArray>();
  for (const page of pages) {
    const array = getArray(page.dict, 'Annots');
    if (!array || visitedArrays.has(array)) continue;
    visitedArrays.add(array);
    for (const entry of array.asArray()) {
      const dict = page.dict.context.lookup(entry);
      // In a damaged file, the array can list any object.
      const isAnnotation = dict instanceof PDFDict && ANNOTATION_KEYS.some((key) => dict.has(key));
      if (isAnnotation) annotations.push({ entry, dict });
    }
  }
  return annotations;
}

export function isHiddenAnnotation(annotation: PDFDict): boolean {
  return ((getNumber(annotation, 'F') ?? 0) & HIDDEN_OR_NO_VIEW_FLAGS) !== 0;
}

function resolveValues(dict: PDFDict | undefined): (PDFObject | undefined)[] {
  return dict?.values().map((value) => dict.context.lookup(value)) ?? [];
}

/** Lists the appearance streams of every state, and a button's icons. */
export function listAppearanceStreams(annotation: PDFDict): PDFStream[] {
  return [...resolveValues(getDict(annotation, 'AP')), ...resolveValues(getDict(annotation, 'MK'))]
    .flatMap((value) => (value instanceof PDFDict ? resolveValues(value) : value))
    .filter((value) => value instanceof PDFStream);
}
