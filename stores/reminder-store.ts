import type { ListSnapshot } from '@tickover/domain';
import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreServices } from '@/services/core-services';
import type { ReminderServices } from '@/services/reminder-services';
import { computeExpectedNotifications } from '@/services/reminders/expected-notifications';
import type { NotificationEvent, NotificationPermission } from '@/services/reminders/notifier';
import {
  dismissObsoleteNotifications,
  reconcileNotifications,
} from '@/services/reminders/reconcile-notifications';
import { DEVICE_LIST_NAME } from '@/services/repository/list-repository';

import type { ListStore } from './list-store';
import type { SettingsStore } from './settings-store';
import type { TaskActions } from './task-actions';
import type { TodayStore } from './today-store';

/** Keeps the native calls out of the frames that paint a change, and merges a burst of changes. */
export const REFRESH_DELAY_MS = 300;

interface ReminderDependencies {
  services: ReminderServices & Pick<CoreServices, 'clock' | 'appLifecycle'>;
  listStore: ListStore;
  settingsStore: SettingsStore;
  todayStore: TodayStore;
  taskActions: Pick<TaskActions, 'completeTasks'>;
  i18n: I18n;
  /** May be called before the UI is mounted, and twice for one tap. */
  openTask(taskId: string): void;
}

export interface ReminderState {
  /** Null until the first refresh in device storage. */
  permission: NotificationPermission | null;
  /** True when the operating system refused a call of the latest refresh. */
  hasScheduleError: boolean;
  /** Follows changes and handles notification events. Returns a function that stops both. */
  start(): () => void;
  /** Brings the pending notifications up to date. Never rejects: see `hasScheduleError`. */
  refreshNotifications(): Promise<void>;
  /** Turning reminders on requests the permission unless it is granted. */
  setRemindersOn(remindersOn: boolean): Promise<void>;
}

export type ReminderStore = StoreApi<ReminderState>;

export function createReminderStore({
  services: { notifier, clock, appLifecycle },
  listStore,
  settingsStore,
  todayStore,
  taskActions,
  i18n,
  openTask,
}: ReminderDependencies): ReminderStore {
  /** Returns null unless the device list is open and loaded. */
  function getDeviceSnapshot(): ListSnapshot | null {
    const { status, repository, snapshot } = listStore.getState();
    return status === 'ready' && repository?.name === DEVICE_LIST_NAME ? snapshot : null;
  }

  /** Resolves when a list has loaded or failed to load. */
  function waitUntilListLoaded(): Promise<void> {
    return new Promise((resolve) => {
      const checkStatus = (): void => {
        const { status } = listStore.getState();
        if (status === 'closed' || status === 'loading') return;
        unsubscribe();
        resolve();
      };
      const unsubscribe = listStore.subscribe(checkStatus);
      checkStatus();
    });
  }

  function applyLabels(): Promise<void> {
    return notifier.setLabels({
      channelName: i18n.t('notifications.channelName'),
      doneAction: i18n.t('notifications.doneAction'),
    });
  }

  return createStore<ReminderState>((set, get) => {
    let refreshQueue = Promise.resolve();
    let refreshTimer: ReturnType<typeof setTimeout> | undefined;

    function enqueueOperation(operation: () => Promise<void>): Promise<void> {
      refreshQueue = refreshQueue.then(operation).then(
        () => set({ hasScheduleError: false }),
        () => set({ hasScheduleError: true }),
      );
      return refreshQueue;
    }

    async function applyExpectedNotifications(): Promise<void> {
      const { storageMode, remindersOn, reminderTime } = settingsStore.getState().settings;
      if (storageMode === 'web') return notifier.cancelAll();
      // Until the list has loaded, the notifications of the last launch stay pending.
      const snapshot = getDeviceSnapshot();
      if (!snapshot) return;

      set({ permission: await notifier.permission() });
      const needsPermission = remindersOn && snapshot.tasks.length > 0;
      if (needsPermission && get().permission === 'undetermined' && appLifecycle.isActive()) {
        set({ permission: await notifier.requestPermission() });
      }
      if (!remindersOn || get().permission !== 'granted') return notifier.cancelAll();

      await applyLabels();
      await dismissObsoleteNotifications(notifier, snapshot);
      const options = { reminderTime, now: clock.getNow(), t: i18n.t };
      await reconcileNotifications(notifier, computeExpectedNotifications(snapshot, options));
    }

    function scheduleRefresh(): void {
      // Timers do not run in the background.
      if (!appLifecycle.isActive()) return void get().refreshNotifications();
      refreshTimer ??= setTimeout(get().refreshNotifications, REFRESH_DELAY_MS);
    }

    function cancelScheduledRefresh(): void {
      clearTimeout(refreshTimer);
      refreshTimer = undefined;
    }

    async function handleEvent({ action, taskId }: NotificationEvent): Promise<void> {
      await waitUntilListLoaded();
      if (action === 'open') {
        if (getDeviceSnapshot()?.getTask(taskId)) openTask(taskId);
        return;
      }

      const isSaved = (await taskActions.completeTasks([taskId])) !== null;
      await get().refreshNotifications();
      if (isSaved) return;
      // No screen may be visible, so the failure is reported by a notification.
      await applyLabels();
      await notifier.display(taskId, {
        title: getDeviceSnapshot()?.getTask(taskId)?.description ?? i18n.t('notifications.task'),
        body: i18n.t('notifications.doneFailed'),
      });
    }

    return {
      permission: null,
      hasScheduleError: false,

      start() {
        const unsubscribers = [
          notifier.subscribe(handleEvent),
          listStore.subscribe(scheduleRefresh),
          settingsStore.subscribe(scheduleRefresh),
          todayStore.subscribe(scheduleRefresh),
          appLifecycle.subscribe(() => void get().refreshNotifications()),
        ];
        i18n.on('languageChanged', scheduleRefresh);
        scheduleRefresh();
        return () => {
          for (const unsubscribe of unsubscribers) unsubscribe();
          i18n.off('languageChanged', scheduleRefresh);
          cancelScheduledRefresh();
        };
      },

      refreshNotifications() {
        cancelScheduledRefresh();
        return enqueueOperation(applyExpectedNotifications);
      },

      async setRemindersOn(remindersOn) {
        const settingsWrite = settingsStore.getState().updateSettings({ remindersOn });
        await enqueueOperation(async () => {
          if (remindersOn && get().permission !== 'granted') {
            set({ permission: await notifier.requestPermission() });
          }
          await settingsWrite;
          await applyExpectedNotifications();
        });
      },
    };
  });
}
