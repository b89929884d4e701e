import { PDFRef, type PDFContext, type PDFDict, type PDFObject } from 'pdf-lib/cjs';

import { listAnnotations, type Annotation } from '../catalog/annotations';
import type { DocumentIndex } from '../catalog/documentIndex';
import { getPage } from '../core/pageTree';
import type { PdfPage } from '../core/pdfDocument';
import { ReversibleEditor } from './ReversibleEditor';

/** The state that the pruning steps for one output share. */
export interface PageSelection {
  index: DocumentIndex;
  context: PDFContext;
  catalog: PDFDict;
  editor: ReversibleEditor;
  /** In output order. */
  keptPages: PdfPage[];
  keptPageRefs: Set<PDFRef>;
  keptAnnotations: Annotation[];
  removedPages: PdfPage[];
  /** Excludes an annotation that a kept page lists too. */
  removedAnnotations: Annotation[];
}

/** Which pages an object belongs to. */
export type Coverage = 'kept' | 'removed' | 'mixed' | 'unknown';

/** A page that is not in the page tree at all counts as removed. */
export function getPageCoverage(
  selection: PageSelection,
  pageRef: PDFObject | undefined,
): Coverage {
  if (!(pageRef instanceof PDFRef)) return 'unknown';
  return selection.keptPageRefs.has(pageRef) ? 'kept' : 'removed';
}

export function combineCoverage(left: Coverage = 'unknown', right: Coverage = 'unknown'): Coverage {
  if (left === 'unknown' || left === right) return right;
  return right === 'unknown' ? left : 'mixed';
}

export function createPageSelection(
  index: DocumentIndex,
  pageIndexes: readonly number[],
): PageSelection {
  const { context, catalog, pages } = index.document;
  const keptPages = pageIndexes.map((pageIndex) => getPage(index.document, pageIndex));
  const keptPageRefs = new Set(keptPages.map((page) => page.ref));
  const keptAnnotations = listAnnotations(keptPages);
  const keptAnnotationDicts = new Set(keptAnnotations.map(({ dict }) => dict));
  return {
    index,
    context,
    catalog,
    editor: new ReversibleEditor(),
    keptPages,
    keptPageRefs,
    keptAnnotations,
    removedPages: pages.filter((page) => !keptPageRefs.has(page.ref)),
    removedAnnotations: index.annotations.filter(({ dict }) => !keptAnnotationDicts.has(dict)),
  };
}
