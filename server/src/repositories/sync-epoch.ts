import { randomUUID } from 'node:crypto';

import type { Database } from '../database/database';

/** Makes every device push all of its rows again. Returns the new epoch. */
export async function changeEpoch(database: Database): Promise<string> {
  const epoch = randomUUID();
  await database.updateTable('sync_epoch').set({ epoch }).execute();
  return epoch;
}
