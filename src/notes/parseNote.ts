import { Parser } from 'htmlparser2';

import type { TimeSlicer } from '../utils/TimeSlicer';
import { NoteHtmlHandler, type HtmlOrigin } from './html/NoteHtmlHandler';
import { PLAIN_MARKS, type NoteDocument, type NoteTree } from './noteTree';
import { NoteTreeBuilder } from './NoteTreeBuilder';

const CHUNK_LENGTH = 4096;

function parseHtml(html: string, origin: HtmlOrigin): NoteTree {
  const handler = new NoteHtmlHandler(origin);
  new Parser(handler).end(html);
  return handler.getDocument().tree;
}

/** Parses stored HTML or the editor's content, in which all whitespace is significant. */
export function parseNoteHtml(html: string): NoteTree {
  return parseHtml(html, 'note');
}

/** Parses pasted or imported HTML, in which whitespace collapses as it does in a browser. */
export function parseForeignHtml(html: string): NoteTree {
  return parseHtml(html, 'foreign');
}

/** Parses without blocking the UI. The result's title is the text of the `title` element. */
export async function parseHtmlInSlices(
  html: string,
  origin: HtmlOrigin,
  slicer: TimeSlicer,
): Promise<NoteDocument> {
  const handler = new NoteHtmlHandler(origin);
  const parser = new Parser(handler);
  for (let offset = 0; offset < html.length; offset += CHUNK_LENGTH) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    parser.write(html.slice(offset, offset + CHUNK_LENGTH));
  }
  parser.end();
  return handler.getDocument();
}

/** Returns one paragraph for each line. A final line break ends the last line and adds none. */
export function parsePlainText(text: string): NoteTree {
  const builder = new NoteTreeBuilder();
  builder.addText(text, PLAIN_MARKS, null);
  return builder.tree;
}
