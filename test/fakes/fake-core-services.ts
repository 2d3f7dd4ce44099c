import { randomUUID } from 'node:crypto';

import type { AppLifecycle, Clock, CoreServices } from '@/services/core-services';
import { createSerialTabCoordinator } from '@/services/serial-tab-coordinator';

import { FakeStorage } from './fake-storage';

/** Tuesday, 08:00 local time. */
export const DEFAULT_TEST_TIME = '2027-01-12T08:00:00';

/** Moves only when a test sets it. A datetime with no offset is in the process's time zone. */
export class FakeClock implements Clock {
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  private now = Date.parse(DEFAULT_TEST_TIME);

  getNow = (): number => this.now;
  getTimeZone = (): string => this.timeZone;

  setTime(datetime: string): void {
    this.now = Date.parse(datetime);
  }

  advanceTime(durationMs: number): void {
    this.now += durationMs;
  }
}

export class FakeAppLifecycle implements AppLifecycle {
  private readonly listeners = new Set<(isActive: boolean) => void>();
  private isInForeground = true;

  isActive = (): boolean => this.isInForeground;

  subscribe = (listener: (isActive: boolean) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setActive(isActive: boolean): void {
    this.isInForeground = isActive;
    for (const listener of this.listeners) listener(isActive);
  }
}

export interface FakeCoreServices extends CoreServices {
  clock: FakeClock;
  appLifecycle: FakeAppLifecycle;
  storage: FakeStorage;
  hapticCount: number;
}

export function createFakeCoreServices(storage = new FakeStorage()): FakeCoreServices {
  return {
    clock: new FakeClock(),
    appLifecycle: new FakeAppLifecycle(),
    storage,
    hapticCount: 0,
    tabCoordinator: createSerialTabCoordinator(),
    hasDeviceStorage: true,
    createId: randomUUID,
    openKeyValueStore: storage.openKeyValueStore,
    getDeviceLocale: () => ({ languageTags: ['en-GB'], firstWeekday: 1, uses24HourClock: true }),
    playTickHaptic() {
      this.hapticCount += 1;
    },
  };
}
