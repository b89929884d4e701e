import ScanText from 'lucide-react-native/icons/scan-text';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '../../../components/controls/SearchField';
import { EmptyState } from '../../../components/display/EmptyState';
import { ErrorState } from '../../../components/display/ErrorState';
import { useRecognitionAction } from '../../../hooks/useRecognitionAction';
import type { FileReference } from '../../../storage/createFileReference';
import { GUTTER } from '../../../theme/metrics';
import { ActionBanner } from '../ActionBanner';
import { TallSheet } from '../TallSheet';
import type { Reader } from '../useReader';
import { MatchList } from './MatchList';
import { SearchStatus } from './SearchStatus';

interface DocumentFindSheetProps {
  file: FileReference;
  reader: Reader;
  onSelect(matchIndex: number): void;
  /** Also called after `onSelect`. */
  onClose(): void;
}

const TYPING_DELAY_MS = 200;

function SearchResults({ file, reader, onSelect, onClose }: DocumentFindSheetProps): ReactNode {
  const { search, pageCount, pageLabels } = reader;
  const { t } = useTranslation();
  const state = useSyncExternalStore(search.subscribe, search.getState);
  const { status, matches, query, emptyPageCount } = state;
  const recognitionAction = useRecognitionAction(file, { onOpen: onClose });

  if (status === 'idle') {
    return (
      <EmptyState
        icon={Search}
        title={t('viewer.find.idleTitle')}
        hint={t('viewer.find.idleHint')}
      />
    );
  }
  if (status === 'failed') {
    return (
      <ErrorState
        title={t('viewer.find.failedTitle')}
        error={state.error}
        onRetry={() => void search.searchFor(query)}
      />
    );
  }
  if (status === 'done' && emptyPageCount === pageCount) {
    return (
      <EmptyState
        icon={ScanText}
        title={t('viewer.find.noTextTitle')}
        hint={t('viewer.find.noTextHint')}
        action={recognitionAction}
      />
    );
  }
  const emptyPagesBanner = status === 'done' && emptyPageCount > 0 && (
    <ActionBanner
      message={t('viewer.find.emptyPages', { count: emptyPageCount })}
      action={recognitionAction}
    />
  );
  if (status === 'done' && matches.length === 0 && state.damagedPageCount === 0) {
    return (
      <>
        <EmptyState
          icon={SearchX}
          title={t('editor.find.noMatches')}
          hint={t('viewer.find.noMatchesHint')}
        />
        {emptyPagesBanner}
      </>
    );
  }
  return (
    <>
      <SearchStatus state={state} pageCount={pageCount} />
      <MatchList
        key={query}
        matches={matches}
        activeIndex={state.activeIndex}
        pageLabels={pageLabels}
        onSelect={onSelect}
      />
      {emptyPagesBanner}
    </>
  );
}

export function DocumentFindSheet({
  file,
  reader,
  onSelect,
  onClose,
}: DocumentFindSheetProps): ReactNode {
  const { search } = reader;
  const { t } = useTranslation();
  const [query, setQuery] = useState(search.getState().query);

  useEffect(() => {
    const controller = new AbortController();
    void search.preloadPages(controller.signal);
    return () => controller.abort();
  }, [search]);
  useEffect(() => {
    if (query === search.getState().query) return undefined;
    const timer = setTimeout(() => search.searchFor(query), TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [search, query]);

  function selectMatch(matchIndex: number): void {
    onSelect(matchIndex);
    onClose();
  }

  return (
    <TallSheet title={t('viewer.find.title')} onClose={onClose}>
      <View style={styles.field}>
        <SearchField
          label={t('viewer.find.field')}
          defaultValue={query}
          autoFocus={query === ''}
          onChange={setQuery}
        />
      </View>
      <SearchResults file={file} reader={reader} onSelect={selectMatch} onClose={onClose} />
    </TallSheet>
  );
}

const styles = StyleSheet.create({ field: { flexDirection: 'row', paddingHorizontal: GUTTER } });
