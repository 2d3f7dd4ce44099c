import type { AccountServices } from '@/services/account-services';
import type { CoreServices } from '@/services/core-services';
import { DEVICE_LIST_NAME, ListRepository } from '@/services/repository/list-repository';
import { type Account, SessionRepository, type StoredSession } from '@/services/session-repository';
import { openAccountCache } from '@/services/sync/account-cache';
import { AccountConnection } from '@/services/sync/account-connection';
import type { DeviceProfile } from '@/services/sync/profile-changes';
import { IDLE_SYNC_STATUS } from '@/services/sync/sync-status';

import type { ActiveStorageState } from './account-state';
import type { ListStore } from './list-store';
import type { SettingsStore } from './settings-store';

const SESSION_TOPIC = 'session';
const NO_SESSION: StoredSession = { account: null, token: null };

export const DISCONNECTED_STATE = { account: null, profile: null, sync: IDLE_SYNC_STATUS };

interface ActiveStorageOptions {
  services: CoreServices & AccountServices;
  settingsStore: SettingsStore;
  listStore: ListStore;
  getDeviceProfile: () => DeviceProfile;
  setState: (state: Partial<ActiveStorageState>) => void;
}

/** Derives the open list, and whether it syncs, from the stored storage mode and session. */
export class ActiveStorage {
  readonly sessions: SessionRepository;
  /** Null unless an account's list is open and its session is valid. */
  connection: AccountConnection | null = null;

  constructor(private readonly options: ActiveStorageOptions) {
    this.sessions = new SessionRepository(options.services);
  }

  async start(): Promise<() => void> {
    const { tabCoordinator } = this.options.services;
    const openStoredList = (): Promise<void> =>
      tabCoordinator.runExclusive(SESSION_TOPIC, () => this.openList());
    const unsubscribe = tabCoordinator.subscribe(SESSION_TOPIC, () => void openStoredList());
    await openStoredList();
    return () => {
      unsubscribe();
      this.disconnect();
    };
  }

  /** Runs `change` to the mode or session alone, then opens the list that it leads to in each tab. */
  applyChange<Result>(change: () => Promise<Result>): Promise<Result> {
    const { tabCoordinator } = this.options.services;
    return tabCoordinator.runExclusive(SESSION_TOPIC, async () => {
      try {
        return await change();
      } finally {
        tabCoordinator.publish(SESSION_TOPIC);
        await this.openList();
      }
    });
  }

  /** Removes `token` unless a sign-in has replaced it. The cache and its queue stay. */
  expireToken(token: string): Promise<void> {
    return this.applyChange(async () => {
      if ((await this.loadSession()).token === token) await this.sessions.removeToken();
    });
  }

  /** An unreadable session leads to Sign-in, which replaces it. */
  loadSession(): Promise<StoredSession> {
    return this.sessions.loadSession().catch(() => NO_SESSION);
  }

  openDeviceList(): ListRepository {
    return new ListRepository(DEVICE_LIST_NAME, this.options.services);
  }

  disconnect(): void {
    this.connection?.stop();
    this.connection = null;
  }

  private async openList(): Promise<void> {
    const { services, settingsStore, listStore, setState } = this.options;
    const { storageMode } = settingsStore.getState().settings;
    if (storageMode === 'web' || !services.hasDeviceStorage) return this.openAccountList();

    this.disconnect();
    if (storageMode === 'device' && listStore.getState().repository?.name !== DEVICE_LIST_NAME) {
      await listStore.getState().openList(this.openDeviceList());
    }
    setState({ ...DISCONNECTED_STATE, status: storageMode ?? 'firstRun' });
  }

  private async openAccountList(): Promise<void> {
    const { account, token } = await this.loadSession();
    if (token === this.connection?.token) return;

    this.disconnect();
    if (account && token) return this.connect(account, token);
    this.options.setState({ ...DISCONNECTED_STATE, status: 'signedOut', account });
    // After an expiry the list stays open, so an editor that is closing can still save its text.
    if (!account) this.options.listStore.getState().closeList();
  }

  private async connect(account: Account, token: string): Promise<void> {
    const { services, listStore, getDeviceProfile, setState } = this.options;
    const repository = openAccountCache(account.userId, services);
    await listStore.getState().openList(repository);
    this.connection = new AccountConnection({
      services,
      repository,
      token,
      getDeviceProfile,
      onChange: setState,
      // When the token cannot be removed, the next cycle gets another 401 and tries again.
      onUnauthorized: () => void this.expireToken(token).catch(() => undefined),
    });
    this.connection.start();
    setState({ status: 'web', account });
  }
}
