import type { PDFObject } from 'pdf-lib/cjs';

import { getDestinationName, getExplicitDestination } from '../catalog/destinations';
import { buildLookupTree, NAME_TREE, type TreeEntry } from '../catalog/lookupTrees';
import { getDict } from '../core/pdfObjects';
import { getPageCoverage, type PageSelection } from './pageSelection';

export function isRemovedDestination(
  selection: PageSelection,
  entry: PDFObject | undefined,
): boolean {
  const pageRef = getExplicitDestination(selection.context, entry)?.get(0);
  return getPageCoverage(selection, pageRef) === 'removed';
}

/** Returns the keys of the entries that it removed. */
export function filterNameTree(
  { catalog, context, editor, index }: PageSelection,
  treeKey: string,
  isRemoved: (value: PDFObject) => boolean,
): PDFObject[] {
  const keptEntries: TreeEntry<string>[] = [];
  const removedKeys: PDFObject[] = [];
  for (const entry of index.nameTrees.get(treeKey) ?? []) {
    if (isRemoved(entry.value)) removedKeys.push(entry.key);
    else keptEntries.push(entry);
  }
  const names = getDict(catalog, 'Names');
  if (names && removedKeys.length > 0) {
    editor.setEntry(names, treeKey, buildLookupTree(NAME_TREE, keptEntries, context));
  }
  return removedKeys;
}

/** Removes the names of removed pages and of destinations on them. Returns the latter. */
export function pruneNames(selection: PageSelection): Set<string> {
  const { catalog, editor } = selection;
  filterNameTree(selection, 'Pages', (pageRef) => editor.isOmitted(pageRef));
  const removedKeys = filterNameTree(selection, 'Dests', (destination) =>
    isRemovedDestination(selection, destination),
  );

  const destinations = getDict(catalog, 'Dests');
  for (const [key, destination] of destinations?.entries() ?? []) {
    if (!isRemovedDestination(selection, destination)) continue;
    editor.deleteEntries(destinations, key);
    removedKeys.push(key);
  }

  const removedNames = new Set<string>();
  for (const key of removedKeys) {
    removedNames.add(getDestinationName(key) ?? '');
  }
  return removedNames;
}
