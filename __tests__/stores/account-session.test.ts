import { ApiError } from '@/services/api/api-error';
import { getAccountListName } from '@/services/repository/list-repository';
import { buildTask } from '@/test/builders/rows';
import {
  type AccountTestApp,
  createAccountTestServices,
  createServerAccount,
  CREDENTIALS,
  listServerDescriptions,
  OTHER_CREDENTIALS,
  signIn,
  startAccountTestApp,
  startSignedInApp,
} from '@/test/sync/account-test-app';

type SignedInApp = Awaited<ReturnType<typeof startSignedInApp>>;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function getCache({ services, account }: SignedInApp): Map<string, string> {
  return services.storage.getDatabase(getAccountListName(account.profile.userId));
}

/** Leaves "Synced" on the server and "Pending" in the queue. */
async function startAppWithQueue(): Promise<SignedInApp> {
  const app = await startSignedInApp();
  await app.addTask('Synced');
  await app.accountStore.getState().syncNow();
  await app.addTask('Pending');
  return app;
}

async function expireSession({ services, accountStore }: AccountTestApp): Promise<void> {
  services.apiClient.server.accountsByToken.clear();
  await accountStore.getState().syncNow();
  await jest.advanceTimersByTimeAsync(0);
}

describe('start', () => {
  test('asks for a storage mode on the first run', async () => {
    const { accountStore } = await startAccountTestApp();

    expect(accountStore.getState().status).toBe('firstRun');
  });

  test('starts signed out where there is no device storage', async () => {
    const services = { ...createAccountTestServices(), hasDeviceStorage: false };

    const { accountStore } = await startAccountTestApp(services);

    expect(accountStore.getState().status).toBe('signedOut');
  });

  test('shows the cached list with no connection', async () => {
    const app = await startAppWithQueue();
    app.stop();
    app.services.connectivity.setConnected(false);

    const restartedApp = await startAccountTestApp(app.services);

    expect(restartedApp.listDescriptions()).toEqual(['Pending', 'Synced']);
  });

  test('discards a token that outlived a reinstallation', async () => {
    const { sessionSecretStore, apiClient } = (await startSignedInApp()).services;
    const services = { ...createAccountTestServices(apiClient.server), sessionSecretStore };
    const { accountStore } = await startAccountTestApp(services);

    const result = await accountStore.getState().switchToWeb({ shouldCopy: false });

    expect(result).toBe('signInRequired');
    expect(sessionSecretStore.secret).toBeNull();
  });

  test('keeps the queue of a phone backup that was restored without its token', async () => {
    const app = await startAppWithQueue();
    app.stop();
    app.services.sessionSecretStore.secret = null;
    const restoredApp = await startAccountTestApp(app.services);
    expect(restoredApp.accountStore.getState().status).toBe('signedOut');

    await signIn(restoredApp);

    expect(listServerDescriptions(app.account)).toEqual(['Pending', 'Synced']);
  });
});

describe('sign-out', () => {
  test('keeps the pending rows and removes the rest of the cache', async () => {
    const app = await startAppWithQueue();

    await app.accountStore.getState().signOut();

    const storedText = [...getCache(app).values()].join();
    expect(storedText).toContain('"description":"Pending"');
    expect(storedText).not.toContain('"description":"Synced"');
    expect(storedText).not.toContain(CREDENTIALS.email);
  });

  test('closes the list, and revokes and removes the token', async () => {
    const app = await startAppWithQueue();

    await app.accountStore.getState().signOut();

    expect(app.accountStore.getState()).toMatchObject({ status: 'signedOut', account: null });
    expect(app.listDescriptions()).toEqual([]);
    expect(app.services.sessionSecretStore.secret).toBeNull();
    expect(app.services.apiClient.server.accountsByToken.size).toBe(0);
  });

  test('finishes an interrupted removal of the cache at the next launch', async () => {
    const app = await startAppWithQueue();
    app.accountStore.subscribe(({ status }) => {
      app.services.storage.shouldFailWrites = status === 'signedOut';
    });
    await expect(app.accountStore.getState().signOut()).rejects.toThrow('injected failure');
    app.stop();
    app.services.storage.shouldFailWrites = false;

    await startAccountTestApp(app.services);

    expect([...getCache(app).values()].join()).not.toContain('"description":"Synced"');
  });

  test('works offline, and the next sign-in sends the queue and downloads the rest', async () => {
    const app = await startAppWithQueue();
    app.services.connectivity.setConnected(false);
    await app.accountStore.getState().signOut();
    app.services.connectivity.setConnected(true);

    await signIn(app);

    expect(listServerDescriptions(app.account)).toEqual(['Pending', 'Synced']);
    expect(app.listDescriptions()).toEqual(['Pending', 'Synced']);
  });
});

