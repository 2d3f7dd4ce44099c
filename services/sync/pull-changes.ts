import {
  INITIAL_CURSOR,
  MAX_STAMP_LEAD_MS,
  mergeGroupRows,
  mergeProfiles,
  mergeTaskRows,
  type Profile,
  type PullResponse,
} from '@tickover/domain';

import type { ListWrite, StoredList, StoredRecord, SyncState } from '../repository/stored-list';
import { mergePulledRow } from './record-updates';
import type { SyncContext } from './sync-context';

// Network latency varies the measured offset; a smaller difference is not worth a write.
const OFFSET_TOLERANCE_MS = 500;

export interface PullResult {
  epoch: string;
  /** The highest stamp that the server is known to accept. */
  maxStamp: number;
}

function getMaxStamp(page: PullResponse): number {
  return Date.parse(page.serverTime) + MAX_STAMP_LEAD_MS;
}

function markPending<Row>({ row }: StoredRecord<Row>): StoredRecord<Row> {
  return { row, isPending: true };
}

/** A restored database may lack rows that it had acknowledged, so every row is queued again. */
function buildEpochWrite(storedList: StoredList, epoch: string): ListWrite {
  return {
    tasks: [...storedList.tasks.values()].map(markPending),
    groups: [...storedList.groups.values()].map(markPending),
    profile: storedList.profile ? markPending(storedList.profile) : undefined,
    syncState: { ...storedList.syncState, epoch, cursor: INITIAL_CURSOR },
  };
}

function buildRowsWrite({ tasks, groups, profile }: StoredList, page: PullResponse): ListWrite {
  const maxStamp = getMaxStamp(page);
  return {
    tasks: page.tasks.flatMap(
      (row) => mergePulledRow(tasks.get(row.id), row, { mergeRows: mergeTaskRows, maxStamp }) ?? [],
    ),
    groups: page.groups.flatMap(
      (row) =>
        mergePulledRow(groups.get(row.id), row, { mergeRows: mergeGroupRows, maxStamp }) ?? [],
    ),
    profile:
      mergePulledRow<Profile>(profile, page.profile, { mergeRows: mergeProfiles, maxStamp }) ??
      undefined,
  };
}

/** Returns undefined when the page changes nothing in `syncState`. */
function advanceSyncState(
  syncState: SyncState,
  page: PullResponse,
  { serverOffsetMs, unreadableKeys }: { serverOffsetMs: number; unreadableKeys: string[] },
): SyncState | undefined {
  const hasDrifted = Math.abs(serverOffsetMs - syncState.serverOffsetMs) > OFFSET_TOLERANCE_MS;
  const nextState: SyncState = {
    ...syncState,
    cursor: page.cursor,
    ...(hasDrifted && { serverOffsetMs }),
    ...(!page.hasMore && { isDownloaded: true, knownUnreadableKeys: unreadableKeys }),
  };
  return JSON.stringify(nextState) === JSON.stringify(syncState) ? undefined : nextState;
}

/** A row that has become unreadable is recovered by downloading the whole list once. */
function getStartCursor({ syncState, unreadableKeys }: StoredList): string {
  const knownKeys = new Set(syncState.knownUnreadableKeys);
  return [...unreadableKeys].every((key) => knownKeys.has(key)) ? syncState.cursor : INITIAL_CURSOR;
}

/** Stores each page, with its cursor, in one write. */
export async function pullChanges(context: SyncContext): Promise<PullResult> {
  const { repository, apiClient, clock, requestContext } = context;
  const unreadableKeys = [...repository.storedList.unreadableKeys];
  let cursor = getStartCursor(repository.storedList);

  for (;;) {
    const page = await apiClient.pullChanges(cursor, requestContext);
    const serverOffsetMs = Date.parse(page.serverTime) - clock.getNow();

    // Checked before any row is stored: a restored row must not replace a newer local one.
    if (page.epoch !== repository.storedList.syncState.epoch) {
      await repository.write((storedList) => buildEpochWrite(storedList, page.epoch));
      if (cursor !== INITIAL_CURSOR) {
        cursor = INITIAL_CURSOR;
        continue;
      }
    }

    await repository.write((storedList) => ({
      ...buildRowsWrite(storedList, page),
      syncState: advanceSyncState(storedList.syncState, page, { serverOffsetMs, unreadableKeys }),
    }));
    if (!page.hasMore) return { epoch: page.epoch, maxStamp: getMaxStamp(page) };
    cursor = page.cursor;
  }
}
