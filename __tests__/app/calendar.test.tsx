import { act, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildGroup, buildTask, buildTasks } from '@/test/builders/rows';
import { createFakeServices } from '@/test/fakes/fake-services';
import { pickDate } from '@/test/pick-date';
import { flushUpdates, pressControl, renderApp, type RenderedApp } from '@/test/render-app';

async function openCalendar(options?: Parameters<typeof renderApp>[0]): Promise<RenderedApp> {
  const app = await renderApp(options);
  await pressControl('Calendar', 'tab');
  await screen.findByTestId('month-grid');
  await flushUpdates();
  return app;
}

function swipeMonth(translationX: number): void {
  act(() =>
    fireGestureHandler(getByGestureTestId('month-swipe'), [{ state: State.END, translationX }]),
  );
}

test('acceptance check 8: a day opens its list, and Add pre-fills its date', async () => {
  await openCalendar({ tasks: [...buildTasks(2, { dueDate: '2027-01-14' }), buildTask()] });

  await pressControl('Thursday 14 January 2027, 2 tasks');
  expect(screen.getAllByTestId('task-row')).toHaveLength(2);
  await pressControl('Add');

  expect(await screen.findByText('Thu 14 Jan 2027')).toBeOnTheScreen();
});

test('"Move all on this date" moves the tasks of that day, hidden ones included', async () => {
  const tasks = [
    buildTask({ dueDate: '2027-01-14' }),
    buildTask({ dueDate: '2027-01-14', done: true }),
    buildTask({ dueDate: '2027-01-15' }),
  ];
  const app = await openCalendar({ tasks, settings: { hideDone: true } });
  await pressControl('Thursday 14 January 2027, 1 task');

  await pickDate('Move all on this date', '2027-01-20');
  await pressControl('Move');

  expect(app.getTasks().map((task) => task.dueDate)).toEqual([
    '2027-01-15',
    '2027-01-20',
    '2027-01-20',
  ]);
});

describe('day cells', () => {
  test('mark overdue and due-today work, but not done tasks', async () => {
    await openCalendar({
      tasks: [
        buildTask({ dueDate: '2027-01-08', done: true }),
        buildTask({ dueDate: '2027-01-11' }),
        buildTask({ dueDate: '2027-01-12' }),
      ],
    });

    expect(screen.getByLabelText('Friday 8 January 2027, 1 task')).toBeOnTheScreen();
    expect(screen.getByLabelText('Monday 11 January 2027, 1 task, overdue')).toContainElement(
      screen.getByTestId('overdue-dot'),
    );
    expect(screen.getByLabelText(/^Tuesday 12 January 2027, .*due today$/)).toContainElement(
      screen.getByTestId('dueToday-dot'),
    );
  });

  test('count only what Hide Done and the group filter show', async () => {
    const group = buildGroup();
    const dueDate = '2027-01-14';
    await openCalendar({
      groups: [group],
      tasks: [
        buildTask({ dueDate, groupId: group.id }),
        buildTask({ dueDate, groupId: group.id, done: true }),
        buildTask({ dueDate }),
      ],
      settings: { hideDone: true, groupFilter: group.id },
    });

    expect(screen.getByLabelText('Thursday 14 January 2027, 1 task')).toBeOnTheScreen();
  });

  test('update when the app resumes on the next day', async () => {
    const { services } = await openCalendar({ tasks: [buildTask({ dueDate: '2027-01-12' })] });

    services.clock.setTime('2027-01-13T07:00:00');
    act(() => services.appLifecycle.setActive(true));

    expect(screen.getByLabelText('Tuesday 12 January 2027, 1 task, overdue')).toBeOnTheScreen();
  });

  test("start on the locale's first weekday", async () => {
    const services = createFakeServices();
    services.getDeviceLocale = () => ({
      languageTags: ['en-US'],
      firstWeekday: 0,
      uses24HourClock: false,
    });

    await openCalendar({ services });

    expect(screen.getByTestId('weekday-header')).toHaveTextContent('SunMonTueWedThuFriSat');
  });
});

describe('changing the month', () => {
  test('an arrow changes it, and Today returns', async () => {
    await openCalendar();

    await pressControl('Previous month');
    expect(screen.getByText('December 2026')).toBeOnTheScreen();
    await pressControl('Today');

    expect(screen.getByLabelText('Tuesday 12 January')).toBeChecked();
  });

  test('a swipe to the left shows the next month', async () => {
    await openCalendar();

    swipeMonth(-120);

    expect(screen.getByText('February 2027')).toBeOnTheScreen();
  });

  test('it stops at the last due date', async () => {
    await openCalendar({ now: '2999-12-15T08:00:00' });

    swipeMonth(-120);

    expect(screen.getByText('December 2999')).toBeOnTheScreen();
    expect(screen.getByLabelText('Next month')).toBeDisabled();
  });
});

describe('the selected day', () => {
  test('lists its tasks, which can be ticked', async () => {
    const app = await openCalendar({
      tasks: [buildTask({ description: 'Return books', dueDate: '2027-01-14' })],
    });

    await pressControl('Thursday 14 January', 'radio');
    await pressControl('Done: Return books', 'checkbox');

    expect(app.getTasks()[0].done).toBe(true);
  });

  test('lists a forecast occurrence, which its cell does not count', async () => {
    await openCalendar({ tasks: [buildTask({ description: 'Bins', recurrence: 'weekly' })] });

    await pressControl('Tuesday 19 January', 'radio');

    expect(within(screen.getByTestId('forecast-row')).getByText('Bins')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Tuesday 19 January 2027, a routine comes round again'),
    ).toBeOnTheScreen();
  });
});

test('a hidden calendar does not render when a task is ticked', async () => {
  await openCalendar({ tasks: [buildTask({ description: 'Bins' })] });
  await pressControl('List', 'tab');
  const findDay = (label: RegExp): unknown =>
    screen.queryByLabelText(label, { includeHiddenElements: true });

  await pressControl('Done: Bins', 'checkbox');
  expect(findDay(/^Tuesday 12 January 2027, .*due today$/)).not.toBeNull();
  await pressControl('Calendar', 'tab');

  expect(findDay(/^Tuesday 12 January 2027, .*due today$/)).toBeNull();
});
