import fc from 'fast-check';

import { PICKED_DOCUMENT_ID_PREFIX } from '../../src/records/readingPosition';
import { DEFAULT_SETTINGS, type Folder, type Note, type Settings } from '../../src/records/records';
import type { Signature } from '../../src/records/signature';
import type { Storage } from '../../src/storage/storage';
import { buildFolderRecord, buildNoteRecord } from '../support/recordBuilders';

/** What storage has acknowledged. The maps are keyed by id. */
export interface Model {
  notes: Map<string, Note>;
  /** The titles of each note's versions, newest first. */
  versionTitles: Map<string, string[]>;
  folders: Map<string, Folder>;
  files: Map<string, { name: string; content: string }>;
  settings: Settings;
  lastPageNumbers: Map<string, number>;
  signatures: Map<string, Signature>;
  thumbnailUris: Map<string, string>;
  /** Keyed by chunk id. */
  chunks: Map<string, { fileId: string; text: string }>;
  errorCount: number;
}

export interface UserAction {
  description: string;
  /** A bulk action may stop halfway. Every other action takes full effect or none. */
  isBulkAction?: boolean;
  /** Updates `model` only after `storage` has resolved. */
  run(storage: Storage, model: Model): Promise<void>;
}

export function createEmptyModel(): Model {
  return {
    notes: new Map(),
    versionTitles: new Map(),
    folders: new Map(),
    files: new Map(),
    settings: DEFAULT_SETTINGS,
    lastPageNumbers: new Map(),
    signatures: new Map(),
    thumbnailUris: new Map(),
    chunks: new Map(),
    errorCount: 0,
  };
}

function selectFileId(model: Model, index: number): string | undefined {
  return [...model.files.keys()][index % model.files.size];
}

function deleteFileDependents(model: Model, fileId: string): void {
  model.lastPageNumbers.delete(fileId);
  model.thumbnailUris.delete(fileId);
  for (const [id, chunk] of model.chunks) if (chunk.fileId === fileId) model.chunks.delete(id);
}

// Few distinct values, so that actions often collide.
const recordId = fc.constantFrom('a', 'b', 'c');
const fileName = fc.constantFrom('Report', 'report', 'Report (2)', 'Scan');

const saveNote = fc.tuple(recordId, fc.uuid()).map(([id, title]): UserAction => ({
  description: `save note ${id}`,
  run: async (storage, model) => {
    const note = buildNoteRecord({ id, title });
    await storage.saveNote(note);
    model.notes.set(id, note);
    model.versionTitles.set(id, model.versionTitles.get(id) ?? []);
  },
}));

const saveNotes = fc.array(fc.uuid(), { minLength: 2, maxLength: 3 }).map((ids): UserAction => ({
  description: `save ${ids.length} notes`,
  isBulkAction: true,
  run: async (storage, model) => {
    const notes = ids.map((id) => buildNoteRecord({ id }));
    await storage.saveNotes(notes);
    for (const note of notes) {
      model.notes.set(note.id, note);
      model.versionTitles.set(note.id, []);
    }
  },
}));

const deleteNote = recordId.map((id): UserAction => ({
  description: `delete note ${id}`,
  isBulkAction: true,
  run: async (storage, model) => {
    await storage.deleteNote(id);
    model.notes.delete(id);
    model.versionTitles.delete(id);
  },
}));

const addNoteVersion = fc.tuple(recordId, fc.uuid()).map(([id, title]): UserAction => ({
  description: `add a version of note ${id}`,
  run: async (storage, model) => {
    await storage.addNoteVersion(id, buildNoteRecord({ title }));
    model.versionTitles.get(id)?.unshift(title);
  },
}));

const setFirstNoteIds = fc.uniqueArray(recordId).map((ids): UserAction => ({
  description: `put notes ${ids.join(', ')} first`,
  run: async (storage, model) => {
    await storage.setFirstNoteIds(ids);
    expect(await storage.getFirstNotes()).toEqual(ids.flatMap((id) => model.notes.get(id) ?? []));
  },
}));

const clearNoteVersions = recordId.map((id): UserAction => ({
  description: `clear the versions of note ${id}`,
  isBulkAction: true,
  run: async (storage, model) => {
    await storage.clearNoteVersions(id);
    model.versionTitles.get(id)?.splice(0);
  },
}));

const saveFolder = fc.tuple(recordId, fc.uuid()).map(([id, suffix]): UserAction => ({
  description: `save folder ${id}`,
  run: async (storage, model) => {
    const folder = buildFolderRecord({ id, name: id + suffix });
    await storage.saveFolder(folder);
    model.folders.set(id, folder);
  },
}));

const deleteFolder = recordId.map((id): UserAction => ({
  description: `delete folder ${id}`,
  run: async (storage, model) => {
    await storage.deleteFolder(id);
    model.folders.delete(id);
  },
}));

