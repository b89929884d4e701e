// The Compact Font Format (Adobe Technical Note 5176).
import { decodeLatin1 } from '../../utils/latin1';
import { createView } from './fontTables';

/** All arrays of bytes are views of the font. */
export interface CompactFont {
  isCidKeyed: boolean;
  /** By glyph id. */
  charStrings: Uint8Array[];
  /** By glyph id, the CID or else the string id of the name. */
  charset: number[];
  /** The strings from id 391. */
  customStrings: string[];
  /** By glyph id less 1. Empty for the standard encoding. */
  customCodes: number[];
  globalSubroutines: Uint8Array[];
  /** By glyph id. Many glyphs share one list. */
  localSubroutines: Uint8Array[][];
}

type FontDict = Map<number, number[]>;

const ESCAPE = 12;
const Key = {
  Charset: 15,
  Encoding: 16,
  CharStrings: 17,
  Private: 18,
  Subroutines: 19,
  FontDicts: 0x0c24,
  FontDictSelect: 0x0c25,
};
const MAX_DICT_OPERATOR = 21;
const LONG_INTEGER = 29;
const REAL_NUMBER = 30;
export const SHORT_INTEGER = 28;

/** Reads the integer encodings that dictionaries and charstrings have in common. */
export function readCompactInteger(
  view: DataView,
  offset: number,
): [value: number, length: number] {
  const byte = view.getUint8(offset);
  if (byte === SHORT_INTEGER) return [view.getInt16(offset + 1), 3];
  if (byte < 247) return [byte - 139, 1];
  const magnitude = ((byte - 247) % 4) * 256 + view.getUint8(offset + 1) + 108;
  return [byte < 251 ? magnitude : -magnitude, 2];
}

function readIndex(font: Uint8Array, start: number): { items: Uint8Array[]; end: number } {
  const view = createView(font);
  const count = view.getUint16(start);
  if (count === 0) return { items: [], end: start + 2 };
  const offsetLength = view.getUint8(start + 2);
  const offsets = Array.from({ length: count + 1 }, (_, index) => {
    const field = font.subarray(start + 3 + index * offsetLength).subarray(0, offsetLength);
    return (
      start + 2 + (count + 1) * offsetLength + field.reduce((sum, byte) => sum * 256 + byte, 0)
    );
  });
  const items = offsets.slice(1).map((end, index) => {
    if (end < offsets[index]! || end > font.length)
      throw new RangeError(`invalid index at ${start}`);
    return font.subarray(offsets[index], end);
  });
  return { items, end: offsets[count]! };
}

/** Real numbers are read as 0, since no offset is one. */
function readDict(bytes: Uint8Array | undefined): FontDict {
  const view = createView(bytes);
  const dict: FontDict = new Map();
  const operands: number[] = [];
  for (let offset = 0; offset < view.byteLength; offset++) {
    const byte = view.getUint8(offset);
    if (byte <= MAX_DICT_OPERATOR) {
      dict.set(byte === ESCAPE ? view.getUint16(offset++) : byte, operands.splice(0));
    } else if (byte === REAL_NUMBER) {
      while ((view.getUint8(offset) & 0x0f) !== 0x0f) offset++;
      operands.push(0);
    } else {
      const [value, length] =
        byte === LONG_INTEGER ? [view.getInt32(offset + 1), 5] : readCompactInteger(view, offset);
      operands.push(value);
      offset += length - 1;
    }
  }
  return dict;
}

function listRange(first: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => first + index);
}

function readCharset(view: DataView, start: number, glyphCount: number): number[] {
  if (start === 0) return listRange(0, glyphCount);
  if (start <= 2) throw new RangeError('expert charsets are not supported');
  // The format is also the length of a range's count.
  const format = view.getUint8(start);
  const charset = [0];
  for (let offset = start + 1; charset.length < glyphCount; offset += 2 + format) {
    const extraCount =
      format === 2 ? view.getUint16(offset + 2) : format && view.getUint8(offset + 2);
    for (const id of listRange(view.getUint16(offset), extraCount + 1)) charset.push(id);
  }
  return charset.slice(0, glyphCount);
}

function readCustomCodes(view: DataView, start: number): number[] {
  if (start === 0) return [];
  const format = view.getUint8(start);
  if (start === 1 || format > 1)
    throw new RangeError('expert and supplemented encodings are not supported');
  return listRange(0, view.getUint8(start + 1)).flatMap((index) => {
    const offset = start + 2 + index * (format + 1);
    return listRange(view.getUint8(offset), 1 + (format && view.getUint8(offset + 1)));
  });
}

function readLocalSubroutines(font: Uint8Array, dict: FontDict): Uint8Array[] {
  const [length = 0, start = 0] = dict.get(Key.Private) ?? [];
  const offset = readDict(font.subarray(start, start + length)).get(Key.Subroutines)?.[0];
  return offset ? readIndex(font, start + offset).items : [];
}

/** Returns the index of each glyph's font dictionary. */
function readFontDictIndexes(view: DataView, start: number, glyphCount: number): number[] {
  if (view.getUint8(start) === 0)
    return listRange(start + 1, glyphCount).map((offset) => view.getUint8(offset));
  const indexes = new Array<number>(glyphCount).fill(0);
  for (let offset = start + 3; offset < start + 3 + 3 * view.getUint16(start + 1); offset += 3) {
    indexes.fill(view.getUint8(offset + 2), view.getUint16(offset), view.getUint16(offset + 3));
  }
  return indexes;
}

/** Throws a `RangeError` if the font is malformed or of a rare kind. */
export function readCompactFont(font: Uint8Array): CompactFont {
  const view = createView(font);
  if (view.getUint8(0) !== 1) throw new RangeError('not a compact font of version 1');
  const topDicts = readIndex(font, readIndex(font, view.getUint8(2)).end);
  const strings = readIndex(font, topDicts.end);
  const topDict = readDict(topDicts.items[0]);
  const getOffset = (key: number): number => topDict.get(key)?.[0] ?? 0;
  const charStrings = readIndex(font, getOffset(Key.CharStrings)).items;
  const isCidKeyed = topDict.has(Key.FontDicts);
  const fontDicts = isCidKeyed
    ? readIndex(font, getOffset(Key.FontDicts)).items.map(readDict)
    : [topDict];
  const subroutineLists = fontDicts.map((dict) => readLocalSubroutines(font, dict));
  const dictIndexes = isCidKeyed
    ? readFontDictIndexes(view, getOffset(Key.FontDictSelect), charStrings.length)
    : [];
  return {
    isCidKeyed,
    charStrings,
    charset: readCharset(view, getOffset(Key.Charset), charStrings.length),
    customStrings: strings.items.map(decodeLatin1),
    customCodes: readCustomCodes(view, getOffset(Key.Encoding)),
    globalSubroutines: readIndex(font, strings.end).items,
    localSubroutines: charStrings.map(
      (_, glyphId) => subroutineLists[dictIndexes[glyphId] ?? 0] ?? [],
    ),
  };
}
