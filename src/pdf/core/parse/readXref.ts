import { PDFDict, PDFNumber, PDFStream } from 'pdf-lib/cjs';

import { PdfError } from '../../PdfError';
import { decodeStream } from '../decodeStream';
import { getArray, getElements, getNumber } from '../pdfObjects';
import type { FileParser } from './FileParser';
import { NumberMap } from './NumberMap';
import type { ObjectParser } from './ObjectParser';
import type { ObjectId } from './RefTable';

export interface UncompressedEntry extends ObjectId {
  type: 'uncompressed';
  offset: number;
}

interface CompressedEntry {
  type: 'compressed';
  objectStreamNumber: number;
}

export type XrefEntry = UncompressedEntry | CompressedEntry | { type: 'free' };

/** The current revision's objects, by object number, and its trailer. */
export interface Xref {
  entries: NumberMap<XrefEntry>;
  trailer: PDFDict;
}

/** A subsection header, or an entry if it has a `keyword`. */
interface TableRow {
  first: number;
  second: number;
  keyword?: 'n' | 'f';
}

const FREE_ENTRY: XrefEntry = { type: 'free' };
const TAIL_LENGTH = 4096;
const TABLE_ROWS_PER_WINDOW = 64;
const StreamEntryType = { Uncompressed: 1, Compressed: 2 };

function createXrefError(reason: string): PdfError {
  return new PdfError('unreadable', { reason });
}

function parseTableRows(parser: ObjectParser): { rows: TableRow[]; length: number } {
  const rows: TableRow[] = [];
  while (rows.length < TABLE_ROWS_PER_WINDOW) {
    const first = parser.readUnsignedInteger();
    const second = parser.readUnsignedInteger();
    if (first === undefined || second === undefined) break;
    if (parser.readKeyword('n')) rows.push({ first, second, keyword: 'n' });
    else rows.push({ first, second, keyword: parser.readKeyword('f') ? 'f' : undefined });
  }
  return { rows, length: parser.getOffset() };
}

function getIntegers(dict: PDFDict, key: string): number[] {
  return getElements(getArray(dict, key)).map((element) => {
    const value = element instanceof PDFNumber ? element.asNumber() : -1;
    if (value < 0 || !Number.isInteger(value)) throw createXrefError(`invalid /${key}`);
    return value;
  });
}

/** Reads the sections from the newest to the oldest, so the first entry for an object wins. */
class XrefReader {
  readonly entries = new NumberMap<XrefEntry>();
  private readonly parser: FileParser;
  private readonly headerOffset: number;
  private readonly fileSize: number;

  constructor(parser: FileParser, headerOffset: number) {
    this.parser = parser;
    this.headerOffset = headerOffset;
    this.fileSize = parser.file.source.size;
  }

  /** Resolves with the section's trailer. */
  async readSection(sectionOffset: number): Promise<PDFDict> {
    const offset = this.toFileOffset(sectionOffset);
    const keywordLength = await this.parser.parseAt(offset, this.fileSize, (parser) =>
      parser.readKeyword('xref') ? parser.getOffset() : undefined,
    );
    return keywordLength ? this.readTable(offset + keywordLength) : this.readStream(offset);
  }

  private toFileOffset(offset: number): number {
    if (offset < 0 || !Number.isInteger(offset)) throw createXrefError(`invalid offset ${offset}`);
    return this.headerOffset + offset;
  }

  private addEntry(objectNumber: number, entry: XrefEntry): void {
    if (!this.entries.get(objectNumber)) this.entries.set(objectNumber, entry);
  }

  private addUncompressedEntry(objectNumber: number, offset: number, generation: number): void {
    // Quartz marks unused object numbers as in use at offset 0.
    const entry: XrefEntry =
      offset === 0
        ? FREE_ENTRY
        : { type: 'uncompressed', objectNumber, generation, offset: this.headerOffset + offset };
    this.addEntry(objectNumber, entry);
  }

