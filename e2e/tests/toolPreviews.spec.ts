import { expect, test } from '../fixtures';
import { createPdfUpload, createPhotoUpload } from '../fixtures/toolFiles';

for (const [toolName, fieldLabel, text] of [
  ['Rotate', 'Pages', '2'],
  ['Watermark', 'Text', 'Draft'],
  ['Page Numbers', 'Start number', '42'],
  ['Header & Footer', 'Footer', 'Копия'],
] as const) {
  test(`the preview of ${toolName} follows ${fieldLabel}`, async ({ toolPage }) => {
    await toolPage.openToolWith(toolName, [createPdfUpload('A', 3)]);
    const initialPreview = await toolPage.readPreview();

    await toolPage.getField(fieldLabel).fill(text);

    await expect.poll(() => toolPage.readPreview()).not.toBe(initialPreview);
  });
}

test('Split shows a page on each side of the cut', async ({ page, toolPage }) => {
  await toolPage.openToolWith('Split', [createPdfUpload('A', 9)]);
  await toolPage.getButton('Increase: Split after page').click();

  const parts = page.getByRole('group').filter({ hasText: /(First|Second) file/ });
  await expect(parts).toHaveText(['First filePages 1–2', 'Second filePages 3–9']);
  await expect(parts.locator('img')).toHaveCount(2);
});

test('a 600-page file gets small thumbnails only near the rows in view', async ({
  page,
  toolPage,
}) => {
  await toolPage.openToolWith('Remove Pages', [createPdfUpload('A', 600)]);
  const firstThumbnail = toolPage.getPageCell(1).locator('img');
  expect(
    await firstThumbnail.evaluate((image: HTMLImageElement) => image.naturalHeight),
  ).toBeLessThan(200);

  await toolPage.getPageCell(1).hover();
  await page.mouse.wheel(0, 100_000);

  await expect(toolPage.getPageCell(600).locator('img')).toBeAttached();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(50);
});

test('60 photos, one of 48 megapixels, get small thumbnails only for the rows in view', async ({
  page,
  toolPage,
}) => {
  const conversions = await page.evaluateHandle(() => {
    const { imageConverter } = globalThis.deckle.device;
    const { convertToJpeg } = imageConverter;
    const uris: string[] = [];
    imageConverter.convertToJpeg = (uri, conversion) => {
      uris.push(uri);
      return convertToJpeg(uri, conversion);
    };
    return uris;
  });
  const largePhoto = await createPhotoUpload(page, 'large.png', 8000, 6000);
  const smallPhoto = await createPhotoUpload(page, 'small.jpeg', 200, 200);
  await toolPage.openToolWith('Images to PDF', [largePhoto, ...Array(59).fill(smallPhoto)]);

  await expect(toolPage.inputCards.nth(5).locator('img')).toBeAttached({ timeout: 60_000 });
  const firstThumbnail = toolPage.inputCards.first().locator('img');
  expect(await firstThumbnail.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBe(80);
  expect((await conversions.jsonValue()).length).toBeLessThan(10);
});

test('a photo gets its thumbnail once it is scrolled into view', async ({ page, toolPage }) => {
  const photo = await createPhotoUpload(page, 'photo.png', 200, 200);
  await toolPage.openToolWith('Images to PDF', Array(30).fill(photo));

  await toolPage.inputCards.nth(29).scrollIntoViewIfNeeded();

  await expect(toolPage.inputCards.nth(29).locator('img')).toBeAttached();
});
