import { TimeSlicer } from '../../utils/TimeSlicer';
import { foldText } from './foldText';

export interface NoteText {
  title: string;
  bodyText: string;
}

// A keystroke waits for the slice to end.
const INDEXING_SLICE_MS = 12;

// Records are immutable, so an entry is valid for as long as its record is referenced.
const foldedNotes = new WeakMap<NoteText, NoteText>();

export function getFoldedNote(note: NoteText): NoteText {
  let foldedNote = foldedNotes.get(note);
  if (!foldedNote) {
    foldedNote = { title: foldText(note.title), bodyText: foldText(note.bodyText) };
    foldedNotes.set(note, foldedNote);
  }
  return foldedNote;
}

/** Folds `notes` in time slices until `signal` aborts, so that the first search need not. */
export async function indexNotes(notes: readonly NoteText[], signal: AbortSignal): Promise<void> {
  const slicer = new TimeSlicer(undefined, INDEXING_SLICE_MS);
  await slicer.yieldToEventLoop();
  for (const note of notes) {
    if (signal.aborted) return;
    getFoldedNote(note);
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
}

/** Returns the distinct folded words of `query`. */
export function parseSearchTerms(query: string): string[] {
  return [...new Set(foldText(query).match(/\S+/g))];
}

function containsTerms(note: NoteText, terms: string[]): boolean {
  const { title, bodyText } = getFoldedNote(note);
  return terms.every((term) => title.includes(term) || bodyText.includes(term));
}

/** Returns the first `maxCount` of `notes` that contain every one of `terms` in title or text. */
export function searchNotes<Item extends NoteText>(
  notes: Item[],
  terms: string[],
  maxCount = Infinity,
): Item[] {
  if (terms.length === 0) return notes.slice(0, maxCount);
  const matches: Item[] = [];
  for (const note of notes) {
    if (matches.length === maxCount) break;
    if (containsTerms(note, terms)) matches.push(note);
  }
  return matches;
}