describe('a 401', () => {
  test('leads to Sign-in and names the account', async () => {
    const app = await startAppWithQueue();

    await expireSession(app);

    expect(app.accountStore.getState()).toMatchObject({
      status: 'signedOut',
      account: { email: CREDENTIALS.email },
    });
  });

  test('sends the queue when the same user signs in', async () => {
    const app = await startAppWithQueue();
    await expireSession(app);

    await signIn(app);

    expect(listServerDescriptions(app.account)).toEqual(['Pending', 'Synced']);
  });

  test('still stores the edit of a screen that is closing', async () => {
    const app = await startSignedInApp();
    await expireSession(app);

    await app.addTask('Typed before the 401');
    await signIn(app);

    expect(listServerDescriptions(app.account)).toEqual(['Typed before the 401']);
  });

  test('shows and uploads nothing of the first user when a different user signs in', async () => {
    const app = await startAppWithQueue();
    const otherAccount = createServerAccount(app, OTHER_CREDENTIALS);
    await expireSession(app);

    await signIn(app, OTHER_CREDENTIALS);

    expect(app.listDescriptions()).toEqual([]);
    expect(listServerDescriptions(otherAccount)).toEqual([]);
  });

  test("sync rule 11: keeps the first user's queue while a different user is signed in", async () => {
    const app = await startAppWithQueue();
    createServerAccount(app, OTHER_CREDENTIALS);
    await expireSession(app);
    await signIn(app, OTHER_CREDENTIALS);
    await app.accountStore.getState().signOut();

    await signIn(app);

    expect(listServerDescriptions(app.account)).toEqual(['Pending', 'Synced']);
  });
});

describe('a damaged cache', () => {
  test('is downloaded again when it is empty, and deletes nothing', async () => {
    const app = await startSignedInApp();
    app.account.mergeRows({ tasks: [buildTask({ description: 'On the server' })] });
    await app.accountStore.getState().syncNow();
    app.stop();
    getCache(app).clear();

    const restartedApp = await startAccountTestApp(app.services);

    expect(restartedApp.listDescriptions()).toEqual(['On the server']);
    expect(listServerDescriptions(app.account)).toEqual(['On the server']);
  });

  test("gets the server's version of an unreadable row", async () => {
    const app = await startSignedInApp();
    const task = buildTask({ description: 'On the server' });
    app.account.mergeRows({ tasks: [task] });
    await app.accountStore.getState().syncNow();
    app.stop();
    getCache(app).set(`task:${task.id}`, '{"row":');

    const restartedApp = await startAccountTestApp(app.services);

    expect(restartedApp.listDescriptions()).toEqual(['On the server']);
    expect(restartedApp.listStore.getState().unreadableRowCount).toBe(0);
  });

  test('is downloaded only once for an unreadable row that the server lacks', async () => {
    const app = await startSignedInApp();
    app.account.mergeRows({ tasks: [buildTask()] });
    app.stop();
    getCache(app).set('task:never-sent', '{"row":');
    const restartedApp = await startAccountTestApp(app.services);
    const pullSpy = jest.spyOn(app.services.apiClient, 'pullChanges');

    await restartedApp.accountStore.getState().syncNow();

    expect(pullSpy.mock.calls.map(([cursor]) => cursor)).toEqual(['1']);
  });
});

describe('account deletion', () => {
  test('removes the whole cache, pending rows included', async () => {
    const app = await startAppWithQueue();

    await app.accountStore.getState().deleteAccount(CREDENTIALS.password);

    expect([...getCache(app).values()].join()).not.toContain('description');
    expect(app.accountStore.getState().status).toBe('signedOut');
  });

  test('changes nothing with a wrong password', async () => {
    const app = await startAppWithQueue();

    await expect(app.accountStore.getState().deleteAccount('wrong')).rejects.toThrow(ApiError);

    expect(app.accountStore.getState().status).toBe('web');
    expect(app.listDescriptions()).toEqual(['Pending', 'Synced']);
  });
});

describe('export', () => {
  const request = { format: 'csv', to: CREDENTIALS.email } as const;

  test('pushes the queue first', async () => {
    const { accountStore, services } = await startAppWithQueue();

    await accountStore.getState().sendExport(request);

    expect(services.apiClient.calls.slice(-2)).toEqual(['pushChanges', 'sendExport']);
  });

  test('is not sent when the queue could not be pushed', async () => {
    const { accountStore, services } = await startAppWithQueue();
    services.apiClient.failRequests('pushChanges', new ApiError('timeout'));

    await expect(accountStore.getState().sendExport(request)).rejects.toThrow(ApiError);

    expect(services.apiClient.exports).toEqual([]);
  });
});
