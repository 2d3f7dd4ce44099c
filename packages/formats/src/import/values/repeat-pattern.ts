import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  DAYS_PER_WEEK,
  getDayInterval,
  getDayOfMonth,
  getMonthInterval,
  getWeekday,
  isDueDateInRange,
  listNextDueDates,
  MAX_RECURRENCE_DAYS,
  MIN_ANCHOR_DAY,
  normalizeRecurrenceRule,
  type Recurrence,
  type RecurrenceRule,
  RECURRENCES,
  setDayOfMonth,
} from '@tickover/domain';

import type { TimeUnit } from './vocabulary';

/** A recurrence of any format, before it is reduced to a task's fields. */
export interface RepeatPattern {
  unit: TimeUnit;
  /** A positive integer. */
  interval: number;
  /** Distinguishes `every 1 days` from `daily`, as the task's fields do. */
  isDayCount?: boolean;
  /** 0 for Sunday to 6 for Saturday. */
  weekdays?: number[];
  /** 1 to 31; `LAST_MONTH_DAY` also stands for the last day of a shorter month. */
  monthDay?: number;
  isFromCompletion?: boolean;
  endDate?: CalendarDate;
  /** The number of occurrences from `firstDate`, or else from the due date. */
  occurrenceCount?: number;
  firstDate?: CalendarDate;
  /** For "third Sunday" (`ordinal` 3) or "last Friday" (-1), which only sets the first date. */
  nthWeekday?: { ordinal: number; weekday: number };
  /** The source has a condition that these fields cannot hold, such as "third Sunday". */
  hasOtherCondition?: boolean;
}

export const LAST_MONTH_DAY = 31;
/** A longer series is treated as endless. */
const MAX_OCCURRENCE_COUNT = 5000;
const MONTHS_PER_YEAR = 12;

export const NO_RECURRENCE: RecurrenceRule = {
  recurrence: 'none',
  recurrenceDays: null,
  recurrenceAnchorDay: null,
  recurrenceWeekdays: null,
  recurrenceFromCompletion: false,
  recurrenceEndDate: null,
};

function getBaseRule(pattern: RepeatPattern): Partial<RecurrenceRule> | null {
  const { unit, interval, weekdays } = pattern;
  if (unit === 'month' || unit === 'year') {
    const monthCount = interval * (unit === 'year' ? MONTHS_PER_YEAR : 1);
    const recurrence = RECURRENCES.find((name) => getMonthInterval(name) === monthCount);
    return recurrence ? { recurrence } : null;
  }
  if (interval === 1 && !pattern.isDayCount) {
    const recurrence: Recurrence = unit === 'week' || weekdays?.length ? 'weekly' : 'daily';
    return { recurrence };
  }
  const recurrenceDays = interval * (unit === 'week' ? DAYS_PER_WEEK : 1);
  return recurrenceDays <= MAX_RECURRENCE_DAYS
    ? { recurrence: 'everyNDays', recurrenceDays }
    : null;
}

function getLastOccurrence(
  rule: RecurrenceRule,
  firstDate: CalendarDate,
  occurrenceCount: number,
): CalendarDate {
  const stepCount = occurrenceCount - 1;
  if (rule.recurrenceWeekdays) {
    const weekCount = Math.floor(stepCount / rule.recurrenceWeekdays.length);
    const dueDate = addCalendarDays(firstDate, weekCount * DAYS_PER_WEEK);
    const remainingCount = stepCount % rule.recurrenceWeekdays.length;
    return listNextDueDates({ ...rule, dueDate }, remainingCount).pop() ?? dueDate;
  }
  const monthCount = getMonthInterval(rule.recurrence);
  if (!monthCount) return addCalendarDays(firstDate, stepCount * (getDayInterval(rule) ?? 0));
  const lastDate = addCalendarMonths(firstDate, stepCount * monthCount);
  return rule.recurrenceAnchorDay ? setDayOfMonth(lastDate, rule.recurrenceAnchorDay) : lastDate;
}

function getEndDate(
  { endDate, occurrenceCount = 0, firstDate }: RepeatPattern,
  rule: RecurrenceRule,
  dueDate: CalendarDate,
): CalendarDate | null {
  if (endDate) return endDate;
  if (occurrenceCount < 1 || occurrenceCount > MAX_OCCURRENCE_COUNT) return null;
  const lastDate = getLastOccurrence(rule, firstDate ?? dueDate, occurrenceCount);
  return isDueDateInRange(lastDate) ? lastDate : null;
}

/**
 * Returns the nearest rule, and whether it gives the same dates as `pattern`. Returns null when no
 * rule has the pattern's interval.
 */
export function convertRepeatPattern(
  pattern: RepeatPattern,
  dueDate: CalendarDate,
): { rule: RecurrenceRule; isExact: boolean } | null {
  const baseRule = getBaseRule(pattern);
  if (!baseRule) return null;

  const { unit, weekdays = [], monthDay } = pattern;
  const isDueWeekdayOnly =
    unit === 'week' && weekdays.every((weekday) => weekday === getWeekday(dueDate));
  const rule = normalizeRecurrenceRule({
    ...NO_RECURRENCE,
    ...baseRule,
    recurrenceWeekdays: isDueWeekdayOnly ? null : weekdays,
    recurrenceAnchorDay: monthDay !== undefined && monthDay >= MIN_ANCHOR_DAY ? monthDay : null,
    recurrenceFromCompletion: pattern.isFromCompletion ?? false,
  });

  const hasWeekdays = weekdays.length === 0 || isDueWeekdayOnly || rule.recurrenceWeekdays !== null;
  const hasMonthDay =
    monthDay === undefined ||
    rule.recurrenceAnchorDay !== null ||
    (getMonthInterval(rule.recurrence) !== null && monthDay === getDayOfMonth(dueDate));
  return {
    rule: { ...rule, recurrenceEndDate: getEndDate(pattern, rule, dueDate) },
    isExact: hasWeekdays && hasMonthDay && !pattern.hasOtherCondition,
  };
}
