import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { buildGroup, buildTask, buildTasks } from '@/test/builders/rows';
import {
  chooseRecurrence,
  isEditorOpen,
  renderEditor,
  runAndFlush,
  typeText,
} from '@/test/editor-controls';
import { pickDate } from '@/test/pick-date';
import { flushUpdates, pressControl, renderApp, type RenderedApp } from '@/test/render-app';

function getDescriptions(app: RenderedApp): string[] {
  return app.getTasks().map((task) => task.description);
}

afterEach(() => jest.restoreAllMocks());

test('acceptance check 1: a monthly task due 31 Jan 2025 recurs on 28 Feb 2025', async () => {
  const app = await renderApp({ settings: { storageMode: null } });
  await pressControl(/^On this device/);
  fireEvent.press(screen.getAllByRole('button', { name: 'Add' })[0]);
  await typeText('Description', 'Pay rent');
  await pickDate(/^Due date:/, '2025-01-31');
  await chooseRecurrence('Monthly');
  await pressControl('Save');

  await pressControl('Done: Pay rent', 'checkbox');
  await app.restart();

  expect(screen.getByRole('button', { name: /^Pay rent, done, due .*31 Jan 2025/ })).toBeTruthy();
  expect(
    screen.getByRole('button', { name: /^Pay rent, overdue since .*28 Feb 2025/ }),
  ).toBeTruthy();
});

test('a task that is added beyond the page is confirmed, and opens from the toast', async () => {
  await renderApp({ tasks: buildTasks(30) });
  await pressControl('Add');
  await typeText('Description', 'Renew passport');
  await pickDate(/^Due date:/, '2030-05-10');
  await pressControl('Save');
  expect(screen.getByText('Task added for Fri 10 May 2030')).toBeOnTheScreen();

  await pressControl('Open');

  expect(screen.getByDisplayValue('Renew passport')).toBeOnTheScreen();
});

test('acceptance check 10: Next twice shows the third task and its weekday', async () => {
  const thirdTask = buildTask({ description: 'Task 3', dueDate: '2025-03-04' });
  await renderEditor([...buildTasks(2, { dueDate: '2025-03-03' }), thirdTask]);

  await pressControl('Next');
  await pressControl('Next');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Task 3');
  expect(screen.getByText('Tue 4 Mar 2025')).toBeTruthy();
});

describe('Save', () => {
  test('stores every field', async () => {
    const group = buildGroup({ name: 'Home' });
    const app = await renderEditor([buildTask()], [group]);

    await typeText('Description', ' Mow the lawn ');
    await pressControl('Next week');
    await pressControl('Priority 1', 'radio');
    await chooseRecurrence('Every N days');
    await typeText('Number of days', '10');
    await pressControl('Home', 'checkbox');
    await typeText('Notes', 'Front only');
    await pressControl('Save');

    expect(app.getTasks()[0]).toMatchObject({
      description: 'Mow the lawn',
      dueDate: '2027-01-19',
      priority: 1,
      recurrence: 'everyNDays',
      recurrenceDays: 10,
      groupId: group.id,
      notes: 'Front only',
    });
  });

  test.each([
    ['Garden', ['Home', 'Garden']],
    [' home ', ['Home']],
  ])('puts the task in the typed group "%s"', async (name, expectedNames) => {
    const app = await renderEditor([buildTask()], [buildGroup({ name: 'Home' })]);

    await pressControl('New group');
    await typeText('Group name', name);
    await pressControl('Add');
    await pressControl('Save');

    const { groups } = app.stores.listStore.getState().snapshot;
    expect(groups.map((group) => group.name)).toEqual(expectedNames);
    expect(app.getTasks()[0].groupId).toBe(groups.at(-1)?.id);
  });

  test('shows each error beside its field until it is corrected', async () => {
    await renderEditor([buildTask({ recurrence: 'everyNDays', recurrenceDays: 3 })]);
    await typeText('Description', 'x'.repeat(501));
    await typeText('Number of days', '366');

    await pressControl('Save');
    expect(screen.getByText('Use 500 characters or fewer.')).toBeTruthy();
    await typeText('Description', 'Short');

    expect(screen.queryByText('Use 500 characters or fewer.')).toBeNull();
    expect(screen.getByText('Enter a whole number from 1 to 365.')).toBeTruthy();
  });

  test('keeps a field that changed elsewhere while the editor was open', async () => {
    const task = buildTask();
    const app = await renderEditor([task]);
    await pressControl('Priority 1', 'radio');
    await runAndFlush(() => app.stores.taskActions.updateTasks([task.id], { notes: 'Synced' }));

    await pressControl('Save');

    expect(app.getTasks()[0]).toMatchObject({ priority: 1, notes: 'Synced' });
  });

  test('keeps the edits of a task that was deleted elsewhere', async () => {
    const task = buildTask();
    const app = await renderEditor([task]);
    await typeText('Description', 'Edited');
    await runAndFlush(() => app.stores.taskActions.deleteTasks([task.id]));

    await pressControl('Save');

    expect(getDescriptions(app)).toEqual(['Edited']);
  });

  test('keeps the sheet and its text when the write fails, so it can be repeated', async () => {
    const app = await renderEditor([buildTask()]);
    await typeText('Description', 'Edited');
    app.services.storage.shouldFailWrites = true;

    await pressControl('Save');
    expect(screen.getByText(/^That change wasn’t saved/)).toBeTruthy();
    app.services.storage.shouldFailWrites = false;
    await pressControl('Save');

    expect(getDescriptions(app)).toEqual(['Edited']);
  });
});

