import { randomUUID } from 'node:crypto';

import type { FilePreview, TextChunk } from '../../src/records/fileIndex';
import { FileIndexRepository } from '../../src/storage/FileIndexRepository';
import { findFolderNameError } from '../../src/storage/findFolderNameError';
import {
  assertNoteSize,
  clearDanglingFolderId,
  isPastRetention,
} from '../../src/storage/noteRules';
import { applyFileName, createOutputFiles, sortNewestFirst } from '../../src/storage/outputFiles';
import {
  DEFAULT_SETTINGS,
  type Folder,
  type Note,
  type OutputFile,
  type Settings,
} from '../../src/records/records';
import { PICKED_DOCUMENT_ID_PREFIX, type ReadingPosition } from '../../src/records/readingPosition';
import type { Signature } from '../../src/records/signature';
import type { NoteVersion, NoteVersionEntry } from '../../src/records/noteVersion';
import { NoteVersionRepository } from '../../src/storage/NoteVersionRepository';
import { StagingArea } from '../../src/storage/StagingArea';
import type { LaunchReport, NoteListing, OutputProducer, Storage } from '../../src/storage/storage';
import { DeviceError } from '../../src/utils/DeviceError';
import { MAX_ERROR_LOG_LENGTH, type ErrorLogEntry } from '../../src/utils/errorLog/errorLog';
import { createUniqueFileName } from '../../src/utils/fileNames';
import { MemoryFileSystem } from './MemoryFileSystem';
import { MemoryKeyValueStore } from './MemoryKeyValueStore';

/**
 * Keeps records in maps and file contents in `fileSystem`. It never fails unless a test makes it,
 * for example with `jest.spyOn(storage, 'saveNote').mockRejectedValueOnce(error)`.
 */
export class MemoryStorage implements Storage {
  readonly notes = new Map<string, Note>();
  readonly folders = new Map<string, Folder>();
  readonly files = new Map<string, OutputFile>();
  readonly readingPositions = new Map<string, ReadingPosition>();
  readonly signatures = new Map<string, Signature>();
  readonly fileSystem: MemoryFileSystem;
  settings = DEFAULT_SETTINGS;
  private readonly fileIndex = new FileIndexRepository(new MemoryKeyValueStore(), async (id) =>
    this.files.has(id),
  );
  errorLog: ErrorLogEntry[] = [];
  private firstNoteIds: string[] = [];
  private readonly versions = new NoteVersionRepository(new MemoryFileSystem());

  constructor(fileSystem = new MemoryFileSystem()) {
    this.fileSystem = fileSystem;
  }

  async open(): Promise<LaunchReport> {
    await this.fileSystem.clearCache();
    return { wasJobInterrupted: false };
  }

  async getNotes(): Promise<NoteListing> {
    for (const note of this.notes.values()) if (isPastRetention(note)) this.notes.delete(note.id);
    const folderIds = new Set(this.folders.keys());
    const notes = [...this.notes.values()].map((note) => clearDanglingFolderId(note, folderIds));
    return { notes, unreadableCount: 0 };
  }

  async getFirstNotes(): Promise<Note[]> {
    return this.firstNoteIds.flatMap((id) => this.notes.get(id) ?? []);
  }

  async setFirstNoteIds(ids: string[]): Promise<void> {
    this.firstNoteIds = ids;
  }

  async saveNote(note: Note): Promise<void> {
    assertNoteSize(note);
    this.notes.set(note.id, { ...note });
  }

  async saveNotes(notes: readonly Note[]): Promise<void> {
    for (const note of notes) await this.saveNote(note);
  }

  async deleteNote(id: string): Promise<void> {
    await this.versions.deleteVersions(id);
    this.notes.delete(id);
  }

  listNoteVersions(noteId: string): Promise<NoteVersionEntry[]> {
    return this.versions.listVersions(noteId);
  }

  getNoteVersion(noteId: string, versionId: string): Promise<NoteVersion> {
    return this.versions.readVersion(noteId, versionId);
  }

  async addNoteVersion(noteId: string, version: NoteVersion): Promise<void> {
    if (this.notes.has(noteId)) await this.versions.addVersion(noteId, version);
  }

  clearNoteVersions(noteId: string): Promise<void> {
    return this.versions.deleteVersions(noteId);
  }

  async getFolders(): Promise<Folder[]> {
    return [...this.folders.values()].sort((first, second) => first.sortOrder - second.sortOrder);
  }

