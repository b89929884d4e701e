import { PDFHexString, PDFString, type PDFContext, type PDFRef } from 'pdf-lib/cjs';

import { formatNumber } from '../contentStream';
import type { Size } from '../pageSizes';
import { toVisualOrder } from '../stamp/toVisualOrder';
import { getLineHeight, type WordPlacement } from '../text/pageLayout';
import { buildGlyphlessFont, GLYPH_METRICS } from './buildGlyphlessFont';

const FONT_NAME = 'DeckleGlyphless';
const GLYPH_WIDTH_EM = GLYPH_METRICS.width / 1000;
const SYMBOLIC_FIXED_PITCH_FLAGS = 5;
const MAX_CMAP_SECTION_LENGTH = 100;

function formatCode(code: number): string {
  return code.toString(16).padStart(4, '0');
}

function formatUnicodeMap(codeByCharacter: ReadonlyMap<string, number>): string {
  const mappings = [...codeByCharacter].map(([character, code]) => {
    const utf16 = PDFHexString.fromText(character).asString().slice('FEFF'.length);
    return `<${formatCode(code)}><${utf16}>`;
  });
  const sections: string[] = [];
  for (let start = 0; start < mappings.length; start += MAX_CMAP_SECTION_LENGTH) {
    const section = mappings.slice(start, start + MAX_CMAP_SECTION_LENGTH);
    sections.push(`${section.length} beginbfchar`, ...section, 'endbfchar');
  }
  return [
    '/CIDInit/ProcSet findresource begin 12 dict begin begincmap',
    '/CMapName/Deckle-UCS def/CMapType 2 def',
    '1 begincodespacerange <0000><ffff> endcodespacerange',
    ...sections,
    'endcmap CMapName currentdict/CMap defineresource pop end end',
  ].join('\n');
}

/** Writes text in any script that can be searched and selected but is not seen. */
export class InvisibleTextWriter {
  private readonly fontRef: PDFRef;
  private readonly codeByCharacter = new Map<string, number>();

  constructor(private readonly context: PDFContext) {
    this.fontRef = context.nextRef();
  }

  /** Returns a form XObject that holds `words`, in the frame of a page of the given size. */
  createForm(words: readonly WordPlacement[], { width, height }: Size): PDFRef {
    const operators = words.map((word) => this.formatWord(word, height));
    const form = this.context.flateStream(`BT 3 Tr/Text 1 Tf\n${operators.join('\n')}\nET`, {
      Type: 'XObject',
      Subtype: 'Form',
      BBox: [0, 0, width, height],
      Resources: { Font: { Text: this.fontRef } },
    });
    return this.context.register(form);
  }

  /** Call after the last `createForm`: the one font lists the characters of all forms. */
  finishFont(): void {
    const { context, codeByCharacter } = this;
    const { width, ascent, descent } = GLYPH_METRICS;
    const fontFile = buildGlyphlessFont();
    // Big-endian 16-bit entries that map every code to glyph 1.
    const glyphMap = new Uint8Array(2 * (codeByCharacter.size + 1)).map(
      (_byte, index) => index % 2,
    );
    const descriptor = context.obj({
      Type: 'FontDescriptor',
      FontName: FONT_NAME,
      Flags: SYMBOLIC_FIXED_PITCH_FLAGS,
      FontBBox: [0, descent, width, ascent],
      ItalicAngle: 0,
      Ascent: ascent,
      Descent: descent,
      CapHeight: ascent,
      StemV: 0,
      FontFile2: context.register(context.flateStream(fontFile, { Length1: fontFile.length })),
    });
    const descendantFont = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: FONT_NAME,
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Identity'),
        Supplement: 0,
      },
      DW: width,
      CIDToGIDMap: context.register(context.flateStream(glyphMap)),
      FontDescriptor: context.register(descriptor),
    });
    const font = context.obj({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: FONT_NAME,
      Encoding: 'Identity-H',
      DescendantFonts: [context.register(descendantFont)],
      ToUnicode: context.register(context.flateStream(formatUnicodeMap(codeByCharacter))),
    });
    context.assign(this.fontRef, font);
  }

  private encodeCharacter(character: string): string {
    const code = this.codeByCharacter.get(character) ?? this.codeByCharacter.size + 1;
    this.codeByCharacter.set(character, code);
    return formatCode(code);
  }

  /** Stretches the glyphs over the word. A space without width ends it, however near the next is. */
  private formatWord(word: WordPlacement, pageHeight: number): string {
    const codes = [...toVisualOrder(word.text)].map((character) => this.encodeCharacter(character));
    const scaleX = word.width / (codes.length * GLYPH_WIDTH_EM);
    const scaleY = getLineHeight(word);
    const cos = Math.cos(word.angle);
    const sin = Math.sin(word.angle);
    const rotation = [scaleX * cos, -scaleX * sin, scaleY * sin, scaleY * cos];
    const matrix = [...rotation, word.x, pageHeight - word.y].map(formatNumber).join(' ');
    return `${matrix} Tm 100 Tz<${codes.join('')}>Tj 1 Tz<${this.encodeCharacter(' ')}>Tj`;
  }
}
