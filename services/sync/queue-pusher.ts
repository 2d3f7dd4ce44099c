import {
  getLatestStamp,
  MAX_PUSH_BYTES,
  mergeGroupRows,
  mergeProfiles,
  mergeTaskRows,
  type Profile,
} from '@tickover/domain';

import { type ApiError, hasErrorCode } from '../api/api-error';
import type { ListWrite, StoredList } from '../repository/stored-list';
import type { PullResult } from './pull-changes';
import {
  getBatchByteCount,
  getBatchRows,
  listQueueEntries,
  type QueueEntry,
  splitByByteCount,
} from './push-batches';
import { acknowledgeRecord, clampPendingRow } from './record-updates';
import type { SyncContext } from './sync-context';

// The margin is for the property names and the epoch around the rows.
const MAX_BATCH_BYTES = MAX_PUSH_BYTES - 1024;
// A request of this size fails because of the connection, so a smaller one would fail too.
const MIN_BATCH_BYTES = 256 * 1024;
const UNANSWERED_PUSHES_BEFORE_SPLIT = 2;

export type Rejection = QueueEntry & { reason: 'invalid' | 'limit' };

function buildClampWrite(storedList: StoredList, maxStamp: number): ListWrite {
  const { tasks, groups, profile } = getBatchRows(listQueueEntries(storedList));
  return {
    tasks: tasks.flatMap((row) => clampPendingRow(row, maxStamp) ?? []),
    groups: groups.flatMap((row) => clampPendingRow(row, maxStamp) ?? []),
    profile: (profile && clampPendingRow(profile, maxStamp)) ?? undefined,
  };
}

function buildAcknowledgementWrite(storedList: StoredList, batch: QueueEntry[]): ListWrite {
  const { tasks, groups, profile } = getBatchRows(batch);
  return {
    tasks: tasks.flatMap(
      (row) => acknowledgeRecord(storedList.tasks.get(row.id), row, mergeTaskRows) ?? [],
    ),
    groups: groups.flatMap(
      (row) => acknowledgeRecord(storedList.groups.get(row.id), row, mergeGroupRows) ?? [],
    ),
    profile:
      (profile && acknowledgeRecord<Profile>(storedList.profile, profile, mergeProfiles)) ??
      undefined,
  };
}

/** Sends the queue in one request, and in several only when one cannot get through. */
export class QueuePusher {
  /** By row object, so a rejected row is sent again as soon as it changes. */
  private rejectionsByRow = new Map<QueueEntry['row'], Rejection>();
  private maxBatchBytes = MAX_BATCH_BYTES;
  private unansweredPushCount = 0;

  constructor(private readonly context: SyncContext) {}

  listRejections(): Rejection[] {
    if (this.rejectionsByRow.size === 0) return [];
    return listQueueEntries(this.context.repository.storedList).flatMap(
      ({ row }) => this.rejectionsByRow.get(row) ?? [],
    );
  }

  clearRejections(): void {
    this.rejectionsByRow = new Map();
  }

  /** Returns the entries that were queued. Changes made meanwhile wait for the next cycle. */
  async pushQueue({ epoch, maxStamp }: PullResult): Promise<QueueEntry[]> {
    const { repository } = this.context;
    await repository.write((storedList) => buildClampWrite(storedList, maxStamp));
    const entries = listQueueEntries(repository.storedList).filter(
      ({ row }) => !this.rejectionsByRow.has(row) && getLatestStamp(row) <= maxStamp,
    );
    for (const batch of splitByByteCount(entries, this.maxBatchBytes)) {
      await this.pushBatch(batch, epoch);
    }
    this.maxBatchBytes = MAX_BATCH_BYTES;
    return entries;
  }

  private async pushBatch(batch: QueueEntry[], epoch: string): Promise<void> {
    const { repository, apiClient, requestContext } = this.context;
    try {
      await apiClient.pushChanges({ ...getBatchRows(batch), epoch }, requestContext);
    } catch (error) {
      if (hasErrorCode(error, 'timeout', 'network')) this.recordUnansweredPush(batch);
      if (
        !hasErrorCode(
          error,
          'invalid_rows',
          'invalid_request',
          'limit_exceeded',
          'payload_too_large',
        )
      ) {
        throw error;
      }
      for (const part of this.isolateRejectedRows(batch, error)) await this.pushBatch(part, epoch);
      return;
    }
    this.unansweredPushCount = 0;
    await repository.write((storedList) => buildAcknowledgementWrite(storedList, batch));
  }

  /** Returns the batches to send instead: the rows that `error` does not name, or both halves. */
  private isolateRejectedRows(batch: QueueEntry[], error: ApiError): QueueEntry[][] {
    const invalidIds = new Set(error.invalidIds);
    const isRejected = (entry: QueueEntry): boolean =>
      batch.length === 1 || (entry.kind !== 'profile' && invalidIds.has(entry.row.id));
    if (!batch.some(isRejected)) {
      const middleIndex = Math.ceil(batch.length / 2);
      return [batch.slice(0, middleIndex), batch.slice(middleIndex)];
    }

    const reason = error.code === 'limit_exceeded' ? 'limit' : 'invalid';
    for (const entry of batch.filter(isRejected)) {
      this.rejectionsByRow.set(entry.row, { ...entry, reason });
    }
    const otherEntries = batch.filter((entry) => !isRejected(entry));
    return otherEntries.length > 0 ? [otherEntries] : [];
  }

  /** A body too large for the uplink would time out for ever, so repeated failures halve it. */
  private recordUnansweredPush(batch: QueueEntry[]): void {
    this.unansweredPushCount += 1;
    if (this.unansweredPushCount < UNANSWERED_PUSHES_BEFORE_SPLIT) return;
    this.maxBatchBytes = Math.max(MIN_BATCH_BYTES, getBatchByteCount(batch) / 2);
  }
}
