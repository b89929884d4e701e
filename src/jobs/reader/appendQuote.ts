import { PLAIN_MARKS } from '../../notes/noteTree';
import { NoteTreeBuilder } from '../../notes/NoteTreeBuilder';
import { parseNoteHtmlInSlices } from '../../notes/parseNote';
import { serializeNoteBody, type NoteBody } from '../../notes/serializeNote';
import { TimeSlicer } from '../../utils/TimeSlicer';

export interface Quote {
  /** In the language's quotation marks. */
  text: string;
  /** Names the file and the page. */
  citation: string;
}

const CITATION_MARKS = { ...PLAIN_MARKS, italic: true, size: 'small' } as const;

/** Adds `quote` at the end of `body`, after a blank line. */
export async function appendQuote(body: NoteBody, { text, citation }: Quote): Promise<NoteBody> {
  const tree = await parseNoteHtmlInSlices(body.bodyHtml, new TimeSlicer());
  const needsBlankLine = body.bodyText !== '' && !body.bodyText.endsWith('\n');
  const builder = new NoteTreeBuilder();
  builder.addText(`${needsBlankLine ? '\n' : ''}${text}\n`, PLAIN_MARKS, null);
  builder.addText(citation, CITATION_MARKS, null);
  return serializeNoteBody([...tree, ...builder.tree]);
}
