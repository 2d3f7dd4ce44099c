import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildGroup, buildTask, buildTasks } from '@/test/builders/rows';
import { flushUpdates, pressControl, renderApp, type RenderedApp } from '@/test/render-app';

function toggleDone(): Promise<void> {
  fireEvent.press(screen.getAllByLabelText('Done: Water the plants')[0]);
  return flushUpdates();
}

function getDueDates(app: RenderedApp): string[] {
  return app.getTasks().map((task) => task.dueDate);
}

async function swipeRow(taskId: string, translationX: number): Promise<void> {
  act(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${taskId}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, translationX },
    ]),
  );
  await flushUpdates();
}

async function selectFirstTwoTasks(): Promise<void> {
  fireEvent(screen.getByLabelText(/^Task 1,/), 'longPress');
  await pressControl(/^Task 2,/, 'checkbox');
}

describe('completion', () => {
  test('acceptance check 2: an every-10-days task due 1 Mar recurs on 11 Mar', async () => {
    await renderApp({
      tasks: [buildTask({ recurrence: 'everyNDays', recurrenceDays: 10, dueDate: '2027-03-01' })],
    });

    await toggleDone();

    expect(screen.getByLabelText(/^Water the plants, due Thu 11 Mar/)).toBeOnTheScreen();
  });

  test('a tick plays a haptic', async () => {
    const { services } = await renderApp({ tasks: [buildTask()] });

    await toggleDone();

    expect(services.hapticCount).toBe(1);
  });

  test('Undo after a tick reopens the task and removes its successor', async () => {
    const app = await renderApp({ tasks: [buildTask({ recurrence: 'weekly' })] });
    await toggleDone();
    expect(screen.getByText('Done. Next one is Tue 19 Jan')).toBeOnTheScreen();

    await pressControl('Undo');

    expect(app.getTasks()).toMatchObject([{ dueDate: '2027-01-12', done: false }]);
  });

  test('un-ticking keeps the successor until Undo removes it', async () => {
    const app = await renderApp({ tasks: [buildTask({ recurrence: 'weekly' })] });
    await toggleDone();
    await toggleDone();
    expect(getDueDates(app)).toEqual(['2027-01-12', '2027-01-19']);

    await pressControl('Undo');

    expect(getDueDates(app)).toEqual(['2027-01-12']);
  });

  test('Catch up moves an overdue successor to its first date from today', async () => {
    const app = await renderApp({
      tasks: [buildTask({ recurrence: 'weekly', dueDate: '2026-12-04' })],
    });
    await toggleDone();

    await pressControl('Catch up');

    expect(getDueDates(app)).toEqual(['2026-12-04', '2027-01-15']);
  });

  test('a failed write returns to the stored state and says so', async () => {
    const { services } = await renderApp({ tasks: [buildTask({ recurrence: 'weekly' })] });
    services.storage.shouldFailWrites = true;

    await toggleDone();

    expect(screen.getByRole('checkbox', { name: 'Done: Water the plants' })).not.toBeChecked();
    expect(screen.getByText(/That change wasn’t saved/)).toBeOnTheScreen();
  });

  test('a long press on the checkbox completes a task', async () => {
    const app = await renderApp({ tasks: [buildTask()] });

    fireEvent(screen.getByRole('checkbox', { name: 'Done: Water the plants' }), 'longPress');
    await flushUpdates();

    expect(app.getTasks()).toMatchObject([{ done: true }]);
  });

  test('the toast with Undo is above the keyboard', async () => {
    await renderApp({ tasks: [buildTask()] });
    const phase = Platform.OS === 'android' ? 'Did' : 'Will';
    const event = { endCoordinates: { height: 300, screenY: 500 } };
    act(() => DeviceEventEmitter.emit(`keyboard${phase}Show`, event));

    await toggleDone();

    const { bottom } = StyleSheet.flatten(screen.getByTestId('toast-host').props.style);
    expect(bottom).toBeGreaterThan(300);
  });

  test('a swipe to the right completes a task', async () => {
    const task = buildTask();
    const app = await renderApp({ tasks: [task] });

    await swipeRow(task.id, 120);

    expect(app.getTasks()).toMatchObject([{ done: true }]);
  });
});

describe('rescheduling', () => {
  test('one action moves the overdue tasks to today, with Undo', async () => {
    const tasks = [
      buildTask({ dueDate: '2027-01-04', done: true }),
      ...buildTasks(2, { dueDate: '2027-01-05' }),
    ];
    const app = await renderApp({ tasks });

    await pressControl('Move 2 overdue tasks to today');
    expect(getDueDates(app)).toEqual(['2027-01-04', '2027-01-12', '2027-01-12']);

    await pressControl('Undo');
    expect(getDueDates(app)).toEqual(['2027-01-04', '2027-01-05', '2027-01-05']);
  });

  test('a swipe to the left offers to skip an occurrence', async () => {
    const task = buildTask({ recurrence: 'monthly' });
    const app = await renderApp({ tasks: [task] });

    await swipeRow(task.id, -120);
    await pressControl(/^Skip this one/);

    expect(app.getTasks()).toMatchObject([{ dueDate: '2027-02-12', done: false }]);
  });

  test('a screen reader action reschedules a task', async () => {
    const app = await renderApp({ tasks: [buildTask()] });

    fireEvent(screen.getByLabelText(/^Water the plants,/), 'accessibilityAction', {
      nativeEvent: { actionName: 'reschedule' },
    });
    await pressControl(/^Tomorrow/);

    expect(getDueDates(app)).toEqual(['2027-01-13']);
  });
});

describe('selection', () => {
  test('moves the selected tasks', async () => {
    const app = await renderApp({ tasks: buildTasks(3) });
    await selectFirstTwoTasks();

    await pressControl('Move');
    await pressControl(/^Next week/);

    expect(getDueDates(app)).toEqual(['2027-01-12', '2027-01-19', '2027-01-19']);
  });

  test('regroups the selected tasks', async () => {
    const group = buildGroup();
    const app = await renderApp({ tasks: buildTasks(3), groups: [group] });
    await selectFirstTwoTasks();

    await pressControl('Group');
    await pressControl('Home');

    expect(app.getTasks().map((task) => task.groupId)).toEqual([group.id, group.id, null]);
  });

  test('completes the selected tasks', async () => {
    const app = await renderApp({ tasks: buildTasks(3) });
    await selectFirstTwoTasks();

    await pressControl('Done');

    expect(app.getTasks().map((task) => task.done)).toEqual([true, true, false]);
  });

  test('deletes the selected tasks after confirmation', async () => {
    const app = await renderApp({ tasks: buildTasks(3) });
    await selectFirstTwoTasks();
    await pressControl('Delete');
    const dialog = within(screen.getByLabelText('Delete 2 tasks?'));

    fireEvent.press(dialog.getByRole('button', { name: 'Delete' }));
    await flushUpdates();

    expect(app.getTasks()).toMatchObject([{ description: 'Task 3' }]);
  });
});
