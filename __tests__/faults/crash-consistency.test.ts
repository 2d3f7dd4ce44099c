import { type ChangeSet, createShiftMapper, type TaskRow } from '@tickover/domain';
import { buildImportChange, prepareTask } from '@tickover/formats';

import { IMPORT_TODAY, parseText } from '@/test/builders/import-files';
import { buildTask, buildTasks } from '@/test/builders/rows';
import type { FakeServerAccount } from '@/test/fakes/fake-api-server';
import { crashAtEachWrite } from '@/test/faults/crash-at-each-write';
import {
  type AccountTestApp,
  createServerAccount,
  CREDENTIALS,
  listServerDescriptions,
  signIn,
} from '@/test/sync/account-test-app';

/** More than the 500 keys that the repository handles in one call. */
const BULK_TASK_COUNT = 501;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startInDeviceStorage(app: AccountTestApp, rows: ChangeSet = {}): Promise<void> {
  await app.accountStore.getState().switchToDevice({ shouldCopy: false });
  await app.listStore.getState().commitChange(() => rows);
}

async function startInWebStorage(app: AccountTestApp, rows: ChangeSet = {}): Promise<void> {
  createServerAccount(app).mergeRows(rows);
  await signIn(app);
}

function getServerAccount({ services }: AccountTestApp): FakeServerAccount {
  const account = services.apiClient.server.accountsByEmail.get(CREDENTIALS.email);
  if (!account) throw new Error(`${CREDENTIALS.email} has no account`);
  return account;
}

function listTaskIds({ listStore }: AccountTestApp): string[] {
  return listStore.getState().snapshot.tasks.map((task) => task.id);
}

/** Counts the live tasks by due date, with the done ones apart. */
function countTasks(rows: Iterable<TaskRow>): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const row of rows) {
    if (row.deleted) continue;
    const key = row.done ? 'done' : row.dueDate;
    counts[key] = (counts[key] ?? 0) + 1;
  }
  return counts;
}

function countShownTasks({ listStore }: AccountTestApp): Record<string, number> {
  return countTasks(listStore.getState().snapshot.tasks);
}

async function reconnectApp({ services }: AccountTestApp): Promise<void> {
  services.connectivity.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);
}

function importTwoTasks({ listStore, services }: AccountTestApp): Promise<unknown> {
  const { entries } = parseText('Task,Due,Group\nSow,2027-03-01,Garden\nMow,2027-03-01,Garden');
  const tasks = entries.map((entry) => prepareTask(entry, IMPORT_TODAY));
  return listStore
    .getState()
    .commitChange((snapshot, now) =>
      buildImportChange(snapshot, tasks, { now, createId: services.createId }),
    );
}

describe.each([
  {
    change: 'a tick of a recurring task',
    tasks: [buildTask({ recurrence: 'weekly', dueDate: '2027-01-12' })],
    runChange: (app: AccountTestApp) => app.taskActions.completeTasks(listTaskIds(app)),
    expectedStates: [{ '2027-01-12': 1 }, { done: 1, '2027-01-19': 1 }],
  },
  {
    change: 'a shift',
    tasks: buildTasks(BULK_TASK_COUNT, { dueDate: '2027-01-12' }),
    runChange: (app: AccountTestApp) =>
      app.taskActions.rescheduleTasks(listTaskIds(app), createShiftMapper(1)),
    expectedStates: [{ '2027-01-12': BULK_TASK_COUNT }, { '2027-01-13': BULK_TASK_COUNT }],
  },
  {
    change: 'a purge',
    tasks: buildTasks(BULK_TASK_COUNT, { done: true }),
    runChange: (app: AccountTestApp) => app.taskActions.deleteTasks(listTaskIds(app)),
    expectedStates: [{ done: BULK_TASK_COUNT }, {}],
  },
  {
    change: 'an import',
    tasks: [],
    runChange: importTwoTasks,
    expectedStates: [{}, { '2027-03-01': 2 }],
  },
])('after a crash during $change', ({ tasks, runChange, expectedStates }) => {
  test('device storage has the change whole or absent', async () => {
    const states = await crashAtEachWrite({
      setUp: (app) => startInDeviceStorage(app, { tasks }),
      runChange,
      readState: countShownTasks,
    });

    expect(states).toEqual(expectedStates);
  });

  test('web storage has the change whole or absent, and the server follows', async () => {
    const states = await crashAtEachWrite({
      setUp: (app) => startInWebStorage(app, { tasks }),
      runChange,
      async readState(app) {
        const shown = countShownTasks(app);
        await reconnectApp(app);
        return { shown, server: countTasks(getServerAccount(app).tasks.values()) };
      },
    });

    expect(states).toEqual(expectedStates.map((state) => ({ shown: state, server: state })));
  });
});

