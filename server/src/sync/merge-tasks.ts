import { type GroupRow, MAX_TASK_COUNT, mergeTaskRows, type TaskRow } from '@tickover/domain';

import type { Database } from '../database/database';
import type { Account } from '../repositories/accounts';
import { findGroupRedirects, type GroupRedirects } from '../repositories/groups';
import { findTaskRows, findTasksInGroups } from '../repositories/tasks';
import { countLiveRows, mergePushedRows } from './merge-pushed-rows';

/** A client can push `mergedInto` values that form a cycle. */
const MAX_REDIRECT_COUNT = 32;

/** Does not stamp the task, so that a queued edit or deletion from any device still wins. */
function repointTask(row: TaskRow, redirects: GroupRedirects): TaskRow {
  if (row.deleted || row.groupId === null) return row;

  let { groupId } = row;
  for (let count = 0; count < MAX_REDIRECT_COUNT && redirects.has(groupId); count += 1) {
    groupId = redirects.get(groupId) ?? groupId;
  }
  return groupId === row.groupId ? row : { ...row, groupId };
}

/** Returns the stored tasks of the groups that `changedGroups` merges into other groups. */
async function findTasksOfMergedGroups(
  transaction: Database,
  ownerId: string,
  changedGroups: GroupRow[],
): Promise<TaskRow[]> {
  const groupIds = changedGroups.filter((row) => row.deleted && row.mergedInto).map(({ id }) => id);
  return groupIds.length > 0 ? findTasksInGroups(transaction, ownerId, groupIds) : [];
}

/** Returns the task rows to store. `changedGroups` must be stored already. */
export async function mergeTasks(
  transaction: Database,
  account: Account,
  { pushedRows, changedGroups }: { pushedRows: TaskRow[]; changedGroups: GroupRow[] },
  now: number,
): Promise<{ rows: TaskRow[]; liveTaskCount: number }> {
  const changes = await mergePushedRows(
    pushedRows,
    (ids) => findTaskRows(transaction, account.id, ids),
    mergeTaskRows,
    now,
  );
  const liveTaskCount = countLiveRows(changes, {
    fieldName: 'tasks',
    storedCount: account.live_task_count,
    maxCount: MAX_TASK_COUNT,
  });

  const orphanedTasks = await findTasksOfMergedGroups(transaction, account.id, changedGroups);
  const rowsById = new Map(orphanedTasks.map((row) => [row.id, row]));
  for (const { row } of changes) rowsById.set(row.id, row);

  const redirects = await findGroupRedirects(transaction, account.id);
  return { rows: [...rowsById.values()].map((row) => repointTask(row, redirects)), liveTaskCount };
}
