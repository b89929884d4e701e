import { PDFDict, PDFName, PDFNull, PDFNumber, PDFRef, type PDFObject } from 'pdf-lib/cjs';

import { PdfError } from '../PdfError';
import { checkNestingDepth } from './limits';
import type { PdfDocument, PdfPage } from './pdfDocument';
import { getArray, getDict, getElements, getName, getNumber } from './pdfObjects';

const INHERITABLE_KEYS = [PDFName.Resources, PDFName.MediaBox, PDFName.CropBox, PDFName.Rotate];
const PAGES = PDFName.of('Pages');
const KIDS = PDFName.of('Kids');
const COUNT = PDFName.of('Count');

type InheritedValues = ReadonlyMap<PDFName, PDFObject>;

function hasValue(dict: PDFDict, key: PDFName): boolean {
  return (dict.context.lookup(dict.get(key)) ?? PDFNull) !== PDFNull;
}

function isPage(dict: PDFDict): boolean {
  const type = getName(dict, 'Type');
  if (type === 'Page') return true;
  return type !== 'Pages' && (dict.has(PDFName.Contents) || dict.has(PDFName.MediaBox));
}

function isNode(dict: PDFDict): boolean {
  return getArray(dict, 'Kids') !== undefined;
}

/** Gives a root node to a file whose /Pages is its only page. */
function wrapSinglePage(catalog: PDFDict): void {
  const dict = getDict(catalog, 'Pages');
  if (!dict || isNode(dict) || !isPage(dict) || dict.has(PDFName.Parent)) return;
  catalog.set(PAGES, catalog.context.obj({ Kids: [catalog.get(PAGES)] }));
}

/** Removes the inheritable attributes from `node`, and returns those that its children inherit. */
function takeInheritedValues(node: PDFDict, parentValues: InheritedValues): InheritedValues {
  const values = new Map(parentValues);
  for (const key of INHERITABLE_KEYS) {
    const value = node.get(key);
    // A direct dictionary would be written once for each page.
    if (value instanceof PDFDict) values.set(key, node.context.register(value));
    else if (value && hasValue(node, key)) values.set(key, value);
    node.delete(key);
  }
  return values;
}

/**
 * Lists the pages and normalizes the tree: each page is a distinct indirect object that holds its
 * inherited attributes, and /Type, /Parent and /Count are correct. Rejects if a page is missing.
 */
export function readPageTree(catalog: PDFDict): PdfPage[] {
  const { context } = catalog;
  const pages: PdfPage[] = [];
  const visitedDicts = new Set<PDFDict>();
  let firstInvalidPageNumber: number | undefined;

  function addPage(value: PDFObject, original: PDFDict, inherited: InheritedValues): PdfPage {
    const dict = visitedDicts.has(original) ? original.clone() : original;
    const ref = dict === original && value instanceof PDFRef ? value : context.register(dict);
    visitedDicts.add(original);
    dict.set(PDFName.Type, PDFName.Page);
    inherited.forEach((inheritedValue, key) => {
      if (!hasValue(dict, key)) dict.set(key, inheritedValue);
    });
    const page = { ref, dict };
    pages.push(page);
    return page;
  }

  function addNode(
    value: PDFObject,
    dict: PDFDict,
    parentValues: InheritedValues,
    depth: number,
  ): { ref: PDFRef; dict: PDFDict } {
    checkNestingDepth(depth);
    if (visitedDicts.has(dict)) throw new PdfError('damagedPages');
    visitedDicts.add(dict);
    const ref = value instanceof PDFRef ? value : context.register(dict);
    const inherited = takeInheritedValues(dict, parentValues);
    const firstPageIndex = pages.length;
    const kidRefs: PDFRef[] = [];

    for (const kidValue of getElements(getArray(dict, 'Kids'))) {
      const kidDict = context.lookup(kidValue);
      if (!(kidDict instanceof PDFDict) || !(isNode(kidDict) || isPage(kidDict))) {
        firstInvalidPageNumber ??= pages.length + 1;
        continue;
      }
      const kid = isNode(kidDict)
        ? addNode(kidValue, kidDict, inherited, depth + 1)
        : addPage(kidValue, kidDict, inherited);
      kid.dict.set(PDFName.Parent, ref);
      kidRefs.push(kid.ref);
    }

    dict.set(PDFName.Type, PAGES);
    dict.set(KIDS, context.obj(kidRefs));
    dict.set(COUNT, PDFNumber.of(pages.length - firstPageIndex));
    return { ref, dict };
  }

  wrapSinglePage(catalog);
  const rootDict = getDict(catalog, 'Pages');
  if (!rootDict) throw new PdfError('unreadable', { reason: 'no page tree' });
  const declaredCount = getNumber(rootDict, 'Count') ?? 0;
  const root = addNode(catalog.get(PAGES)!, rootDict, new Map(), 1);
  root.dict.delete(PDFName.Parent);
  catalog.set(PAGES, root.ref);

  // An invalid kid may be a lost page, unless /Count confirms that all pages were found.
  const isComplete = firstInvalidPageNumber
    ? pages.length === declaredCount
    : pages.length >= declaredCount;
  if (!isComplete) {
    throw new PdfError('damagedPages', { pageNumber: firstInvalidPageNumber ?? pages.length + 1 });
  }
  if (pages.length === 0) throw new PdfError('unreadable', { reason: 'no pages' });
  return pages;
}

/** Replaces the document's page tree with a new one that holds `pages`. */
export function setPages(document: PdfDocument, pages: readonly PdfPage[]): void {
  const { context } = document;
  const kids = pages.map((page) => page.ref);
  const rootRef = context.register(context.obj({ Type: PAGES, Kids: kids, Count: pages.length }));
  for (const page of pages) page.dict.set(PDFName.Parent, rootRef);
  document.catalog.set(PAGES, rootRef);
  document.pages = pages;
}

export function getPage({ pages }: PdfDocument, pageIndex: number): PdfPage {
  const page = pages[pageIndex];
  if (!page) throw new PdfError('pageOutOfRange', { page: pageIndex + 1, pageCount: pages.length });
  return page;
}

/** Returns 0, 90, 180 or 270. Readers ignore a /Rotate that is not a multiple of 90. */
export function getPageRotation({ dict }: PdfPage): number {
  const rotation = getNumber(dict, 'Rotate') ?? 0;
  return rotation % 90 === 0 ? ((rotation % 360) + 360) % 360 : 0;
}
