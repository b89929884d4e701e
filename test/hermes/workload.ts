// The entry point of the bundle that bareContext.build.test.ts runs. It must not import Node modules.

import { countText } from '../../src/notes/countText';
import { exportHtml } from '../../src/notes/export/exportHtml';
import { exportMarkdown } from '../../src/notes/export/exportMarkdown';
import { exportText } from '../../src/notes/export/exportText';
import { findMatches } from '../../src/notes/findMatches';
import { parseForeignHtml } from '../../src/notes/foreign/parseForeignHtml';
import { parseSearchTerms, searchNotes } from '../../src/notes/search/searchNotes';
import { serializeNoteBody } from '../../src/notes/serializeNote';
import { readNoteFile } from '../../src/transfer/import/importFormats';
import { readText } from '../../src/transfer/inputFile';
import { encodeZip } from '../../src/transfer/zip/encodeZip';
import { listZipFiles } from '../../src/transfer/zip/listZipFiles';
import { createMemorySink } from '../../src/utils/byteStreams';
import { TimeSlicer } from '../../src/utils/TimeSlicer';

// Arguments are copied into this context's Uint8Array, because libraries test with `instanceof`.

/** Writes `text` to an archive and reads it back. */
export async function archiveText(path: string, text: string): Promise<string[]> {
  const slicer = new TimeSlicer();
  const entry = { path, modifiedAt: '2026-01-01T00:00:00Z', weight: 1, content: () => text };
  const sink = createMemorySink();
  for await (const chunk of encodeZip([entry], { slicer, reportProgress: () => {} })) {
    await sink.write(chunk);
  }
  const [file] = await listZipFiles({ name: 'a.zip', source: await sink.reopen(), slicer });
  return [file!.name, await readText(file!, Infinity)];
}

export async function importNote(name: string, content: Uint8Array): Promise<string[]> {
  const file = { name, size: content.length, readBytes: async () => new Uint8Array(content) };
  const { title, tree } = await readNoteFile(file, new TimeSlicer());
  return [title, serializeNoteBody(tree).bodyHtml];
}

export function processNote(title: string, html: string, query: string): Record<string, unknown> {
  const note = { title, tree: parseForeignHtml(html) };
  const { bodyHtml, bodyText } = serializeNoteBody(note.tree);
  return {
    bodyHtml,
    counts: countText(bodyText),
    matchCount: findMatches(bodyText.split('\n'), { text: query, matchCase: false }).length,
    searchResultCount: searchNotes([{ title, bodyText }], parseSearchTerms(query)).length,
    text: exportText(note),
    markdown: exportMarkdown(note),
    html: exportHtml([note], { pageTitle: title, fontSize: 16 }),
  };
}
