import { useNavigationState } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { SearchField } from '../../../components/controls/SearchField';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/display/AppText';
import { ErrorText } from '../../../components/display/ErrorText';
import { useNoteListing } from '../../../hooks/noteData';
import { describeError } from '../../../i18n/describeError';
import type { Quote } from '../../../jobs/reader/appendQuote';
import { getNoteTitle } from '../../../notes/getNoteTitle';
import { getNotePreview } from '../../../notes/search/getNotePreview';
import { parseSearchTerms, searchNotes } from '../../../notes/search/searchNotes';
import type { Note } from '../../../records/records';
import { GUTTER } from '../../../theme/metrics';
import { usePalette } from '../../../theme/PaletteProvider';
import { truncateText } from '../../../utils/truncateText';
import { sortActiveNotes } from '../../notes/noteSelectors';
import { TallSheet } from '../TallSheet';

interface QuoteSheetProps {
  quote: Quote;
  /** Why the last choice could not be saved. */
  error: Error | null;
  /** `note` is undefined for a new note. */
  onSelect(note: Note | undefined): void;
  onClose(): void;
}

interface NoteRowProps {
  note: Note;
  terms: string[];
  onPress(): void;
}

const MAX_PREVIEW_LENGTH = 300;

/** Leaves out a note that is open in an editor beneath the viewer, whose next save would undo the quote. */
function useTargetNotes(): Note[] {
  const routes = useNavigationState((state) => state.routes);
  const notes = useNoteListing().data?.notes;
  return useMemo(() => {
    const openIds = routes.map(({ params }) => params && 'noteId' in params && params.noteId);
    return sortActiveNotes(notes ?? []).filter(({ id }) => !openIds.includes(id));
  }, [routes, notes]);
}

function NoteRow({ note, terms, onPress }: NoteRowProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Touchable onPress={onPress} style={[styles.row, { borderColor: palette.border }]}>
      <AppText variant="button" numberOfLines={1}>
        {getNoteTitle(note) || t('notes.untitled')}
      </AppText>
      <AppText variant="help" color="secondaryText" numberOfLines={1}>
        {getNotePreview(note, terms, MAX_PREVIEW_LENGTH) || t('notes.noText')}
      </AppText>
    </Touchable>
  );
}

export function QuoteSheet({ quote, error, onSelect, onClose }: QuoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const notes = useTargetNotes();
  const [query, setQuery] = useState('');
  const terms = parseSearchTerms(useDeferredValue(query));

  const header = (
    <View style={styles.header}>
      <View style={[styles.quote, { borderColor: palette.accent }]}>
        <AppText numberOfLines={3}>
          {truncateText(quote.text, MAX_PREVIEW_LENGTH).replace(/\s+/g, ' ')}
        </AppText>
        <AppText variant="help" color="secondaryText" numberOfLines={2}>
          {quote.citation}
        </AppText>
      </View>
      <Button icon={Plus} label={t('notes.newNote')} onPress={() => onSelect(undefined)} />
      {notes.length > 0 && (
        <View style={styles.field}>
          <SearchField label={t('notes.search')} defaultValue="" onChange={setQuery} />
        </View>
      )}
    </View>
  );

  return (
    <TallSheet title={t('viewer.quote.title')} onClose={onClose}>
      {error && (
        <View style={styles.error}>
          <ErrorText message={describeError(error, t)} />
        </View>
      )}
      <FlatList
        data={searchNotes(notes, terms)}
        renderItem={({ item }) => (
          <NoteRow note={item} terms={terms} onPress={() => onSelect(item)} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          terms.length > 0 ? (
            <AppText color="secondaryText" style={styles.noResults}>
              {t('notes.noResultsTitle')}
            </AppText>
          ) : null
        }
        windowSize={5}
        // On Android, clipping detaches the header's field and so closes its keyboard.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </TallSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER },
  error: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  header: { gap: 12, paddingBottom: 4 },
  quote: { gap: 4, paddingLeft: 12, borderLeftWidth: 3 },
  field: { flexDirection: 'row' },
  row: { gap: 2, paddingVertical: 10, borderBottomWidth: 1 },
  noResults: { padding: 24, textAlign: 'center' },
});
