import { USER_PASSWORD } from '../../test/support/encryptedPdfs';
import { expect, test } from '../fixtures';
import { createPdfUpload, LOCKED_UPLOAD } from '../fixtures/toolFiles';

test('a chain of tools keeps a plain name, and its in-between files can be deleted', async ({
  page,
  toolPage,
}) => {
  await toolPage.openToolWith('Unlock', [LOCKED_UPLOAD]);
  await page.getByLabel('Password', { exact: true }).fill(USER_PASSWORD);
  await toolPage.runTool('Unlock');
  await toolPage.useResultIn('Rotate');
  await toolPage.runTool('Rotate');
  await toolPage.useResultIn('Page Numbers');
  await toolPage.runTool('Add numbers');

  await toolPage.getButton('Delete all 2').click();
  await expect(toolPage.dialog).toContainText('Statement unlocked.pdf');
  await toolPage.pressInDialog('Delete');

  await expect
    .poll(() => toolPage.readStoredState())
    .toEqual({
      recordNames: ['Statement numbered.pdf'],
      exportNames: ['Statement numbered.pdf'],
      temporaryFileCount: 0,
    });
});

test('the next tools are only those that apply to the result', async ({ toolPage }) => {
  await toolPage.openToolWith('Rotate', [createPdfUpload('Letter', 1)]);
  await toolPage.runTool('Rotate');

  await toolPage.getButton('Use in another tool').click();

  await expect(toolPage.getButton('Protect', toolPage.dialog)).toBeVisible();
  await expect(toolPage.dialog).not.toContainText(/Split|Unlock|Images to PDF/);
});

test('"Change and run again" keeps the input and the options', async ({ toolPage }) => {
  await toolPage.openToolWith('Split', [createPdfUpload('Letter', 4)]);
  await toolPage.getField('Split after page').fill('3');
  await toolPage.runTool('Split');

  await toolPage.getButton('Change and run again').click();

  await expect(toolPage.inputCards).toContainText('Letter.pdf');
  await expect(toolPage.getField('Split after page')).toHaveValue('3');
});

test('a tool has its last options after a restart', async ({ toolPage }) => {
  await toolPage.openToolWith('Watermark', [createPdfUpload('Letter', 1)]);
  await toolPage.getField('Text').fill('COPY');
  await toolPage.runTool('Add watermark');
  await toolPage.getButton('Go to Files').click();

  await toolPage.launch();
  await toolPage.openToolWith('Watermark', [createPdfUpload('Lease', 1)]);

  await expect(toolPage.getField('Text')).toHaveValue('COPY');
});

test('a preview pages and enlarges', async ({ toolPage }) => {
  await toolPage.openToolWith('Watermark', [createPdfUpload('Letter', 2)]);

  await toolPage.getButton('Next page').click();
  await toolPage.getButton('Enlarge the preview').click();

  await expect(toolPage.dialog.getByRole('img', { name: 'Preview of page 2' })).toBeVisible();
  await toolPage.expectAccessible();
});
