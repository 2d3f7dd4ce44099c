// The changes that syncing makes to one stored record. Each returns null for no change.

import { clampStamps, getLatestStamp, type StampedRow } from '@tickover/domain';

import type { StoredRecord } from '../repository/stored-list';

type RowMerger<Row> = (current: Row, incoming: Row) => Row;

/** True when neither row adds a value or a stamp to the other. */
function areRowsEqual<Row>(left: Row, right: Row, mergeRows: RowMerger<Row>): boolean {
  return left === right || (mergeRows(left, right) === left && mergeRows(right, left) === right);
}

/** A record leaves the queue only if it still equals `serverRow`, which the server now holds. */
export function acknowledgeRecord<Row>(
  record: StoredRecord<Row> | null | undefined,
  serverRow: Row,
  mergeRows: RowMerger<Row>,
): StoredRecord<Row> | null {
  return record?.isPending && areRowsEqual(record.row, serverRow, mergeRows)
    ? { row: record.row, isPending: false }
    : null;
}

/** `pulledRow` replaces a synced record and is merged with a pending one. */
export function mergePulledRow<Row extends StampedRow>(
  record: StoredRecord<Row> | null | undefined,
  pulledRow: Row,
  { mergeRows, maxStamp }: { mergeRows: RowMerger<Row>; maxStamp: number },
): StoredRecord<Row> | null {
  // Keeping the row object means that the echo of a push rerenders nothing.
  if (record && areRowsEqual(record.row, pulledRow, mergeRows)) {
    return acknowledgeRecord(record, record.row, mergeRows);
  }
  if (!record?.isPending) return { row: pulledRow, isPending: false };

  // The server's clock has been set back. It lowers such stamps when it merges the pending row.
  if (getLatestStamp(pulledRow) > maxStamp) return null;

  // Clamping comes first so that this merge has the same result as the server's.
  const row = mergeRows(pulledRow, clampStamps(record.row, maxStamp));
  return row === record.row ? null : { row, isPending: row !== pulledRow };
}

export function clampPendingRow<Row extends StampedRow>(
  row: Row,
  maxStamp: number,
): StoredRecord<Row> | null {
  const clampedRow = clampStamps(row, maxStamp);
  return clampedRow === row ? null : { row: clampedRow, isPending: true };
}
