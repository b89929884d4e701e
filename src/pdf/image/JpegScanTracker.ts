// Finds where a JPEG's image data ends without relying on its end marker (ITU-T T.81, B.2 and F.2).

interface Component {
  id: number;
  horizontalFactor: number;
  verticalFactor: number;
}

/** Indexed by the next 16 bits. An entry holds the code's length above its 8-bit symbol. */
type HuffmanTable = Uint16Array;

const SEQUENTIAL_FRAME_MARKERS = [0xc0, 0xc1];
const PROGRESSIVE_FRAME_MARKER = 0xc2;
const HUFFMAN_TABLE_MARKER = 0xc4;
const SCAN_MARKER = 0xda;
const RESTART_INTERVAL_MARKER = 0xdd;
const FIRST_RESTART_MARKER = 0xd0;
const AC_TABLE_CLASS = 0x10;
const BLOCK_EDGE = 8;
const BLOCK_LENGTH = 64;
const MAX_CODE_LENGTH = 16;
const END_OF_BLOCK = 0;

function readUint16(bytes: Uint8Array, offset: number): number {
  return (bytes[offset] ?? 0) * 256 + (bytes[offset + 1] ?? 0);
}

/** `definition` holds the number of codes of each length, and then the symbols. */
function buildHuffmanTable(definition: Uint8Array = new Uint8Array(0)): HuffmanTable {
  const table = new Uint16Array(1 << MAX_CODE_LENGTH);
  let symbolOffset = MAX_CODE_LENGTH;
  let start = 0;
  definition.subarray(0, MAX_CODE_LENGTH).forEach((codeCount, index) => {
    const span = 1 << (MAX_CODE_LENGTH - 1 - index);
    for (let code = 0; code < codeCount; code++, start += span) {
      table.fill(((index + 1) << 8) | (definition[symbolOffset++] ?? 0), start, start + span);
    }
  });
  return table;
}

/** Skips entropy-coded blocks. They are malformed if they run into a marker or the end of the file. */
class EntropyReader {
  private readonly file: Uint8Array;
  private offset: number;
  private bitOffset = 0;
  isMalformed = false;

  constructor(file: Uint8Array, offset: number) {
    this.file = file;
    this.offset = offset;
  }

  skipBlock(dcTable: HuffmanTable, acTable: HuffmanTable): void {
    this.skipCoefficient(dcTable);
    for (let index = 1; index < BLOCK_LENGTH;) {
      const symbol = this.skipCoefficient(acTable);
      if (symbol === END_OF_BLOCK) return;
      index += 1 + (symbol >> 4);
    }
  }

  /** Skips the padding bits, and returns the offset after them. */
  finishByte(): number {
    this.skipBits(-this.bitOffset & 7);
    return this.offset;
  }

  skipRestartMarker(): void {
    this.finishByte();
    while (this.file[this.offset] === 0xff) this.offset++;
    this.isMalformed ||= ((this.file[this.offset++] ?? 0) & ~7) !== FIRST_RESTART_MARKER;
  }

  /** A data byte of 0xFF is followed by a stuffed zero. */
  private getNextOffset(offset: number): number {
    return offset + (this.file[offset] === 0xff ? 2 : 1);
  }

  private skipBits(bitCount: number): void {
    const { file } = this;
    for (this.bitOffset += bitCount; this.bitOffset >= 8; this.bitOffset -= 8) {
      const isMarker = file[this.offset] === 0xff && file[this.offset + 1] !== 0;
      this.isMalformed ||= isMarker || this.offset >= file.length;
      this.offset = this.getNextOffset(this.offset);
    }
  }

  /** Returns the symbol, which holds a run of zeros above the length of the value. */
  private skipCoefficient(table: HuffmanTable): number {
    let bits = 0;
    for (let count = 0, { offset } = this; count < 3; count++) {
      bits = (bits << 8) | (this.file[offset] ?? 0);
      offset = this.getNextOffset(offset);
    }
    const entry = table[(bits >> (8 - this.bitOffset)) & 0xffff]!;
    this.isMalformed ||= entry === 0;
    this.skipBits((entry >> 8) + (entry & 15));
    return entry & 0xff;
  }
}

/** Follows the segments of a Huffman-coded JPEG, to tell when all of its image has been read. */
export class JpegScanTracker {
  private readonly tableDefinitions = new Map<number, Uint8Array>();
  private frame: Uint8Array = new Uint8Array(0);
  private scan: Uint8Array = new Uint8Array(0);
  private isProgressive = false;
  private restartInterval = 0;
  private missingCoefficientCount = Infinity;

