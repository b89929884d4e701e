import { advanceProgress, type TransferContext } from '../transferContext';
import type { RestorePlan } from './planRestore';

/** Every prefix of these writes is valid, and restoring again after an interruption adds the rest. */
export async function applyRestore(plan: RestorePlan, context: TransferContext): Promise<void> {
  const { storage } = context;
  const { folders, notes } = plan;
  const recordCount = folders.length + notes.length;
  for (const [index, folder] of folders.entries()) {
    await storage.saveFolder(folder);
    await advanceProgress(context, (index + 1) / recordCount);
  }
  for (const [index, note] of notes.entries()) {
    await storage.saveNote(note);
    await advanceProgress(context, (folders.length + index + 1) / recordCount);
  }
  const { lastBackupAt } = await storage.getSettings();
  await storage.updateSettings({
    ...plan.settings,
    lastBackupAt: lastBackupAt ?? plan.backupCreatedAt,
  });
}
