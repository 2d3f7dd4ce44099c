import { Kysely, PostgresDialect } from 'kysely';
import { DatabaseError, Pool, TypeOverrides, types } from 'pg';

import type { Tables } from './tables';

/** A connection pool, or a transaction on one. */
export type Database = Kysely<Tables>;

const MAX_CONNECTION_COUNT = 20;
const CONNECTION_TIMEOUT_MS = 5_000;
/** Releases the account lock of an instance that stopped responding during a push. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

const SOCKET_ERROR_CODE = /^E(CONN|HOST|NET|NOTFOUND|AI_AGAIN|PIPE|TIMEDOUT)/;
/** pg gives these errors no code. */
const CONNECTION_ERROR_MESSAGE = /connection (terminated|error)|timeout exceeded/i;

function ignoreError(): void {}

export function createDatabase(databaseUrl: string): Database {
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.DATE, String);
  // Revisions are microsecond timestamps, which are safe integers until the year 2255.
  typeParsers.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    types: typeParsers,
  });
  // A lost connection fails its current or next query, and the pool replaces it. pg also emits the
  // error as an event, which ends the process unless it has a listener.
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));

  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

export function isConnectionError(error: Error & { code?: string }): boolean {
  // PostgreSQL closes the connection after a FATAL error, such as a shutdown.
  if (error instanceof DatabaseError) return error.severity === 'FATAL';
  return SOCKET_ERROR_CODE.test(error.code ?? '') || CONNECTION_ERROR_MESSAGE.test(error.message);
}
