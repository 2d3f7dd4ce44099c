import { LimitError, MAX_GROUP_COUNT } from '@tickover/domain';

import { ApiError } from '@/services/api/api-error';
import { POLL_INTERVAL_MS } from '@/services/sync/sync-scheduler';
import { buildGroup, buildTask } from '@/test/builders/rows';
import {
  type AccountTestApp,
  createServerAccount,
  CREDENTIALS,
  listServerDescriptions,
  signIn,
  startAccountTestApp,
  startDeviceApp,
  startSignedInApp,
} from '@/test/sync/account-test-app';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function switchToWeb(app: AccountTestApp, shouldCopy: boolean): Promise<void> {
  const result = await app.accountStore.getState().switchToWeb({ shouldCopy });
  if (result === 'signInRequired') await signIn(app);
  await jest.advanceTimersByTimeAsync(0);
}

function switchToDevice(app: AccountTestApp, shouldCopy: boolean): Promise<void> {
  return app.accountStore.getState().switchToDevice({ shouldCopy });
}

describe('device storage', () => {
  async function useApp({ services, accountStore, addTask }: AccountTestApp): Promise<void> {
    await addTask('Private');
    accountStore.getState().setLanguage('fr');
    await accountStore.getState().syncNow();
    services.appLifecycle.setActive(false);
    services.appLifecycle.setActive(true);
    await jest.advanceTimersByTimeAsync(10 * POLL_INTERVAL_MS);
  }

  test('makes no request and does not watch the network', async () => {
    const app = await startDeviceApp();

    await useApp(app);

    expect(app.services.apiClient.calls).toEqual([]);
    expect(app.services.connectivity.listeners.size).toBe(0);
  });

  test('makes no request after a switch from web storage', async () => {
    const app = await startSignedInApp();
    await app.addTask('Pending');
    await switchToDevice(app, false);
    app.services.apiClient.calls.length = 0;

    await useApp(app);
    app.stop();
    await useApp(await startAccountTestApp(app.services));

    expect(app.services.apiClient.calls).toEqual([]);
  });
});

describe('from device storage to web storage', () => {
  test('changes nothing until the user has signed in', async () => {
    const app = await startDeviceApp();
    await app.addTask('Local');

    await app.accountStore.getState().switchToWeb({ shouldCopy: true });

    expect(app.settingsStore.getState().settings.storageMode).toBe('device');
    expect(app.listDescriptions()).toEqual(['Local']);
  });

  test("uploads the copy beside the account's tasks", async () => {
    const app = await startDeviceApp();
    await app.addTask('Local');
    const account = createServerAccount(app);
    account.mergeRows({ tasks: [buildTask({ description: 'Remote' })] });

    await switchToWeb(app, true);

    expect(listServerDescriptions(account)).toEqual(['Local', 'Remote']);
    expect(app.listDescriptions()).toEqual(['Local', 'Remote']);
  });

  test.each([true, false])('never erases the source (shouldCopy: %s)', async (shouldCopy) => {
    const app = await startDeviceApp();
    await app.addTask('Local');
    createServerAccount(app);

    await switchToWeb(app, shouldCopy);
    await switchToDevice(app, false);

    expect(app.listDescriptions()).toEqual(['Local']);
  });

  test('uploads nothing when the copy is declined', async () => {
    const app = await startDeviceApp();
    await app.addTask('Local');
    const account = createServerAccount(app);

    await switchToWeb(app, false);

    expect(listServerDescriptions(account)).toEqual([]);
  });

  test('stays in device storage after an interrupted copy, which can be repeated', async () => {
    const app = await startDeviceApp();
    await app.addTask('Local');
    const account = createServerAccount(app);
    await switchToWeb(app, false);
    await switchToDevice(app, false);
    app.services.storage.shouldFailWrites = true;
    await expect(switchToWeb(app, true)).rejects.toThrow('injected failure');
    expect(app.accountStore.getState().status).toBe('device');
    app.services.storage.shouldFailWrites = false;

    await switchToWeb(app, true);

    expect(listServerDescriptions(account)).toEqual(['Local']);
  });

  test('merges by ID, keeping the edits made on both sides', async () => {
    const app = await startSignedInApp();
    const taskId = await app.addTask('Shared');
    await switchToDevice(app, true);
    await app.taskActions.updateTasks([taskId], { notes: 'From the device' });
    await switchToWeb(app, false);
    await app.taskActions.updateTasks([taskId], { priority: 1 });
    await switchToDevice(app, false);

    await switchToWeb(app, true);

    expect([...app.account.tasks.values()]).toMatchObject([
      { id: taskId, notes: 'From the device', priority: 1 },
    ]);
  });

  test('does not bring back a task that was deleted on the web after an earlier copy', async () => {
    const app = await startSignedInApp();
    const taskId = await app.addTask('Deleted on the web');
    await switchToDevice(app, true);
    await switchToWeb(app, false);
    await app.taskActions.deleteTasks([taskId]);
    await switchToDevice(app, false);

    await switchToWeb(app, true);

    expect(app.listDescriptions()).toEqual([]);
  });

  test("gives a new account the device's reminder time", async () => {
    const app = await startDeviceApp();
    await app.settingsStore.getState().updateSettings({ reminderTime: '07:30' });

    await app.accountStore.getState().signUp(CREDENTIALS);

    expect(app.accountStore.getState().profile?.reminderTime).toBe('07:30');
  });
});

