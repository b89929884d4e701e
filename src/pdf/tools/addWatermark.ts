import { editPdf } from '../core/editPdf';
import { addSharedText } from '../stamp/addSharedText';
import { drawDiagonalLine } from '../stamp/stampLayout';
import { stampPages } from '../stamp/stampPages';
import type { PdfInput, ToolContext } from '../toolContext';

export interface WatermarkOptions {
  text: string;
  /** From 0 to 1. */
  opacity: number;
  size: 'small' | 'medium' | 'large';
}

/** The fraction of each page's shorter edge that the text spans. */
const COVERAGE_BY_SIZE = { small: 0.45, medium: 0.7, large: 0.92 };
const NOMINAL_FONT_SIZE = 96;
const OUTLINE_WIDTH_EM = 0.02;
const FIRST_VERSION_WITH_TRANSPARENCY = '1.4';

export function addWatermark(
  input: PdfInput,
  { text, opacity, size }: WatermarkOptions,
  context: ToolContext,
): Promise<void> {
  return editPdf(input, context, async (document, editContext) => {
    if (document.version < FIRST_VERSION_WITH_TRANSPARENCY) {
      document.version = FIRST_VERSION_WITH_TRANSPARENCY;
    }
    const style = { opacity, outlineWidthEm: OUTLINE_WIDTH_EM, nominalFontSize: NOMINAL_FONT_SIZE };
    const line = await addSharedText(document, text, style, editContext);
    await stampPages(
      document,
      ({ frame }) => drawDiagonalLine(line, COVERAGE_BY_SIZE[size], frame),
      editContext,
    );
  });
}
