import type { Note, OutputFile } from '../../records/records';
import type { ReopenableSink } from '../../utils/byteStreams';
import { logError } from '../../utils/errorLog/errorLog';
import { requireValue } from '../../utils/requireValue';
import { MAX_ZIP_BYTES, MAX_ZIP_ENTRY_COUNT } from '../../utils/ZipEncoder';
import { splitIntoBatches } from '../noteBatches';
import type { TransferContext } from '../transferContext';
import { TransferError } from '../TransferError';
import { encodeZip, type ArchiveEntry } from '../zip/encodeZip';
import {
  BACKUP_FORMAT_VERSION,
  MANIFEST_FILE_NAME,
  type BackupFile,
  type BackupManifest,
  type BackupNote,
} from './backupFormat';
import { listBackupFiles } from './listBackupFiles';
import { listReadableCopies, type CopyNames } from './listReadableCopies';

interface BackupNames extends CopyNames {
  /** The date is appended to this. */
  archive: string;
  files: string;
}

export interface BackupOptions {
  /** null leaves the archive unencrypted. */
  password: string | null;
  includesFiles: boolean;
}

interface BackupResult {
  file: OutputFile;
  /** Stored notes that could not be read, and so are not in the backup. */
  unreadableCount: number;
}

// Each note takes one of the archive's entries.
const MAX_NOTE_COUNT = 60_000;
// Its headers, and for a note the rest of its record and the head of its readable copy.
const MAX_ENTRY_OVERHEAD_BYTES = 8192;
// UTF-8 or JSON's escapes.
const MAX_BYTES_PER_CHARACTER = 3;

function convertNote({ bodyText, ...note }: Note): BackupNote {
  return note;
}

function convertFile(file: OutputFile, directory: string): BackupFile {
  const { name, sizeBytes, kind, source, sourceNoteId, createdAt } = file;
  return { path: `${directory}/${name}`, name, sizeBytes, kind, source, sourceNoteId, createdAt };
}

function formatLocalDay(date: Date): string {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

async function listEntries(
  { notes, files, createdAt }: { notes: Note[]; files: OutputFile[]; createdAt: string },
  names: BackupNames,
  { storage, device, slicer }: TransferContext,
): Promise<ArchiveEntry[]> {
  const folders = await storage.getFolders();
  const { editorFontSize, showCounts, haptics, theme, language } = await storage.getSettings();
  const noteEntries = splitIntoBatches(notes).map((batch, index) => ({
    path: `data/notes-${index + 1}.json`,
    modifiedAt: createdAt,
    weight: batch.reduce((total, note) => total + note.bodyHtml.length, 0),
    content: () => JSON.stringify(batch.map(convertNote)),
  }));
  const manifest: BackupManifest = {
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt,
    settings: { editorFontSize, showCounts, haptics, theme, language },
    folders,
    noteFiles: noteEntries.map((entry) => entry.path),
    files: [],
  };
  const fileEntries: ArchiveEntry[] = [];
  for (const file of files) {
    const content = await device.fileSystem.openSource(storage.getFileUri(file));
    const record = convertFile({ ...file, sizeBytes: content.size }, names.files);
    manifest.files.push(record);
    fileEntries.push({
      path: record.path,
      modifiedAt: file.createdAt,
      weight: content.size,
      content,
    });
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return [
    {
      path: MANIFEST_FILE_NAME,
      modifiedAt: createdAt,
      weight: 1,
      content: () => JSON.stringify(manifest),
    },
    ...noteEntries,
    ...(await listReadableCopies(notes, { folders, names, slicer })),
    ...fileEntries,
  ];
}

function assertArchiveSize(entries: ArchiveEntry[]): void {
  const maxBytes = entries
    .map(
      ({ content, weight }) =>
        weight * (typeof content === 'function' ? MAX_BYTES_PER_CHARACTER : 1),
    )
    .reduce((total, byteCount) => total + byteCount + MAX_ENTRY_OVERHEAD_BYTES, 0);
  if (maxBytes > MAX_ZIP_BYTES || entries.length >= MAX_ZIP_ENTRY_COUNT) {
    throw new TransferError('backupTooLarge');
  }
}

async function writeArchive(
  entries: ArchiveEntry[],
  password: string | null,
  sink: ReopenableSink,
  context: TransferContext,
): Promise<void> {
  const chunks = encodeZip(entries, context);
  if (password === null) {
    for await (const chunk of chunks) await sink.write(chunk);
    return;
  }
  // The worker pulls the chunks, so that no unencrypted copy is ever written.
  const readChunk = async (): Promise<Uint8Array> =>
    (await chunks.next()).value ?? new Uint8Array();
  await context.engine.runOperation('encryptWithAge', [readChunk, password], {
    signal: context.slicer.signal,
    createOutput: async () => sink,
  });
}

/** Writes all notes, folders and settings to one archive in Files, and records the time. */
export async function createBackup(
  names: BackupNames,
  { password, includesFiles }: BackupOptions,
  context: TransferContext,
): Promise<BackupResult> {
  const { storage } = context;
  const now = new Date();
  const createdAt = now.toISOString();
  const { notes, unreadableCount } = await storage.getNotes();
  if (notes.length > MAX_NOTE_COUNT) {
    throw new TransferError('backupTooManyNotes', { limit: MAX_NOTE_COUNT });
  }
  const files = includesFiles ? listBackupFiles(await storage.listFiles()) : [];
  const entries = await listEntries({ notes, files, createdAt }, names, context);
  assertArchiveSize(entries);

  const name = `${names.archive} ${formatLocalDay(now)}.zip`;
  const [file] = await storage.addFiles(async (createFile) => {
    const sink = await createFile({
      name,
      kind: password === null ? 'zip' : 'age',
      source: 'backup',
    });
    await writeArchive(entries, password, sink, context);
  });
  // The backup exists by now, and Settings also finds it by its file.
  await storage
    .updateSettings({ lastBackupAt: createdAt })
    .catch((error: unknown) => logError('task', error));
  return { file: requireValue(file, 'backup file'), unreadableCount };
}
