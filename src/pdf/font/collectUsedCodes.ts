import { PDFArray, PDFName, type PDFContext, type PDFObject } from 'pdf-lib/cjs';

import { ContentScanner } from '../content/ContentScanner';
import { decodeContent } from '../content/decodeContent';
import { LazyContext } from '../core/LazyContext';
import { ObjectParser } from '../core/parse/ObjectParser';
import { RefTable } from '../core/parse/RefTable';
import { getDict, isString } from '../core/pdfObjects';
import { PdfError } from '../PdfError';
import type { Content } from '../select/resources';

/** Text as a simple font reads it, and as a composite font does. */
export interface UsedCodes {
  bytes: Set<number>;
  pairs: Set<number>;
}

/** Under `undefined` is the text whose font is inherited or cannot be found. */
type CodesByFont = Map<PDFObject | undefined, UsedCodes>;

const TEXT_OPERATORS = new Set(['Tj', 'TJ', "'", '"']);

function readStrings(operands: Uint8Array, refs: RefTable): Uint8Array[] {
  const parser = new ObjectParser(operands, refs);
  const strings: Uint8Array[] = [];
  while (parser.getOffset() < operands.length) {
    const operand = parser.readObject();
    if (!operand) throw new PdfError('unreadable', { reason: 'malformed text operand' });
    for (const element of operand instanceof PDFArray ? operand.asArray() : [operand]) {
      if (isString(element)) strings.push(element.asBytes());
    }
  }
  return strings;
}

function addCodes({ bytes, pairs }: UsedCodes, text: Uint8Array): void {
  text.forEach((byte, index) => {
    bytes.add(byte);
    if (index % 2 === 0) pairs.add((byte << 8) | (text[index + 1] ?? 0));
  });
}

function scanText(bytes: Uint8Array, { resources }: Content, codesByFont: CodesByFont): void {
  const scanner = new ContentScanner(bytes);
  const refs = new RefTable(new LazyContext());
  const fonts = getDict(resources, 'Font');
  const savedFonts: (PDFObject | undefined)[] = [];
  let font: PDFObject | undefined;
  for (let operator = scanner.readOperator(); operator; operator = scanner.readOperator()) {
    if (operator === 'q') savedFonts.push(font);
    else if (operator === 'Q') font = savedFonts.pop();
    else if (operator === 'Tf')
      font = fonts?.lookup(PDFName.of(scanner.getOperands().at(-2) ?? ''));
    else if (TEXT_OPERATORS.has(operator)) {
      const codes = codesByFont.get(font) ?? { bytes: new Set(), pairs: new Set() };
      codesByFont.set(font, codes);
      for (const text of readStrings(scanner.getOperandBytes(), refs)) addCodes(codes, text);
    }
  }
  if (scanner.missingDelimiters.length > 0) {
    throw new PdfError('unreadable', { reason: 'unterminated operand' });
  }
}

/**
 * Resolves with a function that gives the codes that `contents` may show in a font. Rejects with a
 * `PdfError` if any of them cannot be read.
 */
export async function collectUsedCodes(
  context: PDFContext,
  contents: Iterable<Content>,
): Promise<(font: PDFObject) => UsedCodes> {
  const codesByFont: CodesByFont = new Map();
  for (const content of contents)
    scanText(await decodeContent(context, content.streams), content, codesByFont);
  return (font) => {
    const parts = [codesByFont.get(font), codesByFont.get(undefined)].filter((codes) => !!codes);
    return {
      bytes: new Set(parts.flatMap(({ bytes }) => [...bytes])),
      pairs: new Set(parts.flatMap(({ pairs }) => [...pairs])),
    };
  };
}
