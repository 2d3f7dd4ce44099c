// Each function returns new rows and changes nothing. `now` is the device time plus the server
// offset, in epoch milliseconds.

import { normalizeRecurrenceRule } from './recurrence';
import { applyStampedChanges, formatStamp, getNextStamp, TASK_MERGE_UNITS } from './stamps';
import {
  type Task,
  type TaskFields,
  type TaskFieldsInput,
  taskSchema,
  type TaskTombstone,
} from './task';

export function createTask(id: string, fields: TaskFieldsInput, now: number): Task {
  const createdAt = formatStamp(now);
  const task = taskSchema.parse({ ...fields, id, createdAt, updatedAt: createdAt });
  return { ...task, ...normalizeRecurrenceRule(task) };
}

/** Stamps only the fields whose values change. Returns `task` itself when none does. */
export function editTask(task: Task, changes: Partial<TaskFields>, now: number): Task {
  const validTask = taskSchema.parse({ ...task, ...changes });
  return applyStampedChanges(
    task,
    { ...validTask, ...normalizeRecurrenceRule(validTask) },
    TASK_MERGE_UNITS,
    getNextStamp(now, task),
  );
}

export function createTombstone(
  row: { id: string; updatedAt: string },
  now: number,
): TaskTombstone {
  return { id: row.id, deleted: true, updatedAt: formatStamp(getNextStamp(now, row)) };
}
