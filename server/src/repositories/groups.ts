import type { Group, GroupRow } from '@tickover/domain';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import { parseRows, selectRowJson, serializeRows } from './row-json';

/** Maps the ID of each group that was merged into another to the ID of that other group. */
export type GroupRedirects = ReadonlyMap<string, string>;

export async function findGroupRows(
  database: Database,
  ownerId: string,
  groupIds: string[],
): Promise<GroupRow[]> {
  const query = selectRowJson(database, 'groups', ownerId);
  return parseRows(await query.where(sql<boolean>`id = any(${groupIds})`).execute());
}

export async function findLiveGroups(database: Database, ownerId: string): Promise<Group[]> {
  const query = selectRowJson(database, 'groups', ownerId);
  return parseRows(await query.where('deleted', '=', false).execute());
}

export async function findGroupRedirects(
  database: Database,
  ownerId: string,
): Promise<GroupRedirects> {
  const rows = await database
    .selectFrom('groups')
    .select(['id', 'merged_into'])
    .where('owner_id', '=', ownerId)
    .where('merged_into', 'is not', null)
    .$narrowType<{ merged_into: string }>()
    .execute();
  return new Map(rows.map((row) => [row.id, row.merged_into]));
}

/** Gives `rows` consecutive revisions from `firstRevision`. */
export async function upsertGroupRows(
  transaction: Database,
  ownerId: string,
  rows: GroupRow[],
  firstRevision: number,
): Promise<void> {
  await sql`
    insert into groups (owner_id, id, deleted, merged_into, row_json, revision)
    select ${ownerId}, id, deleted, merged_into, row_json, ${firstRevision} + ordinality - 1
    from unnest(
      ${rows.map((row) => row.id)}::text[],
      ${rows.map((row) => row.deleted)}::boolean[],
      ${rows.map((row) => (row.deleted ? row.mergedInto : null))}::text[],
      ${serializeRows(rows, ownerId)}
    ) with ordinality as changed (id, deleted, merged_into, row_json)
    on conflict (owner_id, id) do update set
      deleted = excluded.deleted,
      merged_into = excluded.merged_into,
      row_json = excluded.row_json,
      revision = excluded.revision
  `.execute(transaction);
}
