interface HuffmanTable {
  /** By symbol. */
  codes: Uint16Array;
  lengths: Uint8Array;
  /** The number of codes of each length, and then the symbols in code order. */
  definition: number[];
}

const MAX_CODE_LENGTH = 16;
/** Takes the code of all ones, which JPEG forbids. */
const RESERVED_SYMBOL = 256;
const END_OF_BLOCK = 0x00;
const SIXTEEN_ZEROS = 0xf0;
/** The class and id of each table: two for DC differences, then two for AC coefficients. */
const TABLE_SPECIFIERS = [0x00, 0x01, 0x10, 0x11];

function computeCodeLengths(counts: Uint32Array): Uint8Array {
  const lengths = new Uint8Array(RESERVED_SYMBOL + 1);
  const trees = Array.from(counts, (count, symbol) => ({ count, symbols: [symbol] })).filter(
    ({ count }) => count > 0,
  );
  trees.push({ count: 0, symbols: [RESERVED_SYMBOL] });
  while (trees.length > 1) {
    const [first, second] = trees.sort((left, right) => left.count - right.count).splice(0, 2);
    const symbols = [...first!.symbols, ...second!.symbols];
    for (const symbol of symbols) lengths[symbol]!++;
    trees.push({ count: first!.count + second!.count, symbols });
  }
  // More even counts give a shallower tree.
  return Math.max(...lengths) <= MAX_CODE_LENGTH
    ? lengths
    : computeCodeLengths(counts.map((count) => Math.ceil(count / 2)));
}

function createHuffmanTable(counts: Uint32Array): HuffmanTable {
  const lengths = computeCodeLengths(counts);
  const codes = new Uint16Array(counts.length);
  const definition = new Array<number>(MAX_CODE_LENGTH).fill(0);
  for (let length = 1, code = 0; length <= MAX_CODE_LENGTH; length++, code <<= 1) {
    for (const symbol of counts.keys()) {
      if (lengths[symbol] !== length) continue;
      codes[symbol] = code++;
      definition[length - 1]!++;
      definition.push(symbol);
    }
  }
  return { codes, lengths, definition };
}

/** Codes the blocks of a baseline scan, with Huffman tables that are made for them. */
export class JpegScanWriter {
  /** Each packs a table index, a symbol and the 16 bits of a value. */
  private readonly tokens: number[] = [];
  private readonly symbolCounts = TABLE_SPECIFIERS.map(() => new Uint32Array(RESERVED_SYMBOL));
  private readonly previousDcValues: number[] = [];

  /** `coefficients` are quantized and in zigzag order. `tableId` is 0 or 1. */
  addBlock(coefficients: Int16Array, componentIndex: number, tableId: number): void {
    this.addValue(tableId, 0, coefficients[0]! - (this.previousDcValues[componentIndex] ?? 0));
    this.previousDcValues[componentIndex] = coefficients[0]!;
    const acTableIndex = 2 + tableId;
    let zeroCount = 0;
    for (let index = 1; index < coefficients.length; index++) {
      if (coefficients[index] === 0) {
        zeroCount++;
        continue;
      }
      for (; zeroCount >= 16; zeroCount -= 16) this.addToken(acTableIndex, SIXTEEN_ZEROS, 0);
      this.addValue(acTableIndex, zeroCount, coefficients[index]!);
      zeroCount = 0;
    }
    if (zeroCount > 0) this.addToken(acTableIndex, END_OF_BLOCK, 0);
  }

  /** Returns the body of the DHT segment, and the entropy-coded data. */
  finishScan(): { huffmanTables: number[]; scanData: Uint8Array } {
    const tables = this.symbolCounts.map(createHuffmanTable);
    const bytes: number[] = [];
    let pendingBits = 0;
    let pendingCount = 0;
    function writeBits(bits: number, bitCount: number): void {
      pendingBits = (pendingBits << bitCount) | bits;
      for (pendingCount += bitCount; pendingCount >= 8; pendingCount -= 8) {
        const byte = (pendingBits >> (pendingCount - 8)) & 0xff;
        bytes.push(byte);
        // Otherwise it would start a marker.
        if (byte === 0xff) bytes.push(0);
      }
    }
    for (const token of this.tokens) {
      const { codes, lengths } = tables[token >> 24]!;
      const symbol = (token >> 16) & 0xff;
      writeBits(codes[symbol]!, lengths[symbol]!);
      writeBits(token & 0xffff, symbol & 0x0f);
    }
    // Pads the last byte with ones.
    writeBits(0x7f, 7);
    return {
      huffmanTables: tables.flatMap(({ definition }, index) => [
        TABLE_SPECIFIERS[index]!,
        ...definition,
      ]),
      scanData: Uint8Array.from(bytes),
    };
  }

  private addValue(tableIndex: number, zeroCount: number, value: number): void {
    const bitCount = 32 - Math.clz32(Math.abs(value));
    this.addToken(
      tableIndex,
      (zeroCount << 4) | bitCount,
      value < 0 ? value + (1 << bitCount) - 1 : value,
    );
  }

  private addToken(tableIndex: number, symbol: number, bits: number): void {
    this.symbolCounts[tableIndex]![symbol]!++;
    this.tokens.push((tableIndex << 24) | (symbol << 16) | bits);
  }
}
