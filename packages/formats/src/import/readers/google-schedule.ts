import type { CalendarDate } from '@tickover/domain';
import { z } from 'zod';

import { joinNonEmpty, type SourceRecord } from '../source-record';
import { parseIsoDate } from '../values/date-value';
import { parseRrule } from '../values/rrule';

const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'] as const;

const intervalSchema = z.object({
  interval_multiplier: z.number().nullish(),
  daily: z.object({}).nullish(),
  weekly: z.object({ day_of_week: z.array(z.string()).nullish() }).nullish(),
  monthly: z
    .object({
      day_of_month: z.number().nullish(),
      monthly_day_of_week: z.object({ week_number: z.number(), day_of_week: z.string() }).nullish(),
    })
    .nullish(),
  yearly: z.object({}).nullish(),
});

export const googleScheduleSchema = z.object({
  first_instance_date: z.string().nullish(),
  interval: intervalSchema.nullish(),
  end_condition: z
    .object({ instance_number_limit: z.number().nullish(), date_boundary: z.string().nullish() })
    .nullish(),
});

type GoogleSchedule = z.output<typeof googleScheduleSchema>;

function formatRrule({ interval, end_condition: end }: GoogleSchedule): string {
  const formatWeekday = (name: string): string => name.slice(0, 2);
  const nthWeekday = interval?.monthly?.monthly_day_of_week;
  const parts = {
    FREQ: FREQUENCIES.find((frequency) => interval?.[frequency])?.toUpperCase(),
    INTERVAL: interval?.interval_multiplier ?? 1,
    BYDAY: nthWeekday
      ? nthWeekday.week_number + formatWeekday(nthWeekday.day_of_week)
      : interval?.weekly?.day_of_week?.map(formatWeekday).join(','),
    BYMONTHDAY: interval?.monthly?.day_of_month,
    COUNT: end?.instance_number_limit,
    UNTIL: end?.date_boundary?.slice(0, 10).replaceAll('-', ''),
  };
  return joinNonEmpty(
    Object.entries(parts).map(([name, value]) => (value ? `${name}=${value}` : '')),
    ';',
  );
}

/** Reads a schedule through its RFC 5545 equivalent. */
export function readGoogleSchedule(
  schedule: GoogleSchedule,
  dueDate: CalendarDate | undefined,
  timeZone: string,
): Pick<SourceRecord, 'repeatText' | 'repeat'> {
  const repeatText = formatRrule(schedule);
  const pattern = parseRrule(repeatText, dueDate, timeZone);
  const firstDate = parseIsoDate(schedule.first_instance_date ?? '', 'UTC')?.date;
  return { repeatText, repeat: pattern && { ...pattern, firstDate } };
}