  addSegment(marker: number, payload: Uint8Array): void {
    if (marker === PROGRESSIVE_FRAME_MARKER || SEQUENTIAL_FRAME_MARKERS.includes(marker)) {
      this.frame = payload;
      this.isProgressive = marker === PROGRESSIVE_FRAME_MARKER;
      this.missingCoefficientCount = this.listComponents().length * BLOCK_LENGTH;
    } else if (marker === HUFFMAN_TABLE_MARKER) this.addTableDefinitions(payload);
    else if (marker === RESTART_INTERVAL_MARKER) this.restartInterval = readUint16(payload, 0);
    else if (marker === SCAN_MARKER) this.addScan(payload);
  }

  /**
   * Returns the end of the latest scan's data, which lies in [`start`, `limit`), or undefined if
   * the image is not complete there. The last scan of a progressive image only refines the whole
   * of it, and is accepted at any length.
   */
  findImageEnd(file: Uint8Array, start: number, limit: number): number | undefined {
    if (this.missingCoefficientCount > 0) return undefined;
    if (this.isProgressive) return limit;
    const reader = new EntropyReader(file, start);
    const { unitCount, blockTables } = this.describeScan();
    for (let unitIndex = 0; unitIndex < unitCount && !reader.isMalformed; unitIndex++) {
      if (unitIndex > 0 && unitIndex % this.restartInterval === 0) reader.skipRestartMarker();
      for (const [dcTable, acTable] of blockTables) reader.skipBlock(dcTable, acTable);
    }
    const end = reader.finishByte();
    return reader.isMalformed || blockTables.length === 0 || !(unitCount > 0) ? undefined : end;
  }

  private addTableDefinitions(payload: Uint8Array): void {
    for (let offset = 0; offset < payload.length;) {
      const definition = payload.subarray(offset + 1);
      const codeCounts = definition.subarray(0, MAX_CODE_LENGTH);
      this.tableDefinitions.set(payload[offset]!, definition);
      offset += 1 + MAX_CODE_LENGTH + codeCounts.reduce((total, count) => total + count, 0);
    }
  }

  private addScan(payload: Uint8Array): void {
    this.scan = payload;
    const [firstIndex = 0, lastIndex = 0, bitPositions = 0] = payload.subarray(-3);
    const bandLength = (bitPositions & 15) === 0 ? lastIndex - firstIndex + 1 : 0;
    const componentCount = payload[0] ?? 0;
    this.missingCoefficientCount -=
      componentCount * (this.isProgressive ? bandLength : BLOCK_LENGTH);
  }

  private listComponents(): Component[] {
    const { frame } = this;
    return Array.from({ length: frame[5] ?? 0 }, (_, index) => {
      const [id = 0, factors = 0] = frame.subarray(6 + 3 * index);
      return { id, horizontalFactor: factors >> 4, verticalFactor: factors & 15 };
    });
  }

  /** Returns the number of minimum coded units, and the tables for each block of one unit. */
  private describeScan(): { unitCount: number; blockTables: [HuffmanTable, HuffmanTable][] } {
    const { frame, scan, tableDefinitions } = this;
    const components = this.listComponents();
    let unitWidth = BLOCK_EDGE * Math.max(...components.map((each) => each.horizontalFactor));
    let unitHeight = BLOCK_EDGE * Math.max(...components.map((each) => each.verticalFactor));
    const blockTables: [HuffmanTable, HuffmanTable][] = [];
    const componentCount = scan[0] ?? 0;
    for (let index = 0; index < componentCount; index++) {
      const [id, tableIds = 0] = scan.subarray(1 + 2 * index);
      const { horizontalFactor = 1, verticalFactor = 1 } =
        components.find((component) => component.id === id) ?? {};
      const dcTable = buildHuffmanTable(tableDefinitions.get(tableIds >> 4));
      const acTable = buildHuffmanTable(tableDefinitions.get(AC_TABLE_CLASS | (tableIds & 15)));
      // The unit of a scan with one component is a single block.
      const blockCount = componentCount === 1 ? 1 : horizontalFactor * verticalFactor;
      if (componentCount === 1) {
        unitWidth /= horizontalFactor;
        unitHeight /= verticalFactor;
      }
      for (let block = 0; block < blockCount; block++) blockTables.push([dcTable, acTable]);
    }
    const columnCount = Math.ceil(readUint16(frame, 3) / unitWidth);
    return { unitCount: columnCount * Math.ceil(readUint16(frame, 1) / unitHeight), blockTables };
  }
}
