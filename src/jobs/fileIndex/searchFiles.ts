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

function matchFile(
  file: OutputFile,
  chunks: readonly ChunkWords[],
  terms: string[],
): FileMatch | undefined {
  const name = getFoldedName(file);
  const textTerms = terms.filter((term) => !name.includes(term));
  const quotedTerms = textTerms.length > 0 ? textTerms : terms;
  const fullChunk = chunks.find(({ words }) => containsTerms(words, quotedTerms));
  if (fullChunk || textTerms.length === 0) return { file, chunkId: fullChunk?.id };
  if (textTerms.length === 1 || chunks.length === 1) return undefined;
  const termChunks = textTerms.map((term) => chunks.find(({ words }) => words.includes(term)));
  return termChunks.includes(undefined) ? undefined : { file, chunkId: termChunks[0]?.id };
}

/**
 * Returns the first `maxCount` of the `files` that have every one of the folded `terms` in their
 * name or their text. Those whose name alone matches come first.
 */
export function searchFiles(
  files: readonly OutputFile[],
  index: WordIndex,
  terms: string[],
  maxCount = Infinity,
): FileMatch[] {
  if (terms.length === 0) return files.slice(0, maxCount).map((file) => ({ file }));
  const nameMatches: OutputFile[] = [];
  const otherFiles: OutputFile[] = [];
  for (const file of files) {
    (containsTerms(getFoldedName(file), terms) ? nameMatches : otherFiles).push(file);
  }
  const matches: FileMatch[] = [];
  for (const file of nameMatches.concat(otherFiles)) {
    if (matches.length === maxCount) break;
    const match = matchFile(file, index.get(file.id) ?? [], terms);
    if (match) matches.push(match);
  }
  return matches;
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
