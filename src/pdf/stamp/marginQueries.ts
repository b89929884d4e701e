import type { ProgressContext } from '../../utils/progress';
import { openPdf } from '../core/openPdf';
import { createPdfDocument } from '../core/pdfDocument';
import type { PdfInput, ToolContext } from '../toolContext';
import { addSharedText } from './addSharedText';
import type { MarginKind } from './marginLayout';
import { PageStamper } from './PageStamper';
import { countMarginLines, MARGIN_TEXT_STYLE } from './stampLayout';

/** Resolves with the width in ems that `text` has as a header, a footer or a page number. */
export async function measureMarginText(text: string, context: ToolContext): Promise<number> {
  return (await addSharedText(createPdfDocument(), text, MARGIN_TEXT_STYLE, context)).widthEm;
}

/** Counts, for each page, the lines that earlier runs have put in its margins. */
export async function countEarlierMarginLines(
  input: PdfInput,
  context: ProgressContext,
): Promise<Record<MarginKind, number>[]> {
  const document = await openPdf(input, context);
  const stamper = new PageStamper(document);
  const counts: Record<MarginKind, number>[] = [];
  for (const pageIndex of document.pages.keys()) {
    const { earlierStamps } = await stamper.inspectContent(pageIndex);
    counts.push({
      Header: countMarginLines(earlierStamps, 'Header'),
      Footer: countMarginLines(earlierStamps, 'Footer'),
    });
  }
  return counts;
}
