import { sql } from 'kysely';

import type { Database } from '../database/database';

const MAX_ATTEMPT_COUNT = 5;

export interface ResetCode {
  ownerId: string;
  codeHash: string;
}

/** Replaces the account's earlier code. */
export async function saveResetCode(
  database: Database,
  { ownerId, codeHash }: ResetCode,
  expiresAt: number,
): Promise<void> {
  const fields = { code_hash: codeHash, expires_at: new Date(expiresAt), attempt_count: 0 };
  await database
    .insertInto('reset_codes')
    .values({ owner_id: ownerId, ...fields })
    .onConflict((conflict) => conflict.column('owner_id').doUpdateSet(fields))
    .execute();
}

/** Counts an attempt and returns the code of `email`, unless it has expired or has no attempt left. */
export function consumeResetAttempt(
  database: Database,
  email: string,
  now: number,
): Promise<ResetCode | undefined> {
  return database
    .updateTable('reset_codes')
    .set({ attempt_count: sql`attempt_count + 1` })
    .where('owner_id', '=', database.selectFrom('accounts').select('id').where('email', '=', email))
    .where('attempt_count', '<', MAX_ATTEMPT_COUNT)
    .where('expires_at', '>', new Date(now))
    .returning(['owner_id as ownerId', 'code_hash as codeHash'])
    .executeTakeFirst();
}

/** Returns false when the code has been used or replaced since it was read. */
export async function deleteResetCode(database: Database, code: ResetCode): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('reset_codes')
    .where('owner_id', '=', code.ownerId)
    .where('code_hash', '=', code.codeHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
