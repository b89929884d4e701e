import {
  appendRun,
  type Alignment,
  type Block,
  type List,
  type NoteTree,
  type TextRun,
} from '../../../notes/noteTree';
import { MAX_LIST_DEPTH } from '../../../notes/NoteTreeBuilder';
import { serializeDisplayHtml } from '../../../notes/serializeNote';

interface ListMembership {
  readonly ordered: boolean;
  /** 1 for a list that is not nested. */
  readonly depth: number;
  /** False for the second and later blocks of a list item. */
  readonly startsItem: boolean;
}

/**
 * A leaf of the note tree. Editing a flat array of lines needs no tree surgery, and since lines are
 * immutable, an unchanged line is recognised by identity.
 */
export interface Line {
  readonly type: 'paragraph' | 'divider';
  readonly runs: TextRun[];
  readonly alignment: Alignment | null;
  readonly list: ListMembership | null;
}

/** The lines from `startIndex` up to, but not including, `endIndex`. */
export interface LineSpan {
  startIndex: number;
  endIndex: number;
}

/** The arguments of a splice. */
export interface LinePatch {
  startIndex: number;
  deleteCount: number;
  insertedLines: Line[];
}

export const BLANK_LINE: Line = { type: 'paragraph', runs: [], alignment: null, list: null };
export const DIVIDER_LINE: Line = { ...BLANK_LINE, type: 'divider' };

export function getLine(lines: readonly Line[], lineIndex: number): Line {
  const line = lines[lineIndex];
  if (!line) throw new RangeError(`lineIndex ${lineIndex} is outside ${lines.length} lines`);
  return line;
}

export function getLineText(line: Line): string {
  return line.runs.map((run) => run.text).join('');
}

export function getLineLength(line: Line): number {
  return line.runs.reduce((length, run) => length + run.text.length, 0);
}

export function getListDepth(line: Line | undefined): number {
  return line?.list?.depth ?? 0;
}

export function sliceRuns(runs: readonly TextRun[], start: number, end = Infinity): TextRun[] {
  const result: TextRun[] = [];
  let runStart = 0;
  for (const { text, marks } of runs) {
    if (runStart >= end) break;
    appendRun(result, text.slice(Math.max(start - runStart, 0), end - runStart), marks);
    runStart += text.length;
  }
  return result;
}

export function concatRuns(...runArrays: TextRun[][]): TextRun[] {
  const result: TextRun[] = [];
  for (const { text, marks } of runArrays.flat()) appendRun(result, text, marks);
  return result;
}

export function flattenTree(blocks: NoteTree, list: ListMembership | null = null): Line[] {
  return blocks.flatMap((block, blockIndex) => {
    if (block.type !== 'list') {
      return { ...BLANK_LINE, ...block, list: list && { ...list, startsItem: blockIndex === 0 } };
    }
    const nestedList = { ordered: block.ordered, depth: (list?.depth ?? 0) + 1, startsItem: true };
    return block.items.flatMap((item) => flattenTree(item, nestedList));
  });
}

export function createBlock({ type, alignment, runs }: Line): Block {
  return type === 'divider' ? { type } : { type, alignment, runs };
}

/** The inverse of `flattenTree`. The lists in `lines` must be normalised. */
export function buildTree(lines: readonly Line[]): NoteTree {
  const tree: NoteTree = [];
  const openLists: List[] = [];
  const getContainer = (): Block[] => openLists.at(-1)?.items.at(-1) ?? tree;
  for (const line of lines) {
    openLists.splice(getListDepth(line));
    if (line.list?.startsItem) {
      const { depth, ordered } = line.list;
      if (openLists[depth - 1]?.ordered !== ordered) {
        const list: List = { type: 'list', ordered, items: [] };
        openLists.splice(depth - 1);
        getContainer().push(list);
        openLists.push(list);
      }
      openLists.at(-1)?.items.push([]);
    }
    getContainer().push(createBlock(line));
  }
  return tree;
}

/** Closes gaps in list depth, and gives an item to each line that has lost its own. */
export function normalizeLists(lines: readonly Line[]): Line[] {
  // The enclosing items, with their depths before normalisation.
  let openItems: ListMembership[] = [];
  return lines.map((line) => {
    const { list } = line;
    if (!list) {
      openItems = [];
      return line;
    }
    const continuedItem = openItems.find((item) => !list.startsItem && item.depth === list.depth);
    const item = continuedItem ?? list;
    openItems = [...openItems.filter(({ depth }) => depth < list.depth), item];
    const depth = Math.min(openItems.length, MAX_LIST_DEPTH);
    const startsItem = !continuedItem;
    const isNormalized =
      depth === list.depth && startsItem === list.startsItem && item.ordered === list.ordered;
    return isNormalized ? line : { ...line, list: { ordered: item.ordered, depth, startsItem } };
  });
}

/** Also ends the note with a paragraph, because a divider cannot hold the caret. */
export function normalizeLines(lines: readonly Line[]): Line[] {
  return normalizeLists(lines.at(-1)?.type === 'paragraph' ? lines : [...lines, BLANK_LINE]);
}

function isSameLine(first: Line, second: Line): boolean {
  return (
    first === second ||
    (first.list?.ordered === second.list?.ordered &&
      first.list?.depth === second.list?.depth &&
      first.list?.startsItem === second.list?.startsItem &&
      serializeDisplayHtml([createBlock(first)]) === serializeDisplayHtml([createBlock(second)]))
  );
}

/** Compares by content, whereas `diffLines` compares by identity. */
export function areLinesEqual(first: readonly Line[], second: readonly Line[]): boolean {
  return (
    first.length === second.length &&
    first.every((line, lineIndex) => isSameLine(line, getLine(second, lineIndex)))
  );
}

/** Returns null if both arrays hold the same lines. */
export function diffLines(oldLines: readonly Line[], newLines: readonly Line[]): LinePatch | null {
  let startIndex = 0;
  let oldEnd = oldLines.length;
  let newEnd = newLines.length;
  while (startIndex < oldEnd && oldLines[startIndex] === newLines[startIndex]) startIndex += 1;
  if (startIndex === oldEnd && startIndex === newEnd) return null;
  while (Math.min(oldEnd, newEnd) > startIndex && oldLines[oldEnd - 1] === newLines[newEnd - 1]) {
    oldEnd -= 1;
    newEnd -= 1;
  }
  const insertedLines = newLines.slice(startIndex, newEnd);
  return { startIndex, deleteCount: oldEnd - startIndex, insertedLines };
}

export function applyLinePatch(lines: readonly Line[], patch: LinePatch): Line[] {
  const { startIndex, deleteCount, insertedLines } = patch;
  return lines.slice(0, startIndex).concat(insertedLines, lines.slice(startIndex + deleteCount));
}
