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
export async function filterNameTree(
  { catalog, context, editor, index, slicer }: PageSelection,
  treeKey: string,
  isRemoved: (value: PDFObject) => boolean,
): Promise<PDFObject[]> {
  const keptEntries: TreeEntry<string>[] = [];
  const removedKeys: PDFObject[] = [];
  for (const entry of index.nameTrees.get(treeKey) ?? []) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    if (isRemoved(entry.value)) removedKeys.push(entry.key);
    else keptEntries.push(entry);
  }
  const names = getDict(catalog, 'Names');
  if (names && removedKeys.length > 0) {
    editor.setEntry(names, treeKey, await buildLookupTree(NAME_TREE, keptEntries, context, slicer));
  }
  return removedKeys;
}

/** Removes the names of removed pages and of destinations on them. Returns the latter. */
export async function pruneNames(selection: PageSelection): Promise<Set<string>> {
  const { catalog, editor, slicer } = selection;
  await filterNameTree(selection, 'Pages', (pageRef) => editor.isOmitted(pageRef));
  const removedKeys = await filterNameTree(selection, 'Dests', (destination) =>
    isRemovedDestination(selection, destination),
  );

  const destinations = getDict(catalog, 'Dests');
  for (const [key, destination] of destinations?.entries() ?? []) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    if (!isRemovedDestination(selection, destination)) continue;
    editor.deleteEntries(destinations, key);
    removedKeys.push(key);
  }

  const removedNames = new Set<string>();
  for (const key of removedKeys) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    removedNames.add(getDestinationName(key) ?? '');
  }
  return removedNames;
}
