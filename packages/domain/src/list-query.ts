import type { CalendarDate } from './calendar-date';
import { MIN_DUE_DATE } from './limits';
import type { ListSnapshot } from './list-snapshot';
import { searchTasks } from './search';
import { type SortKey, sortTasks } from './sorting';
import type { Task } from './task';

export const PAGE_SIZE = 26;

export interface TaskFilter {
  hideDone: boolean;
  /** Null selects all groups. */
  groupId: string | null;
}

export interface ListQuery extends TaskFilter {
  sortKey: SortKey;
  /** Null selects all dates. */
  dueDate: CalendarDate | null;
  searchText: string;
}

export interface DueCounts {
  overdueCount: number;
  dueTodayCount: number;
}

export function filterTasks(
  tasks: readonly Task[],
  { hideDone, groupId }: TaskFilter,
): readonly Task[] {
  if (!hideDone && groupId === null) return tasks;
  return tasks.filter(
    (task) => !(hideDone && task.done) && (groupId === null || task.groupId === groupId),
  );
}

export function selectListTasks(snapshot: ListSnapshot, query: ListQuery): readonly Task[] {
  const { dueDate, sortKey } = query;
  const sortedTasks =
    dueDate === null
      ? snapshot.getSortedTasks(sortKey)
      : sortTasks(snapshot.getTasksDueBetween(dueDate, dueDate), snapshot.groups, sortKey);
  return searchTasks(filterTasks(sortedTasks, query), snapshot.groups, query.searchText);
}

/** An empty list has one page. */
export function getPageCount(taskCount: number): number {
  return Math.max(1, Math.ceil(taskCount / PAGE_SIZE));
}

export function countDueTasks(
  snapshot: ListSnapshot,
  today: CalendarDate,
  groupId: string | null,
): DueCounts {
  const dueTasks = filterTasks(snapshot.getTasksDueBetween(MIN_DUE_DATE, today), {
    hideDone: true,
    groupId,
  });
  const dueTodayCount = dueTasks.filter((task) => task.dueDate === today).length;
  return { overdueCount: dueTasks.length - dueTodayCount, dueTodayCount };
}
