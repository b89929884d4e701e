import { importNotes } from '../../../src/transfer/import/importNotes';
import { CancelledError } from '../../../src/utils/TimeSlicer';
import { buildFolderRecord } from '../../support/recordBuilders';
import {
  buildKeepJson,
  buildZip,
  createTransferContext,
  type FileContents,
} from '../../support/transferHelpers';

async function runImport(files: FileContents, context = createTransferContext()) {
  const pickedFiles = Object.entries(files).map(([name, data]) => context.pickFile(name, data));
  const { failures, ...counts } = await importNotes(pickedFiles, context);
  return {
    ...counts,
    failures: failures.map(({ code, params }) => `${params.name}: ${code}`),
    notes: [...context.storage.notes.values()],
    folders: await context.storage.getFolders(),
  };
}

test('imports a Takeout archive with titles, pins, colours, dates and labels', async () => {
  const archive = await buildZip({
    'Takeout/archive_browser.html': '<p>Index</p>',
    'Takeout/Google Fotos/photo.jpg.json': '{"title":"photo.jpg"}',
    'Takeout/Google Notizen/Labels.txt': 'Home',
    'Takeout/Google Notizen/Title.html': '<p>Body</p>',
    'Takeout/Google Notizen/Title.json': buildKeepJson({
      isPinned: true,
      color: 'CERULEAN',
      labels: [{ name: 'Home' }],
    }),
  });

  const { notes, folders, failures } = await runImport({ 'takeout.ZIP': archive });

  expect(failures).toEqual([]);
  expect(folders).toMatchObject([{ name: 'Home' }]);
  expect(notes).toEqual([
    {
      id: expect.any(String),
      title: 'Title',
      bodyHtml: '<p>Body</p>',
      bodyText: 'Body',
      colorIndex: 5,
      folderId: folders[0]?.id,
      pinned: true,
      createdAt: '2020-09-13T12:26:40.000Z',
      updatedAt: '2023-11-14T22:13:20.123Z',
      deletedAt: null,
    },
  ]);
});

test('reports what it leaves out of a Takeout archive', async () => {
  const archive = await buildZip({
    'Keep/broken.json': '{"textContent":',
    'Keep/trashed.json': buildKeepJson({ isTrashed: true }),
    'Keep/caption.json': buildKeepJson({ attachments: [{ filePath: 'a.jpg' }] }),
    'Keep/photo.json': buildKeepJson({ title: '', textContent: '' }),
  });

  expect(await runImport({ 'takeout.zip': archive })).toMatchObject({
    importedCount: 1,
    trashedCount: 1,
    withAttachmentsCount: 1,
    failures: ['broken.json: notKeepNote', 'photo.json: noText'],
  });
});

test('imports a Keep note once when its HTML copy is picked too', async () => {
  const { notes } = await runImport({ 'a.html': '<p>Copy</p>', 'a.json': buildKeepJson() });
  expect(notes).toMatchObject([{ bodyText: 'Body' }]);
});

test('files a label in the existing folder of that name', async () => {
  const context = createTransferContext();
  const folder = buildFolderRecord({ name: 'Work' });
  await context.storage.saveFolder(folder);

  const json = buildKeepJson({ labels: [{ name: 'work ' }] });

  expect(await runImport({ 'a.json': json }, context)).toMatchObject({
    notes: [{ folderId: folder.id }],
    folders: [folder],
  });
});

describe('a label that cannot name a new folder', () => {
  async function importLabels(labels: string[], context = createTransferContext()) {
    const files = labels.map((name, index) => [
      `${index}.json`,
      buildKeepJson({ title: context.device.createId(), labels: [{ name }] }),
    ]);
    const { notes, folders } = await runImport(Object.fromEntries(files), context);
    return notes.map(({ folderId }) => folders.find(({ id }) => id === folderId)?.name);
  }

  test.each([
    ['All', 'All (2)'],
    ['un\u200bfiled', 'unfiled (2)'],
    ['\u200b', 'Untitled'],
  ])('%j files its notes in %j', async (label, expected) => {
    expect(await importLabels([label, label])).toEqual([expected, expected]);
  });

  test('does not share its folder with another label', async () => {
    const folderNames = await importLabels(['All', 'All (2)', 'Untitled', '\u200b', '\u2060']);

    expect(new Set(folderNames).size).toBe(5);
  });

  test('gets the same folder in a later import', async () => {
    const context = createTransferContext();
    await importLabels(['All'], context);

    expect(await importLabels(['All'], context)).toEqual(['All (2)', 'All (2)']);
  });

  test('reuses a stored folder of that name', async () => {
    const context = createTransferContext();
    await context.storage.saveFolder(buildFolderRecord({ name: 'All' }));

    expect(await importLabels(['all'], context)).toEqual(['All']);
  });
});

test('keeps a title that is too long whole in the body', async () => {
  const title = `a${'😀'.repeat(150)}`;
  const { notes } = await runImport({ 'a.json': buildKeepJson({ title }) });
  expect(notes).toMatchObject([{ title: `a${'😀'.repeat(99)}`, bodyText: `${title}\nBody` }]);
});

test('names each file that fails and imports the others', async () => {
  const { notes, failures } = await runImport({
    'backup.zip': await buildZip({ 'deckle-backup.json': '{}' }),
    'other.zip': await buildZip({ 'a.txt': 'a' }),
    'empty.txt': ' \n',
    'long.txt': 'word '.repeat(200_000),
    'report.pdf': '%PDF',
    'good.txt': 'a',
  });

  expect(notes).toMatchObject([{ title: 'good' }]);
  expect(failures).toEqual([
    'backup.zip: backupNotImportable',
    'other.zip: noKeepNotes',
    'empty.txt: noText',
    'long.txt: textTooLong',
    'report.pdf: unsupportedType',
  ]);
});

test('adds only the rest when a cancelled import is run again', async () => {
  const files = { 'a.txt': 'a', 'b.json': buildKeepJson(), 'c.json': buildKeepJson() };
  const abortController = new AbortController();
  const context = createTransferContext(abortController.signal);
  jest.spyOn(context.slicer, 'isSliceExpired').mockReturnValue(true);
  context.reportProgress = (fraction) => {
    if (fraction > 0.5) abortController.abort();
  };
  await expect(runImport(files, context)).rejects.toThrow(CancelledError);

  const result = await runImport(files, { ...context, slicer: createTransferContext().slicer });

  expect(result).toMatchObject({ importedCount: 1, presentCount: 2 });
  expect(result.notes).toHaveLength(3);
});

test('stops when a note cannot be saved', async () => {
  const context = createTransferContext();
  jest.spyOn(context.storage, 'saveNote').mockRejectedValue(new Error('database is full'));
  await expect(runImport({ 'a.txt': 'a' }, context)).rejects.toThrow('database is full');
});

test('stops at a batch that fails while later notes are read', async () => {
  const context = createTransferContext();
  jest.spyOn(context.storage, 'saveNotes').mockRejectedValueOnce(new Error('database is full'));
  const batchOfText = 'word '.repeat(25_000);

  const result = runImport({ 'a.txt': batchOfText, 'b.txt': batchOfText, 'c.txt': 'c' }, context);

  await expect(result).rejects.toThrow('database is full');
  expect(context.storage.notes.size).toBe(0);
});
