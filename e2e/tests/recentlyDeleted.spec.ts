import { expect, test } from '../fixtures';

const DELETED_AT = new Date(Date.now() - 2.5 * 24 * 60 * 60 * 1000).toISOString();

test('Delete asks first, names the 7 days, and can be cancelled', async ({ notesPage }) => {
  await notesPage.seedNotes([{ title: 'Soup' }]);

  await notesPage.pressInMenu('Soup', 'Delete');
  await expect(notesPage.dialog).toContainText('for 7 days');
  await notesPage.pressInDialog('Cancel');

  await expect(notesPage.titles).toHaveText(['Soup']);
});

test('the Undo toast does not cover the action button', async ({ notesPage }) => {
  await notesPage.seedNotes([{ title: 'Soup' }]);

  await notesPage.deleteNote('Soup');

  const toastBox = (await notesPage.toast.boundingBox())!;
  const buttonBox = (await notesPage.getButton('New note').boundingBox())!;
  expect(toastBox.y + toastBox.height).toBeLessThan(buttonBox.y);
});

test.describe('with two deleted notes', () => {
  test.beforeEach(async ({ notesPage, settingsPage }) => {
    await notesPage.seedNotes([
      { title: 'Active' },
      { title: 'Parking', deletedAt: DELETED_AT },
      { title: 'Draft', deletedAt: DELETED_AT },
    ]);
    await settingsPage.openRow('Recently deleted');
    await expect(notesPage.cards).toContainText(['5 days left', '5 days left']);
  });

  test('Restore returns one to the list', async ({ notesPage }) => {
    await notesPage.pressInMenu('Parking', 'Restore');
    await expect(notesPage.titles).toHaveText(['Draft']);

    await notesPage.goBack();
    await notesPage.openTab('Notes');
    await expect(notesPage.titles).toHaveText(['Active', 'Parking']);
  });

  test('Restore all survives a restart', async ({ notesPage }) => {
    await notesPage.getButton('Restore all').click();
    await expect(notesPage.toast).toContainText('2 notes restored');

    await notesPage.launch();
    await expect(notesPage.titles).toHaveText(['Active', 'Parking', 'Draft']);
  });

  test('Erase now removes one from storage', async ({ notesPage, editorPage }) => {
    await notesPage.pressInMenu('Parking', 'Erase now');
    await notesPage.pressInDialog('Erase');

    await expect(notesPage.titles).toHaveText(['Draft']);
    expect(await editorPage.getStoredNotes()).toHaveLength(2);
  });

  test('Erase all leaves only the active note', async ({ page, notesPage, editorPage }) => {
    await notesPage.getButton('Erase all').click();
    await notesPage.pressInDialog('Erase');

    await expect(page.getByRole('heading', { name: 'No deleted notes' })).toBeVisible();
    expect(await editorPage.getStoredNotes()).toMatchObject([{ title: 'Active' }]);
  });
});
