import { createContainer, isBlankText, type ContainerBox } from './boxes';

export interface TableCell {
  box: ContainerBox;
  columnSpan: number;
  rowSpan: number;
  isEmpty: boolean;
  isMultiline: boolean;
}

export interface TableRow {
  box: ContainerBox;
  cells: TableCell[];
  containsTable: boolean;
}

// HTML's own limit.
const MAX_COLUMN_SPAN = 1000;

/** Returns the index of the first column of each cell. */
function assignColumns(rows: TableRow[]): Map<TableCell, number> {
  const columnIndexes = new Map<TableCell, number>();
  // For each column, the index of the first row that no earlier cell covers.
  const freeRowIndexes: number[] = [];
  rows.forEach(({ cells }, rowIndex) => {
    let columnIndex = 0;
    for (const cell of cells) {
      while ((freeRowIndexes[columnIndex] ?? 0) > rowIndex) columnIndex += 1;
      columnIndexes.set(cell, columnIndex);
      const endIndex = columnIndex + Math.min(cell.columnSpan, MAX_COLUMN_SPAN);
      for (; columnIndex < endIndex; columnIndex += 1) {
        freeRowIndexes[columnIndex] = rowIndex + cell.rowSpan;
      }
    }
  });
  return columnIndexes;
}

function listFilledCells({ cells }: TableRow): TableCell[] {
  return cells.filter((cell) => !cell.isEmpty);
}

function hasOnlyCells({ box, cells }: TableRow): boolean {
  return box.children.filter((child) => !isBlankText(child)).length === cells.length;
}

function joinRow(row: TableRow, getPosition: (cell: TableCell) => number): void {
  const children: ContainerBox[] = [];
  for (const cell of listFilledCells(row)) {
    while (children.length < getPosition(cell)) {
      children.push(createContainer('inline', row.box.style));
    }
    children.push(cell.box);
  }
  // A single cell in the first column, such as a heading across the table, keeps its own lines.
  if (row.cells.length <= 1 && children.length <= 1) return;
  row.box.type = 'row';
  row.box.children = children;
}

/**
 * Turns each row of a data table into one line in which every cell keeps its column. A table that
 * only arranges blocks, as in mail, is left as those blocks. With `hasSpacerColumns`, a column that
 * is empty in every row is a margin, and is dropped.
 */
export function layOutTable(rows: TableRow[], hasSpacerColumns: boolean): void {
  const columnIndexes = assignColumns(rows);
  const getColumnIndex = (cell: TableCell): number => columnIndexes.get(cell) ?? 0;
  const filledRows = rows.map(listFilledCells).filter((cells) => cells.length > 0);
  const filledCells = filledRows.flat();
  const filledColumns = [...new Set(filledCells.map(getColumnIndex))].sort(
    (first, second) => first - second,
  );
  const isGrid = filledRows.length > 1 && filledColumns.length > 1;
  if (!isGrid && filledCells.some((cell) => cell.isMultiline)) return;

  const getPosition = hasSpacerColumns
    ? (cell: TableCell): number => filledColumns.indexOf(getColumnIndex(cell))
    : getColumnIndex;
  for (const row of rows) {
    const isLayoutRow = row.containsTable && row.cells.some((cell) => cell.isMultiline);
    if (!isLayoutRow && hasOnlyCells(row)) joinRow(row, getPosition);
  }
}

/**
 * Puts each `columnCount` children of a grid container on a line of their own. If some of `cells`
 * are empty, the lines are a table's rows, so that the others keep their columns.
 */
export function layOutGrid(grid: ContainerBox, columnCount: number, cells: TableCell[]): void {
  const items = grid.children;
  const rows: TableRow[] = [];
  for (let start = 0; start < items.length; start += columnCount) {
    const box = createContainer('block', grid.style, items.slice(start, start + columnCount));
    rows.push({ box, cells: cells.slice(start, start + columnCount), containsTable: false });
  }
  grid.children = rows.map((row) => row.box);
  const isTabular =
    rows.length > 1 && cells.length === items.length && !cells.some((cell) => cell.isMultiline);
  if (isTabular && cells.some((cell) => cell.isEmpty)) layOutTable(rows, true);
}
