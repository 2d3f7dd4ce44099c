import { type Migration, Migrator } from 'kysely';

import type { Database } from './database';
import { createTables } from './migrations/0001-create-tables';

/** Applied in key order. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-create-tables': { up: createTables },
};

/** Safe on several instances at once: Kysely holds an advisory lock while it migrates. */
export async function migrateDatabase(database: Database): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) throw error;
}
