import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  DAYS_PER_WEEK,
  getWeekday,
} from '@tickover/domain';

import { createDate, type DateValue } from './date-value';
import { indexNames, MONTH_NUMBERS, TIME_UNITS, WEEKDAY_NUMBERS } from './vocabulary';

/** A date with no year that passed at most this many days ago is overdue, not next year's. */
const MAX_OVERDUE_DAYS = 90;
const TWO_DIGIT_YEAR_PIVOT = 70;
const MONTHS_PER_YEAR = 12;

const DAY_OFFSETS = indexNames([
  [-1, 'yesterday|ayer|hier|ieri'],
  [0, "today|hoy|aujourd'hui|oggi"],
  [1, 'tomorrow|manana|demain|domani'],
]);
const RELATIVE_DATE = /^(?:in|en|dans|tra|fra) (\d{1,3}) (\w+)$/;

/** `yearText` has two or four digits, or is undefined when the source has no year. */
export function resolveDate(
  { yearText, month, day }: { yearText?: string; month: number; day: number },
  today: CalendarDate,
): DateValue | null {
  if (yearText !== undefined) {
    const century = Number(yearText) < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900;
    const date = createDate(Number(yearText) + (yearText.length === 2 ? century : 0), month, day);
    return date === null ? null : { date };
  }
  const earliestDate = addCalendarDays(today, -MAX_OVERDUE_DAYS);
  const earliestYear = Number(earliestDate.slice(0, 4));
  const date = [earliestYear, earliestYear + 1]
    .map((year) => createDate(year, month, day))
    .find((candidate) => candidate !== null && candidate >= earliestDate);
  return date ? { date, isYearAssumed: true } : null;
}

export function getWeekdayOnOrAfter(date: CalendarDate, weekday: number): CalendarDate {
  return addCalendarDays(date, (weekday - getWeekday(date) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

function parseRelativeDate(phrase: string, today: CalendarDate): CalendarDate | null {
  const dayOffset = DAY_OFFSETS.get(phrase);
  if (dayOffset !== undefined) return addCalendarDays(today, dayOffset);
  const weekday = WEEKDAY_NUMBERS.get(phrase);
  if (weekday !== undefined) return getWeekdayOnOrAfter(today, weekday);

  const [, countText, unitName] = RELATIVE_DATE.exec(phrase) ?? [];
  const count = Number(countText);
  switch (TIME_UNITS.get(unitName)) {
    case 'day':
      return addCalendarDays(today, count);
    case 'week':
      return addCalendarDays(today, count * DAYS_PER_WEEK);
    case 'month':
      return addCalendarMonths(today, count);
    case 'year':
      return count < 100 ? addCalendarMonths(today, count * MONTHS_PER_YEAR) : null;
    default:
      return null;
  }
}

function parseNamedMonthDate(words: readonly string[], today: CalendarDate): DateValue | null {
  const numbers = words.filter((word) => /^\d+$/.test(word));
  const names = words.filter((word) => !/^\d+$/.test(word) && !WEEKDAY_NUMBERS.has(word));
  // `mar` is also Tuesday in Spanish, French and Italian, where it precedes the month.
  if (names.length === 2 && names[0] === 'mar') names.shift();
  const month = names.length === 1 ? MONTH_NUMBERS.get(names[0]) : undefined;
  if (month === undefined || numbers.length === 0 || numbers.length > 2) return null;

  const [dayText, yearText] = numbers[0].length === 4 ? [numbers[1], numbers[0]] : numbers;
  return resolveDate({ yearText, month, day: Number(dayText) }, today);
}

/** Parses the words of `Tue 4 Mar 2025`, `Nov 20`, `tomorrow`, `Friday` or `in 5 days`. */
export function parseWordedDate(words: readonly string[], today: CalendarDate): DateValue | null {
  const relativeDate = parseRelativeDate(words.join(' '), today);
  return relativeDate === null ? parseNamedMonthDate(words, today) : { date: relativeDate };
}
