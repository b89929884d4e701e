import type { FileSystem } from '../../src/device/fileSystem';
import { DEFAULT_SETTINGS, type OutputFile } from '../../src/records/records';
import type { OutputDraft, Storage } from '../../src/storage/storage';
import { addOutputFile, buildFolderRecord, buildNoteRecord } from '../support/recordBuilders';

interface ContractSubject {
  storage: Storage;
  fileSystem: FileSystem;
}

const DAY_MS = 24 * 60 * 60 * 1000;
const PART_DRAFT: OutputDraft = { name: 'Part', kind: 'pdf', source: 'split' };
const SIGNATURE = {
  id: 'signature',
  createdAt: '2026-03-01T09:00:00.000Z',
  strokes: [[{ x: 0.25, y: 0.5 }]],
  strokeWidth: 0.01,
  aspectRatio: 3,
};
const FIRST_LAUNCH_STATE = {
  listing: { notes: [], unreadableCount: 0 },
  folders: [],
  files: [],
  settings: {
    ...DEFAULT_SETTINGS,
    editorFontSize: 16,
    showCounts: true,
    haptics: true,
    theme: 'system',
    language: 'system',
  },
};

/** Declares the tests that every `Storage` must pass. `createSubject` returns an empty one. */
export function testStorageContract(
  createSubject: () => ContractSubject | Promise<ContractSubject>,
) {
  let storage: Storage;
  let fileSystem: FileSystem;

  async function readNotes() {
    return (await storage.getNotes()).notes;
  }

  async function readState() {
    return {
      listing: await storage.getNotes(),
      folders: await storage.getFolders(),
      files: await storage.listFiles(),
      settings: await storage.getSettings(),
    };
  }

  async function readContent(file: OutputFile) {
    const source = await fileSystem.openSource(storage.getFileUri(file));
    return Buffer.from(await source.read(0, source.size)).toString();
  }

  function listExportNames() {
    return fileSystem.listDirectory(fileSystem.resolveUri('documents', 'exports'));
  }

  async function createCacheFile() {
    const uri = fileSystem.resolveUri('cache', 'picked/copy');
    await (await fileSystem.createWriter(uri)).close();
    return uri;
  }

  beforeEach(async () => {
    ({ storage, fileSystem } = await createSubject());
    await storage.open();
  });

  test('starts empty, with the default settings', async () => {
    expect(await readState()).toEqual(FIRST_LAUNCH_STATE);
  });

  test('open deletes files left in the cache', async () => {
    const uri = await createCacheFile();

    await storage.open();

    await expect(fileSystem.openSource(uri)).rejects.toMatchObject({ code: 'fileMissing' });
  });

  test('clearAllData returns to the first-launch state', async () => {
    await storage.saveFolder(buildFolderRecord());
    await storage.saveNote(buildNoteRecord());
    await storage.updateSettings({ haptics: false });
    await addOutputFile(storage);

    await storage.clearAllData();

    expect(await readState()).toEqual(FIRST_LAUNCH_STATE);
    expect(await listExportNames()).toEqual([]);
  });

  test('lists signatures newest first', async () => {
    const newerSignature = { ...SIGNATURE, id: 'newer', createdAt: '2026-03-02T09:00:00.000Z' };
    await storage.saveSignature(SIGNATURE);
    await storage.saveSignature(newerSignature);

    expect(await storage.listSignatures()).toEqual([newerSignature, SIGNATURE]);
  });

  test('clearAllData deletes signatures', async () => {
    await storage.saveSignature(SIGNATURE);

    await storage.clearAllData();

    expect(await storage.listSignatures()).toEqual([]);
  });

  test('clearAllData deletes files left in the cache', async () => {
    const uri = await createCacheFile();

    await storage.clearAllData();

    await expect(fileSystem.openSource(uri)).rejects.toMatchObject({ code: 'fileMissing' });
  });

  test('concurrent changes to different settings are both kept', async () => {
    await Promise.all([
      storage.updateSettings({ editorFontSize: 18 }),
      storage.updateSettings({ haptics: false }),
    ]);

    expect(await storage.getSettings()).toMatchObject({ editorFontSize: 18, haptics: false });
  });

  describe('notes', () => {
    test('returns a saved note unchanged', async () => {
      const note = buildNoteRecord({
        title: '"<script>" \u0000 😀 \ud83d',
        colorIndex: 9,
        pinned: true,
      });

      await storage.saveNote(note);

      expect(await readNotes()).toEqual([note]);
    });

    test('keeps the last of overlapping saves', async () => {
      const versions = ['a', 'ab', 'abc'].map((title) => buildNoteRecord({ id: 'same', title }));

      await Promise.all(versions.map((note) => storage.saveNote(note)));

      expect(await readNotes()).toEqual([versions[2]]);
    });

    test('deletes only the given note', async () => {
      await storage.saveNote(buildNoteRecord({ id: 'a' }));
      await storage.saveNote(buildNoteRecord({ id: 'ab' }));

      await storage.deleteNote('a');

      expect(await readNotes()).toMatchObject([{ id: 'ab' }]);
    });

    test('rejects a note over 1.5 MB of UTF-8 and keeps its stored version', async () => {
      const note = buildNoteRecord({ bodyText: '你'.repeat(499_000) });
      await storage.saveNote(note);

      const save = storage.saveNote({ ...note, bodyText: '你'.repeat(500_000) });

      await expect(save).rejects.toMatchObject({ code: 'noteTooLarge' });
      expect(await readNotes()).toEqual([note]);
    });

    test.each([
      [6.9, 1],
      [7.1, 0],
    ])('%d days after deletion, %d note remains', async (ageDays, expectedCount) => {
      const deletedAt = new Date(Date.now() - ageDays * DAY_MS).toISOString();
      await storage.saveNote(buildNoteRecord({ deletedAt }));

      expect(await readNotes()).toHaveLength(expectedCount);
    });
  });

  describe('folders', () => {
    test('are listed by sortOrder, with trimmed names', async () => {
      await storage.saveFolder(buildFolderRecord({ name: ' A ', sortOrder: 10 }));
      await storage.saveFolder(buildFolderRecord({ name: 'B', sortOrder: 2 }));

      expect(await storage.getFolders()).toMatchObject([{ name: 'B' }, { name: 'A' }]);
    });

    test.each([
      ['  ', 'folderNameEmpty'],
      ['x'.repeat(41), 'folderNameTooLong'],
      [' CAFE\u0301', 'folderNameInUse'],
    ])('reject the name %j with %s', async (name, code) => {
      await storage.saveFolder(buildFolderRecord({ name: 'Caf\u00e9' }));

      await expect(storage.saveFolder(buildFolderRecord({ name }))).rejects.toMatchObject({ code });
    });

    test.each(['WORK', '😀'.repeat(40)])('can be renamed from Work to %s', async (name) => {
      const folder = buildFolderRecord({ name: 'Work' });
      await storage.saveFolder(folder);

      await storage.saveFolder({ ...folder, name });

      expect(await storage.getFolders()).toEqual([{ ...folder, name }]);
    });

    test('stay unique when one name is saved twice concurrently', async () => {
      await Promise.allSettled([
        storage.saveFolder(buildFolderRecord()),
        storage.saveFolder(buildFolderRecord()),
      ]);

      expect(await storage.getFolders()).toHaveLength(1);
    });

    test('leave their notes unfiled when deleted', async () => {
      const folder = buildFolderRecord();
      const note = buildNoteRecord({ folderId: folder.id });
      await storage.saveFolder(folder);
      await storage.saveNote(note);

      await storage.deleteFolder(folder.id);

      expect(await readNotes()).toEqual([{ ...note, folderId: null }]);
    });
  });

  describe('files', () => {
    test('records an output with its size, type and relative path', async () => {
      await addOutputFile(
        storage,
        { name: 'List', kind: 'md', source: 'noteExport', sourceNoteId: 'n1' },
        '- é',
      );

      expect(await storage.listFiles()).toEqual([
        {
          id: expect.any(String),
          name: 'List.md',
          path: 'exports/List.md',
          mimeType: 'text/markdown',
          sizeBytes: 4,
          kind: 'md',
          source: 'noteExport',
          sourceNoteId: 'n1',
          createdAt: expect.any(String),
        },
      ]);
    });

    test.each(['a (2)', '你好', '100% #1', '[draft]', 'a%20b', 'Résumé', '한글', '{a} ^`+&'])(
      'writes, lists and reads a file named %s',
      async (name) => {
        const file = await addOutputFile(storage, { name }, name);

        expect(await storage.listFiles()).toMatchObject([{ name: `${name}.pdf` }]);
        expect(await readContent(file)).toBe(name);
      },
    );

    test.each(['???', '..', ''])('exports the name %j under a default name', async (name) => {
      await addOutputFile(storage, { name });

      expect(await listExportNames()).toEqual(['Untitled.pdf']);
    });

    test('overwrites nothing when concurrent jobs use one name', async () => {
      const files = await Promise.all([
        addOutputFile(storage, { name: 'report' }, 'first'),
        addOutputFile(storage, { name: 'Report' }, 'second'),
      ]);

      expect(files.map((file) => file.name)).toEqual(['report.pdf', 'Report (2).pdf']);
      expect(await Promise.all(files.map(readContent))).toEqual(['first', 'second']);
    });

    test('lists the newest first', async () => {
      const olderFile = await addOutputFile(storage, { name: 'A' });
      await new Promise((resolve) => setTimeout(resolve, 5));
      const newerFile = await addOutputFile(storage, { name: 'B' });

      expect(await storage.listFiles()).toEqual([newerFile, olderFile]);
    });

    test('lists the outputs of one job in the order of their numbers', async () => {
      await storage.addFiles(async (createFile) => {
        for (const name of ['Page 2', 'Page 10']) await createFile({ ...PART_DRAFT, name });
      });

      const names = (await storage.listFiles()).map((file) => file.name);
      expect(names).toEqual(['Page 2.pdf', 'Page 10.pdf']);
    });

    test('lets the producer reuse its buffer', async () => {
      const buffer = new Uint8Array(2);

      const [file] = await storage.addFiles(async (createFile) => {
        const sink = await createFile(PART_DRAFT);
        await sink.write(buffer.fill(0x61));
        await sink.write(buffer.fill(0x62).subarray(1));
      });

      expect(await readContent(file!)).toBe('aab');
    });

    test('serves reads during a job, without its unfinished outputs', async () => {
      let listedFiles: OutputFile[] | undefined;

      await storage.addFiles(async (createFile) => {
        await createFile(PART_DRAFT);
        listedFiles = await storage.listFiles();
      });

      expect(listedFiles).toEqual([]);
    });

    test('keeps nothing of a job whose producer rejects', async () => {
      const job = storage.addFiles(async (createFile) => {
        await (await createFile(PART_DRAFT)).write(new Uint8Array(8));
        throw new Error('cancelled');
      });

      await expect(job).rejects.toThrow('cancelled');
      expect(await storage.listFiles()).toEqual([]);
      expect(await listExportNames()).toEqual([]);
      expect(await fileSystem.listDirectory(fileSystem.resolveUri('cache', 'staging'))).toEqual([]);
    });

    test('prunes a record whose file is missing', async () => {
      const file = await addOutputFile(storage);

      await fileSystem.deleteEntry(storage.getFileUri(file));

      expect(await storage.listFiles()).toEqual([]);
    });

    test.each([
      ['Final?.pdf', 'Final.pdf'],
      ['other', 'other (2).pdf'],
      ['DRAFT', 'DRAFT.pdf'],
      ['Draft', 'Draft.pdf'],
    ])('renames Draft to %s as %s', async (typedName, expectedName) => {
      await addOutputFile(storage, { name: 'Other' });
      const file = await addOutputFile(storage, { name: 'Draft' }, 'draft');

      const renamedFile = await storage.renameFile(file.id, typedName);

      expect(renamedFile).toEqual({ ...file, name: expectedName, path: `exports/${expectedName}` });
      expect(await storage.listFiles()).toContainEqual(renamedFile);
      expect(await readContent(renamedFile)).toBe('draft');
    });

    test('rejects renaming an unknown file', async () => {
      await expect(storage.renameFile('unknown', 'A')).rejects.toMatchObject({
        code: 'fileMissing',
      });
    });

    test('deletes a file together with its record', async () => {
      const keptFile = await addOutputFile(storage, { name: 'Kept' });
      const deletedFile = await addOutputFile(storage, { name: '100% [old]' });

      await storage.deleteFile(deletedFile.id);

      expect(await storage.listFiles()).toEqual([keptFile]);
      expect(await listExportNames()).toEqual(['Kept.pdf']);
    });

    test('clearFiles empties the exports directory and keeps the notes', async () => {
      await storage.saveNote(buildNoteRecord());
      for (const name of ['A', 'B', 'C']) await addOutputFile(storage, { name });

      await storage.clearFiles();

      expect(await storage.listFiles()).toEqual([]);
      expect(await listExportNames()).toEqual([]);
      expect(await readNotes()).toHaveLength(1);
    });
  });
}
