import {
  getFieldStamps,
  getSuccessorId,
  ListSnapshot,
  normalizeGroupName,
  TASK_MERGE_UNITS,
} from '@tickover/domain';
import fc from 'fast-check';

import { signUpAccount } from '@/test/server/test-account';
import { startTestServer, type TestServer } from '@/test/server/test-server';
import { backUpAccount } from '@/test/sync/account-backup';
import { stepArbitrary, SyncSimulation } from '@/test/sync/sync-simulation';
import { syncClients, SyncTestClient, YEAR_MS } from '@/test/sync/sync-test-client';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 25);
const TIMEOUT_PER_HISTORY_MS = 5000;

let server: TestServer;
let now = Date.now();
const getNow = (): number => (now += 10);

beforeAll(async () => {
  server = await startTestServer({ getNow });
});
afterAll(() => server.close());

/** Omits `ownerId`, which only the server sets, and expands stamps that a row leaves implicit. */
function describeList({ tasks, groups }: ListSnapshot): unknown {
  return {
    tasks: tasks.map((task) => ({
      ...task,
      ownerId: null,
      fieldUpdatedAt: getFieldStamps(task, TASK_MERGE_UNITS),
    })),
    groups: groups.map(({ id, name, colorIndex }) => ({ id, name, colorIndex })),
  };
}

test(
  'three clients converge and lose no edit through faults, restarts, restores and wrong clocks',
  async () => {
    const historyArbitrary = fc.array(stepArbitrary, { minLength: 40, maxLength: 80 });
    const property = fc.asyncProperty(historyArbitrary, async (steps) => {
      // A new rate limit window, so that any number of histories can sign up.
      now += 60 * 60 * 1000;
      const account = await signUpAccount(server.url);
      const clients: SyncTestClient[] = [];
      for (const clockErrorMs of [0, YEAR_MS, -YEAR_MS]) {
        const client = await SyncTestClient.start({ serverUrl: server.url, account, getNow });
        clients.push(Object.assign(client, { clockErrorMs }));
      }
      const simulation = new SyncSimulation(clients, () =>
        backUpAccount(server.database, account.profile.userId),
      );

      for (const step of steps) await simulation.runStep(step);
      await syncClients(clients);

      const serverList = ListSnapshot.EMPTY.applyChanges(await account.pullAll());
      for (const client of clients) {
        await client.restart();
        expect(client.pendingCount).toBe(0);
        expect(describeList(client.listStore.getState().snapshot)).toEqual(
          describeList(serverList),
        );
      }
      const isKept = (taskId: string): boolean => !simulation.deletedIds.has(taskId);
      for (const [taskId, fields] of simulation.expectedFields) {
        if (isKept(taskId)) expect(serverList.getTask(taskId)).toMatchObject(fields);
      }
      const successorIds = serverList.tasks
        .filter((task) => task.done && task.recurrence !== 'none')
        .map((task) => getSuccessorId(task.id));
      expect(successorIds.filter((id) => isKept(id) && !serverList.getTask(id))).toEqual([]);
      const groupNames = serverList.groups.map(({ name }) => normalizeGroupName(name));
      expect(groupNames).toEqual([...new Set(groupNames)]);
    });

    await fc.assert(property, { numRuns: HISTORY_COUNT });
  },
  HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS,
);
