import { MAX_NOTES_LENGTH, MAX_PUSH_BYTES, type Task } from '@tickover/domain';

import { createAxiosApiClient } from '@/services/adapters/create-axios-api-client';
import { ApiError } from '@/services/api/api-error';
import { buildTasks } from '@/test/builders/rows';
import { signUpAccount, type TestAccount } from '@/test/server/test-account';
import { startTestServer, type TestServer } from '@/test/server/test-server';
import { SyncTestClient } from '@/test/sync/sync-test-client';

let server: TestServer;
let account: TestAccount;
let client: SyncTestClient;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  account = await signUpAccount(server.url);
  client = await SyncTestClient.start({ serverUrl: server.url, account });
});

async function queueTasks(tasks: Task[]): Promise<void> {
  await client.listStore.getState().commitChange(() => ({ tasks }));
}

function failPushesAbove(maxTaskCount: number, error: ApiError): void {
  client.interceptPush = (send, { tasks }) =>
    tasks.length > maxTaskCount ? Promise.reject(error) : send();
}

function listPushSizes(): number[] {
  return client.pushes.map(({ tasks }) => tasks.length);
}

test('sends a queue larger than the body limit in two requests', async () => {
  // Each character takes three bytes, so a count of characters would be under the limit.
  const notes = '日'.repeat(MAX_NOTES_LENGTH);
  await queueTasks(buildTasks(Math.ceil(MAX_PUSH_BYTES / (3 * MAX_NOTES_LENGTH)), { notes }));

  await client.syncList();

  expect([client.pushes.length, client.pendingCount]).toEqual([2, 0]);
});

test('splits a push that a proxy refuses as too large', async () => {
  await queueTasks(buildTasks(8));
  failPushesAbove(4, new ApiError('payload_too_large'));

  await client.syncList();

  expect((await account.pullAll()).tasks).toHaveLength(8);
});

test('splits a large push only after its second timeout', async () => {
  await queueTasks(buildTasks(40, { description: 'Long', notes: 'n'.repeat(MAX_NOTES_LENGTH) }));
  failPushesAbove(20, new ApiError('timeout'));
  await client.engine.runCycle();
  await client.engine.runCycle();

  await client.syncList();

  expect(listPushSizes()).toEqual([40, 40, 20, 20]);
});

test('never splits a small push because of timeouts', async () => {
  await queueTasks(buildTasks(40));
  failPushesAbove(0, new ApiError('timeout'));

  for (let attemptCount = 0; attemptCount < 4; attemptCount += 1) await client.engine.runCycle();

  expect(listPushSizes()).toEqual([40, 40, 40, 40]);
});

describe('sync rule 7: a row that the server rejects', () => {
  let rejectedId: string;

  beforeEach(async () => {
    rejectedId = (await client.addTask({ description: 'Rejected' })).id;
    await client.addTask({ description: 'Accepted' });
    // The app cannot store an invalid row, so one is made invalid in transit.
    client.interceptPush = (_send, request) => {
      const tasks = request.tasks.map((row) =>
        !row.deleted && row.description === 'Rejected' ? { ...row, dueDate: '2027-02-30' } : row,
      );
      return createAxiosApiClient(server.url).pushChanges({ ...request, tasks }, account);
    };
    await client.syncList();
  });

  test('does not block the others', async () => {
    expect((await account.pullAll()).tasks).toMatchObject([{ description: 'Accepted' }]);
  });

  test('stays on the device and is reported', () => {
    expect(client.tasks).toHaveLength(2);
    expect(client.engine.listRejections()).toMatchObject([{ row: { id: rejectedId } }]);
  });

  test('is not sent again by the next cycle', async () => {
    client.pushes.length = 0;

    await client.syncList();

    expect(client.pushes).toEqual([]);
  });

  test('is sent again after an edit', async () => {
    await client.taskActions.updateTasks([rejectedId], { description: 'Corrected' });

    await client.syncList();

    expect((await account.pullAll()).tasks).toHaveLength(2);
    expect(client.engine.listRejections()).toEqual([]);
  });
});
