import { StandardFontEmbedder, type PDFContext, type PDFRef } from 'pdf-lib/cjs';

/** One line of text that starts at the origin, on the baseline, at a font size of 1. */
export interface TextLine {
  widthEm: number;
  operators: string;
}

interface Glyph {
  hexCode: string;
  widthEm: number;
}

type StandardFontName = Parameters<typeof StandardFontEmbedder.for>[0];

const embedder = StandardFontEmbedder.for('Helvetica' as StandardFontName);
const glyphsByCharacter = new Map<string, Glyph>();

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

export function canEncodeInHelvetica(text: string): boolean {
  return Array.from(text).every((character) =>
    embedder.encoding.canEncodeUnicodeCodePoint(character.codePointAt(0)!),
  );
}

export function registerHelvetica(context: PDFContext): PDFRef {
  return embedder.embedIntoContext(context);
}

/** `fontName` is the resource name of a font from `registerHelvetica`. */
export function createHelveticaLine(text: string, fontName: string): TextLine {
  let hexCodes = '';
  let widthEm = 0;
  for (const character of text) {
    const glyph = getGlyph(character);
    hexCodes += glyph.hexCode;
    widthEm += glyph.widthEm;
  }
  return { widthEm, operators: `BT /${fontName} 1 Tf <${hexCodes}> Tj ET` };
}
