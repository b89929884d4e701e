import { Parser } from 'htmlparser2';

import { NoteHtmlHandler } from './html/NoteHtmlHandler';
import { getParagraphText, listParagraphs, PLAIN_MARKS, type NoteTree } from './noteTree';
import { NoteTreeBuilder } from './NoteTreeBuilder';

/** Parses stored HTML or the editor's content, in which all whitespace is significant. */
export function parseNoteHtml(html: string): NoteTree {
  const handler = new NoteHtmlHandler('preserve');
  new Parser(handler).end(html);
  return handler.getTree();
}

/** Parses pasted or imported HTML, in which whitespace collapses as it does in a browser. */
export function parseForeignHtml(html: string): NoteTree {
  const handler = new NoteHtmlHandler('collapse');
  new Parser(handler).end(html);
  const tree = handler.getTree();
  // Word and mail clients write a blank line as `<p>&nbsp;</p>`.
  for (const paragraph of listParagraphs(tree)) {
    if (getParagraphText(paragraph) === ' ') paragraph.runs = [];
  }
  return tree;
}

/** Returns one paragraph for each line. A final line break ends the last line and adds none. */
export function parsePlainText(text: string): NoteTree {
  const builder = new NoteTreeBuilder();
  builder.addText(text, PLAIN_MARKS, null);
  return builder.tree;
}
