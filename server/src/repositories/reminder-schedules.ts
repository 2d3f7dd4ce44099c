import type { ProfileSettings } from '@tickover/domain';
import { sql } from 'kysely';

import { createToken } from '../auth/secrets';
import type { Database } from '../database/database';
import { MINUTE_MS } from '../durations';

/** Longer than an SMTP attempt. If its holder is killed, another instance continues after it. */
const LEASE_MS = 3 * MINUTE_MS;

export interface ReminderClaim {
  ownerId: string;
  email: string;
  settings: ProfileSettings;
  unsubscribeToken: string;
  failureCount: number;
  settingsVersion: number;
  leaseExpiresAt: Date;
}

export async function insertReminderSchedule(
  database: Database,
  ownerId: string,
  nextRunAt: number,
): Promise<void> {
  await database
    .insertInto('reminder_schedules')
    .values({
      owner_id: ownerId,
      unsubscribe_token: createToken(),
      next_run_at: new Date(nextRunAt),
    })
    .execute();
}

/** Applies a change of the reminder settings. A null `nextRunAt` stops the reminders. */
export async function resetReminderSchedule(
  database: Database,
  ownerId: string,
  nextRunAt: Date | null,
): Promise<void> {
  await database
    .updateTable('reminder_schedules')
    .set({ next_run_at: nextRunAt, settings_version: sql`settings_version + 1` })
    .where('owner_id', '=', ownerId)
    .execute();
}

/** Leases the schedule that has been due longest. No other caller gets it until the lease ends. */
export async function claimDueReminder(
  database: Database,
  now: number,
): Promise<ReminderClaim | undefined> {
  const { rows } = await sql<ReminderClaim>`
    update reminder_schedules set lease_expires_at = ${new Date(now + LEASE_MS)}
    from accounts
    where accounts.id = owner_id and owner_id = (
      select owner_id from reminder_schedules
      where next_run_at <= ${new Date(now)}
        and (lease_expires_at is null or lease_expires_at <= ${new Date(now)})
      order by next_run_at
      limit 1
      for update skip locked
    )
    returning owner_id as "ownerId", email, settings, unsubscribe_token as "unsubscribeToken",
      failure_count as "failureCount", settings_version as "settingsVersion",
      lease_expires_at as "leaseExpiresAt"
  `.execute(database);
  return rows[0];
}

/** Ends the lease. When the settings changed during it, their `next_run_at` is kept. */
export async function releaseReminderClaim(
  database: Database,
  claim: ReminderClaim,
  { nextRunAt, failureCount }: { nextRunAt: number; failureCount: number },
): Promise<void> {
  await database
    .updateTable('reminder_schedules')
    .set({
      lease_expires_at: null,
      failure_count: failureCount,
      next_run_at: sql`case when settings_version = ${claim.settingsVersion}
        then ${new Date(nextRunAt)} else next_run_at end`,
    })
    .where('owner_id', '=', claim.ownerId)
    .where('lease_expires_at', '=', claim.leaseExpiresAt)
    .execute();
}

export function findSubscriber(
  database: Database,
  unsubscribeToken: string,
): Promise<{ id: string; settings: ProfileSettings } | undefined> {
  return database
    .selectFrom('reminder_schedules')
    .innerJoin('accounts', 'accounts.id', 'owner_id')
    .select(['id', 'settings'])
    .where('unsubscribe_token', '=', unsubscribeToken)
    .executeTakeFirst();
}
