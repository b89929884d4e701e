import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFRef,
  type PDFContext,
  type PDFObject,
} from 'pdf-lib/cjs';

import type { PdfDocument } from '../core/pdfDocument';
import { getArray, getDict, getOneOrMany } from '../core/pdfObjects';
import type { DocumentIndex } from './documentIndex';
import { decodeTextString } from './textStrings';

const ELEMENT_PAGE = PDFName.of('Pg');

/** Returns undefined unless `destination` is a named destination. */
export function getDestinationName(destination: PDFObject | undefined): string | undefined {
  return destination instanceof PDFName ? destination.decodeText() : decodeTextString(destination);
}

/** The definition of a named destination may wrap its array in a dictionary. */
export function getExplicitDestination(
  context: PDFContext,
  entry: PDFObject | undefined,
): PDFArray | undefined {
  const value = context.lookup(entry);
  if (value instanceof PDFDict) return getArray(value, 'D');
  return value instanceof PDFArray ? value : undefined;
}

/** The page of a structure element is that of its first content (ISO 32000-2, 12.3.2.3). */
function findElementPage(element: PDFDict): PDFObject | undefined {
  const visited = new Set<PDFDict>();
  let node: PDFObject | undefined = element;
  while (node instanceof PDFDict && !visited.has(node)) {
    if (node.has(ELEMENT_PAGE)) return node.get(ELEMENT_PAGE);
    visited.add(node);
    node = element.context.lookup(getOneOrMany(node, 'K')[0]);
  }
  return undefined;
}

function findPageRef(document: PdfDocument, destination: PDFArray): PDFObject | undefined {
  const target = destination.lookup(0);
  if (target instanceof PDFNumber) return document.pages[target.asNumber()]?.ref;
  return target instanceof PDFDict ? findElementPage(target) : undefined;
}

/**
 * Rewrites destinations that give a page index or a structure element so that they refer to the
 * page itself. They then stay valid when pages move and when tags are removed with their pages.
 */
export function normalizeDestinations({
  document,
  destinationEntries,
  nameTrees,
}: DocumentIndex): void {
  const entries = [
    ...destinationEntries.map(({ owner, key }) => owner.get(key)),
    ...(nameTrees.get('Dests') ?? []).map(({ value }) => value),
    ...(getDict(document.catalog, 'Dests')?.values() ?? []),
  ];
  for (const entry of entries) {
    const destination = getExplicitDestination(document.context, entry);
    const pageRef = destination && findPageRef(document, destination);
    if (pageRef instanceof PDFRef) destination?.set(0, pageRef);
  }
}
