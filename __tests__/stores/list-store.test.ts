import { MAX_GROUP_COUNT, MAX_TASK_COUNT } from '@tickover/domain';

import { DEVICE_LIST_NAME, ListRepository } from '@/services/repository/list-repository';
import { createGroupActions } from '@/stores/group-actions';
import { createTaskActions } from '@/stores/task-actions';
import { buildGroup, buildTask, buildTasks } from '@/test/builders/rows';
import { FakeBrowserTabs } from '@/test/fakes/fake-browser-tabs';
import { createFakeCoreServices, type FakeCoreServices } from '@/test/fakes/fake-core-services';
import { openDeviceList, storeDeviceRows } from '@/test/open-device-list';

const NEW_TASK_FIELDS = { description: 'Pay rent', dueDate: '2027-01-31' };

let services: FakeCoreServices;

beforeEach(() => {
  services = createFakeCoreServices();
});

describe('opening a list', () => {
  test('reports unreadable storage, and loads on a second attempt', async () => {
    await storeDeviceRows(services, { tasks: [buildTask()] });
    services.storage.shouldFailReads = true;
    const listStore = await openDeviceList(services);
    expect(listStore.getState().status).toBe('unreadable');

    services.storage.shouldFailReads = false;
    await listStore.getState().openList(new ListRepository(DEVICE_LIST_NAME, services));
    expect(listStore.getState().snapshot.tasks).toHaveLength(1);
  });

  test('refuses a newer format version and every change to it', async () => {
    services.storage.getDatabase(DEVICE_LIST_NAME).set('formatVersion', '999');
    const listStore = await openDeviceList(services);

    expect(await createTaskActions(listStore, services).addTask(NEW_TASK_FIELDS)).toBeNull();
    expect(listStore.getState().status).toBe('newerVersion');
    expect(services.storage.writes).toEqual([]);
  });

  test('counts the unreadable rows and shows the others', async () => {
    services.storage.getDatabase(DEVICE_LIST_NAME).set('task:unreadable', '{');

    const listStore = await openDeviceList(services, { tasks: buildTasks(2) });

    expect(listStore.getState()).toMatchObject({ status: 'ready', unreadableRowCount: 1 });
    expect(listStore.getState().snapshot.tasks).toHaveLength(2);
  });

  test('shows no row of the previous list, even from a write in progress', async () => {
    const listStore = await openDeviceList(services, { tasks: [buildTask()] });

    const write = createTaskActions(listStore, services).addTask(NEW_TASK_FIELDS);
    await listStore.getState().openList(new ListRepository('list-other', services));
    await write;

    expect(listStore.getState().snapshot.tasks).toEqual([]);
    expect((await openDeviceList(services)).getState().snapshot.tasks).toHaveLength(2);
  });
});

describe('a change', () => {
  test('shows before it is stored', async () => {
    const listStore = await openDeviceList(services);

    const write = createTaskActions(listStore, services).addTask(NEW_TASK_FIELDS);

    expect(listStore.getState().snapshot.tasks).toHaveLength(1);
    expect(services.storage.writes).toEqual([]);
    await write;
  });

  test('is reverted and reported when its write fails', async () => {
    const task = buildTask({ recurrence: 'daily' });
    const listStore = await openDeviceList(services, { tasks: [task] });
    services.storage.shouldFailWrites = true;

    const completions = await createTaskActions(listStore, services).completeTasks([task.id]);

    expect(completions).toBeNull();
    expect(listStore.getState().snapshot.tasks).toEqual([task]);
    expect(listStore.getState().saveError).toEqual({ reason: 'storage' });
  });

  test('is dropped with the failed change that it was computed from', async () => {
    const task = buildTask();
    const keyValueStore = services.openKeyValueStore(DEVICE_LIST_NAME);
    services.openKeyValueStore = () => keyValueStore;
    const listStore = await openDeviceList(services, { tasks: [task] });
    const { updateTasks } = createTaskActions(listStore, services);
    jest.spyOn(keyValueStore, 'setMany').mockRejectedValueOnce(new Error('disk is full'));

    const results = await Promise.all([
      updateTasks([task.id], { notes: 'First' }),
      updateTasks([task.id], { priority: 1 }),
    ]);

    expect(results).toEqual([false, false]);
    expect(listStore.getState().snapshot.tasks).toEqual([task]);
    expect((await openDeviceList(services)).getState().snapshot.tasks).toEqual([task]);
  });

  test('is stored once storage works again', async () => {
    const { addTask } = createTaskActions(await openDeviceList(services), services);
    services.storage.shouldFailWrites = true;
    await addTask(NEW_TASK_FIELDS);

    services.storage.shouldFailWrites = false;
    const task = await addTask(NEW_TASK_FIELDS);

    expect((await openDeviceList(services)).getState().snapshot.tasks).toEqual([task]);
  });
});

