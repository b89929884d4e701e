// The output has one form dictionary, so what an input's form sets for all its fields moves to them.
import { PDFName, type PDFDict } from 'pdf-lib/cjs';

import type { TimeSlicer } from '../../utils/TimeSlicer';
import type { DocumentIndex } from '../catalog/documentIndex';
import { getDict, getName } from '../core/pdfObjects';

const APPEARANCES = PDFName.of('AP');
const INHERITED_KEYS = ['DA', 'Q'].map((key) => PDFName.of(key));
const VARIABLE_TEXT_FIELD_TYPES = new Set<string | undefined>(['Ch', 'Tx']);

/** Copies the form's default appearance and alignment to the fields that inherit them. */
export async function pushDownDefaults(input: DocumentIndex, slicer: TimeSlicer): Promise<void> {
  for (const key of INHERITED_KEYS) {
    const value = input.form?.get(key);
    if (!value) continue;
    for (const { dict } of input.fields) {
      if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
      if (!dict.has(key) && !getDict(dict, 'Parent')) dict.set(key, value);
    }
  }
}

/**
 * The per-field equivalent of NeedAppearances: viewers draw a text or choice field that has no
 * appearance from its value. Buttons keep theirs, which also define their states.
 */
export async function deleteStaleAppearances(
  input: DocumentIndex,
  slicer: TimeSlicer,
): Promise<void> {
  const typeByField = new Map<PDFDict | undefined, string | undefined>();
  for (const { dict } of input.fields) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    const fieldType = getName(dict, 'FT') ?? typeByField.get(getDict(dict, 'Parent'));
    typeByField.set(dict, fieldType);
    if (VARIABLE_TEXT_FIELD_TYPES.has(fieldType)) dict.delete(APPEARANCES);
  }
}
