import { buildFolderRecord } from '../../test/support/recordBuilders';
import { expect, test } from '../fixtures';

const WORK = buildFolderRecord({ name: 'Work' });

test('acceptance 3: the oldest of three notes comes first when pinned', async ({ notesPage }) => {
  await notesPage.seedNotes([{ title: 'Newest' }, { title: 'Middle' }, { title: 'Oldest' }]);
  await expect(notesPage.titles).toHaveText(['Newest', 'Middle', 'Oldest']);

  await notesPage.getCard('Oldest').hover();
  await notesPage.page.mouse.down();
  await expect(notesPage.dialog).toBeVisible();
  await notesPage.page.mouse.up();
  await notesPage.pressInDialog('Pin');

  await expect(notesPage.titles).toHaveText(['Oldest', 'Newest', 'Middle']);
  await expect(notesPage.getCard('Oldest').getByRole('img', { name: 'Pinned' })).toBeVisible();
});

test('an unpinned note returns to its position by date', async ({ notesPage }) => {
  await notesPage.seedNotes([{ title: 'Newer' }, { title: 'Older', pinned: true }]);

  await notesPage.pressInMenu('Older', 'Unpin');

  await expect(notesPage.titles).toHaveText(['Newer', 'Older']);
  await expect(notesPage.getCard('Older')).toContainText('19 Jan 2020');
});

test('a note without a title shows its first line, or Untitled', async ({ notesPage }) => {
  await notesPage.seedNotes([
    { title: '', bodyText: '<b>First</b>\nSecond' },
    { title: '', bodyText: '', bodyHtml: '<hr>' },
  ]);

  await expect(notesPage.titles).toHaveText(['<b>First</b>', 'Untitled']);
});

test('the colour filter shows the note that was given that colour', async ({ notesPage }) => {
  await notesPage.seedNotes([{ title: 'Plain' }, { title: 'Urgent' }]);
  await notesPage.pressInMenu('Urgent', 'Colour');
  await notesPage.getOption('Red').click();

  await notesPage.getButton('Filter by colour').click();
  await notesPage.getOption('Red').click();

  await expect(notesPage.titles).toHaveText(['Urgent']);
  const stripe = notesPage.cards.getByRole('img', { name: 'Red' });
  await expect(stripe).toHaveCSS('background-color', 'rgb(239, 68, 68)');
});

test('a note moves to a folder that is made from the move sheet', async ({
  notesPage,
  settingsPage,
}) => {
  await notesPage.seedNotes([{ title: 'Lisbon' }, { title: 'Soup' }]);

  await notesPage.pressInMenu('Lisbon', 'Move to folder');
  await notesPage.pressInDialog('New folder');
  await settingsPage.submitFolderName('Travel');

  await notesPage.getOption('Travel').click();
  await expect(notesPage.titles).toHaveText(['Lisbon']);
  await notesPage.getOption('Unfiled').click();
  await expect(notesPage.titles).toHaveText(['Soup']);
});

test('a new note is listed in the folder in view, despite a search', async ({
  notesPage,
  editorPage,
}) => {
  await notesPage.seedNotes([{ title: 'Soup' }], [WORK]);
  await notesPage.getOption('Work').click();
  await notesPage.searchField.fill('soup');

  await editorPage.createNote({ title: 'Agenda' });

  await expect(notesPage.titles).toHaveText(['Agenda']);
  await expect(notesPage.getCard('Agenda')).toContainText('Work');
});

test('search ignores case and accents, and shows the match', async ({ notesPage }) => {
  const bodyText = `${'A line of text\n'.repeat(50)}Meet at the Café`;
  await notesPage.seedNotes([{ title: 'Soup' }, { title: 'Lisbon', bodyText }, { title: 'Cafes' }]);

  await notesPage.searchField.fill('CAFE');

  await expect(notesPage.titles).toHaveText(['Lisbon', 'Cafes']);
  await expect(notesPage.cards.getByText('Café', { exact: true })).toBeInViewport();
});

test('a search without results offers to show all notes', async ({ page, notesPage }) => {
  await notesPage.seedNotes([{ title: 'Soup' }]);
  await notesPage.searchField.fill('cake');
  await expect(page.getByRole('heading', { name: 'No matching notes' })).toBeVisible();

  await notesPage.getButton('Show all notes').click();

  await expect(notesPage.titles).toHaveText(['Soup']);
});

test('long results are rendered as they scroll into view', async ({ notesPage }) => {
  await notesPage.seedNotes(Array.from({ length: 80 }, (_, index) => ({ title: `Note ${index}` })));
  await notesPage.searchField.fill('note');

  await expect(async () => {
    await notesPage.cards.last().scrollIntoViewIfNeeded();
    expect(await notesPage.titles.last().textContent()).toBe('Note 79');
  }).toPass({ intervals: [100] });

  await expect(notesPage.getCard('Note 20')).toHaveCount(0);
});

test('a failed write is reported and leaves the list as it was', async ({ page, notesPage }) => {
  await notesPage.seedNotes([{ title: 'Soup' }]);
  await page.evaluate(() => {
    globalThis.deckle.storage.saveNote = () => Promise.reject(new Error('write failed'));
  });

  await notesPage.deleteNote('Soup');

  await expect(notesPage.toast).toContainText('Something went wrong');
  await expect(notesPage.titles).toHaveText(['Soup']);
});
