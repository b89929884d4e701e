import type { Page } from '@playwright/test';

import { expect, test } from '../fixtures';
import { createPdfUpload } from '../fixtures/toolFiles';

/** Hiding the tab stands in for leaving the app. */
function leaveAndReturn(page: Page) {
  return page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

async function lockApp(page: Page) {
  const refusal = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await leaveAndReturn(page);
  await refusal;
  await expect(page.getByRole('heading')).toHaveText('Deckle is locked');
}

async function unlockApp(page: Page) {
  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('button', { name: 'Unlock' }).click();
}

test.beforeEach(async ({ page, settingsPage }) => {
  await settingsPage.openTab('Settings');
  page.once('dialog', (dialog) => dialog.accept());
  await settingsPage.getSwitch('App lock').click();
  await expect(page.getByText('Immediately')).toBeVisible();
});

test('the lock hides an open note, takes no typing and keeps its text', async ({
  app,
  page,
  editorPage,
}) => {
  await app.openTab('Notes');
  await editorPage.openNewNote();
  await editorPage.typeText('Dear diary');

  await lockApp(page);
  await editorPage.typeText('xyz');
  await expect(page.getByRole('button')).toHaveText(['Unlock']);
  await unlockApp(page);

  await expect(editorPage.body).toHaveText('Dear diary');
});

test('a hardware keyboard cannot use the controls behind the lock', async ({
  app,
  page,
  editorPage,
}) => {
  await app.openTab('Notes');
  await editorPage.openNewNote();
  await editorPage.title.fill('Diary');
  await lockApp(page);

  await page.getByLabel('Title', { exact: true }).press('x');
  await page.getByLabel('Back', { exact: true }).press('Enter');
  await unlockApp(page);

  await expect(editorPage.title).toHaveValue('Diary');
});

test('a job finishes behind the lock', async ({ page, toolPage }) => {
  await toolPage.openToolWith('Remove Metadata', [createPdfUpload('Report', 1)]);
  const releaseOutputs = await toolPage.holdOutputs();
  await page.getByRole('button', { name: /^Remove metadata$/i }).click();
  await expect(toolPage.progressBar).toBeVisible();

  await lockApp(page);
  await releaseOutputs();
  await expect.poll(async () => (await toolPage.readStoredState()).recordNames).toHaveLength(1);
  await unlockApp(page);

  await expect(toolPage.resultCards).toHaveCount(1);
});

test('a trip to the picker does not lock', async ({ page, toolPage }) => {
  await toolPage.openTool('Remove Metadata');
  const pendingChooser = page.waitForEvent('filechooser');
  await toolPage.chooseButton.click();
  const chooser = await pendingChooser;

  await leaveAndReturn(page);
  await chooser.setFiles([createPdfUpload('Report', 1)]);

  await expect(toolPage.inputCards).toHaveCount(1);
});
