import type { Page } from '@playwright/test';

import { expect, test } from '../fixtures';

function saveScreenshot(page: Page, name: string) {
  return page.screenshot({ path: `docs/screenshots/${name}.png` });
}

test.beforeEach(async ({ page, notesPage }) => {
  await page.goto('/?sample');
  await expect(notesPage.cards.first()).toBeVisible();
});

test('notes list', async ({ page }) => {
  await saveScreenshot(page, 'notes');
});

test('editor', async ({ page, notesPage, editorPage }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await notesPage.openNote('Flat application');
  await expect(editorPage.body.getByRole('listitem').first()).toBeVisible();
  await editorPage.body.evaluate(() => document.fonts.ready);
  await saveScreenshot(page, 'editor');
});

test('tools grid', async ({ page, app }) => {
  await app.openTab('PDF Tools');
  await expect(app.getButton('Merge')).toBeVisible();
  await saveScreenshot(page, 'tools');
});

test('redact', async ({ page, filesPage, toolPage }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await filesPage.open();
  await filesPage.chooseMenuItem('Bank statement.pdf', 'Use in another tool');
  await filesPage.pressInDialog('Redact');
  await toolPage.getField('Word or number to black out').fill('Salary');
  await expect(page.getByRole('checkbox', { name: 'Salary' }).first()).toBeVisible();
  await saveScreenshot(page, 'redact');
});
