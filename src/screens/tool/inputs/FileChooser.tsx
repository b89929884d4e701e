import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckboxIndicator } from '../../../components/controls/CheckboxIndicator';
import { Touchable } from '../../../components/controls/Touchable';
import { Spinner } from '../../../components/display/Spinner';
import { FileSearchField } from '../../../components/files/FileSearchField';
import { IndexingNotice, NoMatchingFiles } from '../../../components/files/fileSearchStates';
import { FileSummary } from '../../../components/files/FileSummary';
import { SearchResultList } from '../../../components/layout/SearchResultList';
import { useFileSearch } from '../../../hooks/useFileSearch';
import type { OutputFile } from '../../../records/records';
import { GUTTER } from '../../../theme/metrics';

interface FileChooserProps {
  files: OutputFile[];
  /** Makes each row a checkbox. */
  selectedIds?: ReadonlySet<string>;
  onPress(file: OutputFile): void;
}

// Room for the message that nothing matches.
const MIN_SEARCH_HEIGHT = 340;

/** A searchable list of files for a sheet. */
export function FileChooser({ files, selectedIds, onPress }: FileChooserProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const [fullHeight, setFullHeight] = useState(0);
  const { terms, matches, isLoading, prefetchResults } = useFileSearch(files, query);
  const isSearching = terms.length > 0;
  const emptyState = isLoading ? (
    <Spinner label={t('common.loading')} style={styles.spinner} />
  ) : (
    <NoMatchingFiles />
  );

  return (
    <View
      onLayout={({ nativeEvent }) => isSearching || setFullHeight(nativeEvent.layout.height)}
      // The sheet would otherwise shrink with the results, and move the field at each keystroke.
      style={[styles.chooser, isSearching && { height: Math.max(fullHeight, MIN_SEARCH_HEIGHT) }]}
    >
      <View style={styles.searchRow}>
        <FileSearchField
          query={query}
          prefetchResults={prefetchResults}
          onChange={setQuery}
          onFocusChange={setIsSearchFocused}
        />
      </View>
      {isSearching && <IndexingNotice />}
      {matches.length === 0 ? (
        emptyState
      ) : (
        <SearchResultList
          results={matches}
          isSearchFocused={isSearchFocused}
          contentContainerStyle={styles.list}
          renderRow={(match) => (
            <Touchable
              role={selectedIds ? 'checkbox' : 'button'}
              aria-checked={selectedIds?.has(match.file.id)}
              onPress={() => onPress(match.file)}
              style={styles.row}
            >
              <FileSummary {...match} terms={terms} />
              {selectedIds && <CheckboxIndicator isChecked={selectedIds.has(match.file.id)} />}
            </Touchable>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { flexShrink: 1 },
  searchRow: { flexDirection: 'row', paddingHorizontal: GUTTER, paddingBottom: 4 },
  spinner: { flex: 1 },
  list: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
});
