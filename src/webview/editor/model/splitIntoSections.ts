import { getLineLength, type Line } from './lines';

// A phone in portrait, at the default font size.
const CHARACTERS_PER_ROW = 40;
const SECTION_ROW_COUNT = 80;

/** Estimates how many rows of text `lines` wrap into. */
export function estimateRowCount(lines: readonly Line[]): number {
  return lines.reduce(
    (rowCount, line) => rowCount + 1 + Math.floor(getLineLength(line) / CHARACTERS_PER_ROW),
    0,
  );
}

function canStartSection({ list }: Line): boolean {
  return !list || (list.depth === 1 && list.startsItem);
}

/** Splits `lines` into sections of about equal height. An outermost list item is never split. */
export function splitIntoSections(lines: readonly Line[]): Line[][] {
  const totalRowCount = estimateRowCount(lines);
  const targetRowCount = totalRowCount / Math.ceil(totalRowCount / SECTION_ROW_COUNT);
  const sections: Line[][] = [[]];
  let rowCount = 0;
  for (const line of lines) {
    if (rowCount >= targetRowCount && canStartSection(line)) {
      sections.push([]);
      rowCount = 0;
    }
    sections.at(-1)?.push(line);
    rowCount += estimateRowCount([line]);
  }
  return sections;
}
