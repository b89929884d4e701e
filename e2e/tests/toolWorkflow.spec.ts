import { USER_PASSWORD } from '../../test/support/encryptedPdfs';
import { readAllContent, readPageTexts } from '../../test/support/readPdf';
import { expect, test } from '../fixtures';
import {
  createPdfUpload,
  createPhotoUpload,
  loadPdfJs,
  LOCKED_UPLOAD,
} from '../fixtures/toolFiles';

test.beforeAll(loadPdfJs);

test('From Files offers only PDFs, and the chosen file survives the job', async ({ toolPage }) => {
  const bytes = new Uint8Array(createPdfUpload('A', 1).buffer);
  await toolPage.seedStorage({
    files: [
      { name: 'Lease', kind: 'pdf', bytes },
      { name: 'List', kind: 'txt', bytes },
    ],
  });
  await toolPage.openTool('Rotate');
  await toolPage.getButton('From Files').click();
  const fileRows = toolPage.dialog.getByRole('button', { name: /Lease|List/ });
  await expect(fileRows).toHaveText([/Lease\.pdf/]);

  await fileRows.click();
  await toolPage.runTool('Rotate');

  const { exportNames } = await toolPage.readStoredState();
  expect(exportNames.sort()).toEqual(['Lease rotated.pdf', 'Lease.pdf', 'List.txt']);
});

test('a cover note, a statement and photos become one numbered PDF without metadata', async ({
  page,
  editorPage,
  toolPage,
}) => {
  test.slow();
  await test.step('export a cover note as PDF', async () => {
    await editorPage.openNewNote();
    await editorPage.typeText('My documents are attached');
    await editorPage.title.fill('Cover');
    await editorPage.chooseMenuItem('Export');
    await editorPage.pressInDialog('Export');
    await expect(editorPage.toast).toContainText('Cover.pdf');
    await editorPage.getButton('Dismiss').click();
    await editorPage.closeEditor();
  });

  await test.step('unlock a statement', async () => {
    await toolPage.openToolWith('Unlock', [LOCKED_UPLOAD]);
    await toolPage.getField('Password').fill(USER_PASSWORD);
    await toolPage.runTool('Unlock');
    await toolPage.goBack();
  });

  await test.step('turn three photos into a PDF', async () => {
    const photo = await createPhotoUpload(page, 'receipt.jpeg', 300, 400);
    await toolPage.openToolWith('Images to PDF', [photo, photo, photo]);
    await toolPage.runTool('Create PDF');
    await toolPage.goBack();
  });

  await test.step('merge, number the pages and remove the metadata', async () => {
    await toolPage.openTool('Merge');
    await toolPage.addFromFiles(['Cover.pdf', 'Statement unlocked.pdf', 'Photos.pdf']);
    await toolPage.runTool('Merge');
    await toolPage.useResultIn('Page Numbers');
    await toolPage.chooseOption('n / total');
    await toolPage.runTool('Add numbers');
    await toolPage.useResultIn('Remove Metadata');
    await toolPage.getField('File name').fill('Application');
    await toolPage.runTool('Remove Metadata');
  });

  const { name, bytes } = await toolPage.shareResult();
  const pageTexts = await readPageTexts(bytes);
  expect(name).toBe('Application.pdf');
  expect(pageTexts[0]).toContain('My documents are attached');
  expect(pageTexts[1]).toMatch(/Page 1.* 2 \/ 7$/);
  expect(pageTexts.slice(4)).toEqual(['5 / 7', '6 / 7', '7 / 7']);
  expect(readAllContent(bytes)).not.toMatch(/\/(Producer|Creator|Author)\b/);
});
