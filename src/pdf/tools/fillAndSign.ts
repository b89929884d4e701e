import { PDFName, type PDFDict } from 'pdf-lib/cjs';

import { scaleProgress } from '../../utils/progress';
import { openPdf } from '../core/openPdf';
import type { PdfDocument } from '../core/pdfDocument';
import { getDict } from '../core/pdfObjects';
import type { WriteOptions } from '../core/PdfWriter';
import { writePdf } from '../core/writePdf';
import { runAtLocation } from '../errorLocation';
import { fillFields } from '../fill/fillFields';
import type { FillEdits } from '../fill/fillModel';
import { registerWidgetLayer, removeForm } from '../fill/flattenForm';
import { getItemBox, registerItem } from '../fill/registerItem';
import { TextPainter } from '../fill/TextPainter';
import { getPageFrame } from '../getPageFrame';
import { addPageResource } from '../stamp/addPageResource';
import { PageStamper } from '../stamp/PageStamper';
import type { PdfInput, ToolContext } from '../toolContext';

export interface FillOptions extends FillEdits {
  /** Turns the fields into page content. */
  isFinal: boolean;
}

const OPEN_END_PROGRESS = 0.4;

/** Any edit breaks their signature, and Acrobat then refuses to fill the form. */
function removeUsageRights(catalog: PDFDict): void {
  const permissions = getDict(catalog, 'Perms');
  for (const key of ['UR', 'UR3']) permissions?.delete(PDFName.of(key));
  if (permissions?.keys().length === 0) catalog.delete(PDFName.of('Perms'));
}

async function drawOnPages(
  document: PdfDocument,
  { items, isFinal }: FillOptions,
  painter: TextPainter,
): Promise<WriteOptions> {
  const { context, pages } = document;
  const widgetLayers = isFinal ? pages.map((page) => registerWidgetLayer(document, page)) : [];
  const writeOptions = isFinal ? removeForm(document) : {};
  const stamper = new PageStamper(document);
  for (const [pageIndex, page] of pages.entries()) {
    const frame = getPageFrame(page);
    const pageItems = items.filter((item) => item.pageIndex === pageIndex);
    const forms = [widgetLayers[pageIndex] ?? []].flat();
    for (const item of pageItems) forms.push(await registerItem(context, item, frame, painter));
    if (forms.length === 0) continue;
    const names = forms.map((ref) =>
      addPageResource({ ...document, pages: [page] }, 'XObject', ref),
    );
    await stamper.stampPage(pageIndex, () => ({
      operators: names.map((name) => `/${name} Do`).join(' '),
      boxes: pageItems.map((item) => getItemBox(item, frame)),
    }));
  }
  return writeOptions;
}

export async function fillAndSign(
  input: PdfInput,
  options: FillOptions,
  context: ToolContext,
): Promise<void> {
  const document = await openPdf(input, scaleProgress(context, 0, OPEN_END_PROGRESS));
  const painter = new TextPainter(document.context, context);
  if (options.fieldChanges.length > 0 || options.isFinal) {
    await fillFields(document, options.fieldChanges, painter);
  }
  removeUsageRights(document.catalog);
  const writeOptions = await runAtLocation({ fileName: input.name }, () =>
    drawOnPages(document, options, painter),
  );
  await writePdf(document, scaleProgress(context, OPEN_END_PROGRESS, 1), writeOptions);
}
