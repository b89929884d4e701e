// The table directory of a TrueType file.
import { decodeLatin1, encodeLatin1 } from '../../utils/latin1';

export type FontTables = Map<string, Uint8Array>;

const TRUETYPE_VERSION = 0x0001_0000;
const HEADER_LENGTH = 12;
const RECORD_LENGTH = 16;

/** Its getters throw a `RangeError` beyond the end of `bytes`. */
export function createView(bytes: Uint8Array = new Uint8Array(0)): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Throws a `RangeError` if the directory is malformed. */
export function readFontTables(font: Uint8Array): FontTables {
  const view = createView(font);
  const tables: FontTables = new Map();
  for (let index = 0; index < view.getUint16(4); index++) {
    const record = HEADER_LENGTH + index * RECORD_LENGTH;
    const offset = view.getUint32(record + 8);
    const tag = decodeLatin1(font.subarray(record, record + 4));
    tables.set(tag, font.subarray(offset, offset + view.getUint32(record + 12)));
  }
  return tables;
}

function getPaddedLength(table: Uint8Array): number {
  return 4 * Math.ceil(table.length / 4);
}

export function writeFontTables(tables: FontTables): Uint8Array {
  let offset = HEADER_LENGTH + tables.size * RECORD_LENGTH;
  const font = new Uint8Array(
    [...tables.values()].reduce((sum, table) => sum + getPaddedLength(table), offset),
  );
  const view = createView(font);
  const entrySelector = Math.floor(Math.log2(tables.size));
  const searchRange = RECORD_LENGTH << entrySelector;
  view.setUint32(0, TRUETYPE_VERSION);
  view.setUint16(4, tables.size);
  view.setUint16(6, searchRange);
  view.setUint16(8, entrySelector);
  view.setUint16(10, tables.size * RECORD_LENGTH - searchRange);
  for (const [index, tag] of [...tables.keys()].sort().entries()) {
    const table = tables.get(tag)!;
    const record = HEADER_LENGTH + index * RECORD_LENGTH;
    font.set(encodeLatin1(tag), record);
    view.setUint32(record + 8, offset);
    view.setUint32(record + 12, table.length);
    font.set(table, offset);
    let checksum = 0;
    for (const end = offset + getPaddedLength(table); offset < end; offset += 4) {
      checksum = (checksum + view.getUint32(offset)) >>> 0;
    }
    view.setUint32(record + 4, checksum);
  }
  return font;
}
