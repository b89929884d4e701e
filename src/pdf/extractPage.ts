import { PDFName } from 'pdf-lib/cjs';

import { selectPages } from './select/selectPages';
import type { OutputContext, PdfInput } from './toolContext';

const RENDERING_KEYS = ['AcroForm', 'OCProperties', 'OutputIntents', 'Type'].map((key) =>
  PDFName.of(key),
);

/** Writes one page with only what affects its appearance, for a preview. */
export function extractPage(
  input: PdfInput,
  { pageIndex }: { pageIndex: number },
  context: OutputContext,
): Promise<void> {
  return selectPages(input, context, ({ catalog }) => {
    for (const key of catalog.keys()) if (!RENDERING_KEYS.includes(key)) catalog.delete(key);
    return [[pageIndex]];
  });
}
