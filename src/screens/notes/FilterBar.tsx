import Palette from 'lucide-react-native/icons/palette';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColorSheet } from '../../components/notes/ColorSheet';
import { Icon } from '../../components/display/Icon';
import { SearchField } from '../../components/controls/SearchField';
import { FilterLayout } from '../../components/layout/FilterLayout';
import { Touchable } from '../../components/controls/Touchable';
import type { Folder } from '../../records/records';
import { STRIPE_COLORS } from '../../theme/palette';
import { FolderChips } from './FolderChips';
import type { NoteFilter } from './noteSelectors';
import type { SearchStore } from './useNoteSearch';

interface FilterBarProps {
  search: SearchStore;
  filters: NoteFilter;
  folders: Folder[];
  onChange(changes: NoteFilter): void;
  onQueryChange(query: string): void;
}

function NoteSearchField({
  search,
  onQueryChange,
}: Pick<FilterBarProps, 'search' | 'onQueryChange'>): ReactNode {
  const { t } = useTranslation();
  const { query } = useSyncExternalStore(search.subscribe, search.getState);
  return (
    <SearchField
      label={t('notes.search')}
      query={query}
      onChange={onQueryChange}
      onFocusChange={(isFocused) => search.updateState({ isFocused })}
    />
  );
}

export function FilterBar({
  search,
  filters,
  folders,
  onChange,
  onQueryChange,
}: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const [isColorSheetOpen, setIsColorSheetOpen] = useState(false);
  const color = filters.colorIndex === undefined ? undefined : STRIPE_COLORS[filters.colorIndex];
  const colorLabel = color
    ? t('notes.filteredByColor', { color: t(`notes.colorNames.${color.name}`) })
    : t('notes.filterByColor');

  return (
    <FilterLayout
      chips={<FolderChips folders={folders} folderId={filters.folderId} onChange={onChange} />}
    >
      <NoteSearchField search={search} onQueryChange={onQueryChange} />
      <Touchable
        aria-label={colorLabel}
        onPress={() => setIsColorSheetOpen(true)}
        style={styles.colorButton}
      >
        {color ? (
          <View style={[styles.swatch, { backgroundColor: color.hex }]} />
        ) : (
          <Icon icon={Palette} color="secondaryText" />
        )}
      </Touchable>
      {isColorSheetOpen && (
        <ColorSheet
          title={t('notes.filterByColor')}
          noColorLabel={t('notes.anyColor')}
          colorIndex={filters.colorIndex ?? null}
          onSelect={(colorIndex) => onChange({ colorIndex: colorIndex ?? undefined })}
          onClose={() => setIsColorSheetOpen(false)}
        />
      )}
    </FilterLayout>
  );
}

const styles = StyleSheet.create({
  colorButton: { alignItems: 'center', justifyContent: 'center' },
  swatch: { width: 28, height: 28, borderRadius: 14 },
});
