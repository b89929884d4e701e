type VerticalBounds = Pick<DOMRect, 'top' | 'bottom'>;

/** Binary search. `predicate` must be false for a prefix of `items` and true for the rest. */
function findFirstIndex<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(items[middle] as Item)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/**
 * Returns those of `items`, which are in reading order, that are in the viewport or within its
 * height of it. That margin covers scrolling until the next frame.
 */
export function sliceNearViewport<Item>(
  items: readonly Item[],
  measureItem: (item: Item) => VerticalBounds,
): Item[] {
  return items.slice(
    findFirstIndex(items, (item) => measureItem(item).bottom > -innerHeight),
    findFirstIndex(items, (item) => measureItem(item).top > 2 * innerHeight),
  );
}
