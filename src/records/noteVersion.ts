import type { Note } from './records';

/** Holds one version of a note of the maximum size for each day of `DAILY_VERSION_DAYS`. */
export const MAX_NOTE_HISTORY_BYTES = 50_000_000;
export const DAILY_VERSION_DAYS = 30;

/** What a note once said. Its colour, folder and pin have no history. */
export type NoteVersion = Pick<Note, 'title' | 'bodyHtml' | 'bodyText' | 'updatedAt'>;

export interface NoteVersionEntry {
  /** Unique within its note. */
  id: string;
  updatedAt: string;
  /** When the version was stored, in milliseconds since the epoch. Thinning goes by this. */
  storedAtMs: number;
  sizeBytes: number;
}
