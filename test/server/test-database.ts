import { randomUUID } from 'node:crypto';

import { Client } from 'pg';

import { DATABASE_URL } from '@/dev/database';

export interface TestDatabase {
  url: string;
  drop: () => Promise<void>;
}

async function runAdminStatement(statement: string): Promise<void> {
  const client = new Client({ connectionString: DATABASE_URL });
  await client.connect().catch((error: Error) => {
    const { host } = new URL(DATABASE_URL);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} (${error.message}). Start it, or set DATABASE_URL ` +
        'to a server on which the user may create databases.',
    );
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

// `drop database ... with (force)` fails for an ordinary user while autovacuum is connected.
async function dropDatabase(name: string): Promise<void> {
  await runAdminStatement(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = '${name}' and usename = current_user`);
  await runAdminStatement(`drop database ${name}`);
}

/** Creates an empty database on the server at `DATABASE_URL`. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `tickover_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminStatement(`create database ${name}`);

  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return { url: url.href, drop: () => dropDatabase(name) };
}
