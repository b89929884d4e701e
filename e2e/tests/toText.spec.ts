import { formatStream } from '../../test/support/buildPdf';
import { expect, test } from '../fixtures';
import { createPdfUpload } from '../fixtures/toolFiles';

test('PDF to Text saves the text of every page', async ({ toolPage }) => {
  await toolPage.openToolWith('PDF to Text', [createPdfUpload('Letter', 2)]);

  await toolPage.runTool('Save text');

  const { name, bytes } = await toolPage.shareResult();
  expect([name, new TextDecoder().decode(bytes)]).toEqual(['Letter.txt', 'Letter 1\n\nLetter 2\n']);
});

test('the text opens as a new note', async ({ editorPage, toolPage }) => {
  await toolPage.openToolWith('PDF to Text', [createPdfUpload('Letter', 2)]);
  await toolPage.runTool('Save text');

  await toolPage.getButton('Open as a new note').click();

  await expect(editorPage.body).toContainText('Letter 2');
});

test('a PDF without text is refused, and leaves no file', async ({ toolPage }) => {
  const scan = createPdfUpload('Scan', 1, {
    objects: { content1: formatStream('0 0 99 99 re f') },
  });
  await toolPage.openToolWith('PDF to Text', [scan]);

  await toolPage.getButton('Save text').click();

  await expect(toolPage.errors).toContainText('This PDF has no text');
  expect((await toolPage.readStoredState()).exportNames).toEqual([]);
});
