import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSaveNotes } from '../../../hooks/noteData';
import { useDevice } from '../../../hooks/services';
import { useShowToast } from '../../../hooks/toasts';
import { appendQuote, type Quote } from '../../../jobs/reader/appendQuote';
import { getNoteTitle } from '../../../notes/getNoteTitle';
import { createEmptyNote } from '../../../records/createEmptyNote';
import { MAX_TITLE_LENGTH, type Note } from '../../../records/records';
import { truncateText } from '../../../utils/truncateText';

interface QuoteRequest {
  quote: Quote;
  /** Undefined for a new note. */
  note: Note | undefined;
}

export function useQuoteSaving(
  newNoteTitle: string,
  onSaved: () => void,
): UseMutationResult<Note, Error, QuoteRequest> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useDevice();
  const showToast = useShowToast();
  const { mutateAsync: saveNotes } = useSaveNotes();

  async function saveQuote({ quote, note }: QuoteRequest): Promise<Note> {
    const target = note ?? {
      ...createEmptyNote(createId(), null),
      title: truncateText(newNoteTitle, MAX_TITLE_LENGTH),
    };
    const body = await appendQuote(target, quote);
    const savedNote = { ...target, ...body, updatedAt: new Date().toISOString() };
    await saveNotes([savedNote]);
    return savedNote;
  }

  function reportSuccess(note: Note): void {
    onSaved();
    showToast({
      tone: 'success',
      message: t('viewer.quote.added', { title: getNoteTitle(note) }),
      actions: [
        {
          label: t('common.open'),
          onPress: () => navigation.navigate('Editor', { noteId: note.id }),
        },
      ],
    });
  }

  return useMutation({ mutationFn: saveQuote, onSuccess: reportSuccess });
}
