import { ApiError } from '@/services/api/api-error';
import { CHANGE_DELAY_MS, POLL_INTERVAL_MS } from '@/services/sync/sync-scheduler';
import { buildTask, buildTasks } from '@/test/builders/rows';
import {
  type AccountTestApp,
  createServerAccount,
  listServerDescriptions,
  signIn,
  startAccountTestApp,
  startSignedInApp,
} from '@/test/sync/account-test-app';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

function countCalls({ services }: AccountTestApp, methodName: string): number {
  return services.apiClient.calls.filter((call) => call === methodName).length;
}

describe('a cycle starts', () => {
  test('shortly after a change, once for several changes', async () => {
    const app = await startSignedInApp();
    await app.addTask('First');
    await app.addTask('Second');

    await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);

    expect(listServerDescriptions(app.account)).toEqual(['First', 'Second']);
    expect(countCalls(app, 'pushChanges')).toBe(1);
  });

  test('on reconnection', async () => {
    const app = await startSignedInApp();
    app.services.connectivity.setConnected(false);
    await app.addTask('Written offline');
    await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);

    app.services.connectivity.setConnected(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(listServerDescriptions(app.account)).toEqual(['Written offline']);
  });

  test('at intervals in the foreground', async () => {
    const app = await startSignedInApp();
    app.account.mergeRows({ tasks: [buildTask({ description: 'Remote' })] });

    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

    expect(app.listDescriptions()).toEqual(['Remote']);
  });

  test('on return to the foreground, and not in the background', async () => {
    const app = await startSignedInApp();
    app.services.appLifecycle.setActive(false);
    app.account.mergeRows({ tasks: [buildTask({ description: 'Remote' })] });
    await jest.advanceTimersByTimeAsync(10 * POLL_INTERVAL_MS);
    expect(app.listDescriptions()).toEqual([]);

    app.services.appLifecycle.setActive(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(app.listDescriptions()).toEqual(['Remote']);
  });

  test('at once when the app leaves the foreground with a queue', async () => {
    const app = await startSignedInApp();
    await app.addTask('Last edit');

    app.services.appLifecycle.setActive(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(listServerDescriptions(app.account)).toEqual(['Last edit']);
  });
});

describe('a failed cycle', () => {
  test('is retried with exponential backoff', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(0);
    const app = await startSignedInApp();
    const startTime = Date.now();
    const attemptTimes: number[] = [];
    app.services.apiClient.interceptRequest = () => {
      attemptTimes.push(Date.now() - startTime);
      throw new ApiError('internal_error');
    };

    await app.accountStore.getState().syncNow();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(attemptTimes).toEqual([0, 1000, 3000, 7000, 15_000]);
  });

  test('waits for Retry-After, even when the list changes', async () => {
    const app = await startSignedInApp();
    const error = new ApiError('rate_limited', { retryAfterMs: 30_000 });
    app.services.apiClient.failRequests('pullChanges', error);
    await app.accountStore.getState().syncNow();
    app.services.apiClient.interceptRequest = () => undefined;
    await app.addTask('During the backoff');

    await jest.advanceTimersByTimeAsync(29_999);
    expect(listServerDescriptions(app.account)).toEqual([]);
    await jest.advanceTimersByTimeAsync(1);

    expect(listServerDescriptions(app.account)).toEqual(['During the backoff']);
  });

  test.each([
    ['timeout', 'network'],
    ['internal_error', 'server'],
  ] as const)('with code %s keeps the queue and reports a %s failure', async (code, failure) => {
    const app = await startSignedInApp();
    app.services.apiClient.failRequests('pushChanges', new ApiError(code));
    await app.addTask('Queued');

    await app.accountStore.getState().syncNow();

    expect(app.accountStore.getState().sync).toMatchObject({ failure, pendingCount: 1 });
  });
});

test('stays offline when a cycle succeeds just after the connection is lost', async () => {
  const { accountStore, services } = await startSignedInApp();
  services.apiClient.interceptRequest = () => services.connectivity.setConnected(false);

  await accountStore.getState().syncNow();
  await jest.advanceTimersByTimeAsync(0);

  expect(accountStore.getState().sync.isConnected).toBe(false);
});

test('reports the progress of the first download', async () => {
  const app = await startAccountTestApp();
  const account = createServerAccount(app);
  account.mergeRows({ tasks: buildTasks(2) });
  account.mergeRows({ tasks: buildTasks(3) });
  const taskCounts = new Set<number | null>();
  app.accountStore.subscribe(({ status, sync }) => {
    if (status === 'web') taskCounts.add(sync.downloadedTaskCount);
  });

  await signIn(app);

  expect([...taskCounts]).toEqual([0, 2, null]);
});

describe('the profile', () => {
  test('keeps a reminder change made offline and sends it later', async () => {
    const app = await startSignedInApp();
    app.services.connectivity.setConnected(false);
    await app.accountStore.getState().updateProfile({ reminderTime: '18:45' });
    expect(app.accountStore.getState().profile?.reminderTime).toBe('18:45');

    app.services.connectivity.setConnected(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(app.account.profile.reminderTime).toBe('18:45');
  });

  test("follows the device's time zone", async () => {
    const app = await startSignedInApp();

    app.todayStore.setState({ timeZone: 'Asia/Kathmandu' });
    await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);

    expect(app.account.profile.timezone).toBe('Asia/Kathmandu');
  });

  test("follows the app's language", async () => {
    const app = await startSignedInApp();

    app.accountStore.getState().setLanguage('it');
    await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);

    expect(app.account.profile.language).toBe('it');
  });

  test("keeps another device's time zone until this one returns to the foreground", async () => {
    const app = await startSignedInApp();
    const { profile } = app.account;
    app.account.profile = { ...profile, timezone: 'Asia/Kathmandu' };
    await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);
    expect(app.account.profile.timezone).toBe('Asia/Kathmandu');

    app.services.appLifecycle.setActive(true);
    await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);

    expect(app.account.profile.timezone).toBe(profile.timezone);
  });
});

describe('cost', () => {
  async function startAppWithTasks(): Promise<AccountTestApp> {
    const app = await startSignedInApp();
    app.account.mergeRows({ tasks: buildTasks(200, { recurrence: 'weekly' }) });
    await app.accountStore.getState().syncNow();
    app.services.storage.writes.length = 0;
    return app;
  }

  test('an empty cycle writes nothing', async () => {
    const app = await startAppWithTasks();

    await app.accountStore.getState().syncNow();

    expect(app.services.storage.writes).toEqual([]);
  });

  test('the push of a change and its echo keep the snapshot', async () => {
    const app = await startAppWithTasks();
    await app.addTask('One row');
    const { snapshot } = app.listStore.getState();

    await app.accountStore.getState().syncNow();
    await app.accountStore.getState().syncNow();

    expect(app.listStore.getState().snapshot).toBe(snapshot);
  });

  test('a tick, its push and its echo write less than 4 kB', async () => {
    const app = await startAppWithTasks();

    await app.taskActions.completeTasks([app.listStore.getState().snapshot.tasks[0].id]);
    await app.accountStore.getState().syncNow();
    await app.accountStore.getState().syncNow();

    const entries = app.services.storage.writes.flatMap((write) => Object.entries(write.entries));
    expect(entries.flat().join('').length).toBeLessThan(4000);
  });
});
