import {
  filterNotes,
  findNotesByIds,
  getCommonValue,
  sortActiveNotes,
} from '../../../src/screens/notes/noteSelectors';
import type { Note } from '../../../src/records/records';
import { buildNoteRecord } from '../../support/recordBuilders';

const NOTES = [
  buildNoteRecord({ id: 'a', folderId: 'work', colorIndex: 0 }),
  buildNoteRecord({ id: 'b', folderId: 'work', colorIndex: null }),
  buildNoteRecord({ id: 'c', folderId: null, colorIndex: 0 }),
];

function getIds(notes: Note[]) {
  return notes.map((note) => note.id);
}

describe('sortActiveNotes', () => {
  test('puts pinned notes first, and the newest first in each group', () => {
    const notes = [
      buildNoteRecord({ id: 'old', updatedAt: '2026-03-01T00:00:00.000Z' }),
      buildNoteRecord({ id: 'oldPinned', updatedAt: '2026-01-01T00:00:00.000Z', pinned: true }),
      buildNoteRecord({ id: 'new', updatedAt: '2026-04-01T00:00:00.000Z' }),
      buildNoteRecord({ id: 'newPinned', updatedAt: '2026-02-01T00:00:00.000Z', pinned: true }),
    ];

    expect(getIds(sortActiveNotes(notes))).toEqual(['newPinned', 'oldPinned', 'new', 'old']);
  });

  test('compares instants, whatever their UTC offset', () => {
    const notes = [
      buildNoteRecord({ id: 'earlier', updatedAt: '2026-01-01T12:00:00+05:00' }),
      buildNoteRecord({ id: 'later', updatedAt: '2026-01-01T08:00:00.000Z' }),
    ];

    expect(getIds(sortActiveNotes(notes))).toEqual(['later', 'earlier']);
  });

  test('orders notes with the same timestamp independently of the input order', () => {
    expect(getIds(sortActiveNotes([...NOTES].reverse()))).toEqual(['a', 'b', 'c']);
  });

  test('leaves out deleted notes', () => {
    const deletedNote = buildNoteRecord({ pinned: true, deletedAt: '2026-01-16T00:00:00.000Z' });

    expect(sortActiveNotes([deletedNote])).toEqual([]);
  });
});

test.each([
  [{}, ['a', 'b', 'c']],
  [{ folderId: 'work' }, ['a', 'b']],
  [{ folderId: null }, ['c']],
  [{ colorIndex: 0 }, ['a', 'c']],
  [{ folderId: 'work', colorIndex: 0 }, ['a']],
])('filterNotes with %j returns %j', (filter, expectedIds) => {
  expect(getIds(filterNotes(NOTES, filter))).toEqual(expectedIds);
});

test('findNotesByIds keeps the order of the ids and skips unknown ones', () => {
  expect(getIds(findNotesByIds(NOTES, ['c', 'missing', 'a']))).toEqual(['c', 'a']);
});

test('getCommonValue returns a value only if every note has it', () => {
  expect(getCommonValue(NOTES.slice(0, 2), 'folderId')).toBe('work');
  expect(getCommonValue(NOTES, 'folderId')).toBeUndefined();
});
