import { DAYS_PER_WEEK } from '@tickover/domain';
import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '../core-services';

// Intl numbers weekdays from 1 for Monday to 7 for Sunday.
const INTL_MONDAY = 1;

/** In a browser, expo-localization returns null for the first weekday and the clock format. */
export function readDeviceLocale(): DeviceLocale {
  const { locale, hour12 } = new Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions();
  // Not every supported browser implements `getWeekInfo`.
  const firstDay = new Intl.Locale(locale).getWeekInfo?.().firstDay ?? INTL_MONDAY;
  return {
    languageTags: getLocales().map(({ languageTag }) => languageTag),
    firstWeekday: firstDay % DAYS_PER_WEEK,
    uses24HourClock: !hour12,
  };
}
