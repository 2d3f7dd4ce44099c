import type { ApiClient } from './api/api-client';

export interface Connectivity {
  /** Reports the current state, then each change. Makes no network request. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

/** Holds one secret. On iOS the value outlives the app's installation. */
export interface SecretStore {
  getSecret(): Promise<string | null>;
  setSecret(secret: string): Promise<void>;
  removeSecret(): Promise<void>;
}

export interface AccountServices {
  apiClient: ApiClient;
  connectivity: Connectivity;
  sessionSecretStore: SecretStore;
}
