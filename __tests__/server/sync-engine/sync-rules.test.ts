import { createShiftMapper, getLatestStamp, MAX_STAMP_LEAD_MS, type Task } from '@tickover/domain';

import { createAxiosApiClient } from '@/services/adapters/create-axios-api-client';
import { ApiError } from '@/services/api/api-error';
import { buildTask, buildTasks } from '@/test/builders/rows';
import { signUpAccount, TEST_PASSWORD, type TestAccount } from '@/test/server/test-account';
import { startTestServer, type TestServer } from '@/test/server/test-server';
import { backUpAccount } from '@/test/sync/account-backup';
import { sendUnchanged, syncClients, SyncTestClient, YEAR_MS } from '@/test/sync/sync-test-client';

// Longer than the error of the measured server offset.
const EDIT_INTERVAL_MS = 1000;

let server: TestServer;
let account: TestAccount;
let phone: SyncTestClient;
let browser: SyncTestClient;
let now = Date.now();

/** Advances on every call, so the order of two changes is the order of their stamps. */
const getNow = (): number => (now += 10);

beforeAll(async () => {
  server = await startTestServer({ getNow });
});
afterAll(() => server.close());
beforeEach(async () => {
  account = await signUpAccount(server.url);
  phone = await SyncTestClient.start({ serverUrl: server.url, account, getNow });
  browser = await SyncTestClient.start({ serverUrl: server.url, account, getNow });
});

async function addSharedTask(fields: Partial<Task> = {}): Promise<string> {
  const { id } = await phone.addTask(fields);
  await syncClients([phone, browser]);
  return id;
}

test('sync rule 1: a later deletion wins over an offline edit', async () => {
  const taskId = await addSharedTask();
  await phone.taskActions.updateTasks([taskId], { notes: 'Earlier' });
  await browser.taskActions.deleteTasks([taskId]);

  await syncClients([browser, phone]);

  expect([phone.tasks, browser.tasks]).toEqual([[], []]);
});

test('sync rule 1: a later offline edit restores a deleted task', async () => {
  const taskId = await addSharedTask();
  await browser.taskActions.deleteTasks([taskId]);
  await phone.taskActions.updateTasks([taskId], { notes: 'Later' });

  await syncClients([browser, phone]);

  expect(browser.tasks).toMatchObject([{ notes: 'Later' }]);
});

test('sync rule 2: an offline tick keeps the notes written meanwhile', async () => {
  const taskId = await addSharedTask();
  await browser.taskActions.updateTasks([taskId], { notes: 'From the browser' });
  await phone.taskActions.completeTasks([taskId]);

  await syncClients([browser, phone]);

  expect(browser.tasks).toMatchObject([{ done: true, notes: 'From the browser' }]);
});

test.each([YEAR_MS, -YEAR_MS])(
  'sync rule 3: the later edit wins although a clock is off by %d ms',
  async (clockErrorMs) => {
    phone.clockErrorMs = clockErrorMs;
    await phone.syncList();
    const taskId = await addSharedTask();
    await phone.taskActions.updateTasks([taskId], { notes: 'First' });
    now += EDIT_INTERVAL_MS;
    await browser.taskActions.updateTasks([taskId], { notes: 'Second', priority: 5 });
    now += EDIT_INTERVAL_MS;
    await phone.taskActions.updateTasks([taskId], { priority: 1 });

    await syncClients([phone, browser]);

    expect(phone.tasks).toMatchObject([{ notes: 'Second', priority: 1 }]);
  },
);

test('sync rule 3: loading and syncing stamp nothing', async () => {
  const task = await phone.addTask();

  await syncClients([phone, browser]);
  await browser.restart();
  await syncClients([browser, phone]);

  expect(browser.tasks).toEqual([{ ...task, ownerId: account.profile.userId }]);
  expect(browser.pushes).toEqual([]);
});

test('sync rule 4: a late second tick neither reopens nor overwrites the successor', async () => {
  const taskId = await addSharedTask({ recurrence: 'weekly' });
  await browser.taskActions.completeTasks([taskId]);
  const successorId = browser.tasks[1].id;
  await browser.taskActions.updateTasks([successorId], { notes: 'Edited' });
  await browser.taskActions.completeTasks([successorId]);
  await phone.taskActions.completeTasks([taskId]);

  await syncClients([browser, phone]);

  expect(phone.tasks).toMatchObject([
    { dueDate: '2027-01-12', done: true },
    { dueDate: '2027-01-19', done: true, notes: 'Edited' },
    { dueDate: '2027-01-26', done: false },
  ]);
});

test('sync rule 5: a row with an old updatedAt is pulled after a newer one', async () => {
  await addSharedTask();
  await account.push({ tasks: [buildTask({ updatedAt: '2020-01-01T00:00:00.000Z' })] });

  await browser.syncList();

  expect(browser.tasks).toHaveLength(2);
});

