import { PDFDict, PDFName, PDFNull, PDFNumber, PDFRef, type PDFObject } from 'pdf-lib/cjs';

import type { ByteSource } from '../../../utils/byteStreams';
import { InputStream } from '../InputStream';
import { BufferedSource } from '../../../utils/BufferedSource';
import { ObjectParser } from './ObjectParser';
import type { ObjectId, RefTable } from './RefTable';

interface IndirectObject extends ObjectId {
  /** Undefined if the body is malformed. */
  object: PDFObject | undefined;
  /** The offset after the object's body, or after its stream data. */
  end: number;
}

/** An indirect object up to its stream data. `parser` reads the window `bytes`. */
interface StartedObject extends ObjectId {
  object: PDFObject | undefined;
  parser: ObjectParser;
  bytes: Uint8Array;
}

interface ReadOptions {
  /** The offset at which the object must have ended. */
  limit: number;
  /** Replaces `limit` for stream data. */
  streamLimit?: number;
  resolveLength?: (ref: PDFRef) => Promise<PDFObject | undefined>;
}

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;
const MIN_WINDOW_LENGTH = 2048;
const WINDOW_GROWTH_FACTOR = 8;
// Longer than any keyword with its surrounding whitespace.
const LOOKAHEAD_LENGTH = 32;
// Below this length, keeping a stream's bytes costs less than a second native read.
const MAX_RETAINED_STREAM_LENGTH = 16 * 1024;

/** Returns the offset of the stream data, given the offset after the `stream` keyword. */
function skipEndOfLine(bytes: Uint8Array, start: number): number {
  let offset = start;
  while (bytes[offset] === SPACE) offset++;
  if (bytes[offset] === CARRIAGE_RETURN) return offset + (bytes[offset + 1] === LINE_FEED ? 2 : 1);
  return bytes[offset] === LINE_FEED ? offset + 1 : start;
}

function startIndirectObject(parser: ObjectParser, bytes: Uint8Array): StartedObject | undefined {
  const objectNumber = parser.readUnsignedInteger();
  const generation = parser.readUnsignedInteger();
  if (objectNumber === undefined || generation === undefined || !parser.readKeyword('obj')) {
    return undefined;
  }
  const object = parser.readKeyword('endobj') ? PDFNull : parser.readObject();
  return { objectNumber, generation, object, parser, bytes };
}

/** Parses at given offsets of a file, reading only the bytes that it needs. */
export class FileParser {
  readonly file: BufferedSource;
  readonly refs: RefTable;

  constructor(source: ByteSource, refs: RefTable) {
    this.file = new BufferedSource(source);
    this.refs = refs;
  }

  /**
   * Runs `parse` on a window that starts at `offset`, and again on a longer one for as long as it
   * reaches the window's end before `limit`.
   */
  async parseAt<Result>(
    offset: number,
    limit: number,
    parse: (parser: ObjectParser, bytes: Uint8Array) => Result,
  ): Promise<Result> {
    const maxLength = Math.max(0, limit - offset);
    let minLength = Math.min(MIN_WINDOW_LENGTH, maxLength);
    for (;;) {
      const bytes =
        this.file.peek(offset, minLength, maxLength) ??
        (await this.file.read(offset, minLength)).subarray(0, maxLength);
      const isComplete = bytes.length === maxLength || bytes.length < minLength;
      const parser = new ObjectParser(bytes, this.refs);
      const result = parse(parser, bytes);
      if (isComplete || parser.getOffset() < bytes.length - LOOKAHEAD_LENGTH) return result;
      minLength = Math.min(bytes.length * WINDOW_GROWTH_FACTOR, maxLength);
    }
  }

  /** Resolves with undefined unless the `trailer` keyword and a dictionary are at `offset`. */
  async readTrailer(offset: number, limit: number): Promise<PDFDict | undefined> {
    const object = await this.parseAt(offset, limit, (parser) =>
      parser.readKeyword('trailer') ? parser.readObject() : undefined,
    );
    return object instanceof PDFDict ? object : undefined;
  }

  /** Resolves with undefined if there is no object header at `offset`. */
  async readIndirectObject(
    offset: number,
    { limit, streamLimit = limit, resolveLength }: ReadOptions,
  ): Promise<IndirectObject | undefined> {
    const parsed = await this.parseAt(offset, limit, startIndirectObject);
    if (!parsed) return undefined;
    const { objectNumber, generation, object, parser, bytes } = parsed;
    if (!parser.readKeyword('stream') || !(object instanceof PDFDict)) {
      return { objectNumber, generation, object, end: offset + parser.getOffset() };
    }

    const start = offset + skipEndOfLine(bytes, parser.getOffset());
    let declaredLength = object.get(PDFName.Length);
    if (declaredLength instanceof PDFRef) declaredLength = await resolveLength?.(declaredLength);
    const length =
      (await this.verifyStreamLength(start, streamLimit, declaredLength)) ??
      (await this.measureStreamLength(start, streamLimit));
    if (length === undefined) {
      return { objectNumber, generation, object: undefined, end: streamLimit };
    }
    const view = length <= MAX_RETAINED_STREAM_LENGTH ? this.file.peek(start, length) : undefined;
    const data = view?.slice(0, length) ?? { source: this.file.source, offset: start, length };
    return {
      objectNumber,
      generation,
      object: new InputStream(object, data),
      end: start + length,
    };
  }

  /** Resolves with the declared length if the object ends after that many bytes. */
  private async verifyStreamLength(
    start: number,
    limit: number,
    declaredLength: PDFObject | undefined,
  ): Promise<number | undefined> {
    const length = declaredLength instanceof PDFNumber ? declaredLength.asNumber() : -1;
    const end = start + length;
    if (length < 0 || end > limit || !Number.isInteger(length)) return undefined;
    const view =
      this.file.peek(end, LOOKAHEAD_LENGTH) ?? (await this.file.read(end, LOOKAHEAD_LENGTH));
    const parser = new ObjectParser(view, this.refs);
    return parser.readKeyword('endstream') || parser.readKeyword('endobj') ? length : undefined;
  }

  /** Searches for the matching `endstream`. An uncompressed attachment may contain streams too. */
  private async measureStreamLength(start: number, limit: number): Promise<number | undefined> {
    let depth = 1;
    let offset = await this.file.findKeyword('stream', start, limit);
    while (offset !== undefined) {
      const textBefore = await this.file.readText(Math.max(start, offset - 8), offset);
      const terminator = /(\r\n|\r|\n)?end$/.exec(textBefore)?.[0];
      if (terminator && --depth === 0) return offset - terminator.length - start;
      if (/>>\s*$/.test(textBefore)) depth++;
      offset = await this.file.findKeyword('stream', offset + 1, limit);
    }
    return undefined;
  }
}
