import fc from 'fast-check';

import { serializeNoteBody } from '../../src/notes/serializeNote';
import { NOTE_COLOR_COUNT, type Folder, type Note } from '../../src/records/records';
import { noteTextArbitrary, noteTreeArbitrary } from './noteArbitraries';
import { buildFolderRecord } from './recordBuilders';

const FOLDER_NAMES = ['Work', 'a/b', 'ab', '..', '日記 😀'];

const timestampArbitrary = fc
  .date({ min: new Date('2015-01-01'), max: new Date('2026-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

/** Generates notes in which every field varies. Only `deletedAt` depends on the current time. */
export function generateLibrary(noteCount: number): { notes: Note[]; folders: Folder[] } {
  const folders = FOLDER_NAMES.map((name, index) =>
    buildFolderRecord({ id: `folder-${index}`, name, sortOrder: index * 2 }),
  );
  const fieldsArbitrary = fc.record({
    title: noteTextArbitrary,
    tree: noteTreeArbitrary,
    colorIndex: fc.option(fc.nat(NOTE_COLOR_COUNT - 1)),
    folderId: fc.constantFrom(null, ...folders.map((folder) => folder.id)),
    pinned: fc.boolean(),
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
  });
  const notes = fc
    .sample(fieldsArbitrary, { seed: 7, numRuns: noteCount })
    .map(({ tree, ...fields }, index) => ({
      id: `note-${index}`,
      ...fields,
      ...serializeNoteBody(tree),
      deletedAt: index % 20 === 19 ? new Date().toISOString() : null,
    }));
  return { notes, folders };
}

export function sortById<Row extends { id: string }>(rows: Row[]): Row[] {
  return [...rows].sort((first, second) => first.id.localeCompare(second.id));
}
