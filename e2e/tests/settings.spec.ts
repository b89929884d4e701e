import { version } from '../../package.json';
import { buildFolderRecord, buildNoteRecord } from '../../test/support/recordBuilders';
import { expect, test } from '../fixtures';

test('settings survive a restart', async ({ settingsPage }) => {
  await settingsPage.openTab('Settings');
  await settingsPage.getSwitch('Word and character count').click();
  await settingsPage.getSwitch('Haptics').click();
  await settingsPage.getChoice('Editor font size', '18').click();
  await expect(settingsPage.getChoice('Editor font size', '18')).toBeChecked();

  await settingsPage.launch();
  await settingsPage.openTab('Settings');

  await expect(settingsPage.getSwitch('Word and character count')).not.toBeChecked();
  await expect(settingsPage.getSwitch('Haptics')).not.toBeChecked();
  await expect(settingsPage.getChoice('Editor font size', '18')).toBeChecked();
});

test('a switch returns to the stored value when its write fails', async ({
  page,
  settingsPage,
}) => {
  await page.evaluate(() => {
    globalThis.deckle.storage.updateSettings = () => Promise.reject(new Error('write failed'));
  });
  await settingsPage.openTab('Settings');

  await settingsPage.getSwitch('Haptics').click();

  await expect(settingsPage.toast).toContainText('Something went wrong');
  await expect(settingsPage.getSwitch('Haptics')).toBeChecked();
});

test('the theme overrides that of the system', async ({ page, settingsPage }) => {
  await settingsPage.openTab('Settings');

  await settingsPage.getChoice('Theme', 'Dark').click();

  const heading = page.getByRole('heading', { name: 'Settings' });
  await expect(heading).toHaveCSS('color', 'rgb(249, 250, 251)');
});

test('the language applies to dates at once', async ({ page, notesPage, settingsPage }) => {
  await notesPage.seedNotes([{ updatedAt: '2020-03-05T12:00:00.000Z' }]);
  await settingsPage.openRow('Language');

  await notesPage.getOption('Deutsch').click();

  await page.getByRole('tab').first().click();
  await expect(notesPage.cards).toContainText('5. März 2020');
});

test('Clear all data warns of backups twice, and can be cancelled', async ({
  notesPage,
  settingsPage,
}) => {
  await notesPage.seedNotes([{ title: 'Soup' }]);

  await settingsPage.openRow('Clear all data');
  await expect(settingsPage.dialog).toContainText(/Clear all data\?.*Backups in Files go too/);
  await settingsPage.pressInDialog('Continue');
  await expect(settingsPage.dialog).toContainText(/for good\?.*backups in Files go too/);
  await settingsPage.pressInDialog('Cancel');

  await notesPage.launch();
  await expect(notesPage.titles).toHaveText(['Soup']);
});

test('Clear all data returns every tab to its first-launch state', async ({
  page,
  notesPage,
  settingsPage,
}) => {
  await notesPage.seedStorage({
    notes: [buildNoteRecord(), buildNoteRecord({ deletedAt: new Date().toISOString() })],
    folders: [buildFolderRecord()],
    files: [{ name: 'List', kind: 'txt', bytes: new Uint8Array([65]) }],
  });
  await notesPage.getOption('Unfiled').click();
  await notesPage.searchField.fill('private');
  await settingsPage.openTab('Settings');
  await settingsPage.getChoice('Theme', 'Dark').click();

  await settingsPage.clearAllData();

  await expect(page.getByRole('heading', { name: 'No notes yet' })).toBeVisible();
  await expect(notesPage.searchField).toHaveValue('');
  await expect(page.getByRole('radio')).toHaveText(['All', 'Unfiled']);
  await expect(notesPage.getOption('All')).toBeChecked();
  await settingsPage.openTab('Files');
  await expect(page.getByRole('heading', { name: 'Exported files appear here' })).toBeVisible();
  await settingsPage.openTab('Settings');
  await expect(settingsPage.getChoice('Theme', 'System')).toBeChecked();
  await settingsPage.openRow('Recently deleted');
  await expect(page.getByRole('heading', { name: 'No deleted notes' })).toBeVisible();
});

test('About shows the version, the privacy statement and licence texts', async ({
  page,
  settingsPage,
}) => {
  await settingsPage.openRow('About / privacy');
  await expect(page.getByText(`Version ${version}`)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Works entirely offline' })).toBeVisible();

  await page.getByRole('button', { name: '@expo-google-fonts/inter' }).click();

  await expect(settingsPage.dialog).toContainText('SIL Open Font License');
});
