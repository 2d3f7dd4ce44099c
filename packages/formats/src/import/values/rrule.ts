import { type CalendarDate, getDayOfMonth } from '@tickover/domain';
import ICAL from 'ical.js';
import { z } from 'zod';

import { parseIsoDate } from './date-value';
import { LAST_MONTH_DAY, type RepeatPattern } from './repeat-pattern';

const UNITS = { DAILY: 'day', WEEKLY: 'week', MONTHLY: 'month', YEARLY: 'year' } as const;
const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

// ical.js gives one value alone and several in an array.
const listSchema = z
  .unknown()
  .optional()
  .transform((value) => (value === undefined ? [] : [value].flat()));

const recurSchema = z.looseObject({
  freq: z.enum(['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY']),
  interval: z.int().min(1).default(1),
  count: z.int().optional(),
  until: z.string().default(''),
  wkst: z.unknown().optional(),
  byday: listSchema,
  bymonthday: listSchema,
  bymonth: listSchema,
});

function parseRecur(text: string): z.output<typeof recurSchema> | null {
  try {
    const ruleText = text.replace(/^RRULE:/i, '').replace(/;$/, '');
    return recurSchema.parse(ICAL.parse.property(`RRULE:${ruleText.toUpperCase()}`)[3]);
  } catch {
    return null;
  }
}

/** Parses an RFC 5545 recurrence rule. Returns null when it is invalid or shorter than a day. */
export function parseRrule(
  text: string,
  dueDate: CalendarDate | undefined,
  timeZone: string,
): RepeatPattern | null {
  const recur = text === '' ? null : parseRecur(text);
  if (!recur) return null;

  const { freq, interval, count, until, byday, bymonthday, bymonth } = recur;
  const unit = UNITS[freq];
  const weekdays = byday.map((code) => WEEKDAY_CODES.indexOf(String(code)));
  // With no BYMONTHDAY or BYDAY, a monthly or yearly rule stays on the day of its first date.
  const hasImpliedDay = (unit === 'month' || unit === 'year') && byday.length === 0;
  const impliedDay = hasImpliedDay && dueDate ? getDayOfMonth(dueDate) : 0;
  const writtenDay = Number(bymonthday[0] ?? impliedDay);
  const monthDay = writtenDay === -1 ? LAST_MONTH_DAY : writtenDay;

  return {
    unit,
    interval,
    weekdays: weekdays.filter((weekday) => weekday !== -1),
    monthDay: monthDay > 0 ? monthDay : undefined,
    endDate: parseIsoDate(until, timeZone)?.date,
    occurrenceCount: count,
    hasOtherCondition:
      weekdays.includes(-1) ||
      monthDay < 0 ||
      bymonthday.length > 1 ||
      bymonth.length > (unit === 'year' ? 1 : 0) ||
      Object.keys(recur).some((part) => !(part in recurSchema.shape)),
  };
}
