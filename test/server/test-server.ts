import type { FastifyInstance } from 'fastify';

import { buildApp } from '@/server/src/app';
import type { AppDependencies } from '@/server/src/app-dependencies';
import { createDatabase, type Database } from '@/server/src/database/database';
import { migrateDatabase } from '@/server/src/database/migrate-database';
import { createSmtpMailer } from '@/server/src/mail/smtp-mailer';

import { type SmtpListener, startSmtpListener } from './smtp-listener';
import { createTestDatabase } from './test-database';

export const TEST_PUBLIC_URL = 'https://tickover.example';
export const TEST_SENDER = 'Tickover <mail@tickover.example>';

export type TestServerOptions = Partial<Omit<AppDependencies, 'database'>> & { port?: number };

export interface TestInstance {
  url: string;
  app: FastifyInstance;
  database: Database;
  dependencies: AppDependencies;
  close: () => Promise<void>;
}

export interface TestServer extends TestInstance {
  databaseUrl: string;
  smtp: SmtpListener;
  /** Starts another instance on the same database and SMTP listener. The caller closes it. */
  startInstance: (options?: TestServerOptions) => Promise<TestInstance>;
}

async function startInstance(
  databaseUrl: string,
  smtpUrl: string,
  { port = 0, ...overrides }: TestServerOptions,
): Promise<TestInstance> {
  const database = createDatabase(databaseUrl);
  await migrateDatabase(database);
  const dependencies: AppDependencies = {
    database,
    mailer: createSmtpMailer(smtpUrl, TEST_SENDER),
    geocode: async () => null,
    getNow: Date.now,
    publicUrl: TEST_PUBLIC_URL,
    logLevel: 'silent',
    ...overrides,
  };
  const app = await buildApp(dependencies);

  return {
    url: await app.listen({ host: '127.0.0.1', port }),
    app,
    database,
    dependencies,
    async close() {
      await app.close();
      dependencies.mailer.close();
      await database.destroy();
    },
  };
}

/** Starts the real app on loopback, with its own database and SMTP listener and no background job. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const testDatabase = await createTestDatabase();
  const smtp = await startSmtpListener();
  const instance = await startInstance(testDatabase.url, smtp.url, options);

  return {
    ...instance,
    databaseUrl: testDatabase.url,
    smtp,
    startInstance: (overrides) =>
      startInstance(testDatabase.url, smtp.url, { ...options, port: 0, ...overrides }),
    async close() {
      await instance.close();
      await smtp.close();
      await testDatabase.drop();
    },
  };
}
