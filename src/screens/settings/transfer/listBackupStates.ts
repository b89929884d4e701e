import type { OutputFile, Settings } from '../../../records/records';

type BackupState =
  | { location: 'local'; createdAt: string; file: OutputFile }
  | { location: 'shared' | 'gone'; createdAt: string };

function isLater(time: string, otherTime: string | null | undefined): boolean {
  return !otherTime || Date.parse(time) > Date.parse(otherTime);
}

function findNewestBackup(files: OutputFile[], sharedAt: string | null): BackupState | undefined {
  const file = files.find(({ source }) => source === 'backup');
  if (file && isLater(file.createdAt, sharedAt)) {
    return { location: 'local', createdAt: file.createdAt, file };
  }
  return sharedAt ? { location: 'shared', createdAt: sharedAt } : undefined;
}

/** Returns the last backup and, if that is gone, the newest that remains. `files` is newest first. */
export function listBackupStates(
  files: OutputFile[],
  { lastBackupAt, sharedBackupAt }: Pick<Settings, 'lastBackupAt' | 'sharedBackupAt'>,
): BackupState[] {
  const newest = findNewestBackup(files, sharedBackupAt);
  const states = newest ? [newest] : [];
  if (!lastBackupAt || !isLater(lastBackupAt, newest?.createdAt)) return states;
  return [{ location: 'gone', createdAt: lastBackupAt }, ...states];
}
