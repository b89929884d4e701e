import { parseNoteHtml } from '../../../src/notes/parseNote';
import { NoteDraft } from '../../../src/screens/editor/NoteDraft';
import type { Note } from '../../../src/records/records';
import { MemoryStorage } from '../../support/MemoryStorage';
import { buildNoteRecord } from '../../support/recordBuilders';
import { parseLines } from '../../webview/editor/stateNotation';

async function openDraft(fields: Partial<Note> = {}) {
  const storage = new MemoryStorage();
  const note = buildNoteRecord(fields);
  await storage.saveNote(note);
  const getStoredNotes = async () => (await storage.getNotes()).notes;
  const source = { note, tree: parseNoteHtml(note.bodyHtml), isStored: true };
  return { draft: new NoteDraft(source, storage), note, getStoredNotes };
}

function replaceBody(draft: NoteDraft, html: string) {
  const deleteCount = draft.getSnapshot().lines.length;
  draft.patchLines({ startIndex: 0, deleteCount, insertedLines: parseLines(html) });
}

it('leaves a note that was only opened unchanged', async () => {
  const { draft, note, getStoredNotes } = await openDraft({ bodyHtml: '<p>a</p><hr>' });

  await draft.closeDraft();

  expect(await getStoredNotes()).toEqual([note]);
});

it('stores both body fields and a new updatedAt after an edit', async () => {
  const { draft, note, getStoredNotes } = await openDraft();

  replaceBody(draft, '<p>a</p><ul><li><b>b</b></li></ul>');
  await draft.closeDraft();

  expect(await getStoredNotes()).toEqual([
    {
      ...note,
      bodyHtml: '<p>a</p><ul><li><b>b</b></li></ul>',
      bodyText: 'a\nb',
      updatedAt: expect.not.stringContaining(note.updatedAt),
    },
  ]);
});

it('keeps updatedAt when only a property changes', async () => {
  const { draft, note, getStoredNotes } = await openDraft();

  draft.setProperties({ pinned: true });
  await draft.closeDraft();

  expect(await getStoredNotes()).toEqual([{ ...note, pinned: true }]);
});

it('keeps updatedAt when a saved edit is taken back', async () => {
  const { draft, note, getStoredNotes } = await openDraft();
  replaceBody(draft, '<p>changed</p>');
  draft.setTitle('Changed');
  await draft.autosaver.flushChanges();

  replaceBody(draft, note.bodyHtml);
  draft.setTitle(note.title);
  await draft.closeDraft();

  expect(await getStoredNotes()).toEqual([note]);
});

describe('a stored note that is emptied moves to Recently deleted', () => {
  it.each([
    ['at once', ['<ul><li> </li></ul>'], 'Body'],
    ['letter by letter', ['<p>Bod</p>', '<p>B</p>', '<p></p>'], 'Body'],
    ['after more was written', ['<p>Body text</p>', '<p></p>'], 'Body text'],
    ['after a key replaced it', ['<p>x</p>', '<p></p>'], 'Body'],
    [
      'by joining its lines',
      ['<p>ab </p><p>cd</p>', '<p>ab </p><p>d</p>', '<p>ab d</p>', '<p></p>'],
      'ab \ncd',
    ],
    ['after it grew too large', [`<p>${'a'.repeat(800_000)}</p>`, '<p></p>'], 'Body'],
  ])('with the text that it had, if emptied %s', async (_description, versions, bodyText) => {
    const { draft, getStoredNotes } = await openDraft({ title: '' });

    for (const html of versions) {
      replaceBody(draft, html);
      await draft.autosaver.flushChanges();
    }

    expect(await getStoredNotes()).toMatchObject([{ bodyText, deletedAt: expect.any(String) }]);
  });

  it('with both its title and its body', async () => {
    const { draft, getStoredNotes } = await openDraft({ title: 'Plan' });
    replaceBody(draft, '<p></p>');
    await draft.autosaver.flushChanges();

    draft.setTitle('');
    await draft.closeDraft();

    expect(await getStoredNotes()).toMatchObject([
      { title: 'Plan', bodyText: 'Body', deletedAt: expect.any(String) },
    ]);
  });
});

it('stores an emptied note again when its text comes back', async () => {
  const { draft, note, getStoredNotes } = await openDraft({ title: '' });
  replaceBody(draft, '<p></p>');
  await draft.autosaver.flushChanges();

  replaceBody(draft, note.bodyHtml);
  await draft.closeDraft();

  expect(await getStoredNotes()).toEqual([{ ...note, updatedAt: expect.any(String) }]);
});

it('keeps a note over the size limit in memory, and its last version in storage', async () => {
  const { draft, note, getStoredNotes } = await openDraft();
  const text = 'a'.repeat(800_000);

  replaceBody(draft, `<p>${text}</p>`);
  await draft.closeDraft();

  expect(draft.getSnapshot().saveStatus).toMatchObject({ error: { code: 'noteTooLarge' } });
  expect(draft.buildNote().bodyText).toBe(text);
  expect(await getStoredNotes()).toEqual([note]);
});
