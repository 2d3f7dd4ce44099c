import type { SecretStore } from '../account-services';

/** Browsers have no keychain. The server's CSP keeps foreign scripts away from `localStorage`. */
export function createSecretStore(key: string): SecretStore {
  return {
    getSecret: async () => localStorage.getItem(key),
    setSecret: async (secret) => localStorage.setItem(key, secret),
    removeSecret: async () => localStorage.removeItem(key),
  };
}
