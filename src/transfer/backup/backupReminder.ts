// Decides when there is so much outside the last shared backup that Notes should say so.
import type { Note, OutputFile, Settings } from '../../records/records';
import { listBackupFiles } from './listBackupFiles';

const DAY_MS = 24 * 60 * 60 * 1000;
const MIN_ITEM_COUNT = 10;
// About ten pages.
const MIN_TEXT_LENGTH = 20_000;
// Without this, one more word in a long diary would bring the reminder straight back.
const MIN_BACKUP_AGE_FOR_TEXT_MS = 14 * DAY_MS;
const DISMISSAL_MS = 30 * DAY_MS;

function parseTime(timestamp: string | null | undefined): number {
  return timestamp ? Date.parse(timestamp) : -Infinity;
}

/** Returns how many imported notes no shared backup holds, which their own dates cannot tell. */
export function countUnsharedImports({
  recentImports,
  sharedBackupAt,
}: Pick<Settings, 'recentImports' | 'sharedBackupAt'>): number {
  const isUnshared =
    recentImports && parseTime(recentImports.lastImportAt) > parseTime(sharedBackupAt);
  return isUnshared ? recentImports.noteCount : 0;
}

/** Returns the number of notes to remind the user of, or 0 if they do not amount to much. */
export function countNotesToBackUp(
  activeNotes: readonly Note[],
  settings: Pick<Settings, 'recentImports' | 'sharedBackupAt'>,
): number {
  const backupTime = parseTime(settings.sharedBackupAt);
  const changedNotes = activeNotes.filter((note) => parseTime(note.updatedAt) > backupTime);
  const importedCount = Math.min(countUnsharedImports(settings), activeNotes.length);
  const noteCount = Math.max(changedNotes.length, importedCount);
  if (noteCount >= MIN_ITEM_COUNT) return noteCount;
  const textLength = changedNotes.reduce((total, note) => total + note.bodyText.length, 0);
  const isBackupOld = Date.now() - backupTime >= MIN_BACKUP_AGE_FOR_TEXT_MS;
  return isBackupOld && textLength >= MIN_TEXT_LENGTH ? noteCount : 0;
}

/** Returns the number of files to remind the user of, or 0 if they are few. */
export function countFilesToBackUp(
  files: readonly OutputFile[],
  sharedBackupAt: string | null,
): number {
  const backupTime = parseTime(sharedBackupAt);
  const { length } = listBackupFiles(files).filter(
    (file) => parseTime(file.createdAt) > backupTime,
  );
  return length >= MIN_ITEM_COUNT ? length : 0;
}

export function isReminderDismissed(dismissedAt: string | null): boolean {
  return Date.now() - parseTime(dismissedAt) < DISMISSAL_MS;
}
