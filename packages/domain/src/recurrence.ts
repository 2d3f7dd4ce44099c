import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getWeekday,
  setDayOfMonth,
} from './calendar-date';
import { MAX_DUE_DATE } from './limits';
import type { Recurrence, TaskFields } from './task';

export type RecurrenceRule = Pick<
  TaskFields,
  | 'recurrence'
  | 'recurrenceDays'
  | 'recurrenceAnchorDay'
  | 'recurrenceWeekdays'
  | 'recurrenceFromCompletion'
  | 'recurrenceEndDate'
>;
export type Schedule = RecurrenceRule & Pick<TaskFields, 'dueDate'>;

const MONTH_INTERVALS: Partial<Record<Recurrence, number>> = {
  monthly: 1,
  quarterly: 3,
  semiannual: 6,
  yearly: 12,
};
export const MID_MONTH_DAY = 15;

/** Returns the rule's interval in months, or null when it does not count months. */
export function getMonthInterval(recurrence: Recurrence): number | null {
  return MONTH_INTERVALS[recurrence] ?? null;
}

/** Returns the rule's interval in days, or null when that interval is not constant. */
export function getDayInterval(rule: RecurrenceRule): number | null {
  if (rule.recurrence === 'daily') return 1;
  if (rule.recurrence === 'weekly' && !rule.recurrenceWeekdays) return DAYS_PER_WEEK;
  return rule.recurrence === 'everyNDays' ? rule.recurrenceDays : null;
}

/** Resets the options that do not apply to `rule.recurrence`. */
export function normalizeRecurrenceRule(rule: RecurrenceRule): RecurrenceRule {
  const { recurrence } = rule;
  const isRecurring = recurrence !== 'none';
  const hasAnchor = getMonthInterval(recurrence) !== null && !rule.recurrenceFromCompletion;
  const weekdays = recurrence === 'weekly' ? [...new Set(rule.recurrenceWeekdays)].sort() : [];
  return {
    recurrence,
    recurrenceDays: recurrence === 'everyNDays' ? rule.recurrenceDays : null,
    recurrenceAnchorDay: hasAnchor ? rule.recurrenceAnchorDay : null,
    recurrenceWeekdays: weekdays.length > 0 ? weekdays : null,
    recurrenceFromCompletion: isRecurring && rule.recurrenceFromCompletion,
    recurrenceEndDate: isRecurring ? rule.recurrenceEndDate : null,
  };
}

function getNextWeekday(date: CalendarDate, weekdays: readonly number[]): CalendarDate {
  const weekday = getWeekday(date);
  const dayCounts = weekdays.map(
    (targetWeekday) => (targetWeekday - weekday + DAYS_PER_WEEK) % DAYS_PER_WEEK || DAYS_PER_WEEK,
  );
  return addCalendarDays(date, Math.min(...dayCounts));
}

function addAnchoredMonths(date: CalendarDate, monthCount: number, anchorDay: number): string {
  // A date in the first half of a month is the previous month's occurrence, postponed: rent moved
  // from 31 January to 2 February is due again on 28 February.
  const isPostponed = getDayOfMonth(date) < MID_MONTH_DAY;
  return setDayOfMonth(addCalendarMonths(date, monthCount - Number(isPostponed)), anchorDay);
}

function addInterval(rule: RecurrenceRule, date: CalendarDate): CalendarDate | null {
  if (rule.recurrence === 'weekly' && rule.recurrenceWeekdays) {
    return getNextWeekday(date, rule.recurrenceWeekdays);
  }
  const dayCount = getDayInterval(rule);
  if (dayCount) return addCalendarDays(date, dayCount);

  const monthCount = getMonthInterval(rule.recurrence);
  if (!monthCount) return null;
  return rule.recurrenceAnchorDay && !rule.recurrenceFromCompletion
    ? addAnchoredMonths(date, monthCount, rule.recurrenceAnchorDay)
    : addCalendarMonths(date, monthCount);
}

/** Returns the successor's due date, or null when the task does not recur or its rule has ended. */
export function getNextDueDate(task: Schedule, completionDate: CalendarDate): CalendarDate | null {
  const dueDate = addInterval(task, task.recurrenceFromCompletion ? completionDate : task.dueDate);
  return dueDate !== null && dueDate <= (task.recurrenceEndDate ?? MAX_DUE_DATE) ? dueDate : null;
}

/** Returns the occurrence after `date`, for a task that is due and completed on `date`. */
export function getOccurrenceAfter(rule: RecurrenceRule, date: CalendarDate): CalendarDate | null {
  return getNextDueDate({ ...rule, dueDate: date }, date);
}

/** Returns up to `count` dates after `task.dueDate`, assuming completion on each due date. */
export function listNextDueDates(task: Schedule, count: number): CalendarDate[] {
  const dueDates: CalendarDate[] = [];
  let dueDate = getOccurrenceAfter(task, task.dueDate);
  while (dueDate !== null && dueDates.length < count) {
    dueDates.push(dueDate);
    dueDate = getOccurrenceAfter(task, dueDate);
  }
  return dueDates;
}

/** Returns the first occurrence on or after `today`, or null when the rule ends before it. */
export function getCatchUpDate(task: Schedule, today: CalendarDate): CalendarDate | null {
  let dueDate: CalendarDate | null = task.dueDate;
  while (dueDate !== null && dueDate < today) dueDate = getOccurrenceAfter(task, dueDate);
  return dueDate;
}
