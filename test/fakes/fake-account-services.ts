import type { AccountServices, Connectivity, SecretStore } from '@/services/account-services';

import { FakeApiClient } from './fake-api-client';
import { FakeApiServer } from './fake-api-server';

class FakeConnectivity implements Connectivity {
  isConnected = true;
  readonly listeners = new Set<(isConnected: boolean) => void>();

  subscribe(listener: (isConnected: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  }

  /** While disconnected, every request of the fake API client fails with code `network`. */
  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    for (const listener of this.listeners) listener(isConnected);
  }
}

class FakeSecretStore implements SecretStore {
  secret: string | null = null;

  async getSecret(): Promise<string | null> {
    return this.secret;
  }

  async setSecret(secret: string): Promise<void> {
    this.secret = secret;
  }

  async removeSecret(): Promise<void> {
    this.secret = null;
  }
}

export interface FakeAccountServices extends AccountServices {
  apiClient: FakeApiClient;
  connectivity: FakeConnectivity;
  sessionSecretStore: FakeSecretStore;
}

export function createFakeAccountServices(server = new FakeApiServer()): FakeAccountServices {
  const connectivity = new FakeConnectivity();
  return {
    apiClient: new FakeApiClient(server, () => connectivity.isConnected),
    connectivity,
    sessionSecretStore: new FakeSecretStore(),
  };
}
