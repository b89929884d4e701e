import { PDFHexString, type PDFContext, type PDFRef } from 'pdf-lib/cjs';

import { formatTransform } from '../contentStream';
import type { PdfDocument } from '../core/pdfDocument';
import { POINTS_PER_INCH } from '../pageSizes';
import type { TextMask } from '../renderer';
import type { ToolContext } from '../toolContext';
import { addPageResource } from './addPageResource';
import {
  canEncodeInHelvetica,
  createHelveticaLine,
  registerOutlineFont,
  registerSearchFont,
  registerTextFont,
  SEARCH_GLYPH_HEX_CODE,
  type TextLine,
} from './helvetica';
import { toVisualOrder } from './toVisualOrder';

interface TextStyle {
  /** The size, in points, at which text that is drawn as an image has its full resolution. */
  nominalFontSize: number;
  opacity: number;
  /** A white outline keeps the text visible on a background of its own color. */
  outlineWidthEm: number;
}

interface FormContent extends TextLine {
  resources: Record<string, Record<string, PDFRef | undefined>>;
}

const MASK_DOTS_PER_INCH = 600;
// A mask cannot be stroked, so its outline is a white copy shifted in each direction.
const OUTLINE_DIRECTIONS = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
] as const;
// Room around the baseline for stacked diacritics and overhanging glyphs.
const FORM_PADDING_EM = 4;

/** Composes accents, which Helvetica has only precomposed, and keeps the text on one line. */
function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\p{Cc}\u2028\u2029]+/gu, ' ')
    .trim();
}

function createTextContent(
  context: PDFContext,
  text: string,
  { outlineWidthEm }: TextStyle,
): FormContent {
  const fonts = {
    Text: registerTextFont(context),
    Outline: registerOutlineFont(context),
  };
  const line = createHelveticaLine(text, { text: 'Text', outline: 'Outline' }, outlineWidthEm);
  return { ...line, resources: { Font: fonts } };
}

function registerMask(context: PDFContext, mask: TextMask): PDFRef {
  const image = context.stream(mask.bytes, {
    Type: 'XObject',
    Subtype: 'Image',
    Width: mask.widthPixels,
    Height: mask.heightPixels,
    ImageMask: true,
    BitsPerComponent: 1,
    Decode: [1, 0],
    Filter: 'FlateDecode',
  });
  return context.register(image);
}

async function createMaskContent(
  context: PDFContext,
  text: string,
  { nominalFontSize, opacity, outlineWidthEm }: TextStyle,
  { renderer }: ToolContext,
): Promise<FormContent> {
  const pixelsPerEm = (nominalFontSize * MASK_DOTS_PER_INCH) / POINTS_PER_INCH;
  const mask = await renderer.drawTextMask({ text, pixelsPerEm });
  const widthEm = mask.widthPixels / mask.pixelsPerEm;
  const heightEm = mask.heightPixels / mask.pixelsPerEm;
  const descentEm = mask.descentPixels / mask.pixelsPerEm;

  const drawMask = (x: number, y: number): string =>
    `q ${formatTransform([widthEm, 0, 0, heightEm, x, y - descentEm])} /Mask Do Q`;
  const copies = OUTLINE_DIRECTIONS.map(([x, y]) =>
    drawMask(x * outlineWidthEm, y * outlineWidthEm),
  );
  // Translucent copies would add up where they overlap, and hide the page.
  const outline = opacity === 1 && outlineWidthEm > 0 ? `q 1 g ${copies.join(' ')} Q` : '';
  // An invisible glyph keeps the text searchable. Some readers use ActualText, others ToUnicode.
  const glyph = `BT 3 Tr /Text 1 Tf <${SEARCH_GLYPH_HEX_CODE}> Tj ET`;
  const visualText = toVisualOrder(text);
  // Readers reorder right-to-left text from ToUnicode, but disagree on the order of ActualText.
  const searchGlyph =
    visualText === text
      ? `/Span<</ActualText${PDFHexString.fromText(text)}>> BDC ${glyph} EMC`
      : glyph;
  return {
    widthEm,
    operators: `${outline} ${drawMask(0, 0)} ${searchGlyph}`,
    resources: {
      XObject: { Mask: registerMask(context, mask) },
      Font: { Text: registerSearchFont(context, visualText, widthEm) },
    },
  };
}

function registerForm(context: PDFContext, content: FormContent, opacity: number): PDFRef {
  const right = Math.ceil(content.widthEm) + FORM_PADDING_EM;
  const form = context.stream(`/Opacity gs ${content.operators}`, {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [-FORM_PADDING_EM, -FORM_PADDING_EM, right, FORM_PADDING_EM],
    Resources: { ...content.resources, ExtGState: { Opacity: { ca: opacity, CA: opacity } } },
  });
  return context.register(form);
}

/** Registers a form that draws a `TextLine` in any script. */
export async function registerTextForm(
  context: PDFContext,
  typedText: string,
  style: TextStyle,
  toolContext: ToolContext,
): Promise<{ ref: PDFRef; widthEm: number }> {
  const text = normalizeText(typedText);
  const content = canEncodeInHelvetica(text)
    ? createTextContent(context, text, style)
    : await createMaskContent(context, text, style, toolContext);
  return { ref: registerForm(context, content, style.opacity), widthEm: content.widthEm };
}

/** Stores text once, as a form that every page of `document` can draw. */
export async function addSharedText(
  document: PdfDocument,
  typedText: string,
  style: TextStyle,
  toolContext: ToolContext,
): Promise<TextLine> {
  const { ref, widthEm } = await registerTextForm(document.context, typedText, style, toolContext);
  return { widthEm, operators: `/${addPageResource(document, 'XObject', ref)} Do` };
}
