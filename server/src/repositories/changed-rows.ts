import { sql } from 'kysely';

import type { Database } from '../database/database';

const MAX_PAGE_ROW_COUNT = 2_000;
/** A page ends with the row that reaches this size. It loads in 15 s at 1 Mbit/s uncompressed. */
const MAX_PAGE_BYTES = 1_500_000;

export interface ChangedRow {
  isTask: boolean;
  revision: number;
  rowJson: string;
  /** The account's highest revision. */
  latestRevision: number;
}

/** Returns one page in revision order. It is one statement, so it reads from one snapshot. */
export async function findChangedRows(
  database: Database,
  ownerId: string,
  cursor: string,
): Promise<ChangedRow[]> {
  const selectChanges = (table: 'tasks' | 'groups'): unknown => sql`
    select ${sql.lit(table === 'tasks')} as is_task, revision, row_json from ${sql.table(table)}
    where owner_id = ${ownerId} and revision > ${cursor} and revision > 0
    order by revision limit ${MAX_PAGE_ROW_COUNT}`;

  const { rows } = await sql<ChangedRow>`
    select is_task as "isTask", revision, row_json as "rowJson",
      (select revision from accounts where id = ${ownerId}) as "latestRevision"
    from (
      select *, sum(octet_length(row_json)) over (order by revision rows unbounded preceding)
        - octet_length(row_json) as preceding_bytes
      from ((${selectChanges('tasks')}) union all (${selectChanges('groups')})) as changes
      order by revision limit ${MAX_PAGE_ROW_COUNT}
    ) as page
    where preceding_bytes < ${MAX_PAGE_BYTES}
    order by revision
  `.execute(database);
  return rows;
}
