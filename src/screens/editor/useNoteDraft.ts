import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useEraseNotes, useSaveNotes } from '../../hooks/noteData';
import { useShowToast } from '../../hooks/toasts';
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
  const showToast = useShowToast();
  const { mutateAsync: saveNotes } = useSaveNotes();
  const { mutateAsync: eraseNotes } = useEraseNotes();
  const [draft] = useState(
    () =>
      new NoteDraft(source, {
        saveNote: (note) => saveNotes([note]),
        deleteNote: (id) => eraseNotes([id]),
      }),
  );
  const saveStatus = useDraftValue(draft, 'saveStatus');

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      draft.autosaver.setInBackground(appState !== 'active'),
    );
    return () => {
      subscription.remove();
      void draft.closeDraft();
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
