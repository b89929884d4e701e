import type { FileSystem } from '../device/fileSystem';
import type { KeyValueStore } from '../device/keyValueStore';
import type { ReopenableSink } from '../utils/byteStreams';
import type { ErrorLogEntry } from '../utils/errorLog/errorLog';
import type { NoteVersion, NoteVersionEntry } from '../records/noteVersion';
import type { ChunkWords, FilePreview, IndexProgress, TextChunk } from '../records/fileIndex';
import type { ReadingPosition } from '../records/readingPosition';
import type { FileKind, FileSource, Folder, Note, OutputFile, Settings } from '../records/records';
import type { Signature } from '../records/signature';

export interface StorageFileSystem extends FileSystem {
  /** Deletes every temporary file that the app or its libraries have created. */
  clearCache(): Promise<void>;
}

export interface StorageDependencies {
  keyValueStore: KeyValueStore;
  fileSystem: StorageFileSystem;
  createId(): string;
}

export interface LaunchReport {
  /** The previous process ended inside `addFiles`. */
  wasJobInterrupted: boolean;
}

export interface NoteListing {
  /** In no particular order, recently deleted notes included. */
  notes: Note[];
  /** Records that could not be read. They are left untouched. */
  unreadableCount: number;
}

export interface OutputDraft {
  /** As the user typed it. Storage sanitises it, adds the extension and makes it unique. */
  name: string;
  kind: FileKind;
  source: FileSource;
  sourceNoteId?: string;
  /** The file only serves `produce`, and is deleted instead of being exported. */
  isTemporary?: boolean;
  /** Defaults to now. */
  createdAt?: string;
}

export type OutputProducer = (
  createFile: (draft: OutputDraft) => Promise<ReopenableSink>,
) => Promise<void>;

/** All persistent data. A write that has resolved survives the process being killed. */
export interface Storage {
  /**
   * Call once at launch, before any other method. Checks the format version and removes temporary
   * files. Rejects with `StorageError('newerFormat')` without modifying anything.
   */
  open(): Promise<LaunchReport>;

  /** Erases deleted notes past their retention. A `folderId` without a folder reads as null. */
  getNotes(): Promise<NoteListing>;
  /** Reads only those notes of `setFirstNoteIds` that still exist, as they are now. */
  getFirstNotes(): Promise<Note[]>;
  /** Records which notes are at the top of the list. */
  setFirstNoteIds(ids: string[]): Promise<void>;
  /** Inserts or replaces. Rejects with `StorageError('noteTooLarge')`. */
  saveNote(note: Note): Promise<void>;
  /** Like `saveNote` for each, in one call to the store. After a failure, some may be saved. */
  saveNotes(notes: readonly Note[]): Promise<void>;
  /** Erases the note and its versions permanently. */
  deleteNote(id: string): Promise<void>;

  /** Newest first. */
  listNoteVersions(noteId: string): Promise<NoteVersionEntry[]>;
  getNoteVersion(noteId: string, versionId: string): Promise<NoteVersion>;
  /** Thins the older versions. Does nothing if the note is not stored or the newest is the same. */
  addNoteVersion(noteId: string, version: NoteVersion): Promise<void>;
  clearNoteVersions(noteId: string): Promise<void>;

  /** Sorted by `sortOrder`. */
  getFolders(): Promise<Folder[]>;
  /** Inserts or replaces. Rejects with a `StorageError` if the name is invalid or in use. */
  saveFolder(folder: Folder): Promise<void>;
  /** The folder's notes become unfiled. */
  deleteFolder(id: string): Promise<void>;

  getSettings(): Promise<Settings>;
  /** Resolves with all settings after the change. */
  updateSettings(changes: Partial<Settings>): Promise<Settings>;

  /** Newest first. Prunes records whose file is missing. */
  listFiles(): Promise<OutputFile[]>;
  getFileUri(file: OutputFile): string;
  /**
   * A transaction: every file that `produce` creates is exported and recorded, in creation order,
   * or, if `produce` or any write rejects, none is and no temporary file remains.
   */
  addFiles(produce: OutputProducer): Promise<OutputFile[]>;
  /** `name` follows the rules of `OutputDraft.name`. */
  renameFile(id: string, name: string): Promise<OutputFile>;
  deleteFile(id: string): Promise<void>;
  clearFiles(): Promise<void>;

  // A file's preview and text are deleted with it, and saving them afterwards does nothing.
  getIndexProgress(): Promise<IndexProgress>;
  getFilePreview(fileId: string): Promise<FilePreview | undefined>;
  saveFilePreview(preview: FilePreview): Promise<void>;
  listChunkWords(): Promise<ChunkWords[]>;
  getChunkText(chunkId: string): Promise<string>;
  saveTextChunk(chunk: TextChunk): Promise<ChunkWords | undefined>;

  /** Most recently read first. A file's position is deleted with the file. */
  listReadingPositions(): Promise<ReadingPosition[]>;
  /** Inserts or replaces. Does nothing if the file has been deleted. */
  saveReadingPosition(position: ReadingPosition): Promise<void>;

  /** Newest first. */
  listSignatures(): Promise<Signature[]>;
  /** Inserts or replaces. */
  saveSignature(signature: Signature): Promise<void>;
  deleteSignature(id: string): Promise<void>;

  /** Oldest first. */
  getErrorLog(): Promise<ErrorLogEntry[]>;
  /** Drops the oldest entry once there are `MAX_ERROR_LOG_LENGTH`. */
  appendToErrorLog(entry: ErrorLogEntry): Promise<void>;

  /** Returns to the first-launch state, and empties every cache and temporary directory. */
  clearAllData(): Promise<void>;
}
