import type { Preferences } from '@tickover/domain';

import { useStores } from '@/hooks/use-stores';

interface PreferencesTransfer {
  getPreferences(): Preferences;
  /** Resolves to false when a write fails. */
  setPreferences(preferences: Preferences): Promise<boolean>;
}

/** In web storage the reminder settings that apply are the account's, not the device's. */
export function usePreferencesTransfer(): PreferencesTransfer {
  const { settingsStore, accountStore } = useStores();
  const isWebStorage = (): boolean => settingsStore.getState().settings.storageMode === 'web';

  return {
    getPreferences() {
      const { settings } = settingsStore.getState();
      const { profile } = accountStore.getState();
      const { remindersOn, reminderTime } = isWebStorage() && profile ? profile : settings;
      return { ...settings, remindersOn, reminderTime };
    },

    async setPreferences(preferences) {
      const { remindersOn, reminderTime } = preferences;
      if (!(await settingsStore.getState().updateSettings(preferences))) return false;
      return (
        !isWebStorage() || accountStore.getState().updateProfile({ remindersOn, reminderTime })
      );
    },
  };
}
