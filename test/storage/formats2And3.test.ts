// Both fixtures are frozen: every later version must open the first and find the second in it.
import { randomUUID } from 'node:crypto';

import { createStorage } from '../../src/storage/createStorage';
import type { Storage } from '../../src/storage/storage';
import type { MemoryFileSystem } from '../support/MemoryFileSystem';
import fixture from './fixtures/format2.json';
import expectedContents from './fixtures/format2Contents.json';
import { loadFixture } from './loadFixture';

const { chunks: expectedChunks, ...expectedOtherContents } = expectedContents;
const noteId = expectedContents.notes[0]!.id;

let storage: Storage;
let fileSystem: MemoryFileSystem;

/** Formats 2 and 3 have the same records. */
async function openFixture(formatVersion: string) {
  const stores = loadFixture({ ...fixture, records: { ...fixture.records, formatVersion } });
  fileSystem = stores.fileSystem;
  storage = createStorage({ ...stores, createId: randomUUID });
  await storage.open();
}

async function mapAsync<Item>(items: Iterable<Item>, mapItem: (item: Item) => Promise<unknown>) {
  return Promise.all(Array.from(items, mapItem));
}

const READERS: Record<keyof typeof expectedOtherContents, () => Promise<unknown>> = {
  settings: () => storage.getSettings(),
  folders: () => storage.getFolders(),
  notes: async () => (await storage.getNotes()).notes,
  firstNotes: () => storage.getFirstNotes(),
  versions: async () =>
    mapAsync(await storage.listNoteVersions(noteId), ({ id }) =>
      storage.getNoteVersion(noteId, id),
    ),
  files: async () =>
    (await storage.listFiles()).map((file) => ({
      ...file,
      content: fileSystem.getText(storage.getFileUri(file)),
    })),
  previews: async () =>
    mapAsync((await storage.getIndexProgress()).previewedFileIds, storage.getFilePreview),
  readingPositions: () => storage.listReadingPositions(),
  signatures: () => storage.listSignatures(),
  errorLog: () => storage.getErrorLog(),
};

beforeAll(() => jest.useFakeTimers({ now: new Date('2027-01-09T09:00:00.000Z') }));
afterAll(() => jest.useRealTimers());

describe.each(['2', '3'])('format %s', (formatVersion) => {
  beforeAll(() => openFixture(formatVersion));

  test.each(Object.entries(expectedOtherContents))('reads the %s', async (name, expected) => {
    expect(await READERS[name as keyof typeof READERS]()).toMatchObject(expected);
  });
});

test('the text of the files of format 2 is to be indexed again', async () => {
  await openFixture('2');

  expect((await storage.getIndexProgress()).textOffsets.size).toBe(0);
});

test('the indexed text of format 3 is kept', async () => {
  await openFixture('3');

  const chunks = await mapAsync(await storage.listChunkWords(), async (chunk) => ({
    ...chunk,
    text: await storage.getChunkText(chunk.id),
  }));

  expect(chunks).toMatchObject(expectedChunks);
});
