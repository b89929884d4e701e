import { PDFContext, PDFString } from 'pdf-lib/cjs';

import { ObjectDecryptor } from '../../../../src/pdf/core/decrypt/ObjectDecryptor';
import type { Encryption } from '../../../../src/pdf/core/decrypt/readEncryption';
import { CancelledError } from '../../../../src/utils/TimeSlicer';
import { createExpiredSlicer } from '../../../support/createExpiredSlicer';

test('decryption can be cancelled between the strings of one array', async () => {
  const ciphertext = PDFString.of('ciphertext');
  const array = PDFContext.create().obj(Array.from({ length: 100 }, () => ciphertext));
  const decryptor = new ObjectDecryptor({ stringCipher: 'V2' } as Encryption, new Uint8Array(16));
  const controller = new AbortController();
  const slicer = createExpiredSlicer(controller.signal);

  const result = decryptor.decryptObject(array, { objectNumber: 1, generation: 0 }, slicer);
  setTimeout(() => controller.abort());

  await expect(result).rejects.toThrow(CancelledError);
  expect(array.get(0)).not.toBe(ciphertext);
  expect(array.get(99)).toBe(ciphertext);
});
