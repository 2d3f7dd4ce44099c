import { type CalendarDate, isDueDateInRange } from '@tickover/domain';

import { memoize } from '../../memoize';

export interface DateValue {
  /** Always within the range of a due date. */
  date: CalendarDate;
  /** Local `HH:mm`. Absent for a whole day, and at midnight, which exports use for a whole day. */
  time?: string;
  /** Epoch milliseconds, when the source has a UTC offset. */
  instant?: number;
  isYearAssumed?: boolean;
}

const ISO_DATETIME =
  /^(\d{4})-(\d\d)-(\d\d)(?:[T ](\d\d):(\d\d)(?::(\d\d)(?:[.,](\d{1,9}))?)? ?(Z|UTC|[+-]\d\d(?::?\d\d)?)?)?$/i;

const getZonedFormat = memoize(
  (timeZone) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    }),
);

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns null for a date that does not exist or is outside the range of a due date. */
export function createDate(year: number, month: number, day: number): CalendarDate | null {
  const utcDate = new Date(Date.UTC(year, month - 1, day));
  if (utcDate.getUTCFullYear() !== year || utcDate.getUTCMonth() !== month - 1) return null;
  const date = `${year}-${padNumber(month)}-${padNumber(day)}`;
  return year >= 1000 && year <= 9999 && isDueDateInRange(date) ? date : null;
}

export function formatTime(hour: number, minute: number): string | undefined {
  return hour === 0 && minute === 0 ? undefined : `${padNumber(hour)}:${padNumber(minute)}`;
}

/** Returns `[year, month, day, hour, minute]`. */
function getZonedFields(instant: number, timeZone: string): number[] {
  const numbers = getZonedFormat(timeZone).format(instant).match(/\d+/g) ?? [];
  const [month, day, year, hour, minute] = numbers.map(Number);
  // With `hour12: false`, some engines write midnight as 24.
  return [year, month, day, hour % 24, minute];
}

function convertInstant(instant: number, timeZone: string): DateValue | null {
  const [year, month, day, hour, minute] = getZonedFields(instant, timeZone);
  const date = createDate(year, month, day);
  return date === null ? null : { date, time: formatTime(hour, minute), instant };
}

/** A value with no time is taken at noon, which is on the same date in nearby time zones. */
export function getInstant({ date, time = '12:00', instant }: DateValue, timeZone: string): number {
  if (instant !== undefined) return instant;
  const getOffsetMs = (utcInstant: number): number => {
    const [year, month, day, hour, minute] = getZonedFields(utcInstant, timeZone);
    return Date.UTC(year, month - 1, day, hour, minute) - utcInstant;
  };
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  // The second pass corrects an estimate that is on the other side of a daylight-saving change.
  return wallClockMs - getOffsetMs(wallClockMs - getOffsetMs(wallClockMs));
}

function parseOffsetMinutes(offset: string): number {
  const [, sign, hours = '0', minutes = '0'] = /^([+-])(\d\d):?(\d\d)?$/.exec(offset) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/**
 * Parses an ISO 8601 date or datetime. A datetime with an offset is converted to `timeZone`; with a
 * null `timeZone` it keeps the date and time as written. `defaultOffset` applies when it has none.
 */
export function parseIsoDate(
  text: string,
  timeZone: string | null,
  defaultOffset?: 'Z',
): DateValue | null {
  const match = ISO_DATETIME.exec(text);
  if (!match) return null;
  const [year, month, day, hour, minute, second] = match
    .slice(1, 7)
    .map((part) => Number(part ?? 0));
  const date = createDate(year, month, day);
  if (date === null || hour > 23 || minute > 59) return null;

  const time = formatTime(hour, minute);
  const offset = match[4] && (match[8] ?? defaultOffset);
  if (!offset) return { date, time };

  const millisecond = Number((match[7] ?? '').padEnd(3, '0').slice(0, 3));
  const utcMinute = minute - parseOffsetMinutes(offset);
  const instant = Date.UTC(year, month - 1, day, hour, utcMinute, second, millisecond);
  return timeZone === null ? { date, time, instant } : convertInstant(instant, timeZone);
}
