import type { Folder } from '../records/records';

/** Returns the `sortOrder` that puts a new folder after all of `folders`. */
export function getNextSortOrder(folders: readonly Folder[]): number {
  return Math.max(-1, ...folders.map((folder) => folder.sortOrder)) + 1;
}
