import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '../controls/SearchField';

interface FileSearchFieldProps {
  /** The query whose results are shown. */
  query: string;
  prefetchResults(query: string): Promise<void>;
  onChange(query: string): void;
  onFocusChange(isFocused: boolean): void;
}

/** Reports a query once its first results have loaded, so that their rows are drawn only once. */
export function FileSearchField({
  query,
  prefetchResults,
  onChange,
  onFocusChange,
}: FileSearchFieldProps): ReactNode {
  const { t } = useTranslation();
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
