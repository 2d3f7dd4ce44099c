import { QueryClient } from '@tanstack/react-query';
import type { Language } from '@tickover/domain';
import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createI18n, loadLanguage, resolveLanguage } from '@/config/i18n';
import type { Services } from '@/services/services';
import { createStores, type Stores } from '@/stores/create-stores';
import { trackFirstPage } from '@/stores/track-first-page';

/** The part of the app that runs with no UI, as it does for a notification action. */
export interface Runtime {
  services: Services;
  stores: Stores;
  i18n: I18n;
  queryClient: QueryClient;
  startupStore: StoreApi<{ status: 'starting' | 'ready' | 'failed' }>;
  /** Loads the settings and opens the list. Called again to retry after a failure. */
  loadStoredData(): Promise<void>;
  stop(): void;
}

export function startRuntime(services: Services): Runtime {
  const i18n = createI18n();
  const stores = createStores(services, i18n);
  const { accountStore, reminderStore, settingsStore, todayStore } = stores;
  const startupStore: Runtime['startupStore'] = createStore(() => ({ status: 'starting' }));
  // Screens report being offline themselves, so a request is never paused or repeated.
  const requestOptions = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  const queryClient = new QueryClient({
    defaultOptions: { queries: requestOptions, mutations: requestOptions },
  });

  function getLanguage(): Language {
    const { languageTags } = services.getDeviceLocale();
    return resolveLanguage(settingsStore.getState().settings.language, languageTags);
  }

  async function applyLanguage(): Promise<void> {
    const language = getLanguage();
    accountStore.getState().setLanguage(language);
    if (language === i18n.language) return;
    try {
      await loadLanguage(i18n, language);
    } catch {
      // An offline browser cannot download a language. The next foreground tries again.
      return;
    }
    if (language === getLanguage()) await i18n.changeLanguage(language);
  }

  function storeTimeZone(): void {
    const { settings, updateSettings } = settingsStore.getState();
    const { timeZone } = todayStore.getState();
    if (settings.timezone !== timeZone) void updateSettings({ timezone: timeZone });
  }

  const stopFunctions = [
    todayStore.getState().startTracking(),
    reminderStore.getState().start(),
    trackFirstPage(stores.listStore, settingsStore),
    () => queryClient.clear(),
  ];

  async function loadStoredData(): Promise<void> {
    try {
      await settingsStore.getState().loadSettings();
      await applyLanguage();
      stopFunctions.push(
        await accountStore.getState().start(),
        todayStore.subscribe(storeTimeZone),
        services.appLifecycle.subscribe((isActive) => isActive && void applyLanguage()),
        settingsStore.subscribe((state, previousState) => {
          if (state.settings.language !== previousState.settings.language) void applyLanguage();
        }),
      );
      storeTimeZone();
      startupStore.setState({ status: 'ready' });
    } catch {
      startupStore.setState({ status: 'failed' });
    }
  }

  void loadStoredData();
  return {
    services,
    stores,
    i18n,
    queryClient,
    startupStore,
    loadStoredData,
    stop: () => stopFunctions.forEach((stop) => stop()),
  };
}
