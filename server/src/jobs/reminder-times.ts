import { TZDate } from '@date-fns/tz';
import {
  addCalendarDays,
  type CalendarDate,
  getLocalDate,
  type ProfileSettings,
} from '@tickover/domain';

import { HOUR_MS } from '../durations';

type ReminderSettings = Pick<ProfileSettings, 'reminderTime' | 'timezone'>;

export function getDateInTimeZone(instant: number, timeZone: string): CalendarDate {
  return getLocalDate(new TZDate(instant, timeZone));
}

/** Returns the one instant on the local `date` at which its reminder is due. */
export function getReminderInstant(
  { reminderTime, timezone }: ReminderSettings,
  date: CalendarDate,
): number {
  const [year, month, day] = date.split('-').map(Number);
  const [hours, minutes] = reminderTime.split(':').map(Number);
  const instant = new TZDate(year, month - 1, day, hours, minutes, timezone).getTime();
  // A time in a daylight-saving gap moves forward, which in America/Nuuk crosses midnight.
  return getDateInTimeZone(instant, timezone) > date ? instant - HOUR_MS : instant;
}

/** Returns the first reminder instant after `now`. */
export function getNextReminderInstant(settings: ReminderSettings, now: number): number {
  const today = getDateInTimeZone(now, settings.timezone);
  const instant = getReminderInstant(settings, today);
  return instant > now ? instant : getReminderInstant(settings, addCalendarDays(today, 1));
}