const updateSettings = fc.constantFrom('haptics', 'showCounts').map((key): UserAction => ({
  description: `toggle ${key}`,
  run: async (storage, model) => {
    const changes = { [key]: !model.settings[key] };
    await storage.updateSettings(changes);
    model.settings = { ...model.settings, ...changes };
  },
}));

const addFiles = fc
  .array(fc.record({ name: fileName, content: fc.uuid() }), { minLength: 1, maxLength: 3 })
  .map((outputs): UserAction => ({
    description: `add files ${outputs.map(({ name }) => name).join(', ')}`,
    run: async (storage, model) => {
      const files = await storage.addFiles(async (createFile) => {
        for (const { name, content } of outputs) {
          const sink = await createFile({ name, kind: 'pdf', source: 'split' });
          await sink.write(Buffer.from(content.slice(0, 8)));
          await sink.write(Buffer.from(content.slice(8)));
        }
      });
      files.forEach(({ id, name }, index) =>
        model.files.set(id, { name, content: outputs[index]!.content }),
      );
    },
  }));

const renameFile = fc.tuple(fc.nat(9), fileName).map(([index, typedName]): UserAction => ({
  description: `rename file ${index} to ${typedName}`,
  run: async (storage, model) => {
    const id = selectFileId(model, index);
    if (!id) return;
    const { name } = await storage.renameFile(id, typedName);
    model.files.get(id)!.name = name;
  },
}));

const deleteFile = fc.nat(9).map((index): UserAction => ({
  description: `delete file ${index}`,
  run: async (storage, model) => {
    const id = selectFileId(model, index);
    if (!id) return;
    await storage.deleteFile(id);
    model.files.delete(id);
    deleteFileDependents(model, id);
  },
}));

const readFile = fc
  .tuple(fc.nat(9), fc.integer({ min: 1, max: 9 }))
  .map(([index, pageNumber]): UserAction => ({
    description: `read file ${index} to page ${pageNumber}`,
    run: async (storage, model) => {
      const id = selectFileId(model, index) ?? `${PICKED_DOCUMENT_ID_PREFIX}${index}`;
      await storage.saveReadingPosition({
        id,
        pageNumber,
        pageCount: 9,
        readAt: new Date().toISOString(),
      });
      model.lastPageNumbers.set(id, pageNumber);
    },
  }));

const saveSignature = fc.tuple(recordId, fc.nat(9)).map(([id, tenths]): UserAction => ({
  description: `save signature ${id}`,
  run: async (storage, model) => {
    const signature = {
      id,
      createdAt: new Date().toISOString(),
      strokes: [[{ x: tenths / 10, y: 0.5 }]],
      strokeWidth: 0.01,
      aspectRatio: 3,
    };
    await storage.saveSignature(signature);
    model.signatures.set(id, signature);
  },
}));

const deleteSignature = recordId.map((id): UserAction => ({
  description: `delete signature ${id}`,
  run: async (storage, model) => {
    await storage.deleteSignature(id);
    model.signatures.delete(id);
  },
}));

const indexFile = fc.nat(9).map((index): UserAction => ({
  description: `index file ${index}`,
  run: async (storage, model) => {
    const fileId = selectFileId(model, index);
    if (!fileId) return;
    const thumbnailUri = `data:,${fileId}`;
    await storage.saveFilePreview({ id: fileId, status: 'readable', thumbnailUri });
    model.thumbnailUris.set(fileId, thumbnailUri);
    for (const endOffset of [20, null]) {
      const text = `up to ${endOffset}`;
      const chunk = await storage.saveTextChunk({ fileId, endOffset, text, words: text });
      model.chunks.set(chunk!.id, { fileId, text });
    }
  },
}));

const logError: UserAction = {
  description: 'log an error',
  run: async (storage, model) => {
    await storage.appendToErrorLog({
      loggedAt: new Date().toISOString(),
      source: 'task',
      errors: [],
    });
    model.errorCount++;
  },
};

const clearFiles: UserAction = {
  description: 'clear files',
  isBulkAction: true,
  run: async (storage, model) => {
    await storage.clearFiles();
    for (const id of model.files.keys()) deleteFileDependents(model, id);
    model.files.clear();
  },
};

const clearAllData: UserAction = {
  description: 'clear all data',
  isBulkAction: true,
  run: async (storage, model) => {
    await storage.clearAllData();
    Object.assign(model, createEmptyModel());
  },
};

export const userActionArbitrary = fc.oneof(
  { arbitrary: saveNote, weight: 4 },
  { arbitrary: addNoteVersion, weight: 5 },
  { arbitrary: addFiles, weight: 4 },
  { arbitrary: renameFile, weight: 4 },
  { arbitrary: deleteFile, weight: 2 },
  { arbitrary: indexFile, weight: 4 },
  { arbitrary: readFile, weight: 3 },
  fc.constant(logError),
  saveNotes,
  deleteNote,
  clearNoteVersions,
  setFirstNoteIds,
  saveFolder,
  deleteFolder,
  saveSignature,
  deleteSignature,
  updateSettings,
  fc.constantFrom(clearFiles, clearAllData),
);
