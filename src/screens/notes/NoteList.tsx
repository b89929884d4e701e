import { useScrollToTop } from '@react-navigation/native';
import { useSyncExternalStore, type ReactElement, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';

import { AppText } from '../../components/display/AppText';
import { SearchResultList } from '../../components/layout/SearchResultList';
import { NoteSummaryCard } from '../../components/notes/NoteSummaryCard';
import { useFormatters } from '../../i18n/LocaleProvider';
import type { Folder, Note } from '../../records/records';
import { CARD_GAP, CONTENT_COLUMN, GUTTER } from '../../theme/metrics';
import { NEW_NOTE_BUTTON_CLEARANCE } from './NewNoteButton';
import { useNoteSearch, type SearchStore } from './useNoteSearch';

interface NoteListProps {
  listRef: RefObject<FlatList<Note> | null>;
  /** Pinned notes come first. */
  notes: Note[];
  folders: Folder[];
  search: SearchStore;
  /** Undefined outside selection mode. */
  selectedIds?: ReadonlySet<string>;
  openNoteId?: string;
  onPress(noteId: string): void;
  onOpenMenu?(noteId: string): void;
  renderEmpty(hasTerms: boolean): ReactNode;
}

// In screen heights. Entering selection mode renders every mounted card again.
const WINDOW_SIZE = 7;
// Fills a phone's screen. These cards are never unmounted.
const INITIAL_CARD_COUNT = 7;

/** Lists those of `notes` that match the search. */
export function NoteList({
  listRef,
  notes,
  folders,
  search,
  selectedIds,
  openNoteId,
  onPress,
  onOpenMenu,
  renderEmpty,
}: NoteListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { query, isFocused: isSearchFocused } = useSyncExternalStore(
    search.subscribe,
    search.getState,
  );
  const { terms, matchingNotes, loadAllMatches } = useNoteSearch(notes, query);
  useScrollToTop(listRef);

  function formatCaption({ updatedAt, folderId }: Note): string {
    const folder = folders.find(({ id }) => id === folderId);
    return folder ? `${formatDate(updatedAt)} · ${folder.name}` : formatDate(updatedAt);
  }

  function renderNote(note: Note, index: number): ReactElement {
    const startsSection = note.pinned !== (matchingNotes[index - 1]?.pinned ?? false);
    return (
      <View style={styles.row}>
        {startsSection && (
          <AppText
            variant="listHeading"
            color="secondaryText"
            role="heading"
            style={styles.heading}
          >
            {t(note.pinned ? 'notes.pinned' : 'notes.others')}
          </AppText>
        )}
        <NoteSummaryCard
          note={note}
          caption={formatCaption(note)}
          terms={terms}
          isSelected={selectedIds?.has(note.id)}
          isOpen={note.id === openNoteId}
          onPress={onPress}
          onOpenMenu={onOpenMenu}
        />
      </View>
    );
  }

  if (matchingNotes.length === 0) return renderEmpty(terms.length > 0);
  return (
    <SearchResultList
      ref={listRef}
      results={matchingNotes}
      isSearchFocused={isSearchFocused}
      onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && loadAllMatches()}
      renderRow={renderNote}
      windowSize={WINDOW_SIZE}
      initialNumToRender={INITIAL_CARD_COUNT}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 4, paddingBottom: NEW_NOTE_BUTTON_CLEARANCE },
  row: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER, paddingBottom: CARD_GAP },
  heading: { paddingTop: 4, paddingBottom: 8 },
});
