import type { GroupRow, Profile, PushRequest, TaskRow } from '@tickover/domain';
import { strToU8 } from 'fflate';

import type { StoredList } from '../repository/stored-list';

export type QueueEntry =
  | { kind: 'task'; row: TaskRow }
  | { kind: 'group'; row: GroupRow }
  | { kind: 'profile'; row: Profile };

/**
 * In the order that suits a queue sent in several requests: groups before the tasks that refer to
 * them, and tombstones before the new tasks that they make room for.
 */
export function listQueueEntries(storedList: StoredList): QueueEntry[] {
  const { pendingTasks, pendingGroups, profile } = storedList;
  const tasks = [...pendingTasks.values()].sort(
    (left, right) => Number(right.deleted) - Number(left.deleted),
  );
  return [
    ...(profile?.isPending ? [{ kind: 'profile', row: profile.row } as const] : []),
    ...[...pendingGroups.values()].map((row) => ({ kind: 'group', row }) as const),
    ...tasks.map((row) => ({ kind: 'task', row }) as const),
  ];
}

/** Includes the separating comma. */
function getByteCount({ row }: QueueEntry): number {
  return strToU8(JSON.stringify(row)).length + 1;
}

export function getBatchByteCount(batch: QueueEntry[]): number {
  return batch.reduce((byteCount, entry) => byteCount + getByteCount(entry), 0);
}

/** An entry that is larger than `maxByteCount` gets a batch of its own. */
export function splitByByteCount(entries: QueueEntry[], maxByteCount: number): QueueEntry[][] {
  const batches: QueueEntry[][] = [];
  let freeByteCount = 0;
  for (const entry of entries) {
    const byteCount = getByteCount(entry);
    if (byteCount > freeByteCount) {
      batches.push([]);
      freeByteCount = maxByteCount;
    }
    batches[batches.length - 1].push(entry);
    freeByteCount -= byteCount;
  }
  return batches;
}

export function getBatchRows(
  batch: QueueEntry[],
): Pick<PushRequest, 'tasks' | 'groups'> & { profile?: Profile } {
  return {
    tasks: batch.filter((entry) => entry.kind === 'task').map(({ row }) => row),
    groups: batch.filter((entry) => entry.kind === 'group').map(({ row }) => row),
    profile: batch.find((entry) => entry.kind === 'profile')?.row,
  };
}
