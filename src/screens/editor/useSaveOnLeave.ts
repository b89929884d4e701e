import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../hooks/useConfirmation';
import { describeError } from '../../i18n/describeError';
import { CodedError } from '../../utils/CodedError';
import type { EditorConnection } from '../../webview/editor/EditorConnection';
import type { NoteDraft } from './NoteDraft';

/**
 * While `isEnabled`, navigation waits for the save, and asks the user if it fails. Returns the same
 * check, for a change of note within the screen.
 */
export function useSaveOnLeave(
  draft: NoteDraft,
  connection: EditorConnection,
  isEnabled: boolean,
): () => Promise<boolean> {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const isLeavingRef = useRef(false);

  async function prepareToLeave(): Promise<boolean> {
    // Losing the focus makes an input method commit its text.
    connection.blurBody();
    await connection.flushEdits();
    const saveStatus = await draft.autosaver.flushChanges();
    if (saveStatus.state !== 'failed') return true;
    const { error } = saveStatus;
    const causeParagraph = error instanceof CodedError ? `${describeError(error, t)}\n\n` : '';
    const shouldDiscard = await requestConfirmation({
      title: t('editor.save.leaveTitle'),
      message: causeParagraph + t('editor.save.leaveMessage'),
      acceptLabel: t('editor.save.discard'),
      rejectLabel: t('editor.save.keepEditing'),
      isDestructive: true,
    });
    if (shouldDiscard) draft.autosaver.stopSaving();
    return shouldDiscard;
  }

  usePreventRemove(isEnabled, async ({ data }) => {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    const canLeave = await prepareToLeave();
    isLeavingRef.current = false;
    if (canLeave) navigation.dispatch(data.action);
  });
  return prepareToLeave;
}