test('Delete removes the task only after confirmation', async () => {
  const app = await renderEditor([buildTask()]);

  await pressControl('Delete');
  expect(app.getTasks()).toHaveLength(1);
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).slice(-1)[0]);
  await flushUpdates();

  expect(app.getTasks()).toEqual([]);
  expect(isEditorOpen()).toBe(false);
});

describe('stepping', () => {
  test('saves first, and follows the order from when the editor opened', async () => {
    const app = await renderEditor(buildTasks(3));
    await pressControl('Next week');

    await pressControl('Next');
    expect(getDescriptions(app)).toEqual(['Task 2', 'Task 3', 'Task 1']);
    await pressControl('Previous');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Task 1');
    expect(screen.getByText('1 of 3')).toBeTruthy();
  });

  test('is blocked by an error', async () => {
    await renderEditor(buildTasks(2));
    await typeText('Description', ' ');

    await pressControl('Next');

    expect(screen.getByText('Say what needs doing.')).toBeTruthy();
    expect(screen.getByText('1 of 2')).toBeTruthy();
  });
});

describe('dismissal', () => {
  test('by the backdrop saves valid edits', async () => {
    const app = await renderEditor([buildTask()]);
    await typeText('Description', 'Edited');

    await pressControl('Close');

    expect(getDescriptions(app)).toEqual(['Edited']);
    expect(isEditorOpen()).toBe(false);
  });

  test('by the back button writes nothing when nothing changed', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const app = await renderEditor([buildTask()]);
    const writeCount = app.services.storage.writes.length;

    await runAndFlush(() =>
      addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }),
    );

    expect(app.services.storage.writes).toHaveLength(writeCount);
    expect(isEditorOpen()).toBe(false);
  });

  test.each([
    ['Keep editing', true],
    ['Discard', false],
  ])('asks about invalid edits, and obeys "%s"', async (answer, isOpen) => {
    const app = await renderEditor(buildTasks(1));
    await typeText('Description', '');

    await pressControl('Close');
    await pressControl(answer);

    expect(isEditorOpen()).toBe(isOpen);
    expect(getDescriptions(app)).toEqual(['Task 1']);
  });

  test('drops an untouched new task without asking', async () => {
    const app = await renderApp({ tasks: buildTasks(1) });
    await pressControl('Add');

    await pressControl('Close');

    expect(getDescriptions(app)).toEqual(['Task 1']);
    expect(isEditorOpen()).toBe(false);
  });
});

describe('typed text', () => {
  test('is stored when the app goes to the background, and not added twice', async () => {
    const app = await renderApp({ tasks: buildTasks(1) });
    await pressControl('Add');
    await typeText('Description', 'Call');

    await runAndFlush(() => app.services.appLifecycle.setActive(false));
    expect(getDescriptions(app)).toEqual(['Task 1', 'Call']);
    await typeText('Description', 'Call Sam');
    await pressControl('Save');

    expect(getDescriptions(app)).toEqual(['Task 1', 'Call Sam']);
  });

  test('is saved before a notification opens another task', async () => {
    const tasks = buildTasks(2);
    const app = await renderEditor(tasks);
    await typeText('Description', 'Edited');

    await runAndFlush(() =>
      app.services.notifier.emitEvent({ action: 'open', taskId: tasks[1].id }),
    );

    expect(getDescriptions(app)).toEqual(['Edited', 'Task 2']);
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Task 2');
  });
});

test('the content of the sheet ends above the keyboard', async () => {
  await renderEditor([buildTask()]);
  const phase = Platform.OS === 'android' ? 'Did' : 'Will';
  const event = { endCoordinates: { height: 300, screenY: 500 } };

  await runAndFlush(() => DeviceEventEmitter.emit(`keyboard${phase}Show`, event));

  expect(screen.getByTestId('sheet-content')).toHaveStyle({ paddingBottom: 300 });
});
