import { casual, Chrono, GB } from 'chrono-node/en';

import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  getDayOfMonth,
  getLocalDate,
  parseCalendarDate,
  setDayOfMonth,
} from '../calendar-date';
import type { QuickAddOptions } from './phrase';
import { parseCount, UNIT_DAYS, UNIT_MONTHS } from './vocabulary';

const NUMERIC_DATE = /^[\d/.-]+$/;
const LEAP_DAY = /^(?:29\D*(?:feb\D*|0?2)|(?:feb\D*|0?2\/)29\D*)$/i;
const SAMPLE_DATE = new Date(2000, 10, 22);
const NO_MATCH = /(?!)/;

// V8 needs about half a second to compile chrono-node's patterns for durations, which would stall
// a keystroke. They are the patterns that list time units; `resolveDuration` replaces them.
function omitDurationParsers({ parsers, refiners }: Chrono): Chrono {
  return new Chrono({
    refiners,
    parsers: parsers.map((parser) => ({
      pattern(context) {
        const pattern = parser.pattern(context);
        return pattern.source.includes('seconds') ? NO_MATCH : pattern;
      },
      extract: (context, match) => parser.extract(context, match),
    })),
  });
}

const monthFirstParser = omitDurationParsers(casual);
const dayFirstParser = omitDurationParsers(GB);
const isDayFirstByLocale = new Map<string, boolean>();

function isDayFirstLocale(locale: string): boolean {
  let isDayFirst = isDayFirstByLocale.get(locale);
  if (isDayFirst === undefined) {
    const sample = SAMPLE_DATE.toLocaleDateString(locale, {
      day: 'numeric',
      month: 'numeric',
      calendar: 'gregory',
      numberingSystem: 'latn',
    });
    isDayFirst = sample.indexOf('22') < sample.indexOf('11');
    isDayFirstByLocale.set(locale, isDayFirst);
  }
  return isDayFirst;
}

/** Returns the first date on or after `startDate` that is day `dayOfMonth` of its month. */
export function findDayOfMonth(startDate: CalendarDate, dayOfMonth: number): CalendarDate {
  const monthCount = getDayOfMonth(startDate) > dayOfMonth ? 1 : 0;
  return setDayOfMonth(addCalendarMonths(startDate, monthCount), dayOfMonth);
}

// chrono-node rejects 29 February without a year unless the nearest year is a leap year.
function findLeapDay(today: CalendarDate): CalendarDate {
  for (let year = Number(today.slice(0, 4)); ; year += 1) {
    const date = setDayOfMonth(`${year}-02-01`, 29);
    if (date >= today && getDayOfMonth(date) === 29) return date;
  }
}

function parseDateText(dateText: string, { today, locale }: QuickAddOptions): CalendarDate | null {
  // The day-first parser reads `Jan 31` as January 1931, so it gets only numeric dates.
  const isDayFirst = NUMERIC_DATE.test(dateText) && isDayFirstLocale(locale);
  const parser = isDayFirst ? dayFirstParser : monthFirstParser;
  const [result] = parser.parse(dateText, parseCalendarDate(today), { forwardDate: true });
  // A partial match is another date: chrono-node reads `31 Feb 2027` as `Feb 2027`.
  return result?.text === dateText ? getLocalDate(result.date()) : null;
}

/** A date without a year is on or after `today`. Returns null for a date that does not exist. */
export function resolveDate(dateText: string, options: QuickAddOptions): CalendarDate | null {
  return LEAP_DAY.test(dateText)
    ? findLeapDay(options.today)
    : parseDateText(dateText.replace(/\s+/g, ' '), options);
}

/** `durationText` is a count and a unit: `3 days`, `a week` or `next month`. */
export function resolveDuration(durationText: string, { today }: QuickAddOptions): CalendarDate {
  const [countWord, unitWord] = durationText.toLowerCase().split(/\s+/);
  const count = countWord === 'a' || countWord === 'next' ? 1 : parseCount(countWord);
  const unit = unitWord.replace(/s$/, '');
  return unit in UNIT_MONTHS
    ? addCalendarMonths(today, count * UNIT_MONTHS[unit])
    : addCalendarDays(today, count * UNIT_DAYS[unit]);
}
