import { existsSync } from 'node:fs';
import path from 'node:path';

import { buildApp } from './app';
import type { AppDependencies } from './app-dependencies';
import type { ServerConfig } from './config';
import { createDatabase } from './database/database';
import { migrateDatabase } from './database/migrate-database';
import { createFileGeocoder } from './file-geocoder';
import { startJobs } from './jobs/start-jobs';
import { createSmtpMailer } from './mail/smtp-mailer';

export type ServerOptions = ServerConfig &
  Partial<Pick<AppDependencies, 'geocode' | 'corsOrigins'>>;

export interface RunningServer {
  url: string;
  /** Waits for the requests and emails in progress, then closes every connection. */
  close: () => Promise<void>;
}

/** Migrates the database, listens, and starts the background jobs. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const database = createDatabase(options.databaseUrl);
  const mailer = createSmtpMailer(options.smtpUrl, options.mailFrom);
  const hasWebBuild = existsSync(path.join(options.webDirectory, 'index.html'));
  const dependencies: AppDependencies = {
    geocode: createFileGeocoder(options.geocoderIndexPath),
    ...options,
    database,
    mailer,
    getNow: Date.now,
    webDirectory: hasWebBuild ? options.webDirectory : undefined,
  };
  const app = await buildApp(dependencies);

  async function closeConnections(): Promise<void> {
    mailer.close();
    await database.destroy();
  }

  try {
    await migrateDatabase(database);
    const url = await app.listen({ host: options.host, port: options.port });
    const stopJobs = startJobs({ ...dependencies, log: app.log });
    return {
      url,
      async close() {
        await Promise.all([stopJobs(), app.close()]);
        await closeConnections();
      },
    };
  } catch (error) {
    await closeConnections();
    throw error;
  }
}
