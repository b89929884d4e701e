import { unlockAsImages } from '../../../src/pdf/tools/unlockAsImages';
import { unlockPdf } from '../../../src/pdf/tools/unlockPdf';
import { buildPdf, toBytes, toText } from '../../support/buildPdf';
import { LOCKED_PDF_NAMES, readEncryptedPdf, USER_PASSWORD } from '../../support/encryptedPdfs';
import { measureInkMargins, renderPixels, setUpRenderer } from '../../support/pagePixels';
import { readPageTexts } from '../../support/readPdf';
import { readImageSizes, readPageSizes } from '../../support/readPdfSizes';
import { createPdfInput, runTool } from '../../support/runTool';

const renderer = setUpRenderer();
const LOCKED_PDF = readEncryptedPdf('r4-aes-128');

async function unlockFile(pdf: Uint8Array, password?: string): Promise<Uint8Array> {
  const input = createPdfInput(pdf, { password });
  const { output } = await runTool((context) => unlockAsImages(input, context), { renderer });
  return output;
}

test.each(LOCKED_PDF_NAMES)('rebuilds %s without a password or text', async (name) => {
  const output = await unlockFile(readEncryptedPdf(name), USER_PASSWORD);

  expect(await readPageTexts(output)).toEqual(['', '', '']);
});

test('draws a page at its own size and 200 dpi', async () => {
  const output = await unlockFile(LOCKED_PDF, USER_PASSWORD);

  expect((await readPageSizes(output))[0]).toEqual([595, 842]);
  expect((await readImageSizes(output))[0]).toEqual([1653, 2339]);
});

test('keeps the content in its position', async () => {
  const input = createPdfInput(LOCKED_PDF, { password: USER_PASSWORD });
  const { output: textPdf } = await runTool((context) => unlockPdf(input, context));
  const { left, top } = measureInkMargins(await renderPixels(renderer, textPdf));

  const output = await unlockFile(LOCKED_PDF, USER_PASSWORD);

  expect(measureInkMargins(await renderPixels(renderer, output))).toMatchObject({
    left: expect.closeTo(left, -1),
    top: expect.closeTo(top, -1),
  });
});

test('needs no password for a file with only an owner password', async () => {
  expect(
    await readPageSizes(await unlockFile(readEncryptedPdf('owner-password-only'))),
  ).toHaveLength(3);
});

test.each([
  [undefined, 'passwordRequired'],
  ['wrong', 'incorrectPassword'],
])('rejects the password %s with %s', async (password, code) => {
  await expect(unlockFile(LOCKED_PDF, password)).rejects.toMatchObject({ code });
});

test('rejects a file that is not encrypted', async () => {
  await expect(unlockFile(await buildPdf())).rejects.toMatchObject({ code: 'notLocked' });
});

test('rejects a file whose page tree has lost pages', async () => {
  const pdf = toBytes(toText(LOCKED_PDF).replace(/\/Count 3( \/Kids)/, '/Count 5$1'));

  await expect(unlockFile(pdf, USER_PASSWORD)).rejects.toMatchObject({ code: 'damagedPages' });
});
