const INITIAL_CAPACITY = 16 * 1024;
const ZERO = 0x30;

/** A growing array for many pieces of a few bytes each. */
export class ByteBuilder {
  length = 0;
  private bytes = new Uint8Array(INITIAL_CAPACITY);

  /** Appends one byte for each character. */
  appendText(text: string): void {
    const start = this.reserveBytes(text.length);
    const { bytes } = this;
    for (let index = 0; index < text.length; index++) bytes[start + index] = text.charCodeAt(index);
  }

  /** Appends the decimal digits of `value`, which is from 0 to 2 ** 31 - 1. */
  appendInteger(value: number): void {
    let digitCount = 1;
    for (let limit = 10; value >= limit; limit *= 10) digitCount++;
    const start = this.reserveBytes(digitCount);
    for (let index = digitCount - 1, rest = value; index >= 0; index--, rest = (rest / 10) | 0) {
      this.bytes[start + index] = ZERO + (rest % 10);
    }
  }

  appendBytes(source: Uint8Array): void {
    const start = this.reserveBytes(source.length);
    this.bytes.set(source, start);
  }

  appendRange(source: Uint8Array, start: number, end: number): void {
    // For a few bytes, a loop is faster than creating a view for `set`.
    let target = this.reserveBytes(end - start);
    const { bytes } = this;
    for (let offset = start; offset < end; offset++) bytes[target++] = source[offset]!;
  }

  /** Empties the builder. The returned view is valid until the next append. */
  takeBytes(): Uint8Array {
    const view = this.bytes.subarray(0, this.length);
    this.length = 0;
    return view;
  }

  /** Returns the offset of the first reserved byte. */
  private reserveBytes(byteCount: number): number {
    const start = this.length;
    this.length += byteCount;
    if (this.length > this.bytes.length) {
      const bytes = new Uint8Array(2 * this.length);
      bytes.set(this.bytes);
      this.bytes = bytes;
    }
    return start;
  }
}
