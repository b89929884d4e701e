import { randomUUID } from 'node:crypto';

import type { Folder, Note, OutputFile } from '../../src/records/records';
import type { OutputDraft, Storage } from '../../src/storage/storage';

const TIMESTAMP = '2026-01-15T09:30:00.000Z';

export function buildNoteRecord(overrides: Partial<Note> = {}): Note {
  return {
    id: randomUUID(),
    title: 'Title',
    bodyHtml: '<p>Body</p>',
    bodyText: 'Body',
    colorIndex: null,
    folderId: null,
    pinned: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    deletedAt: null,
    ...overrides,
  };
}

export function buildFolderRecord(overrides: Partial<Folder> = {}): Folder {
  return { id: randomUUID(), name: 'Work', createdAt: TIMESTAMP, sortOrder: 0, ...overrides };
}

/** Exports one file through `storage` and returns its record. */
export async function addOutputFile(
  storage: Storage,
  draft: Partial<OutputDraft> = {},
  content: Uint8Array | string = 'content',
): Promise<OutputFile> {
  const [file] = await storage.addFiles(async (createFile) => {
    const sink = await createFile({ name: 'Report', kind: 'pdf', source: 'merge', ...draft });
    await sink.write(typeof content === 'string' ? new TextEncoder().encode(content) : content);
  });
  return file!;
}
