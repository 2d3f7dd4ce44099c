import { Client, type Pool } from 'pg';

import { waitUntil } from '../faults/wait-until';
import type { TestAccount } from '../server/test-account';
import type { ReminderAudit } from './reminder-audit';
import { type Backend, type ServerInstance, startServerInstance } from './server-instance';
import type { ShutdownMode, TemporaryCluster } from './temporary-cluster';

interface FaultTargets {
  cluster: TemporaryCluster;
  pool: Pool;
  backend: Backend;
  /** A killed instance is replaced in this array. */
  instances: ServerInstance[];
  audit: ReminderAudit;
}

/** A restart ends this process's own connections too. */
export function ignoreDisconnection(): void {}

/** Injects each fault while a push is in its transaction and the reminders of `batch` are due. */
export class FaultInjector {
  constructor(private readonly targets: FaultTargets) {}

  /** Kills the instance that sends the first email, then starts another, as a supervisor would. */
  async killServer(batch: TestAccount[]): Promise<void> {
    const { audit, backend, instances } = this.targets;
    const senderName = await audit.triggerBatch(batch);
    const index = instances.findIndex(({ name }) => name === senderName);
    const { name, url, stop } = instances[index];

    const lockHolder = await this.blockPush(name);
    await stop('SIGKILL');
    await lockHolder.end();
    instances[index] = await startServerInstance(backend, new URL(url).port);
    await audit.recordKill(name);
  }

  /** The restart also falls between an SMTP reply and its log write. It ends the table locks. */
  async restartDatabase(batch: TestAccount[], mode: ShutdownMode): Promise<void> {
    const { audit, cluster, instances } = this.targets;
    await this.lockTable('reminder_log');
    await audit.triggerBatch(batch);
    await this.blockPush(instances[0].name);
    await cluster.restart(mode);
  }

  /** Blocks writes to `tableName`, but not reads, until the returned connection ends. */
  private async lockTable(tableName: string): Promise<Client> {
    const lockHolder = new Client(this.targets.cluster.url).on('error', ignoreDisconnection);
    await lockHolder.connect();
    await lockHolder.query(`begin; lock table ${tableName} in exclusive mode`);
    return lockHolder;
  }

  /** Resolves to the lock's connection once the instance has a push waiting to write its tasks. */
  private async blockPush(instanceName: string): Promise<Client> {
    const lockHolder = await this.lockTable('tasks');
    await waitUntil(`${instanceName} is in a push`, async () => {
      const { rowCount } = await this.targets.pool.query(
        `select from pg_stat_activity where application_name = $1
          and wait_event_type = 'Lock' and query like '%insert into tasks%'`,
        [instanceName],
      );
      return rowCount !== 0;
    });
    return lockHolder;
  }
}
