import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useSaveNotes } from '../../hooks/noteData';
import { useStorage } from '../../hooks/services';
import { useShowToast } from '../../hooks/toasts';
import { useNoteActions } from '../../hooks/useNoteActions';
import { describeError } from '../../i18n/describeError';
import { CodedError } from '../../utils/CodedError';
import { NoteDraft, type DraftSnapshot, type DraftSource } from './NoteDraft';

/** Subscribes to one part of the draft, so that a keystroke does not render the whole screen. */
export function useDraftValue<Key extends keyof DraftSnapshot>(
  draft: NoteDraft,
  key: Key,
): DraftSnapshot[Key] {
  return useSyncExternalStore(draft.subscribe, () => draft.getSnapshot()[key]);
}

/** Creates the draft and connects it to storage, the app's life cycle and the toasts. */
export function useNoteDraft(source: DraftSource): NoteDraft {
  const { t } = useTranslation();
  const storage = useStorage();
  const showToast = useShowToast();
  const { mutateAsync: saveNotes } = useSaveNotes();
  const { recoverNotes } = useNoteActions();
  const [draft] = useState(
    () =>
      new NoteDraft(source, {
        saveNote: (note) => saveNotes([note]),
        addNoteVersion: (noteId, version) => storage.addNoteVersion(noteId, version),
      }),
  );
  const saveStatus = useDraftValue(draft, 'saveStatus');

  const closeDraft = useEffectEvent(async () => {
    await draft.closeDraft();
    if (!draft.isDeleted()) return;
    showToast({
      tone: 'info',
      message: t('notes.emptied'),
      actions: [{ label: t('common.undo'), onPress: () => recoverNotes([source.note.id]) }],
    });
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      draft.autosaver.setInBackground(appState !== 'active'),
    );
    return () => {
      subscription.remove();
      void closeDraft();
    };
  }, [draft]);

  function getFailureMessage(): string | null {
    if (saveStatus.state !== 'failed') return null;
    const { error } = saveStatus;
    return error instanceof CodedError ? describeError(error, t) : t('editor.save.failed');
  }

  // Depending on the message shows one toast for a series of identical failures.
  const message = getFailureMessage();
  useEffect(() => {
    if (message) showToast({ tone: 'error', message });
  }, [message, showToast]);

  return draft;
}
