import { PDFArray, PDFDict, PDFName, PDFRef, type PDFObject } from 'pdf-lib/cjs';

import { checkNestingDepth } from '../limits';
import { IS_REGULAR } from './byteClasses';
import { TokenParser } from './TokenParser';

/** A reference, and the range of bytes that spells it. */
interface RefToken {
  ref: PDFRef;
  start: number;
  end: number;
}

const SLASH = 0x2f;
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
      if (error instanceof SyntaxError) return undefined;
      throw error;
    } finally {
      this.findToken();
    }
  }

  /**
   * Consumes one object without building it, and returns its references. Returns undefined unless
   * its text is well-formed, and so can be copied to an output.
   */
  scanObject(): RefToken[] | undefined {
    const tokens: RefToken[] = [];
    try {
      this.scanValue(tokens, 1);
    } catch (error) {
      if (error instanceof SyntaxError) return undefined;
      throw error;
    }
    return this.hasRepairedToken ? undefined : tokens;
  }

  private scanValue(tokens: RefToken[], depth: number): void {
    const byte = this.findToken();
    const start = this.offset;
    if (byte === SLASH) {
      this.offset++;
      this.skipRegularBytes();
    } else if (byte === LEFT_BRACKET) {
      checkNestingDepth(depth);
      this.offset++;
      while (this.findToken() !== RIGHT_BRACKET) this.scanValue(tokens, depth + 1);
      this.offset++;
    } else if (byte === LESS_THAN && this.readKeyword('<<')) {
      checkNestingDepth(depth);
      while (this.findToken() === SLASH) {
        this.offset++;
        this.skipRegularBytes();
        this.scanValue(tokens, depth + 1);
      }
      this.closeDict();
    } else {
      const ref = this.parseScalar(byte);
      if (ref instanceof PDFRef) tokens.push({ ref, start, end: this.offset });
      // Not every reader separates tokens such as `R2`.
      this.hasRepairedToken ||= IS_REGULAR[byte]! && IS_REGULAR[this.getByte(this.offset)]!;
    }
  }

  private readValue(depth: number): PDFObject {
    const byte = this.findToken();
    if (byte === LEFT_BRACKET) return this.readArray(depth);
    if (byte === LESS_THAN && this.getByte(this.offset + 1) === LESS_THAN)
      return this.readDict(depth);
    return this.parseScalar(byte);
  }

  private readArray(depth: number): PDFArray {
    checkNestingDepth(depth);
    const array = PDFArray.withContext(this.refs.context);
    this.offset++;
    while (this.findToken() !== RIGHT_BRACKET) array.push(this.readValue(depth + 1));
    this.offset++;
    return array;
  }

  /** Skips an object that is not a key, and a last key that has no value. */
  private readDict(depth: number): PDFDict {
    checkNestingDepth(depth);
    const dict = PDFDict.withContext(this.refs.context);
    this.offset += '<<'.length;
    let key: PDFName | undefined;
    while (this.findToken() !== GREATER_THAN) {
      const object = this.readValue(depth + 1);
      if (key) {
        dict.set(key, object);
        key = undefined;
      } else if (object instanceof PDFName) {
        key = object;
      }
    }
    this.closeDict();
    return dict;
  }

  private closeDict(): void {
    if (!this.readKeyword('>>')) throw new SyntaxError(`expected ">>" at offset ${this.offset}`);
  }
}
