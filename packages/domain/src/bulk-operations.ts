import {
  addCalendarDays,
  type CalendarDate,
  isDueDateInRange,
  parseCalendarDate,
} from './calendar-date';
import { LimitError, MIN_DUE_DATE } from './limits';
import type { ListSnapshot } from './list-snapshot';
import { applyStampedChanges, getNextStamp, TASK_MERGE_UNITS } from './stamps';
import type { Task } from './task';

/** Maps a task's due date to its new due date. */
export type DateMapper = (dueDate: CalendarDate) => CalendarDate;

export interface Rescheduling {
  task: Task;
  previousDueDate: CalendarDate;
}

export function selectIncompleteTasks(snapshot: ListSnapshot): Task[] {
  return snapshot.tasks.filter((task) => !task.done);
}

export function selectOverdueTasks(snapshot: ListSnapshot, today: CalendarDate): Task[] {
  return snapshot
    .getTasksDueBetween(MIN_DUE_DATE, addCalendarDays(today, -1))
    .filter((task) => !task.done);
}

/** Selects the done tasks completed before the start of `cutoffDate` in the local time zone. */
export function selectPurgeableTasks(snapshot: ListSnapshot, cutoffDate: CalendarDate): Task[] {
  const cutoff = parseCalendarDate(cutoffDate).toISOString();
  return snapshot.tasks.filter(
    (task) => task.done && task.completedAt !== null && task.completedAt < cutoff,
  );
}

/** The mapper caches its results, because many tasks share a due date. */
export function createShiftMapper(offsetDays: number): DateMapper {
  const shiftedDates = new Map<CalendarDate, CalendarDate>();
  return (dueDate) => {
    const shiftedDate = shiftedDates.get(dueDate) ?? addCalendarDays(dueDate, offsetDays);
    shiftedDates.set(dueDate, shiftedDate);
    return shiftedDate;
  };
}

function setDueDate(task: Task, dueDate: CalendarDate, now: number): Task {
  if (!isDueDateInRange(dueDate)) throw new LimitError('dueDate', dueDate);
  return applyStampedChanges(task, { dueDate }, TASK_MERGE_UNITS, getNextStamp(now, task));
}

/** Omits tasks whose date does not change. Throws `LimitError` when a new date is out of range. */
export function rescheduleTasks(
  tasks: readonly Task[],
  mapDate: DateMapper,
  now: number,
): Rescheduling[] {
  return tasks
    .map((task) => ({
      task: setDueDate(task, mapDate(task.dueDate), now),
      previousDueDate: task.dueDate,
    }))
    .filter(({ task, previousDueDate }) => task.dueDate !== previousDueDate);
}

/** Restores the previous dates of the tasks that have not changed since `reschedulings`. */
export function undoRescheduling(
  snapshot: ListSnapshot,
  reschedulings: readonly Rescheduling[],
  now: number,
): Task[] {
  return reschedulings.flatMap(({ task, previousDueDate }) => {
    const currentTask = snapshot.getTask(task.id);
    return currentTask?.updatedAt === task.updatedAt
      ? setDueDate(currentTask, previousDueDate, now)
      : [];
  });
}
