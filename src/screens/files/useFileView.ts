import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFileSearch, type FileSearch } from '../../hooks/useFileSearch';
import type { OutputFile } from '../../records/records';
import { filterFiles, type FileFilter } from './fileFilters';
import { sortFiles, type FileOrder } from './sortFiles';

export interface FileView {
  query: string;
  filter: FileFilter;
  order: FileOrder;
}

interface FileViewState {
  view: FileView;
  search: FileSearch;
  /** Changes whenever files are added, which also resets the view. */
  additionCount: number;
  updateView(changes: Partial<FileView>): void;
}

const DEFAULT_VIEW: FileView = { query: '', filter: 'all', order: 'date' };

/** Holds the search, the filter and the order, and applies them to `files`. */
export function useFileView(files: OutputFile[]): FileViewState {
  const { language } = useTranslation().i18n;
  const [view, setView] = useState(DEFAULT_VIEW);
  const [fileCount, setFileCount] = useState(files.length);
  const [additionCount, setAdditionCount] = useState(0);

  if (files.length !== fileCount) setFileCount(files.length);
  // A leftover view could hide the new file.
  if (files.length > fileCount) {
    setView(DEFAULT_VIEW);
    setAdditionCount(additionCount + 1);
  }

  const listedFiles = useMemo(
    () => sortFiles(filterFiles(files, view.filter), view.order, language),
    [files, view.filter, view.order, language],
  );
  return {
    view,
    search: useFileSearch(listedFiles, view.query),
    additionCount,
    updateView: (changes) => setView((current) => ({ ...current, ...changes })),
  };
}
