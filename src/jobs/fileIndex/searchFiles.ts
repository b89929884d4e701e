import { foldText } from '../../notes/search/foldText';
import { getNotePreview } from '../../notes/search/getNotePreview';
import { getFoldedNote, type NoteText } from '../../notes/search/searchNotes';
import type { ChunkWords } from '../../records/fileIndex';
import type { OutputFile } from '../../records/records';

export interface FileMatch {
  file: OutputFile;
  /** The part of the file's text to quote. Undefined if only the name matches. */
  chunkId?: string;
}

/** By file id. */
export type WordIndex = ReadonlyMap<string, readonly ChunkWords[]>;

const MAX_LINE_LENGTH = 120;

// Records are immutable, so an entry is valid for as long as its record is referenced.
const foldedNames = new WeakMap<OutputFile, string>();

function getFoldedName(file: OutputFile): string {
  let name = foldedNames.get(file);
  if (name === undefined) {
    name = foldText(file.name);
    foldedNames.set(file, name);
  }
  return name;
}

/** Folds the names ahead of time, so that the first search need not. */
export function foldFileNames(files: readonly OutputFile[]): void {
  for (const file of files) getFoldedName(file);
}

function containsTerms(text: string, terms: string[]): boolean {
  return terms.every((term) => text.includes(term));
}

export function addToWordIndex(index: WordIndex, chunks: readonly ChunkWords[]): WordIndex {
  const newIndex = new Map(index);
  for (const chunk of chunks) {
    newIndex.set(chunk.fileId, [...(newIndex.get(chunk.fileId) ?? []), chunk]);
  }
  return newIndex;
}

/** Returns the chunk that has all of `terms`, or the first term's if they are in several. */
function findChunk(chunks: readonly ChunkWords[], terms: string[]): ChunkWords | undefined {
  const fullChunk = chunks.find(({ words }) => containsTerms(words, terms));
  if (fullChunk || terms.length === 1 || chunks.length === 1) return fullChunk;
  const termChunks = terms.map((term) => chunks.find(({ words }) => words.includes(term)));
  return termChunks.includes(undefined) ? undefined : termChunks[0];
}

/**
 * Returns the `files` that have every one of the folded `terms` in their name or their text. Those
 * whose name alone matches come first.
 */
export function searchFiles(
  files: readonly OutputFile[],
  index: WordIndex,
  terms: string[],
): FileMatch[] {
  if (terms.length === 0) return files.map((file) => ({ file }));
  const nameMatches: FileMatch[] = [];
  const textMatches: FileMatch[] = [];
  for (const file of files) {
    const name = getFoldedName(file);
    const chunks = index.get(file.id) ?? [];
    const textTerms = terms.filter((term) => !name.includes(term));
    if (textTerms.length === 0) {
      const chunk = chunks.find(({ words }) => containsTerms(words, terms));
      nameMatches.push({ file, chunkId: chunk?.id });
    } else {
      const chunk = findChunk(chunks, textTerms);
      if (chunk) textMatches.push({ file, chunkId: chunk.id });
    }
  }
  return nameMatches.concat(textMatches);
}

/** Returns the terms as a phrase if `chunk` has it, or else the longest that its title lacks. */
export function findQuotedText(chunk: NoteText, terms: string[]): string | undefined {
  const { title: name, bodyText } = getFoldedNote(chunk);
  const longestFirst = [...terms].sort((first, second) => second.length - first.length);
  const candidates = [
    terms.join(' '),
    ...longestFirst.filter((term) => !name.includes(term)),
    ...longestFirst,
  ];
  return candidates.find((candidate) => bodyText.includes(candidate));
}

export function findMatchingLine(chunk: NoteText, terms: string[]): string {
  const match = findQuotedText(chunk, terms);
  return match ? getNotePreview(chunk, [match], MAX_LINE_LENGTH) : '';
}
