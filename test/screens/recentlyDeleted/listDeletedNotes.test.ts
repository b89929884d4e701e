import { listDeletedNotes } from '../../../src/screens/recentlyDeleted/listDeletedNotes';
import { buildNoteRecord } from '../../support/recordBuilders';

const NOW_MS = Date.parse('2026-01-20T12:00:00.000Z');

test.each([
  ['2026-01-20T12:00:00.000Z', 7],
  ['2026-01-19T12:00:01.000Z', 7],
  ['2026-01-19T12:00:00.000Z', 6],
  ['2026-01-13T12:00:01.000Z', 1],
  ['2026-01-25T12:00:00.000Z', 7],
])('a note deleted at %s has %i days left', (deletedAt, daysLeft) => {
  expect(listDeletedNotes([buildNoteRecord({ deletedAt })], NOW_MS)).toMatchObject([{ daysLeft }]);
});

test.each([null, '2026-01-13T12:00:00.000Z'])('a deletedAt of %s is not listed', (deletedAt) => {
  expect(listDeletedNotes([buildNoteRecord({ deletedAt })], NOW_MS)).toEqual([]);
});

test('the most recently deleted note comes first', () => {
  const notes = [
    buildNoteRecord({ id: 'earlier', deletedAt: '2026-01-20T09:00:00.000Z' }),
    buildNoteRecord({ id: 'later', deletedAt: '2026-01-20T10:00:00.000Z' }),
  ];

  expect(listDeletedNotes(notes, NOW_MS).map(({ note }) => note.id)).toEqual(['later', 'earlier']);
});
