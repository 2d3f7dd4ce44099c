import { type ChildProcessByStdio, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { SERVER_BUNDLE_PATH } from '@/scripts/bundle-server';
import type { ExpoProject } from '@/scripts/expo-cli';
import { type SmtpListener, startSmtpListener } from '@/test/server/smtp-listener';
import { createTestDatabase } from '@/test/server/test-database';

import { findWebExport } from './web-exports';

/** The production export is served by the bundle that `npm start` runs. */
const NODE_ARGUMENTS: Record<ExpoProject, string[]> = {
  dev: ['--import=tsx', 'server/src/main.ts'],
  production: [SERVER_BUNDLE_PATH],
};

export interface AppServer {
  url: string;
  databaseUrl: string;
  smtp: SmtpListener;
  stop(): Promise<void>;
}

function readServerUrl(child: ChildProcessByStdio<null, Readable, null>): Promise<string> {
  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const url = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (url) resolve(url);
    });
    child.on('exit', (exitCode) => reject(new Error(`The server exited with code ${exitCode}`)));
  });
}

/** Starts the real server on a free port, with its own database and SMTP listener. */
export async function startAppServer(project: ExpoProject): Promise<AppServer> {
  const webDirectory = findWebExport(project);
  const database = await createTestDatabase();
  const smtp = await startSmtpListener();
  const child = spawn(process.execPath, NODE_ARGUMENTS[project], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      SMTP_URL: smtp.url,
      MAIL_FROM: 'Tickover <tickover@example.com>',
      PUBLIC_URL: 'http://127.0.0.1',
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      WEB_DIRECTORY: webDirectory,
    },
  });
  const exit = once(child, 'exit');

  async function stop(): Promise<void> {
    child.kill();
    await exit;
    await smtp.close();
    await database.drop();
  }

  try {
    return { url: await readServerUrl(child), databaseUrl: database.url, smtp, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
