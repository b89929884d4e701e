import { PDFBool, PDFName, type PDFDict, type PDFObject } from 'pdf-lib/cjs';

import { createTextString } from '../catalog/textStrings';
import type { PdfDocument } from '../core/pdfDocument';
import { getDict } from '../core/pdfObjects';
import { PdfError } from '../PdfError';
import { getTerminalField, OFF_STATE } from './fieldEntries';
import { isValueTooLong, MAX_TEXT_LENGTH, type FieldChange, type FieldValue } from './fillModel';
import { readFields, type DocumentField } from './readFields';
import type { TextPainter } from './TextPainter';
import { findShownAppearance, writeAppearance } from './widgetAppearances';

const NEED_APPEARANCES = PDFName.of('NeedAppearances');
// The value, its rich text, and the indexes of a list's chosen entries.
const VALUE_KEYS = ['V', 'RV', 'I'].map((key) => PDFName.of(key));

function createValueObject({ kind }: DocumentField, value: FieldValue, dict: PDFDict): PDFObject {
  if (kind === 'checkbox' || kind === 'radio') return PDFName.of(value[0] ?? OFF_STATE);
  if (value.length > 1) return dict.context.obj(value.map(createTextString));
  return createTextString(value[0] ?? '');
}

function writeValue(field: DocumentField, value: FieldValue): void {
  const indexes = field.options.flatMap((option, index) =>
    value.includes(option.value) ? index : [],
  );
  for (const { lineage } of field.widgets) {
    const dict = getTerminalField(lineage);
    // Some readers prefer a stale value on the widget to its field's.
    for (const key of VALUE_KEYS) [lineage[0], dict].forEach((owner) => owner.delete(key));
    dict.set(PDFName.of('V'), createValueObject(field, value, dict));
    if (field.isMultiSelect) dict.set(PDFName.of('I'), dict.context.obj(indexes));
  }
}

function checkChanges(changes: readonly FieldChange[], fields: readonly DocumentField[]): void {
  const fieldsById = new Map(fields.map((field) => [field.id, field]));
  for (const { fieldId, value } of changes) {
    const field = fieldsById.get(fieldId);
    if (!field) throw new PdfError('fieldMissing', { field: fieldId });
    if (isValueTooLong(field, value)) {
      throw new PdfError('fieldTooLong', {
        field: field.label || fieldId,
        max: field.maxLength ?? MAX_TEXT_LENGTH,
      });
    }
  }
}

/**
 * Applies `changes`, and leaves every field with an appearance that shows its value. The result
 * then no longer depends on a reader drawing the fields, which many cannot do in every script.
 */
export async function fillFields(
  document: PdfDocument,
  changes: readonly FieldChange[],
  painter: TextPainter,
): Promise<void> {
  const form = getDict(document.catalog, 'AcroForm');
  const areAppearancesStale = form?.lookup(NEED_APPEARANCES) === PDFBool.True;
  const fields = (await readFields(document)).filter(({ kind }) => kind !== 'signature');
  checkChanges(changes, fields);

  const valuesById = new Map(changes.map(({ fieldId, value }) => [fieldId, value]));
  for (const field of fields) {
    const newValue = valuesById.get(field.id);
    if (newValue) writeValue(field, newValue);
    for (const widget of field.widgets) {
      if (newValue || areAppearancesStale || !findShownAppearance(widget.lineage[0])) {
        await writeAppearance(field, widget, newValue ?? field.value, painter);
      }
    }
  }
  form?.delete(NEED_APPEARANCES);
  // Acrobat prefers a hybrid form's XFA data to the values of its fields.
  form?.delete(PDFName.of('XFA'));
}
