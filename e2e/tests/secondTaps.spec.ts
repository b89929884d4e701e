import type { Locator } from '@playwright/test';

import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/components/controls/PressFilter';
import { expect, test } from '../fixtures';
import { createPdfUpload } from '../fixtures/toolFiles';

/** Taps `control`, and the same point again once `firstEffect` shows. The guard's timer waits. */
async function tapTwice(control: Locator, firstEffect: Locator) {
  const page = control.page();
  await control.tap({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  const timers = await page.evaluateHandle((timeoutMs) => {
    const originalSetTimeout = window.setTimeout;
    const heldCallbacks: (() => void)[] = [];
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs: number) =>
        delayMs === timeoutMs
          ? -heldCallbacks.push(callback)
          : originalSetTimeout(callback, delayMs),
    });
    return () => {
      window.setTimeout = originalSetTimeout;
      heldCallbacks.forEach((callback) => callback());
    };
  }, DOUBLE_TAP_TIMEOUT_MS);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await expect(firstEffect).toBeVisible();
  await page.touchscreen.tap(x + width / 2 + 6, y + height / 2 - 6);
  await timers.evaluate((releaseTimers) => releaseTimers());
}

test('a second tap does not remove the next row of Merge', async ({ page, toolPage }) => {
  await toolPage.openToolWith(
    'Merge',
    ['A', 'B', 'C'].map((label) => createPdfUpload(label, 1)),
  );

  await tapTwice(toolPage.getButton('Remove A.pdf'), page.getByText(/^2 PDFs/));

  await expect(toolPage.inputCards).toHaveCount(2);
});

test('a second tap does not skip the result of a job', async ({ toolPage }) => {
  await toolPage.openToolWith('PDFs to ZIP', [createPdfUpload('A', 1)]);

  await tapTwice(toolPage.page.getByRole('button').last(), toolPage.resultCards);

  await expect(toolPage.resultCards).toBeVisible();
});

test('a second tap does not open the note behind a dialog', async ({ notesPage }) => {
  await notesPage.seedNotes([...'ABCDEFG'].map((title) => ({ title })));
  await notesPage.pressInMenu('A', 'Delete');

  await tapTwice(notesPage.getButton('Delete', notesPage.dialog), notesPage.toast);

  await expect(notesPage.titles).toHaveText([...'BCDEFG']);
});

test('a second tap does not make another backup', async ({ settingsPage, filesPage }) => {
  await tapTwice(await settingsPage.prepareBackup(), settingsPage.toast);

  await filesPage.open();
  await expect(filesPage.rows).toHaveCount(1);
});

test('a second tap does not answer the next question', async ({ settingsPage }) => {
  await settingsPage.openRow('Clear all data');
  const eraseButton = settingsPage.getButton('Erase everything');

  await tapTwice(settingsPage.getButton('Continue'), eraseButton);

  await expect(eraseButton).toBeVisible();
});

test('each tap on a stepper counts', async ({ toolPage }) => {
  await toolPage.openToolWith('Split', [createPdfUpload('A', 5)]);

  await toolPage.page.getByRole('button', { name: /^Increase/ }).dblclick();

  await expect(toolPage.getField('Split after page')).toHaveValue('3');
});
