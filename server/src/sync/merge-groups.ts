import {
  formatStamp,
  getGroupCreatedAt,
  getNextStamp,
  type Group,
  type GroupRow,
  type GroupTombstone,
  MAX_GROUP_COUNT,
  mergeGroupRows,
  normalizeGroupName,
} from '@tickover/domain';

import type { Database } from '../database/database';
import { findGroupRows, findLiveGroups } from '../repositories/groups';
import { countLiveRows, mergePushedRows } from './merge-pushed-rows';

function isOlderGroup(group: Group, other: Group): boolean {
  const [createdAt, otherCreatedAt] = [getGroupCreatedAt(group), getGroupCreatedAt(other)];
  return createdAt === otherCreatedAt ? group.id < other.id : createdAt < otherCreatedAt;
}

/** Returns a tombstone for each group that has the name of an older one. */
function createDuplicateTombstones(groups: Group[]): GroupTombstone[] {
  const oldestByName = new Map<string, Group>();
  for (const group of groups) {
    const name = normalizeGroupName(group.name);
    const oldest = oldestByName.get(name);
    if (!oldest || isOlderGroup(group, oldest)) oldestByName.set(name, group);
  }

  return groups.flatMap((group) => {
    const mergedInto = oldestByName.get(normalizeGroupName(group.name))?.id;
    if (mergedInto === group.id) return [];
    // The lowest stamp that wins, so that a rename which is still queued on a device is not lost.
    const updatedAt = formatStamp(getNextStamp(0, group));
    return { id: group.id, deleted: true, updatedAt, mergedInto };
  });
}

/** Returns the group rows to store. Afterwards no two live groups have the same name. */
export async function mergeGroups(
  transaction: Database,
  ownerId: string,
  pushedRows: GroupRow[],
  now: number,
): Promise<GroupRow[]> {
  const changes = await mergePushedRows(
    pushedRows,
    (ids) => findGroupRows(transaction, ownerId, ids),
    mergeGroupRows,
    now,
  );
  if (changes.length === 0) return [];

  const storedGroups = await findLiveGroups(transaction, ownerId);
  const storedIds = new Set(storedGroups.map((group) => group.id));
  const changedRows = new Map(changes.map(({ row }) => [row.id, row]));
  const liveGroups = storedGroups
    .filter((group) => !changedRows.has(group.id))
    .concat([...changedRows.values()].filter((row) => !row.deleted));
  for (const tombstone of createDuplicateTombstones(liveGroups)) {
    changedRows.set(tombstone.id, tombstone);
  }

  const rows = [...changedRows.values()];
  countLiveRows(
    rows.map((row) => ({ row, wasLive: storedIds.has(row.id) })),
    { fieldName: 'groups', storedCount: storedIds.size, maxCount: MAX_GROUP_COUNT },
  );
  return rows;
}
