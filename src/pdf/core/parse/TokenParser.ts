import {
  PDFBool,
  PDFHexString,
  PDFNull,
  PDFNumber,
  PDFString,
  type PDFObject,
  type PDFRef,
} from 'pdf-lib/cjs';

import { decodeLatin1 } from '../../../utils/latin1';
import { END_OF_DATA, IS_DIGIT, IS_NUMERIC, IS_REGULAR, IS_WHITESPACE } from './byteClasses';
import { internName, matchesText } from './internName';
import type { RefTable } from './RefTable';

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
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

/** Parses single tokens into pdf-lib's objects, with the tolerance that PDF readers have. */
export class TokenParser {
  protected offset: number;
  /** A malformed token has been read as a well-formed one. */
  protected hasRepairedToken = false;
  private readonly bytes: Uint8Array;
  private readonly end: number;
  protected readonly refs: RefTable;

  constructor(bytes: Uint8Array, refs: RefTable, start = 0, end = bytes.length) {
    this.bytes = bytes;
    this.refs = refs;
    this.offset = start;
    this.end = end;
  }

  getOffset(): number {
    return this.offset;
  }

  /** Consumes the next token if it starts with a digit. */
  readUnsignedInteger(): number | undefined {
    let byte = this.findToken();
    if (!IS_DIGIT[byte]) return undefined;
    let value = 0;
    do {
      value = value * 10 + byte - ZERO;
      byte = this.getByte(++this.offset);
    } while (IS_DIGIT[byte]);
    return value;
  }

  /** Consumes `keyword` if it comes next. */
  readKeyword(keyword: string): boolean {
    this.findToken();
    const keywordEnd = this.offset + keyword.length;
    if (keywordEnd > this.end || !matchesText(this.bytes, this.offset, keyword)) return false;
    this.offset = keywordEnd;
    return true;
  }

  protected getByte(offset: number): number {
    return offset < this.end ? this.bytes[offset]! : END_OF_DATA;
  }

  /** Skips whitespace and comments, and returns the byte after them. */
  protected findToken(): number {
    for (let isInComment = false; ; this.offset++) {
      const byte = this.getByte(this.offset);
      if (byte === PERCENT) isInComment = true;
      else if (byte === LINE_FEED || byte === CARRIAGE_RETURN) isInComment = false;
      else if (byte === END_OF_DATA || !(isInComment || IS_WHITESPACE[byte])) return byte;
    }
  }

  /** Parses any object but an array or a dictionary. The current offset holds `firstByte`. */
  protected parseScalar(firstByte: number): PDFObject {
    if (firstByte === SLASH) return internName(this.bytes, ++this.offset, this.skipRegularBytes());
    if (IS_NUMERIC[firstByte]) return this.parseNumberOrRef();
    if (firstByte === LEFT_PARENTHESIS) return this.parseString();
    return firstByte === LESS_THAN ? this.parseHexString() : this.parseKeyword();
  }

  /** Returns the offset after them. */
  protected skipRegularBytes(): number {
    while (IS_REGULAR[this.getByte(this.offset)]) this.offset++;
    return this.offset;
  }

  private parseNumberOrRef(): PDFNumber | PDFRef {
    const start = this.offset;
    const integer = this.readUnsignedInteger();
    const end = this.offset;
    if (
      integer === undefined ||
      IS_REGULAR[this.getByte(end)] ||
      integer > Number.MAX_SAFE_INTEGER
    ) {
      this.offset = start;
      return this.parseNumberToken();
    }
    const generation = this.readUnsignedInteger();
    if (generation !== undefined && this.findToken() === LETTER_R) {
      this.offset++;
      return this.refs.getRef(integer, generation);
    }
    this.offset = end;
    return PDFNumber.of(integer);
  }

  private parseHexString(): PDFHexString {
    let end = this.offset;
    while (end < this.end && this.bytes[end] !== GREATER_THAN) end++;
    return PDFHexString.of(this.readStringBody(end));
  }

  private parseString(): PDFString {
    let end = this.offset;
    for (let depth = 0; end < this.end; end++) {
      const byte = this.bytes[end];
      if (byte === BACKSLASH) end++;
      else if (byte === LEFT_PARENTHESIS) depth++;
      else if (byte === RIGHT_PARENTHESIS && --depth === 0) break;
    }
    return PDFString.of(this.readStringBody(end));
  }

  /** Consumes a string whose closing delimiter is at `end`, and returns the text inside. */
  private readStringBody(end: number): string {
    const start = this.offset;
    this.offset = Math.min(end + 1, this.end);
    if (end >= this.end) throw new SyntaxError(`unterminated string at offset ${start}`);
    return decodeLatin1(this.bytes.subarray(start + 1, end));
  }

  /** Keeps the token's text, so that a real number is written back with the same digits. */
  private parseNumberToken(): PDFNumber {
    const token = this.readToken();
    if (WELL_FORMED_NUMBER.test(token)) return PDFNumber.of(Number(token), token);
    this.hasRepairedToken = true;
    return parseMalformedNumber(token);
  }

  /** An unknown keyword, such as the `nan` that some producers print, is read as null. */
  private parseKeyword(): PDFObject {
    if (this.readKeyword('null')) return PDFNull;
    if (this.readKeyword('true')) return PDFBool.True;
    if (this.readKeyword('false')) return PDFBool.False;
    const token = this.readToken();
    if (token === '' || STRUCTURE_KEYWORDS.has(token)) {
      throw new SyntaxError(`expected an object, found "${token}"`);
    }
    this.hasRepairedToken = true;
    return PDFNull;
  }

  private readToken(): string {
    let token = '';
    for (let offset = this.offset, end = this.skipRegularBytes(); offset < end; offset++) {
      token += String.fromCharCode(this.bytes[offset]!);
    }
    return token;
  }
}
