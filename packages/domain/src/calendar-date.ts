import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

import { MAX_DUE_DATE, MIN_DUE_DATE } from './limits';

/** A `YYYY-MM-DD` date with no time zone. String order is chronological order. */
export type CalendarDate = string;

export const DAYS_PER_WEEK = 7;

/** Returns the start of `date` in the local time zone. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

/** Returns the date of `instant` in the local time zone. */
export function getLocalDate(instant: Date | number): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getLocalDate(addDays(parseISO(date), dayCount));
}

/** Clamps to the last day of a shorter month. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return getLocalDate(addMonths(parseISO(date), monthCount));
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: CalendarDate, toDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return parseISO(date).getDay();
}

/** Returns the index of `date` in a week that starts on `firstWeekday`, from 0 to 6. */
export function getIndexInWeek(date: CalendarDate, firstWeekday: number): number {
  return (getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(-2));
}

/** Clamps `dayOfMonth` to the last day of the month of `date`. */
export function setDayOfMonth(date: CalendarDate, dayOfMonth: number): CalendarDate {
  const clampedDay = Math.min(dayOfMonth, getDaysInMonth(parseISO(date)));
  return date.slice(0, -2) + String(clampedDay).padStart(2, '0');
}

export function isDueDateInRange(date: CalendarDate): boolean {
  return date >= MIN_DUE_DATE && date <= MAX_DUE_DATE;
}
