import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../../hooks/toasts';
import { useFileOpener } from '../../../hooks/useFileOpener';
import { useHaptic } from '../../../hooks/useHaptic';
import type { TransferRunner } from '../../../hooks/useTransferRunner';
import type { BackupOptions } from '../../../transfer/backup/createBackup';

export function useBackupAction({
  runTask,
}: TransferRunner): (options: BackupOptions) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const playHaptic = useHaptic();
  const { shareFile } = useFileOpener();

  return async (options) => {
    const result = await runTask('backup', async (context) => {
      const { createBackup } = await import('../../../transfer/backup/createBackup');
      return createBackup(
        {
          archive: t('transfer.backup.fileName'),
          files: t('app.tabs.files'),
          notes: t('transfer.backup.notesDirectory'),
          recentlyDeleted: t('recentlyDeleted.title'),
          untitled: t('notes.untitled'),
        },
        options,
        context,
      );
    });
    if (!result) return;
    const { file, unreadableCount } = result;
    playHaptic();
    showToast({
      tone: unreadableCount > 0 ? 'warning' : 'success',
      message:
        unreadableCount > 0
          ? t('transfer.backup.savedWithoutUnreadable', { count: unreadableCount })
          : t('transfer.backup.saved'),
      actions: [{ label: t('common.share'), onPress: () => shareFile(file) }],
    });
  };
}
