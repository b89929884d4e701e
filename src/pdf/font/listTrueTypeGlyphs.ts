import { PDFName, type PDFDict } from 'pdf-lib/cjs';

import { decodeStream } from '../core/decodeStream';
import { getName, getStream } from '../core/pdfObjects';
import type { UsedCodes } from './collectUsedCodes';
import { createView, type FontTables } from './fontTables';

/** Returns 0 for a code without a glyph. */
type CharacterMap = (code: number) => number;

const ALL_BYTES = Uint8Array.from({ length: 256 }, (_, byte) => byte);
const CHARSETS_BY_ENCODING = new Map<string | undefined, string>([
  ['WinAnsiEncoding', 'windows-1252'],
  ['MacRomanEncoding', 'macintosh'],
]);
const SYMBOL_PREFIXES = [0, 0xf000, 0xf100, 0xf200];
/** What readers show for a no-break space, a soft hyphen, an unassigned code and ASCII quotes. */
const SUBSTITUTE_CODE_POINTS = [0x20, 0x2d, 0x2022, 0x2018, 0x2019];
const SPACE = 0x20;
const MAX_ASCII_CODE = 0x7f;

function lookUpSegment(view: DataView, code: number): number {
  const arrayLength = view.getUint16(6);
  for (let offset = 14; offset < 14 + arrayLength; offset += 2) {
    if (view.getUint16(offset) < code) continue;
    const startCode = view.getUint16(offset + arrayLength + 2);
    if (startCode > code) continue;
    const delta = view.getUint16(offset + 2 * arrayLength + 2);
    const rangeOffset = offset + 3 * arrayLength + 2;
    const distance = view.getUint16(rangeOffset);
    if (distance === 0) return (code + delta) & 0xffff;
    const glyphId = view.getUint16(rangeOffset + distance + 2 * (code - startCode));
    return glyphId && (glyphId + delta) & 0xffff;
  }
  return 0;
}

/** Reads the subtables of formats 0, 4 and 6. The others map nothing. */
function readCharacterMaps(table: Uint8Array): CharacterMap[] {
  const directory = createView(table);
  return Array.from({ length: directory.getUint16(2) }, (_, index) => {
    const view = createView(table.subarray(directory.getUint32(8 + 8 * index)));
    const format = view.getUint16(0);
    return (code) => {
      if (format === 4) return lookUpSegment(view, code);
      if (format === 0) return code < ALL_BYTES.length ? view.getUint8(6 + code) : 0;
      const entryIndex = format === 6 ? code - view.getUint16(6) : -1;
      return entryIndex >= 0 && entryIndex < view.getUint16(8)
        ? view.getUint16(10 + 2 * entryIndex)
        : 0;
    };
  });
}

/** Readers differ in how they map a code to a glyph, so this lists the results of all their ways. */
function listSimpleGlyphs(
  font: PDFDict,
  codes: Iterable<number>,
  tables: FontTables,
): number[] | undefined {
  const charset = CHARSETS_BY_ENCODING.get(getName(font, 'Encoding'));
  const table = tables.get('cmap');
  if (!table || (!charset && font.has(PDFName.of('Encoding')))) return undefined;
  const maps = readCharacterMaps(table);
  const findGlyphs = (keys: number[]): number[] =>
    keys.flatMap((key) => maps.map((map) => map(key)));
  const characters = new TextDecoder(charset ?? 'windows-1252').decode(ALL_BYTES);
  const macCharacters = new TextDecoder('macintosh').decode(ALL_BYTES);
  const listKeys = (codePoint: number): number[] => [
    codePoint,
    Math.max(0, macCharacters.indexOf(String.fromCharCode(codePoint))),
  ];

  const glyphIds = findGlyphs(SUBSTITUTE_CODE_POINTS.flatMap(listKeys));
  for (const code of codes) {
    const candidates = findGlyphs([
      ...listKeys(characters.charCodeAt(code)),
      ...SYMBOL_PREFIXES.map((prefix) => prefix + code),
    ]);
    const isUnknown = !candidates.some(Boolean) || (!charset && code > MAX_ASCII_CODE);
    if (isUnknown && code > SPACE) return undefined;
    glyphIds.push(code, ...candidates);
  }
  return glyphIds;
}

/**
 * Resolves with the glyphs that `codes` can show, or with undefined if they are not certain.
 * `glyphFont` is the descendant of a composite `font`, and otherwise `font` itself.
 */
export async function listTrueTypeGlyphs(
  font: PDFDict,
  glyphFont: PDFDict,
  codes: UsedCodes,
  tables: FontTables,
): Promise<number[] | undefined> {
  if (getName(font, 'Subtype') === 'TrueType') return listSimpleGlyphs(font, codes.bytes, tables);
  if (!getName(font, 'Encoding')?.startsWith('Identity-')) return undefined;
  const mapStream = getStream(glyphFont, 'CIDToGIDMap');
  if (!mapStream) return [...codes.pairs];
  const map = await decodeStream(mapStream);
  return [...codes.pairs].map((code) => ((map[2 * code] ?? 0) << 8) | (map[2 * code + 1] ?? 0));
}
