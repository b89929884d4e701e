import { buildLabeledPdf } from '../../test/support/buildLabeledPdf';
import { toBytes } from '../../test/support/buildPdf';
import { readEncryptedPdf } from '../../test/support/encryptedPdfs';
import { expect, test } from '../fixtures';

test.beforeEach(async ({ filesPage }) => {
  await filesPage.seedStorage({
    files: [
      {
        name: 'Scan 10',
        kind: 'pdf',
        bytes: buildLabeledPdf({ pageText: 'Plumber', pageCount: 3 }),
      },
      { name: 'Scan 9', kind: 'pdf', bytes: buildLabeledPdf({ pageText: 'Roofer', pageCount: 1 }) },
      { name: 'Statement', kind: 'pdf', bytes: readEncryptedPdf('r6-aes-256-linearized') },
      { name: 'Broken', kind: 'pdf', bytes: toBytes('not a PDF') },
      { name: 'Errands', kind: 'txt', bytes: toBytes('Buy milk\nCall the plumber') },
    ],
  });
  await filesPage.open();
});

test('only a readable PDF gets a thumbnail and a page count', async ({ filesPage }) => {
  await expect(filesPage.getRow('Scan 10.pdf')).toContainText('3 pages');

  await expect(filesPage.getRow('Statement.pdf')).toContainText('Locked');
  await expect(filesPage.rows.filter({ has: filesPage.page.locator('img') })).toContainText([
    'Scan 9.pdf',
    'Scan 10.pdf',
  ]);
  await expect(filesPage.rows.locator('img')).toHaveCount(2);
});

test('search finds words inside PDFs and text files, and quotes the line', async ({
  filesPage,
}) => {
  await filesPage.searchField.fill('PLUMBER');

  await expect(filesPage.rows).toHaveText([
    /Errands\.txt.*Call the plumber$/s,
    /^Scan 10\.pdf.*Plumber 1/s,
  ]);
  await expect(filesPage.getButton('Clear all')).toBeHidden();
  await filesPage.expectAccessible();
});

test.describe('with more results than fit above a keyboard', () => {
  const REPORT_NUMBERS = [1, 2, 3, 4, 5];

  test.beforeEach(async ({ filesPage }) => {
    const files = ['Rent', 'Wages'].flatMap((word) =>
      REPORT_NUMBERS.map((number) => ({
        name: `Report ${word[0]}${number}`,
        kind: 'pdf' as const,
        bytes: buildLabeledPdf({ pageText: `${word} ${number}`, pageCount: 1 }),
      })),
    );
    await filesPage.seedStorage({ files });
    await filesPage.open();
    await filesPage.searchField.fill('rent');
    await expect(filesPage.rows.locator('img')).toHaveCount(REPORT_NUMBERS.length);
  });

  test('every row follows a new query', async ({ filesPage }) => {
    await filesPage.searchField.fill('wages');

    await expect(filesPage.rows).toHaveText(
      REPORT_NUMBERS.toReversed().map(
        (number) => new RegExp(`^Report W${number}.*Wages ${number}`, 's'),
      ),
    );
  });

  test('every row gets the thumbnail of its new file', async ({ page, filesPage }) => {
    await filesPage.searchField.fill('wages');
    await expect(filesPage.rows.last()).toContainText('Wages 1');
    await expect(filesPage.rows.locator('img')).toHaveCount(REPORT_NUMBERS.length);

    const expectedUris = await page.evaluate(async () => {
      const { storage } = globalThis.deckle;
      const files = (await storage.listFiles()).filter(({ name }) => name.startsWith('Report W'));
      const previews = await Promise.all(files.map(({ id }) => storage.getFilePreview(id)));
      return previews.map((preview) => preview!.thumbnailUri);
    });
    const shownUris = await filesPage.rows
      .locator('img')
      .evaluateAll((images) => images.map((image) => image.getAttribute('src')));
    expect(shownUris).toEqual(expectedUris);
  });
});

test('a PDF that was found by a word opens at that word', async ({ filesPage, viewerPage }) => {
  await filesPage.searchField.fill('plumber');

  await filesPage.openFile('Scan 10.pdf');

  await expect(viewerPage.page.getByRole('heading', { name: '1 of 3' })).toBeVisible();
  await expect(viewerPage.dialog).toBeHidden();
});

test('From Files searches inside PDFs too', async ({ toolPage }) => {
  await toolPage.openTool('Merge');
  await toolPage.getButton('From Files').click();

  await toolPage.dialog.getByRole('searchbox').fill('roofer');

  await expect(toolPage.dialog.getByRole('checkbox')).toHaveText([/^Scan 9\.pdf.*Roofer 1/s]);
});

test('sorting by name orders numbers by their value', async ({ page, filesPage }) => {
  await filesPage.getButton('Sort by').click();
  await page.getByRole('radio', { name: /^Name/ }).click();

  await expect(filesPage.rows).toHaveText([
    /^Broken/,
    /^Errands/,
    /^Scan 9/,
    /^Scan 10/,
    /^Statement/,
  ]);
});

test('Share hands over each selected file', async ({ page, filesPage }) => {
  const names: string[] = [];
  page.on('download', (download) => names.push(download.suggestedFilename()));
  await filesPage.selectFiles(['Errands.txt', 'Scan 9.pdf']);

  await filesPage.getButton('Share').click();

  await expect.poll(() => [...names].sort()).toEqual(['Errands.txt', 'Scan 9.pdf']);
});

test('a backup is restored from its menu', async ({ filesPage, notesPage, settingsPage }) => {
  await notesPage.seedNotes([{ title: 'Diary' }]);
  await settingsPage.createBackup();
  await expect(settingsPage.toast).toBeVisible();
  await notesPage.openTab('Notes');
  await notesPage.deleteNote('Diary');
  await filesPage.open();

  await filesPage.getButton('More options', filesPage.rows.first()).click();
  await filesPage.pressInDialog('Restore this backup');
  await filesPage.pressInDialog('Restore');

  await notesPage.openTab('Notes');
  await expect(notesPage.titles).toHaveText(['Diary']);
});
