import type { OutlineEntry } from '../../pdf/renderer';

/** Returns the section that `pageIndex` lies in, or -1. Entries need not be in page order. */
export function findCurrentEntryIndex(entries: readonly OutlineEntry[], pageIndex: number): number {
  const sectionPageIndex = entries.reduce(
    (latest, entry) => (entry.pageIndex <= pageIndex ? Math.max(latest, entry.pageIndex) : latest),
    -1,
  );
  const startsThere = (entry: OutlineEntry): boolean => entry.pageIndex === sectionPageIndex;
  // Of the sections that start on an earlier page, only the last continues.
  return sectionPageIndex === pageIndex
    ? entries.findIndex(startsThere)
    : entries.findLastIndex(startsThere);
}
