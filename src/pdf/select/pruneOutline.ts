import type { PDFDict } from 'pdf-lib/cjs';

import { buildOutline, type OutlineItem } from '../catalog/outline';
import type { PageSelection } from './pageSelection';
import { hasTarget } from './pruneActions';

/** A bookmark that never had a target is a heading, and is removed with its last descendant. */
function findRemovedItems(
  { index }: PageSelection,
  prunedOwners: ReadonlySet<PDFDict>,
): Set<OutlineItem> {
  const removedItems = new Set<OutlineItem>();
  const parents = new Set<OutlineItem | undefined>();
  const ancestorsOfKeptItems = new Set<OutlineItem | undefined>();
  for (const item of index.outline.toReversed()) {
    const isEmptiedHeading = parents.has(item) && !ancestorsOfKeptItems.has(item);
    const isRemoved = !hasTarget(item.dict) && (prunedOwners.has(item.dict) || isEmptiedHeading);
    if (isRemoved) removedItems.add(item);
    if (!isRemoved || ancestorsOfKeptItems.has(item)) ancestorsOfKeptItems.add(item.parent);
    parents.add(item.parent);
  }
  return removedItems;
}

/**
 * Removes the bookmarks that lost their target in `pruneActions`. Their titles are text of removed
 * pages, so their remaining children move up a level.
 */
export function pruneOutline(selection: PageSelection, prunedOwners: ReadonlySet<PDFDict>): void {
  const { catalog, context, editor, index } = selection;
  const removedItems = findRemovedItems(selection, prunedOwners);
  const keptItems: OutlineItem[] = [];
  const newParentByOldParent = new Map<OutlineItem | undefined, OutlineItem | undefined>();
  for (const item of index.outline) {
    const newItem = { dict: item.dict, parent: newParentByOldParent.get(item.parent) };
    newParentByOldParent.set(item, removedItems.has(item) ? newItem.parent : newItem);
    if (!removedItems.has(item)) keptItems.push(newItem);
  }
  editor.setEntry(catalog, 'Outlines', buildOutline(keptItems, context));
}
