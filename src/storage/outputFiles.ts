import { createUniqueFileName } from '../utils/fileNames';
import { MIME_TYPES, type OutputFile } from '../records/records';
import type { OutputDraft } from './storage';

export const EXPORTS_DIRECTORY = 'exports';

export interface WrittenOutput {
  id: string;
  draft: OutputDraft;
  sizeBytes: number;
}

function getExportPath(name: string): string {
  return `${EXPORTS_DIRECTORY}/${name}`;
}

export function applyFileName(file: OutputFile, name: string): OutputFile {
  return { ...file, name, path: getExportPath(name) };
}

/** Returns one record for each of `outputs`, with names unique among `existingNames`. */
export function createOutputFiles(
  outputs: readonly WrittenOutput[],
  existingNames: readonly string[],
): OutputFile[] {
  const usedNames = [...existingNames];
  const createdAt = new Date().toISOString();
  return outputs.map(({ id, draft, sizeBytes }) => {
    const name = createUniqueFileName(draft.name, draft.kind, usedNames);
    usedNames.push(name);
    return {
      id,
      name,
      path: getExportPath(name),
      mimeType: MIME_TYPES[draft.kind],
      sizeBytes,
      kind: draft.kind,
      source: draft.source,
      sourceNoteId: draft.sourceNoteId ?? null,
      createdAt: draft.createdAt ?? createdAt,
    };
  });
}

/** The outputs of one job share a timestamp, and are ordered by name. */
export function sortNewestFirst(files: readonly OutputFile[]): OutputFile[] {
  // On Hermes, `localeCompare` constructs a native collator for each comparison.
  const collator = new Intl.Collator(undefined, { numeric: true });
  return files
    .map((file) => ({ file, time: Date.parse(file.createdAt) }))
    .sort(
      (first, second) =>
        second.time - first.time || collator.compare(first.file.name, second.file.name),
    )
    .map(({ file }) => file);
}
