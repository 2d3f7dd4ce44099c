import {
  addCalendarDays,
  type CalendarDate,
  parseCalendarDate,
  type RecurrenceRule,
} from '@tickover/domain';
import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';

import { getDateLocale } from '@/config/i18n';
import type { translation } from '@/locales/en';

export type DateStyle = keyof typeof translation.common.dateFormats;

export interface Formatters {
  formatDate(date: CalendarDate, style: DateStyle): string;
  /** "Thu 14 Jan" in the year of `today`, otherwise "Fri 28 Feb 2025". */
  formatNearDate(date: CalendarDate): string;
  /** For a row: "Yesterday", "Today", "Tomorrow", "Thu 14 Jan", or "28 Feb 2025" in another year. */
  formatDueDate(date: CalendarDate): string;
  /** `time` is `HH:mm`. The result is "18:30" or "6:30 PM", as the device's clock is set. */
  formatTime(time: string): string;
  /** The short form fits a row: "3 days" for "Every 3 days". */
  formatRecurrence(
    rule: Pick<RecurrenceRule, 'recurrence' | 'recurrenceDays'>,
    length: 'long' | 'short',
  ): string;
}

interface FormatterOptions {
  t: TFunction;
  language: string;
  today: CalendarDate;
  uses24HourClock: boolean;
}

/**
 * Returns `time` (`HH:mm`) on a date with no daylight-saving change. The date is in the current year,
 * because Hermes and the native pickers disagree about the UTC offsets of earlier years.
 */
export function parseTimeOfDay(time: string): Date {
  return new Date(`${new Date().getFullYear()}-01-15T${time}`);
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createFormatters({
  t,
  language,
  today,
  uses24HourClock,
}: FormatterOptions): Formatters {
  const locale = getDateLocale(language);
  const formattedDates = new Map<string, string>();
  const relativeDates = new Map([
    [addCalendarDays(today, -1), t('common.dates.yesterday')],
    [today, t('common.dates.today')],
    [addCalendarDays(today, 1), t('common.dates.tomorrow')],
  ]);

  function formatDate(date: CalendarDate, style: DateStyle): string {
    const cacheKey = `${date} ${style}`;
    const text =
      formattedDates.get(cacheKey) ??
      format(parseCalendarDate(date), t(`common.dateFormats.${style}`), { locale });
    formattedDates.set(cacheKey, text);
    return text;
  }

  const isThisYear = (date: CalendarDate): boolean => date.slice(0, 4) === today.slice(0, 4);

  return {
    formatDate,
    formatNearDate: (date) =>
      formatDate(date, isThisYear(date) ? 'weekdayDate' : 'weekdayDateYear'),
    formatDueDate: (date) =>
      relativeDates.get(date) ?? formatDate(date, isThisYear(date) ? 'weekdayDate' : 'dateYear'),
    formatTime: (time) =>
      uses24HourClock ? time : format(parseTimeOfDay(time), 'h:mm a', { locale }),
    formatRecurrence: ({ recurrence, recurrenceDays }, length) =>
      recurrence === 'everyNDays'
        ? t(`common.recurrence.${length}.everyNDays`, { count: recurrenceDays ?? 1 })
        : t(`common.recurrence.${length}.${recurrence}`),
  };
}
