// Frozen: users hold backups in this format. It imports nothing from the app, so that no change to
// the stored records can alter what it accepts.
import * as v from 'valibot';

const idSchema = v.pipe(v.string(), v.nonEmpty());

export const timestampSchema = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text)), 'Invalid timestamp'),
);

export const format1NoteSchema = v.object({
  id: idSchema,
  title: v.string(),
  bodyHtml: v.string(),
  bodyText: v.string(),
  colorIndex: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(9))),
  folderId: v.nullable(v.string()),
  pinned: v.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: v.nullable(timestampSchema),
});

export const format1ManifestSchema = v.object({
  formatVersion: v.literal(1),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  settings: v.object({
    editorFontSize: v.fallback(v.picklist([14, 16, 18]), 16),
    showCounts: v.fallback(v.boolean(), true),
    haptics: v.fallback(v.boolean(), true),
    theme: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
    language: v.fallback(
      v.picklist(['system', 'en', 'de', 'es', 'fr', 'it', 'nl', 'pl', 'pt']),
      'system',
    ),
  }),
  folders: v.array(
    v.object({
      id: idSchema,
      name: v.string(),
      createdAt: timestampSchema,
      sortOrder: v.pipe(v.number(), v.finite()),
    }),
  ),
  /** Paths relative to the manifest. Each file is a JSON array of notes. */
  noteFiles: v.array(v.string()),
});
