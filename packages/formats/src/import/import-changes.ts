import {
  type CalendarDate,
  type ChangeSet,
  createTask,
  createTombstone,
  formatStamp,
  getNextStamp,
  type Group,
  type ListSnapshot,
  resolveGroupName,
  type Task,
  TASK_MERGE_UNITS,
} from '@tickover/domain';

import { memoize } from '../memoize';
import type { ImportEntry } from './import-types';

/** A validated task whose group and stamps are set by `buildImportChange`. */
export interface PreparedTask {
  task: Task;
  groupName: string | null;
}

export interface ImportChange extends ChangeSet {
  tasks: Task[];
  groups: Group[];
}

// A task has the same ID in every import of its file. With stamp 0, an import on a device that has
// not synced yet loses to every edit of an earlier import.
const IMPORTED_FIELD_STAMPS = Object.fromEntries(
  Object.keys(TASK_MERGE_UNITS).map((unitName) => [unitName, 0]),
);

/** Validation is the slow part of an import, so a caller can run it in batches and show progress. */
export function prepareTask(
  { taskId, isUndated, task }: ImportEntry,
  undatedDate: CalendarDate,
): PreparedTask {
  const { groupName, done, completedAt, ...fields } = task;
  const dueDate = isUndated ? undatedDate : fields.dueDate;
  return {
    task: { ...createTask(taskId, { ...fields, dueDate }, 0), done, completedAt },
    groupName,
  };
}

/** Returns the new rows. Leaves out a task that reached the list after the import was planned. */
export function buildImportChange(
  snapshot: ListSnapshot,
  preparedTasks: readonly PreparedTask[],
  { now, createId }: { now: number; createId: () => string },
): ImportChange {
  const groups = [...snapshot.groups];
  const getGroupId = memoize((name) => {
    // Ascending creation times keep the file's order among groups, and among tasks that tie.
    const createdStamp = now + groups.length - snapshot.groups.length;
    const group = resolveGroupName(groups, { name, createId }, createdStamp);
    if (!groups.includes(group)) groups.push(group);
    return group.id;
  });

  const tasks = preparedTasks
    .filter(({ task }) => !snapshot.getTask(task.id))
    .map(({ task, groupName }, index) => ({
      ...task,
      groupId: groupName === null ? null : getGroupId(groupName),
      createdAt: formatStamp(now - preparedTasks.length + index),
      // Later than the tombstone that an undone import of the same file left.
      updatedAt: formatStamp(getNextStamp(now, snapshot.taskRows.get(task.id))),
      // After an undone import, the new values must win against a copy that still has the old ones.
      ...(!snapshot.taskRows.has(task.id) && { fieldUpdatedAt: IMPORTED_FIELD_STAMPS }),
    }));
  return { tasks, groups: groups.slice(snapshot.groups.length) };
}

/** Deletes the imported tasks that are unchanged since, and the imported groups left empty. */
export function undoImport(snapshot: ListSnapshot, change: ImportChange, now: number): ChangeSet {
  const unchangedTasks = change.tasks.filter(
    (task) => snapshot.getTask(task.id)?.updatedAt === task.updatedAt,
  );
  const deletedIds = new Set(unchangedTasks.map((task) => task.id));
  const usedGroupIds = new Set(
    snapshot.tasks.filter((task) => !deletedIds.has(task.id)).map((task) => task.groupId),
  );
  const emptyGroups = change.groups
    .flatMap((group) => snapshot.getGroup(group.id) ?? [])
    .filter((group) => !usedGroupIds.has(group.id));
  return {
    tasks: unchangedTasks.map((task) => createTombstone(task, now)),
    groups: emptyGroups.map((group) => createTombstone(group, now)),
  };
}
