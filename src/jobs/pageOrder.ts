// An order lists the original page indexes by their new position.

type PageOrder = readonly number[];

/** Gathers the selected pages at the 0-based `position`, or at the end if they do not fit there. */
export function movePagesTo(
  order: PageOrder,
  selected: ReadonlySet<number>,
  position: number,
): number[] {
  const movedPages = order.filter((pageIndex) => selected.has(pageIndex));
  const otherPages = order.filter((pageIndex) => !selected.has(pageIndex));
  return otherPages.slice(0, position).concat(movedPages, otherPages.slice(position));
}

/** Swaps each selected page with the unselected page before it. */
export function movePagesEarlier(order: PageOrder, selected: ReadonlySet<number>): number[] {
  const result: number[] = [];
  for (const pageIndex of order) {
    const previousPage = result.at(-1);
    const canMove =
      selected.has(pageIndex) && previousPage !== undefined && !selected.has(previousPage);
    result.splice(canMove ? -1 : result.length, 0, pageIndex);
  }
  return result;
}

/** Swaps each selected page with the unselected page after it. */
export function movePagesLater(order: PageOrder, selected: ReadonlySet<number>): number[] {
  return movePagesEarlier(order.toReversed(), selected).reverse();
}
