import type { PDFContext, PDFObject, PDFRef } from 'pdf-lib/cjs';

import { formatNumbers, formatTransform } from '../contentStream';
import { registerTextForm } from '../stamp/addSharedText';
import { canEncodeInHelvetica, encodeInHelvetica, registerTextFont } from '../stamp/helvetica';
import type { ToolContext } from '../toolContext';
import { ALIGNMENT_FRACTIONS, LINE_HEIGHT_EM, type TextLayout, type TextRun } from './textLayout';

export interface Drawing {
  operators: string;
  resources: Record<string, Record<string, PDFObject>>;
}

// Half the height of a capital, which centres a line on its capitals.
const BASELINE_OFFSET_EM = 0.35;
const HIGHLIGHT_COLOR = '0.6 0.76 0.85 rg';
const MIN_MASK_FONT_SIZE = 16;

/** Returns the start of the baseline, and the horizontal scale that keeps the run in its span. */
function placeRun(
  run: TextRun,
  widthEm: number,
  { size, fontSize, alignment }: TextLayout,
): { x: number; y: number; xScale: number } {
  const freeWidth = Math.max(0, run.width - widthEm * fontSize);
  return {
    x: run.left + freeWidth * ALIGNMENT_FRACTIONS[alignment],
    y: size.height - run.centerY - BASELINE_OFFSET_EM * fontSize,
    xScale: Math.min(1, run.width / (widthEm * fontSize)),
  };
}

function drawHighlight({ centerY }: TextRun, { size, fontSize }: TextLayout): string {
  const height = fontSize * LINE_HEIGHT_EM;
  const rectangle = formatNumbers([1, size.height - centerY - height / 2, size.width - 2, height]);
  return `q ${HIGHLIGHT_COLOR} ${rectangle} re f Q`;
}

/** Draws laid-out text in Helvetica, and any line that Helvetica lacks in the system's fonts. */
export class TextPainter {
  private readonly context: PDFContext;
  private readonly toolContext: ToolContext;
  private readonly fontRef: PDFRef;

  constructor(context: PDFContext, toolContext: ToolContext) {
    this.context = context;
    this.toolContext = toolContext;
    this.fontRef = registerTextFont(context);
  }

  /** The origin is the bottom left of the layout's box, and the colour is the current one. */
  async drawText(layout: TextLayout): Promise<Drawing> {
    const { fontSize, runs } = layout;
    const forms: Record<string, PDFRef> = {};
    const operators = runs
      .filter((run) => run.isHighlighted)
      .map((run) => drawHighlight(run, layout));
    for (const [index, run] of runs.entries()) {
      if (!run.text.trim()) continue;
      if (canEncodeInHelvetica(run.text)) {
        const { hexCodes, widthEm } = encodeInHelvetica(run.text);
        const { x, y, xScale } = placeRun(run, widthEm, layout);
        const matrix = formatNumbers([xScale, 0, 0, 1, x, y]);
        operators.push(`BT /Text ${formatNumbers([fontSize])} Tf ${matrix} Tm <${hexCodes}> Tj ET`);
      } else {
        const nominalFontSize = Math.max(fontSize, MIN_MASK_FONT_SIZE);
        const style = { nominalFontSize, opacity: 1, outlineWidthEm: 0 };
        const form = await registerTextForm(this.context, run.text, style, this.toolContext);
        const { x, y, xScale } = placeRun(run, form.widthEm, layout);
        forms[`Line${index}`] = form.ref;
        operators.push(
          `q ${formatTransform([fontSize * xScale, 0, 0, fontSize, x, y])} /Line${index} Do Q`,
        );
      }
    }
    return {
      operators: operators.join('\n'),
      resources: { Font: { Text: this.fontRef }, XObject: forms },
    };
  }
}
