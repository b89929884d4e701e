import type { PDFObject, PDFStream } from 'pdf-lib/cjs';

import { isMalformedPdfError } from '../../PdfError';
import { decodeStream } from '../decodeStream';
import { getNumber } from '../pdfObjects';
import { ObjectParser } from './ObjectParser';
import type { RefTable } from './RefTable';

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
  static async decode(stream: PDFStream, refs: RefTable): Promise<ObjectStream | undefined> {
    try {
      const objectStream = new ObjectStream(await decodeStream(stream), refs);
      objectStream.readHeader(stream);
      return objectStream;
    } catch (error) {
      if (isMalformedPdfError(error)) return undefined;
      throw error;
    }
  }

  getObjectNumbers(): Iterable<number> {
    return this.indexesByNumber.keys();
  }

  /** Parses a new copy on each call. Returns undefined if the object is missing or malformed. */
  readObject(objectNumber: number): PDFObject | undefined {
    const index = this.indexesByNumber.get(objectNumber);
    if (index === undefined) return undefined;
    const bytes = this.bytes.subarray(this.starts[index], this.ends[index]);
    return new ObjectParser(bytes, this.refs).readObject();
  }

  private readHeader({ dict }: PDFStream): void {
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
    }
  }
}
