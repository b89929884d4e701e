import { useBackupRestore } from './useBackupRestore';
import { usePickAction, type PickAction } from './usePickAction';
import type { TransferRunner } from './useTransferRunner';

export function useRestoreAction(runner: TransferRunner): PickAction {
  const restoreBackup = useBackupRestore(runner);
  return usePickAction(
    { multiple: false, loadModule: () => import('../transfer/backup/planRestore') },
    ([file]) => restoreBackup(file),
  );
}
