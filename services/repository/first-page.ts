// The keys of the rows on the List's first page. Reading those rows first lets a large list appear
// before all of it has loaded. They are only a hint: stale keys select other rows, never old values.

import type { ChangeSet, Group, Task } from '@tickover/domain';
import { z } from 'zod';

import type { KeyValueStore } from '../key-value-store';
import { getWrittenRows } from './local-changes';
import { decodeEntries, getGroupKey, getTaskKey } from './stored-list';

const TASK_KEYS_KEY = 'firstPageTasks';
const GROUP_KEYS_KEY = 'firstPageGroups';

const keysSchema = z.array(z.string());

export interface FirstPage {
  tasks: readonly Task[];
  groups: readonly Group[];
}

/** Writes only the key lists that have changed. */
export async function writeFirstPage(keyValueStore: KeyValueStore, page: FirstPage): Promise<void> {
  const storedEntries = await keyValueStore.getMany([TASK_KEYS_KEY, GROUP_KEYS_KEY]);
  const changedEntries = [
    [TASK_KEYS_KEY, JSON.stringify(page.tasks.map(getTaskKey))],
    [GROUP_KEYS_KEY, JSON.stringify(page.groups.map(getGroupKey))],
  ].filter(([key, value]) => storedEntries[key] !== value);
  if (changedEntries.length > 0) await keyValueStore.setMany(Object.fromEntries(changedEntries));
}

export async function readFirstPage(keyValueStore: KeyValueStore): Promise<ChangeSet> {
  const keyLists = Object.values(await keyValueStore.getMany([TASK_KEYS_KEY, GROUP_KEYS_KEY]));
  const keys = keyLists.flatMap((keyList) => keysSchema.parse(JSON.parse(keyList ?? '[]')));
  if (keys.length === 0) return {};
  return getWrittenRows(decodeEntries(await keyValueStore.getMany(keys)).write);
}
