import { editPdf } from '../core/editPdf';
import { addSharedText } from '../stamp/addSharedText';
import type { TextLine } from '../stamp/helvetica';
import type { MarginKind, MarginPositions } from '../stamp/marginLayout';
import type { Stamp, StampTarget } from '../stamp/PageStamper';
import { drawMarginLine, MARGIN_TEXT_STYLE } from '../stamp/stampLayout';
import { stampPages } from '../stamp/stampPages';
import type { PdfInput, ToolContext } from '../toolContext';

/** A blank text is left out. */
export interface HeaderFooterOptions {
  header: string;
  footer: string;
  positions?: MarginPositions;
}

export function addHeaderFooter(
  input: PdfInput,
  { header, footer, positions }: HeaderFooterOptions,
  context: ToolContext,
): Promise<void> {
  return editPdf(input, context, async (document, editContext) => {
    const lines: { kind: MarginKind; line: TextLine }[] = [];
    async function addLine(kind: MarginKind, text: string): Promise<void> {
      if (text.trim() === '') return;
      lines.push({
        kind,
        line: await addSharedText(document, text, MARGIN_TEXT_STYLE, editContext),
      });
    }
    await addLine('Header', header);
    await addLine('Footer', footer);

    function drawLines(target: StampTarget): Stamp {
      const stamps = lines.map(({ kind, line }) =>
        drawMarginLine(line, kind, target, positions?.[kind]),
      );
      return {
        operators: stamps.map(({ operators }) => operators).join(' '),
        boxes: stamps.flatMap(({ boxes }) => boxes),
      };
    }
    await stampPages(document, drawLines, editContext);
  });
}
