import { CHANGE_DELAY_MS } from '@/services/sync/sync-scheduler';

import { createFakeAccountServices } from '../fakes/fake-account-services';
import { createFakeCoreServices } from '../fakes/fake-core-services';
import {
  type AccountTestApp,
  type AccountTestServices,
  createAccountTestServices,
  startAccountTestApp,
} from '../sync/account-test-app';

interface CrashScenario<State> {
  setUp: (app: AccountTestApp) => Promise<unknown>;
  runChange: (app: AccountTestApp) => Promise<unknown>;
  /** Receives the reopened app, which has no connection. */
  readState: (app: AccountTestApp) => State | Promise<State>;
}

/** From the crash on, no write or request of the app takes effect or returns. */
class CrashTrigger {
  hasCrashed = false;
  allowedWriteCount = Infinity;

  async runWrite(write: () => Promise<void>): Promise<void> {
    this.hasCrashed ||= this.allowedWriteCount === 0;
    this.allowedWriteCount -= 1;
    if (this.hasCrashed) return this.blockAfterCrash();
    return write();
  }

  async blockAfterCrash(): Promise<void> {
    if (this.hasCrashed) await new Promise(() => undefined);
  }
}

function createCrashingServices(trigger: CrashTrigger): AccountTestServices {
  const services = createAccountTestServices();
  const { storage, sessionSecretStore: secretStore } = services;
  services.apiClient.interceptRequest = () => trigger.blockAfterCrash();
  services.openKeyValueStore = (databaseName) => {
    const store = storage.openKeyValueStore(databaseName);
    return {
      ...store,
      setMany: (entries) => trigger.runWrite(() => store.setMany(entries)),
      // `removeMany` is not atomic, so each key is a write.
      async removeMany(keys) {
        for (const key of keys) await trigger.runWrite(() => store.removeMany([key]));
      },
    };
  };
  const setSecret = secretStore.setSecret.bind(secretStore);
  const removeSecret = secretStore.removeSecret.bind(secretStore);
  secretStore.setSecret = (secret) => trigger.runWrite(() => setSecret(secret));
  secretStore.removeSecret = () => trigger.runWrite(removeSecret);
  return services;
}

/** Keeps only what outlives a process: the storage, the keychain and the server. */
function reopenOffline({ services }: AccountTestApp): Promise<AccountTestApp> {
  const accountServices = createFakeAccountServices(services.apiClient.server);
  accountServices.sessionSecretStore.secret = services.sessionSecretStore.secret;
  accountServices.connectivity.setConnected(false);
  return startAccountTestApp({ ...createFakeCoreServices(services.storage), ...accountServices });
}

function waitForSync(): Promise<void> {
  return jest.advanceTimersByTimeAsync(2 * CHANGE_DELAY_MS);
}

/**
 * Runs the scenario with a crash before its first write, before its second, and so on, and once
 * with no crash. Returns the distinct states that the app reopens in, in that order. The writes of
 * the cycle that follows the change count too. Needs Jest's fake timers.
 */
export async function crashAtEachWrite<State>(scenario: CrashScenario<State>): Promise<State[]> {
  const statesByJson = new Map<string, State>();
  for (let writeCount = 0; ; writeCount += 1) {
    const trigger = new CrashTrigger();
    const app = await startAccountTestApp(createCrashingServices(trigger));
    await scenario.setUp(app);
    await waitForSync();

    trigger.allowedWriteCount = writeCount;
    const change = scenario.runChange(app);
    await waitForSync();
    if (!trigger.hasCrashed) await change;
    app.stop();

    const reopenedApp = await reopenOffline(app);
    const state = await scenario.readState(reopenedApp);
    reopenedApp.stop();
    statesByJson.set(JSON.stringify(state), state);
    if (!trigger.hasCrashed) return [...statesByJson.values()];
  }
}
