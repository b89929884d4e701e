import { PDFContext, PDFName } from 'pdf-lib/cjs';

import { serializeEntries, serializeObject } from '../../../../src/pdf/core/write/serializeObject';

const context = PDFContext.create();
const options = { getObjectNumber: () => 7 };

test('nested containers are written compactly, with renumbered references', () => {
  const dict = context.obj({ A: [1, [context.nextRef()]], B: 2 });
  expect(serializeObject(dict, options)).toBe('<</A[1[7 0 R]]/B 2>>');
});

test('omittedKey and null values are left out', () => {
  const dict = context.obj({ Length: 1, A: null, B: 2 });
  expect(serializeEntries(dict, options, PDFName.Length)).toBe('/B 2');
});
