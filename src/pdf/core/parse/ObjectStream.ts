import type { PDFObject, PDFStream } from 'pdf-lib/cjs';

import type { TimeSlicer } from '../../../utils/TimeSlicer';
import { isMalformedPdfError } from '../../PdfError';
import { decodeStream } from '../decodeStream';
import { getNumber } from '../pdfObjects';
import { ObjectParser, TOKENS_PER_STEP } from './ObjectParser';
import type { RefTable } from './RefTable';

// A token has at least one byte, so this is well within one step of the parser.
const MAX_SMALL_OBJECT_LENGTH = TOKENS_PER_STEP / 2;

/** A decoded object stream. It was decrypted as a whole, so the strings in it are plaintext. */
export class ObjectStream {
  private readonly bytes: Uint8Array;
  private readonly refs: RefTable;
  private readonly indexesByNumber = new Map<number, number>();
  /** The byte range of each object, by its index. */
  private readonly starts: number[] = [];
  private readonly ends: number[] = [];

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
    return this.indexesByNumber.keys();
  }

  isSmallObject(objectNumber: number): boolean {
    const index = this.indexesByNumber.get(objectNumber);
    return (
      index !== undefined && this.ends[index]! - this.starts[index]! <= MAX_SMALL_OBJECT_LENGTH
    );
  }

  /** Resolves with undefined if the object is missing or malformed. */
  async readObject(objectNumber: number, slicer: TimeSlicer): Promise<PDFObject | undefined> {
    return this.createParser(objectNumber)?.finishObject(slicer);
  }

  /** Like `readObject`, if `isSmallObject` holds. */
  readSmallObject(objectNumber: number): PDFObject | undefined {
    const parser = this.createParser(objectNumber);
    parser?.advanceObject();
    return parser?.object;
  }

  private createParser(objectNumber: number): ObjectParser | undefined {
    const index = this.indexesByNumber.get(objectNumber);
    if (index === undefined) return undefined;
    return new ObjectParser(this.bytes.subarray(this.starts[index], this.ends[index]), this.refs);
  }

  private async readHeader({ dict }: PDFStream, slicer: TimeSlicer): Promise<void> {
    const parser = new ObjectParser(this.bytes, this.refs);
    const firstOffset = getNumber(dict, 'First') ?? 0;
    const objectCount = getNumber(dict, 'N') ?? 0;
    const { starts, ends } = this;
    for (let index = 0; index < objectCount; index++) {
      const objectNumber = parser.readUnsignedInteger();
      const offset = parser.readUnsignedInteger();
      if (objectNumber === undefined || offset === undefined) return;
      const start = firstOffset + offset;
      // No whitespace is required between two objects, so only the offsets separate them.
      if (index > 0 && starts[index - 1]! <= start) ends[index - 1] = start;
      starts.push(start);
      ends.push(this.bytes.length);
      this.indexesByNumber.set(objectNumber, index);
      if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    }
  }
}
