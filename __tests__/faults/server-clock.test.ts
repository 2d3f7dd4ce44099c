import { buildProfileWrite } from '@/services/sync/profile-changes';
import { changeSettings } from '@/test/server/reminder-helpers';
import { setUpTestServer, START_TIME } from '@/test/server/set-up-test-server';
import { signUpAccount, type TestAccount } from '@/test/server/test-account';
import { syncClients, SyncTestClient, YEAR_MS } from '@/test/sync/sync-test-client';

const context = setUpTestServer();

describe("after the server's clock was a year ahead", () => {
  let account: TestAccount;
  let client: SyncTestClient;
  let taskId: string;

  beforeEach(async () => {
    context.now = START_TIME + YEAR_MS;
    account = await signUpAccount(context.server.url);
    client = await SyncTestClient.start({
      serverUrl: context.server.url,
      account,
      getNow: () => START_TIME,
    });
    await client.syncList();
    taskId = (await client.addTask({ notes: 'Original', groupName: 'Home' })).id;
    await changeSettings(account, { reminderTime: '10:00' });
    await syncClients([client]);
    context.now = START_TIME;
  });

  test('a task from that time can be edited', async () => {
    await client.taskActions.updateTasks([taskId], { notes: 'Edited' });

    await syncClients([client]);

    expect(client.tasks).toMatchObject([{ notes: 'Edited' }]);
  });

  test('a task from that time can be deleted', async () => {
    await client.taskActions.deleteTasks([taskId]);

    await syncClients([client]);

    expect(client.tasks).toEqual([]);
  });

  test('a group from that time can be renamed', async () => {
    const [group] = client.listStore.getState().snapshot.groups;
    await client.groupActions.updateGroup(group.id, { name: 'Flat' });

    await syncClients([client]);

    expect(client.listStore.getState().snapshot.groups).toMatchObject([{ name: 'Flat' }]);
  });

  test('a setting from that time can be changed', async () => {
    await client.repository.write((storedList) =>
      buildProfileWrite(storedList, { reminderTime: '07:00' }, START_TIME),
    );

    await syncClients([client]);

    expect((await account.pull()).profile.reminderTime).toBe('07:00');
  });
});
