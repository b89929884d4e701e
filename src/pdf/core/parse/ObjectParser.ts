import {
  ByteStream,
  PDFBool,
  PDFDict,
  PDFName,
  PDFNull,
  PDFNumber,
  PDFObjectParser,
  type PDFObject,
  type PDFRef,
} from 'pdf-lib/cjs';

import { PdfError } from '../../PdfError';
import { checkNestingDepth } from '../limits';
import * as byteClasses from './byteClasses';
import type { RefTable } from './RefTable';

// Read once, because Metro turns each use of an imported constant into a getter call.
const { CHARACTERS, IS_DIGIT, IS_NUMERIC, IS_REGULAR, IS_WHITESPACE } = byteClasses;

const SPACE = 0x20;
const PERCENT = 0x25;
const LEFT_PARENTHESIS = 0x28;
const SLASH = 0x2f;
const ZERO = 0x30;
const LESS_THAN = 0x3c;
const GREATER_THAN = 0x3e;
const LETTER_R = 0x52;
const LEFT_BRACKET = 0x5b;

const WELL_FORMED_NUMBER = /^[+-]?(\d{1,15}|\d+\.\d*|\.\d+)$/;
const STRUCTURE_KEYWORDS = new Set(['obj', 'endobj', 'stream', 'endstream']);

/** Reads tokens such as `--5`, `0.0-1`, `1e-5` and `-` as PDF readers do. */
function parseMalformedNumber(token: string): PDFNumber {
  const value = parseFloat(token.replace(/^-+/, '-')) || 0;
  const limit = Number.MAX_SAFE_INTEGER;
  return PDFNumber.of(Math.max(-limit, Math.min(limit, value)));
}

/**
 * pdf-lib's object parser with a nesting limit, the tolerance that PDF readers have for malformed
 * tokens, and loops that index the bytes directly, since a call for each byte is slow without a JIT.
 */
export class ObjectParser extends PDFObjectParser {
  private readonly buffer: Uint8Array;
  private readonly refs: RefTable;
  private depth = 0;

  constructor(buffer: Uint8Array, refs: RefTable) {
    super(ByteStream.of(buffer), refs.context);
    this.buffer = buffer;
    this.refs = refs;
  }

  getOffset(): number {
    return this.bytes.offset();
  }

  /**
   * Parses one object, up to the `stream` keyword if it has one. Returns undefined on a syntax
   * error, so that the rest of the file stays readable.
   */
  readObject(): PDFObject | undefined {
    this.depth = 0;
    try {
      return this.parseObject();
    } catch (error) {
      // `instanceof` does not work on pdf-lib's errors, so the others are listed.
      if (error instanceof PdfError || error instanceof RangeError) throw error;
      return undefined;
    }
  }

  /** Consumes the next token if it starts with a digit. */
  readUnsignedInteger(): number | undefined {
    const { buffer } = this;
    let offset = this.findToken();
    let byte = buffer[offset]!;
    if (!IS_DIGIT[byte]) return undefined;
    let value = 0;
    do {
      value = value * 10 + byte - ZERO;
      byte = buffer[++offset]!;
    } while (IS_DIGIT[byte]);
    this.bytes.moveTo(offset);
    return value;
  }

  /** Consumes `keyword` if it comes next. */
  readKeyword(keyword: string): boolean {
    const offset = this.findToken();
    for (let index = 0; index < keyword.length; index++) {
      if (CHARACTERS[this.buffer[offset + index]!] !== keyword[index]) return false;
    }
    this.bytes.moveTo(offset + keyword.length);
    return true;
  }

  override parseObject(): PDFObject {
    const offset = this.findToken();
    const byte = this.buffer[offset]!;
    if (byte === SLASH) return this.parseName();
    if (IS_NUMERIC[byte]) return this.parseNumberOrRef();
    if (byte === LEFT_PARENTHESIS) return this.parseString();
    if (byte === LESS_THAN && this.buffer[offset + 1] !== LESS_THAN) return this.parseHexString();
    if (byte !== LESS_THAN && byte !== LEFT_BRACKET) return this.parseKeyword();
    checkNestingDepth(++this.depth);
    const container = byte === LESS_THAN ? this.parseDict() : this.parseArray();
    this.depth--;
    return container;
  }

