import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  DAYS_PER_WEEK,
  foldText,
  getDayOfMonth,
  isDueDateInRange,
  setDayOfMonth,
} from '@tickover/domain';

import { extractTime, MAX_PHRASE_LENGTH } from './date-parser';
import type { DateValue } from './date-value';
import { LAST_MONTH_DAY, type RepeatPattern } from './repeat-pattern';
import { indexNames, MONTH_NUMBERS, splitWords, TIME_UNITS, WEEKDAY_NUMBERS } from './vocabulary';
import { getWeekdayOnOrAfter, parseWordedDate } from './worded-date';

export interface RepeatPhrase {
  pattern: RepeatPattern;
  /** The first occurrence on or after the phrase's start date, or else on or after today. */
  firstDue: DateValue;
}

const PREFIX = /^(?:every|ev|each|after|cada|todos|todas|chaque|tous|toutes|ogni)\b!?/;
const CLAUSE_KEYWORD = /\b(starting|starts|from|desde|dal|until|ending|ends|hasta|fino)\b/;
const START_KEYWORDS = new Set(['starting', 'starts', 'from', 'desde', 'dal']);
const WEEK_ORDINALS = indexNames([
  [1, '1|first'],
  [2, '2|second'],
  [3, '3|third'],
  [4, '4|fourth'],
  [-1, 'last'],
]);

const NAMED_PATTERNS = indexNames<RepeatPattern>([
  [
    { unit: 'day', interval: 1 },
    'daily|everyday|morning|evening|night|diario|diaria|quotidien|quotidienne|giornaliero|giornaliera',
  ],
  [{ unit: 'week', interval: 1 }, 'weekly|semanal|hebdomadaire|settimanale'],
  [{ unit: 'week', interval: 2 }, 'fortnightly|fortnight|biweekly|bi weekly'],
  [{ unit: 'week', interval: 1, weekdays: [1, 2, 3, 4, 5] }, 'weekday|weekdays|workday|workdays'],
  [{ unit: 'week', interval: 1, weekdays: [0, 6] }, 'weekend|weekends'],
  [{ unit: 'month', interval: 1 }, 'monthly|mensual|mensuel|mensuelle|mensile'],
  [
    { unit: 'month', interval: 3 },
    'quarterly|quarter|trimestre|trimestral|trimestriel|trimestrielle|trimestrale',
  ],
  [
    { unit: 'month', interval: 6 },
    'semiannual|semiannually|semi annual|semi annually|half yearly|semestral|semestriel|semestrielle|semestrale',
  ],
  [{ unit: 'year', interval: 1 }, 'yearly|annual|annually|anual|annuel|annuelle|annuale'],
]);

/** Adds the days that follow the interval: `mon wed`, `15`, `last day` or `3 friday`. */
function addDayCondition(pattern: RepeatPattern, words: readonly string[]): RepeatPattern {
  const phrase = words.join(' ');
  const weekdays = words.flatMap((word) => WEEKDAY_NUMBERS.get(word) ?? []);
  const monthDay = phrase === 'last day' ? LAST_MONTH_DAY : Number(/^\d\d?$/.exec(phrase)?.[0]);
  if (words.length === 0) return pattern;
  if (weekdays.length === words.length) return { ...pattern, weekdays };
  if (monthDay >= 1 && monthDay <= LAST_MONTH_DAY) return { ...pattern, monthDay };
  const ordinal = WEEK_ORDINALS.get(words[0]);
  const nthWeekday =
    ordinal && weekdays.length === 1 ? { ordinal, weekday: weekdays[0] } : undefined;
  return { ...pattern, nthWeekday, hasOtherCondition: true };
}

