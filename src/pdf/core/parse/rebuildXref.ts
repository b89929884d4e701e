import { PDFDict, PDFName, PDFStream } from 'pdf-lib/cjs';

import { PdfError } from '../../PdfError';
import { getName } from '../pdfObjects';
import type { FileParser } from './FileParser';
import { NumberMap } from './NumberMap';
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
  { file }: FileParser,
  start: number,
): Promise<{ start: number; end: number }> {
  const { size } = file.source;
  for (let offset = start; offset < size; offset += SCAN_STEP_LENGTH) {
    const text = await file.readText(offset, offset + SCAN_STEP_LENGTH + MAX_MARKER_LENGTH);
    const match = MARKER_PATTERN.exec(text);
    if (match && match.index < SCAN_STEP_LENGTH) {
      return { start: offset + match.index, end: offset + match.index + match[0].length };
    }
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
  const { file } = parser;
  const entries = new NumberMap<XrefEntry>();
  const trailer = PDFDict.withContext(parser.refs.context);
  const objectStreams: UncompressedEntry[] = [];

  const { size } = file.source;
  let limit = 0;
  // The end of the last object, if no trailer has followed it.
  let openRevisionEnd: number | undefined;
  let marker = await findMarker(parser, headerOffset);
  while (marker.start < size) {
    // An unterminated string must not swallow the objects after it.
    if (limit < marker.end) limit = (await file.findKeyword('endobj', marker.end, size)) ?? size;
    const parsed = await parser.readIndirectObject(marker.start, { limit, streamLimit: size });
    if (parsed) {
      const { objectNumber, generation, object } = parsed;
      const offset = marker.start;
      const entry: UncompressedEntry = { type: 'uncompressed', objectNumber, generation, offset };
      entries.set(objectNumber, entry);
      const streamDict = object instanceof PDFStream ? object.dict : undefined;
      const streamType = getName(streamDict, 'Type');
      if (streamType === 'ObjStm') objectStreams.push(entry);
      if (streamType === 'XRef') copyTrailerEntries(streamDict, trailer);
      openRevisionEnd = streamType === 'XRef' ? undefined : parsed.end;
    } else {
      copyTrailerEntries(await parser.readTrailer(marker.start, limit), trailer);
      openRevisionEnd = undefined;
    }
    marker = await findMarker(parser, parsed?.end ?? marker.end);
  }

  // Only a trailer says whether the file is encrypted, and ciphertext would give blank pages.
  if (!trailer.has(PDFName.of('Root'))) throw new PdfError('unreadable', { reason: 'no trailer' });
  // The part that was cut off may have added pages, and nothing that is left would show it.
  if (openRevisionEnd && !(await file.findKeyword('%%EOF', openRevisionEnd, size))) {
    throw new PdfError('damagedPages');
  }
  return { entries, trailer, objectStreams };
}
