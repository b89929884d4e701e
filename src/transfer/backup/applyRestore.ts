import { advanceProgress, type TransferContext } from '../transferContext';
import type { RestorePlan } from './planRestore';

/** Every prefix of these writes is valid, and restoring again after an interruption adds the rest. */
export async function applyRestore(plan: RestorePlan, context: TransferContext): Promise<void> {
  const { storage } = context;
  const writes = [
    // Before their folders: once a folder exists, another restore leaves unfiled notes alone.
    ...plan.refiledNotes.map((note) => () => storage.saveNote(note)),
    ...plan.folders.map((folder) => () => storage.saveFolder(folder)),
    ...plan.notes.map((note) => () => storage.saveNote(note)),
  ];
  for (const [index, write] of writes.entries()) {
    await write();
    await advanceProgress(context, (index + 1) / writes.length);
  }
  const { lastBackupAt } = await storage.getSettings();
  const backupTimes = { lastBackupAt: plan.backupCreatedAt, sharedBackupAt: plan.backupCreatedAt };
  const changes = { ...plan.settings, ...(lastBackupAt === null && backupTimes) };
  if (Object.keys(changes).length > 0) await storage.updateSettings(changes);
}
