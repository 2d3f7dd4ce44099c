import { getHeapStatistics } from 'node:v8';

import {
  type ChangeSet,
  countDaysBetween,
  createShiftMapper,
  MAX_DUE_DATE,
  MAX_GROUP_COUNT,
  MAX_TASK_COUNT,
  MIN_DUE_DATE,
  preferencesSchema,
} from '@tickover/domain';
import {
  buildImportChange,
  FileError,
  MAX_IMPORT_MEGABYTES,
  parseBackup,
  planImport,
  planRestore,
  prepareTask,
  writeBackup,
} from '@tickover/formats';

import { createGroupActions } from '@/stores/group-actions';
import type { ListStore } from '@/stores/list-store';
import { createTaskActions } from '@/stores/task-actions';

import { IMPORT_TODAY, parseText } from '../builders/import-files';
import { buildGroup, buildSnapshot, buildTasks } from '../builders/rows';
import { createFakeCoreServices, type FakeCoreServices } from '../fakes/fake-core-services';
import { openDeviceList } from '../open-device-list';
import { type LimitCheck, runLimitChecks } from './limit-check';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE;

type ListChange = (listStore: ListStore, services: FakeCoreServices) => Promise<unknown>;

/** Applies `change` to a device list with `rows`. A refusal must have written nothing. */
async function tryChange(rows: ChangeSet, change: ListChange): Promise<string> {
  const services = createFakeCoreServices();
  const listStore = await openDeviceList(services, rows);
  const { writes } = services.storage;
  writes.length = 0;

  const fileErrorCode = await change(listStore, services).then(
    () => undefined,
    (error: unknown) => (error instanceof FileError ? error.code : Promise.reject(error)),
  );
  const refusal = fileErrorCode ?? listStore.getState().saveError?.reason;
  if (writes.length === 0) return refusal ?? 'no write';
  return refusal ? `${refusal}, after a write` : 'accepted';
}

function importFile(taskCount: number, byteCount: number): Promise<string> {
  const rowLength = Math.floor(byteCount / (taskCount + 1));
  const rows = Array.from({ length: taskCount }, (_, index) =>
    `\n${index},`.padEnd(rowLength, 'n'),
  );
  const text = `Task,Notes${rows.join('')}`.padEnd(byteCount, '\n');
  return tryChange({}, async (listStore, { createId }) => {
    const { snapshot, commitChange } = listStore.getState();
    const { entries } = planImport(snapshot, parseText(text));
    const tasks = entries.map((entry) => prepareTask(entry, IMPORT_TODAY));
    await commitChange((list, now) => buildImportChange(list, tasks, { now, createId }));
  });
}

function addTask(storedCount: number): Promise<string> {
  return tryChange({ tasks: buildTasks(storedCount) }, (listStore, services) =>
    createTaskActions(listStore, services).addTask({ description: 'A', dueDate: IMPORT_TODAY }),
  );
}

function addGroup(storedCount: number): Promise<string> {
  const groups = Array.from({ length: storedCount }, (_, index) =>
    buildGroup({ name: `${index}` }),
  );
  return tryChange({ groups }, (listStore, services) =>
    createGroupActions(listStore, services).addGroup({ name: 'A' }),
  );
}

function shiftFullList(targetDate: string, extraDays: number): Promise<string> {
  const tasks = buildTasks(MAX_TASK_COUNT, { dueDate: IMPORT_TODAY });
  const mapDate = createShiftMapper(countDaysBetween(IMPORT_TODAY, targetDate) + extraDays);
  return tryChange({ tasks }, (listStore, services) =>
    createTaskActions(listStore, services).rescheduleTasks(
      tasks.map(({ id }) => id),
      mapDate,
    ),
  );
}

async function restoreFullList(): Promise<string> {
  const tasks = buildTasks(MAX_TASK_COUNT, { notes: 'n'.repeat(1000) });
  const text = writeBackup(buildSnapshot(tasks), preferencesSchema.parse({}), Date.now());
  return tryChange({}, (listStore) =>
    listStore.getState().commitChange((list, now) => planRestore(list, parseBackup(text), now)),
  );
}

const CHECKS: [input: string, expectedResult: string, getResult: LimitCheck['getResult']][] = [
  ['Task 50,000', 'accepted', () => addTask(MAX_TASK_COUNT - 1)],
  ['Task 50,001', 'taskCount', () => addTask(MAX_TASK_COUNT)],
  ['Group 500', 'accepted', () => addGroup(MAX_GROUP_COUNT - 1)],
  ['Group 501', 'groupCount', () => addGroup(MAX_GROUP_COUNT)],
  ['Shift of 50,000 tasks to the last date', 'accepted', () => shiftFullList(MAX_DUE_DATE, 0)],
  ['Shift of 50,000 tasks past it', 'dueDate', () => shiftFullList(MAX_DUE_DATE, 1)],
  ['Shift of 50,000 tasks to the first date', 'accepted', () => shiftFullList(MIN_DUE_DATE, 0)],
  ['Shift of 50,000 tasks before it', 'dueDate', () => shiftFullList(MIN_DUE_DATE, -1)],
  [
    'Import of 50 MB with 50,000 tasks',
    'accepted',
    () => importFile(MAX_TASK_COUNT, MAX_IMPORT_BYTES),
  ],
  [
    'Import of 50 MB and 1 byte',
    'fileTooLarge',
    () => importFile(MAX_TASK_COUNT, MAX_IMPORT_BYTES + 1),
  ],
  [
    'Import of 50,001 tasks',
    'tooManyTasks',
    () => importFile(MAX_TASK_COUNT + 1, MAX_IMPORT_BYTES),
  ],
  ['Backup and restore of 50,000 tasks with long notes', 'accepted', restoreFullList],
];

/** Runs the app's stores and importers at and past their limits, within this process's heap cap. */
export async function soakAppLimits(): Promise<void> {
  const heapMb = Math.round(getHeapStatistics().heap_size_limit / BYTES_PER_MEGABYTE);
  await runLimitChecks(
    `App limits, with a heap of ${heapMb} MB`,
    CHECKS.map(([input, expectedResult, getResult]) => ({ input, expectedResult, getResult })),
  );
}
