import { type CalendarDate, getDayOfMonth, setDayOfMonth } from './calendar-date';
import { filterTasks, type TaskFilter } from './list-query';
import type { ListSnapshot } from './list-snapshot';

const MAX_MONTH_LENGTH = 31;

export interface DaySummary {
  date: CalendarDate;
  taskCount: number;
  incompleteCount: number;
}

/** Returns every date of the month that contains `date`, in order. */
export function listMonthDates(date: CalendarDate): CalendarDate[] {
  const dayCount = getDayOfMonth(setDayOfMonth(date, MAX_MONTH_LENGTH));
  return Array.from(
    { length: dayCount },
    (_, dayIndex) => date.slice(0, -2) + String(dayIndex + 1).padStart(2, '0'),
  );
}

/** Counts the stored tasks on each date of the month that contains `date`. */
export function summarizeMonth(
  snapshot: ListSnapshot,
  date: CalendarDate,
  filter: TaskFilter,
): DaySummary[] {
  return listMonthDates(date).map((monthDate) => {
    const tasks = filterTasks(snapshot.getTasksDueBetween(monthDate, monthDate), filter);
    const incompleteCount = tasks.filter((task) => !task.done).length;
    return { date: monthDate, taskCount: tasks.length, incompleteCount };
  });
}
