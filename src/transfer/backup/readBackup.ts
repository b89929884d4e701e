import type { GenericSchema } from 'valibot';

import type { PickedFile } from '../../device/device';
import { findFolderNameError } from '../../storage/findFolderNameError';
import { parseRecord } from '../../storage/recordSchemas';
import { BYTES_PER_MEGABYTE } from '../../utils/byteUnits';
import { assertSizeWithin, readText, type InputFile } from '../inputFile';
import { advanceProgress, type TransferContext } from '../transferContext';
import { TransferError } from '../TransferError';
import { listZipFiles, type ZipFile } from '../zip/listZipFiles';
import {
  BACKUP_FORMAT_VERSION,
  findManifestFile,
  MANIFEST_FILE_NAME,
  manifestVersionSchema,
  SCHEMAS_BY_FORMAT,
  type BackupFile,
  type BackupManifest,
  type BackupNote,
} from './backupFormat';

const MAX_JSON_FILE_BYTES = 10 * BYTES_PER_MEGABYTE;
const MAX_TOTAL_NOTE_BYTES = 1000 * BYTES_PER_MEGABYTE;

export interface ArchivedFile extends BackupFile {
  entry: ZipFile;
}

interface Backup extends BackupManifest {
  notes: BackupNote[];
  files: ArchivedFile[];
}

function hasUniqueIds(records: { id: string }[]): boolean {
  return new Set(records.map((record) => record.id)).size === records.length;
}

/** Reads and validates the records of a backup, without changing anything. */
export async function readBackup(
  { uri, name }: PickedFile,
  context: TransferContext,
): Promise<Backup> {
  function throwDamaged(): never {
    throw new TransferError('backupDamaged', { name });
  }
  async function readJson<Value>(
    file: InputFile,
    schema: GenericSchema<unknown, Value>,
  ): Promise<Value> {
    return parseRecord(schema, await readText(file, MAX_JSON_FILE_BYTES)) ?? throwDamaged();
  }

  const source = await context.device.fileSystem.openSource(uri);
  const files = await listZipFiles({ name, source, slicer: context.slicer });
  const manifestFile = findManifestFile(files);
  if (!manifestFile) throw new TransferError('notBackup', { name });
  const { formatVersion } = await readJson(manifestFile, manifestVersionSchema);
  if (formatVersion > BACKUP_FORMAT_VERSION) throw new TransferError('backupTooNew', { name });
  const schemas = SCHEMAS_BY_FORMAT[formatVersion] ?? throwDamaged();
  const manifest = await readJson(manifestFile, schemas.manifest);
  if (manifest.folders.some((folder) => findFolderNameError(folder.name, []))) throwDamaged();

  const rootPath = manifestFile.name.slice(0, -MANIFEST_FILE_NAME.length);
  // Unzipping on macOS decomposes the accented letters of a name.
  const entriesByPath = new Map(files.map((file) => [file.name.normalize(), file]));
  function getEntry(path: string): ZipFile {
    return entriesByPath.get((rootPath + path).normalize()) ?? throwDamaged();
  }
  const archivedFiles = manifest.files.map((file) => ({ ...file, entry: getEntry(file.path) }));
  if (archivedFiles.some(({ entry, sizeBytes }) => entry.size !== sizeBytes)) throwDamaged();
  const noteFiles = manifest.noteFiles.map(getEntry);
  const totalSize = noteFiles.reduce((total, file) => total + file.size, 0);
  assertSizeWithin(name, totalSize, MAX_TOTAL_NOTE_BYTES);

  const batches: BackupNote[][] = [];
  for (const file of noteFiles) {
    batches.push(await readJson(file, schemas.noteFile));
    await advanceProgress(context, batches.length / noteFiles.length);
  }
  const notes = batches.flat();
  if (!hasUniqueIds(notes) || !hasUniqueIds(manifest.folders)) throwDamaged();
  return { ...manifest, notes, files: archivedFiles };
}