  protected override skipWhitespaceAndComments(): void {
    this.findToken();
  }

  protected override parseName(): PDFName {
    return PDFName.of(this.readToken(this.bytes.offset() + 1));
  }

  protected override parseNumberOrRef(): PDFNumber | PDFRef {
    const { buffer, bytes } = this;
    const start = bytes.offset();
    const integer = this.readUnsignedInteger();
    const end = bytes.offset();
    if (integer === undefined || IS_REGULAR[buffer[end]!] || integer > Number.MAX_SAFE_INTEGER) {
      return this.parseNumberToken(start);
    }
    // Nearly every reference is spelled this way, and tagged files consist mostly of references.
    if (
      buffer[end + 3] === LETTER_R &&
      buffer[end + 2] === SPACE &&
      buffer[end + 1] === ZERO &&
      buffer[end] === SPACE
    ) {
      bytes.moveTo(end + 4);
      return this.refs.getRef(integer, 0);
    }
    const generation = this.readUnsignedInteger();
    if (generation !== undefined) {
      this.skipWhitespaceAndComments();
      if (bytes.next() === LETTER_R) return this.refs.getRef(integer, generation);
    }
    bytes.moveTo(end);
    return PDFNumber.of(integer);
  }

  /** Skips a token that is not a key, and a last key that has no value. */
  protected override parseDict(): PDFDict {
    const { buffer, bytes } = this;
    const entries = new Map<PDFName, PDFObject>();
    let key: PDFName | undefined;
    bytes.moveTo(bytes.offset() + '<<'.length);
    let byte = buffer[this.findToken()];
    while (byte !== GREATER_THAN) {
      const object = byte === SLASH ? this.parseName() : this.parseObject();
      if (key) {
        entries.set(key, object);
        key = undefined;
      } else if (object instanceof PDFName) {
        key = object;
      }
      byte = buffer[this.findToken()];
    }
    bytes.next();
    bytes.assertNext(GREATER_THAN);
    return PDFDict.fromMapWithContext(entries, this.context);
  }

  /** Keeps the token's text, so that a real number is written back with the same digits. */
  private parseNumberToken(start: number): PDFNumber {
    const token = this.readToken(start);
    return WELL_FORMED_NUMBER.test(token)
      ? PDFNumber.of(Number(token), token)
      : parseMalformedNumber(token);
  }

  /** An unknown keyword, such as the `nan` that some producers print, is read as null. */
  private parseKeyword(): PDFObject {
    if (this.readKeyword('null')) return PDFNull;
    if (this.readKeyword('true')) return PDFBool.True;
    if (this.readKeyword('false')) return PDFBool.False;
    const token = this.readToken(this.bytes.offset());
    if (token === '' || STRUCTURE_KEYWORDS.has(token)) {
      throw new SyntaxError(`expected an object, found "${token}"`);
    }
    return PDFNull;
  }

  /** Skips whitespace and comments, and returns the offset after them. */
  private findToken(): number {
    const { buffer, bytes } = this;
    let offset = bytes.offset();
    // No byte above the percent sign is whitespace or starts a comment.
    if (buffer[offset]! > PERCENT) return offset;
    do {
      offset = bytes.offset();
      while (IS_WHITESPACE[buffer[offset]!]) offset++;
      bytes.moveTo(offset);
    } while (buffer[offset] === PERCENT && this.skipComment());
    return offset;
  }

  private readToken(start: number): string {
    const { buffer } = this;
    let token = '';
    let offset = start;
    for (let byte = buffer[offset]!; IS_REGULAR[byte]; byte = buffer[++offset]!) {
      token += CHARACTERS[byte];
    }
    this.bytes.moveTo(offset);
    return token;
  }
}
