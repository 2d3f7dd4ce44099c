import {
  applyStampedChanges,
  assertWithinLimits,
  type ChangeSet,
  createTombstone,
  getNextStamp,
  type GroupRow,
  type ListSnapshot,
  normalizeGroupName,
  TASK_MERGE_UNITS,
} from '@tickover/domain';

import type { ListRepository } from '../repository/list-repository';
import { buildLocalWrite, createSnapshot } from '../repository/local-changes';

// A copy is not an edit: with this time, a changed row is stamped just after its own last change.
const NO_TIME = 0;

function listDuplicateGroupTombstones(snapshot: ListSnapshot): GroupRow[] {
  const oldestIdsByName = new Map<string, string>();
  return snapshot.groups.flatMap((group) => {
    const name = normalizeGroupName(group.name);
    const mergedInto = oldestIdsByName.get(name);
    if (mergedInto) return { ...createTombstone(group, NO_TIME), mergedInto };
    oldestIdsByName.set(name, group.id);
    return [];
  });
}

function listRepointedTasks(snapshot: ListSnapshot): ChangeSet['tasks'] {
  return snapshot.tasks.flatMap((task) => {
    const group = task.groupId === null ? undefined : snapshot.groupRows.get(task.groupId);
    if (!group?.deleted || !group.mergedInto) return [];
    const stamp = getNextStamp(NO_TIME, task);
    return applyStampedChanges(task, { groupId: group.mergedInto }, TASK_MERGE_UNITS, stamp);
  });
}

function listRows(snapshot: ListSnapshot): ChangeSet {
  const removeOwner = <Row extends { deleted: boolean }>(row: Row): Row =>
    row.deleted ? row : { ...row, ownerId: null };
  return {
    tasks: [...snapshot.taskRows.values()].map(removeOwner),
    groups: [...snapshot.groupRows.values()].map(removeOwner),
  };
}

/**
 * Merges the rows of `source` into `target` by ID, in one write that is safe to repeat. Groups with
 * the same name become the older one. Throws `LimitError` when the result would be too large.
 */
export async function copyList(source: ListRepository, target: ListRepository): Promise<void> {
  await source.load();
  const sourceRows = listRows(createSnapshot(source.storedList));
  await target.write((storedList) => {
    const before = createSnapshot(storedList);
    let after = before.mergeChanges(sourceRows);
    after = after.applyChanges({ groups: listDuplicateGroupTombstones(after) });
    after = after.applyChanges({ tasks: listRepointedTasks(after) });
    assertWithinLimits(before, after);
    return buildLocalWrite(storedList, listRows(after));
  });
}
