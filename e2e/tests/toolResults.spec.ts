import JSZip from 'jszip';

import { readAllContent, readPages, readPageTexts } from '../../test/support/readPdf';
import { readPageSizes } from '../../test/support/readPdfSizes';
import { expect, test } from '../fixtures';
import { createPdfUpload, createPhotoUpload, loadPdfJs } from '../fixtures/toolFiles';

test.beforeAll(loadPdfJs);

test('View opens a picked PDF, and its copy is deleted afterwards', async ({
  toolPage,
  viewerPage,
}) => {
  await toolPage.openTab('PDF Tools');
  await toolPage.pickFiles(toolPage.getButton('View'), [createPdfUpload('A', 2)]);
  await expect(viewerPage.indicator).toHaveText('Page 1 of 2');

  await toolPage.goBack();
  await toolPage.expectNothingStored();
});

test('acceptance 7: a merge opens in the viewer with 5 pages in the chosen order', async ({
  toolPage,
  viewerPage,
}) => {
  await toolPage.openToolWith('Merge', [createPdfUpload('A', 2), createPdfUpload('B', 3)]);
  await toolPage.getButton('Move up', toolPage.inputCards.last()).click();
  await expect(toolPage.inputCards).toHaveText([/B\.pdf3 pages · [\d.]+ K?B/, /A\.pdf2 pages/]);
  await toolPage.runTool('Merge');

  const { bytes } = await toolPage.shareResult();
  expect(await readPageTexts(bytes)).toEqual(['B 1', 'B 2', 'B 3', 'A 1', 'A 2']);
  await toolPage.getButton('Open').click();
  await expect(viewerPage.indicator).toHaveText('Page 1 of 5');
});

test('Merge follows the order set by dragging', async ({ toolPage }) => {
  await toolPage.openToolWith(
    'Merge',
    ['A', 'B', 'C'].map((label) => createPdfUpload(label, 1)),
  );
  await toolPage.dragInput(0, 2);
  await expect(toolPage.inputCards).toHaveText([/^B/, /^C/, /^A/]);
  await toolPage.dragInput(1, 0);
  await expect(toolPage.inputCards).toHaveText([/^C/, /^B/, /^A/]);
  await toolPage.runTool('Merge');

  expect(await readPageTexts((await toolPage.shareResult()).bytes)).toEqual(['C 1', 'B 1', 'A 1']);
});

test('acceptance 8: Split refuses page 4 of 4, and page 1 gives 1 and 3 pages', async ({
  toolPage,
}) => {
  await toolPage.openToolWith('Split', [createPdfUpload('A', 4)]);
  await toolPage.getField('Split after page').fill('4');
  await expect(toolPage.errors).toContainText('Enter a page from 1 to 3');
  await expect(toolPage.getButton('Split')).toBeDisabled();

  await toolPage.getField('Split after page').fill('1');
  await toolPage.runTool('Split');

  const parts = [await toolPage.shareResult(0), await toolPage.shareResult(1)] as const;
  expect(parts.map(({ name }) => name)).toEqual(['A part 1.pdf', 'A part 2.pdf']);
  expect(await readPageTexts(parts[0].bytes)).toEqual(['A 1']);
  expect(await readPageTexts(parts[1].bytes)).toEqual(['A 2', 'A 3', 'A 4']);
});

test('Rotate turns a page that is named twice once', async ({ toolPage }) => {
  await toolPage.openToolWith('Rotate', [createPdfUpload('A', 4)]);
  await toolPage.getField('Pages').fill('2–3; 3');
  await toolPage.chooseOption('270°');
  await toolPage.runTool('Rotate');

  const { bytes } = await toolPage.shareResult();
  expect(await readPages(bytes, (page) => page.rotate)).toEqual([0, 270, 270, 0]);
});

test('Remove Pages removes typed and ticked pages', async ({ toolPage }) => {
  await toolPage.openToolWith('Remove Pages', [createPdfUpload('A', 6)]);
  await toolPage.getField('Pages to remove').fill('5-');
  await toolPage.getPageCell(2).click();
  await expect(toolPage.getPageCell(6)).toBeChecked();
  await expect(toolPage.getField('Pages to remove')).toHaveValue('2, 5-6');
  await toolPage.runTool('Remove Pages');

  expect(await readPageTexts((await toolPage.shareResult()).bytes)).toEqual(['A 1', 'A 3', 'A 4']);
});

test('Watermark stamps every page', async ({ toolPage }) => {
  await toolPage.openToolWith('Watermark', [createPdfUpload('A', 2)]);
  await expect(toolPage.getField('Opacity (%)')).toHaveValue('30');
  await toolPage.getField('Text').fill('Draft');
  await toolPage.runTool('Add watermark');

  expect(await readPageTexts((await toolPage.shareResult()).bytes)).toEqual([
    'A 1 Draft',
    'A 2 Draft',
  ]);
});

