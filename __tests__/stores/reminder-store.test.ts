import { addCalendarDays, createShiftMapper, getLocalDate } from '@tickover/domain';

import { buildTask } from '@/test/builders/rows';
import {
  createReminderTestServices,
  startReminderStore,
  waitForRefresh,
} from '@/test/start-reminder-store';

const rent = buildTask({ description: 'Pay rent', dueDate: '2027-01-13' });
const dentist = buildTask({ description: 'Dentist', dueDate: '2027-01-20' });

async function launchApp(tasks = [rent, dentist]) {
  const services = await createReminderTestServices(tasks);
  const app = startReminderStore(services);
  await app.load();
  const { notifier } = services;
  notifier.calls.length = 0;
  return { ...app, services, notifier };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('schedules a notification for each task at launch', async () => {
  const { notifier } = await launchApp();

  expect(await notifier.getPending()).toMatchObject([
    { id: rent.id, fireAt: Date.parse('2027-01-12T09:00') },
    { id: dentist.id, fireAt: Date.parse('2027-01-19T09:00') },
  ]);
});

test('reschedules only the edited task', async () => {
  const { notifier, taskActions } = await launchApp();

  await taskActions.updateTasks([rent.id], { dueDate: '2027-01-15' });
  await waitForRefresh();

  expect(notifier.calls).toEqual([{ method: 'schedule', taskId: rent.id }]);
  expect(notifier.pending.get(rent.id)?.fireAt).toBe(Date.parse('2027-01-14T09:00'));
});

test('updates the text after a description changes', async () => {
  const { notifier, taskActions } = await launchApp();

  await taskActions.updateTasks([rent.id], { description: 'Pay the landlord' });
  await waitForRefresh();

  expect(notifier.pending.get(rent.id)?.text.title).toBe('Pay the landlord');
});

test.each(['completeTasks', 'deleteTasks'] as const)('cancels after %s', async (actionName) => {
  const { notifier, taskActions } = await launchApp();

  await taskActions[actionName]([rent.id]);
  await waitForRefresh();

  expect(notifier.calls).toEqual([{ method: 'cancel', taskId: rent.id }]);
});

test('makes no native call while a tick is painted and stored', async () => {
  const { notifier, taskActions } = await launchApp();

  await taskActions.completeTasks([rent.id]);
  await jest.advanceTimersByTimeAsync(100);

  expect(notifier.calls).toEqual([]);
});

test('refreshes at once when the app goes to the background', async () => {
  const { notifier, services, taskActions } = await launchApp();

  await taskActions.completeTasks([rent.id]);
  services.appLifecycle.setActive(false);
  await jest.advanceTimersByTimeAsync(0);

  expect([...notifier.pending.keys()]).toEqual([dentist.id]);
});

test('notifies the successor of a daily task ticked at 10:00 on its due date', async () => {
  const vitamin = buildTask({ dueDate: '2027-01-12', recurrence: 'daily' });
  const { notifier, services, taskActions } = await launchApp([vitamin]);

  services.clock.setTime('2027-01-12T10:00');
  await taskActions.completeTasks([vitamin.id]);
  await waitForRefresh();

  expect(await notifier.getPending()).toMatchObject([
    { fireAt: Date.parse('2027-01-13T09:00'), text: { body: 'Due today' } },
  ]);
});

test('removes the displayed notification of a completed task, and no other', async () => {
  const overdue = buildTask({ dueDate: '2027-01-11' });
  const { notifier, taskActions } = await launchApp([overdue, rent]);
  for (const id of [overdue.id, rent.id, 'summary:2027-01-11']) {
    await notifier.display(id, { title: 'Task', body: 'Due today' });
  }

  await taskActions.completeTasks([overdue.id]);
  await waitForRefresh();

  expect([...notifier.displayed.keys()]).toEqual([rent.id, 'summary:2027-01-11']);
});

test('changes nothing at a second launch, before or after the list has loaded', async () => {
  const { notifier, services, stop } = await launchApp();
  stop();

  const secondApp = startReminderStore(services);
  await waitForRefresh();
  await secondApp.load();

  expect(notifier.calls).toEqual([]);
  expect(notifier.pending.size).toBe(2);
});

describe('with 600 future tasks', () => {
  // Every second day, so that no reminder date after a shift by one day equals one before it.
  const tasks = Array.from({ length: 600 }, (_, index) =>
    buildTask({ dueDate: addCalendarDays('2027-02-01', 2 * Math.floor(index / 3)) }),
  );

  test('a shift by a day leaves 50 pending and none on an old date', async () => {
    const { notifier, taskActions } = await launchApp(tasks);
    const getFireDates = (): string[] =>
      [...notifier.pending.values()].map(({ fireAt }) => getLocalDate(fireAt)).sort();
    const oldDates = getFireDates();

    const taskIds = tasks.map(({ id }) => id);
    await taskActions.rescheduleTasks(taskIds, createShiftMapper(1));
    await waitForRefresh();

    expect(notifier.pending.size).toBe(50);
    expect(getFireDates()).toEqual(oldDates.map((date) => addCalendarDays(date, 1)));
  });

  test('a return to the foreground refills the pending notifications', async () => {
    const { notifier, services } = await launchApp(tasks);

    services.clock.setTime('2027-04-01T12:00');
    services.appLifecycle.setActive(true);
    await waitForRefresh();

    const pending = await notifier.getPending();
    expect(pending.filter(({ fireAt }) => fireAt > services.clock.getNow())).toHaveLength(50);
  });
});

test('moves the notifications to a new reminder time', async () => {
  const { notifier, settingsStore } = await launchApp([dentist]);

  await settingsStore.getState().updateSettings({ reminderTime: '20:15' });
  await waitForRefresh();

  expect(notifier.pending.get(dentist.id)?.fireAt).toBe(Date.parse('2027-01-19T20:15'));
});

test('translates the notifications and the action after a language change', async () => {
  const { notifier, i18n } = await launchApp([dentist]);
  const notifications = { dueTomorrow: 'Pour demain', doneAction: 'Fait' };

  await i18n.addResourceBundle('fr', 'translation', { notifications }).changeLanguage('fr');
  await waitForRefresh();

  expect(notifier.pending.get(dentist.id)?.text.body).toBe('Pour demain');
  expect(notifier.labels?.doneAction).toBe('Fait');
});

test('cancels everything when reminders are turned off', async () => {
  const { notifier, reminderStore } = await launchApp();

  await reminderStore.getState().setRemindersOn(false);

  expect(notifier.pending.size).toBe(0);
});

test('cancels everything in web storage, and reschedules in device storage', async () => {
  const { notifier, settingsStore } = await launchApp();

  await settingsStore.getState().updateSettings({ storageMode: 'web' });
  await waitForRefresh();
  expect(notifier.pending.size).toBe(0);

  await settingsStore.getState().updateSettings({ storageMode: 'device' });
  await waitForRefresh();
  expect(notifier.pending.size).toBe(2);
});

test('reports a refused call until a refresh succeeds', async () => {
  const { notifier, reminderStore, taskActions } = await launchApp([]);

  notifier.shouldFailScheduling = true;
  await taskActions.addTask({ description: 'Pay rent', dueDate: '2027-01-31' });
  await waitForRefresh();
  expect(reminderStore.getState().hasScheduleError).toBe(true);

  notifier.shouldFailScheduling = false;
  await reminderStore.getState().refreshNotifications();
  expect(reminderStore.getState().hasScheduleError).toBe(false);
  expect(notifier.pending.size).toBe(1);
});
