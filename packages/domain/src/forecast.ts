// The forecast of a month holds the due dates that a routine would get if it were completed on
// each due date. It is computed in closed form, so its cost does not depend on how far the month is
// from the due date. A set of days is a bit mask in which bit 0 is the first day of the month.

import { type CalendarDate, DAYS_PER_WEEK, getDayOfMonth } from './calendar-date';
import { filterTasks } from './list-query';
import type { ListSnapshot } from './list-snapshot';
import { getDayInterval, getMonthInterval, MID_MONTH_DAY } from './recurrence';
import { getSeriesId, type Task } from './task';

const DAY_MS = 86_400_000;
const MONTHS_PER_YEAR = 12;
const MIN_MONTH_LENGTH = 28;
/** Two years repeat every month that a rule visits, and include a February of 28 days. */
const CLAMPING_MONTH_COUNT = 2 * MONTHS_PER_YEAR;

export interface Forecast {
  /** The routines that recur in the month, in the default order. */
  routines: { task: Task; dayMask: number }[];
  /** The days on which any routine recurs. */
  dayMask: number;
}

interface Month {
  /** Months since January of year 0. */
  index: number;
  /** The UTC start of the first day, in epoch milliseconds. */
  startTime: number;
  startWeekday: number;
  dayCount: number;
}

function getMonthIndex(date: CalendarDate): number {
  return Number(date.slice(0, 4)) * MONTHS_PER_YEAR + Number(date.slice(5, 7)) - 1;
}

function getMonthStartTime(monthIndex: number): number {
  return Date.UTC(Math.floor(monthIndex / MONTHS_PER_YEAR), monthIndex % MONTHS_PER_YEAR);
}

function getMonthLength(monthIndex: number): number {
  return (getMonthStartTime(monthIndex + 1) - getMonthStartTime(monthIndex)) / DAY_MS;
}

function getMonth(date: CalendarDate): Month {
  const index = getMonthIndex(date);
  const startTime = getMonthStartTime(index);
  const startWeekday = new Date(startTime).getUTCDay();
  return { index, startTime, startWeekday, dayCount: getMonthLength(index) };
}

/** Returns the days from the start of `month` to `date`. `Date.parse` reads `date` as UTC. */
function getDayIndex(month: Month, date: CalendarDate): number {
  return (Date.parse(date) - month.startTime) / DAY_MS;
}

/** Returns the days of `month` up to and including `dayIndex`, which may be outside the month. */
function getMaskThrough(month: Month, dayIndex: number): number {
  return dayIndex < 0 ? 0 : 2 ** Math.min(dayIndex + 1, month.dayCount) - 1;
}

/** Returns the days of `month` that are a multiple of `dayInterval` away from `dayIndex`. */
function getIntervalMask(month: Month, dayIndex: number, dayInterval: number): number {
  const firstIndex = ((dayIndex % dayInterval) + dayInterval) % dayInterval;
  let dayMask = 0;
  for (let index = firstIndex; index < month.dayCount; index += dayInterval) dayMask |= 1 << index;
  return dayMask;
}

function getWeekdaysMask(month: Month, weekdays: readonly number[]): number {
  return weekdays.reduce(
    (mask, weekday) => mask | getIntervalMask(month, weekday - month.startWeekday, DAYS_PER_WEEK),
    0,
  );
}

function getMonthlyMask(month: Month, task: Task, monthInterval: number): number {
  const anchorDay = task.recurrenceFromCompletion ? null : task.recurrenceAnchorDay;
  const dueDay = getDayOfMonth(task.dueDate);
  const isPostponed = anchorDay !== null && dueDay < MID_MONTH_DAY;
  const startIndex = getMonthIndex(task.dueDate) - Number(isPostponed);
  if (month.index <= startIndex || (month.index - startIndex) % monthInterval !== 0) return 0;
  if (anchorDay !== null) return 1 << (Math.min(anchorDay, month.dayCount) - 1);

  // Without an anchor, each shorter month lowers the day for all later occurrences.
  const lastIndex = Math.min(month.index, startIndex + CLAMPING_MONTH_COUNT);
  let day = dueDay;
  let index = startIndex + monthInterval;
  for (; index <= lastIndex && day > MIN_MONTH_LENGTH; index += monthInterval) {
    day = Math.min(day, getMonthLength(index));
  }
  return 1 << (day - 1);
}

/** Returns the days of `month` that match the rule, whether or not they are in its date range. */
function getRuleMask(month: Month, task: Task): number {
  const monthInterval = getMonthInterval(task.recurrence);
  if (monthInterval !== null) return getMonthlyMask(month, task, monthInterval);
  const dayInterval = getDayInterval(task);
  return dayInterval === null
    ? getWeekdaysMask(month, task.recurrenceWeekdays ?? [])
    : getIntervalMask(month, getDayIndex(month, task.dueDate), dayInterval);
}

function getOccurrenceMask(month: Month, task: Task): number {
  const endDate = task.recurrenceEndDate;
  const endIndex = endDate === null ? month.dayCount : getDayIndex(month, endDate);
  const rangeMask =
    getMaskThrough(month, endIndex) & ~getMaskThrough(month, getDayIndex(month, task.dueDate));
  return rangeMask && rangeMask & getRuleMask(month, task);
}

/**
 * Selects the incomplete recurring tasks of a group (of all groups for null). A reopened task that
 * has a later task in its series is omitted, because completing it creates no second successor.
 */
export function selectRoutines(snapshot: ListSnapshot, groupId: string | null): readonly Task[] {
  const latestCreatedAt = new Map<string, string>();
  const routines: Task[] = [];
  for (const task of snapshot.tasks) {
    if (task.recurrence !== 'none' && !task.done) routines.push(task);
    if (task.seriesId !== null && task.createdAt > (latestCreatedAt.get(task.seriesId) ?? '')) {
      latestCreatedAt.set(task.seriesId, task.createdAt);
    }
  }
  return filterTasks(routines, { hideDone: false, groupId }).filter(
    (task) => task.createdAt >= (latestCreatedAt.get(getSeriesId(task)) ?? ''),
  );
}

/** Forecasts the month that contains `date`. The routines' own due dates are not part of it. */
export function forecastMonth(routines: readonly Task[], date: CalendarDate): Forecast {
  const month = getMonth(date);
  const forecast: Forecast = { routines: [], dayMask: 0 };
  for (const task of routines) {
    const dayMask = getOccurrenceMask(month, task);
    if (dayMask === 0) continue;
    forecast.routines.push({ task, dayMask });
    forecast.dayMask |= dayMask;
  }
  return forecast;
}

function getDateMask(date: CalendarDate): number {
  return 1 << (getDayOfMonth(date) - 1);
}

/** `date` must be in the month of `forecast`. */
export function hasForecastOn(forecast: Forecast, date: CalendarDate): boolean {
  return (forecast.dayMask & getDateMask(date)) !== 0;
}

/** Returns the routines that recur on `date`, which must be in the month of `forecast`. */
export function listForecastTasks(forecast: Forecast, date: CalendarDate): Task[] {
  const dateMask = getDateMask(date);
  return forecast.routines.filter(({ dayMask }) => dayMask & dateMask).map(({ task }) => task);
}
