import { countUtf8Bytes } from '../utils/countUtf8Bytes';
import { DELETED_NOTE_RETENTION_DAYS, type Note } from '../records/records';
import { StorageError } from './StorageError';

// Android writes a row of any size, but cannot read one over about 2 MB.
export const MAX_NOTE_BYTES = 1_500_000;
// JSON escapes a control character as six bytes.
const MAX_BYTES_PER_CODE_UNIT = 6;
// More than the field names, the punctuation and the values that are not strings take.
const MAX_OVERHEAD_BYTES = 1000;
const RETENTION_MS = DELETED_NOTE_RETENTION_DAYS * 24 * 60 * 60 * 1000;

/** Throws `StorageError('noteTooLarge')` if the record of `note` exceeds `MAX_NOTE_BYTES`. */
export function assertNoteSize(note: Note): void {
  const textLength = Object.values(note).reduce<number>(
    (total, value) => total + (typeof value === 'string' ? value.length : 0),
    0,
  );
  if (textLength * MAX_BYTES_PER_CODE_UNIT + MAX_OVERHEAD_BYTES <= MAX_NOTE_BYTES) return;
  if (countUtf8Bytes(JSON.stringify(note)) > MAX_NOTE_BYTES) throw new StorageError('noteTooLarge');
}

export function isPastRetention({ deletedAt }: Pick<Note, 'deletedAt'>): boolean {
  return deletedAt !== null && Date.now() - Date.parse(deletedAt) >= RETENTION_MS;
}

export function clearDanglingFolderId(note: Note, folderIds: ReadonlySet<string>): Note {
  return note.folderId === null || folderIds.has(note.folderId)
    ? note
    : { ...note, folderId: null };
}
