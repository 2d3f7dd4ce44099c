import type { Profile, ProfileSettings } from '@tickover/domain';
import type { Selectable, Updateable } from 'kysely';

import type { Database } from '../database/database';
import type { Tables } from '../database/tables';

export type Account = Selectable<Tables['accounts']>;

export function getProfile(account: Pick<Account, 'id' | 'email' | 'settings'>): Profile {
  return { userId: account.id, email: account.email, ...account.settings };
}

/** Returns undefined when `email` already has an account. */
export function insertAccount(
  database: Database,
  fields: { email: string; passwordHash: string; settings: ProfileSettings },
): Promise<Account | undefined> {
  return database
    .insertInto('accounts')
    .values({
      email: fields.email,
      password_hash: fields.passwordHash,
      settings: JSON.stringify(fields.settings),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function findAccount(database: Database, email: string): Promise<Account | undefined> {
  return database.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Blocks other changes to the account until `transaction` ends. */
export function lockAccount(transaction: Database, ownerId: string): Promise<Account | undefined> {
  return transaction
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', ownerId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function updateAccount(
  database: Database,
  ownerId: string,
  changes: Updateable<Tables['accounts']>,
): Promise<void> {
  await database.updateTable('accounts').set(changes).where('id', '=', ownerId).execute();
}

/** The foreign keys cascade to every row that the account owns. */
export async function deleteAccount(database: Database, ownerId: string): Promise<void> {
  await database.deleteFrom('accounts').where('id', '=', ownerId).execute();
}
