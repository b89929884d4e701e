import type { KeyValueStore } from '../device/keyValueStore';
import { attemptCleanup } from './attemptCleanup';
import { findFolderNameError } from './findFolderNameError';
import { assertNoteSize, clearDanglingFolderId, isPastRetention } from './noteRules';
import type { Folder, Note } from '../records/records';
import { folderSchema, noteSchema } from './recordSchemas';
import { RecordTable } from './RecordTable';
import type { NoteListing } from './storage';
import { FOLDER_KEY_PREFIX, NOTE_KEY_PREFIX } from './storageKeys';

/** Notes and their folders. Calls must not overlap. */
export class NoteRepository {
  private readonly notes: RecordTable<Note>;
  private readonly folders: RecordTable<Folder>;

  constructor(store: KeyValueStore) {
    this.notes = new RecordTable(store, NOTE_KEY_PREFIX, noteSchema);
    this.folders = new RecordTable(store, FOLDER_KEY_PREFIX, folderSchema);
  }

  async getNotes(): Promise<NoteListing> {
    const { rows, unreadableCount } = await this.notes.readRows();
    const folderIds = new Set(await this.folders.listIds());
    const expiredIds = new Set(rows.filter(isPastRetention).map((note) => note.id));
    await attemptCleanup(this.notes.deleteRows([...expiredIds]));
    const notes = rows
      .filter((note) => !expiredIds.has(note.id))
      .map((note) => clearDanglingFolderId(note, folderIds));
    return { notes, unreadableCount };
  }

  async saveNote(note: Note): Promise<void> {
    assertNoteSize(note);
    await this.notes.writeRow(note);
  }

  deleteNote(id: string): Promise<void> {
    return this.notes.deleteRow(id);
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
}
