// pdf.js's text content has one box for a whole run and omits form fields. Its operator list has
// the width of every glyph that is drawn, so this module follows the text operators of
// ISO 32000-1, 9.4 through that list.
import { OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { Matrix } from '../../../pdf/contentStream';
import { IDENTITY_MATRIX, multiplyMatrices } from '../../../pdf/matrix';
import type { Glyph } from '../../../pdf/text/groupGlyphs';

interface Font {
  ascent?: number;
  descent?: number;
  bbox?: [number, number, number, number];
  fontMatrix?: Matrix;
  defaultVMetrics?: number[];
  isType3Font?: boolean;
  vertical?: boolean;
}

interface FontGlyph {
  unicode: string;
  width: number;
  vmetric?: number[];
  isSpace: boolean;
}

interface TextState {
  /** From user space to the page as shown. */
  transform: Matrix;
  textMatrix: Matrix;
  lineMatrix: Matrix;
  font: Font;
  fontSize: number;
  characterSpacing: number;
  wordSpacing: number;
  horizontalScale: number;
  leading: number;
  rise: number;
}

const DEFAULT_FONT_MATRIX: Matrix = [0.001, 0, 0, 0.001, 0, 0];

function createTextState(transform: Matrix): TextState {
  return {
    transform,
    textMatrix: IDENTITY_MATRIX,
    lineMatrix: IDENTITY_MATRIX,
    font: {},
    fontSize: 0,
    characterSpacing: 0,
    wordSpacing: 0,
    horizontalScale: 1,
    leading: 0,
    rise: 0,
  };
}

/** Returns how far glyphs extend above and below the baseline at a font size of 1. */
function getFontExtent(font: Font): { ascent: number; descent: number } {
  if (font.vertical) return { ascent: 0.5, descent: 0.5 };
  // A Type 3 font has no em square, so its size says nothing about the height of its glyphs.
  const [, bottom, , top] = font.bbox ?? [0, 0, 0, 0];
  const height = Math.abs((top - bottom) * (font.fontMatrix ?? DEFAULT_FONT_MATRIX)[3]);
  if (font.isType3Font && height > 0) return { ascent: 0.78 * height, descent: 0.22 * height };
  // Declared metrics are often missing, or those of a font's one tallest symbol.
  return {
    ascent: Math.min(Math.max(font.ascent || 0, 0.8), 0.92),
    descent: Math.min(Math.max(Math.abs(font.descent || 0), 0.22), 0.28),
  };
}

function translateMatrix(matrix: Matrix, x: number, y: number): Matrix {
  return multiplyMatrices([1, 0, 0, 1, x, y], matrix);
}

function moveLine(state: TextState, x: number, y: number): void {
  state.lineMatrix = translateMatrix(state.lineMatrix, x, y);
  state.textMatrix = state.lineMatrix;
}

/** Appends the glyphs of one string to `glyphs`, and advances the text matrix past them. */
function showText(state: TextState, items: (FontGlyph | number)[], glyphs: Glyph[]): void {
  const { font, fontSize, rise } = state;
  const [a, b, c, d, e, f] = multiplyMatrices(state.textMatrix, state.transform);
  // The direction of writing in text space, and on the page.
  const [textX, textY] = font.vertical ? [0, -1] : [state.horizontalScale, 0];
  const pageX = a * textX + c * textY;
  const pageY = b * textX + d * textY;
  const angle = Math.atan2(pageY * fontSize, pageX * fontSize);
  const pointsPerUnit = Math.hypot(pageX, pageY);
  const emHeight = Math.abs((fontSize * (a * d - b * c) * (textX + textY)) / pointsPerUnit);
  const { ascent, descent } = getFontExtent(font);
  const widthScale = fontSize * (font.fontMatrix ?? DEFAULT_FONT_MATRIX)[0];
  const spacingSign = font.vertical ? -1 : 1;

  let offset = 0;
  for (const item of items) {
    if (typeof item === 'number') {
      offset -= (spacingSign * item * fontSize) / 1000;
      continue;
    }
    const verticalAdvance = font.vertical && (item.vmetric ?? font.defaultVMetrics)?.[0];
    const advance = (verticalAdvance ? -verticalAdvance : item.width || 0) * widthScale;
    glyphs.push({
      text: item.unicode,
      x: e + c * rise + pageX * offset,
      y: f + d * rise + pageY * offset,
      angle,
      width: Math.abs(advance) * pointsPerUnit,
      ascent: ascent * emHeight || 0,
      descent: descent * emHeight || 0,
    });
    const spacing = state.characterSpacing + (item.isSpace ? state.wordSpacing : 0);
    offset += advance + spacingSign * spacing;
  }
  state.textMatrix = translateMatrix(state.textMatrix, textX * offset, textY * offset);
}

/** Applies an operator that only changes a matrix or a text parameter. */
function updateTextState(state: TextState, operator: number, operands: unknown[]): void {
  const [first, second] = operands as [number, number];
  switch (operator) {
    case OPS.transform:
      state.transform = multiplyMatrices(operands as unknown as Matrix, state.transform);
      break;
    case OPS.beginText:
      state.textMatrix = state.lineMatrix = IDENTITY_MATRIX;
      break;
    case OPS.setTextMatrix:
      state.textMatrix = state.lineMatrix = operands[0] as Matrix;
      break;
    case OPS.moveText:
      moveLine(state, first, second);
      break;
    case OPS.setLeadingMoveText:
      state.leading = -second;
      moveLine(state, first, second);
      break;
    case OPS.nextLine:
      moveLine(state, 0, -state.leading);
      break;
    case OPS.setLeading:
      state.leading = first;
      break;
    case OPS.setCharSpacing:
      state.characterSpacing = first;
      break;
    case OPS.setWordSpacing:
      state.wordSpacing = first;
      break;
    case OPS.setHScale:
      state.horizontalScale = first / 100;
      break;
    case OPS.setTextRise:
      state.rise = first;
      break;
  }
}

/** Returns the font name and size that an operator selects, if it does. */
function findFontOperands(operator: number, operands: unknown[]): [string, number] | undefined {
  if (operator === OPS.setFont) return operands as [string, number];
  if (operator !== OPS.setGState) return undefined;
  return (operands[0] as [string, [string, number]][]).find(([key]) => key === 'Font')?.[1];
}

/** Lists the glyphs of the page and of its annotations and form fields, in drawing order. */
export async function readGlyphs(page: PDFPageProxy): Promise<Glyph[]> {
  const { fnArray, argsArray } = await page.getOperatorList();
  const pageTransform = page.getViewport({ scale: 1 }).transform as unknown as Matrix;
  const glyphs: Glyph[] = [];
  const savedStates: TextState[] = [];
  let state = createTextState(pageTransform);

  for (const [index, operator] of fnArray.entries()) {
    const operands: unknown[] = argsArray[index] ?? [];
    const fontOperands = findFontOperands(operator, operands);
    if (fontOperands) {
      const [fontName, fontSize] = fontOperands;
      state.font = await new Promise<Font>((resolve) => page.commonObjs.get(fontName, resolve));
      state.fontSize = fontSize;
    } else if (operator === OPS.showText) {
      showText(state, operands[0] as (FontGlyph | number)[], glyphs);
    } else if (operator === OPS.save || operator === OPS.paintFormXObjectBegin) {
      savedStates.push({ ...state });
      if (operands[0]) state.transform = multiplyMatrices(operands[0] as Matrix, state.transform);
    } else if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) {
      state = savedStates.pop() ?? state;
    } else if (operator === OPS.beginAnnotation) {
      const [, , placement, formMatrix] = operands as [string, unknown, Matrix, Matrix];
      state = createTextState([formMatrix, placement, pageTransform].reduce(multiplyMatrices));
    } else {
      updateTextState(state, operator, operands);
    }
  }
  return glyphs;
}
