import { buildFolderRecord } from '../../test/support/recordBuilders';
import { expect, test } from '../fixtures';

const WORK = buildFolderRecord({ name: 'Work' });

test.beforeEach(async ({ notesPage, settingsPage }) => {
  const notes = ['Agenda', 'Budget'].map((title) => ({ title, folderId: WORK.id }));
  await notesPage.seedNotes(notes, [WORK]);
  await notesPage.getOption('Work').click();
  await settingsPage.openRow('Folders');
});

test('acceptance 5: the notes of a deleted folder appear under Unfiled', async ({
  notesPage,
  settingsPage,
}) => {
  await settingsPage.pressInFolderMenu('Work', 'Delete');
  await settingsPage.pressInDialog('Delete');
  await settingsPage.goBack();
  await settingsPage.openTab('Notes');

  await expect(notesPage.getOption('Work')).toHaveCount(0);
  await expect(notesPage.titles).toHaveCount(2);
  await notesPage.getOption('Unfiled').click();
  await expect(notesPage.getOption('Unfiled')).toBeChecked();
  await expect(notesPage.titles).toHaveText(['Agenda', 'Budget']);
});

test('a new folder is listed last, with its note count', async ({ settingsPage }) => {
  await settingsPage.getButton('New folder').click();
  await settingsPage.submitFolderName('Archive');

  await expect(settingsPage.folderRows).toHaveText([/Work.*2 notes/, /Archive.*0 notes/]);
});

test('a renamed folder keeps its notes', async ({ notesPage, settingsPage }) => {
  await settingsPage.pressInFolderMenu('Work', 'Rename');
  await settingsPage.submitFolderName('Office');
  await settingsPage.goBack();
  await settingsPage.openTab('Notes');

  await expect(notesPage.getOption('Office')).toBeChecked();
  await expect(notesPage.titles).toHaveText(['Agenda', 'Budget']);
});

test('an invalid name is refused with its reason, and stays in the field', async ({
  settingsPage,
}) => {
  await settingsPage.getButton('New folder').click();

  for (const [name, reason] of [
    [' ', 'Enter a name'],
    ['WORK', 'already exists'],
    ['x'.repeat(41), 'up to 40 characters'],
  ] as const) {
    await settingsPage.submitFolderName(name);
    await expect(settingsPage.dialog.getByRole('alert')).toContainText(reason);
    await expect(settingsPage.dialog.getByRole('textbox')).toHaveValue(name);
  }
});

test('a name that looks like a message template is shown as typed', async ({ settingsPage }) => {
  const name = '$t(common.back) {{name}} $&';
  await settingsPage.getButton('New folder').click();
  await settingsPage.submitFolderName(name);

  await settingsPage.pressInFolderMenu(name, 'Delete');

  await expect(settingsPage.dialog.getByRole('heading')).toHaveText(`Delete “${name}”?`);
});

test('a folder cannot take the name of a built-in chip', async ({ settingsPage }) => {
  await settingsPage.getButton('New folder').click();
  await settingsPage.submitFolderName('unfiled');

  await expect(settingsPage.dialog.getByRole('alert')).toContainText(
    '“Unfiled” is already a filter',
  );
});

test('a long name stays inside the Move sheet', async ({ notesPage }) => {
  const name = 'W'.repeat(40);
  await notesPage.seedStorage({ folders: [buildFolderRecord({ name })] });

  await notesPage.pressInMenu('Agenda', 'Move to folder');

  await expect(notesPage.dialog.getByText(name)).toBeInViewport({ ratio: 1 });
});
