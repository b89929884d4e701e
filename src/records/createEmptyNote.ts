import type { Note } from './records';

export function createEmptyNote(id: string, folderId: string | null): Note {
  const createdAt = new Date().toISOString();
  return {
    id,
    title: '',
    bodyHtml: '',
    bodyText: '',
    colorIndex: null,
    folderId,
    pinned: false,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
  };
}