  async saveFolder(folder: Folder): Promise<void> {
    const nameError = findFolderNameError(folder.name, [...this.folders.values()], folder.id);
    if (nameError) throw nameError;
    this.folders.set(folder.id, { ...folder, name: folder.name.trim() });
  }

  async deleteFolder(id: string): Promise<void> {
    this.folders.delete(id);
  }

  async getSettings(): Promise<Settings> {
    return this.settings;
  }

  async updateSettings(changes: Partial<Settings>): Promise<Settings> {
    this.settings = { ...this.settings, ...changes };
    return this.settings;
  }

  async listFiles(): Promise<OutputFile[]> {
    const paths = new Set(this.fileSystem.listPaths('documents'));
    for (const file of this.files.values()) if (!paths.has(file.path)) this.files.delete(file.id);
    return sortNewestFirst([...this.files.values()]);
  }

  getFileUri(file: OutputFile): string {
    return this.fileSystem.resolveUri('documents', file.path);
  }

  async addFiles(produce: OutputProducer): Promise<OutputFile[]> {
    const staging = new StagingArea(this.fileSystem, randomUUID);
    let files: OutputFile[] = [];
    try {
      files = createOutputFiles(await staging.writeOutputs(produce), this.listFileNames());
      for (const file of files) this.files.set(file.id, file);
      for (const file of files) {
        await this.fileSystem.moveFile(staging.getOutputUri(file.id), this.getFileUri(file));
      }
      return files;
    } catch (error) {
      for (const file of files) await this.deleteFile(file.id);
      await staging.deleteOutputs();
      throw error;
    }
  }

  async renameFile(id: string, typedName: string): Promise<OutputFile> {
    const file = this.files.get(id);
    if (!file) throw new DeviceError('fileMissing');
    const otherNames = this.listFileNames().filter((name) => name !== file.name);
    const renamedFile = applyFileName(file, createUniqueFileName(typedName, file.kind, otherNames));
    if (renamedFile.name === file.name) return file;
    await this.fileSystem.moveFile(this.getFileUri(file), this.getFileUri(renamedFile));
    this.files.set(id, renamedFile);
    return renamedFile;
  }

  async deleteFile(id: string): Promise<void> {
    const file = this.files.get(id);
    if (file) await this.fileSystem.deleteEntry(this.getFileUri(file));
    this.files.delete(id);
    this.readingPositions.delete(id);
    await this.fileIndex.deleteEntries([id]);
  }

  async clearFiles(): Promise<void> {
    for (const id of this.files.keys()) await this.deleteFile(id);
  }

  getIndexProgress = () => this.fileIndex.getProgress();
  getFilePreview = (fileId: string) => this.fileIndex.getPreview(fileId);
  saveFilePreview = (preview: FilePreview) => this.fileIndex.savePreview(preview);
  listChunkWords = () => this.fileIndex.listWords();
  getChunkText = (chunkId: string) => this.fileIndex.getChunkText(chunkId);
  saveTextChunk = (chunk: TextChunk) => this.fileIndex.saveChunk(chunk);

  async listReadingPositions(): Promise<ReadingPosition[]> {
    return [...this.readingPositions.values()].sort((first, second) =>
      second.readAt.localeCompare(first.readAt),
    );
  }

  async saveReadingPosition(position: ReadingPosition): Promise<void> {
    if (position.id.startsWith(PICKED_DOCUMENT_ID_PREFIX) || this.files.has(position.id)) {
      this.readingPositions.set(position.id, position);
    }
  }

  async listSignatures(): Promise<Signature[]> {
    return [...this.signatures.values()].sort((first, second) =>
      second.createdAt.localeCompare(first.createdAt),
    );
  }

  async saveSignature(signature: Signature): Promise<void> {
    this.signatures.set(signature.id, signature);
  }

  async deleteSignature(id: string): Promise<void> {
    this.signatures.delete(id);
  }

  async getErrorLog(): Promise<ErrorLogEntry[]> {
    return this.errorLog;
  }

  async appendToErrorLog(entry: ErrorLogEntry): Promise<void> {
    this.errorLog = [...this.errorLog, entry].slice(-MAX_ERROR_LOG_LENGTH);
  }

  async clearAllData(): Promise<void> {
    this.readingPositions.clear();
    this.signatures.clear();
    this.errorLog = [];
    await this.versions.deleteAllVersions();
    this.firstNoteIds = [];
    this.notes.clear();
    this.folders.clear();
    this.settings = DEFAULT_SETTINGS;
    await this.clearFiles();
    await this.fileSystem.clearCache();
  }

  private listFileNames(): string[] {
    return [...this.files.values()].map((file) => file.name);
  }
}
