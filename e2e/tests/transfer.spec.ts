import type { Page } from '@playwright/test';

import de from '../../src/i18n/locales/de.json';
import { generateLibrary, sortById } from '../../test/support/generateLibrary';
import { buildNoteRecord } from '../../test/support/recordBuilders';
import { buildKeepJson, buildZip } from '../../test/support/transferHelpers';
import { expect, test } from '../fixtures';
import type { SettingsTabPage } from '../pages/SettingsTabPage';

async function pickInRow(
  settingsPage: SettingsTabPage,
  rowName: string,
  files: Record<string, Buffer | string>,
) {
  const uploads = Object.entries(files).map(([name, content]) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  }));
  await settingsPage.openTab('Settings');
  await settingsPage.pickFiles(settingsPage.getButton(rowName), uploads);
}

async function shareNewBackup(settingsPage: SettingsTabPage, password?: string) {
  await settingsPage.createBackup(password);
  return settingsPage.receiveSharedFile(settingsPage.getButton('Share', settingsPage.toast));
}

async function readStoredData(page: Page) {
  const data = await page.evaluate(async () => {
    const { storage } = globalThis.deckle;
    const { notes } = await storage.getNotes();
    return { notes, folders: await storage.getFolders(), settings: await storage.getSettings() };
  });
  return { ...data, notes: sortById(data.notes) };
}

test('backup, share, Clear all data and restore give back every field of 1,000 notes', async ({
  page,
  notesPage,
  settingsPage,
}) => {
  test.slow();
  const { notes, folders } = generateLibrary(1000);
  const activeCount = notes.filter((note) => note.deletedAt === null).length;
  await settingsPage.seedStorage({ notes, folders });
  await settingsPage.openTab('Settings');
  await settingsPage.getChoice('Editor font size', '18').click();
  const backup = await shareNewBackup(settingsPage);
  const { settings } = await readStoredData(page);
  await settingsPage.clearAllData();
  await expect(page.getByText('No notes yet')).toBeVisible();

  await pickInRow(settingsPage, 'Restore a backup', { [backup.name]: backup.bytes });
  await expect(settingsPage.dialog).toContainText(`${activeCount} notes will be added.`);
  await expect(settingsPage.dialog).toContainText('5 folders will be added.');
  await settingsPage.pressInDialog('Restore');

  await expect(settingsPage.toast).toContainText('Backup restored', { timeout: 60_000 });
  expect(await readStoredData(page)).toEqual({
    notes: sortById(notes),
    folders,
    settings: { ...settings, sharedBackupAt: settings.lastBackupAt },
  });
  await expect(settingsPage.getChoice('Editor font size', '18')).toBeChecked();
  await notesPage.openTab('Notes');
  await expect(notesPage.cards.first()).toBeVisible();
});

test('a backup with a password gives back notes and files, but only for that password', async ({
  page,
  settingsPage,
  filesPage,
}) => {
  await page.evaluate(() =>
    globalThis.deckle.storage.addFiles(async (createFile) => {
      const sink = await createFile({ name: 'Letter', kind: 'txt', source: 'noteExport' });
      await sink.write(new TextEncoder().encode('Dear'));
    }),
  );
  await settingsPage.seedStorage({ notes: [buildNoteRecord()] });
  const backup = await shareNewBackup(settingsPage, 'green meadow');
  await settingsPage.clearAllData();

  await pickInRow(settingsPage, 'Restore a backup', { [backup.name]: backup.bytes });
  await settingsPage.submitPassword('green meadows');
  await expect(settingsPage.dialog).toContainText('Incorrect password');
  await settingsPage.submitPassword('green meadow');
  await expect(settingsPage.dialog).toContainText('1 note will be added.');
  await settingsPage.pressInDialog('Restore');

  await expect(settingsPage.toast).toContainText('Backup restored');
  await filesPage.open();
  await expect(filesPage.rows).toContainText(['Letter.txt']);
  expect(backup.name).toMatch(/\.zip\.age$/);
});

test('a backup does not start without a password unless that is chosen', async ({
  settingsPage,
}) => {
  await settingsPage.openRow('Back up now');

  await settingsPage.pressInDialog('Back up');

  await expect(settingsPage.dialog).toContainText('Choose a password');
  await settingsPage.expectAccessible();
});

test('Notes mentions many notes until a backup of them is shared', async ({
  page,
  settingsPage,
}) => {
  await settingsPage.seedStorage({ notes: Array.from({ length: 12 }, () => buildNoteRecord()) });
  const reminder = page.getByRole('button', { name: "12 notes aren't in a shared backup." });
  await reminder.click();
  await expect(settingsPage.getButton('Back up now')).toBeInViewport();

  await shareNewBackup(settingsPage);

  await settingsPage.openTab('Notes');
  await expect(reminder).toBeHidden();
});

test('a backup is listed in Files, and Settings shows its time', async ({ page, settingsPage }) => {
  await page.clock.setFixedTime('2026-03-04T10:15:00Z');
  await settingsPage.openTab('Settings');
  await expect(page.getByText('No backup yet')).toBeVisible();

  await settingsPage.createBackup();

  await expect(page.getByText('Last backup: 4 Mar 2026, 10:15')).toBeVisible();
  await settingsPage.openTab('Files');
  await expect(page.getByText('Deckle backup 2026-03-04.zip')).toBeVisible();
});

