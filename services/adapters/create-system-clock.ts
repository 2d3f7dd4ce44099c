import { getCalendars } from 'expo-localization';

import type { Clock } from '../core-services';

const DAY_MS = 24 * 60 * 60 * 1000;
const PROBE_AGE_MS = 10 * 365 * DAY_MS;

/**
 * Hermes caches the UTC offset that `Date` uses, and React Native does not reset that cache when the
 * time zone changes. Hermes resets it when it converts an uncached instant and finds another offset,
 * so `getTimeZone` converts one after each change.
 */
export function createSystemClock(): Clock {
  let knownTimeZone: string | undefined;
  let probeInstant = Date.now() - PROBE_AGE_MS;

  function refreshUtcOffset(): void {
    // Hermes extends a cached range forwards, so an earlier instant is not in it.
    probeInstant -= DAY_MS;
    new Date(probeInstant).getTimezoneOffset();
  }

  return {
    getNow: Date.now,
    getTimeZone() {
      const timeZone = getCalendars()[0].timeZone ?? 'UTC';
      if (knownTimeZone !== undefined && timeZone !== knownTimeZone) refreshUtcOffset();
      knownTimeZone = timeZone;
      return timeZone;
    },
  };
}
