import { decodeLatin1 } from '../../utils/latin1';
import { IS_NUMERIC, IS_REGULAR, IS_WHITESPACE } from '../core/parse/byteClasses';

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const PERCENT = 0x25;
const LEFT_PARENTHESIS = 0x28;
const RIGHT_PARENTHESIS = 0x29;
const SLASH = 0x2f;
const LETTER_D = 0x44;
const LETTER_I = 0x49;
const BACKSLASH = 0x5c;

/** Two letters identify each operator, even where a producer wrote no space after it. */
const CATEGORY_BY_OPERATOR_PREFIX = new Map([
  ['BD', 'Properties'],
  ['DP', 'Properties'],
  ['Do', 'XObject'],
  ['gs', 'ExtGState'],
  ['SC', 'Pattern'],
  ['sc', 'Pattern'],
  ['sh', 'Shading'],
  ['Tf', 'Font'],
]);

/** Finds the operators that take a resource name. It does not parse the other operators. */
class ResourceScanner {
  readonly paths = new Set<string>();
  private readonly bytes: Uint8Array;
  private offset = 0;
  /**
   * The end of an inline image's data cannot be found reliably, and a parenthesis in it would hide
   * real operators. So strings and comments are only skipped before the first inline image.
   */
  private hasSeenInlineImage = false;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  scanContent(): void {
    const { bytes } = this;
    while (this.offset < bytes.length) {
      const byte = bytes[this.offset++];
      if (byte === SLASH) this.readResourceName();
      else if (this.hasSeenInlineImage) continue;
      else if (byte === LEFT_PARENTHESIS) this.skipString();
      else if (byte === PERCENT) this.skipLine();
      else if (byte === LETTER_I) this.hasSeenInlineImage = bytes[this.offset] === LETTER_D;
    }
  }

  private readResourceName(): void {
    const name = this.readToken();
    for (const category of this.readCategories()) this.paths.add(`${category}/${name}`);
  }

  /** Advances to the operator that follows a name, past the font size in the case of Tf. */
  private readCategories(): Iterable<string> {
    const { bytes } = this;
    while (IS_WHITESPACE[bytes[this.offset]!] || IS_NUMERIC[bytes[this.offset]!]) this.offset++;
    // A comment is not skipped here, because it may be image data. Any operator may follow it.
    if (bytes[this.offset] === PERCENT) return CATEGORY_BY_OPERATOR_PREFIX.values();
    const prefix = String.fromCharCode(bytes[this.offset] ?? 0, bytes[this.offset + 1] ?? 0);
    const category = CATEGORY_BY_OPERATOR_PREFIX.get(prefix);
    return category ? [category] : [];
  }

  private readToken(): string {
    const start = this.offset;
    while (IS_REGULAR[this.bytes[this.offset]!]) this.offset++;
    return decodeLatin1(this.bytes.subarray(start, this.offset));
  }

  private skipLine(): void {
    const { bytes } = this;
    let { offset } = this;
    while (
      offset < bytes.length &&
      bytes[offset] !== LINE_FEED &&
      bytes[offset] !== CARRIAGE_RETURN
    ) {
      offset++;
    }
    this.offset = offset;
  }

  private skipString(): void {
    const { bytes } = this;
    let { offset } = this;
    for (let depth = 1; depth > 0 && offset < bytes.length; offset++) {
      const byte = bytes[offset];
      if (byte === BACKSLASH) offset++;
      else if (byte === LEFT_PARENTHESIS) depth++;
      else if (byte === RIGHT_PARENTHESIS) depth--;
    }
    this.offset = offset;
  }
}

/** Returns the resources that decoded content uses, as paths such as `XObject/Im1`. */
export function scanResourcePaths(bytes: Uint8Array): Set<string> {
  const scanner = new ResourceScanner(bytes);
  scanner.scanContent();
  return scanner.paths;
}
