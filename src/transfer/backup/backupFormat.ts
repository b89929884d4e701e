// docs/backup-format.md describes the layout.
import * as v from 'valibot';

import { FILE_KINDS, FILE_SOURCES } from '../../records/records';
import type { ByteSource } from '../../utils/byteStreams';
import { decodeLatin1 } from '../../utils/latin1';
import type { InputFile } from '../inputFile';
import { format1ManifestSchema, format1NoteSchema, timestampSchema } from './format1Schemas';

export const BACKUP_FORMAT_VERSION = 2;
export const MANIFEST_FILE_NAME = 'deckle-backup.json';

const AGE_PASSWORD_SIGNATURE = 'age-encryption.org/v1\n-> scrypt ';

export const manifestVersionSchema = v.object({ formatVersion: v.number() });

const backupFileSchema = v.object({
  /** Relative to the manifest. */
  path: v.string(),
  name: v.string(),
  sizeBytes: v.number(),
  kind: v.picklist(FILE_KINDS),
  source: v.picklist(FILE_SOURCES),
  sourceNoteId: v.nullable(v.string()),
  createdAt: timestampSchema,
});

const manifestSchema = v.object({
  ...format1ManifestSchema.entries,
  formatVersion: v.literal(BACKUP_FORMAT_VERSION),
  files: v.array(backupFileSchema),
});

const backupNoteSchema = v.omit(format1NoteSchema, ['bodyText']);

export type BackupManifest = v.InferOutput<typeof manifestSchema>;
export type BackupFile = v.InferOutput<typeof backupFileSchema>;
export type BackupNote = v.InferOutput<typeof backupNoteSchema>;

/** The schemas that read one format as the current one. */
interface FormatSchemas {
  manifest: v.GenericSchema<unknown, BackupManifest>;
  noteFile: v.GenericSchema<unknown, BackupNote[]>;
}

export const SCHEMAS_BY_FORMAT: Partial<Record<number, FormatSchemas>> = {
  1: {
    manifest: v.pipe(
      format1ManifestSchema,
      v.transform((manifest): BackupManifest => ({ ...manifest, formatVersion: 2, files: [] })),
    ),
    noteFile: v.array(format1NoteSchema),
  },
  2: { manifest: manifestSchema, noteFile: v.array(backupNoteSchema) },
};

/** The manifest is below the root in a backup that was unzipped and then zipped as a directory. */
export function findManifestFile(files: InputFile[]): InputFile | undefined {
  return files.find((file) => `/${file.name}`.endsWith(`/${MANIFEST_FILE_NAME}`));
}

export async function isEncryptedBackup(source: ByteSource): Promise<boolean> {
  return (
    decodeLatin1(await source.read(0, AGE_PASSWORD_SIGNATURE.length)) === AGE_PASSWORD_SIGNATURE
  );
}
