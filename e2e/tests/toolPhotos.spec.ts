import { buildPng } from '../../test/support/buildImages';
import { drawPagePhoto } from '../../test/support/drawPagePhoto';
import { readPageSizes } from '../../test/support/readPdfSizes';
import { expect, test } from '../fixtures';
import { createPhotoUpload, loadPdfJs } from '../fixtures/toolFiles';
import type { ToolPage } from '../pages/ToolPage';

test.beforeAll(loadPdfJs);

async function createPdfAndReadRatios(toolPage: ToolPage) {
  await toolPage.chooseOption('Fit image');
  await toolPage.runTool('Create PDF');
  const pageSizes = await readPageSizes((await toolPage.shareResult()).bytes);
  return pageSizes.map(([width, height]) => width! / height!);
}

test('Scan crops a turned photo to its page', async ({ page, toolPage }) => {
  const buffer = Buffer.from(buildPng(drawPagePhoto({ degrees: 12 })));
  await toolPage.openToolWith('Images to PDF', [{ name: 'a.png', mimeType: 'image/png', buffer }]);

  await page.getByRole('switch', { name: 'Scan' }).click();
  await toolPage.getButton('Turn').click();

  await expect(page.getByText(/^A4 · High · about \d+ KB$/)).toBeVisible();
  expect(await createPdfAndReadRatios(toolPage)).toEqual([expect.closeTo(Math.SQRT2, 1)]);
});

test('dragging two corners crops a photo', async ({ page, toolPage }) => {
  await toolPage.openToolWith('Images to PDF', [await createPhotoUpload(page, 'a.png', 600, 600)]);
  await toolPage.getButton('Crop photo 1').click();
  const photoBox = (await page.getByRole('img', { name: 'a.png' }).boundingBox())!;
  await toolPage.expectAccessible();

  for (const y of [photoBox.y, photoBox.y + photoBox.height]) {
    await page.mouse.move(photoBox.x + photoBox.width, y);
    await page.mouse.down();
    await page.mouse.move(photoBox.x + photoBox.width / 2, y, { steps: 10 });
    await page.mouse.up();
  }
  await toolPage.getButton('Done').click();

  expect(await createPdfAndReadRatios(toolPage)).toEqual([expect.closeTo(0.5, 1)]);
});

test('a damaged photo is named before the job, even if it is out of sight', async ({
  page,
  toolPage,
}) => {
  const photo = await createPhotoUpload(page, 'good.jpeg', 200, 200);
  const damagedPhoto = { ...photo, name: 'cut.jpeg', buffer: photo.buffer.subarray(0, 2000) };
  await toolPage.openToolWith('Images to PDF', [...Array(7).fill(photo), damagedPhoto]);

  await expect(toolPage.errors).toContainText("cut.jpegThis photo isn't a readable image.");
  await toolPage.getButton('Remove').click();

  expect(await createPdfAndReadRatios(toolPage)).toHaveLength(7);
});
