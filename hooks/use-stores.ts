import type { CalendarDate, Group, ListSnapshot } from '@tickover/domain';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Stores } from '@/stores/create-stores';
import type { Settings, SettingsState } from '@/stores/settings-store';
import type { ToastState } from '@/stores/toast-store';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext ancestor');
  return stores;
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useStores().settingsStore, (state) => state.settings[key]);
}

export function useUpdateSettings(): SettingsState['updateSettings'] {
  return useStore(useStores().settingsStore, (state) => state.updateSettings);
}

/** Re-renders on every change to the list. */
export function useSnapshot(): ListSnapshot {
  return useStore(useStores().listStore, (state) => state.snapshot);
}

export function useGroups(): readonly Group[] {
  return useStore(useStores().listStore, (state) => state.snapshot.groups);
}

/** Undefined for "All", and when the filtered group no longer exists. */
export function useFilteredGroup(): Group | undefined {
  const groupId = useSetting('groupFilter');
  return useStore(useStores().listStore, (state) => state.snapshot.getGroup(groupId));
}

export function useToday(): CalendarDate {
  return useStore(useStores().todayStore, (state) => state.today);
}

export function useShowToast(): ToastState['showToast'] {
  return useStore(useStores().toastStore, (state) => state.showToast);
}
