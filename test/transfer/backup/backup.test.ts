import { readFileSync } from 'node:fs';

import JSZip from 'jszip';

import type { Folder, Note } from '../../../src/records/records';
import { applyRestore } from '../../../src/transfer/backup/applyRestore';
import { createBackup } from '../../../src/transfer/backup/createBackup';
import { planRestore } from '../../../src/transfer/backup/planRestore';
import format1Contents from '../../fixtures/backup-format-1.json';
import { generateLibrary, sortById } from '../../support/generateLibrary';
import { addOutputFile, buildFolderRecord, buildNoteRecord } from '../../support/recordBuilders';
import {
  BACKUP_NAMES,
  buildZip,
  createTransferContext,
  UNENCRYPTED_BACKUP,
} from '../../support/transferHelpers';

type Context = ReturnType<typeof createTransferContext>;

const EMPTY_PLAN = { notes: [], refiledNotes: [], folders: [], files: [], settings: null };
const EDITED_BODY = { bodyHtml: '<p>Edited</p>', bodyText: 'Edited' };

function createContext(notes: Note[] = [], folders: Folder[] = []): Context {
  const context = createTransferContext();
  for (const note of notes) context.storage.notes.set(note.id, note);
  for (const folder of folders) context.storage.folders.set(folder.id, folder);
  return context;
}

async function createBackupBytes(context: Context, options = UNENCRYPTED_BACKUP): Promise<Buffer> {
  const { file } = await createBackup(BACKUP_NAMES, options, context);
  return Buffer.from(context.storage.fileSystem.getBytes(context.storage.getFileUri(file)));
}

async function restoreBytes(bytes: Uint8Array, context: Context) {
  const plan = await planRestore(context.pickFile('backup.zip', bytes), context);
  await applyRestore(plan, context);
  return plan;
}

function listNotes({ storage }: Context): Note[] {
  return [...storage.notes.values()];
}

/** Returns each file with its content, and without the id that a restore renews. */
async function readFiles({ storage }: Context) {
  return (await storage.listFiles()).map((file) => ({
    ...file,
    id: undefined,
    content: storage.fileSystem.getText(storage.getFileUri(file)),
  }));
}

/** Rezips a backup with one entry's text changed, or removed if `edit` returns null. */
async function editEntry(bytes: Buffer, path: string, edit: (text: string) => string | null) {
  const zip = await JSZip.loadAsync(bytes);
  const text = edit(await zip.file(path)!.async('string'));
  if (text === null) zip.remove(path);
  else zip.file(path, text);
  return zip.generateAsync({ type: 'nodebuffer' });
}

afterEach(() => jest.restoreAllMocks());

describe('createBackup', () => {
  test('rejects more than 60,000 notes, and writes no file', async () => {
    const context = createContext(Array.from({ length: 60_001 }, () => buildNoteRecord()));

    await expect(createBackup(BACKUP_NAMES, UNENCRYPTED_BACKUP, context)).rejects.toMatchObject({
      code: 'backupTooManyNotes',
      params: { limit: 60_000 },
    });
    expect(await context.storage.listFiles()).toEqual([]);
  });

  test('adds a readable copy of each note under a safe, unique path', async () => {
    const folder = buildFolderRecord({ name: '../Work' });
    const notes = [
      buildNoteRecord({ title: 'Plan', folderId: folder.id }),
      buildNoteRecord({ title: 'plan?', folderId: folder.id }),
      buildNoteRecord({ title: '' }),
      buildNoteRecord({ title: 'Old', deletedAt: new Date().toISOString() }),
    ];
    const zip = await JSZip.loadAsync(await createBackupBytes(createContext(notes, [folder])));

    expect(zip.file(/\.html$/).map((entry) => entry.name)).toEqual([
      'Notes/Work/Plan.html',
      'Notes/Work/plan (2).html',
      'Notes/Body.html',
      'Recently deleted/Old.html',
    ]);
    expect(await zip.file('Notes/Body.html')?.async('string')).toContain('<p>Body</p>');
  });

  test('succeeds when only the time cannot be recorded', async () => {
    const context = createContext([buildNoteRecord()]);
    jest.spyOn(context.storage, 'updateSettings').mockRejectedValue(new Error('write failed'));

    const { file } = await createBackup(BACKUP_NAMES, UNENCRYPTED_BACKUP, context);

    expect(await context.storage.listFiles()).toEqual([file]);
  });

  test('records neither a file nor a time when the disk fills', async () => {
    const context = createContext([buildNoteRecord()]);
    context.storage.fileSystem.capacityBytes = 500;

    await expect(createBackupBytes(context)).rejects.toMatchObject({ code: 'diskFull' });
    expect(await context.storage.listFiles()).toEqual([]);
    expect(context.storage.settings.lastBackupAt).toBeNull();
  });
});

