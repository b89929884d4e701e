// Both fixtures are frozen: every later version must open the first and find the second in it.
import { randomUUID } from 'node:crypto';

import { createStorage } from '../../src/storage/createStorage';
import fixture from './fixtures/format2.json';
import expectedContents from './fixtures/format2Contents.json';
import { loadFixture } from './loadFixture';

const { keyValueStore, fileSystem } = loadFixture(fixture);
const storage = createStorage({ keyValueStore, fileSystem, createId: randomUUID });
const noteId = expectedContents.notes[0]!.id;

async function mapAsync<Item>(items: Iterable<Item>, mapItem: (item: Item) => Promise<unknown>) {
  return Promise.all(Array.from(items, mapItem));
}

const READERS: Record<keyof typeof expectedContents, () => Promise<unknown>> = {
  settings: storage.getSettings,
  folders: storage.getFolders,
  notes: async () => (await storage.getNotes()).notes,
  firstNotes: storage.getFirstNotes,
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
  chunks: async () =>
    mapAsync(await storage.listChunkWords(), async (chunk) => ({
      ...chunk,
      text: await storage.getChunkText(chunk.id),
    })),
  readingPositions: storage.listReadingPositions,
  signatures: storage.listSignatures,
  errorLog: storage.getErrorLog,
};

beforeAll(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-09T09:00:00.000Z') });
  await storage.open();
});
afterAll(() => jest.useRealTimers());

test.each(Object.entries(expectedContents))('reads the %s', async (name, expected) => {
  expect(await READERS[name as keyof typeof READERS]()).toMatchObject(expected);
});
