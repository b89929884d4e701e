import { isOnSameLine, sortByBaseline, type TextRun } from './textRuns';
import { isRightToLeft } from './toLogicalOrder';

const MIN_COLUMN_LINE_COUNT = 3;
const MIN_PROSE_LINE_WIDTH = 9;
const MIN_PROSE_LINE_SHARE = 0.5;
// A blank band this tall, in line heights, separates columns from a running header or footer.
const MIN_SECTION_GAP = 3;
const EDGE_TOLERANCE_POINTS = 4;
const MAX_GUTTER_CANDIDATE_COUNT = 12;
const WORD_PATTERN = /\p{L}{2}/u;

function isProseLine(run: TextRun): boolean {
  const isLong = run.right - run.left > MIN_PROSE_LINE_WIDTH * run.lineHeight;
  return isLong && run.words.some(({ text }) => WORD_PATTERN.test(text));
}

/** The lines of prose are long and reach the same width, unlike the cells of a table. */
function isProse(runs: readonly TextRun[]): boolean {
  const widths = runs.filter(isProseLine).map(({ left, right }) => right - left);
  const columnWidth = widths.reduce((first, second) => Math.max(first, second), 0);
  const fullWidths = widths.filter((width) => width > 0.8 * columnWidth);
  const totalWidth = runs.reduce((sum, { left, right }) => sum + right - left, 0);
  return (
    fullWidths.length >= MIN_COLUMN_LINE_COUNT &&
    fullWidths.length * columnWidth > MIN_PROSE_LINE_SHARE * totalWidth
  );
}

/** Returns positions just left of where several lines start, the most frequent first. */
function listGutterCandidates(runs: readonly TextRun[]): number[] {
  const countByEdge = new Map<number, number>();
  for (const run of runs.filter(isProseLine)) {
    const edge = Math.floor(run.left / EDGE_TOLERANCE_POINTS) * EDGE_TOLERANCE_POINTS;
    countByEdge.set(edge, (countByEdge.get(edge) ?? 0) + 1);
  }
  return [...countByEdge]
    .filter(([, lineCount]) => lineCount > 1)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, MAX_GUTTER_CANDIDATE_COUNT)
    .map(([edge]) => edge - 1);
}

/** Returns the stretches, from top to bottom, in which no run crosses `gutter`. */
function listOpenSections(sortedRuns: readonly TextRun[], gutter: number): TextRun[][] {
  const sections: TextRun[][] = [];
  let section: TextRun[] = [];
  for (const run of sortedRuns) {
    const previous = section.at(-1);
    const isCrossing = run.left < gutter && run.right > gutter;
    const gap = previous ? run.baseline - previous.baseline : 0;
    if (isCrossing || gap > MIN_SECTION_GAP * run.lineHeight) {
      sections.push(section);
      section = [];
    }
    if (!isCrossing) section.push(run);
  }
  return [...sections, section].filter(({ length }) => length > MIN_COLUMN_LINE_COUNT);
}

/** A table is drawn by rows, or at least has rows. A sidebar is drawn apart, on its own lines. */
function isSidebar(runs: readonly TextRun[], section: readonly TextRun[], gutter: number): boolean {
  const sectionRuns = new Set(section);
  const sides = runs.filter((run) => sectionRuns.has(run)).map(({ left }) => left < gutter);
  const sideChangeCount = sides.filter((side, index) => side === !sides[index - 1]).length;
  const leftCount = sides.filter(Boolean).length;
  const shorterCount = Math.min(leftCount, sides.length - leftCount);
  const rowCount = section.filter((run, index) => {
    const next = section[index + 1];
    const isLevel = next && isOnSameLine(run, next) && next.baseline - run.baseline < 1;
    return isLevel && run.left < gutter !== next.left < gutter;
  }).length;
  return (
    shorterCount >= MIN_COLUMN_LINE_COUNT && sideChangeCount <= 2 && rowCount < shorterCount / 3
  );
}

/** Returns the two columns of `section` in reading order, or undefined if it is read by rows. */
function findColumns(
  runs: readonly TextRun[],
  section: readonly TextRun[],
  gutter: number,
): TextRun[][] | undefined {
  const columns = [
    section.filter(({ left }) => left < gutter),
    section.filter(({ left }) => left >= gutter),
  ];
  const hasColumns =
    columns.every(isProse) || (columns.some(isProse) && isSidebar(runs, section, gutter));
  if (!hasColumns) return undefined;
  const rightToLeftRuns = section.filter((run) => run.words.some(isRightToLeft));
  return rightToLeftRuns.length > section.length / 2 ? columns.reverse() : columns;
}

/**
 * Divides `runs`, which are in drawing order, into regions that are read one after another, each
 * row by row. Columns of prose become regions, and the columns of a table do not.
 */
export function splitColumns(runs: readonly TextRun[]): (readonly TextRun[])[] {
  const sortedRuns = sortByBaseline(runs);
  for (const gutter of listGutterCandidates(runs)) {
    for (const section of listOpenSections(sortedRuns, gutter)) {
      const columns = findColumns(runs, section, gutter);
      if (!columns) continue;
      const start = sortedRuns.findIndex((run) => run === section[0]);
      return [sortedRuns.slice(0, start), ...columns, sortedRuns.slice(start + section.length)]
        .map((region) => new Set(region))
        .flatMap((region) => splitColumns(runs.filter((run) => region.has(run))));
    }
  }
  return runs.length > 0 ? [runs] : [];
}