describe('from web storage to device storage', () => {
  test('downloads the latest tasks and leaves them on the server', async () => {
    const app = await startSignedInApp();
    app.account.mergeRows({ tasks: [buildTask({ description: 'Not pulled yet' })] });

    await switchToDevice(app, true);

    expect(app.listDescriptions()).toEqual(['Not pulled yet']);
    expect(listServerDescriptions(app.account)).toEqual(['Not pulled yet']);
  });

  test('copies the cache while offline, and keeps the queue for the next switch', async () => {
    const app = await startSignedInApp();
    app.services.connectivity.setConnected(false);
    await app.addTask('Pending');

    await switchToDevice(app, true);
    expect(app.listDescriptions()).toEqual(['Pending']);
    app.services.connectivity.setConnected(true);
    await switchToWeb(app, false);

    expect(listServerDescriptions(app.account)).toEqual(['Pending']);
  });

  test('refuses to copy a list whose first download is incomplete', async () => {
    const app = await startAccountTestApp();
    createServerAccount(app);
    app.services.apiClient.failRequests('pullChanges', new ApiError('network'));
    await signIn(app);

    await expect(switchToDevice(app, true)).rejects.toThrow(ApiError);

    expect(app.accountStore.getState().status).toBe('web');
  });

  test('makes one group of two that have the same name', async () => {
    const app = await startDeviceApp();
    await app.taskActions.addTask({ description: 'A', dueDate: '2027-01-12', groupName: 'home' });
    const group = buildGroup({ name: 'Home' });
    createServerAccount(app).mergeRows({
      groups: [group],
      tasks: [buildTask({ groupId: group.id })],
    });
    await switchToWeb(app, false);

    await switchToDevice(app, true);

    const { groups, tasks } = app.listStore.getState().snapshot;
    expect(groups.map(({ id }) => id)).toEqual([group.id]);
    expect(tasks.map(({ groupId }) => groupId)).toEqual([group.id, group.id]);
  });

  test('refuses a copy that would exceed a limit', async () => {
    const app = await startDeviceApp();
    await app.taskActions.addTask({ description: 'A', dueDate: '2027-01-12', groupName: 'Own' });
    const groups = Array.from({ length: MAX_GROUP_COUNT }, (_, index) =>
      buildGroup({ name: `Group ${index}` }),
    );
    createServerAccount(app).mergeRows({ groups });
    await switchToWeb(app, false);

    await expect(switchToDevice(app, true)).rejects.toThrow(LimitError);

    expect(app.accountStore.getState().status).toBe('web');
  });
});
