import { countUtf8Bytes } from '../utils/countUtf8Bytes';
import { DELETED_NOTE_RETENTION_DAYS, type Note } from '../records/records';
import { StorageError } from './StorageError';

// Android writes a row of any size, but cannot read one over about 2 MB.
export const MAX_NOTE_BYTES = 1_500_000;
const MAX_BYTES_PER_CODE_UNIT = 3;
const RETENTION_MS = DELETED_NOTE_RETENTION_DAYS * 24 * 60 * 60 * 1000;

/** Throws `StorageError('noteTooLarge')` if the record of `note` exceeds `MAX_NOTE_BYTES`. */
export function assertNoteSize(note: Note): void {
  const json = JSON.stringify(note);
  if (json.length * MAX_BYTES_PER_CODE_UNIT <= MAX_NOTE_BYTES) return;
  if (countUtf8Bytes(json) > MAX_NOTE_BYTES) throw new StorageError('noteTooLarge');
}

export function isPastRetention({ deletedAt }: Pick<Note, 'deletedAt'>): boolean {
  return deletedAt !== null && Date.now() - Date.parse(deletedAt) >= RETENTION_MS;
}

export function clearDanglingFolderId(note: Note, folderIds: ReadonlySet<string>): Note {
  return note.folderId === null || folderIds.has(note.folderId)
    ? note
    : { ...note, folderId: null };
}
