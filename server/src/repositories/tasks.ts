import type { Task, TaskRow } from '@tickover/domain';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import { parseRows, type RowJson, selectRowJson, serializeRows } from './row-json';

/**
 * Looks up each ID separately. With `id = any(...)`, PostgreSQL reads all of an account's tasks when
 * its statistics say that the account has few.
 */
export async function findTaskRows(
  database: Database,
  ownerId: string,
  taskIds: string[],
): Promise<TaskRow[]> {
  const { rows } = await sql<RowJson>`
    select row_json from unnest(${taskIds}::uuid[]) as task_id, lateral (
      select row_json from tasks where owner_id = ${ownerId} and id = task_id limit 1
    ) as task
  `.execute(database);
  return parseRows(rows);
}

export async function findTasksInGroups(
  database: Database,
  ownerId: string,
  groupIds: string[],
): Promise<Task[]> {
  const query = selectRowJson(database, 'tasks', ownerId);
  return parseRows(await query.where(sql<boolean>`group_id = any(${groupIds})`).execute());
}

export async function countLiveTaskBytes(database: Database, ownerId: string): Promise<number> {
  const { byteCount } = await database
    .selectFrom('tasks')
    .select(sql<number>`coalesce(sum(octet_length(row_json)), 0)`.as('byteCount'))
    .where('owner_id', '=', ownerId)
    .where('deleted', '=', false)
    .executeTakeFirstOrThrow();
  return byteCount;
}

export async function findLiveTasks(database: Database, ownerId: string): Promise<Task[]> {
  const query = selectRowJson(database, 'tasks', ownerId);
  return parseRows(await query.where('deleted', '=', false).execute());
}

/** Gives `rows` consecutive revisions from `firstRevision`. */
export async function upsertTaskRows(
  transaction: Database,
  ownerId: string,
  rows: TaskRow[],
  firstRevision: number,
): Promise<void> {
  await sql`
    insert into tasks (owner_id, id, deleted, group_id, incomplete_due_date, row_json, revision)
    select ${ownerId}, id, deleted, group_id, due_date, row_json, ${firstRevision} + ordinality - 1
    from unnest(
      ${rows.map((row) => row.id)}::uuid[],
      ${rows.map((row) => row.deleted)}::boolean[],
      ${rows.map((row) => (row.deleted ? null : row.groupId))}::text[],
      ${rows.map((row) => (row.deleted || row.done ? null : row.dueDate))}::date[],
      ${serializeRows(rows, ownerId)}
    ) with ordinality as changed (id, deleted, group_id, due_date, row_json)
    on conflict (owner_id, id) do update set
      deleted = excluded.deleted,
      group_id = excluded.group_id,
      incomplete_due_date = excluded.incomplete_due_date,
      row_json = excluded.row_json,
      revision = excluded.revision
  `.execute(transaction);
}