describe('the files in Files', () => {
  async function createSource(): Promise<Context> {
    const source = createContext([buildNoteRecord()]);
    const createdAt = '2026-02-01T10:00:00.000Z';
    await addOutputFile(source.storage, { name: 'Zürich part 1', createdAt }, 'first content');
    await addOutputFile(source.storage, { name: 'Zürich part 2', createdAt }, 'other content');
    await addOutputFile(
      source.storage,
      { kind: 'md', source: 'noteExport', sourceNoteId: 'a' },
      'long '.repeat(150_000),
    );
    await addOutputFile(source.storage, { name: 'Empty', kind: 'txt' }, '');
    return source;
  }

  test('are restored with their names, dates, sources and content', async () => {
    const source = await createSource();
    const expectedFiles = await readFiles(source);
    const target = createContext();

    await restoreBytes(await createBackupBytes(source), target);

    expect(await readFiles(target)).toEqual(expectedFiles);
  });

  test('are refused above 4 GB before any is read', async () => {
    const source = await createSource();
    const read = jest.fn();
    jest.spyOn(source.storage.fileSystem, 'openSource').mockResolvedValue({ size: 1.1e9, read });

    await expect(createBackupBytes(source)).rejects.toMatchObject({ code: 'backupTooLarge' });
    expect(read).not.toHaveBeenCalled();
  });

  test('can be left out', async () => {
    const bytes = await createBackupBytes(await createSource(), {
      password: null,
      includesFiles: false,
    });

    expect(bytes.includes('part 1')).toBe(false);
    expect(await restoreBytes(bytes, createContext())).toMatchObject({ notes: [{}], files: [] });
  });

  test('do not include earlier backups', async () => {
    const source = createContext([buildNoteRecord()]);
    const firstBytes = await createBackupBytes(source);

    expect(await createBackupBytes(source)).toHaveLength(firstBytes.length);
  });

  test('are not added again, even after a rename', async () => {
    const source = await createSource();
    const [file] = await source.storage.listFiles();
    const bytes = await createBackupBytes(source);
    await source.storage.renameFile(file!.id, 'Renamed');

    expect(await restoreBytes(bytes, source)).toMatchObject(EMPTY_PLAN);
  });

  test('include the deleted one of two outputs of equal size', async () => {
    const source = await createSource();
    const bytes = await createBackupBytes(source);
    const files = await source.storage.listFiles();
    await source.storage.deleteFile(files.find(({ name }) => name === 'Zürich part 1.pdf')!.id);

    expect((await restoreBytes(bytes, source)).files).toMatchObject([
      { name: 'Zürich part 1.pdf' },
    ]);
  });

  test('never replace a local file of the same name', async () => {
    const target = createContext();
    await addOutputFile(target.storage, { name: 'Empty', kind: 'txt' }, 'local');

    await restoreBytes(await createBackupBytes(await createSource()), target);

    const contents = (await readFiles(target)).map(({ name, content }) => [name, content]);
    expect(Object.fromEntries(contents)).toMatchObject({
      'Empty.txt': 'local',
      'Empty (2).txt': '',
    });
  });

  test('are verified before anything is restored', async () => {
    const bytes = await createBackupBytes(await createSource());
    bytes.write('X', bytes.indexOf('other content'));
    const target = createContext();

    await expect(restoreBytes(bytes, target)).rejects.toMatchObject({ code: 'zipDamaged' });
    expect([target.storage.notes.size, target.storage.files.size]).toEqual([0, 0]);
  });
});

