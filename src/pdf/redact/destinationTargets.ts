import type { PDFArray, PDFDict, PDFObject } from 'pdf-lib/cjs';

import { getDestinationName, getExplicitDestination } from '../catalog/destinations';
import type { DictEntry, DocumentIndex } from '../catalog/documentIndex';
import { getDict } from '../core/pdfObjects';

export interface DestinationTarget extends DictEntry {
  /** Undefined if the entry holds the destination itself. */
  name: string | undefined;
  destination: PDFArray | undefined;
}

/** Resolves every entry that leads to a position in this document. */
export function listDestinationTargets(index: DocumentIndex): DestinationTarget[] {
  const { catalog, context } = index.document;
  const definitions: [PDFObject, PDFObject][] = [
    ...(index.nameTrees.get('Dests') ?? []).map(({ key, value }): [PDFObject, PDFObject] => [
      key,
      value,
    ]),
    ...(getDict(catalog, 'Dests')?.entries() ?? []),
  ];
  const valueByName = new Map(definitions.map(([key, value]) => [getDestinationName(key), value]));
  return index.destinationEntries.map((entry) => {
    const value = entry.owner.lookup(entry.key);
    const name = getDestinationName(value);
    const destination = getExplicitDestination(context, name ? valueByName.get(name) : value);
    return { ...entry, name, destination };
  });
}

/** Returns a function that gives the reference of the page to which a bookmark leads. */
export function createTargetPageFinder(
  index: DocumentIndex,
): (bookmark: PDFDict) => PDFObject | undefined {
  const pageRefByOwner = new Map<PDFDict | undefined, PDFObject | undefined>(
    listDestinationTargets(index).map(({ owner, destination }) => [owner, destination?.get(0)]),
  );
  return (bookmark) => pageRefByOwner.get(bookmark) ?? pageRefByOwner.get(getDict(bookmark, 'A'));
}
