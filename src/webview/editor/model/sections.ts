import { getLine, getLineLength, type Line, type LinePatch } from './lines';

// A phone in portrait, at the default font size.
const CHARACTERS_PER_ROW = 40;
// A section is split when it has grown to twice this.
const SECTION_ROW_COUNT = 40;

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
  const sections: Line[][] = [[]];
  let rowCount = 0;
  let remainingRowCount = estimateRowCount(lines);
  for (const line of lines) {
    if (Math.min(rowCount, remainingRowCount) >= SECTION_ROW_COUNT && canStartSection(line)) {
      sections.push([]);
      rowCount = 0;
    }
    sections.at(-1)?.push(line);
    const lineRowCount = estimateRowCount([line]);
    rowCount += lineRowCount;
    remainingRowCount -= lineRowCount;
  }
  return sections;
}

/**
 * Returns the index in `lines` at which a section starts that started at `oldIndex` before `patch`,
 * or null if what remains of it joins the previous section.
 */
export function mapSectionStart(
  oldIndex: number,
  lines: readonly Line[],
  patch: LinePatch,
): number | null {
  const { startIndex, deleteCount, insertedLines } = patch;
  if (oldIndex === 0) return 0;
  const isAfterPatch = oldIndex >= startIndex + deleteCount;
  if (!isAfterPatch && oldIndex >= startIndex + insertedLines.length) return null;
  const index = isAfterPatch ? oldIndex + insertedLines.length - deleteCount : oldIndex;
  return canStartSection(getLine(lines, index)) ? index : null;
}
