import { readFillableDocument } from '../../src/pdf/fill/readFillableDocument';
import type { Renderer } from '../../src/pdf/renderer';
import type { ToolContext } from '../../src/pdf/toolContext';
import { fillAndSign, type FillOptions } from '../../src/pdf/tools/fillAndSign';
import { buildLabeledPdf, formatAnnotation, type PdfSyntax } from './buildLabeledPdf';
import { createPdfInput, runTool } from './runTool';

interface FormSyntax extends Pick<PdfSyntax, 'catalog' | 'objects'> {
  form?: string;
  page?: string;
}

/** Builds one page with a widget for each of `widgetEntries`, labeled `@widget0` and so on. */
export function buildFormPdf(widgetEntries: string[], syntax: FormSyntax = {}): Uint8Array {
  const { catalog = '', form = '', page = '', objects } = syntax;
  const widgets = widgetEntries.map((entries, index) => [
    `widget${index}`,
    formatAnnotation('Widget', `/F 4${entries}`),
  ]);
  const refs = widgets.map(([label]) => `@${label}`).join('');
  return buildLabeledPdf({
    pageCount: 1,
    catalog: `/AcroForm<</DA(/Helv 10 Tf 0 g)/Fields[${refs}]${form}>>${catalog}`,
    pages: { 1: { entries: `/Annots[${refs}]${page}` } },
    objects: { ...Object.fromEntries(widgets), ...objects },
  });
}

export function readForm(bytes: Uint8Array, renderer: Partial<Renderer> = {}) {
  const context = { renderer, reportProgress: () => {} } as unknown as ToolContext;
  return readFillableDocument(createPdfInput(bytes), context);
}

export async function fillForm(
  bytes: Uint8Array,
  valuesByField: Record<string, string[]>,
  options: Partial<FillOptions> = {},
): Promise<Uint8Array> {
  const fieldChanges = Object.entries(valuesByField).map(([fieldId, value]) => ({
    fieldId,
    value,
  }));
  const allOptions = { fieldChanges, items: [], isFinal: false, ...options };
  return (await runTool((context) => fillAndSign(createPdfInput(bytes), allOptions, context)))
    .output;
}
