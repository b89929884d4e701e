import { writeFontTables } from '../font/fontTables';

/** In thousandths of the font size, like all glyph metrics in a PDF. */
export const GLYPH_METRICS = { width: 500, ascent: 800, descent: -200 };

const UNITS_PER_EM = 1000;
const GLYPH_COUNT = 2;

function createZeros(length: number): number[] {
  return new Array<number>(length).fill(0);
}

/** The tables that ISO 32000-1, 9.9 requires, as 16-bit words. */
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

function encodeWords(words: readonly number[]): Uint8Array {
  return Uint8Array.from(words.flatMap((word) => [word >> 8, word]));
}

/** Returns a TrueType font whose glyph 1 has a width and draws nothing. */
export function buildGlyphlessFont(): Uint8Array {
  return writeFontTables(new Map(listTables().map(([tag, words]) => [tag, encodeWords(words)])));
}
