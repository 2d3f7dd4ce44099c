import {
  type ListSnapshot,
  MAX_GROUP_COUNT,
  MAX_TASK_COUNT,
  normalizeGroupName,
  type Task,
} from '@tickover/domain';

import type { ImportEntry, ImportResult, ImportWarning } from './import-types';

export type ListLimitName = 'taskCount' | 'groupCount';

export interface ImportPlan {
  /** The entries that the list does not have yet. */
  entries: ImportEntry[];
  newGroupCount: number;
  /** In row order. A row that is already in the list has only that warning. */
  warnings: ImportWarning[];
  exceededLimit: ListLimitName | null;
}

export function findExceededLimit(
  snapshot: ListSnapshot,
  { taskCount, groupCount }: Record<ListLimitName, number>,
): ListLimitName | null {
  if (taskCount > 0 && snapshot.tasks.length + taskCount > MAX_TASK_COUNT) return 'taskCount';
  if (groupCount > 0 && snapshot.groups.length + groupCount > MAX_GROUP_COUNT) return 'groupCount';
  return null;
}

function getContentKey(
  { description, dueDate, notes }: Pick<Task, 'description' | 'dueDate' | 'notes'>,
  groupName: string | null | undefined,
): string {
  const lineFeedText = `${description}\0${notes}`.replace(/\r\n/g, '\n');
  return `${dueDate}\0${normalizeGroupName(groupName ?? '')}\0${lineFeedText}`;
}

// An entry is in the list when a task has its ID (an earlier import, even if edited since) or its
// content (an export of this list). Each task accounts for one entry, so equal rows are all kept.
function selectNewEntries(snapshot: ListSnapshot, entries: readonly ImportEntry[]): ImportEntry[] {
  const entryIds = new Set(entries.map(({ taskId }) => taskId));
  const contentCounts = new Map<string, number>();
  for (const task of snapshot.tasks) {
    if (entryIds.has(task.id)) continue;
    const key = getContentKey(task, snapshot.getGroup(task.groupId)?.name);
    contentCounts.set(key, (contentCounts.get(key) ?? 0) + 1);
  }

  return entries.filter(({ taskId, task, isUndated }) => {
    if (snapshot.getTask(taskId)) return false;
    if (isUndated) return true;
    const key = getContentKey(task, task.groupName);
    const remainingCount = contentCounts.get(key) ?? 0;
    contentCounts.set(key, remainingCount - 1);
    return remainingCount <= 0;
  });
}

/** Returns what an import of `result` would add to `snapshot`. */
export function planImport(snapshot: ListSnapshot, result: ImportResult): ImportPlan {
  const entries = selectNewEntries(snapshot, result.entries);
  const newEntries = new Set(entries);
  const duplicateWarnings = result.entries
    .filter((entry) => !newEntries.has(entry))
    .map(({ rowNumber, task }): ImportWarning => ({
      code: 'alreadyInList',
      rowNumber,
      value: task.description,
    }));
  const duplicateRowNumbers = new Set(duplicateWarnings.map(({ rowNumber }) => rowNumber));

  const newGroupNames = new Set(
    entries.flatMap(({ task }) => (task.groupName ? normalizeGroupName(task.groupName) : [])),
  );
  for (const group of snapshot.groups) newGroupNames.delete(normalizeGroupName(group.name));

  return {
    entries,
    newGroupCount: newGroupNames.size,
    warnings: result.warnings
      .filter(({ rowNumber }) => !duplicateRowNumbers.has(rowNumber))
      .concat(duplicateWarnings)
      .sort((left, right) => left.rowNumber - right.rowNumber),
    exceededLimit: findExceededLimit(snapshot, {
      taskCount: entries.length,
      groupCount: newGroupNames.size,
    }),
  };
}
