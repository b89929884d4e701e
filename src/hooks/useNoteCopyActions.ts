import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { exportText } from '../notes/export/exportText';
import { loadNoteDocument } from '../notes/export/loadNoteDocument';
import { MAX_TITLE_LENGTH, type Note } from '../records/records';
import { TimeSlicer } from '../utils/TimeSlicer';
import { truncateText } from '../utils/truncateText';
import { useSaveNotes } from './noteData';
import { useDevice } from './services';
import { useShowError, useShowToast } from './toasts';

// Android passes the text through a 1 MB buffer, as UTF-16 and more than once.
const MAX_SENT_TEXT_LENGTH = 100_000;

/** Both report their outcome in a toast, and neither rejects. */
interface NoteCopyActions {
  duplicateAsNewNote(note: Note): Promise<void>;
  sendNoteText(note: Note): Promise<void>;
}

export function useNoteCopyActions(): NoteCopyActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDevice();
  const { mutateAsync: saveNotes } = useSaveNotes();
  const showToast = useShowToast();
  const showError = useShowError();

  function formatCopyTitle(title: string): string {
    if (title.trim() === '') return '';
    const maxLength = MAX_TITLE_LENGTH - t('notes.copyTitle', { title: '' }).length;
    return t('notes.copyTitle', { title: truncateText(title.trim(), maxLength) });
  }

  async function saveCopy(note: Note): Promise<void> {
    const id = device.createId();
    const createdAt = new Date().toISOString();
    const title = formatCopyTitle(note.title);
    await saveNotes([{ ...note, id, title, pinned: false, createdAt, updatedAt: createdAt }]);
    showToast({
      tone: 'success',
      message: t('notes.copyCreated'),
      actions: [
        { label: t('common.open'), onPress: () => navigation.navigate('Editor', { noteId: id }) },
      ],
    });
  }

  async function shareText(note: Note): Promise<void> {
    const text = exportText(await loadNoteDocument(note, new TimeSlicer())).trimEnd();
    if (text.length <= MAX_SENT_TEXT_LENGTH) await device.externalApps.shareText(text);
    else showToast({ tone: 'warning', message: t('notes.tooLongToSend') });
  }

  return {
    duplicateAsNewNote: (note) => saveCopy(note).catch(showError),
    sendNoteText: (note) => shareText(note).catch(showError),
  };
}
