import { PDFName, PDFNumber, StandardFontEmbedder, type PDFDict } from 'pdf-lib/cjs';

import { getArray, getDict, getElements, getName } from '../core/pdfObjects';
import type { UsedCodes } from './collectUsedCodes';
import type { CompactFont } from './readCompactFont';
import { getAsciiStringId } from './subsetCompactFont';

const ASCII_CODES = Array.from({ length: 95 }, (_, index) => 0x20 + index);
const FIRST_CUSTOM_STRING_ID = 391;
/** Encodings also show their glyphs at other codes: space, quoteright, hyphen and quoteleft. */
const SUBSTITUTE_CODES = [0x20, 0x27, 0x2d, 0x60];
/** Custom names that a reader may choose for a character of the standard encodings. */
const LATIN_NAME_PATTERN =
  /^(uni(0[0-3]|2[0-2]|FB)|Euro|Omega|Delta|pi$|apple|lozenge|radical|infinity|integral|product|summation|partialdiff)|equal|space|hyphen/;

function readDifferences(font: PDFDict): Map<number, string> {
  const namesByCode = new Map<number, string>();
  let code = 0;
  for (const entry of getElements(getArray(getDict(font, 'Encoding'), 'Differences'))) {
    const element = font.context.lookup(entry);
    if (element instanceof PDFNumber) code = element.asNumber();
    else if (element instanceof PDFName) namesByCode.set(code++, element.decodeText());
  }
  return namesByCode;
}

/** Keeps every glyph that has a standard name outside ASCII. They are few, and mostly accents. */
function listNamedGlyphs(
  font: PDFDict,
  codes: ReadonlySet<number>,
  { charset, customCodes, customStrings }: CompactFont,
): number[] | undefined {
  const differences = readDifferences(font);
  const names = new Set([...codes].flatMap((code) => differences.get(code) ?? []));
  // Some readers find `uni0041` under the name `A`.
  if ([...names].some((name) => /^u(ni)?[\dA-F]{4}/.test(name) && !customStrings.includes(name)))
    return undefined;
  const { encoding } = StandardFontEmbedder.for(
    'Helvetica' as Parameters<typeof StandardFontEmbedder.for>[0],
  );
  const usedAsciiCodes = ASCII_CODES.filter(
    (code) => codes.has(code) || names.has(encoding.encodeUnicodeCodePoint(code).name),
  );
  const asciiIds = new Set([...SUBSTITUTE_CODES, ...usedAsciiCodes].map(getAsciiStringId));

  function isNameUsed(stringId: number): boolean {
    const name = customStrings[stringId - FIRST_CUSTOM_STRING_ID];
    if (name !== undefined) return names.has(name) || LATIN_NAME_PATTERN.test(name);
    return stringId > ASCII_CODES.length || asciiIds.has(stringId);
  }
  return [...charset.keys()].filter(
    (glyphId) => isNameUsed(charset[glyphId]!) || codes.has(customCodes[glyphId - 1] ?? -1),
  );
}

/** Returns the glyphs that `codes` can show, or undefined if they are not certain. */
export function listCompactGlyphs(
  font: PDFDict,
  codes: UsedCodes,
  file: CompactFont,
): number[] | undefined {
  if (getName(font, 'Subtype') === 'Type1' && !file.isCidKeyed)
    return listNamedGlyphs(font, codes.bytes, file);
  if (!getName(font, 'Encoding')?.startsWith('Identity-')) return undefined;
  // Where the charset has no CIDs, or a reader ignores it, a code is the glyph id.
  return [...file.charset.keys()].filter(
    (glyphId) => codes.pairs.has(glyphId) || codes.pairs.has(file.charset[glyphId]!),
  );
}
