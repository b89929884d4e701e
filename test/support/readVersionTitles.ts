import type { Storage } from '../../src/storage/storage';

/** Newest first. */
export async function readVersionTitles(storage: Storage, noteId: string): Promise<string[]> {
  const entries = await storage.listNoteVersions(noteId);
  const versions = await Promise.all(entries.map(({ id }) => storage.getNoteVersion(noteId, id)));
  return versions.map(({ title }) => title);
}
