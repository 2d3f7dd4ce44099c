import { splitIntoBatches } from '@tickover/domain';

import { ApiError } from '../http/api-error';
import type { SyncedRow } from '../repositories/row-json';
import { BATCH_SIZE } from './batch-size';
import { repairFutureStamps } from './future-stamps';

export interface RowChange<Row extends SyncedRow> {
  row: Row;
  wasLive: boolean;
}

/**
 * Returns the merge result of each pushed row that differs from the stored row. A pushed row that
 * loses is included: the new revision is what sends the stored row back to the pushing client.
 */
export async function mergePushedRows<Row extends SyncedRow>(
  pushedRows: Row[],
  findStoredRows: (ids: string[]) => Promise<Row[]>,
  mergeRows: (current: Row | undefined, incoming: Row) => Row,
  now: number,
): Promise<RowChange<Row>[]> {
  const changes: RowChange<Row>[] = [];
  for (const batch of splitIntoBatches(pushedRows, BATCH_SIZE)) {
    const storedRows = await findStoredRows(batch.map((row) => row.id));
    const storedRowsById = new Map(storedRows.map((row) => [row.id, repairFutureStamps(row, now)]));

    for (const pushedRow of batch) {
      const storedRow = storedRowsById.get(pushedRow.id);
      const row = mergeRows(storedRow, pushedRow);
      const isRepeat = row === storedRow && mergeRows(pushedRow, storedRow) === pushedRow;
      if (!isRepeat) changes.push({ row, wasLive: storedRow?.deleted === false });
    }
  }
  return changes;
}

/**
 * Returns the live row count after `changes`. Above `maxCount` it throws `limit_exceeded` with the
 * IDs of the new rows that do not fit, so a push without those rows succeeds.
 */
export function countLiveRows(
  changes: RowChange<SyncedRow>[],
  limit: { fieldName: string; storedCount: number; maxCount: number },
): number {
  const additions = changes.filter(({ row, wasLive }) => !row.deleted && !wasLive);
  const deletions = changes.filter(({ row, wasLive }) => row.deleted && wasLive);
  const liveCount = limit.storedCount + additions.length - deletions.length;
  if (liveCount <= limit.maxCount) return liveCount;

  const invalidIds = additions.slice(limit.maxCount - liveCount).map(({ row }) => row.id);
  const message = `${limit.fieldName}: an account has at most ${limit.maxCount} live rows`;
  throw new ApiError('limit_exceeded', message, { invalidIds });
}
