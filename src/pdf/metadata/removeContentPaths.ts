import { Inflate } from 'pako';
import type { PDFStream } from 'pdf-lib/cjs';

import { concatBytes } from '../../utils/byteStreams';
import { encodeLatin1 } from '../../utils/latin1';
import { createTextString, decodeTextString } from '../catalog/textStrings';
import { ContentScanner } from '../content/ContentScanner';
import { getStreamFilters } from '../core/decodeStream';
import { readStreamBytes } from '../core/InputStream';
import { LazyContext } from '../core/LazyContext';
import { matchesText } from '../core/parse/internName';
import { ObjectParser } from '../core/parse/ObjectParser';
import { RefTable } from '../core/parse/RefTable';
import { PdfError } from '../PdfError';
import { TAG_CLEANERS_BY_KEY } from './removePathEntries';
import { transformFileStream } from './transformFileStream';

interface TextEntry {
  valueOffset: number;
  cleanText(text: string): string;
}

const SLASH = 0x2f;
const TEXT_KEYS = Array.from(TAG_CLEANERS_BY_KEY, ([key, cleanText]) => ({
  token: key.asString(),
  cleanText,
}));
const MAX_TOKEN_LENGTH = Math.max(...TEXT_KEYS.map(({ token }) => token.length));

function findTextEntries(bytes: Uint8Array): TextEntry[] {
  const entries: TextEntry[] = [];
  let offset = -1;
  while ((offset = bytes.indexOf(SLASH, offset + 1)) !== -1) {
    for (const { token, cleanText } of TEXT_KEYS) {
      if (!matchesText(bytes, offset, token)) continue;
      entries.push({ valueOffset: offset + token.length, cleanText });
    }
  }
  return entries;
}

/** Returns views of `content`. */
function listMarkedContentOperands(content: Uint8Array): Uint8Array[] {
  const scanner = new ContentScanner(content);
  const operandLists: Uint8Array[] = [];
  for (let operator = scanner.readOperator(); operator; operator = scanner.readOperator()) {
    if (operator === 'BDC' || operator === 'DP') operandLists.push(scanner.getOperandBytes());
  }
  // The operator of the last operands may be in the page's next stream.
  return [...operandLists, scanner.getOperandBytes()];
}

/** Returns undefined if `content` needs no change. */
function cleanContent(content: Uint8Array): Uint8Array | undefined {
  // Most content has no such key, and a search is faster than reading its operators.
  if (findTextEntries(content).length === 0) return undefined;
  const refs = new RefTable(new LazyContext());
  const parts: Uint8Array[] = [];
  let copiedLength = 0;
  for (const operands of listMarkedContentOperands(content)) {
    const operandsOffset = operands.byteOffset - content.byteOffset;
    for (const { valueOffset, cleanText } of findTextEntries(operands)) {
      const start = operandsOffset + valueOffset;
      // The key is spelled inside a string that has been replaced.
      if (start < copiedLength) continue;
      const parser = new ObjectParser(content, refs, start, operandsOffset + operands.length);
      const text = decodeTextString(parser.readObject()) ?? '';
      const cleanedText = cleanText(text);
      if (cleanedText === text) continue;
      const value = encodeLatin1(createTextString(cleanedText).toString());
      parts.push(content.subarray(copiedLength, start), value);
      copiedLength = parser.getOffset();
    }
  }
  return parts.length > 0 ? concatBytes([...parts, content.subarray(copiedLength)]) : undefined;
}

/** Searches content of any length, one chunk at a time. True also if it cannot tell. */
async function mayHaveTextEntries(stream: PDFStream): Promise<boolean> {
  const [filter, ...otherFilters] = getStreamFilters(stream.dict);
  if (filter?.name !== 'FlateDecode' || filter.parameters || otherFilters.length > 0) return true;
  let hasEntries = false;
  let overlap = new Uint8Array();
  const inflater = new Inflate();
  inflater.onData = (chunk) => {
    const bytes = concatBytes([overlap, chunk as Uint8Array]);
    hasEntries ||= findTextEntries(bytes).length > 0;
    overlap = bytes.slice(-MAX_TOKEN_LENGTH);
  };
  inflater.push(await readStreamBytes(stream), true);
  return hasEntries || inflater.err !== 0;
}

/**
 * Removes the paths on the author's computer from the marked-content properties in `stream`.
 * Rejects with a `PdfError` if content that may hold one is damaged or too large to decode.
 */
export async function removeContentPaths(stream: PDFStream): Promise<PDFStream> {
  try {
    return (await transformFileStream(stream, cleanContent)) ?? stream;
  } catch (error) {
    const isTooLarge = error instanceof PdfError && error.code === 'streamTooLarge';
    if (isTooLarge && !(await mayHaveTextEntries(stream))) return stream;
    throw error;
  }
}
