// fixtures/format1.json is frozen: every later version must open it. Never edit it to fix a test.
import { randomUUID } from 'node:crypto';

import { createStorage } from '../../src/storage/createStorage';
import fixture from './fixtures/format1.json';
import { loadFixture } from './loadFixture';

const FOLDER_ID = '7b0c2f0e-5d0a-4c57-9a51-0c1f6f3f8a01';
const NOTE_ID = '1e9d6c1a-8b7e-4a3f-b0d2-5a4c3b2a1f02';

async function openFixture() {
  const { keyValueStore, fileSystem } = loadFixture(fixture);
  const storage = createStorage({ keyValueStore, fileSystem, createId: randomUUID });
  return { storage, fileSystem, launchReport: await storage.open() };
}

beforeAll(() => jest.useFakeTimers({ now: new Date('2026-03-05T00:00:00.000Z') }));
afterAll(() => jest.useRealTimers());

test('reads the settings', async () => {
  const { storage } = await openFixture();

  expect(await storage.getSettings()).toMatchObject({
    editorFontSize: 18,
    showCounts: false,
    haptics: false,
    theme: 'dark',
    language: 'de',
    lastBackupAt: '2026-03-01T18:00:00.000Z',
  });
});

test('reads the folders', async () => {
  const { storage } = await openFixture();

  expect(await storage.getFolders()).toMatchObject([
    { id: FOLDER_ID, name: 'Reisen', createdAt: '2026-01-05T08:00:00.000Z', sortOrder: 0 },
  ]);
});

test('reads the notes', async () => {
  const { storage } = await openFixture();

  expect((await storage.getNotes()).notes).toMatchObject([
    {
      id: NOTE_ID,
      title: 'Zürich 🧳',
      bodyHtml: '<p><b>Pack</b></p><ul><li>Passport</li></ul>',
      bodyText: 'Pack\nPassport',
      colorIndex: 3,
      folderId: FOLDER_ID,
      pinned: true,
      createdAt: '2026-01-05T08:01:00.000Z',
      updatedAt: '2026-02-10T12:30:00.000Z',
      deletedAt: null,
    },
    { bodyText: 'Old', folderId: null, deletedAt: '2026-03-03T09:00:00.000Z' },
  ]);
});

test('reads the files, including one whose rename was interrupted', async () => {
  const { storage, fileSystem } = await openFixture();

  const files = await storage.listFiles();

  expect(files).toMatchObject([
    {
      name: 'Zürich 100%.md',
      mimeType: 'text/markdown',
      sizeBytes: 10,
      kind: 'md',
      source: 'noteExport',
      sourceNoteId: NOTE_ID,
      createdAt: '2026-03-02T10:00:00.000Z',
    },
    { name: 'After.txt' },
  ]);
  expect(files.map((file) => fileSystem.getText(storage.getFileUri(file)))).toEqual([
    '- Passport',
    'Pack',
  ]);
});

test('rolls back the interrupted job', async () => {
  const { launchReport, fileSystem } = await openFixture();

  expect(launchReport.wasJobInterrupted).toBe(true);
  expect(fileSystem.listPaths('documents')).not.toContain('exports/Uncommitted.txt');
});
