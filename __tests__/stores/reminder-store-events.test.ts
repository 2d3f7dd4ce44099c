import { getSuccessorId } from '@tickover/domain';

import { buildTask } from '@/test/builders/rows';
import { openDeviceList } from '@/test/open-device-list';
import {
  createReminderTestServices,
  startReminderStore,
  waitForRefresh,
} from '@/test/start-reminder-store';

const rent = buildTask({ description: 'Pay rent', dueDate: '2027-01-13', recurrence: 'monthly' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('permission', () => {
  async function launchFreshApp() {
    const services = await createReminderTestServices();
    services.notifier.currentPermission = 'undetermined';
    const app = startReminderStore(services);
    await app.load();
    const saveTask = async (): Promise<void> => {
      await app.taskActions.addTask({ description: 'Pay rent', dueDate: '2027-01-31' });
      await waitForRefresh();
    };
    return { ...app, services, notifier: services.notifier, saveTask };
  }

  test('is not requested while the list is empty', async () => {
    const { notifier } = await launchFreshApp();

    expect(notifier.permissionRequestCount).toBe(0);
  });

  test('is requested when the first task is saved, which is then scheduled', async () => {
    const { notifier, saveTask } = await launchFreshApp();

    await saveTask();

    expect(notifier.permissionRequestCount).toBe(1);
    expect(notifier.pending.size).toBe(1);
  });

  test('is not requested again after a denial, and nothing is scheduled', async () => {
    const { notifier, reminderStore, saveTask } = await launchFreshApp();
    notifier.promptAnswer = 'denied';

    await saveTask();
    await saveTask();

    expect(notifier.permissionRequestCount).toBe(1);
    expect(reminderStore.getState().permission).toBe('denied');
    expect(notifier.pending.size).toBe(0);
  });

  test('is not requested while reminders are off', async () => {
    const { notifier, reminderStore, saveTask } = await launchFreshApp();

    await reminderStore.getState().setRemindersOn(false);
    await saveTask();

    expect(notifier.permissionRequestCount).toBe(0);
  });

  test('is requested when reminders are turned on', async () => {
    const { reminderStore } = await launchFreshApp();

    await reminderStore.getState().setRemindersOn(true);

    expect(reminderStore.getState().permission).toBe('granted');
  });

  test('granted in the system settings takes effect on return to the app', async () => {
    const { notifier, services, saveTask } = await launchFreshApp();
    notifier.promptAnswer = 'denied';
    await saveTask();

    notifier.currentPermission = 'granted';
    services.appLifecycle.setActive(true);
    await waitForRefresh();

    expect(notifier.pending.size).toBe(1);
  });
});

describe('a tap', () => {
  test('that launches the app opens the task after the list has loaded', async () => {
    const services = await createReminderTestServices([rent]);
    const app = startReminderStore(services);

    const handling = services.notifier.emitEvent({ action: 'open', taskId: rent.id });
    await waitForRefresh();
    expect(app.openedTaskIds).toEqual([]);

    await Promise.all([app.load(), handling]);
    expect(app.openedTaskIds).toEqual([rent.id]);
  });

  test('opens nothing when the task has been deleted', async () => {
    const services = await createReminderTestServices([rent]);
    const app = startReminderStore(services);
    await app.load();
    await app.taskActions.deleteTasks([rent.id]);

    await services.notifier.emitEvent({ action: 'open', taskId: rent.id });

    expect(app.openedTaskIds).toEqual([]);
  });
});

describe('the Done action', () => {
  test('with the app closed resolves after the write and the rescheduling', async () => {
    const services = await createReminderTestServices([rent]);
    services.appLifecycle.setActive(false);
    const app = startReminderStore(services);

    const handling = services.notifier.emitEvent({ action: 'done', taskId: rent.id });
    const loading = app.load();
    await handling;

    expect([...services.notifier.pending.keys()]).toEqual([getSuccessorId(rent.id)]);
    expect((await openDeviceList(services)).getState().snapshot.tasks).toMatchObject([
      { id: rent.id, done: true },
      { dueDate: '2027-02-13', done: false },
    ]);
    await loading;
  });

  test('pressed twice creates one successor', async () => {
    const services = await createReminderTestServices([rent]);
    const app = startReminderStore(services);
    await app.load();

    await services.notifier.emitEvent({ action: 'done', taskId: rent.id });
    await services.notifier.emitEvent({ action: 'done', taskId: rent.id });

    expect(app.listStore.getState().snapshot.tasks).toHaveLength(2);
  });

  test('reports a failed write with a notification', async () => {
    const services = await createReminderTestServices([rent]);
    await startReminderStore(services).load();
    services.storage.shouldFailWrites = true;

    await services.notifier.emitEvent({ action: 'done', taskId: rent.id });
    await waitForRefresh();

    expect(services.notifier.displayed.get(rent.id)).toEqual({
      title: 'Pay rent',
      body: 'This couldn’t be marked as done. Open Tickover to try again.',
    });
  });
});
