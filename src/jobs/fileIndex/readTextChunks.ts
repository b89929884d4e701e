import { getBodyText } from '../../notes/noteTree';
import type { RendererDocument } from '../../pdf/renderer';
import { skipDamagedPage } from '../../pdf/RenderError';
import type { TextChunk } from '../../records/fileIndex';
import { createMemorySource, type ByteSource } from '../../utils/byteStreams';
import { TimeSlicer } from '../../utils/TimeSlicer';

export type ChunkContent = Pick<TextChunk, 'text' | 'endOffset'>;

// A chunk is folded in one step, both when it is indexed and when a row quotes it.
const CHUNK_LENGTH = 32_000;
// Bounds the work that is repeated after an interruption, where pages have little text.
const MAX_CHUNK_PAGE_COUNT = 50;
const SPACE_BYTE = 0x20;

function isCharacterStart(byte: number): boolean {
  return (byte & 0xc0) !== 0x80;
}

export async function readPdfChunk(
  document: RendererDocument,
  firstPageIndex: number,
  signal: AbortSignal,
): Promise<ChunkContent> {
  const { pageCount } = document;
  const endPageIndex = Math.min(pageCount, firstPageIndex + MAX_CHUNK_PAGE_COUNT);
  let pageIndex = firstPageIndex;
  let text = '';
  for (; pageIndex < endPageIndex && text.length < CHUNK_LENGTH; pageIndex++) {
    const page = await document.readPageText(pageIndex, signal).catch(skipDamagedPage);
    if (page?.text) text += `${page.text}\n`;
  }
  return { text, endOffset: pageIndex < pageCount ? pageIndex : null };
}

/** Reads UTF-8 from byte `offset`. The chunk ends between two words, or else two characters. */
export async function readPlainTextChunk(
  source: ByteSource,
  offset: number,
): Promise<ChunkContent> {
  const bytes = await source.read(offset, CHUNK_LENGTH);
  const decoder = new TextDecoder();
  if (offset + CHUNK_LENGTH >= source.size) return { text: decoder.decode(bytes), endOffset: null };
  const wordsLength = bytes.findLastIndex((byte) => byte <= SPACE_BYTE) + 1;
  const length = wordsLength || Math.max(bytes.findLastIndex(isCharacterStart), CHUNK_LENGTH / 2);
  return { text: decoder.decode(bytes.subarray(0, length)), endOffset: offset + length };
}

/** Returns the text that an HTML file shows, as UTF-8. */
export async function extractHtmlText(
  source: ByteSource,
  signal: AbortSignal,
): Promise<ByteSource> {
  const { parseForeignHtmlInSlices } = await import('../../notes/foreign/parseForeignHtml');
  const html = new TextDecoder().decode(await source.read(0, source.size));
  const parsed = await parseForeignHtmlInSlices(html, Infinity, new TimeSlicer(signal));
  return createMemorySource(new TextEncoder().encode(getBodyText(parsed?.tree ?? [])));
}
