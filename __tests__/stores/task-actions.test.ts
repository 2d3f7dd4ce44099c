import { type ChangeSet, createShiftMapper, getSuccessorId, type Task } from '@tickover/domain';

import { createTaskActions } from '@/stores/task-actions';
import { buildGroup, buildTask, buildTasks } from '@/test/builders/rows';
import { createFakeCoreServices } from '@/test/fakes/fake-core-services';
import { openDeviceList } from '@/test/open-device-list';

const rent = buildTask({ description: 'Pay rent', dueDate: '2025-01-31', recurrence: 'monthly' });

async function openList(rows: ChangeSet = { tasks: [rent] }) {
  const services = createFakeCoreServices();
  const listStore = await openDeviceList(services, rows);
  services.storage.writes.length = 0;
  return {
    ...createTaskActions(listStore, services),
    listStore,
    writes: services.storage.writes,
    /** Returns the tasks that the app shows after a restart. */
    reloadTasks: async (): Promise<readonly Task[]> =>
      (await openDeviceList(services)).getState().snapshot.tasks,
  };
}

test('an added task is there after a restart', async () => {
  const { addTask, reloadTasks } = await openList({});

  const task = await addTask({ description: ' Dentist ', dueDate: '2027-01-20' });

  expect(task).toMatchObject({ description: 'Dentist', priority: 3 });
  expect(await reloadTasks()).toEqual([task]);
});

test('a new group name creates the group in the same write as the task', async () => {
  const { addTask, listStore, writes } = await openList({});

  const task = await addTask({
    description: 'Dentist',
    dueDate: '2027-01-20',
    groupName: 'Health',
  });

  expect(listStore.getState().snapshot.groups).toMatchObject([
    { id: task?.groupId, name: 'Health' },
  ]);
  expect(writes).toHaveLength(1);
});

test('the group name " home " selects the existing group Home', async () => {
  const home = buildGroup({ name: 'Home' });
  const { updateTasks, listStore } = await openList({ tasks: [rent], groups: [home] });

  await updateTasks([rent.id], { groupName: ' home ' });

  expect(listStore.getState().snapshot.groups).toEqual([home]);
  expect(listStore.getState().snapshot.getTask(rent.id)?.groupId).toBe(home.id);
});

test('an update that changes no value writes nothing', async () => {
  const { updateTasks, writes } = await openList();

  expect(await updateTasks([rent.id], { description: 'Pay rent' })).toBe(true);
  expect(writes).toEqual([]);
});

test('an update does not restore a deleted task', async () => {
  const { deleteTasks, updateTasks, reloadTasks } = await openList();

  await deleteTasks([rent.id]);
  await updateTasks([rent.id], { notes: 'Late autosave' });

  expect(await reloadTasks()).toEqual([]);
});

test('a repeated ID deletes only that task', async () => {
  const [firstTask, secondTask] = buildTasks(2);
  const { deleteTasks, listStore } = await openList({ tasks: [firstTask, secondTask] });

  await deleteTasks([firstTask.id, firstTask.id]);

  expect(listStore.getState().snapshot.tasks).toEqual([secondTask]);
});

test('a tick among 1,000 tasks is one write of its two rows, under 4 kB', async () => {
  const { completeTasks, writes } = await openList({ tasks: [rent, ...buildTasks(999)] });

  await completeTasks([rent.id]);

  expect(writes).toHaveLength(1);
  const rowKeys = Object.keys(writes[0].entries).filter((key) => key.includes(':'));
  expect(rowKeys.sort()).toEqual([`task:${rent.id}`, `task:${getSuccessorId(rent.id)}`].sort());
  expect(Buffer.byteLength(JSON.stringify(writes[0].entries))).toBeLessThan(4000);
});

test('a double tap creates one successor', async () => {
  const { completeTasks, reloadTasks } = await openList();

  await Promise.all([completeTasks([rent.id]), completeTasks([rent.id])]);

  expect(await reloadTasks()).toMatchObject([{ done: true }, { dueDate: '2025-02-28' }]);
});

test('tick, un-tick, tick creates one successor', async () => {
  const { completeTasks, reopenTask, reloadTasks } = await openList();

  await completeTasks([rent.id]);
  await reopenTask(rent.id);
  await completeTasks([rent.id]);

  expect(await reloadTasks()).toMatchObject([{ done: true }, { done: false }]);
});

test('un-ticking keeps the successor', async () => {
  const { completeTasks, reopenTask, reloadTasks } = await openList();

  await completeTasks([rent.id]);
  await reopenTask(rent.id);

  expect(await reloadTasks()).toMatchObject([{ done: false }, { done: false }]);
});

test('Undo reopens the task and removes its successor', async () => {
  const { completeTasks, undoCompletions, reloadTasks } = await openList();

  await completeTasks([rent.id]);
  await undoCompletions([rent.id]);

  expect(await reloadTasks()).toMatchObject([{ id: rent.id, done: false, completedAt: null }]);
});

test('Undo keeps a successor that has been edited', async () => {
  const { completeTasks, updateTasks, undoCompletions, reloadTasks } = await openList();

  await completeTasks([rent.id]);
  await updateTasks([getSuccessorId(rent.id)], { notes: 'New amount' });
  await undoCompletions([rent.id]);

  expect(await reloadTasks()).toMatchObject([{ done: false }, { notes: 'New amount' }]);
});

test('a tick after Undo creates the successor again', async () => {
  const { completeTasks, undoCompletions, reloadTasks } = await openList();

  await completeTasks([rent.id]);
  await undoCompletions([rent.id]);
  await completeTasks([rent.id]);

  expect(await reloadTasks()).toMatchObject([{ done: true }, { dueDate: '2025-02-28' }]);
});

test('a shift past the last date changes no task and names the limit', async () => {
  const tasks = [rent, buildTask({ dueDate: '2999-12-31' })];
  const { rescheduleTasks, listStore, reloadTasks } = await openList({ tasks });

  await rescheduleTasks([tasks[0].id, tasks[1].id], createShiftMapper(1));

  expect(listStore.getState().saveError).toEqual({ reason: 'dueDate' });
  expect(await reloadTasks()).toEqual(tasks);
});

test('undoing a shift restores only the tasks that have not changed since', async () => {
  const [firstTask, secondTask] = buildTasks(2, { dueDate: '2027-06-05' });
  const list = await openList({ tasks: [firstTask, secondTask] });

  const shifts = await list.rescheduleTasks([firstTask.id, secondTask.id], createShiftMapper(7));
  await list.updateTasks([secondTask.id], { priority: 1 });
  await list.undoRescheduling(shifts ?? []);

  expect(await list.reloadTasks()).toMatchObject([
    { id: firstTask.id, dueDate: '2027-06-05' },
    { id: secondTask.id, dueDate: '2027-06-12' },
  ]);
});
