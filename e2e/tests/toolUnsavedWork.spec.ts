import { USER_PASSWORD } from '../../test/support/encryptedPdfs';
import { expect, test } from '../fixtures';
import { createPdfUpload, LOCKED_UPLOAD } from '../fixtures/toolFiles';

test('a locked file stays in Merge after a tap outside its prompt, and Merge waits', async ({
  page,
  toolPage,
}) => {
  await toolPage.openTool('Merge');
  await toolPage.chooseFiles([LOCKED_UPLOAD, createPdfUpload('A', 1), createPdfUpload('B', 1)]);
  await expect(toolPage.dialog).toBeVisible();

  await page.touchscreen.tap(10, 10);

  await expect(toolPage.inputCards).toHaveText([/^Statement\.pdfLocked/, /^A/, /^B/]);
  await expect(toolPage.getButton('Merge')).toBeDisabled();
  await toolPage.getButton('Enter password').click();
  await toolPage.submitPassword(USER_PASSWORD);
  await expect(toolPage.inputCards.first()).toContainText('3 pages');
  await expect(toolPage.getButton('Merge')).toBeEnabled();
});

test.describe('after a page has been moved', () => {
  test.beforeEach(async ({ toolPage }) => {
    await toolPage.openToolWith('Reorder Pages', [createPdfUpload('A', 3)]);
    await toolPage.getPageCell(1).click();
    await toolPage.getButton('Move later').click();
  });

  for (const buttonName of ['Back', 'Remove A.pdf']) {
    test(`${buttonName} asks before it drops the order`, async ({ toolPage }) => {
      await toolPage.getButton(buttonName).click();
      await expect(toolPage.dialog).toContainText('Discard your changes?');
      await toolPage.pressInDialog('Stay');

      await expect(toolPage.getPageCell(1)).toHaveAccessibleName(/position 2$/);
    });
  }

  test('Reset can be undone', async ({ toolPage }) => {
    await toolPage.getButton('Reset').click();
    await toolPage.getButton('Undo', toolPage.toast).click();

    await expect(toolPage.getPageCell(1)).toHaveAccessibleName(/position 2$/);
  });

  test('the next move takes only the page ticked since', async ({ toolPage }) => {
    await toolPage.getPageCell(3).click();
    await toolPage.getButton('Move to start').click();

    await expect(toolPage.getPageCell(1)).toHaveAccessibleName(/position 3$/);
  });
});

test('the reason why no page can be removed shows beside the button', async ({
  page,
  toolPage,
}) => {
  await toolPage.openToolWith('Remove Pages', [createPdfUpload('A', 30)]);
  await toolPage.getField('Pages to remove').fill('1-30');

  await toolPage.getPageCell(1).hover();
  await page.mouse.wheel(0, 2000);

  await expect(toolPage.getField('Pages to remove')).not.toBeInViewport();
  await expect(page.getByText('At least 1 page must stay').last()).toBeInViewport();
});

test('a page number and a typed name go with their input', async ({ toolPage }) => {
  await toolPage.openToolWith('Split', [createPdfUpload('A', 5)]);
  await toolPage.getField('Split after page').fill('4');
  await toolPage.getField('File name').fill('Halves');

  await toolPage.getButton('Remove A.pdf').click();
  await toolPage.pressInDialog('Discard');
  await toolPage.chooseFiles([createPdfUpload('B', 5)]);

  await expect(toolPage.getField('Split after page')).toHaveValue('1');
  await expect(toolPage.getField('File name')).toHaveValue(/^B/);
});
