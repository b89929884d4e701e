import type { Page } from '@playwright/test';

import { buildFolderRecord } from '../../test/support/recordBuilders';
import { expect, test } from '../fixtures';

/** Makes `saveNote` reject, and returns a function that restores it. */
async function failNoteWrites(page: Page) {
  const original = await page.evaluateHandle(() => {
    const { storage } = globalThis.deckle;
    const { saveNote } = storage;
    storage.saveNote = () => Promise.reject(new Error('Simulated write failure'));
    return saveNote;
  });
  return () =>
    original.evaluate((saveNote) => void Object.assign(globalThis.deckle.storage, { saveNote }));
}

test('text typed in the same task as Back is stored', async ({ editorPage }) => {
  await editorPage.openNewNote();
  const backButton = await editorPage.getButton('Back').elementHandle();

  await editorPage.frame.evaluate((frame: HTMLIFrameElement, button) => {
    frame.contentDocument!.execCommand('insertText', false, 'abc');
    (button as HTMLElement).click();
  }, backButton);

  await expect(editorPage.frame).toHaveCount(0);
  expect(await editorPage.getStoredNotes()).toMatchObject([{ bodyText: 'abc' }]);
});

test('a note of only whitespace is discarded', async ({ editorPage }) => {
  await editorPage.createNote({ title: ' ', body: ' \n ' });

  await expect(editorPage.page.getByText('No notes yet')).toBeVisible();
  expect(await editorPage.getStoredNotes()).toEqual([]);
});

test('an emptied note leaves the list, and Undo brings back its text', async ({
  editorPage,
  notesPage,
}) => {
  await notesPage.seedNotes([{ title: '', bodyHtml: '<p>Diary</p>', bodyText: 'Diary' }]);
  await notesPage.openNote('Diary');
  await editorPage.selectText('Diary');
  await editorPage.pressKeys('Delete');
  await editorPage.closeEditor();
  await expect(editorPage.page.getByText('No notes yet')).toBeVisible();

  await notesPage.getButton('Undo', notesPage.toast).click();

  await expect(notesPage.titles).toHaveText(['Diary']);
});

test('a failed write keeps the text, shows a toast and is retried', async ({
  editorPage,
  page,
}) => {
  await editorPage.openNewNote();
  const restoreWrites = await failNoteWrites(page);
  await editorPage.typeText('kept');
  await expect(editorPage.toast).toContainText("This note couldn't be saved");
  await expect(page.getByText('Not saved')).toBeVisible();

  await restoreWrites();
  await editorPage.typeText('!');

  await editorPage.expectBodyHtml('<p>kept!</p>');
  await expect(page.getByText('Not saved')).toBeHidden();
});

test('leaving with unsaved text can be cancelled', async ({ editorPage, page }) => {
  await editorPage.openNewNote();
  const restoreWrites = await failNoteWrites(page);
  await editorPage.typeText('kept');
  await editorPage.goBack();
  await editorPage.pressInDialog('Keep editing');

  await restoreWrites();
  await editorPage.closeEditor();

  expect(await editorPage.getStoredNotes()).toMatchObject([{ bodyText: 'kept' }]);
});

test('discarding unsaved changes keeps the stored version', async ({ editorPage, page }) => {
  const note = await editorPage.openSeededNote({ title: 'Stored' });
  await failNoteWrites(page);
  await editorPage.title.fill('Unsaved');
  await editorPage.goBack();
  await editorPage.pressInDialog('Discard changes');

  await expect(editorPage.frame).toHaveCount(0);
  expect(await editorPage.getStoredNotes()).toEqual([note]);
});

test('colour, folder and pin chosen before the first word are stored with it', async ({
  editorPage,
  notesPage,
}) => {
  const folder = buildFolderRecord({ name: 'Work' });
  await editorPage.seedStorage({ folders: [folder] });
  await editorPage.openNewNote();
  await editorPage.chooseMenuItem('Colour');
  await notesPage.getOption('Green').click();
  await editorPage.chooseMenuItem('Move to folder');
  await notesPage.getOption('Work').click();
  await editorPage.chooseMenuItem('Pin');
  await editorPage.title.fill('Agenda');
  await editorPage.closeEditor();

  expect(await editorPage.getStoredNotes()).toMatchObject([
    { title: 'Agenda', colorIndex: 3, folderId: folder.id, pinned: true },
  ]);
});

test('a note deleted from the menu is restored with its last words', async ({
  editorPage,
  notesPage,
}) => {
  await editorPage.openNewNote();
  await editorPage.typeText('Last words');
  await editorPage.chooseMenuItem('Delete');
  await editorPage.pressInDialog('Delete');
  await expect(editorPage.page.getByText('No notes yet')).toBeVisible();

  await editorPage.getButton('Undo', editorPage.toast).click();

  await expect(notesPage.titles).toHaveText(['Last words']);
});
