import type { Group, Task } from '@tickover/domain';
import Papa from 'papaparse';

import { FORMULA_PATTERN } from '../formula-escape';

export const CSV_COLUMNS = [
  'description',
  'priority',
  'due_date',
  'group',
  'recurrence',
  'done',
  'completed_at',
  'notes',
];

function formatRecurrence(task: Task): string {
  return task.recurrence === 'everyNDays' ? `every ${task.recurrenceDays} days` : task.recurrence;
}

/** Returns RFC 4180 text with a byte-order mark, with one record for each task in the given order. */
export function writeTasksCsv(tasks: readonly Task[], groups: readonly Group[]): string {
  const groupNames = new Map<string | null, string>(groups.map(({ id, name }) => [id, name]));
  const records = tasks.map((task) => [
    task.description,
    task.priority,
    task.dueDate,
    groupNames.get(task.groupId),
    formatRecurrence(task),
    task.done,
    task.completedAt,
    task.notes,
  ]);
  const csv = Papa.unparse([CSV_COLUMNS, ...records], { escapeFormulae: FORMULA_PATTERN });
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}
