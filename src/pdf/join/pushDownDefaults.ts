import { PDFName } from 'pdf-lib/cjs';

import { encodeLatin1 } from '../../utils/latin1';
import type { DocumentIndex } from '../catalog/documentIndex';
import { getBinaryString } from '../catalog/textStrings';
import { createByteString, getDict } from '../core/pdfObjects';

const DEFAULT_APPEARANCE = PDFName.of('DA');
const ALIGNMENT = PDFName.of('Q');

/** The output has one form, so each input's default appearance and alignment move to its fields. */
export function pushDownDefaults({ form, fields }: DocumentIndex): void {
  const formOperators = getBinaryString(form?.lookup(DEFAULT_APPEARANCE));
  for (const { dict } of fields) {
    // Viewers use the form's font for a field whose own appearance string sets none.
    const operators = getBinaryString(dict.lookup(DEFAULT_APPEARANCE));
    if (formOperators && operators !== undefined && !operators.includes('Tf')) {
      dict.set(DEFAULT_APPEARANCE, createByteString(encodeLatin1(`${formOperators} ${operators}`)));
    }
    if (getDict(dict, 'Parent')) continue;
    for (const key of [DEFAULT_APPEARANCE, ALIGNMENT]) {
      const value = form?.get(key);
      if (value && !dict.has(key)) dict.set(key, value);
    }
  }
}