function parsePattern(words: readonly string[], hasPrefix: boolean): RepeatPattern | null {
  const namedPattern = NAMED_PATTERNS.get(words.join(' '));
  if (namedPattern) return namedPattern;
  const leadingPattern = NAMED_PATTERNS.get(words[0]);
  if (leadingPattern) return addDayCondition(leadingPattern, words.slice(1));

  const count = words[0] === 'other' ? 2 : Number(/^[1-9]\d*$/.exec(words[0] ?? '')?.[0] ?? 0);
  const unitWords = count > 0 ? words.slice(1) : words;
  const unit = TIME_UNITS.get(unitWords[0]);
  if (unit) {
    const isDayCount = count > 0 && unit === 'day';
    return addDayCondition({ unit, interval: count || 1, isDayCount }, unitWords.slice(1));
  }

  const weekly = addDayCondition({ unit: 'week', interval: count || 1 }, unitWords);
  if (weekly.weekdays && (count === 0 || words[0] === 'other')) return weekly;
  if (!hasPrefix) return null;
  if (words.some((word) => MONTH_NUMBERS.has(word))) return { unit: 'year', interval: 1 };
  const monthly = addDayCondition({ unit: 'month', interval: 1 }, words);
  return monthly.monthDay || monthly.nthWeekday ? monthly : null;
}

function getNthWeekday(
  dateInMonth: CalendarDate,
  { ordinal, weekday }: NonNullable<RepeatPattern['nthWeekday']>,
): CalendarDate {
  const weekStart =
    ordinal === -1
      ? addCalendarDays(setDayOfMonth(dateInMonth, LAST_MONTH_DAY), 1 - DAYS_PER_WEEK)
      : setDayOfMonth(dateInMonth, 1 + (ordinal - 1) * DAYS_PER_WEEK);
  return getWeekdayOnOrAfter(weekStart, weekday);
}

function getFirstOccurrence(
  { weekdays, monthDay, nthWeekday }: RepeatPattern,
  from: CalendarDate,
): CalendarDate {
  if (weekdays) return weekdays.map((weekday) => getWeekdayOnOrAfter(from, weekday)).sort()[0];
  if (nthWeekday) {
    const date = getNthWeekday(from, nthWeekday);
    return date >= from ? date : getNthWeekday(addCalendarMonths(from, 1), nthWeekday);
  }
  if (!monthDay) return from;
  return setDayOfMonth(addCalendarMonths(from, Number(monthDay < getDayOfMonth(from))), monthDay);
}

export function hasRepeatPrefix(text: string): boolean {
  return PREFIX.test(text.toLowerCase());
}

/**
 * Parses `weekly`, `every 10 days`, `every! Friday at 9am` or `every 14 days starting 1 Nov`.
 * Returns null for any other text.
 */
export function parseRepeatPhrase(
  text: string,
  today: CalendarDate,
  parseDate: (text: string) => DateValue | null,
): RepeatPhrase | null {
  if (text === '' || text.length > MAX_PHRASE_LENGTH) return null;
  const { remainder, time } = extractTime(foldText(text));
  const [head, ...clauses] = remainder.split(CLAUSE_KEYWORD);
  const prefix = PREFIX.exec(head)?.[0] ?? '';
  const words = splitWords(head.slice(prefix.length));
  const basePattern = parsePattern(words, prefix !== '');
  if (!basePattern) return null;

  const pattern = { ...basePattern, isFromCompletion: prefix === 'after' || prefix.endsWith('!') };
  const dateWords = words.filter((word) => !TIME_UNITS.has(word));
  let start = pattern.unit === 'year' ? parseWordedDate(dateWords, today) : null;
  for (let index = 0; index < clauses.length; index += 2) {
    const clauseDate = parseDate(clauses[index + 1].trim());
    if (!clauseDate) pattern.hasOtherCondition = true;
    else if (START_KEYWORDS.has(clauses[index])) start = clauseDate;
    else pattern.endDate = clauseDate.date;
  }
  const date = getFirstOccurrence(pattern, start?.date ?? today);
  if (!isDueDateInRange(date)) return null;
  return { pattern, firstDue: { date, time, isYearAssumed: start?.isYearAssumed } };
}
