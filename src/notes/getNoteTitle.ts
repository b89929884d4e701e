// The bound keeps a note that is one long line from becoming a title of the same length.
const FIRST_LINE = /\S.{0,199}/u;

/** Returns the title, or else the first non-blank line, or else an empty string. */
export function getNoteTitle(note: { title: string; bodyText: string }): string {
  return note.title.trim() || (FIRST_LINE.exec(note.bodyText)?.[0].trimEnd() ?? '');
}
