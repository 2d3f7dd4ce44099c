import { addCalendarDays, type CalendarDate, DAYS_PER_WEEK, getWeekday } from '../calendar-date';
import { MAX_RECURRENCE_DAYS } from '../limits';
import { getMonthInterval } from '../recurrence';
import { MIN_ANCHOR_DAY, RECURRENCES } from '../task';
import { findDayOfMonth } from './date-resolution';
import {
  createPhrasePattern,
  type PhrasePosition,
  type PhraseRule,
  type QuickAddFields,
} from './phrase';
import {
  COUNT,
  FULL_WEEKDAY,
  ORDINAL_DAY,
  parseCount,
  parseWeekdays,
  PART_OF_DAY,
  UNIT,
  UNIT_DAYS,
  UNIT_MONTHS,
  WEEKDAY,
} from './vocabulary';

const LIST_SEPARATOR = '(?:,? (?:and|&) |, |[,/]| )';
const WEEKDAY_LIST = `${WEEKDAY}s?(?:${LIST_SEPARATOR}${WEEKDAY}s?){0,6}`;
const PLURAL_WEEKDAY_LIST = `${FULL_WEEKDAY}s(?:${LIST_SEPARATOR}${FULL_WEEKDAY}s){0,6}`;
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const SUNDAY_AND_SATURDAY = [0, 6];

/** Returns null for an interval that no recurrence type has, such as two months. */
function getIntervalFields(count: number, unit: string): QuickAddFields | null {
  if (unit in UNIT_MONTHS) {
    const monthCount = count * UNIT_MONTHS[unit];
    const recurrence = RECURRENCES.find((type) => getMonthInterval(type) === monthCount);
    return recurrence ? { recurrence } : null;
  }
  if (count === 1 && unit === 'day') return { recurrence: 'daily' };
  if (count === 1 && unit === 'week') return { recurrence: 'weekly' };
  const recurrenceDays = count * UNIT_DAYS[unit];
  return recurrenceDays >= 1 && recurrenceDays <= MAX_RECURRENCE_DAYS
    ? { recurrence: 'everyNDays', recurrenceDays }
    : null;
}

function findWeekday(startDate: CalendarDate, weekdays: number[]): CalendarDate {
  const dayCounts = weekdays.map(
    (weekday) => (weekday - getWeekday(startDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK,
  );
  return addCalendarDays(startDate, Math.min(...dayCounts));
}

function getWeekdayFields(weekdays: number[], startDate: CalendarDate): QuickAddFields {
  return {
    recurrence: 'weekly',
    recurrenceWeekdays: weekdays,
    dueDate: findWeekday(startDate, weekdays),
  };
}

function getDayOfMonthFields([ordinal]: string[], startDate: CalendarDate): QuickAddFields {
  const dayOfMonth = parseInt(ordinal, 10);
  return {
    recurrence: 'monthly',
    dueDate: findDayOfMonth(startDate, dayOfMonth),
    ...(dayOfMonth >= MIN_ANCHOR_DAY && { recurrenceAnchorDay: dayOfMonth }),
  };
}

/** `getFields` receives the capture groups of `source` in lower case. */
function createRule(
  source: string,
  position: PhrasePosition,
  getFields: (groups: string[], startDate: CalendarDate) => QuickAddFields | null,
): PhraseRule {
  return {
    pattern: createPhrasePattern(source),
    parseMatch(match, { today, startDate = today }) {
      const groups = match.slice(1).map((group = '') => group.toLowerCase());
      const fields = getFields(groups, startDate);
      return fields && { kind: 'recurrence', fields, position };
    },
  };
}

/** These words are also adjectives: `Read the weekly report`. */
function createAdverbRule(source: string, count: number, unit: string): PhraseRule {
  return createRule(source, 'clauseEnd', () => getIntervalFields(count, unit));
}

export const RECURRENCE_RULES = [
  createAdverbRule(`daily|nightly|everyday|(?:every|each) ${PART_OF_DAY}`, 1, 'day'),
  createAdverbRule('weekly', 1, 'week'),
  createAdverbRule('fortnightly|bi-?weekly', 2, 'week'),
  createAdverbRule('monthly', 1, 'month'),
  createAdverbRule('quarterly', 3, 'month'),
  createAdverbRule('semi-?annual(?:ly)?|half-yearly|twice a year', 6, 'month'),
  createAdverbRule('yearly|annually', 1, 'year'),
  createRule(`(?:every|each|once a) (${UNIT})`, 'anywhere', ([unit]) => getIntervalFields(1, unit)),
  createRule(`every (?:other|second) (${UNIT})`, 'anywhere', ([unit]) =>
    getIntervalFields(2, unit),
  ),
  createRule(`every (${COUNT}) (${UNIT})s?`, 'anywhere', ([count, unit]) =>
    getIntervalFields(parseCount(count), unit),
  ),
  createRule(`every other (${WEEKDAY})`, 'anywhere', ([weekday], startDate) => ({
    recurrence: 'everyNDays',
    recurrenceDays: UNIT_DAYS.fortnight,
    dueDate: findWeekday(startDate, parseWeekdays(weekday)),
  })),
  createRule(
    `(?:every|each|(?:weekly|every week) on) (${WEEKDAY_LIST})(?: ${PART_OF_DAY})?`,
    'anywhere',
    ([list], startDate) => getWeekdayFields(parseWeekdays(list), startDate),
  ),
  createRule(`on (${PLURAL_WEEKDAY_LIST})`, 'clauseEnd', ([list], startDate) =>
    getWeekdayFields(parseWeekdays(list), startDate),
  ),
  createRule('(?:every|each) (?:week|work|working )day|on weekdays', 'anywhere', (_, startDate) =>
    getWeekdayFields(MONDAY_TO_FRIDAY, startDate),
  ),
  createRule('(?:every|each) weekend|on weekends', 'anywhere', (_, startDate) =>
    getWeekdayFields(SUNDAY_AND_SATURDAY, startDate),
  ),
  createRule(
    `every (${ORDINAL_DAY})(?: of the month)?(?! ${WEEKDAY}\\b)`,
    'textEnd',
    getDayOfMonthFields,
  ),
  createRule(`(?:monthly|every month) on the (${ORDINAL_DAY})`, 'clauseEnd', getDayOfMonthFields),
  createRule(
    `(?:on )?(?:the )?(${ORDINAL_DAY}) of (?:every|each) month`,
    'anywhere',
    getDayOfMonthFields,
  ),
];
