import { expect, test } from '../fixtures';

const OLD_HTML = '<p>Meet <b>Ana</b> at ten</p>';
const NEW_HTML = '<p>Meet <b>Ana</b> at two</p>';
const VERSION_NAME = '2 Jan 2020, 9:30, Removed: ten, Added: two';

test.beforeEach(async ({ editorPage }) => {
  const updatedAt = '2020-01-02T09:30:00.000Z';
  const bodyText = 'Meet Ana at ten';
  await editorPage.openSeededNote({ title: 'Plan', bodyHtml: OLD_HTML, bodyText, updatedAt });
  await editorPage.selectText('ten');
  await editorPage.typeText('two');
  await editorPage.chooseMenuItem('Version history');
});

test('restoring a version keeps the replaced text as a version and as an undo step', async ({
  editorPage,
}) => {
  await editorPage.pressInDialog(VERSION_NAME);
  await expect(editorPage.getButton('Restore')).toBeVisible();
  await editorPage.expectAccessible();
  await editorPage.pressInDialog('Restore');
  await editorPage.expectBodyHtml(OLD_HTML);

  await editorPage.chooseMenuItem('Version history');
  await expect(editorPage.dialog.getByLabel('Removed: two, Added: ten')).toBeVisible();
  await editorPage.expectAccessible();
  await editorPage.pressInDialog('Close');
  await editorPage.getButton('Undo').click();
  await editorPage.expectBodyHtml(NEW_HTML);
});

test('a version is copied to a new note, which opens from the toast', async ({ editorPage }) => {
  await editorPage.pressInDialog(VERSION_NAME);
  await editorPage.pressInDialog('Copy to a new note');
  await editorPage.getButton('Open', editorPage.toast).click();

  await expect(editorPage.title).toHaveValue('Plan (copy)');
  const notes = await editorPage.getStoredNotes();
  expect(Object.fromEntries(notes.map(({ title, bodyHtml }) => [title, bodyHtml]))).toEqual({
    Plan: NEW_HTML,
    'Plan (copy)': OLD_HTML,
  });
});

test('clearing the history asks first and leaves the note', async ({ editorPage }) => {
  await editorPage.pressInDialog('Clear history');
  await expect(editorPage.dialog).toContainText('1 earlier version is erased');
  await editorPage.pressInDialog('Erase');

  await expect(editorPage.dialog).toContainText('No earlier versions');
  expect(await editorPage.getStoredNotes()).toMatchObject([{ bodyHtml: NEW_HTML }]);
});
