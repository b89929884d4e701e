import { expect, test } from '../fixtures';
import { createPdfUpload } from '../fixtures/toolFiles';

for (const [toolName, fieldLabel, text] of [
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

test('Rotate shows only the ticked pages turned', async ({ toolPage }) => {
  await toolPage.openToolWith('Rotate', [createPdfUpload('A', 2)]);
  async function isLandscape(pageNumber: number) {
    const box = (await toolPage.getPageCell(pageNumber).locator('img').boundingBox())!;
    return box.width > box.height;
  }
  expect(await isLandscape(1)).toBe(true);

  await toolPage.getPageCell(2).click();

  await expect.poll(() => Promise.all([1, 2].map(isLandscape))).toEqual([false, true]);
});
