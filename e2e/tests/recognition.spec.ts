import type { Page } from '@playwright/test';

import { buildImagePdf } from '../../test/support/buildSinglePagePdf';
import { expect, test } from '../fixtures';
import { toPdfUpload } from '../fixtures/toolFiles';

async function createScanUpload(page: Page, text: string) {
  const dataUrl = await page.evaluate((line) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 1200 });
    const context = canvas.getContext('2d')!;
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    Object.assign(context, { fillStyle: 'black', font: '32px sans-serif' });
    for (const y of [100, 160, 220]) context.fillText(line, 60, y);
    return canvas.toDataURL('image/jpeg');
  }, text);
  const entries = '/Width 800/Height 1200/BitsPerComponent 8/ColorSpace/DeviceRGB/Filter/DCTDecode';
  return toPdfUpload(
    'Scan.pdf',
    buildImagePdf(Buffer.from(dataUrl.split(',')[1]!, 'base64'), entries),
  );
}

test('Redact leads through Recognise Text, and then finds the words of a scan', async ({
  page,
  toolPage,
}) => {
  test.slow();
  const searchField = toolPage.getField('Word or number to black out');
  await toolPage.openTool('Redact');
  await toolPage.chooseFiles([
    await createScanUpload(page, 'Please pay the outstanding balance today'),
  ]);
  await searchField.fill('balance');

  await toolPage.getButton('Recognise Text').click();
  await expect(page.getByRole('radio', { name: 'English' })).toBeChecked();
  await toolPage.expectAccessible();
  await toolPage.getButton('Recognise Text').click();
  await toolPage.getButton('Continue with Redact').click();
  await searchField.fill('balance');

  await expect(page.getByText('3 matches marked')).toBeVisible();
});

test('Find offers Recognise Text for a scan', async ({ page, toolPage, viewerPage }) => {
  await viewerPage.openPickedFile(await createScanUpload(page, 'Balance'));
  await toolPage.getButton('Find').click();
  await viewerPage.findField.fill('balance');

  await viewerPage.pressInDialog('Recognise Text');

  await expect(page.getByRole('radiogroup', { name: 'Language of the text' })).toBeVisible();
});

test('a recognised scan opens as a note', async ({ page, toolPage, editorPage }) => {
  const text = 'Please pay the outstanding balance today';
  await toolPage.openToolWith('Recognise Text', [await createScanUpload(page, text)]);
  await toolPage.runTool('Recognise Text');

  await toolPage.getButton('Open as a new note').click();

  await expect(editorPage.body).toContainText(text);
});
