import { PDFHexString, StandardFontEmbedder, type PDFContext, type PDFRef } from 'pdf-lib/cjs';

import { registerContent } from '../contentStream';

/** One line of text that starts at the origin, on the baseline, at a font size of 1. */
export interface TextLine {
  widthEm: number;
  operators: string;
}

/** The resource names of the fonts from `registerTextFont` and `registerOutlineFont`. */
interface FontNames {
  text: string;
  outline: string;
}

interface Glyph {
  hexCode: string;
  widthEm: number;
}

type StandardFontName = Parameters<typeof StandardFontEmbedder.for>[0];

/** The only character code of a font from `registerSearchFont`. */
export const SEARCH_GLYPH_HEX_CODE = '78';

const HELVETICA_ENTRIES = {
  Type: 'Font',
  Subtype: 'Type1',
  BaseFont: 'Helvetica',
  Encoding: 'WinAnsiEncoding',
};
const MAX_CMAP_STRING_LENGTH = 256;

const embedder = StandardFontEmbedder.for('Helvetica' as StandardFontName);
const glyphsByCharacter = new Map<string, Glyph>();
let characterWidths: Record<string, number> | undefined;

// pdf-lib includes kerning in the width of a longer text, although `Tj` applies none.
function getGlyph(character: string): Glyph {
  let glyph = glyphsByCharacter.get(character);
  if (!glyph) {
    glyph = {
      hexCode: embedder.encodeText(character).asString(),
      widthEm: embedder.widthOfTextAtSize(character, 1),
    };
    glyphsByCharacter.set(character, glyph);
  }
  return glyph;
}

function registerToUnicode(context: PDFContext, mappings: string): PDFRef {
  const lines = [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CMapName /Stamp def /CMapType 2 def',
    '1 begincodespacerange <00> <FF> endcodespacerange',
    mappings,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ];
  return registerContent(context, lines.join('\n'));
}

export function registerTextFont(context: PDFContext): PDFRef {
  return context.register(context.obj(HELVETICA_ENTRIES));
}

/** Its glyphs are extracted as spaces, so that outlined text is not copied twice. */
export function registerOutlineFont(context: PDFContext): PDFRef {
  const mappings = `1 beginbfrange <00> <FF> [${'<0020>'.repeat(256)}] endbfrange`;
  return context.register(
    context.obj({ ...HELVETICA_ENTRIES, ToUnicode: registerToUnicode(context, mappings) }),
  );
}

/** Its only glyph is `widthEm` wide and is extracted as the whole `text`. */
export function registerSearchFont(context: PDFContext, text: string, widthEm: number): PDFRef {
  const utf16 = PDFHexString.fromText(text.slice(0, MAX_CMAP_STRING_LENGTH)).asString();
  const mappings = `1 beginbfchar <${SEARCH_GLYPH_HEX_CODE}> <${utf16.replace(/^FEFF/, '')}> endbfchar`;
  const code = parseInt(SEARCH_GLYPH_HEX_CODE, 16);
  const font = context.obj({
    ...HELVETICA_ENTRIES,
    FirstChar: code,
    LastChar: code,
    Widths: [Math.round(widthEm * 1000)],
    ToUnicode: registerToUnicode(context, mappings),
  });
  return context.register(font);
}

export function canEncodeInHelvetica(text: string): boolean {
  return Array.from(text).every((character) =>
    embedder.encoding.canEncodeUnicodeCodePoint(character.codePointAt(0)!),
  );
}

export function encodeInHelvetica(text: string): { hexCodes: string; widthEm: number } {
  let hexCodes = '';
  let widthEm = 0;
  for (const character of text) {
    const glyph = getGlyph(character);
    hexCodes += glyph.hexCode;
    widthEm += glyph.widthEm;
  }
  return { hexCodes, widthEm };
}

/** Returns the width in ems of each character that Helvetica has. */
export function listCharacterWidths(): Readonly<Record<string, number>> {
  characterWidths ??= Object.fromEntries(
    Array.from(String.fromCodePoint(...embedder.encoding.supportedCodePoints), (character) => [
      character,
      getGlyph(character).widthEm,
    ]),
  );
  return characterWidths;
}

/** Draws `text` over a white outline. */
export function createHelveticaLine(
  text: string,
  fontNames: FontNames,
  outlineWidthEm: number,
): TextLine {
  const { hexCodes, widthEm } = encodeInHelvetica(text);
  const showText = (name: string): string => `BT /${name} 1 Tf <${hexCodes}> Tj ET`;
  const outline = `q 1 G 1 j ${2 * outlineWidthEm} w 1 Tr ${showText(fontNames.outline)} Q`;
  return { widthEm, operators: `${outline} ${showText(fontNames.text)}` };
}
