import { readConfig } from '@/server/src/config';
import { startServer } from '@/server/src/start-server';

import { DATABASE_URL } from './database';
import { seedTestLogin } from './test-login';

const LOOPBACK_ADDRESS = '127.0.0.1';
const SMTP_PORT = Number(process.env.MAILDEV_SMTP_PORT ?? 1025);
const INBOX_PORT = Number(process.env.MAILDEV_WEB_PORT ?? 1080);

export interface Backend {
  apiUrl: string;
  inboxUrl: string;
  close(): Promise<void>;
}

/** Starts the mail inbox and the API, and creates the test login. */
export async function startBackend(previewPort: number): Promise<Backend> {
  const { MailDev } = await import('maildev');
  const inbox = new MailDev({
    ip: LOOPBACK_ADDRESS,
    smtp: SMTP_PORT,
    webIp: LOOPBACK_ADDRESS,
    web: INBOX_PORT,
    silent: true,
  });
  await inbox.start();

  const server = await startServer({
    ...readConfig({
      MAIL_FROM: 'Tickover <tickover@example.com>',
      PUBLIC_URL: `http://localhost:${process.env.PORT ?? 3000}`,
      LOG_LEVEL: 'warn',
      ...process.env,
      DATABASE_URL,
      // Development mail never reaches a real SMTP server.
      SMTP_URL: `smtp://${LOOPBACK_ADDRESS}:${SMTP_PORT}`,
    }),
    corsOrigins: ['localhost', LOOPBACK_ADDRESS].map((host) => `http://${host}:${previewPort}`),
  });
  await seedTestLogin(server.url);

  return {
    apiUrl: server.url,
    inboxUrl: `http://${LOOPBACK_ADDRESS}:${INBOX_PORT}`,
    async close() {
      await server.close();
      await inbox.stop();
    },
  };
}
