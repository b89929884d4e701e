import { PDFDict, PDFName, PDFNull, PDFNumber, PDFRef, type PDFObject } from 'pdf-lib/cjs';

import type { TimeSlicer } from '../../utils/TimeSlicer';
import { PdfError } from '../PdfError';
import { checkNestingDepth } from './limits';
import type { PdfDocument, PdfPage } from './pdfDocument';
import { getArray, getName, getNumber } from './pdfObjects';

const INHERITABLE_KEYS = [PDFName.Resources, PDFName.MediaBox, PDFName.CropBox, PDFName.Rotate];
const PAGES = PDFName.of('Pages');
const COUNT = PDFName.of('Count');

type InheritedValues = ReadonlyMap<PDFName, PDFObject>;

function hasValue(dict: PDFDict, key: PDFName): boolean {
  return (dict.lookup(key) ?? PDFNull) !== PDFNull;
}

function isPage(dict: PDFDict): boolean {
  const type = getName(dict, 'Type');
  if (type === 'Page') return true;
  return type !== 'Pages' && (dict.has(PDFName.Contents) || dict.has(PDFName.MediaBox));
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
export async function readPageTree(catalog: PDFDict, slicer: TimeSlicer): Promise<PdfPage[]> {
  const { context } = catalog;
  const pages: PdfPage[] = [];
  const visitedDicts = new Set<PDFDict>();

  function addPage(value: PDFObject, original: PDFDict, inherited: InheritedValues): PdfPage {
    if (!isPage(original)) throw new PdfError('damagedPages');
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

  async function addNode(
    value: PDFObject,
    dict: PDFDict,
    parentValues: InheritedValues,
    depth: number,
  ): Promise<{ ref: PDFRef; dict: PDFDict }> {
    checkNestingDepth(depth);
    const kids = getArray(dict, 'Kids');
    if (!kids || visitedDicts.has(dict)) throw new PdfError('damagedPages');
    visitedDicts.add(dict);
    const ref = value instanceof PDFRef ? value : context.register(dict);
    const inherited = takeInheritedValues(dict, parentValues);
    const firstPageIndex = pages.length;

    for (let index = 0; index < kids.size(); index++) {
      const kidDict = kids.lookup(index);
      if (!(kidDict instanceof PDFDict)) throw new PdfError('damagedPages');
      const kid = getArray(kidDict, 'Kids')
        ? await addNode(kids.get(index), kidDict, inherited, depth + 1)
        : addPage(kids.get(index), kidDict, inherited);
      kid.dict.set(PDFName.Parent, ref);
      kids.set(index, kid.ref);
      if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    }

    const pageCount = pages.length - firstPageIndex;
    const isRoot = depth === 1;
    if (isRoot && pageCount < (getNumber(dict, 'Count') ?? 0)) throw new PdfError('damagedPages');
    dict.set(PDFName.Type, PAGES);
    dict.set(COUNT, PDFNumber.of(pageCount));
    return { ref, dict };
  }

  const rootValue = catalog.get(PAGES);
  const rootDict = context.lookup(rootValue);
  if (rootValue && rootDict instanceof PDFDict) {
    const root = await addNode(rootValue, rootDict, new Map(), 1);
    root.dict.delete(PDFName.Parent);
    catalog.set(PAGES, root.ref);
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
