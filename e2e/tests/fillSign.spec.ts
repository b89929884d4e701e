import { buildApplicationForm, buildSignatureForm } from '../../test/support/applicationForm';
import { readFieldValues } from '../../test/support/pageTools';
import { readPages } from '../../test/support/readPdf';
import { expect, test as base } from '../fixtures';
import { createPdfUpload, loadPdfJs, toPdfUpload } from '../fixtures/toolFiles';
import { FillSignPage } from '../pages/FillSignPage';

const test = base.extend<{ fillPage: FillSignPage }>({
  fillPage: ({ page }, provide) => provide(new FillSignPage(page)),
});

test.beforeAll(loadPdfJs);

/** Returns the number of paths that each page draws. */
function countPaths(bytes: Uint8Array) {
  return readPages(bytes, async (page) => {
    const { fnArray } = await page.getOperatorList();
    return fnArray.filter((operator) => operator === pdfjs.OPS.constructPath).length;
  });
}

test('a form is filled in on the page and in the list', async ({ page, fillPage }) => {
  await fillPage.openDocument(toPdfUpload('Form.pdf', await buildApplicationForm()));

  await page.getByRole('radio', { name: 'Plan, Yearly' }).click();
  await fillPage.getButton('Full name').click();
  await fillPage.getField('Full name (required)').fill('Łucja 李');
  await fillPage.getButton('Next field').click();
  await expect(fillPage.getField('Postcode')).toBeFocused();
  await page.keyboard.type('75011');
  await fillPage.expectAccessible();
  await fillPage.getButton('Done').click();
  await fillPage.getButton('List').click();
  await fillPage.getButton('Country, Choose').click();
  await fillPage.chooseOption('Italy');
  await fillPage.getButton('Finish').click();

  expect(await readFieldValues(await fillPage.saveResult())).toMatchObject({
    'Full name': 'Łucja 李',
    Postcode: '75011',
    Plan: '1',
    Country: 'Italy',
  });
});

test('text is saved where it was dragged', async ({ fillPage }) => {
  await fillPage.openDocument(createPdfUpload('Invoice', 1));
  const { height } = (await fillPage.pagePicture.boundingBox())!;
  await fillPage.getButton("Add today's date").click();
  await fillPage.tapPage(0.2, 0.5);

  await fillPage.dragFrom(fillPage.page.getByRole('button', { name: /^Text, \d/ }), [
    0,
    height / 4,
  ]);
  await fillPage.getButton('Finish').click();

  const [content] = await readPages(await fillPage.saveResult(), (page) => page.getTextContent());
  expect(content!.items.at(-1)).toMatchObject({
    str: expect.stringMatching(/^\d\d\/\d\d\/\d{4}$/),
    transform: [11, 0, 0, 11, 595 * 0.2, 842 * 0.25 - 4].map((value) => expect.closeTo(value, -1)),
  });
});

test('a swipe turns the page, and a cross is saved on that page', async ({ fillPage }) => {
  await fillPage.openDocument(createPdfUpload('Survey', 2));

  await fillPage.dragFrom(fillPage.pagePicture, [-150, 0]);
  await expect(fillPage.pagePicture).toHaveAccessibleName('Page 2');
  await fillPage.getButton('Add a cross').click();
  await fillPage.tapPage(0.5, 0.5);
  await expect(fillPage.getButton('Cross')).toBeVisible();
  await fillPage.getButton('Finish').click();

  expect(await countPaths(await fillPage.saveResult())).toEqual([0, 1]);
});

test('a required signature field is reported until it is signed', async ({ fillPage }) => {
  await fillPage.openDocument(toPdfUpload('Form.pdf', await buildSignatureForm()));
  await fillPage.getButton('Finish').click();
  await expect(fillPage.warnings).toHaveText('Required, but still empty: Applicant');

  await fillPage.getButton('Keep editing').click();
  await fillPage.getButton('Next page').click();
  await fillPage.drawSignature(fillPage.getButton('Applicant'));
  await fillPage.getButton('Finish').click();

  await expect(fillPage.page.getByText('Fields filled in: 1 of 1')).toBeVisible();
  await expect(fillPage.warnings).toBeHidden();
  expect(await countPaths(await fillPage.saveResult())).toEqual([0, 1]);
});

test('a kept signature is offered after a restart, and can be deleted', async ({
  app,
  fillPage,
}) => {
  await fillPage.openDocument(createPdfUpload('Lease', 1));
  await fillPage.drawSignature();
  await fillPage.tapPage(0.5, 0.8);
  await expect(fillPage.getButton('Signature')).toBeVisible();

  await app.launch();
  await fillPage.openDocument(createPdfUpload('Lease', 1));
  await fillPage.getButton('Add a signature').click();
  await fillPage.getButton('Delete signature 1').click();
  await fillPage.getButton('Delete').click();

  await expect(fillPage.signaturePad).toBeVisible();
});
