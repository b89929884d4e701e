import SquarePen from 'lucide-react-native/icons/square-pen';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { useFolders } from '../../hooks/folderData';
import { useNoteListing } from '../../hooks/noteData';
import { useDevice } from '../../hooks/services';
import type { StackRoutes } from '../../navigation/routes';
import { parseSearchTerms } from '../../notes/search/searchNotes';
import { usePalette } from '../../theme/PaletteProvider';
import { ObservableState } from '../../utils/ObservableState';
import { FilterBar } from '../notes/FilterBar';
import { NoteList } from '../notes/NoteList';
import { filterNotes, sortActiveNotes, type NoteFilter } from '../notes/noteSelectors';

interface NoteSidebarProps {
  openNoteId: string;
  onOpen(params: StackRoutes['Editor']): Promise<void>;
}

/** The notes beside the editor. It changes no note, because the editor's draft owns the open one. */
export function NoteSidebar({ openNoteId, onOpen }: NoteSidebarProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { createId } = useDevice();
  const allNotes = useNoteListing().data?.notes;
  const folders = useFolders().data ?? [];
  const listRef = useRef<FlatList>(null);
  const [filters, setFilters] = useState<NoteFilter>({});
  const [search] = useState(() => new ObservableState({ query: '', isFocused: false }));
  const notes = useMemo(
    () => filterNotes(sortActiveNotes(allNotes ?? []), filters),
    [allNotes, filters],
  );

  function startNote(): Promise<void> {
    search.updateState({ query: '' });
    setFilters({ folderId: filters.folderId });
    return onOpen({ noteId: createId(), folderId: filters.folderId ?? undefined });
  }

  return (
    <View style={[styles.sidebar, { borderColor: palette.border }]}>
      <ScreenLayout
        kind="stack"
        title={t('app.tabs.notes')}
        actions={<IconButton icon={SquarePen} label={t('notes.newNote')} onPress={startNote} />}
      >
        <FilterBar
          search={search}
          filters={filters}
          folders={folders}
          onChange={(changes) => setFilters({ ...filters, ...changes })}
          onQueryChange={(query) => search.updateState({ query })}
        />
        <NoteList
          listRef={listRef}
          notes={notes}
          folders={folders}
          search={search}
          openNoteId={openNoteId}
          onPress={(noteId) =>
            onOpen({ noteId, searchTerms: parseSearchTerms(search.getState().query) })
          }
          renderEmpty={() => null}
        />
      </ScreenLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 320, borderRightWidth: 1 },
});
