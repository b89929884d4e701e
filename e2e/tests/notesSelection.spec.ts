import { buildFolderRecord } from '../../test/support/recordBuilders';
import { expect, test } from '../fixtures';

test.describe('with two of three notes selected', () => {
  test.beforeEach(async ({ notesPage }) => {
    const notes = [{ title: 'One' }, { title: 'Two' }, { title: 'Three' }];
    await notesPage.seedNotes(notes, [buildFolderRecord({ name: 'Work' })]);
    await notesPage.selectNotes(['One', 'Three']);
  });

  test('Move files both', async ({ notesPage }) => {
    await notesPage.getButton('Move').click();
    await notesPage.getOption('Work').click();
    await expect(notesPage.getButton('New note')).toBeVisible();

    await notesPage.getOption('Work').click();
    await expect(notesPage.titles).toHaveText(['One', 'Three']);
  });

  test('a tap on the active folder chip keeps the selection', async ({ page, notesPage }) => {
    await notesPage.getOption('All').click();

    await expect(page.getByRole('heading', { name: '2 selected' })).toBeVisible();
  });

  test('Colour gives both a stripe', async ({ page, notesPage }) => {
    await notesPage.getButton('Colour').click();
    await notesPage.getOption('Teal').click();

    const tealCards = notesPage.cards.filter({ has: page.getByRole('img', { name: 'Teal' }) });
    await expect(tealCards).toContainText(['One', 'Three']);
  });

  test('Delete removes both, and one Undo restores both', async ({ notesPage }) => {
    await notesPage.getButton('Delete').click();
    await notesPage.pressInDialog('Delete');
    await expect(notesPage.titles).toHaveText(['Two']);

    await notesPage.getButton('Undo', notesPage.toast).click();
    await expect(notesPage.titles).toHaveText(['One', 'Two', 'Three']);
  });

  test('notes that a search hides are never part of the selection', async ({ page, notesPage }) => {
    await notesPage.searchField.fill('two');
    await expect(page.getByRole('heading', { name: '0 selected' })).toBeVisible();

    await notesPage.getButton('Select all').click();
    await expect(page.getByRole('heading', { name: '1 selected' })).toBeVisible();
  });
});

test('Select all includes the search results below the screen', async ({ page, notesPage }) => {
  const matchingNotes = Array.from({ length: 30 }, () => ({ title: 'Soup' }));
  await notesPage.seedNotes([{ title: 'Bread' }, ...matchingNotes]);
  await notesPage.searchField.fill('soup');
  await notesPage.selectNotes([]);

  await notesPage.getButton('Select all').click();

  await expect(page.getByRole('heading', { name: '30 selected' })).toBeVisible();
});

test('input is blocked while a long batch is written', async ({ page, notesPage }) => {
  await notesPage.seedNotes(Array.from({ length: 25 }, () => ({})));
  const resumeWrites = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers<void>();
    globalThis.deckle.storage.saveNote = () => promise;
    return resolve;
  });
  await notesPage.selectNotes([]);
  await notesPage.getButton('Select all').click();

  await notesPage.getButton('Delete').click();
  await notesPage.pressInDialog('Delete');
  await expect(notesPage.dialog).toHaveText('Updating 25 notes…');

  await resumeWrites.evaluate((resolve) => resolve());
  await expect(page.getByRole('heading', { name: 'No notes yet' })).toBeVisible();
});

test('Select is hidden while a search finds nothing', async ({ page, notesPage }) => {
  await notesPage.seedNotes([{ title: 'One' }]);

  await notesPage.searchField.fill('zebra');

  await expect(page.getByText('No matching notes')).toBeVisible();
  await expect(notesPage.getButton('Select')).toBeHidden();
});
