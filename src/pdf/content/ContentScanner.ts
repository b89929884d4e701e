import { decodeLatin1 } from '../../utils/latin1';
import { IS_NUMERIC, IS_REGULAR, IS_WHITESPACE } from '../core/parse/byteClasses';
import { PdfError } from '../PdfError';

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const PERCENT = 0x25;
const LEFT_PARENTHESIS = 0x28;
const RIGHT_PARENTHESIS = 0x29;
const SLASH = 0x2f;
const LESS_THAN = 0x3c;
const GREATER_THAN = 0x3e;
const LETTER_E = 0x45;
const LETTER_I = 0x49;
const LEFT_BRACKET = 0x5b;
const BACKSLASH = 0x5c;
const RIGHT_BRACKET = 0x5d;
const TILDE = 0x7e;

const MAX_OPERATOR_LENGTH = 3;
const IS_SKIPPED = IS_WHITESPACE.map((isWhitespace, byte) => isWhitespace || IS_NUMERIC[byte]);
// Binary data can hold the letters EI too, but text rarely follows them there.
const INLINE_IMAGE_END_PATTERN = /^EI(?:$|[\t\n\r ]\0?[\t\n\r -~]*$)/;
const INLINE_IMAGE_END_LENGTH = 16;

const operatorsByCode = new Map<number, string>();

/** Reads the operators of decoded content. Operands are parsed only on request. */
export class ContentScanner {
  /** The closing delimiters of the arrays, dictionaries and string that are open, outermost first. */
  readonly missingDelimiters: string[] = [];
  private readonly bytes: Uint8Array;
  private offset = 0;
  private operandsStart = 0;
  private operandsEnd = 0;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  /** Returns undefined at the end. Throws a `PdfError` if that is inside an inline image. */
  readOperator(): string | undefined {
    const { bytes } = this;
    this.operandsStart = this.offset;
    let { offset } = this;
    while (offset < bytes.length) {
      const byte = bytes[offset]!;
      if (IS_SKIPPED[byte]) offset++;
      else if (!IS_REGULAR[byte]) offset = this.skipDelimitedToken(offset);
      else {
        const start = offset;
        offset = this.skipRegularBytes(offset);
        if (offset - start > MAX_OPERATOR_LENGTH || this.missingDelimiters.length > 0) continue;
        const operator = this.getOperator(start, offset);
        this.operandsEnd = start;
        this.offset = operator === 'ID' ? this.findInlineImageEnd(offset) : offset;
        return operator;
      }
    }
    this.offset = offset;
    this.operandsEnd = offset;
    return undefined;
  }

  /** Returns the offset at which the last operator starts. */
  getOperatorOffset(): number {
    return this.operandsEnd;
  }

  /** Returns all the text that precedes the last operator or, at the end, that follows it. */
  getOperandBytes(): Uint8Array {
    return this.bytes.subarray(this.operandsStart, this.operandsEnd);
  }

  /** Returns the numbers and names, without their slash, that precede the last operator. */
  getOperands(): string[] {
    const text = decodeLatin1(this.getOperandBytes());
    return text.replace(/%[^\n\r]*/g, '').match(/[^\0\t\n\f\r /]+/g) ?? [];
  }

  private getOperator(start: number, end: number): string {
    let code = 0;
    for (let offset = start; offset < end; offset++) code = (code << 8) | this.bytes[offset]!;
    let operator = operatorsByCode.get(code);
    if (operator === undefined) {
      operator = decodeLatin1(this.bytes.subarray(start, end));
      operatorsByCode.set(code, operator);
    }
    return operator;
  }

  private skipDelimitedToken(offset: number): number {
    const { bytes, missingDelimiters } = this;
    const isDoubled = bytes[offset + 1] === bytes[offset];
    switch (bytes[offset]) {
      case SLASH:
        return this.skipRegularBytes(offset + 1);
      case LEFT_PARENTHESIS:
        return this.skipString(offset + 1);
      case PERCENT:
        return this.skipLine(offset);
      case LEFT_BRACKET:
        missingDelimiters.push(']');
        return offset + 1;
      case RIGHT_BRACKET:
        if (missingDelimiters.at(-1) === ']') missingDelimiters.pop();
        return offset + 1;
      case LESS_THAN:
        if (!isDoubled) return this.skipHexString(offset);
        missingDelimiters.push('>>');
        return offset + 2;
      case GREATER_THAN:
        if (!isDoubled) return offset + 1;
        if (missingDelimiters.at(-1) === '>>') missingDelimiters.pop();
        return offset + 2;
      default:
        return offset + 1;
    }
  }

  private skipRegularBytes(start: number): number {
    const { bytes } = this;
    let offset = start;
    while (offset < bytes.length && IS_REGULAR[bytes[offset]!]) offset++;
    return offset;
  }

  private skipLine(start: number): number {
    const { bytes } = this;
    for (let offset = start; offset < bytes.length; offset++) {
      if (bytes[offset] === LINE_FEED || bytes[offset] === CARRIAGE_RETURN) return offset;
    }
    return bytes.length;
  }

  private skipString(start: number): number {
    const { bytes } = this;
    let depth = 1;
    for (let offset = start; offset < bytes.length; offset++) {
      const byte = bytes[offset];
      if (byte === BACKSLASH) offset++;
      else if (byte === LEFT_PARENTHESIS) depth++;
      else if (byte === RIGHT_PARENTHESIS && --depth === 0) return offset + 1;
    }
    this.missingDelimiters.push(')'.repeat(depth));
    return bytes.length;
  }

  private skipHexString(start: number): number {
    const { bytes } = this;
    for (let offset = start; offset < bytes.length; offset++) {
      if (bytes[offset] === GREATER_THAN) return offset + 1;
    }
    this.missingDelimiters.push('>');
    return bytes.length;
  }

  /** Returns the offset of the EI operator after the image data at `start`. */
  private findInlineImageEnd(start: number): number {
    const { bytes } = this;
    const isAscii85 = this.getOperands().some((name) => /^(A85|ASCII85Decode)\b/.test(name));
    let offset = isAscii85 ? Math.max(start, bytes.indexOf(TILDE, start)) : start;
    while ((offset = bytes.indexOf(LETTER_E, offset + 1)) !== -1) {
      if (bytes[offset + 1] !== LETTER_I) continue;
      const text = decodeLatin1(bytes.subarray(offset, offset + INLINE_IMAGE_END_LENGTH));
      if (INLINE_IMAGE_END_PATTERN.test(text)) return offset;
    }
    throw new PdfError('unreadable', { reason: 'unterminated inline image' });
  }
}
