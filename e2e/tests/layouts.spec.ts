import { expect, test } from '../fixtures';
import { createPdfUpload } from '../fixtures/toolFiles';

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1024, height: 768 } });

  test('opening another note from the sidebar saves what was just typed', async ({
    editorPage,
    notesPage,
  }) => {
    await notesPage.seedNotes([{ title: 'Recipes' }]);
    await editorPage.openNewNote();
    await editorPage.typeText('Call the bank');

    await notesPage.titles.getByText('Recipes').click();

    await expect(editorPage.title).toHaveValue('Recipes');
    await expect(notesPage.titles).toHaveText(['Call the bank', 'Recipes']);
  });

  test("a tool's preview is beside its options", async ({ toolPage }) => {
    await toolPage.openToolWith('Watermark', [createPdfUpload('Letter', 1)]);

    const previewBox = (await toolPage.preview.boundingBox())!;
    const fieldBox = (await toolPage.getField('Text').boundingBox())!;

    expect(previewBox.x + previewBox.width).toBeLessThan(fieldBox.x);
  });
});

test('three notes show whole in phone landscape', async ({ page, notesPage }) => {
  await page.setViewportSize({ width: 844, height: 412 });

  await notesPage.seedNotes([{ title: 'One' }, { title: 'Two' }, { title: 'Three' }]);

  await expect(notesPage.cards.nth(2)).toBeInViewport({ ratio: 1 });
});

test('turning the phone keeps an enlarged preview open', async ({ page, toolPage }) => {
  await toolPage.openToolWith('Watermark', [createPdfUpload('Letter', 1)]);
  await toolPage.getButton('Enlarge the preview').click();

  await page.setViewportSize({ width: 844, height: 390 });

  const picture = toolPage.dialog.getByRole('img', { name: 'Preview of page 1' });
  await expect.poll(async () => (await picture.boundingBox())?.width).toBeGreaterThan(800);
});

test("the selection's bar replaces the tab bar", async ({ page, notesPage }) => {
  await notesPage.seedNotes([{ title: 'Recipes' }]);

  await notesPage.selectNotes(['Recipes']);
  await expect(page.getByRole('tablist')).toBeHidden();

  await notesPage.getButton('Cancel selection').click();
  await expect(page.getByRole('tablist')).toBeVisible();
});

test('a sheet follows the finger, and closes when it is let go', async ({ page, notesPage }) => {
  await notesPage.seedNotes([{ title: 'Recipes' }]);
  await notesPage.openMenu('Recipes');
  await notesPage.dialog.getByRole('heading').hover();
  const getTop = async () => (await notesPage.dialog.boundingBox())!.y;
  const startTop = await getTop();

  await page.mouse.down();
  await page.mouse.move(150, startTop + 230, { steps: 10 });
  await expect.poll(getTop).toBeGreaterThan(startTop + 150);

  await page.mouse.up();
  await expect(notesPage.dialog).toBeHidden();
});
