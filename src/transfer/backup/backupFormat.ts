import * as v from 'valibot';

import { folderSchema, noteSchema, settingsSchema } from '../../storage/recordSchemas';
import type { InputFile } from '../inputFile';

// docs/backup-format.md describes the layout.
export const BACKUP_FORMAT_VERSION = 1;
export const MANIFEST_FILE_NAME = 'deckle-backup.json';

export const manifestVersionSchema = v.object({ formatVersion: v.number() });

export const manifestSchema = v.object({
  formatVersion: v.literal(BACKUP_FORMAT_VERSION),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  settings: v.pick(settingsSchema, [
    'editorFontSize',
    'showCounts',
    'haptics',
    'theme',
    'language',
  ]),
  folders: v.array(folderSchema),
  /** Paths relative to the manifest. Each file is a JSON array of notes. */
  noteFiles: v.array(v.string()),
});

export const noteFileSchema = v.array(noteSchema);

export type BackupManifest = v.InferOutput<typeof manifestSchema>;

/** The manifest is below the root in a backup that was unzipped and then zipped as a directory. */
export function findManifestFile(files: InputFile[]): InputFile | undefined {
  return files.find((file) => `/${file.name}`.endsWith(`/${MANIFEST_FILE_NAME}`));
}
