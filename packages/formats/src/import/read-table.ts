import { MAX_TASK_COUNT } from '@tickover/domain';
import Papa from 'papaparse';

import { FileError } from '../file-error';
import { assertValueCount, countCharacters } from './value-limit';
import { normalizeName } from './values/vocabulary';

export interface TableRow {
  rowNumber: number;
  cells: string[];
}

export interface Table {
  header: TableRow;
  /** The header's cells after `normalizeName`. */
  columnNames: string[];
  /** The first column with each of `columnNames`. */
  columnIndexes: ReadonlyMap<string, number>;
  /** The rows below the header, less blank rows and repetitions of the header. */
  rows: TableRow[];
}

/** Returns the number of columns that a format recognises, or 0 when the row is not a header. */
export type HeaderScorer = (columnNames: readonly string[]) => number;

interface TableLayout {
  delimiter: string;
  newline: Papa.ParseConfig['newline'];
  headerRowNumber: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 100;
const MAX_TITLE_ROW_COUNT = 3;
const HEADER_SEARCH_LENGTH = 100_000;
/** Above the task limit, because an export also has rows for notes and sections. */
const MAX_ROW_COUNT = 2 * MAX_TASK_COUNT;

export function createTooManyTasksError(): FileError {
  return new FileError('tooManyTasks', `file has more tasks than the limit of ${MAX_TASK_COUNT}`, {
    limit: MAX_TASK_COUNT,
  });
}

// papaparse's own delimiter guess counts fields per row, which a title above the header defeats.
// The header is the row, under any delimiter, with the most recognised columns, then the most cells.
function findHeader(text: string, scoreHeader: HeaderScorer): TableLayout | null {
  const searchText = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const preview = HEADER_SEARCH_ROW_COUNT;
    const { data, meta } = Papa.parse<string[]>(searchText, { delimiter, preview });
    const newline = meta.linebreak as TableLayout['newline'];
    return data
      .map((cells, index) => ({ headerRowNumber: index + 1, names: cells.map(normalizeName) }))
      .filter(({ names }) => names.some(Boolean))
      .map(({ headerRowNumber, names }, precedingRowCount) => {
        const score = scoreHeader(names);
        // One familiar word far down a file is prose or code, not a header.
        const isHeader = score > (precedingRowCount > MAX_TITLE_ROW_COUNT ? 1 : 0);
        const cellCount = names.filter(Boolean).length;
        return { delimiter, newline, headerRowNumber, isHeader, score, cellCount };
      });
  });
  const headers = candidates
    .filter(({ isHeader }) => isHeader)
    .sort((left, right) => right.score - left.score || right.cellCount - left.cellCount);
  return headers[0] ?? null;
}

function readRows(text: string, { delimiter, newline, headerRowNumber }: TableLayout): TableRow[] {
  // papaparse keeps an error for each misplaced quotation mark until the row ends.
  assertValueCount(countCharacters(text, '"') / 2);
  const rows: TableRow[] = [];
  let rowNumber = 0;
  let cellCount = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline,
    // Fast mode splits the whole text before the first step, and so before the row limit applies.
    fastMode: false,
    step({ data, errors }) {
      rowNumber += 1;
      // Blank rows take no memory, but they take time.
      assertValueCount(rowNumber);
      if (rowNumber < headerRowNumber) return;
      // After a quote error, papaparse puts the following rows into one cell.
      if (errors.length > 0) {
        const message = `row ${rowNumber}: a quotation mark is unclosed or misplaced`;
        throw new FileError('malformedCsv', message, { rowNumber });
      }
      if (data.every((cell) => cell.trim() === '')) return;
      if (rows.length > MAX_ROW_COUNT) throw createTooManyTasksError();
      cellCount += data.length;
      assertValueCount(cellCount);
      const cells = newline === '\r' ? data.map((cell) => cell.replace(/\r/g, '\n')) : data;
      rows.push({ rowNumber, cells });
    },
  });
  return rows;
}

/** Returns null when `scoreHeader` accepts no row near the start of `text`. */
export function readTable(text: string, scoreHeader: HeaderScorer): Table | null {
  const layout = findHeader(text, scoreHeader);
  if (!layout) return null;

  const [header, ...rows] = readRows(text, layout);
  const columnNames = header.cells.map(normalizeName);
  const columnIndexes = new Map(columnNames.map((name, index) => [name, index] as const).reverse());
  if (columnNames.length === 1) {
    // A file with one column has no delimiter, so a comma in it is text.
    const joinCells = (row: TableRow): TableRow => ({
      ...row,
      cells: [row.cells.join(layout.delimiter)],
    });
    return { header, columnNames, columnIndexes, rows: rows.map(joinCells) };
  }
  const isHeader = ({ cells }: TableRow): boolean =>
    header.cells.every((name, index) => cells[index] === name);
  return { header, columnNames, columnIndexes, rows: rows.filter((row) => !isHeader(row)) };
}

/** Returns the trimmed cell, or an empty string when the table or the row lacks the column. */
export function getCell(table: Table, row: TableRow, columnName: string): string {
  return row.cells[table.columnIndexes.get(columnName) ?? -1]?.trim() ?? '';
}

/** Returns the text of the cells to the right of the last column. */
export function getExtraCells(table: Table, row: TableRow): string {
  return row.cells
    .slice(table.columnNames.length)
    .map((cell) => cell.trim())
    .filter(Boolean)
    .join(', ');
}
