import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Palette from 'lucide-react-native/icons/palette';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { SkeletonCards } from '../../components/display/SkeletonCards';
import {
  SelectableScreenLayout,
  type SelectionAction,
} from '../../components/layout/SelectableScreenLayout';
import { TransferDialogs } from '../../components/transfer/TransferDialogs';
import { useDevice } from '../../hooks/services';
import { useImportAction } from '../../hooks/useImportAction';
import { useMultiSelection } from '../../hooks/useMultiSelection';
import { useNoteActions } from '../../hooks/useNoteActions';
import { useRestoreAction } from '../../hooks/useRestoreAction';
import { useTransferRunner } from '../../hooks/useTransferRunner';
import { parseSearchTerms, searchNotes } from '../../notes/search/searchNotes';
import type { Folder, Note } from '../../records/records';
import type { NoteListing } from '../../storage/storage';
import { ObservableState } from '../../utils/ObservableState';
import { BackupReminder } from './BackupReminder';
import { EmptyNoteList } from './EmptyNoteList';
import { FilterBar } from './FilterBar';
import { useFirstNotesRecording } from './firstNotes';
import { NewNoteButton } from './NewNoteButton';
import { NoteActionSheet, type NoteSheetRequest } from './NoteActionSheet';
import { NoteList } from './NoteList';
import {
  filterNotes,
  findNotesByIds,
  sortActiveNotes,
  sortOldestFirst,
  type NoteFilter,
} from './noteSelectors';
import { SelectNotesButton } from './SelectNotesButton';
import { UnreadableNotesWarning } from './UnreadableNotesWarning';

interface NoteBrowserProps {
  listing: NoteListing;
  /** False while `listing` holds only the first notes. */
  isComplete: boolean;
  folders: Folder[];
}

/** The Notes tab once its data has loaded. */
export const NoteBrowser = memo(function NoteBrowser({
  listing,
  isComplete,
  folders,
}: NoteBrowserProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDevice();
  const selection = useMultiSelection();
  const { isActive: isSelecting, selectIds } = selection;
  const { deleteNotes } = useNoteActions();
  // Not in the empty state, which unmounts before a transfer has reported its result.
  const transferRunner = useTransferRunner();
  const restoreAction = useRestoreAction(transferRunner);
  const importAction = useImportAction(transferRunner);
  const listRef = useRef<FlatList<Note>>(null);
  const [sheet, setSheet] = useState<NoteSheetRequest | null>(null);
  const [filters, setFilters] = useState<NoteFilter>({});
  const [search] = useState(() => new ObservableState({ query: '', isFocused: false }));
  const { folderId, colorIndex } = filters;
  const wasFolderDeleted = folderId && !folders.some((folder) => folder.id === folderId);
  if (wasFolderDeleted) setFilters({ ...filters, folderId: undefined });

  const activeNotes = useMemo(() => sortActiveNotes(listing.notes), [listing.notes]);
  useFirstNotesRecording(activeNotes, isComplete);
  const filteredNotes = useMemo(
    () => filterNotes(activeNotes, { folderId, colorIndex }),
    [activeNotes, folderId, colorIndex],
  );

  const openNote = useCallback(
    (noteId: string) =>
      navigation.navigate('Editor', {
        noteId,
        searchTerms: parseSearchTerms(search.getState().query),
      }),
    [navigation, search],
  );
  const openMenu = useCallback((noteId: string) => setSheet({ kind: 'menu', ids: [noteId] }), []);

  function resetListView(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    // An action must not apply to notes that are out of view.
    if (isSelecting) selectIds([]);
  }

  function changeQuery(query: string): void {
    search.updateState({ query });
    resetListView();
  }

  function changeFilters(changes: NoteFilter): void {
    const newFilters = { ...filters, ...changes };
    if (newFilters.folderId === folderId && newFilters.colorIndex === colorIndex) return;
    setFilters(newFilters);
    resetListView();
  }

  function clearFilters(): void {
    changeQuery('');
    setFilters({});
  }

  function selectAllMatches(): void {
    const terms = parseSearchTerms(search.getState().query);
    // An export follows the order of selection.
    selectIds(sortOldestFirst(searchNotes(filteredNotes, terms)).map((note) => note.id));
  }

  function startNote(): void {
    // The search and the colour filter would hide the new note.
    changeQuery('');
    changeFilters({ colorIndex: undefined });
    navigation.navigate('Editor', { noteId: device.createId(), folderId: folderId ?? undefined });
  }

  function openSelectionSheet(kind: NoteSheetRequest['kind']): void {
    setSheet({ kind, ids: [...selection.ids] });
  }

  async function deleteSelection(): Promise<void> {
    if (await deleteNotes([...selection.ids])) selection.endSelection();
  }

  const selectionActions: SelectionAction[] = [
    { label: t('notes.move'), icon: FolderInput, onPress: () => openSelectionSheet('folder') },
    { label: t('notes.color'), icon: Palette, onPress: () => openSelectionSheet('color') },
    { label: t('notes.export'), icon: FileUp, onPress: () => openSelectionSheet('export') },
    { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: deleteSelection },
  ];

  return (
    <SelectableScreenLayout
      title={t('app.tabs.notes')}
      actions={
        <>
          <IconButton
            icon={Trash}
            label={t('recentlyDeleted.title')}
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
          <SelectNotesButton
            notes={filteredNotes}
            search={search}
            isDisabled={!isComplete}
            onPress={() => selectIds([])}
          />
        </>
      }
      selection={selection}
      selectionActions={selectionActions}
      onSelectAll={selectAllMatches}
    >
      <FilterBar
        search={search}
        filters={filters}
        folders={folders}
        onChange={changeFilters}
        onQueryChange={changeQuery}
      />
      {listing.unreadableCount > 0 && <UnreadableNotesWarning count={listing.unreadableCount} />}
      <BackupReminder activeNotes={activeNotes} />
      <NoteList
        listRef={listRef}
        notes={filteredNotes}
        folders={folders}
        search={search}
        selectedIds={isSelecting ? selection.ids : undefined}
        onPress={isSelecting ? selection.toggleId : openNote}
        onOpenMenu={openMenu}
        renderEmpty={(hasTerms) =>
          isComplete ? (
            <EmptyNoteList
              hasNotes={activeNotes.length > 0}
              isSearching={hasTerms || colorIndex !== undefined}
              onCreate={startNote}
              onClearFilters={clearFilters}
              restoreAction={restoreAction}
              importAction={importAction}
            />
          ) : (
            <SkeletonCards />
          )
        }
      />
      <NewNoteButton isHidden={isSelecting} onPress={startNote} />
      {sheet && (
        <NoteActionSheet
          kind={sheet.kind}
          notes={findNotesByIds(activeNotes, sheet.ids)}
          selection={selection}
          onChange={setSheet}
        />
      )}
      <TransferDialogs runner={transferRunner} />
    </SelectableScreenLayout>
  );
});
