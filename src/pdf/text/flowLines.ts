import { MIN_WORD_GAP } from './groupGlyphs';
import type { PageWord } from './pageLayout';
import {
  getGap,
  isOnSameLine,
  MIN_CELL_GAP,
  sortByBaseline,
  type LevelBox,
  type LevelWord,
  type TextRun,
} from './textRuns';
import { toLogicalOrder } from './toLogicalOrder';

interface Line extends LevelBox {
  /** In reading order. */
  words: PageWord[];
  hasCells: boolean;
}

// Distances are in line heights.
const MIN_BLOCK_DISTANCE = 1.5;
const MAX_LINE_DISTANCE = 2.6;
const MAX_JUSTIFIED_GAP = 0.9;
const MIN_WRAPPED_LINE_WIDTH = 9;

const LETTER = /\p{L}/u;
const LIST_MARKER = /^(?:[•◦▪■‣·*–\-\uf0a7\uf0b7]|\(?\d{1,2}[.)]|\(?[a-z]\))$/;
const LINE_END_HYPHEN = /[\p{L}\p{N}][\p{Pd}\u00ad]$/u;
const HYPHENATED_WORD = /\p{L}[-\u00ad\u2010]\n\p{Ll}/u;
// Thai, Chinese and Japanese have no spaces between words.
const UNSPACED_SCRIPT_END = /[\u0e00-\u0e7f\u3000-\u9fff\uff00-\uffef]$/;

function getWidth({ left, right }: LevelBox): number {
  return right - left;
}

/** Justified prose stretches all its spaces, and those after a sentence the most. */
function getMinCellGap(words: readonly LevelWord[]): number {
  const gaps = words
    .slice(1)
    .map((word, index) => getGap(words[index] ?? word, word))
    .sort((first, second) => first - second);
  const medianGap = gaps[Math.floor(gaps.length / 2)] ?? 0;
  return medianGap < MAX_JUSTIFIED_GAP ? Math.max(MIN_CELL_GAP, 4 * medianGap) : MIN_CELL_GAP;
}

function getSeparator(word: LevelWord, next: LevelWord, minCellGap: number): PageWord['separator'] {
  const gap = getGap(word, next);
  if (gap > minCellGap) return '\t';
  return Math.abs(gap) < MIN_WORD_GAP && UNSPACED_SCRIPT_END.test(word.text) ? '' : ' ';
}

/** Simulated bold type and drop shadows draw a word twice. */
function isOverprint(word: LevelWord, previous: LevelWord | undefined): boolean {
  const maxShift = Math.min(MIN_WORD_GAP * word.lineHeight, getWidth(word) / 2);
  return previous?.text === word.text && word.left - previous.left < maxShift;
}

function createLine(runs: readonly TextRun[]): Line {
  const visualWords = runs
    .flatMap((run) => run.words)
    .sort((first, second) => first.left - second.left)
    .filter((word, index, words) => !isOverprint(word, words[index - 1]));
  const minCellGap = getMinCellGap(visualWords);
  const words = toLogicalOrder(visualWords, LETTER).map((word, index, items): PageWord => {
    const next = items[index + 1];
    word.word.separator = next ? getSeparator(word, next, minCellGap) : '\n';
    return word.word;
  });
  const longestRun = runs.reduce((first, second) =>
    second.characterCount > first.characterCount ? second : first,
  );
  return {
    ...longestRun,
    left: Math.min(...runs.map(({ left }) => left)),
    right: Math.max(...runs.map(({ right }) => right)),
    words,
    // A gap after the first word is the indent after a list marker.
    hasCells: words.some(
      ({ text, separator }, index) => separator === '\t' && (index > 0 || !LIST_MARKER.test(text)),
    ),
  };
}

function groupLines(runs: readonly TextRun[]): Line[] {
  const rows: [TextRun, ...TextRun[]][] = [];
  for (const run of sortByBaseline(runs)) {
    const row = rows.at(-1);
    if (row && isOnSameLine(row[0], run)) row.push(run);
    else rows.push([run]);
  }
  return rows.map(createLine);
}

/** Starts a block wherever two lines are clearly further apart than is usual in `lines`. */
function groupBlocks(lines: readonly Line[]): Line[][] {
  const distances = lines.map((line, index) => {
    const previous = lines[index - 1];
    if (!previous) return Infinity;
    return (line.baseline - previous.baseline) / Math.min(line.lineHeight, previous.lineHeight);
  });
  const sortedDistances = [...distances].sort((first, second) => first - second);
  const usualDistance = sortedDistances[Math.floor(lines.length / 4)] ?? 0;
  const maxDistance = Math.min(
    Math.max(1.25 * usualDistance, MIN_BLOCK_DISTANCE),
    MAX_LINE_DISTANCE,
  );
  const blocks: Line[][] = [];
  for (const [index, line] of lines.entries()) {
    if ((distances[index] ?? 0) > maxDistance) blocks.push([]);
    blocks.at(-1)?.push(line);
  }
  return blocks;
}

/** A line was wrapped, not ended by its author, if the next word would not have fitted on it. */
function isWrapped(line: Line, nextLine: Line, fullWidth: number): boolean {
  const [nextWord] = nextLine.words;
  if (!nextWord || line.hasCells || nextLine.hasCells) return false;
  const isSameSize = Math.abs(line.lineHeight - nextLine.lineHeight) < 0.2 * line.lineHeight;
  const isUnspaced = UNSPACED_SCRIPT_END.test(nextWord.text);
  // Two line heights allow for a space and for an indent.
  const requiredWidth = (isUnspaced ? 0 : nextWord.width) + 2 * line.lineHeight;
  return (
    isSameSize &&
    !LIST_MARKER.test(nextWord.text) &&
    getWidth(line) > MIN_WRAPPED_LINE_WIDTH * line.lineHeight &&
    getWidth(line) + requiredWidth > fullWidth
  );
}

function joinWrappedLine(lastWord: PageWord, nextText: string): void {
  const { text, glyphEdges } = lastWord;
  lastWord.separator = LINE_END_HYPHEN.test(text) || UNSPACED_SCRIPT_END.test(text) ? '' : ' ';
  if (!HYPHENATED_WORD.test(`${text}\n${nextText}`)) return;
  // The last letter's glyph now includes the hyphen.
  lastWord.text = text.slice(0, -1);
  lastWord.glyphEdges = [...glyphEdges.slice(0, -3), ...glyphEdges.slice(-1)];
}

/** Returns the words of one region row by row, and sets the separator that follows each. */
export function flowLines(runs: readonly TextRun[]): PageWord[] {
  const lines = groupLines(runs);
  const regionWidth = Math.max(...lines.map(getWidth));
  for (const block of groupBlocks(lines)) {
    // The longest line of an address is not a full line.
    const fullWidth = Math.max(0.6 * regionWidth, ...block.map(getWidth));
    for (const [index, line] of block.entries()) {
      const lastWord = line.words.at(-1);
      const nextLine = block[index + 1];
      if (!lastWord) continue;
      if (!nextLine) lastWord.separator = '\n\n';
      else if (isWrapped(line, nextLine, fullWidth)) {
        joinWrappedLine(lastWord, nextLine.words[0]?.text ?? '');
      }
    }
  }
  return lines.flatMap((line) => line.words);
}
