import type { PickedFile } from '../../device/device';
import { attemptCleanup } from '../../storage/attemptCleanup';
import { removeExtension } from '../../utils/fileNames';
import { isEncryptedBackup } from '../backup/backupFormat';
import { countUnsharedImports } from '../backup/backupReminder';
import { HTML_EXTENSION, type InputFile } from '../inputFile';
import { advanceProgress, type TransferContext } from '../transferContext';
import { TransferError } from '../TransferError';
import { isKeepNoteFile, readNoteFile } from './importFormats';
import { ImportWriter } from './ImportWriter';
import { listKeepFiles } from './listKeepFiles';

export interface ImportReport {
  importedCount: number;
  /** Notes that were already present. */
  presentCount: number;
  /** Notes that were in Google Keep's bin. */
  trashedCount: number;
  /** Imported notes whose images or recordings were left out. */
  withAttachmentsCount: number;
  /** One for each file that could not be imported. */
  failures: TransferError[];
}

const ZIP_EXTENSION = /\.zip$/i;

async function listNoteFiles(
  { uri, name }: PickedFile,
  { device, slicer }: TransferContext,
): Promise<InputFile[]> {
  const source = await device.fileSystem.openSource(uri);
  if (await isEncryptedBackup(source)) throw new TransferError('backupNotImportable', { name });
  if (ZIP_EXTENSION.test(name)) return listKeepFiles({ name, source, slicer });
  return [{ name, size: source.size, readBytes: () => source.read(0, source.size) }];
}

/** An unzipped Takeout has each note as JSON and as HTML. Only the JSON has its pin and dates. */
async function removeKeepHtmlCopies(
  files: InputFile[],
  { slicer }: TransferContext,
): Promise<InputFile[]> {
  const filesByName = new Map(files.map((file) => [file.name, file]));
  const keptFiles: InputFile[] = [];
  for (const file of files) {
    const jsonFile =
      HTML_EXTENSION.test(file.name) && filesByName.get(`${removeExtension(file.name)}.json`);
    if (!jsonFile || !(await isKeepNoteFile(jsonFile, slicer))) keptFiles.push(file);
  }
  return keptFiles;
}

async function recordImport(importedCount: number, { storage }: TransferContext): Promise<void> {
  const noteCount = countUnsharedImports(await storage.getSettings()) + importedCount;
  await storage.updateSettings({
    recentImports: { lastImportAt: new Date().toISOString(), noteCount },
  });
}

/**
 * A file that cannot be imported is reported and does not stop the others. After cancellation or a
 * storage failure the notes saved so far remain, and importing again adds only the rest.
 */
export async function importNotes(
  pickedFiles: PickedFile[],
  context: TransferContext,
): Promise<ImportReport> {
  const { storage, slicer } = context;
  const { notes } = await storage.getNotes();
  const writer = new ImportWriter(context, notes, await storage.getFolders());
  const report: ImportReport = {
    importedCount: 0,
    presentCount: 0,
    trashedCount: 0,
    withAttachmentsCount: 0,
    failures: [],
  };

  function recordFailure(error: unknown): undefined {
    if (!(error instanceof TransferError)) throw error;
    report.failures.push(error);
  }

  async function importNoteFile(file: InputFile): Promise<void> {
    const note = await readNoteFile(file, slicer);
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    if (note.isTrashed) {
      report.trashedCount += 1;
    } else if (await writer.addNote(note, file.name)) {
      report.importedCount += 1;
      if (note.hasAttachments) report.withAttachmentsCount += 1;
    } else {
      report.presentCount += 1;
    }
  }

  const fileGroups: InputFile[][] = [];
  for (const pickedFile of pickedFiles) {
    fileGroups.push((await listNoteFiles(pickedFile, context).catch(recordFailure)) ?? []);
    await advanceProgress(context, 0);
  }
  const files = await removeKeepHtmlCopies(fileGroups.flat(), context);
  try {
    for (const [index, file] of files.entries()) {
      await importNoteFile(file).catch(recordFailure);
      await advanceProgress(context, (index + 1) / files.length);
    }
  } finally {
    if (report.importedCount > 0) await attemptCleanup(recordImport(report.importedCount, context));
    await writer.finishSaving();
  }
  return report;
}
