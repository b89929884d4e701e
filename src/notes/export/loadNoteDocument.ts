import type { TimeSlicer } from '../../utils/TimeSlicer';
import type { NoteDocument } from '../noteTree';
import { parseNoteHtmlInSlices } from '../parseNote';

/** Converts a stored note into the input of the exporters. */
export async function loadNoteDocument(
  note: { title: string; bodyHtml: string },
  slicer: TimeSlicer,
): Promise<NoteDocument> {
  const tree = await parseNoteHtmlInSlices(note.bodyHtml, slicer);
  return { title: note.title.replace(/[\r\n]+/g, ' ').trim(), tree };
}
