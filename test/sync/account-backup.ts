import type { Database } from '../../server/src/database/database';
import { changeEpoch } from '../../server/src/repositories/sync-epoch';

/** Returns a function that restores the account's rows and changes the epoch, as an operator does. */
export async function backUpAccount(
  database: Database,
  ownerId: string,
): Promise<() => Promise<void>> {
  const counters = await database
    .selectFrom('accounts')
    .select(['revision', 'live_task_count'])
    .where('id', '=', ownerId)
    .executeTakeFirstOrThrow();
  const [tasks, groups] = await Promise.all([
    database.selectFrom('tasks').selectAll().where('owner_id', '=', ownerId).execute(),
    database.selectFrom('groups').selectAll().where('owner_id', '=', ownerId).execute(),
  ]);

  return async () => {
    await database.deleteFrom('tasks').where('owner_id', '=', ownerId).execute();
    await database.deleteFrom('groups').where('owner_id', '=', ownerId).execute();
    if (tasks.length > 0) await database.insertInto('tasks').values(tasks).execute();
    if (groups.length > 0) await database.insertInto('groups').values(groups).execute();
    await database.updateTable('accounts').set(counters).where('id', '=', ownerId).execute();
    await changeEpoch(database);
  };
}
