import type { PickedFile } from '../../device/device';
import { parseNoteHtmlInSlices } from '../../notes/parseNote';
import { serializeNoteBody } from '../../notes/serializeNote';
import { assertNoteSize, isPastRetention } from '../../storage/noteRules';
import type { Folder, Note, Settings } from '../../records/records';
import type { NoteListing } from '../../storage/storage';
import { scaleProgress } from '../../utils/progress';
import { NoteMatcher } from '../NoteMatcher';
import { advanceProgress, createProgressMeter, type TransferContext } from '../transferContext';
import type { BackupNote } from './backupFormat';
import { decryptBackup, type Decryption } from './decryptBackup';
import { planFiles } from './planFiles';
import { planFolders } from './planFolders';
import { readBackup, type ArchivedFile } from './readBackup';

const READ_PROGRESS_SHARE = 0.3;
const RECORDS_PROGRESS_SHARE = 0.4;

interface NotePlan {
  /** The records to save. */
  notes: Note[];
  /** How many of `notes` are kept beside a local version that differs. */
  secondVersionCount: number;
}

export interface RestorePlan extends NotePlan {
  backupCreatedAt: string;
  folders: Folder[];
  files: ArchivedFile[];
  /** Local notes that go back to a folder which was deleted after the backup. */
  refiledNotes: Note[];
  /** null if the backup's settings equal the current ones. */
  settings: Partial<Settings> | null;
}

/** A backup is a foreign file, so its HTML is cleaned like any other. */
async function cleanNote(note: BackupNote, { slicer }: TransferContext): Promise<Note> {
  const tree = await parseNoteHtmlInSlices(note.bodyHtml, slicer);
  const cleanedNote = { ...note, ...serializeNoteBody(tree) };
  assertNoteSize(cleanedNote);
  return cleanedNote;
}

/** Returns the local notes, by id, that the backup has with the same id, title and body. */
function findUnchangedNotes(backupNotes: BackupNote[], localNotes: Note[]): Map<string, Note> {
  const backupNotesById = new Map(backupNotes.map((note) => [note.id, note]));
  const unchangedNotes = localNotes.filter(({ id, title, bodyHtml }) => {
    const backupNote = backupNotesById.get(id);
    return backupNote?.title === title && backupNote.bodyHtml === bodyHtml;
  });
  return new Map(unchangedNotes.map((note) => [note.id, note]));
}

/** Gives each unfiled local note the folder of its counterpart in `backupNotes`. */
function refileNotes(backupNotes: BackupNote[], localNotes: Note[]): Note[] {
  const folderIdsByNoteId = new Map(backupNotes.map((note) => [note.id, note.folderId]));
  return localNotes.flatMap((note) => {
    const folderId = folderIdsByNoteId.get(note.id);
    return folderId && note.folderId === null && note.deletedAt === null
      ? { ...note, folderId }
      : [];
  });
}

async function planNotes(
  backupNotes: BackupNote[],
  { notes: localNotes, unreadableCount }: NoteListing,
  context: TransferContext,
): Promise<NotePlan> {
  const localIds = new Set(localNotes.map((note) => note.id));
  const unchangedNotes = findUnchangedNotes(backupNotes, localNotes);
  const matcher = new NoteMatcher(localNotes.filter((note) => !unchangedNotes.has(note.id)));
  const plan: NotePlan = { notes: [], secondVersionCount: 0 };

  for (const [index, backupNote] of backupNotes.entries()) {
    const unchangedNote = unchangedNotes.get(backupNote.id);
    const note = unchangedNote
      ? { ...unchangedNote, ...backupNote }
      : await cleanNote(backupNote, context);
    const match = unchangedNote ?? matcher.takeMatch(note);
    if (!match) {
      const isSecondVersion = localIds.has(note.id);
      // The ids of unreadable records are unknown, and those records must not be overwritten.
      const needsNewId = isSecondVersion || unreadableCount > 0;
      plan.notes.push(needsNewId ? { ...note, id: context.device.createId() } : note);
      if (isSecondVersion) plan.secondVersionCount += 1;
    } else if (match.deletedAt !== null && note.deletedAt === null) {
      plan.notes.push({ ...match, folderId: match.folderId ?? note.folderId, deletedAt: null });
    }
    await advanceProgress(context, (index + 1) / backupNotes.length);
  }
  return plan;
}

async function planRecords(file: PickedFile, context: TransferContext): Promise<RestorePlan> {
  const { storage } = context;
  const backup = await readBackup(file, scaleProgress(context, 0, READ_PROGRESS_SHARE));
  const localFolders = await storage.getFolders();
  const localFolderIds = new Set(localFolders.map((folder) => folder.id));
  const { addedFolders, folderIds } = planFolders(
    backup.folders,
    localFolders,
    context.folderLabels,
  );
  const mapFolderId = (note: BackupNote): BackupNote => ({
    ...note,
    folderId: folderIds.get(note.folderId ?? '') ?? null,
  });
  const backupNotes = backup.notes.filter((note) => !isPastRetention(note));
  const notesOfMissingFolders = backupNotes.filter(
    (note) => !localFolderIds.has(note.folderId ?? ''),
  );
  const listing = await storage.getNotes();
  const localSettings = await storage.getSettings();
  const hasSameSettings = Object.entries(backup.settings).every(
    ([key, value]) => localSettings[key as keyof Settings] === value,
  );

  return {
    ...(await planNotes(
      backupNotes.map(mapFolderId),
      listing,
      scaleProgress(context, READ_PROGRESS_SHARE, 1),
    )),
    backupCreatedAt: backup.createdAt,
    folders: addedFolders,
    files: planFiles(backup.files, await storage.listFiles()),
    refiledNotes: refileNotes(notesOfMissingFolders.map(mapFolderId), listing.notes),
    settings: hasSameSettings ? null : backup.settings,
  };
}

async function verifyFiles(files: ArchivedFile[], context: TransferContext): Promise<void> {
  const totalBytes = files.reduce((total, file) => total + file.sizeBytes, 0);
  const finishWork = createProgressMeter(context, totalBytes);
  for (const { entry } of files) await entry.copyTo({ write: (chunk) => finishWork(chunk.length) });
}

/** Verifies `file` and works out what restoring it would add, without changing anything. */
export async function planRestore(
  file: PickedFile,
  context: TransferContext,
  decryption?: Decryption,
): Promise<RestorePlan> {
  if (decryption) {
    const recordsStart = 1 - RECORDS_PROGRESS_SHARE;
    await decryptBackup(file, decryption, scaleProgress(context, 0, recordsStart));
    return planRecords(
      { ...file, uri: decryption.temporaryUri },
      scaleProgress(context, recordsStart, 1),
    );
  }
  const plan = await planRecords(file, scaleProgress(context, 0, RECORDS_PROGRESS_SHARE));
  await verifyFiles(plan.files, scaleProgress(context, RECORDS_PROGRESS_SHARE, 1));
  return plan;
}
