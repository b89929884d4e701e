import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useEngine } from './EngineProvider';
import { useDevice } from './services';
import { useShowToast } from './toasts';
import { useConfirmation } from './useConfirmation';
import { useHaptic } from './useHaptic';
import { useFormatters } from '../i18n/LocaleProvider';
import { attemptCleanup } from '../storage/attemptCleanup';
import type { FileReference } from '../storage/createFileReference';
import { applyRestore } from '../transfer/backup/applyRestore';
import { isEncryptedBackup } from '../transfer/backup/backupFormat';
import { unwrapBackupKey, type Decryption } from '../transfer/backup/decryptBackup';
import type { RestorePlan } from '../transfer/backup/planRestore';
import type { TransferRunner } from './useTransferRunner';

/** Returns one sentence for each kind of change, and none if the plan changes nothing. */
function describeChanges(plan: RestorePlan, t: TFunction): string[] {
  const { notes, secondVersionCount, refiledNotes, folders, files, settings } = plan;
  const deletedCount = notes.filter((note) => note.deletedAt !== null).length;
  const activeCount = notes.length - deletedCount;
  return [
    activeCount > 0 && t('transfer.restore.addsNotes', { count: activeCount }),
    deletedCount > 0 && t('transfer.restore.addsDeletedNotes', { count: deletedCount }),
    secondVersionCount > 0 && t('transfer.restore.keepsBoth', { count: secondVersionCount }),
    folders.length > 0 && t('transfer.restore.addsFolders', { count: folders.length }),
    files.length > 0 && t('transfer.restore.addsFiles', { count: files.length }),
    refiledNotes.length > 0 && t('transfer.restore.refilesNotes', { count: refiledNotes.length }),
    settings !== null && t('transfer.restore.appliesSettings'),
  ].filter((sentence) => sentence !== false);
}

/** Returns a function that checks a backup, says what it would add, and restores it. */
export function useBackupRestore({
  runTask,
  setNotice,
  setPasswordRequest,
}: TransferRunner): (file: FileReference) => Promise<void> {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const device = useDevice();
  const engine = useEngine();
  const requestConfirmation = useConfirmation();
  const showToast = useShowToast();
  const playHaptic = useHaptic();

  /** Resolves with undefined if the user cancels. */
  function requestFileKey(file: FileReference): Promise<Uint8Array | undefined> {
    return new Promise<Uint8Array | undefined>((resolve) =>
      setPasswordRequest({
        fileName: file.name,
        onSubmit: (password) => unwrapBackupKey(file, password, { device, engine }).then(resolve),
        onCancel: () => resolve(undefined),
      }),
    ).finally(() => setPasswordRequest(null));
  }

  async function restoreBackup(file: FileReference, decryption?: Decryption): Promise<void> {
    const plan = await runTask('check', async (context) => {
      const { planRestore } = await import('../transfer/backup/planRestore');
      return planRestore(file, context, decryption);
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
  }

  return async (file) => {
    const { fileSystem } = device;
    // The check reports a file that cannot be read.
    const isEncrypted = await fileSystem
      .openSource(file.uri)
      .then(isEncryptedBackup)
      .catch(() => false);
    if (!isEncrypted) return restoreBackup(file);
    const fileKey = await requestFileKey(file);
    if (!fileKey) return;
    const temporaryUri = fileSystem.resolveUri('cache', `restore/${device.createId()}`);
    try {
      await restoreBackup(file, { fileKey, temporaryUri });
    } finally {
      await attemptCleanup(fileSystem.deleteEntry(temporaryUri));
    }
  };
}
