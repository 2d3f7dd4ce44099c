import { PAGE_SIZE, selectListTasks } from '@tickover/domain';

import type { ListStore } from './list-store';
import type { SettingsStore } from './settings-store';

/** A shorter list loads whole about as fast as its first page. */
export const MIN_PREVIEWED_TASK_COUNT = 200;
const FIRST_PAGE_DELAY_MS = 500;

/** Records the first page for the next launch, shortly after each change. Returns the clean-up. */
export function trackFirstPage(listStore: ListStore, settingsStore: SettingsStore): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function saveFirstPage(): void {
    const { status, repository, snapshot } = listStore.getState();
    if (status !== 'ready' || snapshot.tasks.length < MIN_PREVIEWED_TASK_COUNT) return;
    const { hideDone, sortKey, groupFilter } = settingsStore.getState().settings;
    const groupId = snapshot.getGroup(groupFilter)?.id ?? null;
    const query = { hideDone, sortKey, groupId, dueDate: null, searchText: '' };
    const tasks = selectListTasks(snapshot, query).slice(0, PAGE_SIZE);
    void repository?.saveFirstPage({ tasks, groups: snapshot.groups });
  }

  function scheduleSave(): void {
    clearTimeout(timer);
    timer = setTimeout(saveFirstPage, FIRST_PAGE_DELAY_MS);
  }

  const unsubscribeFromList = listStore.subscribe(scheduleSave);
  const unsubscribeFromSettings = settingsStore.subscribe(scheduleSave);
  return () => {
    unsubscribeFromList();
    unsubscribeFromSettings();
    clearTimeout(timer);
  };
}
