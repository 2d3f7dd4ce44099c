import type { KeyValueStore } from './key-value-store';
import type { TabCoordinator } from './tab-coordinator';

export interface Clock {
  /** Epoch milliseconds. */
  getNow(): number;
  /** The device's current IANA time zone. */
  getTimeZone(): string;
}

export interface AppLifecycle {
  /** True in the foreground. */
  isActive(): boolean;
  subscribe(listener: (isActive: boolean) => void): () => void;
}

export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. Never empty. */
  languageTags: string[];
  /** 0 for Sunday to 6 for Saturday. */
  firstWeekday: number;
  uses24HourClock: boolean;
}

export interface CoreServices {
  clock: Clock;
  appLifecycle: AppLifecycle;
  tabCoordinator: TabCoordinator;
  /** False in the browser version, because browsers evict local data. */
  hasDeviceStorage: boolean;
  createId(): string;
  openKeyValueStore(databaseName: string): KeyValueStore;
  getDeviceLocale(): DeviceLocale;
  playTickHaptic(): void;
}
