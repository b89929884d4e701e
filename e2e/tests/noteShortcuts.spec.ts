import { buildFolderRecord } from '../../test/support/recordBuilders';
import { expect, test } from '../fixtures';

test('a search hit opens at its match, marked', async ({ notesPage, editorPage }) => {
  const bodyHtml = `${'<p>filler</p>'.repeat(100)}<p>Café</p>${'<p>filler</p>'.repeat(100)}`;
  await notesPage.seedNotes([{ title: 'Trip', bodyHtml, bodyText: 'filler\nCafé' }]);
  await notesPage.searchField.fill('cafe');
  await notesPage.openNote('Trip');

  await expect(editorPage.currentHighlight).toBeInViewport({ ratio: 1 });
  await expect(editorPage.body.getByText('Café')).toBeInViewport({ ratio: 1 });
});

test("a folder's notes export oldest first under its name", async ({ notesPage }) => {
  const folder = buildFolderRecord({ name: 'Diary' });
  const notes = ['2019', '2017', '2018'].map((title) => ({
    title,
    bodyHtml: '',
    folderId: folder.id,
    createdAt: `${title}-01-01T00:00:00.000Z`,
  }));
  await notesPage.seedNotes(notes, [folder]);
  for (const name of ['Select', 'Select all', 'Export']) await notesPage.getButton(name).click();
  await notesPage.getOption('Markdown').click();
  await notesPage.pressInDialog('Export');

  const file = await notesPage.receiveSharedFile(notesPage.getButton('Share', notesPage.toast));

  expect(file.name).toBe('Diary.md');
  expect(file.bytes.toString().match(/\d+/g)).toEqual(['2017', '2018', '2019']);
});

test('the empty list imports notes', async ({ notesPage }) => {
  const file = { name: 'Soup.txt', mimeType: 'text/plain', buffer: Buffer.from('leeks') };

  await notesPage.pickFiles(notesPage.getButton('Import notes'), [file]);

  await expect(notesPage.titles).toHaveText(['Soup']);
  await expect(notesPage.toast).toContainText('1 note imported');
});

test("the editor's labels change what they show", async ({ editorPage, notesPage }) => {
  await editorPage.openSeededNote({ colorIndex: 0, pinned: true });

  await editorPage.getButton('Pinned').click();
  await editorPage.getButton('Red').click();
  await notesPage.getOption('Green').click();

  await expect
    .poll(() => editorPage.getStoredNotes())
    .toMatchObject([{ colorIndex: 3, pinned: false }]);
});
