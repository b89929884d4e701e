import { SerialQueue } from '../utils/SerialQueue';
import { attemptCleanup } from './attemptCleanup';
import { FileIndexRepository } from './FileIndexRepository';
import { FileRepository } from './FileRepository';
import { migrateStore, readFormatVersion } from './migrations';
import { NoteRepository } from './NoteRepository';
import { NoteVersionRepository } from './NoteVersionRepository';
import type { OutputFile } from '../records/records';
import { ReadingPositionRepository } from './ReadingPositionRepository';
import { SignatureRepository } from './SignatureRepository';
import { StagingArea } from './StagingArea';
import type { LaunchReport, OutputProducer, Storage, StorageDependencies } from './storage';
import { FILE_KEY_PREFIX, FORMAT_VERSION_KEY } from './storageKeys';
import { appendToErrorLog, readErrorLog } from './storedErrorLog';
import { mergeSettings, readSettings } from './storedSettings';
import { withKeyCache } from './withKeyCache';

export function createStorage({
  keyValueStore: uncachedStore,
  fileSystem,
  createId,
}: StorageDependencies): Storage {
  const keyValueStore = withKeyCache(uncachedStore);
  const versions = new NoteVersionRepository(fileSystem);
  const notes = new NoteRepository(keyValueStore, versions);
  const signatures = new SignatureRepository(keyValueStore);
  const readingPositions = new ReadingPositionRepository(keyValueStore);
  const fileIndex = new FileIndexRepository(
    keyValueStore,
    async (id) => (await keyValueStore.getItem(FILE_KEY_PREFIX + id)) !== null,
  );
  const files = new FileRepository(keyValueStore, fileSystem, async (ids) => {
    await readingPositions.deletePositions(ids);
    await fileIndex.deleteEntries(ids);
  });
  // Most operations read and then write, so they must not interleave.
  const queue = new SerialQueue();

  function clearCaches(): void {
    for (const cache of [keyValueStore, notes, files]) cache.clearCache();
  }

  async function openStorage(): Promise<LaunchReport> {
    clearCaches();
    const storedVersion = await readFormatVersion(keyValueStore);
    // First, because the writes below need free space on a disk that a job has filled.
    await attemptCleanup(fileSystem.clearCache());
    await migrateStore(keyValueStore, storedVersion);
    const interruptedIds = await files.listOpenTransactionIds();
    for (const id of interruptedIds) await attemptCleanup(files.rollBackTransaction(id));
    return { wasJobInterrupted: interruptedIds.length > 0 };
  }

  async function addFiles(produce: OutputProducer): Promise<OutputFile[]> {
    const transactionId = createId();
    const staging = new StagingArea(fileSystem, createId);
    try {
      await queue.enqueue(() => files.beginTransaction(transactionId));
      // Outside the queue: a job can run for minutes, and may itself read from storage.
      const outputs = await staging.writeOutputs(produce);
      return await queue.enqueue(() => files.commitTransaction(transactionId, outputs, staging));
    } catch (error) {
      // Deleted before the rollback, which needs free space if the job has filled the disk.
      await attemptCleanup(staging.deleteOutputs());
      await attemptCleanup(queue.enqueue(() => files.rollBackTransaction(transactionId)));
      throw error;
    }
  }

  async function clearAllData(): Promise<void> {
    clearCaches();
    await files.clearFiles();
    await versions.deleteAllVersions();
    const keys = (await keyValueStore.getAllKeys()).filter((key) => key !== FORMAT_VERSION_KEY);
    if (keys.length > 0) await keyValueStore.multiRemove(keys);
    await fileSystem.clearCache();
  }

  return {
    open: () => queue.enqueue(openStorage),
    getNotes: () => queue.enqueue(() => notes.getNotes()),
    getFirstNotes: () => queue.enqueue(() => notes.getFirstNotes()),
    setFirstNoteIds: (ids) => queue.enqueue(() => notes.setFirstNoteIds(ids)),
    saveNote: (note) => queue.enqueue(() => notes.saveNote(note)),
    saveNotes: (batch) => queue.enqueue(() => notes.saveNotes(batch)),
    deleteNote: (id) => queue.enqueue(() => notes.deleteNote(id)),
    listNoteVersions: (noteId) => queue.enqueue(() => versions.listVersions(noteId)),
    getNoteVersion: (noteId, id) => queue.enqueue(() => versions.readVersion(noteId, id)),
    addNoteVersion: (noteId, version) => queue.enqueue(() => notes.addVersion(noteId, version)),
    clearNoteVersions: (noteId) => queue.enqueue(() => versions.deleteVersions(noteId)),
    getFolders: () => queue.enqueue(() => notes.getFolders()),
    saveFolder: (folder) => queue.enqueue(() => notes.saveFolder(folder)),
    deleteFolder: (id) => queue.enqueue(() => notes.deleteFolder(id)),
    getSettings: () => queue.enqueue(() => readSettings(keyValueStore)),
    updateSettings: (changes) => queue.enqueue(() => mergeSettings(keyValueStore, changes)),
    listFiles: () => queue.enqueue(() => files.listFiles()),
    getFileUri: (file) => files.getFileUri(file),
    addFiles,
    renameFile: (id, name) => queue.enqueue(() => files.renameFile(id, name)),
    deleteFile: (id) => queue.enqueue(() => files.deleteFile(id)),
    clearFiles: () => queue.enqueue(() => files.clearFiles()),
    getIndexProgress: () => queue.enqueue(() => fileIndex.getProgress()),
    saveFilePreview: (preview) => queue.enqueue(() => fileIndex.savePreview(preview)),
    listChunkWords: () => queue.enqueue(() => fileIndex.listWords()),
    saveTextChunk: (chunk) => queue.enqueue(() => fileIndex.saveChunk(chunk)),
    // Single reads for the rows of a list, which need not wait for each other.
    getFilePreview: (fileId) => fileIndex.getPreview(fileId),
    getChunkText: (chunkId) => fileIndex.getChunkText(chunkId),
    listReadingPositions: () => queue.enqueue(() => readingPositions.listPositions()),
    saveReadingPosition: (position) => queue.enqueue(() => readingPositions.savePosition(position)),
    listSignatures: () => queue.enqueue(() => signatures.listSignatures()),
    saveSignature: (signature) => queue.enqueue(() => signatures.saveSignature(signature)),
    deleteSignature: (id) => queue.enqueue(() => signatures.deleteSignature(id)),
    getErrorLog: () => queue.enqueue(() => readErrorLog(keyValueStore)),
    appendToErrorLog: (entry) => queue.enqueue(() => appendToErrorLog(keyValueStore, entry)),
    clearAllData: () => queue.enqueue(clearAllData),
  };
}
