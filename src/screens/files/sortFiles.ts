import type { OutputFile } from '../../records/records';
import { removeExtension } from '../../utils/fileNames';

export const FILE_ORDERS = ['date', 'name', 'size'] as const;

export type FileOrder = (typeof FILE_ORDERS)[number];

/** `files` is newest first, which also breaks the ties of the other orders. */
export function sortFiles(files: OutputFile[], order: FileOrder, localeTag: string): OutputFile[] {
  if (order === 'date') return files;
  if (order === 'size')
    return [...files].sort((first, second) => second.sizeBytes - first.sizeBytes);
  const collator = new Intl.Collator(localeTag, { numeric: true });
  return files
    .map((file) => ({ file, baseName: removeExtension(file.name) }))
    .sort((first, second) => collator.compare(first.baseName, second.baseName))
    .map(({ file }) => file);
}
