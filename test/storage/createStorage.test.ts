import { randomUUID } from 'node:crypto';

import { createStorage } from '../../src/storage/createStorage';
import type { Storage } from '../../src/storage/storage';
import { MemoryFileSystem } from '../support/MemoryFileSystem';
import { MemoryKeyValueStore } from '../support/MemoryKeyValueStore';
import { addOutputFile, buildNoteRecord } from '../support/recordBuilders';

let keyValueStore: MemoryKeyValueStore;
let fileSystem: MemoryFileSystem;
let storage: Storage;

function createProcessStorage(): Storage {
  return createStorage({ keyValueStore, fileSystem, createId: randomUUID });
}

async function restartProcess(): Promise<void> {
  storage = createProcessStorage();
  await storage.open();
}

beforeEach(async () => {
  keyValueStore = new MemoryKeyValueStore();
  fileSystem = new MemoryFileSystem();
  await restartProcess();
});

describe('notes', () => {
  test('a save is one write, however many notes exist', async () => {
    for (let index = 0; index < 50; index++) await storage.saveNote(buildNoteRecord());
    const beforeWrite = jest.fn();
    keyValueStore.beforeWrite = beforeWrite;

    await storage.saveNote(buildNoteRecord({ id: 'a' }));

    expect(beforeWrite.mock.calls).toEqual([['note:a']]);
  });

  test.each([
    ['truncated JSON', '{"id":"damaged","tit'],
    ['a wrong type', '[]'],
    ['an invalid date', JSON.stringify(buildNoteRecord({ id: 'damaged', updatedAt: 'never' }))],
    ['an id that differs from its key', JSON.stringify(buildNoteRecord({ id: 'intact' }))],
    ['a row over 2 MB', 'x'.repeat(3_000_000)],
  ])('a record with %s is counted and left untouched', async (_description, value) => {
    const note = buildNoteRecord({ id: 'intact' });
    await storage.saveNote(note);
    keyValueStore.values.set('note:damaged', value);

    await restartProcess();

    expect(await storage.getNotes()).toEqual({ notes: [note], unreadableCount: 1 });
    expect(keyValueStore.values.get('note:damaged')).toBe(value);
  });

  test('a note that could not be read back is not written', async () => {
    await expect(storage.saveNote(buildNoteRecord({ id: 'a', colorIndex: 10 }))).rejects.toThrow();

    expect(keyValueStore.values.has('note:a')).toBe(false);
  });

  test('a note past its retention is erased from the store', async () => {
    await storage.saveNote(buildNoteRecord({ id: 'a', deletedAt: '2020-01-01T00:00:00.000Z' }));

    await storage.getNotes();

    expect(keyValueStore.values.has('note:a')).toBe(false);
  });

  test('a failure to list keys is not taken for an empty store', async () => {
    jest.spyOn(keyValueStore, 'getAllKeys').mockRejectedValue(new Error('database is locked'));

    await expect(createProcessStorage().getNotes()).rejects.toThrow('database is locked');
  });

  test('a further listing reads nothing from the store', async () => {
    await storage.saveNote(buildNoteRecord({ id: 'a' }));
    await restartProcess();
    await storage.getNotes();
    await storage.saveNote(buildNoteRecord({ id: 'b' }));
    const getAllKeys = jest.spyOn(keyValueStore, 'getAllKeys');
    const multiGet = jest.spyOn(keyValueStore, 'multiGet');

    const { notes } = await storage.getNotes();

    expect(notes.map(({ id }) => id)).toEqual(['a', 'b']);
    expect([...getAllKeys.mock.calls, ...multiGet.mock.calls]).toEqual([]);
  });

  test('a listing after a batch that failed halfway has the part that was written', async () => {
    await storage.saveNote(buildNoteRecord({ id: 'a', title: 'old' }));
    keyValueStore.beforeWrite = (key) => {
      if (key === 'note:c') throw new Error('disk is full');
    };
    const batch = ['a', 'b', 'c'].map((id) => buildNoteRecord({ id, title: 'new' }));

    await expect(storage.saveNotes(batch)).rejects.toThrow('disk is full');

    expect((await storage.getNotes()).notes).toEqual(batch.slice(0, 2));
  });
});

