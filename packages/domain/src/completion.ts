import { v5 as createUuidV5 } from 'uuid';

import type { CalendarDate } from './calendar-date';
import type { ListSnapshot } from './list-snapshot';
import { getNextDueDate } from './recurrence';
import {
  applyStampedChanges,
  formatStamp,
  getFieldStamps,
  getNextStamp,
  TASK_MERGE_UNITS,
} from './stamps';
import { getSeriesId, type Task, type TaskRow } from './task';
import { createTombstone } from './task-changes';

// Part of the stored format: every client must derive the same successor ID.
const SUCCESSOR_NAMESPACE = '6f1d2c9e-52b7-4c0a-9a43-7d8e1b5f3c26';

export interface Completion {
  task: Task;
  successor: Task | null;
}

/** The ID depends only on the parent, so repeated or concurrent completions share one successor. */
export function getSuccessorId(taskId: string): string {
  return createUuidV5(taskId, SUCCESSOR_NAMESPACE);
}

function setDone(task: Task, completedAt: string | null, stamp: number): Task {
  const changes = { done: completedAt !== null, completedAt };
  return applyStampedChanges(task, changes, TASK_MERGE_UNITS, stamp);
}

// The copied fields keep the parent's stamps and `done` has stamp 0, so a late completion on
// another device loses to every edit of the successor.
function createSuccessor(parent: Task, dueDate: CalendarDate, stamp: number): Task {
  const createdAt = formatStamp(stamp);
  return {
    ...parent,
    id: getSuccessorId(parent.id),
    seriesId: getSeriesId(parent),
    dueDate,
    createdAt,
    updatedAt: createdAt,
    fieldUpdatedAt: { ...getFieldStamps(parent, TASK_MERGE_UNITS), done: 0 },
  };
}

// Raising `updatedAt` makes the successor win against a concurrent Undo's tombstone.
function raiseUpdatedAt(task: Task, stamp: number): Task {
  const fieldUpdatedAt = getFieldStamps(task, TASK_MERGE_UNITS);
  return { ...task, fieldUpdatedAt, updatedAt: formatStamp(stamp) };
}

/** `task` must be incomplete. Both returned rows have the same stamp. */
export function completeTask(
  snapshot: ListSnapshot,
  task: Task,
  { now, today }: { now: number; today: CalendarDate },
): Completion {
  const completedAt = formatStamp(now);
  const nextDueDate = getNextDueDate(task, today);
  if (nextDueDate === null) {
    return { task: setDone(task, completedAt, getNextStamp(now, task)), successor: null };
  }

  const successorRow = snapshot.taskRows.get(getSuccessorId(task.id));
  const stamp = getNextStamp(now, task, successorRow);
  return {
    task: setDone(task, completedAt, stamp),
    successor:
      successorRow?.deleted === false
        ? raiseUpdatedAt(successorRow, stamp)
        : createSuccessor(task, nextDueDate, stamp),
  };
}

/** Returns the rows to store. A task that is also another task's successor occurs once. */
export function getCompletionRows(completions: readonly Completion[]): Task[] {
  const rowsById = new Map<string, Task>();
  for (const { successor } of completions) if (successor) rowsById.set(successor.id, successor);
  for (const { task } of completions) rowsById.set(task.id, task);
  return [...rowsById.values()];
}

/** Leaves the successor in the list. */
export function reopenTask(task: Task, now: number): Task {
  return setDone(task, null, getNextStamp(now, task));
}

/** Returns the successor of `taskId` unless it has been edited or completed. */
export function findUnmodifiedSuccessor(snapshot: ListSnapshot, taskId: string): Task | undefined {
  const successor = snapshot.getTask(getSuccessorId(taskId));
  if (!successor) return undefined;
  const createdStamp = Date.parse(successor.createdAt);
  const fieldStamps = Object.values(getFieldStamps(successor, TASK_MERGE_UNITS));
  return fieldStamps.every((stamp) => stamp < createdStamp) ? successor : undefined;
}

function undoCompletion(snapshot: ListSnapshot, task: Task, now: number): TaskRow[] {
  const successor = findUnmodifiedSuccessor(snapshot, task.id);
  const stamp = getNextStamp(now, task, successor);
  const rows: TaskRow[] = task.done ? [setDone(task, null, stamp)] : [];
  return successor ? [...rows, createTombstone(successor, stamp)] : rows;
}

/** Reopens each task that is done and deletes its unmodified successor, with one stamp for both. */
export function undoCompletions(
  snapshot: ListSnapshot,
  tasks: readonly Task[],
  now: number,
): TaskRow[] {
  return tasks.flatMap((task) => undoCompletion(snapshot, task, now));
}

/** Returns the `completedAt` values of the routine that `task` belongs to, latest first. */
export function listRecentCompletions(snapshot: ListSnapshot, task: Task, count: number): string[] {
  const seriesId = getSeriesId(task);
  return snapshot.tasks
    .filter((candidate) => getSeriesId(candidate) === seriesId)
    .flatMap((candidate) => candidate.completedAt ?? [])
    .sort()
    .reverse()
    .slice(0, count);
}
