import { encodeLatin1 } from '../../utils/latin1';

/** In thousandths of the font size, like all glyph metrics in a PDF. */
export const GLYPH_METRICS = { width: 500, ascent: 800, descent: -200 };

const UNITS_PER_EM = 1000;
const GLYPH_COUNT = 2;
const HEADER_LENGTH = 12;
const TABLE_RECORD_LENGTH = 16;

function createZeros(length: number): number[] {
  return new Array<number>(length).fill(0);
}

/** The tables that ISO 32000-1, 9.9 requires, sorted by tag, as 16-bit words. */
function listTables(): [tag: string, words: number[]][] {
  const { width, ascent, descent } = GLYPH_METRICS;
  const version = [1, 0];
  const magicNumber = [0x5f0f, 0x3cf5];
  const bounds = [0, descent, width, ascent];
  const head = [version, version, [0, 0], magicNumber, 0, UNITS_PER_EM, createZeros(8), bounds];
  const hhea = [version, ascent, descent, 0, width, 0, 0, width, 1, createZeros(7), GLYPH_COUNT];
  return [
    // One contour of a single point, since some readers reject an empty table.
    ['glyf', [1, ...createZeros(6), 0x3100]],
    ['head', [...head.flat(), ...createZeros(5)]],
    ['hhea', hhea.flat()],
    ['hmtx', [width, 0, width, 0]],
    ['loca', [0, 0, 8]],
    ['maxp', [...version, GLYPH_COUNT, 1, 1, 0, 0, 1, ...createZeros(8)]],
  ];
}

function computeChecksum(words: readonly number[]): number {
  const getValue = (word: number, index: number): number => (word & 0xffff) << (index % 2 ? 0 : 16);
  return words.reduce((sum, word, index) => (sum + getValue(word, index)) >>> 0, 0);
}

/** Returns a TrueType font whose glyph 1 has a width and draws nothing. */
export function buildGlyphlessFont(): Uint8Array {
  const tables = listTables();
  const getPaddedLength = (words: number[]): number => 4 * Math.ceil(words.length / 2);
  let offset = HEADER_LENGTH + tables.length * TABLE_RECORD_LENGTH;
  const font = new Uint8Array(
    tables.reduce((sum, [, words]) => sum + getPaddedLength(words), offset),
  );
  const view = new DataView(font.buffer);
  // The version, the table count, and the three binary search parameters for six tables.
  [1, 0, tables.length, 64, 2, 32].forEach((word, index) => view.setUint16(2 * index, word));
  for (const [tableIndex, [tag, words]] of tables.entries()) {
    const recordOffset = HEADER_LENGTH + tableIndex * TABLE_RECORD_LENGTH;
    font.set(encodeLatin1(tag), recordOffset);
    view.setUint32(recordOffset + 4, computeChecksum(words));
    view.setUint32(recordOffset + 8, offset);
    view.setUint32(recordOffset + 12, 2 * words.length);
    for (const [index, word] of words.entries()) view.setUint16(offset + 2 * index, word);
    offset += getPaddedLength(words);
  }
  return font;
}