describe('settings', () => {
  test('a missing or invalid setting takes its default', async () => {
    keyValueStore.values.set('settings', '{"haptics":false,"editorFontSize":99}');

    expect(await storage.getSettings()).toMatchObject({
      haptics: false,
      editorFontSize: 16,
      showCounts: true,
    });
  });

  test('a read error does not reset the other settings', async () => {
    await storage.updateSettings({ haptics: false });
    jest.spyOn(keyValueStore, 'getItem').mockRejectedValueOnce(new Error('database is locked'));

    await expect(storage.updateSettings({ theme: 'dark' })).rejects.toThrow('database is locked');

    expect(await storage.getSettings()).toMatchObject({ haptics: false });
  });
});

describe('files', () => {
  test('a disk that fills during the second output leaves neither output', async () => {
    fileSystem.capacityBytes = 150;

    const job = storage.addFiles(async (createFile) => {
      for (const name of ['Part 1', 'Part 2']) {
        const sink = await createFile({ name, kind: 'pdf', source: 'split' });
        await sink.write(new Uint8Array(100));
      }
    });

    await expect(job).rejects.toMatchObject({ code: 'diskFull' });
    expect([...fileSystem.listPaths('documents'), ...fileSystem.listPaths('cache')]).toEqual([]);
    expect([...keyValueStore.values.keys()]).toEqual(['formatVersion']);
    expect(fileSystem.openWriterCount).toBe(0);
  });

  test('a file whose record is unreadable is neither deleted nor overwritten', async () => {
    const file = await addOutputFile(storage, { name: 'Report' }, 'original');
    keyValueStore.values.set(`file:${file.id}`, '{');

    await restartProcess();
    await addOutputFile(storage, { name: 'Report' }, 'newer');

    expect(fileSystem.getText(storage.getFileUri(file))).toBe('original');
  });

  test('a failure to list the exports directory prunes no record', async () => {
    const file = await addOutputFile(storage);
    jest.spyOn(fileSystem, 'listDirectory').mockRejectedValueOnce(new Error('I/O error'));

    await expect(storage.listFiles()).rejects.toThrow('I/O error');

    expect(await storage.listFiles()).toEqual([file]);
  });
});

describe('open', () => {
  test('reports a job that the previous process did not finish, once', async () => {
    await new Promise<void>((onStarted) => {
      void storage.addFiles(() => new Promise(() => onStarted()));
    });

    expect(await createProcessStorage().open()).toEqual({ wasJobInterrupted: true });
    expect(await createProcessStorage().open()).toEqual({ wasJobInterrupted: false });
  });

  test('does not report jobs that finished or failed', async () => {
    await Promise.allSettled([
      addOutputFile(storage),
      storage.addFiles(() => Promise.reject(new Error('cancelled'))),
    ]);

    expect(await createProcessStorage().open()).toEqual({ wasJobInterrupted: false });
  });

  test('succeeds although the cache cannot be cleared', async () => {
    jest.spyOn(fileSystem, 'clearCache').mockRejectedValue(new Error('I/O error'));

    expect(await storage.open()).toEqual({ wasJobInterrupted: false });
  });

  test('leaves data in a newer format untouched', async () => {
    keyValueStore.values.set('formatVersion', '99');
    keyValueStore.values.set('journal:a', '{"id":"a","files":[]}');
    fileSystem.putFile('cache', 'staging/a', 'content');
    const beforeWrite = jest.fn();
    keyValueStore.beforeWrite = beforeWrite;
    fileSystem.beforeWrite = beforeWrite;

    await expect(createProcessStorage().open()).rejects.toMatchObject({ code: 'newerFormat' });

    expect(beforeWrite).not.toHaveBeenCalled();
  });
});
