import { type Group, hasNotes, type Task, type TaskStatus } from '@tickover/domain';
import type { TFunction } from 'i18next';

import type { Formatters } from '@/utils/formatters';

/** Returns the sentence that a screen reader speaks for a row. */
export function getRowLabel(
  { task, group, status }: { task: Task; group: Group | undefined; status: TaskStatus },
  t: TFunction,
  { formatNearDate, formatRecurrence }: Formatters,
): string {
  return [
    task.description,
    t(`list.row.status.${status}`, { date: formatNearDate(task.dueDate) }),
    t('list.row.priority', { priority: task.priority }),
    group && t('list.row.group', { name: group.name }),
    task.recurrence !== 'none' && t('list.row.repeats', { rule: formatRecurrence(task, 'long') }),
    hasNotes(task) && t('list.row.hasNotes'),
  ]
    .filter(Boolean)
    .join(', ');
}
