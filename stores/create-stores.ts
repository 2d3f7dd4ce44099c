import type { i18n as I18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/services';

import { type AccountStore, createAccountStore } from './account-store';
import { createEditorStore, type EditorState } from './editor-store';
import { createGroupActions, type GroupActions } from './group-actions';
import { createListStore, type ListStore } from './list-store';
import { createReminderStore, type ReminderStore } from './reminder-store';
import { createSettingsStore, type SettingsStore } from './settings-store';
import { createTaskActions, type TaskActions } from './task-actions';
import { createToastStore, type ToastState } from './toast-store';
import { createTodayStore, type TodayStore } from './today-store';

export interface Stores {
  accountStore: AccountStore;
  editorStore: StoreApi<EditorState>;
  listStore: ListStore;
  reminderStore: ReminderStore;
  settingsStore: SettingsStore;
  toastStore: StoreApi<ToastState>;
  todayStore: TodayStore;
  groupActions: GroupActions;
  taskActions: TaskActions;
}

export function createStores(services: Services, i18n: I18n): Stores {
  const editorStore = createEditorStore();
  const listStore = createListStore(services);
  const settingsStore = createSettingsStore(services);
  const toastStore = createToastStore();
  const todayStore = createTodayStore(services);
  const taskActions = createTaskActions(listStore, services);
  const dependencies = { services, listStore, settingsStore, todayStore };

  // A toast's Undo would act on the next list, which can hold a copy of the task with the same ID.
  listStore.subscribe((state, previousState) => {
    if (state.repository !== previousState.repository) toastStore.getState().hideToast();
  });

  function openTask(taskId: string): void {
    editorStore.getState().openEditor({ kind: 'edit', taskId, orderedTasks: [{ id: taskId }] });
  }

  return {
    accountStore: createAccountStore(dependencies),
    editorStore,
    listStore,
    reminderStore: createReminderStore({ ...dependencies, taskActions, i18n, openTask }),
    settingsStore,
    toastStore,
    todayStore,
    groupActions: createGroupActions(listStore, services),
    taskActions,
  };
}