test('sync rule 6: an interrupted download continues after its last stored page', async () => {
  await account.push({ tasks: buildTasks(100, { notes: 'n'.repeat(20_000) }) });
  phone.interceptPull = async (send) => {
    if (phone.tasks.length > 0) throw new ApiError('network');
    return send();
  };
  await expect(phone.syncList()).rejects.toThrow(ApiError);
  const firstPageSize = phone.tasks.length;
  phone.interceptPull = sendUnchanged;
  await phone.restart();
  phone.services.storage.writes.length = 0;

  await phone.syncList();

  const pageKeys = Object.keys(phone.services.storage.writes[0].entries);
  expect(pageKeys.filter((key) => key.startsWith('task:'))).toHaveLength(100 - firstPageSize);
  expect(pageKeys).toContain('syncState');
  expect(phone.tasks).toHaveLength(100);
});

test('sync rule 6: a page that could not be stored is pulled again', async () => {
  await syncClients([phone]);
  await account.push({ tasks: [buildTask()] });
  phone.services.storage.shouldFailWrites = true;
  await expect(phone.syncList()).rejects.toThrow('injected failure');
  phone.services.storage.shouldFailWrites = false;

  await phone.syncList();

  expect(phone.tasks).toHaveLength(1);
});

test('sync rule 7: the queue survives a restart', async () => {
  await phone.addTask();

  await phone.restart();
  await syncClients([phone, browser]);

  expect(browser.tasks).toHaveLength(1);
});

test('sync rule 7: a row that changes during its push stays in the queue', async () => {
  const { id } = await phone.addTask();
  phone.interceptPush = async (send) => {
    await phone.taskActions.updateTasks([id], { notes: 'Typed during the push' });
    await send();
  };

  await phone.syncList();

  expect(phone.pendingCount).toBe(1);
});

test('sync rule 7: a lost reply leads to no duplicate and no second push', async () => {
  await phone.addTask();
  phone.interceptPush = async (send) => {
    await send();
    throw new ApiError('timeout');
  };
  await expect(phone.syncList()).rejects.toThrow(ApiError);

  await syncClients([phone, browser]);

  expect(browser.tasks).toHaveLength(1);
  expect([phone.pushes.length, phone.pendingCount]).toEqual([1, 0]);
});

test('sync rule 8: stamps from a clock a year ahead are lowered before the push', async () => {
  phone.clockErrorMs = YEAR_MS;
  await phone.addTask();

  await syncClients([phone, browser]);

  expect(getLatestStamp(browser.tasks[0])).toBeLessThanOrEqual(getNow() + MAX_STAMP_LEAD_MS);
});

test('sync rule 9: a shift computed offline is pushed in one request', async () => {
  await account.push({ tasks: buildTasks(300) });
  await phone.syncList();
  await phone.taskActions.rescheduleTasks(
    phone.tasks.map(({ id }) => id),
    createShiftMapper(7),
  );

  await syncClients([phone, browser]);

  expect(phone.pushes.map(({ tasks }) => tasks.length)).toEqual([300]);
  expect(new Set(browser.tasks.map(({ dueDate }) => dueDate))).toEqual(new Set(['2027-01-19']));
});

test('sync rule 10: two groups with one name become the older group within one cycle', async () => {
  const { groupId } = await phone.addTask({ groupName: 'Home' });
  await browser.addTask({ groupName: 'home' });

  await phone.syncList();
  await browser.syncList();

  expect(browser.listStore.getState().snapshot.groups).toMatchObject([{ id: groupId }]);
  expect(browser.tasks).toMatchObject([{ groupId }, { groupId }]);
});

describe('sync rule 12: after a restore', () => {
  let restoreBackup: () => Promise<void>;

  beforeEach(async () => {
    const taskId = await addSharedTask();
    restoreBackup = await backUpAccount(server.database, account.profile.userId);
    await phone.taskActions.updateTasks([taskId], { notes: 'After the backup' });
    await phone.syncList();
  });

  test('the app pushes the acknowledged edits that the backup lacks', async () => {
    await restoreBackup();

    await syncClients([browser, phone]);

    expect(browser.tasks).toMatchObject([{ notes: 'After the backup' }]);
  });

  test('a push with the old epoch is followed by a full sync', async () => {
    await phone.addTask({ priority: 5 });
    phone.interceptPush = async (send) => {
      phone.interceptPush = sendUnchanged;
      await restoreBackup();
      await send();
    };

    await phone.syncList();
    await browser.syncList();

    expect(browser.tasks).toMatchObject([{ notes: 'After the backup' }, { priority: 5 }]);
  });
});

test('sync rule 13: two tabs that edit and sync at once keep both edits', async () => {
  const taskId = await addSharedTask();
  const { services } = browser;
  const otherTab = await SyncTestClient.start({ serverUrl: server.url, account, getNow, services });

  await Promise.all([
    browser.taskActions.updateTasks([taskId], { notes: 'First tab' }),
    otherTab.taskActions.updateTasks([taskId], { priority: 1 }),
    browser.syncList(),
    otherTab.syncList(),
  ]);
  await phone.syncList();

  expect(phone.tasks).toMatchObject([{ notes: 'First tab', priority: 1 }]);
  expect(browser.pushes.length + otherTab.pushes.length).toBe(1);
});

test('signs in with an email typed with capitals and spaces', async () => {
  const email = ` ${account.email.toUpperCase()} `;

  const session = await createAxiosApiClient(server.url).logIn({ email, password: TEST_PASSWORD });

  expect(session.profile.userId).toBe(account.profile.userId);
});
