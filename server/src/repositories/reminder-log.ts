import type { CalendarDate } from '@tickover/domain';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import { DAY_MS } from '../durations';

const RETENTION_MS = 30 * DAY_MS;

export interface ReminderLogEntry {
  taskIds: string[];
  dueDate: CalendarDate;
  sentAt: Date;
}

export function findLatestReminder(
  database: Database,
  ownerId: string,
): Promise<Omit<ReminderLogEntry, 'taskIds'> | undefined> {
  return database
    .selectFrom('reminder_log')
    .select(['due_date as dueDate', 'sent_at as sentAt'])
    .where('owner_id', '=', ownerId)
    .orderBy('due_date', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Does nothing when it is repeated, or when the account has been deleted. */
export async function logReminder(
  database: Database,
  ownerId: string,
  { taskIds, dueDate, sentAt }: ReminderLogEntry,
): Promise<void> {
  await sql`
    insert into reminder_log (owner_id, due_date, task_id, sent_at)
    select id, ${dueDate}, unnest(${taskIds}::uuid[]), ${sentAt} from accounts where id = ${ownerId}
    on conflict do nothing
  `.execute(database);
}

export async function deleteOldReminderLog(database: Database, now: number): Promise<void> {
  const cutoff = new Date(now - RETENTION_MS);
  await database.deleteFrom('reminder_log').where('sent_at', '<', cutoff).execute();
}
