import type { Language, SessionResponse } from '@tickover/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountServices } from '@/services/account-services';
import { ApiError, hasErrorCode } from '@/services/api/api-error';
import type { CoreServices } from '@/services/core-services';
import {
  clearAccountCache,
  finishCacheRemoval,
  openAccountCache,
  storeInitialProfile,
} from '@/services/sync/account-cache';
import type { AccountConnection } from '@/services/sync/account-connection';
import { copyList } from '@/services/sync/copy-list';
import type { DeviceProfile } from '@/services/sync/profile-changes';

import type { AccountState } from './account-state';
import { ActiveStorage, DISCONNECTED_STATE } from './active-storage';
import type { ListStore } from './list-store';
import type { SettingsStore, StorageMode } from './settings-store';
import type { TodayStore } from './today-store';

export type AccountStore = StoreApi<AccountState>;

interface AccountStoreOptions {
  services: CoreServices & AccountServices;
  settingsStore: SettingsStore;
  listStore: ListStore;
  todayStore: TodayStore;
}

export function createAccountStore(options: AccountStoreOptions): AccountStore {
  const { services, settingsStore, listStore, todayStore } = options;
  const { apiClient } = services;

  return createStore<AccountState>((setState, getState) => {
    let language: Language | undefined;
    let shouldCopyDeviceList = false;

    const getDeviceProfile = (): DeviceProfile => ({
      timezone: todayStore.getState().timeZone,
      ...(language && { language }),
    });
    const storage = new ActiveStorage({
      services,
      settingsStore,
      listStore,
      getDeviceProfile,
      setState,
    });

    function getConnection(): AccountConnection {
      if (!storage.connection) throw new ApiError('unauthorized');
      return storage.connection;
    }

    async function saveStorageMode(storageMode: StorageMode): Promise<void> {
      const isSaved = await settingsStore.getState().updateSettings({ storageMode });
      if (!isSaved) throw new Error(`storageMode ${storageMode} could not be stored`);
    }

    // The mode changes last, so an interrupted copy leaves the user in the source list.
    async function enterWebStorage(userId: string): Promise<void> {
      if (shouldCopyDeviceList && getState().status === 'device') {
        await copyList(storage.openDeviceList(), openAccountCache(userId, services));
      }
      await saveStorageMode('web');
      shouldCopyDeviceList = false;
    }

    async function beginSession({ token, profile }: SessionResponse): Promise<void> {
      await finishCacheRemoval(storage.sessions, services);
      await storage.applyChange(async () => {
        const { account } = await storage.loadSession();
        if (account && account.userId !== profile.userId) {
          await clearAccountCache({ userId: account.userId, shouldKeepQueue: true }, services);
        }
        await storeInitialProfile(openAccountCache(profile.userId, services), profile);
        await storage.sessions.saveSession(profile, token);
        await enterWebStorage(profile.userId);
      });
    }

    async function endSession({ shouldKeepQueue }: { shouldKeepQueue: boolean }): Promise<void> {
      const userId = getState().account?.userId;
      // Another tab has already signed out.
      if (!userId) return;
      await storage.applyChange(() => storage.sessions.removeSession({ userId, shouldKeepQueue }));
      await finishCacheRemoval(storage.sessions, services);
    }

    async function sendAuthorizedRequest<Body>(
      send: (token: string) => Promise<Body>,
    ): Promise<Body> {
      const { token } = getConnection();
      try {
        return await send(token);
      } catch (error) {
        if (hasErrorCode(error, 'unauthorized')) await storage.expireToken(token);
        throw error;
      }
    }

    return {
      ...DISCONNECTED_STATE,
      status: 'starting',

      async start() {
        if (!services.hasDeviceStorage) {
          await settingsStore.getState().updateSettings({ storageMode: 'web' });
        }
        const stopStorage = await storage.start();
        // After a failure the record stays, and the next launch or sign-in tries again.
        finishCacheRemoval(storage.sessions, services).catch(() => undefined);
        const unsubscribe = todayStore.subscribe((state, previousState) => {
          if (state.timeZone !== previousState.timeZone) storage.connection?.sendDeviceProfile();
        });
        return () => {
          unsubscribe();
          stopStorage();
        };
      },

      syncNow: async () => (await storage.connection?.syncNow())?.isSuccess ?? true,

      async updateProfile(changes) {
        try {
          await getConnection().updateProfile(changes);
          return true;
        } catch {
          return false;
        }
      },

      setLanguage(newLanguage) {
        if (newLanguage === language) return;
        language = newLanguage;
        storage.connection?.sendDeviceProfile();
      },

      async switchToDevice({ shouldCopy }) {
        const source = shouldCopy ? getConnection() : null;
        const result = await source?.syncNow();
        // Offline, a complete cache is still worth copying; a partial first download is not.
        if (result?.isSuccess === false && !source?.repository.storedList.syncState.isDownloaded) {
          throw result.error;
        }
        await storage.applyChange(async () => {
          if (source) await copyList(source.repository, storage.openDeviceList());
          await saveStorageMode('device');
        });
      },

      switchToWeb({ shouldCopy }) {
        shouldCopyDeviceList = shouldCopy;
        return storage.applyChange(async () => {
          const { account, token } = await storage.loadSession();
          if (!account || !token) return 'signInRequired';
          await enterWebStorage(account.userId);
          return 'switched';
        });
      },

      signIn: async (credentials) => beginSession(await apiClient.logIn(credentials)),

      async signUp(credentials) {
        await beginSession(await apiClient.signUp({ ...credentials, ...getDeviceProfile() }));
        const { reminderTime } = settingsStore.getState().settings;
        await getState().updateProfile({ reminderTime });
      },

      requestReset: (email) => apiClient.requestReset(email),

      confirmReset: async (request) => beginSession(await apiClient.confirmReset(request)),

      async signOut() {
        const { token } = getConnection();
        // Signing out must work offline. A token that is not revoked expires from disuse.
        apiClient.logOut({ token }).catch(() => undefined);
        await endSession({ shouldKeepQueue: true });
      },

      async deleteAccount(password) {
        await sendAuthorizedRequest((token) => apiClient.deleteAccount(password, { token }));
        await endSession({ shouldKeepQueue: false });
      },

      geocodeAddress: (text) =>
        sendAuthorizedRequest((token) => apiClient.geocodeAddress(text, { token })),

      async sendExport(request) {
        const result = await getConnection().syncNow();
        if (!result.isSuccess) throw result.error;
        await sendAuthorizedRequest((token) => apiClient.sendExport(request, { token }));
      },
    };
  });
}
