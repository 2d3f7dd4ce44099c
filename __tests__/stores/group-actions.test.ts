import type { ListSnapshot } from '@tickover/domain';

import { createGroupActions } from '@/stores/group-actions';
import { buildGroup, buildTask } from '@/test/builders/rows';
import { createFakeCoreServices } from '@/test/fakes/fake-core-services';
import { openDeviceList } from '@/test/open-device-list';

const home = buildGroup({ name: 'Home', colorIndex: 0 });
const homeTask = buildTask({ groupId: home.id });

async function openList() {
  const services = createFakeCoreServices();
  const listStore = await openDeviceList(services, { tasks: [homeTask], groups: [home] });
  services.storage.writes.length = 0;
  return {
    ...createGroupActions(listStore, services),
    listStore,
    storage: services.storage,
    reloadSnapshot: async (): Promise<ListSnapshot> =>
      (await openDeviceList(services)).getState().snapshot,
  };
}

test('a new group takes the next colour', async () => {
  const { addGroup, reloadSnapshot } = await openList();

  await addGroup({ name: 'Bills' });

  expect((await reloadSnapshot()).groups).toMatchObject([home, { name: 'Bills', colorIndex: 1 }]);
});

test('adding an existing name returns that group and writes nothing', async () => {
  const { addGroup, storage } = await openList();

  expect(await addGroup({ name: ' home ' })).toEqual(home);
  expect(storage.writes).toEqual([]);
});

test('a new name and colour are there after a restart', async () => {
  const { updateGroup, reloadSnapshot } = await openList();

  await updateGroup(home.id, { name: 'House', colorIndex: 5 });

  expect((await reloadSnapshot()).groups).toMatchObject([{ name: 'House', colorIndex: 5 }]);
});

test('deleting a group sets its tasks to no group in the same write', async () => {
  const { deleteGroup, reloadSnapshot, storage } = await openList();

  await deleteGroup(home.id);

  const { groups, tasks } = await reloadSnapshot();
  expect(groups).toEqual([]);
  expect(tasks).toMatchObject([{ id: homeTask.id, groupId: null }]);
  expect(storage.writes).toHaveLength(1);
});

test('a failed deletion keeps the group and its tasks', async () => {
  const { deleteGroup, listStore, storage } = await openList();
  storage.shouldFailWrites = true;

  expect(await deleteGroup(home.id)).toBe(false);
  expect(listStore.getState().snapshot.groups).toEqual([home]);
  expect(listStore.getState().snapshot.tasks).toEqual([homeTask]);
});
