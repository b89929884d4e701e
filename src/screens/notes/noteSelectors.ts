import type { Note } from '../../records/records';

/** A field that is undefined matches every note. */
export interface NoteFilter {
  /** Null matches unfiled notes. */
  folderId?: string | null;
  colorIndex?: number;
}

/** Returns the notes that are not deleted: pinned first, then by last update, newest first. */
export function sortActiveNotes(notes: Note[]): Note[] {
  const newestFirst = notes
    .filter((note) => note.deletedAt === null)
    .map((note) => ({ note, time: Date.parse(note.updatedAt) }))
    // The id breaks ties, because the order of `notes` changes with every save.
    .sort((first, second) => second.time - first.time || (first.note.id < second.note.id ? -1 : 1))
    .map(({ note }) => note);
  return [
    ...newestFirst.filter((note) => note.pinned),
    ...newestFirst.filter((note) => !note.pinned),
  ];
}

export function sortOldestFirst(notes: Note[]): Note[] {
  return notes
    .map((note) => ({ note, time: Date.parse(note.createdAt) }))
    .sort((first, second) => first.time - second.time)
    .map(({ note }) => note);
}

export function filterNotes(notes: Note[], { folderId, colorIndex }: NoteFilter): Note[] {
  return notes.filter(
    (note) =>
      (folderId === undefined || note.folderId === folderId) &&
      (colorIndex === undefined || note.colorIndex === colorIndex),
  );
}

/** Returns the notes with these `ids`, in the order of `ids`. */
export function findNotesByIds(notes: Note[], ids: Iterable<string>): Note[] {
  const notesById = new Map(notes.map((note) => [note.id, note]));
  return [...ids].flatMap((id) => notesById.get(id) ?? []);
}

/** Returns the value of `key` that all `notes` have, or undefined if they differ. */
export function getCommonValue<Key extends keyof Note>(
  notes: Note[],
  key: Key,
): Note[Key] | undefined {
  const firstValue = notes[0]?.[key];
  return notes.every((note) => note[key] === firstValue) ? firstValue : undefined;
}
