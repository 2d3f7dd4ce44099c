import { preferencesSchema } from '@tickover/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreServices } from '@/services/core-services';

const SETTINGS_DATABASE_NAME = 'settings';

const settingsSchema = preferencesSchema.extend({
  /** Null until the first run's choice. */
  storageMode: z.enum(['device', 'web']).nullable().default(null),
  /** The device's IANA time zone when the app last checked it. */
  timezone: z.string().default('UTC'),
});

export type Settings = z.output<typeof settingsSchema>;
export type StorageMode = NonNullable<Settings['storageMode']>;

const DEFAULT_SETTINGS = settingsSchema.parse({});

export interface SettingsState {
  settings: Settings;
  /** A new object for each failed write. The app root reports it to the user. */
  saveError: { reason: 'storage' } | null;
  loadSettings(): Promise<void>;
  /** Applies `changes` at once. Resolves to false, and reverts them, when the write fails. */
  updateSettings(changes: Partial<Settings>): Promise<boolean>;
}

export type SettingsStore = StoreApi<SettingsState>;

/** Each setting has its own key, so an unreadable one takes its default without the others. */
function decodeSettings(entries: Record<string, string | null>): Settings {
  const settings = Object.entries(settingsSchema.shape).map(([key, schema]) => {
    try {
      return [key, schema.parse(JSON.parse(entries[key] ?? ''))];
    } catch {
      return [key, schema.parse(undefined)];
    }
  });
  return Object.fromEntries(settings);
}

export function createSettingsStore({
  openKeyValueStore,
}: Pick<CoreServices, 'openKeyValueStore'>): SettingsStore {
  const keyValueStore = openKeyValueStore(SETTINGS_DATABASE_NAME);
  let storedSettings = DEFAULT_SETTINGS;

  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,
    saveError: null,

    async loadSettings() {
      storedSettings = decodeSettings(await keyValueStore.getMany(Object.keys(DEFAULT_SETTINGS)));
      set({ settings: storedSettings });
    },

    async updateSettings(changes) {
      set({ settings: { ...get().settings, ...changes } });
      const entries = Object.entries(changes).map(([key, value]) => [key, JSON.stringify(value)]);
      try {
        await keyValueStore.setMany(Object.fromEntries(entries));
        storedSettings = { ...storedSettings, ...changes };
        return true;
      } catch {
        const storedValues = Object.entries(storedSettings).filter(([key]) => key in changes);
        set({
          settings: { ...get().settings, ...Object.fromEntries(storedValues) },
          saveError: { reason: 'storage' },
        });
        return false;
      }
    },
  }));
}
