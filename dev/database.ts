import { Client } from 'pg';

const CONNECTION_TIMEOUT_MS = 3000;

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://tickover:tickover@127.0.0.1:5432/tickover';

/** Returns one line that describes why PostgreSQL is unusable, or null when it is usable. */
export async function findDatabaseProblem(): Promise<string | null> {
  try {
    const client = new Client({
      connectionString: DATABASE_URL,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect();
    await client.end();
    return null;
  } catch (error) {
    // A refused connection to a name with several addresses has a code and an empty message.
    const { message, code } = error as NodeJS.ErrnoException;
    return `PostgreSQL is unreachable (${message || code}). Start it, or set DATABASE_URL.`;
  }
}
