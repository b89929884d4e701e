import {
  ByteStream,
  PDFBool,
  PDFHexString,
  PDFName,
  PDFNull,
  PDFNumber,
  PDFObjectParser,
  PDFString,
  type PDFObject,
  type PDFRef,
} from 'pdf-lib/cjs';

import { decodeLatin1 } from '../../../utils/latin1';
import * as byteClasses from './byteClasses';
import type { RefTable } from './RefTable';

// Read once, because Metro turns each use of an imported constant into a getter call.
const { CHARACTERS, IS_DIGIT, IS_NUMERIC, IS_REGULAR, IS_WHITESPACE } = byteClasses;

const SPACE = 0x20;
const PERCENT = 0x25;
const LEFT_PARENTHESIS = 0x28;
const RIGHT_PARENTHESIS = 0x29;
const SLASH = 0x2f;
const ZERO = 0x30;
const LESS_THAN = 0x3c;
const GREATER_THAN = 0x3e;
const LETTER_R = 0x52;
const BACKSLASH = 0x5c;

const WELL_FORMED_NUMBER = /^[+-]?(\d{1,15}|\d+\.\d*|\.\d+)$/;
const STRUCTURE_KEYWORDS = new Set(['obj', 'endobj', 'stream', 'endstream']);

/** Reads tokens such as `--5`, `0.0-1`, `1e-5` and `-` as PDF readers do. */
function parseMalformedNumber(token: string): PDFNumber {
  const value = parseFloat(token.replace(/^-+/, '-')) || 0;
  const limit = Number.MAX_SAFE_INTEGER;
  return PDFNumber.of(Math.max(-limit, Math.min(limit, value)));
}

/**
 * pdf-lib's parser for single tokens, with the tolerance that PDF readers have for malformed ones,
 * and loops that index the bytes directly, since a call for each byte is slow without a JIT.
 */
export class TokenParser extends PDFObjectParser {
  protected readonly buffer: Uint8Array;
  private readonly refs: RefTable;

  constructor(buffer: Uint8Array, refs: RefTable) {
    super(ByteStream.of(buffer), refs.context);
    this.buffer = buffer;
    this.refs = refs;
  }

  getOffset(): number {
    return this.bytes.offset();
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

  /** Parses any object but an array or a dictionary. The current offset holds `firstByte`. */
  protected parseScalar(firstByte: number): PDFObject {
    if (firstByte === SLASH) return this.parseName();
    if (IS_NUMERIC[firstByte]) return this.parseNumberOrRef();
    if (firstByte === LEFT_PARENTHESIS) return this.parseString();
    return firstByte === LESS_THAN ? this.parseHexString() : this.parseKeyword();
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

  protected override parseHexString(): PDFHexString {
    const end = this.buffer.indexOf(GREATER_THAN, this.bytes.offset());
    return PDFHexString.of(this.readStringBody(end < 0 ? this.buffer.length : end));
  }

  protected override parseString(): PDFString {
    const { buffer } = this;
    let end = this.bytes.offset();
    for (let depth = 0, { length } = buffer; end < length; end++) {
      const byte = buffer[end];
      if (byte === BACKSLASH) end++;
      else if (byte === LEFT_PARENTHESIS) depth++;
      else if (byte === RIGHT_PARENTHESIS && --depth === 0) break;
    }
    return PDFString.of(this.readStringBody(end));
  }

  /** Consumes a string whose closing delimiter is at `end`, and returns the text inside. */
  private readStringBody(end: number): string {
    const { buffer, bytes } = this;
    const start = bytes.offset();
    bytes.moveTo(Math.min(end + 1, buffer.length));
    if (end >= buffer.length) throw new SyntaxError(`unterminated string at offset ${start}`);
    return decodeLatin1(buffer.subarray(start + 1, end));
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
  protected findToken(): number {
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
