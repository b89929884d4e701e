import { editPdf } from './core/editPdf';
import { addSharedText } from './stamp/addSharedText';
import type { TextLine } from './stamp/helvetica';
import { drawMarginLine, MARGIN_FONT_SIZE, type MarginKind } from './stamp/stampLayout';
import { stampPages } from './stamp/stampPages';
import type { PdfInput, ToolContext } from './toolContext';

/** A blank text is left out. */
export interface HeaderFooterOptions {
  header: string;
  footer: string;
}

export function addHeaderFooter(
  input: PdfInput,
  { header, footer }: HeaderFooterOptions,
  context: ToolContext,
): Promise<void> {
  return editPdf(input, context, async (document, editContext) => {
    const lines: { kind: MarginKind; line: TextLine }[] = [];
    async function addLine(kind: MarginKind, text: string): Promise<void> {
      if (text.trim() === '') return;
      const textOptions = { text, opacity: 1, nominalFontSize: MARGIN_FONT_SIZE };
      lines.push({ kind, line: await addSharedText(document, textOptions, editContext) });
    }
    await addLine('Header', header);
    await addLine('Footer', footer);

    await stampPages(
      document,
      (target) => lines.map(({ kind, line }) => drawMarginLine(line, kind, target)).join(' '),
      editContext,
    );
  });
}
