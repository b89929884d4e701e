import { formatStream } from '../../test/support/buildPdf';
import { readPageTexts } from '../../test/support/readPdf';
import { expect, test } from '../fixtures';
import { createPdfUpload, loadPdfJs } from '../fixtures/toolFiles';

const STATEMENT = createPdfUpload('Marlowe', 2, {
  pages: { 1: { content: 'BT/F 18 Tf 72 420 Td(Card 4111 1111 1111 1111)Tj ET' } },
});

test.beforeAll(loadPdfJs);

test('Redact removes a typed term and an offered number, and keeps an unticked match', async ({
  page,
  toolPage,
}) => {
  await toolPage.openTool('Redact');
  await toolPage.chooseFiles([STATEMENT]);
  await page.getByRole('checkbox', { name: 'Card number 4111 1111 1111 1111' }).click();
  await toolPage.getField('Word or number to black out').fill('marlowe');
  await expect(page.getByText('3 matches marked')).toBeVisible();

  await page.getByRole('checkbox', { name: 'marlowe' }).click();
  await expect(page.getByText('2 of 3 marked')).toBeVisible();
  await toolPage.expectAccessible();
  await toolPage.runTool('Redact');

  expect(await readPageTexts((await toolPage.shareResult()).bytes)).toEqual([
    'Marlowe 1 Card',
    '2',
  ]);
});

test('Redact removes what is under a box', async ({ page, toolPage }) => {
  await toolPage.openTool('Redact');
  await toolPage.chooseFiles([STATEMENT]);

  await page.getByRole('checkbox', { name: 'Draw boxes' }).click();
  await toolPage.getButton('Add a box').click();
  await toolPage.runTool('Redact');

  const [firstPageText] = await readPageTexts((await toolPage.shareResult()).bytes);
  expect(firstPageText).toBe('Marlowe 1 Card 4111');
});

test('Redact says that a page without text could not be searched', async ({ page, toolPage }) => {
  await toolPage.openTool('Redact');
  await toolPage.chooseFiles([
    createPdfUpload('Scan', 1, { objects: { content1: formatStream('0 0 99 99 re f') } }),
  ]);

  await toolPage.getField('Word or number to black out').fill('marlowe');

  await expect(toolPage.warnings).toContainText('Page 1 has no text, so it could not be searched.');
  await expect(page.getByText('No matches')).toBeHidden();
});
