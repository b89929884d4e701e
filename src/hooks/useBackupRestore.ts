import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useShowToast } from './toasts';
import { useConfirmation } from './useConfirmation';
import { useHaptic } from './useHaptic';
import { useFormatters } from '../i18n/LocaleProvider';
import type { FileReference } from '../storage/createFileReference';
import { applyRestore } from '../transfer/backup/applyRestore';
import type { RestorePlan } from '../transfer/backup/planRestore';
import type { TransferRunner } from './useTransferRunner';

/** Returns one sentence for each kind of change, and none if the plan changes nothing. */
function describeChanges(plan: RestorePlan, t: TFunction): string[] {
  const { notes, secondVersionCount, refiledNotes, folders, settings } = plan;
  const deletedCount = notes.filter((note) => note.deletedAt !== null).length;
  const activeCount = notes.length - deletedCount;
  return [
    activeCount > 0 && t('transfer.restore.addsNotes', { count: activeCount }),
    deletedCount > 0 && t('transfer.restore.addsDeletedNotes', { count: deletedCount }),
    secondVersionCount > 0 && t('transfer.restore.keepsBoth', { count: secondVersionCount }),
    folders.length > 0 && t('transfer.restore.addsFolders', { count: folders.length }),
    refiledNotes.length > 0 && t('transfer.restore.refilesNotes', { count: refiledNotes.length }),
    settings !== null && t('transfer.restore.appliesSettings'),
  ].filter((sentence) => sentence !== false);
}

/** Returns a function that checks a backup, says what it would add, and restores it. */
export function useBackupRestore({
  runTask,
  setNotice,
}: TransferRunner): (file: FileReference) => Promise<void> {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const requestConfirmation = useConfirmation();
  const showToast = useShowToast();
  const playHaptic = useHaptic();

  return async (file) => {
    const plan = await runTask('check', async (context) => {
      const { planRestore } = await import('../transfer/backup/planRestore');
      return planRestore(file, context);
    });
    if (!plan) return;

    const changes = describeChanges(plan, t);
    if (changes.length === 0) {
      const lines = [t('transfer.restore.allPresent')];
      setNotice({ title: t('transfer.restore.nothingToAdd'), lines, errorLines: [] });
      return;
    }
    const isAccepted = await requestConfirmation({
      title: t('transfer.restore.question'),
      message: [
        t('transfer.restore.madeAt', { date: formatDateTime(plan.backupCreatedAt) }),
        changes.map((sentence) => `• ${sentence}`).join('\n'),
        t('transfer.restore.deletesNothing'),
      ].join('\n\n'),
      acceptLabel: t('transfer.restore.accept'),
    });
    if (!isAccepted) return;

    const isRestored = await runTask('restore', async (context) => {
      await applyRestore(plan, context);
      return true;
    });
    if (!isRestored) return;
    playHaptic();
    showToast({ tone: 'success', message: { key: 'transfer.restore.done' } });
  };
}