  private async readTable(start: number): Promise<PDFDict> {
    const freeNumbers: number[] = [];
    let objectNumber = 0;
    let offset = start;
    for (let rowCount = TABLE_ROWS_PER_WINDOW; rowCount === TABLE_ROWS_PER_WINDOW;) {
      const { rows, length } = await this.parser.parseAt(offset, this.fileSize, parseTableRows);
      for (const { first, second, keyword } of rows) {
        if (keyword === 'n') this.addUncompressedEntry(objectNumber++, first, second);
        else if (keyword === 'f') freeNumbers.push(objectNumber++);
        else objectNumber = first;
      }
      offset += length;
      rowCount = rows.length;
    }
    const trailer = await this.parser.readTrailer(offset, this.fileSize);
    if (!trailer) throw createXrefError(`no trailer at offset ${offset}`);

    // A hybrid file lists its compressed objects as free in the table, so the stream comes first.
    const streamOffset = getNumber(trailer, 'XRefStm');
    if (streamOffset) await this.readStream(this.toFileOffset(streamOffset));
    for (const freeNumber of freeNumbers) this.addEntry(freeNumber, FREE_ENTRY);
    return trailer;
  }

  private async readStream(streamOffset: number): Promise<PDFDict> {
    const stream = (await this.parser.readIndirectObject(streamOffset, { limit: this.fileSize }))
      ?.object;
    if (!(stream instanceof PDFStream)) {
      throw createXrefError(`no cross-reference section at offset ${streamOffset}`);
    }
    const [typeWidth = 0, secondWidth = 0, thirdWidth = 0] = getIntegers(stream.dict, 'W');
    if (secondWidth === 0) throw createXrefError('invalid /W');
    const ranges = getIntegers(stream.dict, 'Index');
    if (ranges.length === 0) ranges.push(0, getNumber(stream.dict, 'Size') ?? 0);

    const bytes = await decodeStream(stream);
    // Every object takes at least a byte of the file, which bounds the memory for the entries.
    if (bytes.length / (typeWidth + secondWidth + thirdWidth) > this.fileSize) {
      throw createXrefError('more cross-reference entries than bytes');
    }
    // Shared by consecutive objects of one object stream, which saves memory in a tagged file.
    let compressedEntry: CompressedEntry | undefined;
    let offset = 0;
    function readField(width: number): number {
      const end = offset + width;
      if (end > bytes.length) throw createXrefError('truncated cross-reference stream');
      let value = 0;
      while (offset < end) value = value * 256 + bytes[offset++]!;
      return value;
    }

    for (let rangeIndex = 0; rangeIndex + 1 < ranges.length; rangeIndex += 2) {
      const firstNumber = ranges[rangeIndex]!;
      const endNumber = firstNumber + ranges[rangeIndex + 1]!;
      for (let objectNumber = firstNumber; objectNumber < endNumber; objectNumber++) {
        const type = typeWidth === 0 ? StreamEntryType.Uncompressed : readField(typeWidth);
        const second = readField(secondWidth);
        const third = readField(thirdWidth);
        if (type === StreamEntryType.Compressed) {
          if (compressedEntry?.objectStreamNumber !== second) {
            compressedEntry = { type: 'compressed', objectStreamNumber: second };
          }
          this.addEntry(objectNumber, compressedEntry);
        } else if (type === StreamEntryType.Uncompressed) {
          this.addUncompressedEntry(objectNumber, second, third);
        } else {
          this.addEntry(objectNumber, FREE_ENTRY);
        }
      }
    }
    return stream.dict;
  }
}

/**
 * Follows the cross-reference sections from `startxref`. pdf-lib ignores them, and so revives
 * freed objects and takes the last definition in the file for the current one.
 */
export async function readXref(parser: FileParser, headerOffset: number): Promise<Xref> {
  const { size } = parser.file.source;
  const tail = await parser.file.readText(size - TAIL_LENGTH, size);
  const ending = tail.slice(Math.max(0, tail.lastIndexOf('startxref')));
  const startOffset = /^startxref\s*(\d+)/.exec(ending)?.[1];
  // An object after the last `startxref` belongs to a revision whose end is missing.
  if (!startOffset || /\d\s+obj/.test(ending)) throw createXrefError('no final startxref');

  const reader = new XrefReader(parser, headerOffset);
  const trailer = await reader.readSection(Number(startOffset));
  const visitedOffsets = new Set<number>();
  for (let offset = getNumber(trailer, 'Prev'); offset;) {
    if (visitedOffsets.has(offset)) throw createXrefError('cycle in /Prev');
    visitedOffsets.add(offset);
    offset = getNumber(await reader.readSection(offset), 'Prev');
  }
  return { entries: reader.entries, trailer };
}
