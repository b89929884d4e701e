// Name trees and number trees (ISO 32000-1, 7.9.6 and 7.9.7).
import { PDFNumber, type PDFContext, type PDFDict, type PDFObject, type PDFRef } from 'pdf-lib/cjs';

import { getArray } from '../core/pdfObjects';
import { flattenTree } from './flattenTree';
import { getBinaryString } from './textStrings';

const ENTRIES_PER_LEAF = 256;

export interface TreeEntry<SortKey> {
  key: PDFObject;
  sortKey: SortKey;
  /** Unresolved. */
  value: PDFObject;
}

interface TreeType<SortKey> {
  entriesKey: string;
  getSortKey(key: PDFObject): SortKey | undefined;
}

export const NAME_TREE: TreeType<string> = { entriesKey: 'Names', getSortKey: getBinaryString };

export const NUMBER_TREE: TreeType<number> = {
  entriesKey: 'Nums',
  getSortKey: (key) => (key instanceof PDFNumber ? key.asNumber() : undefined),
};

export function readLookupTree<SortKey>(
  type: TreeType<SortKey>,
  root: PDFDict | undefined,
): TreeEntry<SortKey>[] {
  if (!root) return [];
  const entries: TreeEntry<SortKey>[] = [];
  for (const node of flattenTree(root.context, [root], 'Kids')) {
    const pairs = getArray(node.dict, type.entriesKey);
    for (let index = 0; pairs && index + 1 < pairs.size(); index += 2) {
      const key = pairs.lookup(index);
      const sortKey = key && type.getSortKey(key);
      if (key && sortKey !== undefined) entries.push({ key, sortKey, value: pairs.get(index + 1) });
    }
  }
  return entries;
}

function compareEntries<SortKey>(left: TreeEntry<SortKey>, right: TreeEntry<SortKey>): number {
  if (left.sortKey === right.sortKey) return 0;
  return left.sortKey < right.sortKey ? -1 : 1;
}

export function buildLookupTree<SortKey>(
  type: TreeType<SortKey>,
  entries: readonly TreeEntry<SortKey>[],
  context: PDFContext,
): PDFRef {
  const sortedEntries = [...entries].sort(compareEntries);
  const getPairs = (start: number): PDFObject[] =>
    sortedEntries.slice(start, start + ENTRIES_PER_LEAF).flatMap(({ key, value }) => [key, value]);
  if (entries.length <= ENTRIES_PER_LEAF) {
    return context.register(context.obj({ [type.entriesKey]: getPairs(0) }));
  }
  const leafRefs: PDFRef[] = [];
  for (let start = 0; start < entries.length; start += ENTRIES_PER_LEAF) {
    const pairs = getPairs(start);
    const leaf = context.obj({ Limits: [pairs[0], pairs.at(-2)], [type.entriesKey]: pairs });
    leafRefs.push(context.register(leaf));
  }
  return context.register(context.obj({ Kids: leafRefs }));
}
