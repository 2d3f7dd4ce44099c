import type { Profile } from '@tickover/domain';

import { computeSha256, createToken } from '../auth/secrets';
import type { Database } from '../database/database';
import { DAY_MS, HOUR_MS } from '../durations';
import { type Account, getProfile } from './accounts';

const MAX_IDLE_MS = 90 * DAY_MS;
/** `last_used_at` is written at most this often, so that most requests only read it. */
const RENEWAL_INTERVAL_MS = HOUR_MS;

/** Also holds all that an empty pull replies with, so that it needs no second query. */
export interface Session {
  tokenHash: string;
  ownerId: string;
  profile: Profile;
  latestRevision: number;
  epoch: string;
}

/** Returns the token, or undefined when the password has changed since `account` was read. */
export async function createSession(
  database: Database,
  account: Account,
  now: number,
): Promise<string | undefined> {
  const token = createToken();
  const session = await database
    .insertInto('sessions')
    .columns(['token_hash', 'owner_id', 'last_used_at'])
    .expression(({ selectFrom, val }) =>
      selectFrom('accounts')
        .select([val(computeSha256(token)).as('token_hash'), 'id', val(new Date(now)).as('now')])
        .where('id', '=', account.id)
        .where('password_hash', '=', account.password_hash)
        .forShare(),
    )
    .returning('owner_id')
    .executeTakeFirst();
  return session && token;
}

/** Returns the live session of `token` and postpones its expiry. */
export async function resumeSession(
  database: Database,
  token: string,
  now: number,
): Promise<Session | undefined> {
  const tokenHash = computeSha256(token);
  const row = await database
    .selectFrom(['sessions', 'accounts', 'sync_epoch'])
    .select(['id', 'email', 'settings', 'revision', 'last_used_at', 'epoch'])
    .whereRef('accounts.id', '=', 'sessions.owner_id')
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
  if (!row) return undefined;

  const idleMs = now - row.last_used_at.getTime();
  if (idleMs > MAX_IDLE_MS) return undefined;
  if (idleMs > RENEWAL_INTERVAL_MS) {
    await database
      .updateTable('sessions')
      .set({ last_used_at: new Date(now) })
      .where('token_hash', '=', tokenHash)
      .execute();
  }
  return {
    tokenHash,
    ownerId: row.id,
    profile: getProfile(row),
    latestRevision: row.revision,
    epoch: row.epoch,
  };
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
}

export async function deleteAccountSessions(database: Database, ownerId: string): Promise<void> {
  await database.deleteFrom('sessions').where('owner_id', '=', ownerId).execute();
}

export async function deleteExpiredSessions(database: Database, now: number): Promise<void> {
  const cutoff = new Date(now - MAX_IDLE_MS);
  await database.deleteFrom('sessions').where('last_used_at', '<', cutoff).execute();
}
