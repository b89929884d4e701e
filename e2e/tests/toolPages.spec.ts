import { formatStream } from '../../test/support/buildPdf';
import { readPageTexts, readPdf } from '../../test/support/readPdf';
import { expect, test } from '../fixtures';
import { createPdfUpload, loadPdfJs } from '../fixtures/toolFiles';

test.beforeAll(loadPdfJs);

test('Extract Pages keeps the ticked pages, and an attachment on request', async ({
  page,
  toolPage,
}) => {
  const upload = createPdfUpload('A', 3, {
    catalog: '/Names<</EmbeddedFiles<</Names[(Terms)<</F(Terms.txt)/EF<</F @file>>>>]>>>>',
    objects: { file: formatStream('Terms of sale') },
  });
  await toolPage.openToolWith('Extract Pages', [upload]);
  await expect(page.getByText('Terms.txt')).toBeVisible();

  await page.getByRole('switch', { name: 'Keep the attached file' }).click();
  await toolPage.getPageCell(2).click();
  await toolPage.expectAccessible();
  await toolPage.runTool('Extract Pages');

  const { bytes } = await toolPage.shareResult();
  expect(await readPageTexts(bytes)).toEqual(['A 2']);
  expect(await readPdf(bytes, (document) => document.getAttachments())).toHaveProperty('Terms');
});

test('PDF to Images saves the chosen pages under Images in Files', async ({ page, toolPage }) => {
  await toolPage.openToolWith('PDF to Images', [createPdfUpload('A', 3)]);
  await toolPage.getButton('Format, JPEG').click();
  await toolPage.chooseOption('PNG');
  await toolPage.getField('Pages').fill('3');
  await toolPage.runTool('Save images');
  await toolPage.getButton('Go to Files').click();

  await toolPage.chooseOption('Images');

  await expect(page.getByText('A page 3.png')).toBeVisible();
});

test("Page Numbers offers a free place where a page's own text is in the way", async ({
  toolPage,
}) => {
  const content = 'BT/F 10 Tf 250 26 Td(The footer of this page)Tj ET';
  await toolPage.openToolWith('Page Numbers', [
    createPdfUpload('A', 3, { pages: { 2: { content } } }),
  ]);
  await expect(toolPage.warnings).toContainText('This would print over something on page 2.');
  await expect(toolPage.preview).toHaveAccessibleName('Preview of page 2');
  const takenPreview = await toolPage.readPreview();

  await toolPage.getButton('Move to a free place').click();

  await expect(toolPage.warnings).toContainText('Moved to a place that is free on every page.');
  await expect.poll(() => toolPage.readPreview()).not.toBe(takenPreview);
});
