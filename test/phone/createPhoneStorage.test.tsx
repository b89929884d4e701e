import '../support/native/installNativeModules';

import { createPhoneStorage } from '../../src/phone/createPhoneStorage';
import { phoneFileSystem } from '../../src/phone/phoneFileSystem';
import type { Storage } from '../../src/storage/storage';
import { testStorageContract } from '../storage/storageContract';
import { fakePhone, IS_IOS } from '../support/native/fakePhone';
import { addOutputFile, buildNoteRecord } from '../support/recordBuilders';

let storage: Storage;

beforeEach(() => {
  storage = createPhoneStorage();
});

describe('contract', () => {
  testStorageContract(() => ({ storage, fileSystem: phoneFileSystem }));
});

test('loads 300 notes of 10 KB', async () => {
  for (let index = 0; index < 300; index++) {
    await storage.saveNote(buildNoteRecord({ bodyText: 'x'.repeat(10_000) }));
  }

  expect((await storage.getNotes()).notes).toHaveLength(300);
});

test('loads the other notes when one row is unreadable', async () => {
  const note = buildNoteRecord();
  await storage.saveNote(note);
  fakePhone.asyncStorageRows.set('note:oversized', 'x'.repeat(3_000_000));

  expect(await storage.getNotes()).toEqual({ notes: [note], unreadableCount: 1 });
});

test('lists and opens a file after the container has moved', async () => {
  const file = await addOutputFile(storage, {}, 'content');

  fakePhone.moveContainer();

  expect(await storage.listFiles()).toEqual([file]);
  expect(await phoneFileSystem.openSource(storage.getFileUri(file))).toMatchObject({ size: 7 });
});

test('excludes a re-created exports directory from iCloud, on iOS only', async () => {
  await addOutputFile(storage);
  await storage.clearFiles();

  await addOutputFile(storage);

  expect(fakePhone.backupExcludedPaths.has(fakePhone.getPath('documents', 'exports'))).toBe(IS_IOS);
});

test("open deletes the libraries' copies and keeps other cache files", async () => {
  for (const name of ['ImageManipulator', 'ImagePicker', 'Print'])
    fakePhone.writeCacheFile(name, '.tmp', '');
  if (IS_IOS) fakePhone.writeFile(fakePhone.getPath('temporary', 'app-Inbox', 'a.pdf'), '');
  fakePhone.writeFile(fakePhone.getPath('cache', 'ExponentAsset-1.ttf'), '');

  await storage.open();

  expect(fakePhone.listFileNames()).toEqual(['ExponentAsset-1.ttf']);
});

test('writes and reads a large file in chunks', async () => {
  const content = Buffer.alloc(9_000_001, 'abcdefg');
  const file = await addOutputFile(storage, {}, content);

  const source = await phoneFileSystem.openSource(storage.getFileUri(file));
  const bytes = await source.read(5, content.length);

  expect(content.subarray(5).equals(bytes)).toBe(true);
  expect(fakePhone.unreleasedObjects.size).toBe(0);
});

describe('on a full disk', () => {
  test('saving a note names the cause', async () => {
    fakePhone.isDiskFull = true;

    await expect(storage.saveNote(buildNoteRecord())).rejects.toMatchObject({ code: 'diskFull' });
  });

  test('a failed save of a shortened note keeps the stored version', async () => {
    const note = buildNoteRecord({ bodyText: 'x'.repeat(2000) });
    await storage.saveNote(note);
    fakePhone.isDiskFull = true;

    await expect(storage.saveNote({ ...note, bodyText: 'x' })).rejects.toThrow();

    expect((await storage.getNotes()).notes).toEqual([note]);
  });

  test('a job names the cause and leaves no file or open handle', async () => {
    const job = storage.addFiles(async (createFile) => {
      for (const name of ['Part 1', 'Part 2']) {
        await (await createFile({ name, kind: 'pdf', source: 'split' })).write(new Uint8Array(8));
        fakePhone.isDiskFull = true;
      }
    });

    await expect(job).rejects.toMatchObject({ code: 'diskFull' });
    expect(fakePhone.listFileNames()).toEqual([]);
    expect(fakePhone.unreleasedObjects.size).toBe(0);
  });
});
