import { sql } from 'kysely';

import { DeviceFleet } from '@/test/faults/device-fleet';
import { waitUntil } from '@/test/faults/wait-until';
import { startTestServer, type TestInstance, type TestServer } from '@/test/server/test-server';

const DEVICE_COUNT = 6;
const FAULT_COUNT = 3;

let server: TestServer;
let secondInstance: TestInstance;

beforeAll(async () => {
  server = await startTestServer();
  secondInstance = await server.startInstance();
});
afterAll(async () => {
  await secondInstance?.close();
  await server?.close();
});

/** Repeats `injectFault` until it fails a push, then waits for new pushes to succeed. */
async function interruptPush({ counts }: DeviceFleet, injectFault: () => unknown): Promise<void> {
  const { failedPushes } = counts;
  await waitUntil('a push fails', async () => {
    await injectFault();
    return counts.failedPushes > failedPushes;
  });
  const { acknowledgedPushes } = counts;
  await waitUntil(
    'pushes succeed again',
    () => counts.acknowledgedPushes > acknowledgedPushes + DEVICE_COUNT,
  );
}

/** Selects the connections to this test's database that are between two statements of a push. */
const openPushes = sql`
  pg_stat_activity
  where datname = current_database() and state = 'idle in transaction' and backend_xid is not null`;

async function closeHttpConnections(): Promise<void> {
  const { rows } = await sql`select pid from ${openPushes}`.execute(server.database);
  if (rows.length > 0) secondInstance.app.server.closeAllConnections();
}

async function closeDatabaseConnections(): Promise<void> {
  await sql`select pg_terminate_backend(pid) from ${openPushes}`.execute(server.database);
}

test.each([
  ['HTTP', closeHttpConnections],
  ['database', closeDatabaseConnections],
])(
  'devices converge and lose no edit when %s connections close mid-push',
  async (_, injectFault) => {
    const fleet = await DeviceFleet.signUp({
      serverUrls: [server.url, secondInstance.url],
      deviceCount: DEVICE_COUNT,
      seed: 1,
      pauseMs: 10,
    });
    const controller = new AbortController();
    const devices = fleet.runDevices(controller.signal);

    try {
      for (let index = 0; index < FAULT_COUNT; index += 1) await interruptPush(fleet, injectFault);
    } finally {
      controller.abort();
      await devices;
    }

    await expect(fleet.assertConverged()).resolves.toBeUndefined();
  },
);
