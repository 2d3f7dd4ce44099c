// Tasks and groups are stored as the JSON text that a pull sends, so a pull parses nothing.

import type { GroupRow, TaskRow } from '@tickover/domain';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../database/database';
import type { Tables } from '../database/tables';

export type SyncedRow = TaskRow | GroupRow;

export interface RowJson {
  row_json: string;
}

export function selectRowJson(
  database: Database,
  table: 'tasks' | 'groups',
  ownerId: string,
): SelectQueryBuilder<Tables, 'tasks' | 'groups', RowJson> {
  return database.selectFrom(table).select('row_json').where('owner_id', '=', ownerId);
}

/** Does not validate: each row was validated before it was stored. */
export function parseRows<Row extends SyncedRow>(records: RowJson[]): Row[] {
  return records.map((record) => JSON.parse(record.row_json));
}

/**
 * Returns a `text[]` expression with the JSON of each row. JSON text has no raw newline, so one
 * delimited parameter avoids escaping every quote for an array literal.
 */
export function serializeRows(rows: SyncedRow[], ownerId: string): RawBuilder<string[]> {
  const lines = rows.map((row) => JSON.stringify(row.deleted ? row : { ...row, ownerId }));
  return sql`string_to_array(${lines.join('\n')}, chr(10))`;
}
