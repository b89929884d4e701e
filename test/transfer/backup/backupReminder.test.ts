import {
  countFilesToBackUp,
  countNotesToBackUp,
  isReminderDismissed,
} from '../../../src/transfer/backup/backupReminder';
import { MemoryStorage } from '../../support/MemoryStorage';
import { addOutputFile, buildNoteRecord } from '../../support/recordBuilders';

function formatDaysAgo(dayCount: number): string {
  return new Date(Date.now() - dayCount * 86_400_000).toISOString();
}

function buildNotes(count: number, ageInDays: number, bodyText = 'Body') {
  return Array.from({ length: count }, () =>
    buildNoteRecord({ bodyText, updatedAt: formatDaysAgo(ageInDays) }),
  );
}

const LONG_TEXT = 'word '.repeat(5000);

test.each([
  ['a few notes', buildNotes(9, 1), null, 0],
  ['many notes and no backup', buildNotes(10, 1), null, 10],
  ['many notes that a backup holds', buildNotes(10, 3), 2, 0],
  ['many notes changed since a backup', [...buildNotes(10, 1), ...buildNotes(5, 3)], 2, 10],
  ['a long note and a recent backup', buildNotes(1, 1, LONG_TEXT), 2, 0],
  ['a long note and an old backup', buildNotes(1, 1, LONG_TEXT), 20, 1],
])('counts the notes to back up with %s', (_name, notes, backupAgeInDays, expectedCount) => {
  const sharedBackupAt = backupAgeInDays === null ? null : formatDaysAgo(backupAgeInDays);
  expect(countNotesToBackUp(notes, { sharedBackupAt, recentImports: null })).toBe(expectedCount);
});

test('counts old notes that were imported after the backup', () => {
  const recentImports = { lastImportAt: formatDaysAgo(1), noteCount: 12 };
  const settings = { sharedBackupAt: formatDaysAgo(2), recentImports };
  expect(countNotesToBackUp(buildNotes(20, 900), settings)).toBe(12);
});

test('counts files, but not earlier backups', async () => {
  const storage = new MemoryStorage();
  for (let index = 0; index < 10; index++) await addOutputFile(storage, {});
  await addOutputFile(storage, { source: 'backup' });

  expect(countFilesToBackUp(await storage.listFiles(), null)).toBe(10);
});

test('a dismissal lasts 30 days', () => {
  expect([29, 31].map((days) => isReminderDismissed(formatDaysAgo(days)))).toEqual([true, false]);
});
