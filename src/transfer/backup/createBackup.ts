import type { Note, OutputFile } from '../../records/records';
import { BufferedSink } from '../../utils/BufferedSink';
import { withRangeCopy, type ByteSink } from '../../utils/byteStreams';
import { logError } from '../../utils/errorLog/errorLog';
import { requireValue } from '../../utils/requireValue';
import { writeZip, type ZipEntry } from '../../utils/writeZip';
import type { TransferContext } from '../transferContext';
import { TransferError } from '../TransferError';
import { BACKUP_FORMAT_VERSION, MANIFEST_FILE_NAME, type BackupManifest } from './backupFormat';
import { listReadableCopies, type CopyNames } from './listReadableCopies';

interface BackupNames extends CopyNames {
  /** The date is appended to this. */
  archive: string;
}

interface BackupResult {
  file: OutputFile;
  /** Stored notes that could not be read, and so are not in the backup. */
  unreadableCount: number;
}

// Each note takes one of a ZIP's 65,535 entries. The rest hold 550 MB of note files or more.
const MAX_NOTE_COUNT = 60_000;
// Each note file is encoded and decoded in one step, which must fit in a time slice.
const BATCH_CHARACTER_COUNT = 100_000;
const RECORD_OVERHEAD_CHARACTERS = 250;

function splitIntoBatches(notes: Note[]): Note[][] {
  const batches: Note[][] = [];
  let batch: Note[] = [];
  let characterCount = 0;
  for (const note of notes) {
    if (batch.length === 0) batches.push(batch);
    batch.push(note);
    characterCount += note.bodyHtml.length + note.bodyText.length + RECORD_OVERHEAD_CHARACTERS;
    if (characterCount >= BATCH_CHARACTER_COUNT) {
      batch = [];
      characterCount = 0;
    }
  }
  return batches;
}

function createJsonEntry(path: string, value: unknown): ZipEntry {
  return { path, readBytes: () => new TextEncoder().encode(JSON.stringify(value)) };
}

function formatLocalDay(date: Date): string {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

/** The ZIP writer emits three small chunks for each entry, and each write is a native call. */
async function writeBufferedZip(
  entries: ZipEntry[],
  sink: ByteSink,
  context: TransferContext,
): Promise<void> {
  const bufferedSink = new BufferedSink(withRangeCopy(sink));
  async function write(chunk: Uint8Array): Promise<void> {
    bufferedSink.appendData(chunk.slice());
    if (bufferedSink.isFull()) await bufferedSink.flush();
  }
  await writeZip(entries, { write }, context);
  await bufferedSink.flush();
}

/** Writes all notes, folders and settings to one ZIP in Files, and records the time. */
export async function createBackup(
  names: BackupNames,
  context: TransferContext,
): Promise<BackupResult> {
  const { storage, slicer } = context;
  const now = new Date();
  const { notes, unreadableCount } = await storage.getNotes();
  if (notes.length > MAX_NOTE_COUNT) {
    throw new TransferError('backupTooManyNotes', { limit: MAX_NOTE_COUNT });
  }
  const folders = await storage.getFolders();
  const { editorFontSize, showCounts, haptics, theme, language } = await storage.getSettings();
  const settings = { editorFontSize, showCounts, haptics, theme, language };

  const noteEntries = splitIntoBatches(notes).map((batch, index) =>
    createJsonEntry(`data/notes-${index + 1}.json`, batch),
  );
  const manifest: BackupManifest = {
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt: now.toISOString(),
    settings,
    folders,
    noteFiles: noteEntries.map((entry) => entry.path),
  };
  const fontSize = settings.editorFontSize;
  const entries = [createJsonEntry(MANIFEST_FILE_NAME, manifest)].concat(
    noteEntries,
    await listReadableCopies(notes, { folders, fontSize, names, slicer }),
  );

  const name = `${names.archive} ${formatLocalDay(now)}`;
  const [file] = await storage.addFiles(async (createFile) => {
    await writeBufferedZip(
      entries,
      await createFile({ name, kind: 'zip', source: 'backup' }),
      context,
    );
  });
  // The backup exists by now, and Settings also finds it by its file.
  await storage
    .updateSettings({ lastBackupAt: manifest.createdAt })
    .catch((error: unknown) => logError('task', error));
  return { file: requireValue(file, 'backup file'), unreadableCount };
}
