import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useResultPrefetch } from '../../hooks/fileIndexData';
import type { OutputFile } from '../../records/records';
import { SearchField } from '../controls/SearchField';

interface FileSearchFieldProps {
  /** In the order of the list. */
  files: OutputFile[];
  /** The query whose results are shown. */
  query: string;
  onChange(query: string): void;
  onFocusChange?(isFocused: boolean): void;
}

/** Reports a query once its first results have loaded, so that their rows are drawn only once. */
export function FileSearchField({
  files,
  query,
  onChange,
  onFocusChange,
}: FileSearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const prefetchResults = useResultPrefetch(files);
  const [pendingQuery, setPendingQuery] = useState<string>();
  const changeCountRef = useRef(0);

  async function changeQuery(newQuery: string): Promise<void> {
    const changeNumber = ++changeCountRef.current;
    setPendingQuery(newQuery);
    await prefetchResults(newQuery);
    if (changeNumber !== changeCountRef.current) return;
    setPendingQuery(undefined);
    onChange(newQuery);
  }

  return (
    <SearchField
      label={t('files.search')}
      query={pendingQuery ?? query}
      onChange={changeQuery}
      onFocusChange={onFocusChange}
    />
  );
}
