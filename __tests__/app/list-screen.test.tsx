import { act, fireEvent, screen } from '@testing-library/react-native';

import * as rowLabel from '@/components/task-row/get-row-label';
import { LIGHT_COLORS } from '@/constants/colors';
import { buildGroup, buildTask, buildTasks } from '@/test/builders/rows';
import { flushUpdates, pressControl, renderApp } from '@/test/render-app';
import { getRowDescriptions } from '@/test/task-rows';

async function searchFor(text: string): Promise<void> {
  await pressControl('Search');
  fireEvent.changeText(screen.getByPlaceholderText(/^Search/), text);
  await flushUpdates();
}

afterEach(() => jest.restoreAllMocks());

describe('rows', () => {
  test('acceptance check 5: rows are red, amber and uncoloured', async () => {
    const tasks = ['2025-05-11', '2025-05-09', '2025-05-10'].map((dueDate) =>
      buildTask({ dueDate }),
    );

    await renderApp({ tasks, now: '2025-05-10T08:00' });

    const rows = screen.getAllByTestId('task-row');
    expect(rows[0]).toHaveStyle({ backgroundColor: LIGHT_COLORS.overdueBackground });
    expect(rows[1]).toHaveStyle({ backgroundColor: LIGHT_COLORS.dueTodayBackground });
    expect(rows[2]).toHaveStyle({ backgroundColor: LIGHT_COLORS.surface });
  });

  test('a done task is grey with a strikethrough', async () => {
    await renderApp({ tasks: [buildTask({ done: true })] });

    expect(screen.getByText('Water the plants')).toHaveStyle({
      color: LIGHT_COLORS.secondaryText,
      textDecorationLine: 'line-through',
    });
  });

  test('a row reads as one sentence', async () => {
    const group = buildGroup();
    const task = buildTask({
      dueDate: '2027-01-08',
      groupId: group.id,
      recurrence: 'weekly',
      notes: 'Ferns',
    });

    await renderApp({ tasks: [task], groups: [group] });

    expect(
      screen.getByLabelText(
        'Water the plants, overdue since Fri 8 Jan, priority 3, in Home, repeats: Weekly, has notes',
      ),
    ).toBeOnTheScreen();
  });

  test('only notes with text show a Y', async () => {
    await renderApp({ tasks: [buildTask({ notes: 'Ferns' }), buildTask({ notes: ' \n ' })] });

    expect(screen.getAllByText('Y')).toHaveLength(1);
  });

  test('resuming on the next morning updates the colours and the header', async () => {
    const { services } = await renderApp({ tasks: [buildTask()] });

    services.clock.setTime('2027-01-13T07:00');
    act(() => services.appLifecycle.setActive(true));

    expect(screen.getByText('Wednesday')).toBeOnTheScreen();
    expect(screen.getByTestId('task-row')).toHaveStyle({
      backgroundColor: LIGHT_COLORS.overdueBackground,
    });
  });

  test('a tick re-renders only the row that changed', async () => {
    await renderApp({ tasks: buildTasks(5) });
    const getRowLabel = jest.spyOn(rowLabel, 'getRowLabel');

    await pressControl('Done: Task 3', 'checkbox');

    expect(getRowLabel.mock.calls.map(([{ task }]) => task.description)).toEqual(['Task 3']);
  });
});

describe('paging', () => {
  test('acceptance check 3: 30 tasks are paged as 26 and 4', async () => {
    await renderApp({ tasks: buildTasks(30) });
    expect(screen.getAllByTestId('task-row')).toHaveLength(26);
    expect(screen.getByText('page 1 of 2')).toBeOnTheScreen();

    await pressControl('Next page');

    expect(screen.getAllByTestId('task-row')).toHaveLength(4);
  });

  test('a change of sort returns to page 1', async () => {
    await renderApp({ tasks: buildTasks(27) });
    await pressControl('Next page');

    await pressControl('Sort: Default');
    await pressControl('Task', 'radio');

    expect(screen.getByText('page 1 of 2')).toBeOnTheScreen();
  });

  test('an emptied last page gives way to the previous page', async () => {
    await renderApp({ tasks: buildTasks(27), settings: { hideDone: true } });
    await pressControl('Next page');

    await pressControl('Done: Task 27', 'checkbox');

    expect(screen.getByText('page 1 of 1')).toBeOnTheScreen();
  });

  test('the header counts go to the first incomplete task', async () => {
    await renderApp({
      tasks: [...buildTasks(26, { done: true, dueDate: '2026-01-01' }), buildTask()],
    });

    await pressControl(/1 due today/);

    expect(getRowDescriptions()).toEqual(['Water the plants']);
  });
});

describe('filters and sorting', () => {
  test('acceptance check 4: Hide Done hides done tasks and loses none', async () => {
    await renderApp({ tasks: [...buildTasks(3, { done: true }), ...buildTasks(2)] });

    await pressControl('Hide Done', 'switch');
    expect(screen.getAllByTestId('task-row')).toHaveLength(2);

    await pressControl('Hide Done', 'switch');
    expect(screen.getAllByTestId('task-row')).toHaveLength(5);
  });

  test('says that everything is done when all tasks are hidden', async () => {
    await renderApp({ tasks: buildTasks(1, { done: true }), settings: { hideDone: true } });

    expect(screen.getByText('Everything is done')).toBeOnTheScreen();
  });

  test('a group filter is remembered after a restart', async () => {
    const group = buildGroup();
    const app = await renderApp({
      tasks: [buildTask({ groupId: group.id }), ...buildTasks(1)],
      groups: [group],
    });
    await pressControl('Home', 'tab');

    await app.restart();

    expect(getRowDescriptions()).toEqual(['Water the plants']);
  });

  test('deleting the filtered group selects All', async () => {
    const group = buildGroup();
    const { stores } = await renderApp({ groups: [group], settings: { groupFilter: group.id } });

    await act(() => stores.groupActions.deleteGroup(group.id));

    expect(screen.getByRole('tab', { name: 'All' })).toBeSelected();
  });

  test('a new group with an existing name selects that group', async () => {
    await renderApp({ groups: [buildGroup({ name: 'Home' })] });
    await pressControl('New group');

    fireEvent.changeText(screen.getByLabelText('Group name'), ' home ');
    fireEvent(screen.getByLabelText('Group name'), 'submitEditing');
    await flushUpdates();

    expect(screen.getByRole('tab', { name: /home/i })).toBeSelected();
  });

  test('the Task sort is alphabetical', async () => {
    const tasks = ['Zoo', 'Éclair', 'apple'].map((description) => buildTask({ description }));

    await renderApp({ tasks, settings: { sortKey: 'task' } });

    expect(getRowDescriptions()).toEqual(['apple', 'Éclair', 'Zoo']);
  });

  test('search ignores case and accents and follows Hide Done', async () => {
    const tasks = [
      buildTask({ description: 'Book the Café' }),
      buildTask({ description: 'Pay the cafe', done: true }),
      buildTask({ description: 'Water the plants' }),
    ];
    await renderApp({ tasks, settings: { hideDone: true } });

    await searchFor('CAFE');

    expect(getRowDescriptions()).toEqual(['Book the Café']);
  });

  test('a search with no match says so', async () => {
    await renderApp({ tasks: buildTasks(1) });

    await searchFor('zebra');

    expect(screen.getByText('No task here mentions “zebra”.')).toBeOnTheScreen();
  });
});
