// The entry point of the bundle that bareContext.test.ts runs. It must not import Node modules.

import { countText } from '../../src/notes/countText';
import { exportHtml } from '../../src/notes/export/exportHtml';
import { exportMarkdown } from '../../src/notes/export/exportMarkdown';
import { exportText } from '../../src/notes/export/exportText';
import { findMatches } from '../../src/notes/findMatches';
import { parseForeignHtml } from '../../src/notes/foreign/parseForeignHtml';
import { parseSearchTerms, searchNotes } from '../../src/notes/search/searchNotes';
import { serializeNoteBody } from '../../src/notes/serializeNote';
import { convertImagesToPdf } from '../../src/pdf/tools/convertImagesToPdf';
import { inspectPdf } from '../../src/pdf/inspectPdf';
import { zipPdfs } from '../../src/pdf/tools/zipPdfs';
import { readNoteFile } from '../../src/transfer/import/importFormats';
import { TimeSlicer } from '../../src/utils/TimeSlicer';
import { PDF_TOOLS } from '../support/pdfTools';
import { createPdfInput, runTool } from '../support/runTool';

// Arguments are copied into this context's Uint8Array, because libraries test with `instanceof`.

export async function runPdfTool(
  name: string,
  pdf: Uint8Array,
  password?: string,
): Promise<Uint8Array[]> {
  const input = createPdfInput(new Uint8Array(pdf), { password });
  const inspection = await inspectPdf(input);
  const tool = PDF_TOOLS.find((candidate) => candidate.name === name)!;
  return (await runTool((context) => tool.run({ ...input, ...inspection }, context))).outputs;
}

export async function convertImage(image: Uint8Array): Promise<Uint8Array> {
  const convertToJpeg = () => Promise.reject(new Error('image needs no conversion'));
  const inputs = [{ ...createPdfInput(new Uint8Array(image)), convertToJpeg }];
  const options = { pageSize: 'a4', quality: 'original' } as const;
  return (await runTool((context) => convertImagesToPdf(inputs, options, context))).output;
}

export async function zipPdf(pdf: Uint8Array, name: string): Promise<Uint8Array> {
  const input = createPdfInput(new Uint8Array(pdf), { name });
  return (await runTool((context) => zipPdfs([input], context))).output;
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
