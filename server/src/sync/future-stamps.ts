import { clampStamps, getLatestStamp, MAX_STAMP_LEAD_MS, type StampedRow } from '@tickover/domain';

export function hasFutureStamp(row: StampedRow, now: number): boolean {
  return getLatestStamp(row) > now + MAX_STAMP_LEAD_MS;
}

/**
 * A stored stamp is in the future when the server's clock has been set back. No acceptable push
 * could win against it, so it is lowered to `now` before a merge.
 */
export function repairFutureStamps<Row extends StampedRow>(storedRow: Row, now: number): Row {
  return hasFutureStamp(storedRow, now) ? clampStamps(storedRow, now) : storedRow;
}
