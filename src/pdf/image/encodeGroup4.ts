// The two-dimensional fax coding of ITU-T T.6, with the run length codes of T.4.
import type { Pixels } from './offscreenCanvas';

/** Indexed by the run length up to 63, and from there by 63 plus each multiple of 64. */
type RunCodes = readonly string[];

const LONG_RUN_CODES = `00000001000 00000001100 00000001101 000000010010 000000010011 000000010100
  000000010101 000000010110 000000010111 000000011100 000000011101 000000011110 000000011111`;
const WHITE_CODES: RunCodes = `00110101 000111 0111 1000 1011 1100 1110 1111 10011 10100 00111 01000
  001000 000011 110100 110101 101010 101011 0100111 0001100 0001000 0010111 0000011 0000100 0101000
  0101011 0010011 0100100 0011000 00000010 00000011 00011010 00011011 00010010 00010011 00010100
  00010101 00010110 00010111 00101000 00101001 00101010 00101011 00101100 00101101 00000100 00000101
  00001010 00001011 01010010 01010011 01010100 01010101 00100100 00100101 01011000 01011001 01011010
  01011011 01001010 01001011 00110010 00110011 00110100 11011 10010 010111 0110111 00110110 00110111
  01100100 01100101 01101000 01100111 011001100 011001101 011010010 011010011 011010100 011010101
  011010110 011010111 011011000 011011001 011011010 011011011 010011000 010011001 010011010 011000
  010011011 ${LONG_RUN_CODES}`.split(/\s+/);
const BLACK_CODES: RunCodes = `0000110111 010 11 10 011 0011 0010 00011 000101 000100 0000100
  0000101 0000111 00000100 00000111 000011000 0000010111 0000011000 0000001000 00001100111
  00001101000 00001101100 00000110111 00000101000 00000010111 00000011000 000011001010 000011001011
  000011001100 000011001101 000001101000 000001101001 000001101010 000001101011 000011010010
  000011010011 000011010100 000011010101 000011010110 000011010111 000001101100 000001101101
  000011011010 000011011011 000001010100 000001010101 000001010110 000001010111 000001100100
  000001100101 000001010010 000001010011 000000100100 000000110111 000000111000 000000100111
  000000101000 000001011000 000001011001 000000101011 000000101100 000001011010 000001100110
  000001100111 0000001111 000011001000 000011001001 000001011011 000000110011 000000110100
  000000110101 0000001101100 0000001101101 0000001001010 0000001001011 0000001001100 0000001001101
  0000001110010 0000001110011 0000001110100 0000001110101 0000001110110 0000001110111 0000001010010
  0000001010011 0000001010100 0000001010101 0000001011010 0000001011011 0000001100100 0000001100101
  ${LONG_RUN_CODES}`.split(/\s+/);
const RUN_STEP = 64;
const MAX_RUN_STEP_COUNT = 40;
const PASS_CODE = '0001';
const HORIZONTAL_CODE = '001';
/** For a change of color from 3 pixels left to 3 pixels right of that in the row above. */
const VERTICAL_CODES = ['0000010', '000010', '010', '1', '011', '000011', '0000011'];
const MAX_VERTICAL_OFFSET = 3;
const END_CODE = '000000000001'.repeat(2);

function encodeRun(length: number, codes: RunCodes): string {
  const stepCount = Math.min(Math.floor(length / RUN_STEP), MAX_RUN_STEP_COUNT);
  if (stepCount === 0) return codes[length]!;
  return codes[RUN_STEP - 1 + stepCount]! + encodeRun(length - stepCount * RUN_STEP, codes);
}

/** Both rows list the columns at which the color changes. A change at an even index is to black. */
function encodeRow(row: readonly number[], rowAbove: readonly number[], width: number): string {
  let bits = '';
  let column = -1;
  let index = 0;
  let nextAboveIndex = 0;
  while (column < width) {
    while ((rowAbove[nextAboveIndex] ?? width) <= column) nextAboveIndex++;
    const aboveIndex = nextAboveIndex + ((nextAboveIndex + index) % 2);
    const change = row[index] ?? width;
    const aboveRunEnd = rowAbove[aboveIndex + 1] ?? width;
    const offset = change - (rowAbove[aboveIndex] ?? width);
    if (aboveRunEnd < change) {
      bits += PASS_CODE;
      column = aboveRunEnd;
    } else if (Math.abs(offset) <= MAX_VERTICAL_OFFSET) {
      bits += VERTICAL_CODES[MAX_VERTICAL_OFFSET + offset];
      column = change;
      index++;
    } else {
      const isWhite = index % 2 === 0;
      const nextChange = row[index + 1] ?? width;
      bits += HORIZONTAL_CODE;
      bits += encodeRun(change - Math.max(column, 0), isWhite ? WHITE_CODES : BLACK_CODES);
      bits += encodeRun(nextChange - change, isWhite ? BLACK_CODES : WHITE_CODES);
      column = nextChange;
      index += 2;
    }
  }
  return bits;
}

/** Encodes pixels that are black or white, for CCITTFaxDecode with a negative /K. */
export function encodeGroup4({ width, height, data }: Pixels): Uint8Array {
  const bytes: number[] = [];
  let pendingBits = '';
  function writeBits(bits: string): void {
    const allBits = pendingBits + bits;
    let offset = 0;
    for (; offset + 8 <= allBits.length; offset += 8)
      bytes.push(parseInt(allBits.slice(offset, offset + 8), 2));
    pendingBits = allBits.slice(offset);
  }

  let rowAbove: number[] = [];
  for (let y = 0; y < height; y++) {
    const row: number[] = [];
    for (let x = 0; x < width; x++) {
      const isBlack = data[4 * (y * width + x)] === 0;
      if (isBlack === (row.length % 2 === 0)) row.push(x);
    }
    writeBits(encodeRow(row, rowAbove, width));
    rowAbove = row;
  }
  writeBits(END_CODE + '0'.repeat(7));
  return Uint8Array.from(bytes);
}
