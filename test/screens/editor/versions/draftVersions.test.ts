import { parseNoteHtml } from '../../../../src/notes/parseNote';
import { NoteDraft } from '../../../../src/screens/editor/NoteDraft';
import { MemoryStorage } from '../../../support/MemoryStorage';
import { buildNoteRecord } from '../../../support/recordBuilders';
import { parseLines } from '../../../webview/editor/stateNotation';

const PARAGRAPH = 'A paragraph that is long enough for its loss to be a large deletion.';
const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openDraft(text: string) {
  const storage = new MemoryStorage();
  const note = buildNoteRecord({ title: '', bodyHtml: `<p>${text}</p>`, bodyText: text });
  const isStored = text !== '';
  if (isStored) await storage.saveNote(note);
  const draft = new NoteDraft({ note, tree: parseNoteHtml(note.bodyHtml), isStored }, storage);

  /** Makes one edit for each of `texts`, and saves. */
  async function editAndSave(...texts: string[]) {
    for (const newText of texts) {
      const insertedLines = parseLines(`<p>${newText}</p>`);
      draft.patchLines({ startIndex: 0, deleteCount: 1, insertedLines });
    }
    await draft.autosaver.flushChanges();
  }

  /** Oldest first. */
  async function readVersions() {
    const entries = (await storage.listNoteVersions(note.id)).reverse();
    return Promise.all(entries.map(({ id }) => storage.getNoteVersion(note.id, id)));
  }

  const readVersionTexts = async () => (await readVersions()).map(({ bodyText }) => bodyText);
  return { storage, note, draft, editAndSave, readVersions, readVersionTexts };
}

it('keeps the note as it was opened, with its date, once for a sitting', async () => {
  const { note, editAndSave, readVersions } = await openDraft('one');

  await editAndSave('one t');
  await editAndSave('one tw', 'one two');

  expect(await readVersions()).toMatchObject([{ bodyText: 'one', updatedAt: note.updatedAt }]);
});

it('keeps no version of a note that is only pinned', async () => {
  const { draft, readVersions } = await openDraft('one');

  draft.setProperties({ pinned: true });
  await draft.closeDraft();

  expect(await readVersions()).toEqual([]);
});

it('keeps no empty version of a new note', async () => {
  const { editAndSave, readVersions } = await openDraft('');

  await editAndSave('a');
  await editAndSave('ab');

  expect(await readVersions()).toEqual([]);
});

it('keeps a version every ten minutes of editing', async () => {
  const { editAndSave, readVersionTexts } = await openDraft('0');

  for (const text of ['01', '012', '0123', '01234', '012345']) {
    await editAndSave(text);
    jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
  }

  expect(await readVersionTexts()).toEqual(['0', '012', '01234']);
});

it('keeps a paragraph that is written and overwritten between two saves', async () => {
  const { editAndSave, readVersionTexts } = await openDraft('A');

  await editAndSave(PARAGRAPH, 'x');

  expect(await readVersionTexts()).toEqual(['A', PARAGRAPH]);
});

it('keeps one version before a held Backspace', async () => {
  const { editAndSave, readVersionTexts } = await openDraft('A');
  const text = PARAGRAPH.repeat(3);

  for (let length = text.length; length > 0; length -= 1) await editAndSave(text.slice(0, length));

  expect(await readVersionTexts()).toEqual(['A', text]);
});

it('saves the note even if its version cannot be written', async () => {
  const { storage, note, draft, editAndSave } = await openDraft('one');
  jest.spyOn(storage, 'addNoteVersion').mockRejectedValue(new Error('injected'));

  await editAndSave('two');

  expect(draft.getSnapshot().saveStatus).toEqual({ state: 'saved' });
  expect(storage.notes.get(note.id)?.bodyText).toBe('two');
});

it('keeps the text that a restored version replaces', async () => {
  const { draft, editAndSave, readVersions, readVersionTexts } = await openDraft('one');
  await editAndSave('two');

  await draft.restoreVersion((await readVersions())[0]!);
  await draft.closeDraft();

  expect(draft.buildNote().bodyText).toBe('one');
  expect(await readVersionTexts()).toEqual(['one', 'two']);
});

it('restores nothing if the present text cannot be kept', async () => {
  const { storage, draft, editAndSave, readVersions } = await openDraft('one');
  await editAndSave('two');
  jest.spyOn(storage, 'addNoteVersion').mockRejectedValue(new Error('injected'));

  await expect(draft.restoreVersion((await readVersions())[0]!)).rejects.toThrow('injected');

  expect(draft.buildNote().bodyText).toBe('two');
});
