// English words. The strings are regular expression sources without capture groups.

import { DAYS_PER_WEEK } from '../calendar-date';

const WEEKDAY_PREFIXES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

export const FULL_WEEKDAY = '(?:sun|mon|tues|wednes|thurs|fri|satur)day';
export const SHORT_WEEKDAY = '(?:sun|mon|tues?|wed|thu(?:rs?)?|fri|sat)';
export const WEEKDAY = `(?:${FULL_WEEKDAY}|${SHORT_WEEKDAY})`;
export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
export const COUNT = `(?:\\d{1,3}|${NUMBER_WORDS.join('|')})`;
export const ORDINAL_DAY = '(?:[12]?[1-9]|[123]0|31)(?:st|nd|rd|th)';
export const PART_OF_DAY = '(?:morning|afternoon|evening|night)';
export const UNIT = '(?:day|week|fortnight|month|quarter|year)';

export const UNIT_DAYS: Record<string, number> = { day: 1, week: DAYS_PER_WEEK, fortnight: 14 };
export const UNIT_MONTHS: Record<string, number> = { month: 1, quarter: 3, year: 12 };

/** `word` matches `COUNT`. */
export function parseCount(word: string): number {
  return NUMBER_WORDS.indexOf(word.toLowerCase()) + 1 || Number(word);
}

/** Returns the weekdays that `text` names in ascending order, 0 for Sunday to 6 for Saturday. */
export function parseWeekdays(text: string): number[] {
  const lowerCaseText = text.toLowerCase();
  return WEEKDAY_PREFIXES.flatMap((prefix, weekday) =>
    lowerCaseText.includes(prefix) ? weekday : [],
  );
}
