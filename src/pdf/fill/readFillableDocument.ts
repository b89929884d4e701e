import { PDFDict } from 'pdf-lib/cjs';

import { openPdf } from '../core/openPdf';
import type { PdfPage } from '../core/pdfDocument';
import { getName } from '../core/pdfObjects';
import { getPageFrame } from '../getPageFrame';
import { listCharacterWidths } from '../stamp/helvetica';
import type { PdfInput, ToolContext } from '../toolContext';
import { getInherited, hasFieldFlag, isWidgetShown } from './fieldEntries';
import type { FillableDocument, FormField, FormWidget } from './fillModel';
import { labelFields } from './labelFields';
import { readFields, type DocumentField, type DocumentWidget } from './readFields';

// The standard forbids storing the value of a password field.
const UNFILLABLE_FLAGS = ['readOnly', 'password', 'fileSelect', 'pushButton'] as const;

function canBeFilled({ lineage, rect }: DocumentWidget): boolean {
  const isOnPage = rect.x < 1 && rect.y < 1 && rect.x + rect.width > 0 && rect.y + rect.height > 0;
  const isSigned = getInherited(lineage, 'V') instanceof PDFDict;
  const isUnfillable = UNFILLABLE_FLAGS.some((flag) => hasFieldFlag(lineage, flag));
  return isOnPage && isWidgetShown(lineage[0]) && !isSigned && !isUnfillable;
}

function toFillableField(field: DocumentField): FormField | [] {
  const [first, ...others] = field.widgets
    .filter(canBeFilled)
    .map(({ lineage: _lineage, ...widget }): FormWidget => widget);
  return first ? { ...field, widgets: [first, ...others] } : [];
}

/** A field starts a new row if it lies below the middle of the first line of the row before. */
function sortInRows(fields: readonly FormField[]): FormField[] {
  const rows: FormField[][] = [];
  for (const field of [...fields].sort((a, b) => a.widgets[0].rect.y - b.widgets[0].rect.y)) {
    const { rect } = field.widgets[0];
    const rowRect = rows.at(-1)?.[0]?.widgets[0].rect;
    const isInRow = rowRect && rect.y - rowRect.y < Math.min(rect.height, rowRect.height) / 2;
    if (isInRow) rows.at(-1)?.push(field);
    else rows.push([field]);
  }
  return rows.flatMap((row) => row.sort((a, b) => a.widgets[0].rect.x - b.widgets[0].rect.x));
}

/** Without a declared tab order, annotations are listed in the order in which they were created. */
function sortInTabOrder(fields: readonly FormField[], pages: readonly PdfPage[]): FormField[] {
  const fieldsByPage = pages.map((): FormField[] => []);
  for (const field of fields) fieldsByPage[field.widgets[0].pageIndex]?.push(field);
  return fieldsByPage.flatMap((pageFields, pageIndex) =>
    (getName(pages[pageIndex]?.dict, 'Tabs') ?? 'R') === 'R' ? sortInRows(pageFields) : pageFields,
  );
}

/** Reads what the Fill & Sign screen shows. */
export async function readFillableDocument(
  input: PdfInput,
  context: ToolContext,
): Promise<FillableDocument> {
  const document = await openPdf(input, context);
  const fields = (await readFields(document)).flatMap(toFillableField);
  return {
    fields: await labelFields(sortInTabOrder(fields, document.pages), input, context.renderer),
    pageSizes: document.pages.map(getPageFrame).map(({ width, height }) => ({ width, height })),
    characterWidths: listCharacterWidths(),
  };
}
