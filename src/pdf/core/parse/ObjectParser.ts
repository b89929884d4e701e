import { PDFArray, PDFDict, PDFName, type PDFObject } from 'pdf-lib/cjs';

import { PdfError } from '../../PdfError';
import { checkNestingDepth } from '../limits';
import { TokenParser } from './TokenParser';

const LESS_THAN = 0x3c;
const GREATER_THAN = 0x3e;
const LEFT_BRACKET = 0x5b;
const RIGHT_BRACKET = 0x5d;

export class ObjectParser extends TokenParser {
  /**
   * Parses one object, up to the `stream` keyword if it has one. Returns undefined on a syntax
   * error, so that the rest of the file is readable.
   */
  readObject(): PDFObject | undefined {
    try {
      return this.readValue(1);
    } catch (error) {
      // `instanceof` does not work on pdf-lib's errors, so the others are listed.
      if (error instanceof PdfError || error instanceof RangeError) throw error;
      return undefined;
    } finally {
      this.findToken();
    }
  }

  private readValue(depth: number): PDFObject {
    const offset = this.findToken();
    const byte = this.buffer[offset]!;
    if (byte === LEFT_BRACKET) return this.readArray(depth);
    if (byte === LESS_THAN && this.buffer[offset + 1] === LESS_THAN) return this.readDict(depth);
    return this.parseScalar(byte);
  }

  private readArray(depth: number): PDFArray {
    checkNestingDepth(depth);
    const array = PDFArray.withContext(this.context);
    this.bytes.next();
    while (this.buffer[this.findToken()] !== RIGHT_BRACKET) array.push(this.readValue(depth + 1));
    this.bytes.next();
    return array;
  }

  /** Skips an object that is not a key, and a last key that has no value. */
  private readDict(depth: number): PDFDict {
    checkNestingDepth(depth);
    const dict = PDFDict.withContext(this.context);
    this.bytes.moveTo(this.getOffset() + '<<'.length);
    let key: PDFName | undefined;
    while (this.buffer[this.findToken()] !== GREATER_THAN) {
      const object = this.readValue(depth + 1);
      if (key) {
        dict.set(key, object);
        key = undefined;
      } else if (object instanceof PDFName) {
        key = object;
      }
    }
    this.bytes.next();
    this.bytes.assertNext(GREATER_THAN);
    return dict;
  }
}