test('after a crash during a pull, each page is whole or absent and the pull continues', async () => {
  const states = await crashAtEachWrite({
    setUp: startInWebStorage,
    runChange(app) {
      getServerAccount(app).mergeRows({ tasks: buildTasks(2) });
      getServerAccount(app).mergeRows({ tasks: buildTasks(2) });
      return app.accountStore.getState().syncNow();
    },
    async readState(app) {
      const offlineCount = listTaskIds(app).length;
      await reconnectApp(app);
      return { offlineCount, syncedCount: listTaskIds(app).length };
    },
  });

  expect(states).toEqual([0, 2, 4].map((offlineCount) => ({ offlineCount, syncedCount: 4 })));
});

describe('after a crash during a storage switch', () => {
  const tasks = buildTasks(2);
  const descriptions = ['Task 1', 'Task 2'];

  function readOpenList(app: AccountTestApp): unknown {
    return { status: app.accountStore.getState().status, descriptions: app.listDescriptions() };
  }

  async function copyToWeb(app: AccountTestApp): Promise<void> {
    const { switchToWeb, signIn: signInWith } = app.accountStore.getState();
    if ((await switchToWeb({ shouldCopy: true })) === 'signInRequired') {
      await signInWith(CREDENTIALS);
    }
  }

  async function startWithUnusedAccount(app: AccountTestApp): Promise<void> {
    createServerAccount(app);
    await startInDeviceStorage(app, { tasks });
  }

  test('to the web, the app opens the source or the whole copy', async () => {
    const states = await crashAtEachWrite({
      setUp: startWithUnusedAccount,
      runChange: copyToWeb,
      readState: readOpenList,
    });

    expect(states).toEqual(['device', 'web'].map((status) => ({ status, descriptions })));
  });

  test('to the web, a second attempt uploads each task once', async () => {
    const states = await crashAtEachWrite({
      setUp: startWithUnusedAccount,
      runChange: copyToWeb,
      async readState(app) {
        await reconnectApp(app);
        await copyToWeb(app);
        await app.accountStore.getState().syncNow();
        return listServerDescriptions(getServerAccount(app));
      },
    });

    expect(states).toEqual([descriptions]);
  });

  test('to the device, the app opens the source or the whole copy', async () => {
    const states = await crashAtEachWrite({
      setUp: (app) => startInWebStorage(app, { tasks }),
      runChange: (app) => app.accountStore.getState().switchToDevice({ shouldCopy: true }),
      readState: readOpenList,
    });

    expect(states).toEqual(['web', 'device'].map((status) => ({ status, descriptions })));
  });
});

describe('after a crash at the end of a session', () => {
  async function startWithQueue(app: AccountTestApp): Promise<void> {
    await startInWebStorage(app, { tasks: buildTasks(2) });
    const { interceptRequest } = app.services.apiClient;
    app.services.apiClient.interceptRequest = (methodName) => {
      if (methodName === 'pushChanges') throw new Error('injected push failure');
      return interceptRequest(methodName);
    };
    await app.addTask('Pending');
  }

  function readCache({ accountStore, services }: AccountTestApp): unknown {
    const databaseNames = new Set(services.storage.writes.map((write) => write.databaseName));
    const keys = [...databaseNames].flatMap((name) => [
      ...services.storage.getDatabase(name).keys(),
    ]);
    const storedTaskCount = keys.filter((key) => key.startsWith('task:')).length;
    return { status: accountStore.getState().status, storedTaskCount };
  }

  test('a signed-out app keeps only the queue', async () => {
    const states = await crashAtEachWrite({
      setUp: startWithQueue,
      runChange: (app) => app.accountStore.getState().signOut(),
      readState: readCache,
    });

    expect(states).toEqual([
      { status: 'web', storedTaskCount: 3 },
      { status: 'signedOut', storedTaskCount: 1 },
    ]);
  });

  test('a signed-out app keeps nothing of a deleted account', async () => {
    const states = await crashAtEachWrite({
      setUp: startWithQueue,
      runChange: (app) => app.accountStore.getState().deleteAccount(CREDENTIALS.password),
      readState: readCache,
    });

    expect(states).toEqual([
      { status: 'web', storedTaskCount: 3 },
      { status: 'signedOut', storedTaskCount: 0 },
    ]);
  });
});
