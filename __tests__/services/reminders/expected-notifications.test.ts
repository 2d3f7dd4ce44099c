import { addCalendarDays, getLocalDate, type Task } from '@tickover/domain';
import fc from 'fast-check';

import { computeExpectedNotifications } from '@/services/reminders/expected-notifications';
import { isSummaryId, type ScheduledNotification } from '@/services/reminders/notifier';
import { buildSnapshot, buildTask, buildTasks } from '@/test/builders/rows';
import { createEnglishI18n } from '@/test/create-english-i18n';

const { t } = createEnglishI18n();

function computeNotifications(
  tasks: Task[],
  { datetime = '2027-01-12T08:00', reminderTime = '09:00' } = {},
): ScheduledNotification[] {
  const now = Date.parse(datetime);
  return computeExpectedNotifications(buildSnapshot(tasks), { now, reminderTime, t });
}

/** Builds `tasksPerDay` tasks for each of `dayCount` days from 1 February 2027. */
function buildDailyTasks(dayCount: number, tasksPerDay = 1): Task[] {
  return Array.from({ length: dayCount }).flatMap((_, dayIndex) =>
    buildTasks(tasksPerDay, { dueDate: addCalendarDays('2027-02-01', dayIndex) }),
  );
}

test('notifies at the reminder time on the day before the due date', () => {
  const task = buildTask({ description: 'Pay rent', dueDate: '2027-02-01' });

  expect(computeNotifications([task], { reminderTime: '18:30' })).toEqual([
    {
      id: task.id,
      fireAt: Date.parse('2027-01-31T18:30'),
      text: { title: 'Pay rent', body: 'Due tomorrow' },
    },
  ]);
});

test.each(['2027-01-12T09:00', '2027-01-12T10:00', '2027-01-13T08:59'])(
  'notifies on the due date when the day-before time has passed at %s',
  (datetime) => {
    const tasks = [buildTask({ dueDate: '2027-01-13' })];

    expect(computeNotifications(tasks, { datetime })).toMatchObject([
      { fireAt: Date.parse('2027-01-13T09:00'), text: { body: 'Due today' } },
    ]);
  },
);

test.each([
  ['a done task', { dueDate: '2027-02-01', done: true }],
  ['an overdue task', { dueDate: '2027-01-11' }],
  ['a task due today after the reminder time', { dueDate: '2027-01-12' }],
])('omits %s', (_name, fields) => {
  expect(computeNotifications([buildTask(fields)], { datetime: '2027-01-12T10:00' })).toEqual([]);
});

test('keeps the local reminder time on every day of a year', () => {
  const fireHours = buildDailyTasks(365).map((task) =>
    new Date(computeNotifications([task])[0].fireAt).getHours(),
  );

  expect(new Set(fireHours)).toEqual(new Set([9]));
});

test('notifies 50 tasks individually', () => {
  const tasks = buildDailyTasks(50);

  expect(computeNotifications(tasks).map(({ id }) => id)).toEqual(tasks.map(({ id }) => id));
});

test('notifies the earliest 40 of 51 tasks individually, then summarises the next 10 dates', () => {
  const tasks = buildDailyTasks(51);

  expect(computeNotifications(tasks).map(({ id }) => id)).toEqual([
    ...tasks.slice(0, 40).map(({ id }) => id),
    ...tasks.slice(40, 50).map(({ dueDate }) => `summary:${addCalendarDays(dueDate, -1)}`),
  ]);
});

test('counts in a summary only the tasks that have no notification of their own', () => {
  const notifications = computeNotifications(buildTasks(60, { dueDate: '2027-02-01' }));

  expect(notifications.slice(40)).toEqual([
    {
      id: 'summary:2027-01-31',
      fireAt: Date.parse('2027-01-31T09:00'),
      text: { title: 'Task 41 and 19 other tasks', body: 'Due tomorrow' },
    },
  ]);
});

test('counts every task of the last summarised date', () => {
  const notifications = computeNotifications(buildDailyTasks(30, 5));

  expect(notifications[49].text.title).toBe('Task 1 and 4 other tasks');
});

test('names both days in a summary of tasks due today and tomorrow', () => {
  const tasks = [
    ...buildTasks(45, { dueDate: '2027-01-12' }),
    ...buildTasks(10, { dueDate: '2027-01-13' }),
  ];

  expect(computeNotifications(tasks)[40].text.body).toBe('Due today and tomorrow');
});

test('keeps a description that contains interpolation syntax as text', () => {
  const description = '{{count}} $t(notifications.dueToday) <b>';
  const tasks = buildTasks(51, { description, dueDate: '2027-02-01' });

  expect(computeNotifications(tasks)[40].text.title).toBe(`${description} and 10 other tasks`);
});

test('returns at most 50 unique notifications, none in the past and none after its due date', () => {
  const datetime = '2027-01-12T09:30';
  const dayOffsets = fc.array(fc.integer({ min: -3, max: 30 }), { maxLength: 120, size: 'max' });

  fc.assert(
    fc.property(dayOffsets, (offsets) => {
      const tasks = offsets.map((offset) =>
        buildTask({ dueDate: addCalendarDays('2027-01-12', offset) }),
      );
      const dueDates = new Map(tasks.map(({ id, dueDate }) => [id, dueDate]));
      const notifications = computeNotifications(tasks, { datetime });
      const isValid = ({ id, fireAt }: ScheduledNotification): boolean =>
        fireAt > Date.parse(datetime) &&
        (isSummaryId(id) || getLocalDate(fireAt) <= (dueDates.get(id) ?? ''));

      expect(notifications.length).toBeLessThanOrEqual(50);
      expect(new Set(notifications.map(({ id }) => id)).size).toBe(notifications.length);
      expect(notifications.filter(isValid)).toEqual(notifications);
    }),
  );
});
