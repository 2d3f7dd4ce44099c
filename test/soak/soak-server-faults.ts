import assert from 'node:assert/strict';

import { Pool } from 'pg';

import { formatCount, printTable } from '@/bench/support/report';

import { DeviceFleet } from '../faults/device-fleet';
import { waitUntil } from '../faults/wait-until';
import { startSmtpListener } from '../server/smtp-listener';
import { FaultInjector, ignoreDisconnection } from './fault-injector';
import { ReminderAudit } from './reminder-audit';
import { startServerInstance } from './server-instance';
import { startTemporaryCluster } from './temporary-cluster';

const DEVICE_COUNT = 200;
const PAUSE_MS = 2_000;
/** A SIGKILL of a server, or the shutdown mode of a PostgreSQL restart. */
const FAULTS = ['kill', 'fast', 'kill', 'immediate'] as const;

async function waitForPushes({ counts }: DeviceFleet): Promise<void> {
  const targetCount = counts.acknowledgedPushes + 2 * DEVICE_COUNT;
  await waitUntil('pushes are acknowledged', () => counts.acknowledgedPushes >= targetCount);
}

/** Kills servers and restarts PostgreSQL while devices sync and reminders are being sent. */
export async function soakServerFaults(seed: number): Promise<void> {
  const cluster = await startTemporaryCluster();
  const smtp = await startSmtpListener();
  const backend = { databaseUrl: cluster.url, smtpUrl: smtp.url };
  const pool = new Pool({ connectionString: cluster.url }).on('error', ignoreDisconnection);
  const instances = await Promise.all([startServerInstance(backend), startServerInstance(backend)]);
  const serverUrls = instances.map(({ url }) => url);

  const audit = new ReminderAudit(smtp, pool);
  const batches = await Promise.all(FAULTS.map(() => audit.signUpBatch(serverUrls[0])));
  const fleet = await DeviceFleet.signUp({
    serverUrls,
    deviceCount: DEVICE_COUNT,
    seed,
    pauseMs: PAUSE_MS,
  });
  const controller = new AbortController();
  const devices = fleet.runDevices(controller.signal);
  await waitForPushes(fleet);

  const injector = new FaultInjector({ cluster, pool, backend, instances, audit });
  for (const [index, fault] of FAULTS.entries()) {
    const { failedPushes } = fleet.counts;
    if (fault === 'kill') await injector.killServer(batches[index]);
    else await injector.restartDatabase(batches[index], fault);
    await waitForPushes(fleet);
    const failedCount = fleet.counts.failedPushes - failedPushes;
    assert.ok(failedCount > 0, `fault "${fault}" interrupted no push`);
    console.log(`Recovered from fault "${fault}", which failed ${failedCount} pushes`);
  }
  controller.abort();
  await devices;

  await fleet.assertConverged();
  console.log('All devices converged. Waiting for the leases of the killed processes to end.');
  const { accountCount, duplicateCount } = await audit.assertSentOnce();

  const counts = {
    Devices: DEVICE_COUNT,
    Steps: fleet.counts.steps,
    'Acknowledged pushes': fleet.counts.acknowledgedPushes,
    'Failed pushes': fleet.counts.failedPushes,
    'Failed cycles': fleet.counts.failedCycles,
    'Accounts with a reminder': accountCount,
    'Reminders repeated after a kill before the log write': duplicateCount,
  };
  printTable(
    'Server faults',
    ['Subject', 'Count'],
    Object.entries(counts).map(([subject, count]) => [subject, formatCount(count)]),
  );
  await Promise.all(instances.map((instance) => instance.stop()));
  await Promise.all([pool.end(), smtp.close()]);
}
