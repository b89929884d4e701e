import { Parser } from 'htmlparser2';

import type { TimeSlicer } from '../utils/TimeSlicer';
import { NoteHtmlHandler } from './html/NoteHtmlHandler';
import { PLAIN_MARKS, type NoteTree } from './noteTree';
import { NoteTreeBuilder } from './NoteTreeBuilder';

const CHUNK_LENGTH = 4096;

/** Parses stored HTML or the editor's content, in which all whitespace is significant. */
export function parseNoteHtml(html: string): NoteTree {
  const handler = new NoteHtmlHandler();
  new Parser(handler).end(html);
  return handler.getTree();
}

/** Parses like `parseNoteHtml`, without blocking the UI. */
export async function parseNoteHtmlInSlices(html: string, slicer: TimeSlicer): Promise<NoteTree> {
  const handler = new NoteHtmlHandler();
  const parser = new Parser(handler);
  for (let offset = 0; offset < html.length; offset += CHUNK_LENGTH) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    parser.write(html.slice(offset, offset + CHUNK_LENGTH));
  }
  parser.end();
  return handler.getTree();
}

/** Returns one paragraph for each line. A final line break ends the last line and adds none. */
export function parsePlainText(text: string): NoteTree {
  const builder = new NoteTreeBuilder();
  builder.addText(text, PLAIN_MARKS, null);
  return builder.tree;
}
