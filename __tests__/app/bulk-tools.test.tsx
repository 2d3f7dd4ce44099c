import { act, screen } from '@testing-library/react-native';
import type { Task } from '@tickover/domain';

import { PROGRESS_MIN_TASK_COUNT } from '@/constants/bulk-tools';
import { DEVICE_LIST_NAME } from '@/services/repository/list-repository';
import { buildTask, buildTasks } from '@/test/builders/rows';
import { pickDate } from '@/test/pick-date';
import { pressControl, renderApp, type RenderedApp } from '@/test/render-app';

const MOVE = /^Move a date/;
const SHIFT = /^Shift incomplete/;
const PURGE = /^Purge completed/;

async function openTool(title: RegExp, tasks: Task[]): Promise<RenderedApp> {
  const app = await renderApp({ tasks });
  await pressControl('Bulk Tools', 'tab');
  await pressControl(title);
  return app;
}

async function applyTool(action: string, countText: string): Promise<void> {
  await pressControl(`${action} ${countText}`);
  await pressControl(action);
}

function listDueDates(app: RenderedApp): string[] {
  return app.getTasks().map((task) => task.dueDate);
}

function buildCompletedTask(date: string): Task {
  return buildTask({ done: true, completedAt: new Date(`${date}T12:00:00`).toISOString() });
}

test('acceptance check 6: a shift moves the incomplete task and leaves the done task', async () => {
  const doneTask = buildTask({ dueDate: '2027-06-05', done: true });
  const app = await openTool(SHIFT, [buildTask({ dueDate: '2027-06-05' }), doneTask]);

  await pickDate(/^Anchor date/, '2027-06-01');
  await pickDate(/^New date/, '2027-06-08');
  expect(screen.getByText('1 task will change')).toBeOnTheScreen();
  await applyTool('Shift', '1 task');

  expect(app.getTasks()).toEqual([
    doneTask,
    expect.objectContaining({ dueDate: '2027-06-12', done: false }),
  ]);
});

test('acceptance check 7: a purge deletes only the task completed before the cutoff', async () => {
  const laterTask = buildCompletedTask('2026-04-20');
  const app = await openTool(PURGE, [buildCompletedTask('2026-04-01'), laterTask]);

  await pickDate(/^Completed before/, '2026-04-15');
  await applyTool('Purge', '1 task');

  expect(app.getTasks()).toEqual([laterTask]);
  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});

test('Move moves every task on the from-date, done or not, and no other', async () => {
  const tasks = [buildTask(), buildTask({ done: true }), buildTask({ dueDate: '2027-01-20' })];
  const app = await openTool(MOVE, tasks);

  await applyTool('Move', '2 tasks');

  expect(listDueDates(app)).toEqual(['2027-01-13', '2027-01-13', '2027-01-20']);
});

test('Undo restores the dates after a negative shift', async () => {
  const app = await openTool(SHIFT, [buildTask()]);
  await pickDate(/^New date/, '2027-01-09');
  await applyTool('Shift', '1 task');
  expect(listDueDates(app)).toEqual(['2027-01-09']);

  await pressControl('Undo');

  expect(listDueDates(app)).toEqual(['2027-01-12']);
});

test('a task that is left out keeps its date', async () => {
  const rent = buildTask({ description: 'Pay rent' });
  const app = await openTool(SHIFT, [rent, buildTask()]);

  await pressControl('Choose tasks');
  await pressControl(/^Pay rent/, 'checkbox');
  await pressControl('Done');
  await applyTool('Shift', '1 task');

  expect(app.getTasks()).toEqual([rent, expect.objectContaining({ dueDate: '2027-01-13' })]);
});

test('cancelling the confirmation changes nothing', async () => {
  const app = await openTool(MOVE, [buildTask()]);

  await pressControl('Move 1 task');
  await pressControl('Cancel');

  expect(listDueDates(app)).toEqual(['2027-01-12']);
});

test('Purge skips a task that is reopened while the confirmation is open', async () => {
  const tasks = [buildCompletedTask('2026-04-01'), buildCompletedTask('2026-04-02')];
  const app = await openTool(PURGE, tasks);

  await pressControl('Purge 2 tasks');
  await act(() => app.stores.taskActions.reopenTask(tasks[0].id));
  await pressControl('Purge');

  expect(app.getTasks()).toMatchObject([{ id: tasks[0].id }]);
});

test('a large change shows its progress until it is stored', async () => {
  const app = await openTool(SHIFT, buildTasks(PROGRESS_MIN_TASK_COUNT));
  let releaseStorage = (): void => undefined;
  void app.services.tabCoordinator.runExclusive(
    DEVICE_LIST_NAME,
    () => new Promise<void>((resolve) => (releaseStorage = resolve)),
  );

  await applyTool('Shift', '200 tasks');
  expect(await screen.findByRole('progressbar', { name: 'Saving 200 tasks…' })).toBeOnTheScreen();
  releaseStorage();

  expect(await screen.findByText('Shifted 200 tasks 1 day later')).toBeOnTheScreen();
});

describe('a disabled button', () => {
  test.each([
    ['Move', MOVE, /^Nothing is due on Tue 12 Jan/],
    ['Shift', SHIFT, /no incomplete tasks/],
    ['Purge', PURGE, /^No task was completed before/],
  ])('%s says that no task matches', async (action, title, reason) => {
    await openTool(title, []);

    expect(screen.getByRole('button', { name: action })).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  test('Shift names the limit that a new date would pass', async () => {
    await openTool(SHIFT, [buildTask(), buildTask({ dueDate: '2999-12-31' })]);

    expect(screen.getByRole('button', { name: 'Shift' })).toBeDisabled();
    expect(screen.getByText(/between 1 Jan 1900 and 31 Dec 2999/)).toBeOnTheScreen();
  });
});

test.each([
  ['Move', MOVE, '4 tasks'],
  ['Shift', SHIFT, '2 tasks'],
  ['Purge', PURGE, '2 tasks'],
])('a storage failure in %s leaves every task unchanged', async (action, title, countText) => {
  const tasks = [...buildTasks(2), ...buildTasks(2, { done: true })];
  const app = await openTool(title, tasks);
  app.services.storage.shouldFailWrites = true;

  await applyTool(action, countText);

  expect(screen.getByText(/so no task has changed/)).toBeOnTheScreen();
  expect(app.getTasks()).toEqual(tasks);
});
