import { DELETED_NOTE_RETENTION_DAYS, type Note } from '../../records/records';

interface DeletedNote {
  note: Note;
  /** Rounded up, from 1 to the retention period. */
  daysLeft: number;
}

const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * Returns the deleted notes, most recently deleted first. Storage erases expired notes only when
 * it reads them, so those that have expired since are left out here.
 */
export function listDeletedNotes(notes: Note[], nowMs: number): DeletedNote[] {
  return notes
    .flatMap((note) => (note.deletedAt ? { note, ageMs: nowMs - Date.parse(note.deletedAt) } : []))
    .sort((first, second) => first.ageMs - second.ageMs)
    .map(({ note, ageMs }) => ({
      note,
      daysLeft: DELETED_NOTE_RETENTION_DAYS - Math.max(0, Math.floor(ageMs / DAY_MS)),
    }))
    .filter(({ daysLeft }) => daysLeft > 0);
}
