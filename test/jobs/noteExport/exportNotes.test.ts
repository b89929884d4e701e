import { PDFDocument } from 'pdf-lib/cjs';

import { exportNotes } from '../../../src/jobs/noteExport/exportNotes';
import { CancelledError, TimeSlicer } from '../../../src/utils/TimeSlicer';
import { createTestDevice } from '../../support/createTestDevice';
import { createInProcessEngine } from '../../support/inProcessEngine';
import { MemoryStorage } from '../../support/MemoryStorage';
import { buildNoteRecord } from '../../support/recordBuilders';

const note = buildNoteRecord({ title: 'Plan', bodyHtml: '<ul><li>é</li></ul>', bodyText: 'é' });

function createContext() {
  const storage = new MemoryStorage();
  const device = createTestDevice(storage.fileSystem);
  const abortController = new AbortController();
  device.printer.printToPdf.mockImplementation(async () => {
    const pdf = await PDFDocument.create();
    pdf.addPage();
    pdf.setCreator('Mozilla/5.0 (Linux; Android 16; Pixel 9)');
    return storage.fileSystem.putFile('cache', 'Print/output.pdf', await pdf.save());
  });
  return {
    storage,
    device,
    engine: createInProcessEngine(),
    abortController,
    slicer: new TimeSlicer(abortController.signal),
  };
}

test.each([
  ['txt', 'Plan\n\n• é\n'],
  ['md', '# Plan\n\n- é\n'],
  ['html', '<h1 dir="auto">Plan</h1><ul><li dir="auto">é</li></ul>'],
] as const)('writes and records a %s file', async (kind, expectedContent) => {
  const context = createContext();
  const { storage } = context;
  const file = await exportNotes({ notes: [note], kind, name: 'a/b?' }, context);

  expect(await storage.listFiles()).toMatchObject([
    { name: `ab.${kind}`, kind, source: 'noteExport', sourceNoteId: note.id },
  ]);
  expect(storage.fileSystem.getText(storage.getFileUri(file))).toContain(expectedContent);
});

test.each([
  ['txt', 'Plan\n\n• é\n\n====================\n\nsecond\n'],
  ['md', '# Plan\n\n- é\n\n---\n\nsecond\n'],
  ['html', 'é</li></ul></article>\n<article class="deckle-note"><p>second</p></article>'],
] as const)('writes several notes into one %s file, in order', async (kind, expectedContent) => {
  const context = createContext();
  const { storage } = context;
  const notes = [note, buildNoteRecord({ title: '', bodyHtml: '<p>second</p>' })];

  const file = await exportNotes({ notes, kind, name: 'Diary' }, context);

  expect(storage.fileSystem.getText(storage.getFileUri(file))).toContain(expectedContent);
});

test("removes the printer's metadata and temporary file", async () => {
  const context = createContext();
  const { storage } = context;
  const file = await exportNotes({ notes: [note], kind: 'pdf', name: 'Plan' }, context);

  const bytes = storage.fileSystem.getBytes(storage.getFileUri(file));
  const pdf = await PDFDocument.load(bytes, { updateMetadata: false });
  expect([pdf.getCreator(), pdf.getCreationDate()]).toEqual([undefined, undefined]);
  expect(storage.fileSystem.listPaths('cache')).toEqual([]);
});

describe('the limits of one PDF', () => {
  function buildNotes(noteCount: number, text: string) {
    return Array.from({ length: noteCount }, () => buildNoteRecord({ bodyHtml: `<p>${text}</p>` }));
  }

  test('allow 1,000 notes of 1.5 MB in all', async () => {
    const notes = buildNotes(1000, 'a'.repeat(1500 - '<p></p>'.length));

    const file = await exportNotes({ notes, kind: 'pdf', name: 'Notes' }, createContext());

    expect(file.name).toBe('Notes.pdf');
  });

  test.each([
    ['1,001 notes', buildNotes(1001, 'a')],
    ['more than 1.5 MB of UTF-8', buildNotes(5, '日'.repeat(100_000))],
  ])('reject %s before printing', async (_name, notes) => {
    const context = createContext();

    const result = exportNotes({ notes, kind: 'pdf', name: 'Notes' }, context);

    await expect(result).rejects.toMatchObject({
      code: 'notesTooLarge',
      params: { maxNotes: 1000, maxMegabytes: 1.5 },
    });
    expect(context.device.printer.printToPdf).not.toHaveBeenCalled();
  });
});

test('leaves no file when printing fails', async () => {
  const context = createContext();
  context.device.printer.printToPdf.mockRejectedValue(new Error('print failed'));

  const result = exportNotes({ notes: [note], kind: 'pdf', name: 'Plan' }, context);

  await expect(result).rejects.toThrow('print failed');
  expect(await context.storage.listFiles()).toEqual([]);
  expect(context.storage.fileSystem.listPaths('cache')).toEqual([]);
});

test('leaves no file when cancelled', async () => {
  const context = createContext();

  const result = exportNotes({ notes: [note], kind: 'pdf', name: 'Plan' }, context);
  context.abortController.abort();

  await expect(result).rejects.toThrow(CancelledError);
  expect(await context.storage.listFiles()).toEqual([]);
  expect(context.storage.fileSystem.listPaths('cache')).toEqual([]);
});
