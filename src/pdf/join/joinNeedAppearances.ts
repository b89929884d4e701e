import { PDFBool, PDFName, type PDFDict } from 'pdf-lib/cjs';

import { listAppearanceStreams } from '../catalog/annotations';
import type { DocumentIndex } from '../catalog/documentIndex';
import { isWidget } from '../catalog/formFields';
import { getDict, getName } from '../core/pdfObjects';

const APPEARANCES = PDFName.of('AP');
const VARIABLE_TEXT_FIELD_TYPES = new Set<string | undefined>(['Ch', 'Tx']);

function needsAppearances({ form }: DocumentIndex): boolean {
  return form?.lookup(PDFName.of('NeedAppearances')) === PDFBool.True;
}

/**
 * Returns the output's NeedAppearances flag, which makes viewers redraw all fields. If only some
 * inputs set it, the stale appearances of their text and choice fields are deleted instead, so that
 * viewers redraw only those.
 */
export function joinNeedAppearances(inputs: readonly DocumentIndex[]): boolean {
  const inputsWithFields = inputs.filter(({ fields }) => fields.length > 0);
  if (inputsWithFields.every(needsAppearances)) return inputsWithFields.length > 0;

  const typeByField = new Map<PDFDict | undefined, string | undefined>();
  const staleFields: PDFDict[] = [];
  for (const { dict } of inputs.filter(needsAppearances).flatMap(({ fields }) => fields)) {
    const fieldType = getName(dict, 'FT') ?? typeByField.get(getDict(dict, 'Parent'));
    typeByField.set(dict, fieldType);
    // A button's appearances define its states, so empty ones have to stay and need the flag.
    const isButton = fieldType === 'Btn' && isWidget(dict);
    if (isButton && listAppearanceStreams(dict).length === 0) return true;
    if (VARIABLE_TEXT_FIELD_TYPES.has(fieldType)) staleFields.push(dict);
  }
  for (const field of staleFields) field.delete(APPEARANCES);
  return false;
}
