import type { ImportOptions } from '../import-types';
import { getCell, getExtraCells, type Table, type TableRow } from '../read-table';
import type { SourceFile, SourceRecord } from '../source-record';
import { createDateParser, type DateParser } from '../values/date-parser';
import { hasRepeatPrefix, parseRepeatPhrase } from '../values/repeat-phrase';
import { normalizeName } from '../values/vocabulary';

export const TODOIST_COLUMNS = ['type', 'content', 'priority'];

/** Todoist's 3 and its default, 4, both take the default priority. */
const PRIORITIES = new Map([
  [1, 1],
  [2, 2],
]);
const LABEL = /(?:^|\s)@([^\s@]+)/g;

function getProjectName(fileName: string): string {
  return fileName
    .replace(/^.*[/\\]/, '')
    .replace(/\.\w+$/, '')
    .replace(/ \[\w+\](?: ?\(\d+\))?$/, '');
}

function parseSchedule(
  text: string,
  { rowNumber, today, parseDate }: { rowNumber: number; today: string; parseDate: DateParser },
): Partial<SourceRecord> {
  const phrase = parseRepeatPhrase(text, today, (dateText) => parseDate(dateText, rowNumber));
  const due = hasRepeatPrefix(text) ? null : parseDate(text, rowNumber);
  // `Friday` alone is a date here, although it is a recurrence in a repeat column.
  if (due) return { dueText: text, due };
  if (phrase)
    return { dueText: text, due: phrase.firstDue, repeatText: text, repeat: phrase.pattern };
  return hasRepeatPrefix(text) ? { repeatText: text } : { dueText: text };
}

export function readTodoist(table: Table, options: ImportOptions): SourceFile {
  const groupName = getProjectName(options.fileName);
  const dateTexts = table.rows.flatMap((row) => [
    getCell(table, row, 'date'),
    getCell(table, row, 'deadline'),
  ]);
  const parseDate = createDateParser(dateTexts, options);

  function readTask(row: TableRow): SourceRecord {
    const { rowNumber } = row;
    const getValue = (columnName: string): string => getCell(table, row, columnName);
    const content = getValue('content');
    const title = content.replace(LABEL, '').trim();
    const labels = title ? [...content.matchAll(LABEL)].map(([, label]) => label) : [];
    const scheduleText = getValue('date') || getValue('deadline');
    return {
      rowNumber,
      title: title || content,
      notes: getValue('description'),
      groupName,
      priority: PRIORITIES.get(Number(getValue('priority'))),
      isSubtask: Number(getValue('indent')) > 1,
      ...parseSchedule(scheduleText, { rowNumber, today: options.today, parseDate }),
      noteValues: {
        tags: labels.join(', '),
        deadline: getValue('date') && getValue('deadline'),
        extraCells: getExtraCells(table, row),
      },
    };
  }

  const records: SourceRecord[] = [];
  let lastTask: SourceRecord | undefined;
  for (const row of table.rows) {
    const type = normalizeName(getCell(table, row, 'type'));
    const title = getCell(table, row, 'content');
    if (type === 'task') {
      lastTask = readTask(row);
      records.push(lastTask);
    } else if (type === 'note' && lastTask) {
      lastTask.notes += lastTask.notes && title ? `\n\n${title}` : title;
    } else if (type !== 'meta' && title !== '') {
      const skipCode = type === 'section' ? 'section' : 'notTask';
      records.push({ rowNumber: row.rowNumber, title, skipCode });
    }
  }
  return { format: 'todoist', records };
}
