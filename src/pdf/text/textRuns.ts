import { getLineHeight, type PageWord } from './pageLayout';

/** A position in the page's coordinates after turning them so that the text is level. */
export interface LevelBox {
  left: number;
  right: number;
  baseline: number;
  lineHeight: number;
}

export interface LevelWord extends LevelBox {
  text: string;
  word: PageWord;
}

/** Words that follow one another on a baseline: one line of a column or of a table cell. */
export interface TextRun extends LevelBox {
  words: LevelWord[];
  characterCount: number;
}

/** In line heights. */
export const MIN_CELL_GAP = 1.3;
// The lines of a recognised scan differ in angle by a few degrees.
const DIRECTION_COUNT = 24;

export function isOnSameLine(first: LevelBox, second: LevelBox): boolean {
  const tolerance = 0.6 * Math.min(first.lineHeight, second.lineHeight);
  return Math.abs(first.baseline - second.baseline) < tolerance;
}

/** Returns the horizontal distance in line heights, which is negative for boxes that overlap. */
export function getGap(first: LevelBox, second: LevelBox): number {
  const gap = Math.max(second.left - first.right, first.left - second.right);
  return gap / Math.max(first.lineHeight, second.lineHeight);
}

/** Returns one list for each direction of writing, the longest first. */
export function groupByDirection(words: readonly PageWord[]): PageWord[][] {
  const groups = Array.from({ length: DIRECTION_COUNT }, (): PageWord[] => []);
  for (const word of words) {
    groups.at(Math.round((word.angle / (2 * Math.PI)) * DIRECTION_COUNT))?.push(word);
  }
  return groups
    .filter((group) => group.length > 0)
    .sort((first, second) => second.length - first.length);
}

function levelWords(words: readonly PageWord[]): LevelWord[] {
  const angles = words.map(({ angle }) => angle).sort((first, second) => first - second);
  const medianAngle = angles[Math.floor(angles.length / 2)] ?? 0;
  const cos = Math.cos(medianAngle);
  const sin = Math.sin(medianAngle);
  return words.map((word) => {
    const left = word.x * cos + word.y * sin;
    const baseline = word.y * cos - word.x * sin;
    const right = left + word.width;
    return { text: word.text, word, left, right, baseline, lineHeight: getLineHeight(word) };
  });
}

function continuesRun(run: TextRun, word: LevelWord): boolean {
  return isOnSameLine(run.words.at(-1) ?? run, word) && getGap(run, word) < MIN_CELL_GAP;
}

/** `words` have one direction and are in drawing order, and so are the runs. */
export function buildTextRuns(words: readonly PageWord[]): TextRun[] {
  const runs: TextRun[] = [];
  for (const word of levelWords(words)) {
    const { text, left, right, baseline, lineHeight } = word;
    let run = runs.at(-1);
    if (!run || !continuesRun(run, word)) {
      run = { left, right, baseline, lineHeight, words: [], characterCount: 0 };
      runs.push(run);
    }
    // A run that starts with a footnote mark takes the baseline of the text after it.
    if (text.length > run.characterCount) {
      run.baseline = baseline;
      run.lineHeight = lineHeight;
    }
    run.left = Math.min(run.left, left);
    run.right = Math.max(run.right, right);
    run.characterCount += text.length;
    run.words.push(word);
  }
  return runs;
}

export function sortByBaseline(runs: readonly TextRun[]): TextRun[] {
  return [...runs].sort((first, second) => first.baseline - second.baseline);
}
