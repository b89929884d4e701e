import { editPdf } from '../../../../src/pdf/core/editPdf';
import { ALL_PERMISSIONS, readLock } from '../../../../src/pdf/core/encryption/pdfLock';
import type { Encryption } from '../../../../src/pdf/core/encryption/readEncryption';
import { openPdf } from '../../../../src/pdf/core/openPdf';
import type { PdfInput } from '../../../../src/pdf/toolContext';
import { mergePdfs } from '../../../../src/pdf/tools/mergePdfs';
import { rotatePages } from '../../../../src/pdf/tools/rotatePages';
import { buildLabeledPdf } from '../../../support/buildLabeledPdf';
import {
  LOCKED_PDF_NAMES,
  OWNER_PASSWORD,
  readEncryptedPdf,
  USER_PASSWORD,
} from '../../../support/encryptedPdfs';
import { readPageTexts, readPdf } from '../../../support/readPdf';
import { createPdfInput, runTool } from '../../../support/runTool';
import { TAGGED_REPORT_FEATURES } from '../../../support/taggedReport';

const PRINT = 1 << 2;
const COPY = 1 << 4;
const PRINT_HIGH_RESOLUTION = 1 << 11;
const PASSWORD_ERROR = { name: 'PasswordException' };

async function rotateInput(input: PdfInput) {
  return (await runTool((context) => rotatePages(input, { pageIndexes: [0], angle: 90 }, context)))
    .output;
}

async function createLockedInput(password: string, forbiddenFlags: number) {
  const { output } = await runTool((context) =>
    editPdf(createPdfInput(buildLabeledPdf()), context, (document) => {
      document.lock = {
        password,
        permissions: ALL_PERMISSIONS & ~forbiddenFlags,
        isOwnerPassword: false,
      };
    }),
  );
  return createPdfInput(output, { password });
}

async function readForbiddenFlags(bytes: Uint8Array, password?: string) {
  const flags = await readPdf(bytes, (document) => document.getPermissions(), password);
  return [PRINT, COPY].filter((flag) => flags && !flags.includes(flag));
}

test.each(LOCKED_PDF_NAMES)('the result of %s opens only with the typed password', async (name) => {
  const bytes = readEncryptedPdf(name);
  const output = await rotateInput(createPdfInput(bytes, { password: USER_PASSWORD }));
  await expect(readPageTexts(output)).rejects.toMatchObject(PASSWORD_ERROR);
  expect(await readPageTexts(output, USER_PASSWORD)).toEqual(TAGGED_REPORT_FEATURES.texts);
});

test('a file with restrictions and no password keeps the restrictions', async () => {
  expect(await readForbiddenFlags(await rotateInput(await createLockedInput('', COPY)))).toEqual([
    COPY,
  ]);
});

test.each([
  [USER_PASSWORD, false],
  [OWNER_PASSWORD, true],
])('the password %s keeps its role', async (password, isOwnerPassword) => {
  const output = await rotateInput(createPdfInput(readEncryptedPdf('r4-aes-128'), { password }));
  const { lock } = await openPdf(createPdfInput(output, { password }), {
    reportProgress: () => {},
  });
  expect(lock).toMatchObject({ isOwnerPassword });
});

test('dropsLock gives a result without password or restrictions', async () => {
  const output = await rotateInput({
    ...(await createLockedInput('secret', COPY)),
    dropsLock: true,
  });
  expect(await readForbiddenFlags(output)).toEqual([]);
});

test('Merge takes the first password and all restrictions', async () => {
  const inputs = [
    createPdfInput(buildLabeledPdf()),
    await createLockedInput('', COPY),
    await createLockedInput('first', 0),
    await createLockedInput('second', PRINT),
  ];
  const { output } = await runTool((context) => mergePdfs(inputs, context));
  expect(await readForbiddenFlags(output, 'first')).toEqual([PRINT, COPY]);
});

test('a restriction of revision 2 covers the flag that later revisions split from it', () => {
  const encryption = { revision: 2, permissions: ALL_PERMISSIONS & ~PRINT } as Encryption;
  expect(readLock(encryption).permissions).toBe(ALL_PERMISSIONS & ~PRINT & ~PRINT_HIGH_RESOLUTION);
});
