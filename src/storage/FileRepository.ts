import type { FileSystem } from '../device/fileSystem';
import type { KeyValueStore } from '../device/keyValueStore';
import { DeviceError } from '../utils/DeviceError';
import { createUniqueFileName } from '../utils/fileNames';
import { attemptCleanup } from './attemptCleanup';
import {
  applyFileName,
  createOutputFiles,
  EXPORTS_DIRECTORY,
  sortNewestFirst,
  type WrittenOutput,
} from './outputFiles';
import type { OutputFile } from '../records/records';
import { fileRecordSchema, journalSchema, type FileRecord, type Journal } from './recordSchemas';
import { RecordTable } from './RecordTable';
import type { StagingArea } from './StagingArea';
import { FILE_KEY_PREFIX, JOURNAL_KEY_PREFIX } from './storageKeys';

/** Deletes whatever else is stored under the ids of files. */
type DeleteDependents = (fileIds: readonly string[]) => Promise<void>;

function listPossibleNames({ name, pendingName }: FileRecord): string[] {
  return pendingName ? [name, pendingName] : [name];
}

/** Returns `record` under the name that its file has on disk, or undefined if it has no file. */
function locateFile(record: FileRecord, diskNames: ReadonlySet<string>): OutputFile | undefined {
  // The same object, so that a new listing renders no row again.
  if (record.pendingName === undefined) return diskNames.has(record.name) ? record : undefined;
  const { pendingName, ...file } = record;
  if (diskNames.has(file.name)) return file;
  return diskNames.has(pendingName) ? applyFileName(file, pendingName) : undefined;
}

/**
 * The exports directory and its records. Writes are ordered so that the process can end between
 * any two of them; docs/stored-format.md lists the sequences. Calls must not overlap.
 */
export class FileRepository {
  private readonly fileSystem: FileSystem;
  private readonly records: RecordTable<FileRecord>;
  private readonly journals: RecordTable<Journal>;
  private readonly deleteDependents: DeleteDependents;

  constructor(store: KeyValueStore, fileSystem: FileSystem, deleteDependents: DeleteDependents) {
    this.deleteDependents = deleteDependents;
    this.fileSystem = fileSystem;
    this.records = new RecordTable(store, FILE_KEY_PREFIX, fileRecordSchema, { isCached: true });
    this.journals = new RecordTable(store, JOURNAL_KEY_PREFIX, journalSchema);
  }

  getFileUri(file: OutputFile): string {
    return this.fileSystem.resolveUri('documents', file.path);
  }

  async listFiles(): Promise<OutputFile[]> {
    const { rows } = await this.records.readRows();
    const diskNames = new Set(await this.listDiskNames());
    const uncommittedIds = new Set((await this.listUncommittedFiles()).map((file) => file.id));
    const files: OutputFile[] = [];
    const missingIds: string[] = [];
    for (const record of rows.filter(({ id }) => !uncommittedIds.has(id))) {
      const file = locateFile(record, diskNames);
      if (file) files.push(file);
      else missingIds.push(record.id);
      if (file && record.pendingName) await attemptCleanup(this.records.writeRow(file));
    }
    await attemptCleanup(this.deleteRecords(missingIds));
    return sortNewestFirst(files);
  }

  async renameFile(id: string, typedName: string): Promise<OutputFile> {
    const file = (await this.listFiles()).find((listedFile) => listedFile.id === id);
    if (!file) throw new DeviceError('fileMissing');
    const otherNames = (await this.listReservedNames()).filter((name) => name !== file.name);
    const renamedFile = applyFileName(file, createUniqueFileName(typedName, file.kind, otherNames));
    if (renamedFile.name === file.name) return file;

    await this.records.writeRow({ ...file, pendingName: renamedFile.name });
    await this.fileSystem.moveFile(this.getFileUri(file), this.getFileUri(renamedFile));
    await attemptCleanup(this.records.writeRow(renamedFile));
    return renamedFile;
  }

  async deleteFile(id: string): Promise<void> {
    const record = await this.records.readRow(id);
    if (!record) return;
    for (const name of listPossibleNames(record)) {
      await this.fileSystem.deleteEntry(this.getFileUri(applyFileName(record, name)));
    }
    await attemptCleanup(this.deleteRecords([id]));
  }

  async clearFiles(): Promise<void> {
    const ids = await this.records.listIds();
    await this.fileSystem.deleteEntry(this.getExportsUri());
    await attemptCleanup(this.deleteRecords(ids));
  }

  beginTransaction(transactionId: string): Promise<void> {
    return this.journals.writeRow({ id: transactionId, files: [] });
  }

  async commitTransaction(
    transactionId: string,
    outputs: readonly WrittenOutput[],
    staging: StagingArea,
  ): Promise<OutputFile[]> {
    const files = createOutputFiles(outputs, await this.listReservedNames());
    await this.journals.writeRow({ id: transactionId, files });
    for (const file of files) {
      await this.fileSystem.moveFile(staging.getOutputUri(file.id), this.getFileUri(file));
      await this.records.writeRow(file);
    }
    await this.journals.deleteRow(transactionId);
    return files;
  }

  async listOpenTransactionIds(): Promise<string[]> {
    return (await this.journals.readRows()).rows.map((journal) => journal.id);
  }

  async rollBackTransaction(transactionId: string): Promise<void> {
    const journal = await this.journals.readRow(transactionId);
    if (!journal) return;
    for (const file of journal.files) await this.fileSystem.deleteEntry(this.getFileUri(file));
    await this.records.deleteRows(journal.files.map((file) => file.id));
    await this.journals.deleteRow(transactionId);
  }

  clearCache(): void {
    this.records.clearCache();
  }

  /** The records go last: while one remains, the next listing repeats this. */
  private async deleteRecords(ids: readonly string[]): Promise<void> {
    await this.deleteDependents(ids);
    await this.records.deleteRows(ids);
  }

  private getExportsUri(): string {
    return this.fileSystem.resolveUri('documents', EXPORTS_DIRECTORY);
  }

  private async listDiskNames(): Promise<string[]> {
    const names = await this.fileSystem.listDirectory(this.getExportsUri());
    // iOS decomposes accented letters in file names, and records hold the composed form.
    return names.map((name) => name.normalize('NFC'));
  }

  private async listUncommittedFiles(): Promise<OutputFile[]> {
    return (await this.journals.readRows()).rows.flatMap((journal) => journal.files);
  }

  /** Includes names that only a stale record holds: its cleanup must not affect a newer file. */
  private async listReservedNames(): Promise<string[]> {
    const { rows } = await this.records.readRows();
    return [
      ...(await this.listDiskNames()),
      ...(await this.listUncommittedFiles()).map((file) => file.name),
      ...rows.flatMap(listPossibleNames),
    ];
  }
}
