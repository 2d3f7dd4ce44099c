import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecretStore } from '../account-services';

// iOS may launch the app while the phone is locked. The value is left out of device transfers.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSecretStore(key: string): SecretStore {
  return {
    getSecret: () => getItemAsync(key, OPTIONS),
    setSecret: (secret) => setItemAsync(key, secret, OPTIONS),
    removeSecret: () => deleteItemAsync(key, OPTIONS),
  };
}
