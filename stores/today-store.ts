import { type CalendarDate, getLocalDate } from '@tickover/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreServices } from '@/services/core-services';

const MINUTE_MS = 60_000;

export interface TodayState {
  today: CalendarDate;
  timeZone: string;
  /** Follows midnight, time zone changes and resumes. Returns a function that stops following. */
  startTracking(): () => void;
}

export type TodayStore = StoreApi<TodayState>;

export function createTodayStore({
  clock,
  appLifecycle,
}: Pick<CoreServices, 'clock' | 'appLifecycle'>): TodayStore {
  return createStore<TodayState>((set, get) => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    // Runs at the start of each minute: a timer for midnight would miss a clock or zone change.
    function refreshToday(): void {
      const now = clock.getNow();
      // The zone is read first, because that makes `Date` follow a change of zone on a phone.
      const timeZone = clock.getTimeZone();
      const today = getLocalDate(now);
      if (today !== get().today || timeZone !== get().timeZone) set({ today, timeZone });
      clearTimeout(timer);
      timer = setTimeout(refreshToday, MINUTE_MS - (now % MINUTE_MS));
    }

    return {
      today: getLocalDate(clock.getNow()),
      timeZone: clock.getTimeZone(),
      startTracking() {
        refreshToday();
        const unsubscribe = appLifecycle.subscribe(refreshToday);
        return () => {
          unsubscribe();
          clearTimeout(timer);
        };
      },
    };
  });
}
