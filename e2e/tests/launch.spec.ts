import { buildNoteRecord } from '../../test/support/recordBuilders';
import { expect, test } from '../fixtures';

// The `app` fixture fails any test that makes a request to another host.
test('acceptance 1: a fresh install shows the empty states and makes no request', async ({
  page,
  app,
}) => {
  await expect(page.getByRole('tab')).toHaveText(['Notes', 'PDF Tools', 'Files', 'Settings']);
  await expect(page.getByRole('heading', { name: 'No notes yet' })).toBeVisible();

  await app.openTab('PDF Tools');
  await expect(page.getByRole('heading', { name: 'PDF Tools' })).toBeVisible();

  await app.openTab('Files');
  await expect(page.getByRole('heading', { name: 'Exported files appear here' })).toBeVisible();

  await app.openTab('Settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('the launch after a job was killed says so', async ({ page, app }) => {
  await page.evaluate(
    () =>
      new Promise<void>((resolve) => {
        void globalThis.deckle.storage.addFiles(async (createFile) => {
          await createFile({ name: 'Merged', kind: 'pdf', source: 'merge' });
          resolve();
          await new Promise(() => {});
        });
      }),
  );

  await app.launch();

  await expect(app.toast).toContainText('Deckle was closed before your last job finished.');
});

test('a render error shows a screen that recovers with the notes intact', async ({ page, app }) => {
  await app.seedStorage({ notes: [buildNoteRecord({ title: 'Diary' })] });
  await page.evaluate(() => {
    globalThis.deckle.device.EditorHost = () => {
      throw new Error('EditorHost failed to render');
    };
  });

  await app.getButton('New note').click();
  await expect(page.getByRole('heading', { name: 'This screen stopped working' })).toBeVisible();
  await app.getButton('Try again').click();

  await expect(page.getByText('Diary')).toBeVisible();
});
