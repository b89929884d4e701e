import { advanceProgress, type TransferContext } from '../transferContext';
import type { RestorePlan } from './planRestore';

/** Every prefix of these writes is valid, and restoring again after an interruption adds the rest. */
export async function applyRestore(plan: RestorePlan, context: TransferContext): Promise<void> {
  const { storage } = context;
  const { folders } = plan;
  // Refiled first: once its folder exists, a later restore leaves an unfiled note where it is.
  const notes = [...plan.refiledNotes, ...plan.notes];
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
  const backupTimes = { lastBackupAt: plan.backupCreatedAt, sharedBackupAt: plan.backupCreatedAt };
  const changes = { ...plan.settings, ...(lastBackupAt === null && backupTimes) };
  if (Object.keys(changes).length > 0) await storage.updateSettings(changes);
}
