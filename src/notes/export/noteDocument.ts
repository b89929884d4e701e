import type { NoteTree } from '../noteTree';

/** The content of a note, as the exporters take it. */
export interface NoteDocument {
  /** One trimmed line, or empty. */
  title: string;
  tree: NoteTree;
}
