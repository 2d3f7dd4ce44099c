import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../core-services';

// expo-localization numbers weekdays from 1 for Sunday.
const EXPO_MONDAY = 2;

export function readDeviceLocale(): DeviceLocale {
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTags: getLocales().map((locale) => locale.languageTag),
    firstWeekday: (firstWeekday ?? EXPO_MONDAY) - 1,
    uses24HourClock: uses24hourClock ?? true,
  };
}
