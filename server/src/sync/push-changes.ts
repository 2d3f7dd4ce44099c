import { mergeProfiles, type PushRequest, splitIntoBatches } from '@tickover/domain';

import type { AppDependencies } from '../app-dependencies';
import { createUnauthorizedError } from '../auth/authenticate';
import { lockAccount, updateAccount } from '../repositories/accounts';
import { upsertGroupRows } from '../repositories/groups';
import { upsertTaskRows } from '../repositories/tasks';
import { BATCH_SIZE } from './batch-size';
import { repairFutureStamps } from './future-stamps';
import { mergeGroups } from './merge-groups';
import { mergeTasks } from './merge-tasks';
import { saveSettings } from './save-settings';

const MICROSECONDS_PER_MILLISECOND = 1_000;

/**
 * Merges `push` in one transaction. The account lock makes revisions commit in ascending order, so
 * a cursor never passes a row that is not yet visible.
 */
export async function pushChanges(
  { database, getNow }: AppDependencies,
  ownerId: string,
  push: PushRequest,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const account = await lockAccount(transaction, ownerId);
    if (!account) throw createUnauthorizedError();

    const now = getNow();
    const firstRevision = Math.max(account.revision + 1, now * MICROSECONDS_PER_MILLISECOND);
    let nextRevision = firstRevision;

    // Groups get the lower revisions, so a paged pull has a group before its tasks.
    const changedGroups = await mergeGroups(transaction, ownerId, push.groups, now);
    for (const batch of splitIntoBatches(changedGroups, BATCH_SIZE)) {
      await upsertGroupRows(transaction, ownerId, batch, nextRevision);
      nextRevision += batch.length;
    }

    const tasks = await mergeTasks(
      transaction,
      account,
      { pushedRows: push.tasks, changedGroups },
      now,
    );
    for (const batch of splitIntoBatches(tasks.rows, BATCH_SIZE)) {
      await upsertTaskRows(transaction, ownerId, batch, nextRevision);
      nextRevision += batch.length;
    }

    if (nextRevision > firstRevision) {
      await updateAccount(transaction, ownerId, {
        revision: nextRevision - 1,
        live_task_count: tasks.liveTaskCount,
      });
    }
    if (push.profile) {
      const settings = mergeProfiles(repairFutureStamps(account.settings, now), push.profile);
      await saveSettings(transaction, account, settings, now);
    }
  });
}
