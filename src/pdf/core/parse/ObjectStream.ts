import type { PDFObject, PDFStream } from 'pdf-lib/cjs';

import type { ByteBuilder } from '../../../utils/ByteBuilder';
import { locateError } from '../../errorLocation';
import { isMalformedPdfError } from '../../PdfError';
import { decodeStream } from '../decodeStream';
import type { DeferredObjects, GetObjectNumber } from '../LazyContext';
import { getNumber } from '../pdfObjects';
import { ObjectParser } from './ObjectParser';
import type { RefTable } from './RefTable';

/** A decoded object stream. It was decrypted as a whole, so the strings in it are plaintext. */
export class ObjectStream implements DeferredObjects {
  /** By index. Of two objects with one number, the later one counts. */
  readonly objectNumbers: number[] = [];
  private readonly bytes: Uint8Array;
  private readonly refs: RefTable;
  private readonly offsets: number[] = [];
  private indexesByNumber: Map<number, number> | undefined;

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

  /** Returns undefined if the object is missing or malformed. */
  readObject(objectNumber: number): PDFObject | undefined {
    this.indexesByNumber ??= new Map(this.objectNumbers.map((number, index) => [number, index]));
    const index = this.indexesByNumber.get(objectNumber);
    return index === undefined ? undefined : this.parseObjectAt(index);
  }

  parseObjectAt(index: number): PDFObject | undefined {
    return this.runParser(() => this.createParser(index).readObject());
  }

  copyObjectAt(index: number, output: ByteBuilder, getObjectNumber: GetObjectNumber): boolean {
    const parser = this.createParser(index);
    let offset = parser.getOffset();
    const tokens = this.runParser(() => parser.scanObject());
    if (!tokens) return false;
    for (const { ref, start, end } of tokens) {
      output.appendRange(this.bytes, offset, start);
      const objectNumber = getObjectNumber(ref);
      if (objectNumber !== undefined) output.appendInteger(objectNumber);
      output.appendText(objectNumber === undefined ? 'null ' : ' 0 R');
      offset = end;
    }
    output.appendRange(this.bytes, offset, parser.getOffset());
    return true;
  }

  /** A deferred object is parsed by whichever step needs it first, which cannot tell its file. */
  private runParser<Result>(parse: () => Result): Result {
    try {
      return parse();
    } catch (error) {
      throw locateError(error, { fileName: this.refs.fileName });
    }
  }

  private createParser(index: number): ObjectParser {
    const { bytes, offsets } = this;
    const start = offsets[index]!;
    const nextStart = offsets.at(index + 1) ?? bytes.length;
    // No whitespace is required between two objects, so only the offsets separate them.
    return new ObjectParser(bytes, this.refs, start, nextStart >= start ? nextStart : bytes.length);
  }

  private readHeader({ dict }: PDFStream): void {
    const parser = new ObjectParser(this.bytes, this.refs);
    const firstOffset = Math.max(0, Math.floor(getNumber(dict, 'First') ?? 0));
    const objectCount = getNumber(dict, 'N') ?? 0;
    for (let index = 0; index < objectCount; index++) {
      const objectNumber = parser.readUnsignedInteger();
      const offset = parser.readUnsignedInteger();
      if (objectNumber === undefined || offset === undefined) return;
      this.objectNumbers.push(objectNumber);
      this.offsets.push(Math.min(firstOffset + offset, this.bytes.length));
    }
  }
}