describe('restore', () => {
  test('gives back every note, folder and setting on an empty phone', async () => {
    const { notes, folders } = generateLibrary(300);
    const source = createContext(notes, folders);
    await source.storage.updateSettings({ editorFontSize: 18, haptics: false, theme: 'dark' });
    const target = createContext();

    await restoreBytes(await createBackupBytes(source), target);

    expect(sortById(listNotes(target))).toEqual(sortById(notes));
    expect(await target.storage.getFolders()).toEqual(folders);
    const { settings } = source.storage;
    expect(target.storage.settings).toEqual({ ...settings, sharedBackupAt: settings.lastBackupAt });
  });

  // Never regenerate this fixture: users hold backups in this format.
  test('opens the frozen format 1 backup', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(format1Contents.settings.lastBackupAt));
    const target = createContext();

    await restoreBytes(readFileSync('test/fixtures/backup-format-1.zip'), target);

    expect({
      notes: listNotes(target),
      folders: await target.storage.getFolders(),
      settings: target.storage.settings,
    }).toMatchObject(format1Contents);
  });

  test('keeps both versions of a note that differs', async () => {
    const note = buildNoteRecord();
    const editedNote = { ...note, ...EDITED_BODY };
    const target = createContext([editedNote]);

    const plan = await restoreBytes(await createBackupBytes(createContext([note])), target);

    expect(plan.secondVersionCount).toBe(1);
    expect(listNotes(target)).toEqual([editedNote, { ...note, id: expect.any(String) }]);
  });

  test('adds nothing the second time, also where it kept both versions', async () => {
    const { notes, folders } = generateLibrary(40);
    const bytes = await createBackupBytes(createContext(notes, folders));
    const target = createContext(notes.slice(20).map((note) => ({ ...note, ...EDITED_BODY })));
    await restoreBytes(bytes, target);

    expect(await restoreBytes(bytes, target)).toMatchObject(EMPTY_PLAN);
    expect(listNotes(target)).toHaveLength(60);
  });

  test('keeps the local pin and colour of a note with the same text', async () => {
    const note = buildNoteRecord();
    const localNote = { ...note, pinned: true, colorIndex: 2 };
    const target = createContext([localNote]);

    await restoreBytes(await createBackupBytes(createContext([note])), target);

    expect(listNotes(target)).toEqual([localNote]);
  });

  test('takes a note out of Recently deleted if it was not deleted in the backup', async () => {
    const note = buildNoteRecord();
    const target = createContext([{ ...note, deletedAt: new Date().toISOString() }]);

    await restoreBytes(await createBackupBytes(createContext([note])), target);

    expect(listNotes(target)).toEqual([note]);
  });

  test('does not delete a note that was deleted in the backup', async () => {
    const note = buildNoteRecord();
    const source = createContext([{ ...note, deletedAt: new Date().toISOString() }]);
    const target = createContext([note]);

    await restoreBytes(await createBackupBytes(source), target);

    expect(listNotes(target)).toEqual([note]);
  });

  test('files notes in the local folder of the same name', async () => {
    const folder = buildFolderRecord({ name: 'WORK' });
    const source = createContext([buildNoteRecord({ folderId: folder.id })], [folder]);
    const localFolder = buildFolderRecord({ name: 'Work' });
    const target = createContext([], [localFolder]);

    await restoreBytes(await createBackupBytes(source), target);

    expect(await target.storage.getFolders()).toEqual([localFolder]);
    expect(listNotes(target)).toMatchObject([{ folderId: localFolder.id }]);
  });

  test('renames each new folder whose name is reserved or invisible, and keeps its notes', async () => {
    const folders = ['All', 'All (2)', '\u200b', '\u2060'].map((name, sortOrder) =>
      buildFolderRecord({ name, sortOrder }),
    );
    const notes = folders.map(({ id }) => buildNoteRecord({ folderId: id }));
    const target = createContext();

    await restoreBytes(await createBackupBytes(createContext(notes, folders)), target);

    const { storage } = target;
    const folderNames = notes.map(
      ({ id }) => storage.folders.get(storage.notes.get(id)!.folderId!)?.name,
    );
    expect(folderNames).toEqual(['All (3)', 'All (2)', 'Untitled', 'Untitled (2)']);
  });

  test('reuses a local folder whose name is reserved', async () => {
    const localFolder = buildFolderRecord({ name: 'All' });
    const target = createContext([], [localFolder]);
    const source = createContext([], [buildFolderRecord({ name: 'All' })]);

    await restoreBytes(await createBackupBytes(source), target);

    expect(await target.storage.getFolders()).toEqual([localFolder]);
  });

  test('puts every note back in a deleted folder, also one that was saved since', async () => {
    const folder = buildFolderRecord();
    const [untouched, pinned] = ['A', 'B'].map((title) =>
      buildNoteRecord({ title, folderId: folder.id }),
    );
    const bytes = await createBackupBytes(createContext([untouched!, pinned!], [folder]));
    const target = createContext([untouched!, { ...pinned!, pinned: true, folderId: null }]);

    await restoreBytes(bytes, target);

    expect(listNotes(target)).toEqual([untouched, { ...pinned, pinned: true }]);
  });

  test('leaves a note unfiled if its folder still exists', async () => {
    const folder = buildFolderRecord();
    const note = buildNoteRecord({ folderId: folder.id });
    const target = createContext([{ ...note, folderId: null }], [folder]);

    await restoreBytes(await createBackupBytes(createContext([note], [folder])), target);

    expect(listNotes(target)).toMatchObject([{ folderId: null }]);
  });

  test('reuses no id while a local record is unreadable', async () => {
    const note = buildNoteRecord();
    const target = createContext();
    jest.spyOn(target.storage, 'getNotes').mockResolvedValue({ notes: [], unreadableCount: 1 });

    await restoreBytes(await createBackupBytes(createContext([note])), target);

    expect(listNotes(target)).toEqual([{ ...note, id: expect.not.stringContaining(note.id) }]);
  });

  test('adds the rest after an interrupted restore, even among identical notes', async () => {
    const notes = [buildNoteRecord(), buildNoteRecord(), buildNoteRecord()];
    const target = createContext(notes.slice(1, 2));

    await restoreBytes(await createBackupBytes(createContext(notes)), target);

    expect(sortById(listNotes(target))).toEqual(sortById(notes));
  });

  test('cleans the HTML of an edited backup', async () => {
    const note = buildNoteRecord({ bodyHtml: '<p onclick="run()">Body<script>run()</script></p>' });
    const target = createContext();

    await restoreBytes(await createBackupBytes(createContext([note])), target);

    expect(listNotes(target)).toMatchObject([{ bodyHtml: '<p>Body</p>' }]);
  });

  test('opens a backup that was unzipped and zipped again as a directory', async () => {
    const note = buildNoteRecord();
    const zip = await JSZip.loadAsync(await createBackupBytes(createContext([note])));
    const files: Record<string, string> = {};
    for (const entry of zip.file(/./)) files[`Backup/${entry.name}`] = await entry.async('string');
    const target = createContext();

    await restoreBytes(await buildZip(files), target);

    expect(listNotes(target)).toEqual([note]);
  });

  test.each<[string, string, (bytes: Buffer) => Buffer | Promise<Buffer>]>([
    ['an empty file', 'notZip', () => Buffer.alloc(0)],
    ['a PDF', 'notZip', () => Buffer.from('%PDF-1.7 and more than twenty-two bytes')],
    ['a foreign ZIP', 'notBackup', () => buildZip({ 'a.txt': 'a' })],
    ['a truncated backup', 'zipDamaged', (bytes) => bytes.subarray(0, bytes.length - 100)],
    [
      'a changed letter',
      'zipDamaged',
      (bytes) => Buffer.from(bytes.toString('latin1').replace('Title', 'Tible'), 'latin1'),
    ],
    [
      'a missing note file',
      'backupDamaged',
      (bytes) => editEntry(bytes, 'data/notes-1.json', () => null),
    ],
    [
      'an invalid record',
      'backupDamaged',
      (bytes) => editEntry(bytes, 'data/notes-1.json', (json) => json.replace(/]$/, ',{}]')),
    ],
    [
      'a newer format',
      'backupTooNew',
      (bytes) => editEntry(bytes, 'deckle-backup.json', () => '{"formatVersion":99}'),
    ],
  ])('rejects %s as %s and changes nothing', async (_name, code, corruptBytes) => {
    const source = createContext([buildNoteRecord()], [buildFolderRecord()]);
    const bytes = await corruptBytes(await createBackupBytes(source));
    const target = createContext();

    await expect(restoreBytes(bytes, target)).rejects.toMatchObject({
      code,
      params: { name: 'backup.zip' },
    });
    expect([target.storage.notes.size, target.storage.folders.size]).toEqual([0, 0]);
  });
});