test('Page Numbers uses the format and the start number', async ({ toolPage }) => {
  await toolPage.openToolWith('Page Numbers', [createPdfUpload('A', 2)]);
  await toolPage.chooseOption('n / total');
  await toolPage.getField('Start number').fill('6');
  await toolPage.getButton('Increase: Start number').click();
  await toolPage.runTool('Add numbers');

  expect(await readPageTexts((await toolPage.shareResult()).bytes)).toEqual([
    'A 1 7 / 8',
    'A 2 8 / 8',
  ]);
});

test('Header & Footer adds both lines', async ({ toolPage }) => {
  await toolPage.openToolWith('Header & Footer', [createPdfUpload('A', 1)]);
  await toolPage.getField('Header').fill('Above');
  await toolPage.getField('Footer').fill('Below');
  await toolPage.runTool('Add text');

  expect(await readPageTexts((await toolPage.shareResult()).bytes)).toEqual(['A 1 Above Below']);
});

test('Images to PDF takes JPEG, PNG and WebP in the chosen order', async ({ page, toolPage }) => {
  await toolPage.openToolWith('Images to PDF', [
    await createPhotoUpload(page, 'square.jpeg', 100, 100),
    await createPhotoUpload(page, 'wide.png', 200, 100),
    await createPhotoUpload(page, 'wider.webp', 300, 100),
  ]);
  await toolPage.getButton('More options', toolPage.inputCards.first()).click();
  await toolPage.pressInDialog('Move later');
  await toolPage.chooseOption('Fit image');
  await toolPage.runTool('Create PDF');

  const pageSizes = await readPageSizes((await toolPage.shareResult()).bytes);
  expect(pageSizes.map(([width, height]) => Math.round(width! / height!))).toEqual([2, 1, 3]);
});

test('acceptance 10: a ZIP in Files contains both PDFs by name', async ({
  toolPage,
  filesPage,
}) => {
  const secondPdf = createPdfUpload('B', 2);
  await toolPage.openToolWith('PDFs to ZIP', [createPdfUpload('A', 1), secondPdf]);
  await toolPage.runTool('Create ZIP');
  await toolPage.getButton('Go to Files').click();

  const zip = await JSZip.loadAsync((await filesPage.shareFile('PDFs.zip')).bytes);
  expect(Object.keys(zip.files)).toEqual(['A.pdf', 'B.pdf']);
  expect(await zip.file('B.pdf')!.async('nodebuffer')).toEqual(secondPdf.buffer);
});

test('Remove Metadata erases the author', async ({ toolPage }) => {
  await toolPage.openToolWith('Remove Metadata', [
    createPdfUpload('A', 1, { info: '/Author(Ada Lovelace)' }),
  ]);
  await toolPage.runTool('Remove Metadata');

  const { bytes } = await toolPage.shareResult();
  expect(readAllContent(bytes)).not.toContain('Lovelace');
  expect(await readPageTexts(bytes)).toEqual(['A 1']);
});

test('Reorder Pages moves pages by a step and to a typed position', async ({ toolPage }) => {
  await toolPage.openToolWith('Reorder Pages', [createPdfUpload('A', 4)]);
  await toolPage.getPageCell(1).click();
  await toolPage.getButton('Move later').click();
  await toolPage.getButton('Cancel selection').click();
  await toolPage.getPageCell(4).click();
  await toolPage.getButton('Move to…').click();
  await toolPage.getField('New position').fill('2');
  await toolPage.pressInDialog('Move');
  await toolPage.runTool('Reorder Pages');

  expect(await readPageTexts((await toolPage.shareResult()).bytes)).toEqual([
    'A 2',
    'A 4',
    'A 1',
    'A 3',
  ]);
});

test.describe('Compress', () => {
  test.beforeEach(async ({ page, toolPage }) => {
    await toolPage.openToolWith('Images to PDF', [
      await createPhotoUpload(page, 'scan.jpeg', 2000, 2800),
    ]);
    await toolPage.chooseOption('Original');
    await toolPage.runTool('Create PDF');
    await toolPage.useResultIn('Compress');
  });

  test('shows the sizes before and after', async ({ page, toolPage }) => {
    await toolPage.runTool('Compress');

    const { bytes } = await toolPage.shareResult();
    await expect(page.getByText('After').locator('..')).toContainText(
      `${Math.round(bytes.length / 1000)} KB`,
    );
    await expect(page.getByText(/^\d+% smaller$/)).toBeVisible();
  });

  test('reaches a target typed with a decimal comma', async ({ toolPage }) => {
    await toolPage.chooseOption('Target size');
    await toolPage.getField('Target size in MB').fill('0,3');
    await toolPage.runTool('Compress');

    const { bytes } = await toolPage.shareResult();
    expect(bytes.length).toBeLessThanOrEqual(300_000);
    expect(await readPageSizes(bytes)).toHaveLength(1);
  });

  test('says when the target cannot be reached', async ({ toolPage }) => {
    await toolPage.chooseOption('Target size');
    await toolPage.getField('Target size in MB').fill('0.001');
    await toolPage.runTool('Compress');

    await expect(toolPage.warnings.first()).toContainText("The target size couldn't be reached");
  });
});
