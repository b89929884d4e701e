import type { Note } from '../../records/records';
import { estimateRecordLength, splitIntoBatches } from '../noteBatches';
import { createProgressMeter, type TransferContext } from '../transferContext';
import type { RestorePlan } from './planRestore';
import type { ArchivedFile } from './readBackup';

// A transaction lists all of Files, and an interruption discards the files of the open one.
const FILES_PER_TRANSACTION = 20;

function sumRecordLengths(notes: Note[]): number {
  return notes.reduce((total, note) => total + estimateRecordLength(note), 0);
}

/** Every prefix of these writes is valid, and restoring again after an interruption adds the rest. */
export async function applyRestore(plan: RestorePlan, context: TransferContext): Promise<void> {
  const { storage } = context;
  const fileBytes = plan.files.reduce((total, file) => total + file.sizeBytes, 0);
  const noteLength = sumRecordLengths(plan.refiledNotes) + sumRecordLengths(plan.notes);
  const finishWork = createProgressMeter(context, noteLength + fileBytes);

  async function saveNotes(notes: Note[]): Promise<void> {
    for (const batch of splitIntoBatches(notes)) {
      await storage.saveNotes(batch);
      await finishWork(sumRecordLengths(batch));
    }
  }

  async function addFiles(files: ArchivedFile[]): Promise<void> {
    await storage.addFiles(async (createFile) => {
      for (const { name, kind, source, sourceNoteId, createdAt, entry } of files) {
        const sink = await createFile({
          name,
          kind,
          source,
          sourceNoteId: sourceNoteId ?? undefined,
          createdAt,
        });
        await entry.copyTo({
          write: (chunk) => sink.write(chunk).then(() => finishWork(chunk.length)),
        });
      }
    });
  }

  // Before their folders: once a folder exists, another restore leaves unfiled notes alone.
  await saveNotes(plan.refiledNotes);
  for (const folder of plan.folders) await storage.saveFolder(folder);
  await saveNotes(plan.notes);
  for (let index = 0; index < plan.files.length; index += FILES_PER_TRANSACTION) {
    await addFiles(plan.files.slice(index, index + FILES_PER_TRANSACTION));
  }
  const { lastBackupAt } = await storage.getSettings();
  const backupTimes = { lastBackupAt: plan.backupCreatedAt, sharedBackupAt: plan.backupCreatedAt };
  const changes = { ...plan.settings, ...(lastBackupAt === null && backupTimes) };
  if (Object.keys(changes).length > 0) await storage.updateSettings(changes);
}
