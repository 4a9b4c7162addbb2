const MAX_COLUMN_SPAN = 20;
const MAX_WORD_LENGTH = 24;
const MAX_LINE_LENGTH = 40;

export interface TableCell {
  text: string;
  columnSpan: number;
  rowSpan: number;
}

interface TableSlot<Cell> {
  /** Null below a cell that spans rows, and at the end of a short row. */
  cell: Cell | null;
  columnIndex: number;
  columnSpan: number;
}

/** Lengths are in characters. */
export interface TableColumn {
  longestWordLength: number;
  longestLineLength: number;
}

interface TableLayout<Cell> {
  rows: TableSlot<Cell>[][];
  columns: TableColumn[];
}

function createEmptySlot<Cell>(columnIndex: number): TableSlot<Cell> {
  return { cell: null, columnIndex, columnSpan: 1 };
}

function countColumns(slots: TableSlot<unknown>[]): number {
  return slots.reduce((count, { columnSpan }) => count + columnSpan, 0);
}

function assignSlots<Cell extends TableCell>(
  cellRows: Cell[][],
): TableSlot<Cell>[][] {
  /** Per column, the index of the first row that no earlier cell covers. */
  const freeRowIndexes: number[] = [];

  return cellRows.map((cells, rowIndex) => {
    const slots: TableSlot<Cell>[] = [];
    let columnIndex = 0;
    for (const cell of cells) {
      while ((freeRowIndexes[columnIndex] ?? 0) > rowIndex) {
        slots.push(createEmptySlot(columnIndex++));
      }
      const columnSpan = Math.min(cell.columnSpan, MAX_COLUMN_SPAN);
      slots.push({ cell, columnIndex, columnSpan });
      for (let offset = 0; offset < columnSpan; offset++) {
        freeRowIndexes[columnIndex++] = rowIndex + cell.rowSpan;
      }
    }
    return slots;
  });
}

function measureColumn(texts: string[]): TableColumn {
  const getLongest = (parts: string[], limit: number): number =>
    Math.min(
      limit,
      parts.reduce((length, part) => Math.max(length, part.length), 1),
    );
  return {
    longestWordLength: getLongest(
      texts.flatMap((text) => text.split(/[ \n]/)),
      MAX_WORD_LENGTH,
    ),
    longestLineLength: getLongest(texts, MAX_LINE_LENGTH),
  };
}

/** Puts each cell under its own heading, also in a table with spans or short rows. */
export function layOutTable<Cell extends TableCell>(
  cellRows: Cell[][],
): TableLayout<Cell> {
  const rows = assignSlots(cellRows);
  const columnCount = rows.reduce(
    (count, slots) => Math.max(count, countColumns(slots)),
    0,
  );
  const columnTexts = Array.from({ length: columnCount }, (): string[] => []);

  for (const slots of rows) {
    for (let index = countColumns(slots); index < columnCount; index++) {
      slots.push(createEmptySlot(index));
    }
    for (const { cell, columnIndex, columnSpan } of slots) {
      if (cell && columnSpan === 1) columnTexts[columnIndex]?.push(cell.text);
    }
  }
  return { rows, columns: columnTexts.map(measureColumn) };
}