test('Settings says whether a backup is only on the phone, gone or shared', async ({
  settingsPage,
  filesPage,
}) => {
  const row = settingsPage.getButton('Back up now');
  await settingsPage.createBackup();
  await expect(row).toContainText('It is only on this phone.');

  await filesPage.open();
  await filesPage.getButton('More options', filesPage.rows).click();
  await filesPage.pressInDialog('Delete');
  await filesPage.pressInDialog('Delete');
  await settingsPage.openTab('Settings');
  await expect(row).toContainText('is gone from this phone.');

  await shareNewBackup(settingsPage);
  await expect(row).toContainText('It was shared');
});

test('the toasts of Clear all data and of a restore are in the language that results', async ({
  page,
  settingsPage,
}) => {
  const backupButton = await settingsPage.prepareBackup();
  await page.evaluate(() => globalThis.deckle.storage.updateSettings({ language: 'de' }));
  await backupButton.click();
  const backup = await settingsPage.receiveSharedFile(
    settingsPage.getButton(de.transfer.backup.share),
  );

  await settingsPage.getButton(de.settings.clear.label).click();
  await settingsPage.pressInDialog(de.settings.clear.first.accept);
  await settingsPage.pressInDialog(de.settings.clear.second.accept);
  await expect(page.getByText('All data cleared')).toBeVisible();

  await pickInRow(settingsPage, 'Restore a backup', { [backup.name]: backup.bytes });
  await settingsPage.pressInDialog('Restore');
  await expect(page.getByText(de.transfer.restore.done)).toBeVisible();
});

test.describe('during an import', () => {
  let releaseWrites: () => Promise<void>;

  test.beforeEach(async ({ page, settingsPage }) => {
    const gate = await page.evaluateHandle(() => {
      const { storage } = globalThis.deckle;
      const { saveNotes } = storage;
      const { promise, resolve } = Promise.withResolvers<void>();
      storage.saveNotes = (notes) => promise.then(() => saveNotes(notes));
      return { resolve };
    });
    releaseWrites = () => gate.evaluate(({ resolve }) => resolve());
    await pickInRow(settingsPage, 'Import notes', { 'a.txt': 'One', 'b.txt': 'Two' });
    await expect(settingsPage.dialog).toContainText('Importing');
  });

  test('neither a tap outside nor the back action stops it', async ({ page, settingsPage }) => {
    await page.touchscreen.tap(10, 10);
    await page.keyboard.press('Escape');
    await releaseWrites();

    await expect(settingsPage.toast).toContainText('2 notes imported');
  });

  test('a kill is reported by the next launch', async ({ page, settingsPage }) => {
    await page.reload();

    await expect(settingsPage.dialog).toContainText("The last import didn't finish");
  });
});

test('restore keeps both versions of a note, and adds nothing the second time', async ({
  notesPage,
  settingsPage,
}) => {
  const note = buildNoteRecord({ title: 'Old' });
  await settingsPage.seedStorage({ notes: [note] });
  const files = { 'backup.zip': (await shareNewBackup(settingsPage)).bytes };
  await settingsPage.seedStorage({ notes: [{ ...note, title: 'New', pinned: true }] });

  await pickInRow(settingsPage, 'Restore a backup', files);
  await expect(settingsPage.dialog).toContainText('both versions will be kept');
  await settingsPage.pressInDialog('Restore');
  await expect(settingsPage.toast).toContainText('Backup restored');
  await pickInRow(settingsPage, 'Restore a backup', files);
  await expect(settingsPage.dialog).toContainText('Nothing to add');
  await settingsPage.pressInDialog('Close');

  await notesPage.openTab('Notes');
  await expect(notesPage.titles).toHaveText(['New', 'Old']);
});

test('restore names the cause when the ZIP is not a backup', async ({ settingsPage }) => {
  await pickInRow(settingsPage, 'Restore a backup', { 'photos.zip': await buildZip({ a: 'a' }) });

  await expect(settingsPage.dialog).toContainText("“photos.zip” isn't a Deckle backup.");
  await expect(settingsPage.dialog).toContainText('Nothing was changed.');
});

test('import takes several files at once and names the one that is not UTF-8', async ({
  notesPage,
  settingsPage,
}) => {
  await pickInRow(settingsPage, 'Import notes', {
    'Packing.TXT': '\ufeffSocks\r\nBoots\r\n',
    'recipe.md': '# Soup\n\n- Leeks',
    'page.html': '<title>Article</title><p>First paragraph</p>',
    'old.txt': Buffer.from('Café', 'latin1'),
  });

  await expect(settingsPage.dialog).toContainText('3 notes imported');
  await expect(settingsPage.dialog).toContainText('“old.txt” is not UTF-8 text.');
  await settingsPage.expectAccessible();
  await settingsPage.pressInDialog('Close');
  await notesPage.openTab('Notes');
  await expect(notesPage.getCard('Packing')).toContainText('Socks');
  await expect(notesPage.getCard('Soup')).toContainText('Leeks');
  await expect(notesPage.getCard('Article')).toContainText('First paragraph');
});

test('import takes a Google Keep export with its pins and labels', async ({
  notesPage,
  settingsPage,
}) => {
  const archive = await buildZip({
    'Takeout/Keep/a.json': buildKeepJson({ title: 'Newer', labels: [{ name: 'Home' }] }),
    'Takeout/Keep/b.json': buildKeepJson({
      title: 'Older',
      isPinned: true,
      userEditedTimestampUsec: 1_650_000_000_000_000,
    }),
  });

  await pickInRow(settingsPage, 'Import notes', { 'takeout.zip': archive });

  await expect(settingsPage.toast).toContainText('2 notes imported');
  await notesPage.openTab('Notes');
  await expect(notesPage.titles).toHaveText(['Older', 'Newer']);
  await notesPage.getOption('Home').click();
  await expect(notesPage.titles).toHaveText(['Newer']);
});
