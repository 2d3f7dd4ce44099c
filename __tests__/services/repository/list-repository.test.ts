import type { TaskRow } from '@tickover/domain';

import { DEVICE_LIST_NAME, ListRepository } from '@/services/repository/list-repository';
import type { ListWrite } from '@/services/repository/stored-list';
import { STORAGE_FORMAT_VERSION, StorageVersionError } from '@/services/repository/write-log';
import { buildTask, buildTasks } from '@/test/builders/rows';
import { createFakeCoreServices, type FakeCoreServices } from '@/test/fakes/fake-core-services';
import formatOneFixture from '@/test/fixtures/list-format-1.json';

let services: FakeCoreServices;
let database: Map<string, string>;

function buildWrite(rows: TaskRow[]): ListWrite {
  return { tasks: rows.map((row) => ({ row, isPending: true })) };
}

async function loadRepository(name = DEVICE_LIST_NAME): Promise<ListRepository> {
  const repository = new ListRepository(name, services);
  await repository.load();
  return repository;
}

async function storeTasks(rows: TaskRow[]): Promise<void> {
  await (await loadRepository()).write(() => buildWrite(rows));
}

beforeEach(() => {
  services = createFakeCoreServices();
  database = services.storage.getDatabase(DEVICE_LIST_NAME);
});

test('loads what an earlier instance wrote', async () => {
  const task = buildTask({ notes: 'Café ☕\nsecond line' });
  await storeTasks([task]);

  const { storedList } = await loadRepository();

  expect([...storedList.tasks.values()]).toEqual([{ row: task, isPending: true }]);
});

test('keeps lists with different names apart', async () => {
  await storeTasks([buildTask()]);

  expect((await loadRepository('list-other')).storedList.tasks.size).toBe(0);
});

test('writes nothing on load or for an empty write', async () => {
  await storeTasks([]);

  expect(services.storage.writes).toEqual([]);
});

test('reads at most 500 keys in one call', async () => {
  await storeTasks(buildTasks(1201));
  const keyValueStore = services.openKeyValueStore(DEVICE_LIST_NAME);
  const getMany = jest.spyOn(keyValueStore, 'getMany');
  services.openKeyValueStore = () => keyValueStore;

  const { storedList } = await loadRepository();

  expect(storedList.tasks.size).toBe(1201);
  expect(Math.max(...getMany.mock.calls.map(([keys]) => keys.length))).toBe(500);
});

test('changes nothing and notifies no listener when a write fails', async () => {
  const repository = await loadRepository();
  const listener = jest.fn();
  repository.subscribe(listener);
  services.storage.shouldFailWrites = true;

  await expect(repository.write(() => buildWrite([buildTask()]))).rejects.toThrow('injected');

  expect(repository.storedList.tasks.size).toBe(0);
  expect(listener).not.toHaveBeenCalled();
});

test('builds each of two concurrent writes from the result of the one before', async () => {
  const repository = await loadRepository();
  const observedSizes: number[] = [];
  const addTask = (): Promise<void> =>
    repository.write(({ tasks }) => {
      observedSizes.push(tasks.size);
      return buildWrite([buildTask()]);
    });

  await Promise.all([addTask(), addTask()]);

  expect(observedSizes).toEqual([0, 1]);
});

test.each([
  ['truncated JSON', '{"row":{"id":"'],
  ['an invalid row', '{"row":{"description":""},"isPending":true}'],
  ['an empty value', ''],
])('loads the other rows and leaves %s untouched', async (_name, value) => {
  await storeTasks(buildTasks(2));
  database.set('task:unreadable', value);

  await storeTasks([buildTask()]);
  const { storedList } = await loadRepository();

  expect(storedList.tasks.size).toBe(3);
  expect([...storedList.unreadableKeys]).toEqual(['task:unreadable']);
  expect(database.get('task:unreadable')).toBe(value);
});

test('loads every row when the write log is unreadable', async () => {
  await storeTasks(buildTasks(2));
  database.set('writeLog', '{');

  expect((await loadRepository()).storedList.tasks.size).toBe(2);
});

test('refuses to load a newer format version', async () => {
  database.set('formatVersion', String(STORAGE_FORMAT_VERSION + 1));

  await expect(loadRepository()).rejects.toThrow(StorageVersionError);
});

test('refuses to write after a newer version of the app has written', async () => {
  const repository = await loadRepository();
  database.set('formatVersion', String(STORAGE_FORMAT_VERSION + 1));

  await expect(repository.write(() => buildWrite([buildTask()]))).rejects.toThrow(
    StorageVersionError,
  );
  expect(services.storage.writes).toEqual([]);
});

// Devices hold data in this format. When this test fails, add a migration; never edit the fixture.
test('loads every value of format version 1', async () => {
  const fixtureEntries = Object.entries(formatOneFixture);
  for (const [key, value] of fixtureEntries) database.set(key, JSON.stringify(value));
  const getFixtureRecords = (keyPrefix: string): unknown[] =>
    fixtureEntries.filter(([key]) => key.startsWith(keyPrefix)).map(([, record]) => record);

  const { storedList } = await loadRepository();

  expect([...storedList.unreadableKeys]).toEqual([]);
  expect([...storedList.tasks.values()]).toMatchObject(getFixtureRecords('task:'));
  expect([...storedList.groups.values()]).toMatchObject(getFixtureRecords('group:'));
  expect(storedList.profile).toMatchObject(formatOneFixture.profile);
  expect(storedList.syncState).toMatchObject(formatOneFixture.syncState);
});
