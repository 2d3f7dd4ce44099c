import fc from 'fast-check';

import { signUpAccount } from '@/test/server/test-account';
import { startTestServer, type TestServer } from '@/test/server/test-server';
import { backUpAccount } from '@/test/sync/account-backup';
import { assertConverged } from '@/test/sync/assert-converged';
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

      await assertConverged(account, clients, simulation);
    });

    await fc.assert(property, { numRuns: HISTORY_COUNT });
  },
  HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS,
);
