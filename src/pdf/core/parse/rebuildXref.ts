import { PDFDict, PDFName, PDFStream } from 'pdf-lib/cjs';

import { PdfError } from '../../PdfError';
import { getName } from '../pdfObjects';
import type { FileParser } from './FileParser';
import type { UncompressedEntry, Xref, XrefEntry } from './readXref';

export interface RebuiltXref extends Xref {
  /** In file order. Their objects are not in `entries`, because they may be encrypted. */
  objectStreams: UncompressedEntry[];
}

const TRAILER_KEYS = ['Root', 'Info', 'ID', 'Encrypt'].map((key) => PDFName.of(key));
const MARKER_PATTERN = /\d{1,10}[\0\s]{1,4}\d{1,5}[\0\s]{0,4}obj|trailer\s{0,4}<</;
const MAX_MARKER_LENGTH = 32;
const SCAN_STEP_LENGTH = 256;

/** Returns the range of the next object header or trailer, which is empty at the end of the file. */
async function findMarker(
  { file, slicer }: FileParser,
  start: number,
): Promise<{ start: number; end: number }> {
  const { size } = file.source;
  for (let offset = start; offset < size; offset += SCAN_STEP_LENGTH) {
    const text = await file.readText(offset, offset + SCAN_STEP_LENGTH + MAX_MARKER_LENGTH);
    const match = MARKER_PATTERN.exec(text);
    if (match && match.index < SCAN_STEP_LENGTH) {
      return { start: offset + match.index, end: offset + match.index + match[0].length };
    }
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return { start: size, end: size };
}

function copyTrailerEntries(source: PDFDict | undefined, target: PDFDict): void {
  for (const key of TRAILER_KEYS) {
    const value = source?.get(key);
    if (value) target.set(key, value);
  }
}

/** Scans a file whose cross-reference sections are unusable. The last definition of an object wins. */
export async function rebuildXref(parser: FileParser, headerOffset: number): Promise<RebuiltXref> {
  const { file, slicer } = parser;
  const entries = new Map<number, XrefEntry>();
  const trailer = PDFDict.withContext(parser.refs.context);
  const objectStreams: UncompressedEntry[] = [];
  let hasEncryptionDict = false;

  let marker = await findMarker(parser, headerOffset);
  while (marker.start < file.source.size) {
    // An unterminated string must not swallow the objects after it.
    const limit = (await file.findKeyword('endobj', marker.end, slicer)) ?? file.source.size;
    const parsed = await parser.readIndirectObject(marker.start, limit);
    if (parsed) {
      const { objectNumber, generation, object } = parsed;
      const offset = marker.start;
      const entry: UncompressedEntry = { type: 'uncompressed', objectNumber, generation, offset };
      entries.set(objectNumber, entry);
      if (object instanceof PDFStream) {
        const type = getName(object.dict, 'Type');
        if (type === 'ObjStm') objectStreams.push(entry);
        if (type === 'XRef') copyTrailerEntries(object.dict, trailer);
      } else if (object instanceof PDFDict && getName(object, 'Filter') === 'Standard') {
        hasEncryptionDict = true;
      }
    } else {
      copyTrailerEntries(await parser.readTrailer(marker.start, limit), trailer);
    }
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    marker = await findMarker(parser, parsed?.end ?? marker.end);
  }

  if (hasEncryptionDict && !trailer.has(PDFName.of('Root'))) {
    throw new PdfError('unreadable', { reason: 'encrypted file without a trailer' });
  }
  return { entries, trailer, objectStreams };
}
