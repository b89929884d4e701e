import { parseNoteHtml } from '../../src/notes/parseNote';
import { serializeNoteBody } from '../../src/notes/serializeNote';
import type { Folder, Note } from '../../src/records/records';
import type { Storage } from '../../src/storage/storage';
import { STRIPE_COLORS } from '../../src/theme/palette';
import { SAMPLE_FOLDER_NAMES, SAMPLE_NOTES, type SampleNote } from './sampleNotes';
import { drawSamplePdf, SAMPLE_PDFS } from './samplePdfs';

const HOUR_MS = 60 * 60 * 1000;

function buildSampleRecord(sample: SampleNote, folders: Folder[]): Note {
  const timestamp = new Date(Date.now() - sample.ageHours * HOUR_MS).toISOString();
  const colorIndex = STRIPE_COLORS.findIndex(({ name }) => name === sample.colorName);
  return {
    id: crypto.randomUUID(),
    title: sample.title,
    ...serializeNoteBody(parseNoteHtml(sample.html)),
    colorIndex: colorIndex < 0 ? null : colorIndex,
    folderId: folders.find(({ name }) => name === sample.folderName)?.id ?? null,
    pinned: sample.isPinned ?? false,
    createdAt: timestamp,
    updatedAt: timestamp,
    deletedAt: sample.isDeleted ? timestamp : null,
  };
}

async function isStorageEmpty(storage: Storage): Promise<boolean> {
  const { notes } = await storage.getNotes();
  const records = [...notes, ...(await storage.getFolders()), ...(await storage.listFiles())];
  return records.length === 0;
}

/** Does nothing unless `storage` is empty, so a reload keeps the developer's changes. */
export async function loadSampleData(storage: Storage): Promise<void> {
  if (!(await isStorageEmpty(storage))) return;

  const createdAt = new Date().toISOString();
  const folders = SAMPLE_FOLDER_NAMES.map((name, sortOrder) => ({
    id: crypto.randomUUID(),
    name,
    createdAt,
    sortOrder,
  }));
  for (const folder of folders) await storage.saveFolder(folder);
  for (const sample of SAMPLE_NOTES) await storage.saveNote(buildSampleRecord(sample, folders));
  for (const sample of SAMPLE_PDFS) {
    await storage.addFiles(async (createFile) => {
      const sink = await createFile({ name: sample.name, kind: 'pdf', source: sample.source });
      await sink.write(await drawSamplePdf(sample));
    });
  }
}
