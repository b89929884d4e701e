import type { FileKind, OutputFile } from '../../records/records';

export const FILE_FILTERS = ['all', 'pdf', 'zip', 'text', 'images'] as const;

export type FileFilter = (typeof FILE_FILTERS)[number];

const FILTER_BY_KIND: Record<FileKind, FileFilter> = {
  pdf: 'pdf',
  zip: 'zip',
  age: 'zip',
  txt: 'text',
  html: 'text',
  md: 'text',
  jpg: 'images',
  png: 'images',
};

export function filterFiles(files: OutputFile[], filter: FileFilter): OutputFile[] {
  return filter === 'all' ? files : files.filter((file) => FILTER_BY_KIND[file.kind] === filter);
}