describe('limits', () => {
  test('accepts task number 50,000 and refuses the next', async () => {
    const listStore = await openDeviceList(services);
    const template = buildTask();
    const tasks = Array.from({ length: MAX_TASK_COUNT - 1 }, () => ({
      ...template,
      id: services.createId(),
    }));
    await listStore.getState().commitChange(() => ({ tasks }));
    const { addTask } = createTaskActions(listStore, services);

    expect(await addTask(NEW_TASK_FIELDS)).not.toBeNull();
    expect(await addTask(NEW_TASK_FIELDS)).toBeNull();
    expect(listStore.getState().saveError).toEqual({ reason: 'taskCount' });
    expect(listStore.getState().snapshot.tasks.length).toBe(MAX_TASK_COUNT);
  });

  function buildGroups(count: number) {
    return Array.from({ length: count }, (_, index) => buildGroup({ name: `Group ${index}` }));
  }

  test('accepts group number 500 and refuses the next', async () => {
    const listStore = await openDeviceList(services, { groups: buildGroups(MAX_GROUP_COUNT - 1) });
    const { addGroup } = createGroupActions(listStore, services);

    expect(await addGroup({ name: 'Home' })).not.toBeNull();
    expect(await addGroup({ name: 'Work' })).toBeNull();
    expect(listStore.getState().saveError).toEqual({ reason: 'groupCount' });
    expect(listStore.getState().snapshot.groups).toHaveLength(MAX_GROUP_COUNT);
  });

  test('lets a list that is over a limit shrink', async () => {
    const groups = buildGroups(MAX_GROUP_COUNT + 2);
    const listStore = await openDeviceList(services, { groups });

    expect(await createGroupActions(listStore, services).deleteGroup(groups[0].id)).toBe(true);
  });
});

describe('two tabs on one storage', () => {
  const task = buildTask({ recurrence: 'weekly' });

  async function openTabs() {
    const browser = new FakeBrowserTabs();
    await storeDeviceRows(browser.openTab(), { tasks: [task] });
    const openTab = async () => {
      const tabServices = browser.openTab();
      const listStore = await openDeviceList(tabServices);
      const getTasks = () => listStore.getState().snapshot.tasks;
      return { getTasks, ...createTaskActions(listStore, tabServices) };
    };
    return { browser, firstTab: await openTab(), secondTab: await openTab() };
  }

  test.each([1, 3])('a tab shows %d tasks that the other tab added', async (addedCount) => {
    const { browser, firstTab, secondTab } = await openTabs();

    for (let index = 0; index < addedCount; index += 1) await firstTab.addTask(NEW_TASK_FIELDS);
    await browser.deliverMessages();

    expect(secondTab.getTasks()).toHaveLength(1 + addedCount);
  });

  test('concurrent edits of different fields are both kept', async () => {
    const { browser, firstTab, secondTab } = await openTabs();

    await Promise.all([
      firstTab.updateTasks([task.id], { notes: 'Use rain water' }),
      secondTab.updateTasks([task.id], { priority: 1 }),
    ]);
    await browser.deliverMessages();

    expect(firstTab.getTasks()).toMatchObject([{ notes: 'Use rain water', priority: 1 }]);
    expect(secondTab.getTasks()).toEqual(firstTab.getTasks());
  });

  test('a tick in each tab creates one successor', async () => {
    const { browser, firstTab, secondTab } = await openTabs();

    await Promise.all([firstTab.completeTasks([task.id]), secondTab.completeTasks([task.id])]);
    await browser.deliverMessages();

    expect(firstTab.getTasks()).toMatchObject([{ done: true }, { done: false }]);
    expect(secondTab.getTasks()).toEqual(firstTab.getTasks());
  });
});
