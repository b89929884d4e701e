import * as v from 'valibot';

import {
  APP_LOCK_DELAYS_SECONDS,
  DEFAULT_SETTINGS,
  EDITOR_FONT_SIZES,
  FILE_KINDS,
  FILE_SOURCES,
  LANGUAGE_CODES,
  NOTE_COLOR_COUNT,
  RESUMABLE_TRANSFERS,
  THEME_SETTINGS,
} from '../records/records';

const idSchema = v.pipe(v.string(), v.nonEmpty());
const timestampSchema = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text)), 'Invalid timestamp'),
);

export const noteSchema = v.object({
  id: idSchema,
  title: v.string(),
  bodyHtml: v.string(),
  bodyText: v.string(),
  colorIndex: v.nullable(
    v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(NOTE_COLOR_COUNT - 1)),
  ),
  folderId: v.nullable(v.string()),
  pinned: v.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: v.nullable(timestampSchema),
});

export const folderSchema = v.object({
  id: idSchema,
  name: v.string(),
  createdAt: timestampSchema,
  sortOrder: v.pipe(v.number(), v.finite()),
});

export const fileRecordSchema = v.object({
  id: idSchema,
  name: v.string(),
  path: v.string(),
  mimeType: v.string(),
  sizeBytes: v.number(),
  kind: v.picklist(FILE_KINDS),
  source: v.picklist(FILE_SOURCES),
  sourceNoteId: v.nullable(v.string()),
  createdAt: timestampSchema,
  /** Present only while a rename is in progress. */
  pendingName: v.optional(v.string()),
});

/** Exists from the start of `addFiles` until its commit. `files` are the outputs to roll back. */
export const journalSchema = v.object({ id: idSchema, files: v.array(fileRecordSchema) });

/** A missing or invalid setting takes its default. */
export const settingsSchema = v.object({
  editorFontSize: v.fallback(v.picklist(EDITOR_FONT_SIZES), DEFAULT_SETTINGS.editorFontSize),
  showCounts: v.fallback(v.boolean(), DEFAULT_SETTINGS.showCounts),
  haptics: v.fallback(v.boolean(), DEFAULT_SETTINGS.haptics),
  theme: v.fallback(v.picklist(THEME_SETTINGS), DEFAULT_SETTINGS.theme),
  language: v.fallback(v.picklist([...LANGUAGE_CODES, 'system']), DEFAULT_SETTINGS.language),
  lastOptions: v.fallback(
    v.record(v.string(), v.record(v.string(), v.union([v.string(), v.number(), v.boolean()]))),
    {},
  ),
  // An unknown delay must not turn the lock off.
  appLockDelaySeconds: v.fallback(v.nullish(v.picklist(APP_LOCK_DELAYS_SECONDS), null), 0),
  lastBackupAt: v.fallback(v.nullable(timestampSchema), DEFAULT_SETTINGS.lastBackupAt),
  sharedBackupAt: v.fallback(v.nullable(timestampSchema), null),
  recentImports: v.fallback(
    v.nullable(v.object({ lastImportAt: timestampSchema, noteCount: v.number() })),
    null,
  ),
  backupReminderDismissedAt: v.fallback(v.nullable(timestampSchema), null),
  unfinishedTransfer: v.fallback(v.nullable(v.picklist(RESUMABLE_TRANSFERS)), null),
});

export type FileRecord = v.InferOutput<typeof fileRecordSchema>;
export type Journal = v.InferOutput<typeof journalSchema>;

/** Returns undefined if `json` is malformed or does not match `schema`. */
export function parseRecord<Value>(
  schema: v.GenericSchema<unknown, Value>,
  json: string,
): Value | undefined {
  try {
    return v.parse(schema, JSON.parse(json));
  } catch {
    return undefined;
  }
}
