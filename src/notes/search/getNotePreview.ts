import { truncateText } from '../../utils/truncateText';
import { findSourceIndex, foldText } from './foldText';
import { getFoldedNote, type NoteText } from './searchNotes';

// The words of a first line that fit in a card's title on a small phone.
const VISIBLE_TITLE = /^\s*\S.{0,29}(?:\s|$)/;
const MAX_CONTEXT_LENGTH = 16;

/** Returns the index in `bodyText` of the earliest of `terms` at or after `fromIndex`. */
function findFirstMatch(note: NoteText, terms: string[], fromIndex: number): number | undefined {
  const foldedFromIndex = foldText(note.bodyText.slice(0, fromIndex)).length;
  const foldedIndexes = terms
    .map((term) => getFoldedNote(note).bodyText.indexOf(term, foldedFromIndex))
    .filter((index) => index >= 0);
  if (foldedIndexes.length === 0) return undefined;
  return findSourceIndex(note.bodyText, Math.min(...foldedIndexes));
}

/** Returns the start of the line, or else of a word, shortly before `matchIndex`. */
function findContextStart(text: string, matchIndex: number): number {
  const windowStart = Math.max(0, matchIndex - MAX_CONTEXT_LENGTH);
  const context = text.slice(windowStart, matchIndex);
  const lineStart = context.lastIndexOf('\n') + 1;
  if (lineStart > 0 || windowStart === 0) return windowStart + lineStart;
  const wordStart = context.search(/\s/) + 1;
  return wordStart > 0 ? windowStart + wordStart : matchIndex;
}

/**
 * Returns one line of the note's text: from just before the first of the search `terms`, or else
 * from the start. An untitled note's preview continues after the words that serve as its title.
 */
export function getNotePreview(note: NoteText, terms: string[], maxLength: number): string {
  const { title, bodyText } = note;
  const titleEnd = title.trim() === '' ? (VISIBLE_TITLE.exec(bodyText)?.[0].length ?? 0) : 0;
  const matchIndex = findFirstMatch(note, terms, titleEnd);
  const start = matchIndex === undefined ? titleEnd : findContextStart(bodyText, matchIndex);
  const text = truncateText(bodyText.slice(start).trimStart(), maxLength);
  if (text === '') return '';
  const isLineStart = start === 0 || bodyText[start - 1] === '\n';
  const line = text.replace(/\s+/g, (gap) => (gap.includes('\n') ? ' · ' : ' '));
  return isLineStart ? line : `…${line}`;
}
