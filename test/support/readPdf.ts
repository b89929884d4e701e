import { constants, inflateSync } from 'node:zlib';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';

import { toBytes, toText } from './buildPdf';

/** Opens `bytes` with pdf.js, a reader that is independent of the engine. */
export async function readPdf<Result>(
  bytes: Uint8Array,
  read: (document: PDFDocumentProxy) => Result | Promise<Result>,
  password?: string,
): Promise<Result> {
  // pdf.js takes ownership of the array.
  const task = pdfjs.getDocument({ data: bytes.slice(), password, verbosity: 0 });
  try {
    return await read(await task.promise);
  } finally {
    await task.destroy();
  }
}

/** Resolves with the result of `read` for each page. */
export function readPages<Result>(
  bytes: Uint8Array,
  read: (page: PDFPageProxy) => Result | Promise<Result>,
  password?: string,
): Promise<Result[]> {
  async function readEachPage(document: PDFDocumentProxy): Promise<Result[]> {
    const results: Result[] = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
      results.push(await read(await document.getPage(pageNumber)));
    }
    return results;
  }
  return readPdf(bytes, readEachPage, password);
}

async function readPageText(page: PDFPageProxy): Promise<string> {
  const { items } = await page.getTextContent();
  const strings = items.map((item) => ('str' in item ? item.str.trim() : ''));
  return strings.filter(Boolean).join(' ');
}

export function readPageTexts(bytes: Uint8Array, password?: string): Promise<string[]> {
  return readPages(bytes, readPageText, password);
}

/** Resolves with the entries of the information dictionary, among other facts from pdf.js. */
export function readInfo(bytes: Uint8Array): Promise<object> {
  return readPdf(bytes, async (document) => (await document.getMetadata()).info);
}

function tryInflate(data: string): string {
  try {
    return toText(inflateSync(toBytes(data), { finishFlush: constants.Z_SYNC_FLUSH }));
  } catch {
    return '';
  }
}

/**
 * Returns all that can be recovered from the file, reachable or not, as Latin-1 text: its bytes,
 * every inflated stream and every hexadecimal string, each also without the zero bytes of UTF-16.
 */
export function readAllContent(bytes: Uint8Array): string {
  const fileText = toText(bytes);
  const streams = Array.from(fileText.matchAll(/>>\s*stream\r?\n([^]*?)endstream/g), (match) =>
    tryInflate(match[1]!),
  );
  const text = [fileText, ...streams].join('\n');
  const hexStrings = Array.from(text.matchAll(/<([\dA-Fa-f]+)>/g), (match) =>
    toText(Buffer.from(match[1]!, 'hex')),
  );
  const content = [text, ...hexStrings].join('\n');
  return `${content}\n${content.replaceAll('\0', '')}`;
}
