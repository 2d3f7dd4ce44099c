import { timeZoneSchema } from '@tickover/domain';

import { memoize } from '../../memoize';
import type { ImportOptions } from '../import-types';
import { getCell, getExtraCells, type Table } from '../read-table';
import type { SourceFile, SourceRecord } from '../source-record';
import { createDateParser } from '../values/date-parser';
import { type DateValue, parseIsoDate } from '../values/date-value';
import { parseRrule } from '../values/rrule';

export const TICKTICK_COLUMNS = ['title', 'list name', 'content'];

const PRIORITIES = new Map([
  [5, 1],
  [3, 2],
  [1, 4],
]);
const ABANDONED_STATUS = -1;

export function readTickTick(table: Table, options: ImportOptions): SourceFile {
  const resolveTimeZone = memoize((name) =>
    name !== '' && timeZoneSchema.safeParse(name).success ? name : options.timeZone,
  );
  // A spreadsheet that saves the export again may rewrite its instants as local dates.
  const dateTexts = table.rows.flatMap((row) =>
    ['due date', 'start date', 'created time', 'completed time'].map((columnName) =>
      getCell(table, row, columnName),
    ),
  );
  const parseTypedDate = createDateParser(dateTexts, options);

  const records = table.rows.map((row): SourceRecord => {
    const { rowNumber } = row;
    const getValue = (columnName: string): string => getCell(table, row, columnName);
    const timeZone = resolveTimeZone(getValue('timezone'));
    const parseDate = (text: string): DateValue | null =>
      parseIsoDate(text, timeZone, 'Z') ?? parseTypedDate(text, rowNumber);

    const status = Number(getValue('status'));
    const dueText = getValue('due date') || getValue('start date');
    const due = parseDate(dueText);
    const isAllDay = getValue('is all day').toLowerCase() === 'true';
    return {
      rowNumber,
      title: getValue('title'),
      skipCode: status === ABANDONED_STATUS ? 'abandoned' : undefined,
      notes: getValue('content').replace(/\r/g, '\n'),
      groupName: getValue('list name'),
      priority: PRIORITIES.get(Number(getValue('priority'))),
      dueText,
      due: due && isAllDay ? { date: due.date } : due,
      repeatText: getValue('repeat'),
      repeat: parseRrule(getValue('repeat'), due?.date, timeZone),
      isDone: status > 0,
      completion: status > 0 ? parseDate(getValue('completed time')) : null,
      isSubtask: getValue('parentid') !== '',
      noteValues: { tags: getValue('tags'), extraCells: getExtraCells(table, row) },
    };
  });
  return { format: 'ticktick', records };
}
