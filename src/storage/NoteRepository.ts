import * as v from 'valibot';

import type { KeyValueStore } from '../device/keyValueStore';
import { attemptCleanup } from './attemptCleanup';
import { findFolderNameError } from './findFolderNameError';
import { assertNoteSize, clearDanglingFolderId, isPastRetention } from './noteRules';
import type { NoteVersionRepository } from './NoteVersionRepository';
import type { NoteVersion } from '../records/noteVersion';
import type { Folder, Note } from '../records/records';
import { folderSchema, noteSchema, parseRecord } from './recordSchemas';
import { RecordTable } from './RecordTable';
import type { NoteListing } from './storage';
import { FIRST_NOTE_IDS_KEY, FOLDER_KEY_PREFIX, NOTE_KEY_PREFIX } from './storageKeys';

/** Notes and their folders. Calls must not overlap. */
export class NoteRepository {
  private readonly store: KeyValueStore;
  private readonly notes: RecordTable<Note>;
  private readonly folders: RecordTable<Folder>;
  private readonly versions: NoteVersionRepository;

  constructor(store: KeyValueStore, versions: NoteVersionRepository) {
    this.store = store;
    this.versions = versions;
    this.notes = new RecordTable(store, NOTE_KEY_PREFIX, noteSchema, { isCached: true });
    this.folders = new RecordTable(store, FOLDER_KEY_PREFIX, folderSchema);
  }

  async getNotes(): Promise<NoteListing> {
    const { rows, unreadableCount } = await this.notes.readRows();
    const folderIds = new Set(await this.folders.listIds());
    const expiredIds = new Set(rows.filter(isPastRetention).map((note) => note.id));
    await attemptCleanup(this.eraseNotes([...expiredIds]));
    const notes = rows
      .filter((note) => !expiredIds.has(note.id))
      .map((note) => clearDanglingFolderId(note, folderIds));
    return { notes, unreadableCount };
  }

  async getFirstNotes(): Promise<Note[]> {
    const ids = parseRecord(v.array(v.string()), await this.readFirstNoteIdsJson()) ?? [];
    const notes = await Promise.all(ids.map((id) => this.notes.readRow(id)));
    return notes.filter((note) => note !== undefined);
  }

  async setFirstNoteIds(ids: string[]): Promise<void> {
    const json = JSON.stringify(ids);
    if (json !== (await this.readFirstNoteIdsJson()))
      await this.store.setItem(FIRST_NOTE_IDS_KEY, json);
  }

  async saveNote(note: Note): Promise<void> {
    assertNoteSize(note);
    await this.notes.writeRow(note);
  }

  async saveNotes(notes: readonly Note[]): Promise<void> {
    notes.forEach(assertNoteSize);
    await this.notes.writeRows(notes);
  }

  deleteNote(id: string): Promise<void> {
    return this.eraseNotes([id]);
  }

  async addVersion(noteId: string, version: NoteVersion): Promise<void> {
    if (await this.notes.readRow(noteId)) await this.versions.addVersion(noteId, version);
  }

  async getFolders(): Promise<Folder[]> {
    const { rows } = await this.folders.readRows();
    return rows.sort((first, second) => first.sortOrder - second.sortOrder);
  }

  async saveFolder(folder: Folder): Promise<void> {
    const nameError = findFolderNameError(folder.name, await this.getFolders(), folder.id);
    if (nameError) throw nameError;
    await this.folders.writeRow({ ...folder, name: folder.name.trim() });
  }

  /** One atomic write: the folder's notes are not rewritten, but read as unfiled. */
  deleteFolder(id: string): Promise<void> {
    return this.folders.deleteRow(id);
  }

  clearCache(): void {
    this.notes.clearCache();
  }

  private async readFirstNoteIdsJson(): Promise<string> {
    return (await this.store.getItem(FIRST_NOTE_IDS_KEY)) ?? '[]';
  }

  /** The versions go first, so that an interruption leaves none that no note leads to. */
  private async eraseNotes(ids: string[]): Promise<void> {
    for (const id of ids) await this.versions.deleteVersions(id);
    await this.notes.deleteRows(ids);
  }
}
