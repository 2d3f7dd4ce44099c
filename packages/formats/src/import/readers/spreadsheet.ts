// Reads Tickover's own export, Outlook's export and typed spreadsheets, whose columns differ only
// in name.

import { CSV_COLUMNS } from '../../export/write-tasks-csv';
import { unescapeFormula } from '../../formula-escape';
import { memoize } from '../../memoize';
import type { ImportFormat, ImportOptions, ImportWarning } from '../import-types';
import { getCell, getExtraCells, type Table, type TableRow } from '../read-table';
import type { SourceFile, SourceRecord } from '../source-record';
import { createDateParser, type DateParser } from '../values/date-parser';
import { parseRepeatPhrase } from '../values/repeat-phrase';
import { parseRrule } from '../values/rrule';
import { normalizeName } from '../values/vocabulary';
import { type ColumnField, type ColumnIndexes, findColumns } from './spreadsheet-columns';
import { DONE_NAMES, EMPTY_NAMES, PRIORITY_NAMES } from './spreadsheet-vocabulary';

interface RowContext {
  table: Table;
  columns: ColumnIndexes;
  format: ImportFormat;
  hasExportHeader: boolean;
  options: ImportOptions;
  parseDate: DateParser;
  /** `normalizeName`, cached because a column repeats a few values. */
  getName(text: string): string;
}

const OUTLOOK_COLUMNS = ['date completed', '% complete', 'categories', 'reminder on off'];
/** Outlook writes 1 January 4501 for "no date". */
const OUTLOOK_EMPTY_DATE = /\b4501\b/;
const TOTAL_NAME = /^(?:grand )?total[es]?$/;
const NUMERIC_PRIORITY = /^p?([1-5])(?: 0+| [a-z ]+)?$/;

function detectFormat({ columnNames }: Table): ImportFormat {
  const hasColumn = (name: string): boolean => columnNames.includes(normalizeName(name));
  if (CSV_COLUMNS.every(hasColumn)) return 'tickover';
  return hasColumn('subject') && OUTLOOK_COLUMNS.some(hasColumn) ? 'outlook' : 'spreadsheet';
}

function getRawValue(row: TableRow, index: number | undefined): string {
  return unescapeFormula(row.cells[index ?? -1] ?? '');
}

function parsePriority(name: string): number | undefined {
  const digit = NUMERIC_PRIORITY.exec(name)?.[1];
  return digit ? Number(digit) : PRIORITY_NAMES.get(name);
}

function readRow(row: TableRow, context: RowContext): SourceRecord {
  const { table, columns, format, options, getName } = context;
  const { rowNumber } = row;
  const getText = (field: ColumnField): string => getRawValue(row, columns[field]).trim();
  const getValue = (field: ColumnField): string => {
    const text = getText(field);
    return EMPTY_NAMES.has(getName(text)) || OUTLOOK_EMPTY_DATE.test(text) ? '' : text;
  };
  const parseDate = (text: string): ReturnType<DateParser> => context.parseDate(text, rowNumber);

  const [dueText, repeatText, priorityText] = [
    getValue('due'),
    getValue('repeat'),
    getValue('priority'),
  ];
  const due = parseDate(dueText);
  const phrase = parseRepeatPhrase(repeatText, options.today, parseDate);
  const hasImpliedDate =
    dueText === '' && Boolean(phrase?.pattern.weekdays ?? phrase?.pattern.monthDay);
  const priority = parsePriority(getName(priorityText));

  // A "Completed" column holds either a keyword or the date of completion.
  const statusText = getValue('done');
  const status = DONE_NAMES.get(getName(statusText));
  const statusDate = status === undefined ? parseDate(statusText) : null;
  const completion = parseDate(getValue('completion')) ?? statusDate;
  const isDone = getText('done') === '' ? completion !== null : (status ?? completion !== null);

  const isTotalRow =
    row === table.rows.at(-1) && !due && TOTAL_NAME.test(normalizeName(getText('title')));
  const [groupName, ...otherCategories] =
    format === 'outlook' ? getText('group').split(/[;,]/) : [getText('group')];
  const tags = [...otherCategories, getText('tags')].map((tag) => tag.trim()).filter(Boolean);

  return {
    rowNumber,
    title: getText('title'),
    skipCode: isTotalRow ? 'notTask' : undefined,
    // Space around a note is padding in a typed file, and content in an export.
    notes: context.hasExportHeader ? getRawValue(row, columns.notes) : getText('notes'),
    groupName,
    priority,
    dueText,
    due: hasImpliedDate ? phrase?.firstDue : due,
    repeatText,
    repeat:
      phrase?.pattern ??
      parseRrule(/FREQ=/i.test(repeatText) ? repeatText : '', due?.date, options.timeZone),
    isDone,
    completion,
    noteValues: {
      time: getValue('time'),
      tags: tags.join(', '),
      invalidPriority: priority === undefined ? priorityText : '',
      invalidStatus: status === undefined && !statusDate ? statusText : '',
      extraCells: getExtraCells(table, row),
    },
  };
}

function listIgnoredColumns({ header, rows }: Table, columns: ColumnIndexes): ImportWarning[] {
  const usedIndexes = new Set(Object.values(columns));
  const examples = new Map<number, string>();
  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      if (!usedIndexes.has(index) && !examples.get(index)) examples.set(index, cell.trim());
    });
  }
  return header.cells.flatMap((name, index) => {
    const example = examples.get(index);
    if (!example) return [];
    // A column with no name is identified by its first value.
    return { code: 'ignoredColumn', rowNumber: header.rowNumber, value: name.trim() || example };
  });
}

export function readSpreadsheet(table: Table, options: ImportOptions): SourceFile {
  const columns = findColumns(table.columnNames);
  const format = detectFormat(table);
  const dateTexts = table.rows.flatMap((row) => [
    getRawValue(row, columns.due),
    getRawValue(row, columns.completion),
    getRawValue(row, columns.done),
    getCell(table, row, 'start date'),
  ]);
  const parseDate = createDateParser(dateTexts, options);
  const hasExportHeader = table.header.cells.join() === CSV_COLUMNS.join();
  const context = {
    table,
    columns,
    format,
    hasExportHeader,
    options,
    parseDate,
    getName: memoize(normalizeName),
  };
  return {
    format,
    records: table.rows.map((row) => readRow(row, context)),
    warnings: listIgnoredColumns(table, columns),
  };
}
