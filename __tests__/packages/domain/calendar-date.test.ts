import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  getDayOfMonth,
  getLocalDate,
  getWeekday,
  parseCalendarDate,
} from '@tickover/domain';
import fc from 'fast-check';

import { createDateArbitrary } from '@/test/builders/arbitraries';

const DAY_MS = 86_400_000;
const dates = createDateArbitrary();

function formatUtcDate(time: number): string {
  return new Date(time).toISOString().slice(0, 10);
}

test('addCalendarDays equals arithmetic in UTC, which has no daylight-saving changes', () => {
  fc.assert(
    fc.property(dates, fc.integer({ min: -5000, max: 5000 }), (date, dayCount) => {
      expect(addCalendarDays(date, dayCount)).toBe(
        formatUtcDate(Date.parse(date) + dayCount * DAY_MS),
      );
    }),
  );
});

test('countDaysBetween is the inverse of addCalendarDays', () => {
  fc.assert(
    fc.property(dates, dates, (fromDate, toDate) => {
      expect(addCalendarDays(fromDate, countDaysBetween(fromDate, toDate))).toBe(toDate);
    }),
  );
});

test('addCalendarMonths keeps the day or clamps it to the end of the target month', () => {
  fc.assert(
    fc.property(dates, fc.integer({ min: -24, max: 24 }), (date, monthCount) => {
      const [year, month] = date.split('-').map(Number);
      const sameDayTime = Date.UTC(year, month - 1 + monthCount, getDayOfMonth(date));
      const lastDayTime = Date.UTC(year, month + monthCount, 0);

      expect(addCalendarMonths(date, monthCount)).toBe(
        formatUtcDate(Math.min(sameDayTime, lastDayTime)),
      );
    }),
  );
});

test('getWeekday does not depend on the time zone', () => {
  fc.assert(
    fc.property(dates, (date) => {
      expect(getWeekday(date)).toBe(new Date(date).getUTCDay());
    }),
  );
});

test('getLocalDate is the inverse of parseCalendarDate', () => {
  fc.assert(
    fc.property(dates, (date) => {
      expect(getLocalDate(parseCalendarDate(date))).toBe(date);
    }),
  );
});

test.each([
  ['2027-01-12T23:59:59', '2027-01-12'],
  ['2027-01-13T00:00:00', '2027-01-13'],
])('getLocalDate of the local time %s is %s', (localTime, expected) => {
  expect(getLocalDate(Date.parse(localTime))).toBe(expected);
});
