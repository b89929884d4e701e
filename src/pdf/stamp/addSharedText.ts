import { PDFHexString, type PDFContext, type PDFDict, type PDFRef } from 'pdf-lib/cjs';

import { formatTransform, registerContent } from '../contentStream';
import type { PdfDocument } from '../core/pdfDocument';
import { POINTS_PER_INCH } from '../pageSizes';
import type { TextMask } from '../renderer';
import type { ToolContext } from '../toolContext';
import { addPageResource } from './addPageResource';
import {
  canEncodeInHelvetica,
  createHelveticaLine,
  registerHelvetica,
  type TextLine,
} from './helvetica';

interface SharedTextOptions {
  text: string;
  /** The size, in points, at which text that is drawn as an image has its full resolution. */
  nominalFontSize: number;
  opacity: number;
}

interface FormContent extends TextLine {
  resources: Record<string, Record<string, PDFRef>>;
}

const MASK_DOTS_PER_INCH = 600;
// Room around the baseline for stacked diacritics and overhanging glyphs.
const FORM_PADDING_EM = 4;
const MAX_CMAP_STRING_LENGTH = 256;

/** Composes accents, which Helvetica has only precomposed, and keeps the text on one line. */
function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\p{Cc}\u2028\u2029]+/gu, ' ')
    .trim();
}

/** Returns a font whose only glyph, `x`, spans the line and is extracted as the whole `text`. */
function createSearchFont(context: PDFContext, text: string, widthEm: number): PDFDict {
  const utf16 = PDFHexString.fromText(text.slice(0, MAX_CMAP_STRING_LENGTH)).asString();
  const toUnicode = [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CMapName /Stamp def /CMapType 2 def',
    '1 begincodespacerange <00> <FF> endcodespacerange',
    `1 beginbfchar <78> <${utf16.replace(/^FEFF/, '')}> endbfchar`,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
  return context.obj({
    Type: 'Font',
    Subtype: 'Type1',
    BaseFont: 'Helvetica',
    FirstChar: 0x78,
    LastChar: 0x78,
    Widths: [Math.round(widthEm * 1000)],
    ToUnicode: registerContent(context, toUnicode),
  });
}

function createMaskContent(context: PDFContext, text: string, mask: TextMask): FormContent {
  const image = context.stream(mask.bytes, {
    Type: 'XObject',
    Subtype: 'Image',
    Width: mask.widthPixels,
    Height: mask.heightPixels,
    ImageMask: true,
    Decode: [1, 0],
    Filter: 'FlateDecode',
  });
  const widthEm = mask.widthPixels / mask.pixelsPerEm;
  const heightEm = mask.heightPixels / mask.pixelsPerEm;
  const descentEm = mask.descentPixels / mask.pixelsPerEm;
  const maskOperators = `q ${formatTransform([widthEm, 0, 0, heightEm, 0, -descentEm])} /Mask Do Q`;
  // An invisible glyph keeps the text searchable. Some readers use ActualText, others ToUnicode.
  const actualText = `/Span<</ActualText${PDFHexString.fromText(text)}>>`;
  return {
    widthEm,
    operators: `${maskOperators} ${actualText} BDC BT 3 Tr /Text 1 Tf (x) Tj ET EMC`,
    resources: {
      XObject: { Mask: context.register(image) },
      Font: { Text: context.register(createSearchFont(context, text, widthEm)) },
    },
  };
}

async function createFormContent(
  context: PDFContext,
  text: string,
  nominalFontSize: number,
  { renderer, slicer }: ToolContext,
): Promise<FormContent> {
  if (canEncodeInHelvetica(text)) {
    const resources = { Font: { Text: registerHelvetica(context) } };
    return { ...createHelveticaLine(text, 'Text'), resources };
  }
  const pixelsPerEm = (nominalFontSize * MASK_DOTS_PER_INCH) / POINTS_PER_INCH;
  const mask = await renderer.drawTextMask({ text, pixelsPerEm }, slicer.signal);
  return createMaskContent(context, text, mask);
}

function registerForm(context: PDFContext, content: FormContent, opacity: number): PDFRef {
  const right = Math.ceil(content.widthEm) + FORM_PADDING_EM;
  const form = context.stream(`/Opacity gs ${content.operators}`, {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [-FORM_PADDING_EM, -FORM_PADDING_EM, right, FORM_PADDING_EM],
    Resources: { ...content.resources, ExtGState: { Opacity: { ca: opacity } } },
  });
  return context.register(form);
}

/** Stores text in any script once, as a form that every page of `document` can draw. */
export async function addSharedText(
  document: PdfDocument,
  { text, nominalFontSize, opacity }: SharedTextOptions,
  toolContext: ToolContext,
): Promise<TextLine> {
  const line = normalizeText(text);
  const content = await createFormContent(document.context, line, nominalFontSize, toolContext);
  const formRef = registerForm(document.context, content, opacity);
  const name = await addPageResource(document, 'XObject', formRef, toolContext.slicer);
  return { widthEm: content.widthEm, operators: `/${name} Do` };
}
