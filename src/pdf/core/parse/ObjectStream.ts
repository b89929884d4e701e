import type { PDFObject, PDFStream } from 'pdf-lib/cjs';

import type { TimeSlicer } from '../../../utils/TimeSlicer';
import { isMalformedPdfError } from '../../PdfError';
import { decodeStream } from '../decodeStream';
import { getNumber } from '../pdfObjects';
import { ObjectParser, TOKENS_PER_STEP } from './ObjectParser';
import type { RefTable } from './RefTable';

interface ByteRange {
  start: number;
  end: number;
}

const EMPTY_RANGE: ByteRange = { start: 0, end: 0 };
// A token has at least one byte, so this is well within one step of the parser.
const MAX_SMALL_OBJECT_LENGTH = TOKENS_PER_STEP / 2;

/** A decoded object stream. It was decrypted as a whole, so the strings in it are plaintext. */
export class ObjectStream {
  private readonly bytes: Uint8Array;
  private readonly refs: RefTable;
  private readonly rangesByNumber = new Map<number, ByteRange>();

  private constructor(bytes: Uint8Array, refs: RefTable) {
    this.bytes = bytes;
    this.refs = refs;
  }

  /** Resolves with undefined if the stream's data is malformed. */
  static async decode(
    stream: PDFStream,
    refs: RefTable,
    slicer: TimeSlicer,
  ): Promise<ObjectStream | undefined> {
    try {
      const objectStream = new ObjectStream(await decodeStream(stream, slicer), refs);
      await objectStream.readHeader(stream, slicer);
      return objectStream;
    } catch (error) {
      if (isMalformedPdfError(error)) return undefined;
      throw error;
    }
  }

  getObjectNumbers(): Iterable<number> {
    return this.rangesByNumber.keys();
  }

  isSmallObject(objectNumber: number): boolean {
    const { start, end } = this.rangesByNumber.get(objectNumber) ?? EMPTY_RANGE;
    return end - start <= MAX_SMALL_OBJECT_LENGTH;
  }

  /** Resolves with undefined if the object is missing or malformed. */
  readObject(objectNumber: number, slicer: TimeSlicer): Promise<PDFObject | undefined> {
    return this.createParser(objectNumber).finishObject(slicer);
  }

  /** Like `readObject`, if `isSmallObject` holds. */
  readSmallObject(objectNumber: number): PDFObject | undefined {
    const parser = this.createParser(objectNumber);
    parser.advanceObject();
    return parser.object;
  }

  private createParser(objectNumber: number): ObjectParser {
    const { start, end } = this.rangesByNumber.get(objectNumber) ?? EMPTY_RANGE;
    return new ObjectParser(this.bytes.subarray(start, end), this.refs);
  }

  private async readHeader({ dict }: PDFStream, slicer: TimeSlicer): Promise<void> {
    const parser = new ObjectParser(this.bytes, this.refs);
    const firstOffset = getNumber(dict, 'First') ?? 0;
    const objectCount = getNumber(dict, 'N') ?? 0;
    let previousRange: ByteRange | undefined;
    for (let index = 0; index < objectCount; index++) {
      const objectNumber = parser.readUnsignedInteger();
      const offset = parser.readUnsignedInteger();
      if (objectNumber === undefined || offset === undefined) return;
      const range = { start: firstOffset + offset, end: this.bytes.length };
      // No whitespace is required between two objects, so only the offsets separate them.
      if (previousRange && previousRange.start <= range.start) previousRange.end = range.start;
      this.rangesByNumber.set(objectNumber, range);
      previousRange = range;
      if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    }
  }
}
