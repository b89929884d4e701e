import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';

import { AppText } from '../../components/display/AppText';
import { SearchResultList } from '../../components/layout/SearchResultList';
import type { FileSearch } from '../../hooks/useFileSearch';
import { useFormatters } from '../../i18n/LocaleProvider';
import type { FileMatch } from '../../jobs/fileIndex/searchFiles';
import { CARD_GAP, CONTENT_COLUMN, GUTTER } from '../../theme/metrics';
import { FileRow, type FileRowActions } from './FileRow';
import type { OpenRowRef } from './SwipeActions';
import type { FileView } from './useFileView';

interface FileListProps {
  view: FileView;
  search: FileSearch;
  isSearchFocused: boolean;
  /** Undefined outside selection mode. */
  selectedIds: ReadonlySet<string> | undefined;
  header: ReactElement;
  actions: FileRowActions;
}

// Fills a phone's screen. These rows are never unmounted.
const INITIAL_ROW_COUNT = 6;
// A row that can be swiped is slow to mount, and a tap waits for the batch.
const BATCH_ROW_COUNT = 3;

function getMonthNumber(match: FileMatch | undefined): number | undefined {
  const date = match && new Date(match.file.createdAt);
  return date && 12 * date.getFullYear() + date.getMonth();
}

export function FileList({
  view,
  search: { matches, terms },
  isSearchFocused,
  selectedIds,
  header,
  actions,
}: FileListProps): ReactNode {
  const { formatMonth } = useFormatters();
  const listRef = useRef<FlatList<FileMatch>>(null);
  const openRowRef: OpenRowRef = useRef(null);
  const isInDateOrder = view.order === 'date' && terms.length === 0;

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [view]);
  // The open row may now show another file.
  useEffect(() => openRowRef.current?.close(), [matches]);

  function renderRow(match: FileMatch, index: number): ReactElement {
    const startsMonth =
      isInDateOrder && getMonthNumber(match) !== getMonthNumber(matches[index - 1]);
    return (
      <View style={styles.item}>
        {startsMonth && (
          <AppText
            variant="listHeading"
            color="secondaryText"
            role="heading"
            style={index > 0 && styles.laterHeading}
          >
            {formatMonth(match.file.createdAt)}
          </AppText>
        )}
        <FileRow
          {...match}
          terms={terms}
          isSelected={selectedIds?.has(match.file.id)}
          openRowRef={openRowRef}
          actions={actions}
        />
      </View>
    );
  }

  return (
    <SearchResultList
      ref={listRef}
      ListHeaderComponent={header}
      results={matches}
      isSearchFocused={isSearchFocused}
      renderRow={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={BATCH_ROW_COUNT}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER, paddingBottom: 8 },
  item: { gap: 8, marginBottom: CARD_GAP },
  laterHeading: { marginTop: 8 },
});
