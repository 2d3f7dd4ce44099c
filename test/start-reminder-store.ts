import type { Task } from '@tickover/domain';
import type { i18n as I18n } from 'i18next';

import { DEVICE_LIST_NAME, ListRepository } from '@/services/repository/list-repository';
import { createListStore, type ListStore } from '@/stores/list-store';
import { createReminderStore, REFRESH_DELAY_MS, type ReminderStore } from '@/stores/reminder-store';
import { createSettingsStore, type SettingsStore } from '@/stores/settings-store';
import { createTaskActions, type TaskActions } from '@/stores/task-actions';
import { createTodayStore } from '@/stores/today-store';

import { createEnglishI18n } from './create-english-i18n';
import { createFakeCoreServices, type FakeCoreServices } from './fakes/fake-core-services';
import {
  createFakeReminderServices,
  type FakeReminderServices,
} from './fakes/fake-reminder-services';
import { storeDeviceRows } from './open-device-list';

type ReminderTestServices = FakeCoreServices & FakeReminderServices;

interface ReminderTestApp {
  listStore: ListStore;
  settingsStore: SettingsStore;
  reminderStore: ReminderStore;
  taskActions: TaskActions;
  i18n: I18n;
  openedTaskIds: string[];
  /** Loads the settings and the device list, then waits for the refresh. */
  load(): Promise<void>;
  stop(): void;
}

/** Requires Jest's fake timers. */
export async function waitForRefresh(): Promise<void> {
  await jest.advanceTimersByTimeAsync(REFRESH_DELAY_MS);
}

/** Returns a device in device storage that holds `tasks` and permits notifications. */
export async function createReminderTestServices(
  tasks: Task[] = [],
): Promise<ReminderTestServices> {
  const coreServices = createFakeCoreServices();
  const services = { ...coreServices, ...createFakeReminderServices(coreServices.clock) };
  services.notifier.currentPermission = 'granted';
  await storeDeviceRows(services, { tasks });
  await createSettingsStore(services).getState().updateSettings({ storageMode: 'device' });
  return services;
}

/** Starts the stores that reminders depend on, with nothing loaded yet, as a launch does. */
export function startReminderStore(services: ReminderTestServices): ReminderTestApp {
  const listStore = createListStore(services);
  const openedTaskIds: string[] = [];
  const dependencies = {
    listStore,
    settingsStore: createSettingsStore(services),
    todayStore: createTodayStore(services),
    taskActions: createTaskActions(listStore, services),
    i18n: createEnglishI18n(),
    openTask: (taskId: string) => void openedTaskIds.push(taskId),
  };
  const reminderStore = createReminderStore({ services, ...dependencies });
  const stopTracking = dependencies.todayStore.getState().startTracking();
  const stopReminders = reminderStore.getState().start();

  return {
    ...dependencies,
    reminderStore,
    openedTaskIds,
    async load() {
      await dependencies.settingsStore.getState().loadSettings();
      await listStore.getState().openList(new ListRepository(DEVICE_LIST_NAME, services));
      await waitForRefresh();
    },
    stop() {
      stopTracking();
      stopReminders();
    },
  };
}
