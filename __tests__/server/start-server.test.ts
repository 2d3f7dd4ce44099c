import { Client } from 'pg';

import { DATABASE_URL } from '@/dev/database';
import { readConfig } from '@/server/src/config';
import { DAY_MS } from '@/server/src/durations';
import { type RunningServer, startServer } from '@/server/src/start-server';
import { buildTask } from '@/test/builders/rows';
import { changeSettings } from '@/test/server/reminder-helpers';
import { type SmtpListener, startSmtpListener } from '@/test/server/smtp-listener';
import { sendRequest, signUpAccount } from '@/test/server/test-account';
import { createTestDatabase, type TestDatabase } from '@/test/server/test-database';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://user:secret@127.0.0.1/tickover',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'mail@tickover.example',
  PUBLIC_URL: 'https://tickover.example/',
};

describe('readConfig', () => {
  test('defaults to loopback with no trusted proxy', () => {
    expect(readConfig(ENVIRONMENT)).toMatchObject({
      host: '127.0.0.1',
      port: 3000,
      trustedProxies: [],
      publicUrl: 'https://tickover.example',
    });
  });

  test('names every missing variable', () => {
    expect(() => readConfig({})).toThrow(/DATABASE_URL.*SMTP_URL.*MAIL_FROM.*PUBLIC_URL/);
  });

  test('leaves an invalid value out of its error', () => {
    expect(() => readConfig({ ...ENVIRONMENT, DATABASE_URL: 'mysql://user:secret@host' })).toThrow(
      new Error('Invalid configuration. DATABASE_URL: must be a postgres:// URL'),
    );
  });
});

describe('startServer', () => {
  let testDatabase: TestDatabase;
  let smtp: SmtpListener;
  let servers: RunningServer[];

  async function startInstance(): Promise<RunningServer> {
    const server = await startServer(
      readConfig({
        ...ENVIRONMENT,
        DATABASE_URL: testDatabase.url,
        SMTP_URL: smtp.url,
        PORT: '0',
        LOG_LEVEL: 'silent',
        GEOCODER_INDEX: 'missing.bin',
      }),
    );
    servers.push(server);
    return server;
  }

  async function setDatabaseAvailable(isAvailable: boolean): Promise<void> {
    const name = new URL(testDatabase.url).pathname.slice(1);
    const client = new Client(DATABASE_URL);
    await client.connect();
    await client.query(`alter database ${name} allow_connections ${isAvailable}`);
    await client.query(
      'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
      [name],
    );
    await client.end();
  }

  beforeEach(async () => {
    testDatabase = await createTestDatabase();
    smtp = await startSmtpListener();
    servers = [];
  });

  afterEach(async () => {
    await Promise.all(servers.map((server) => server.close()));
    await smtp.close();
    await testDatabase.drop();
  });

  test('migrates an empty database once when two instances start together', async () => {
    const [first, second] = await Promise.all([startInstance(), startInstance()]);

    const { token } = await signUpAccount(first.url);

    expect((await sendRequest(second.url, 'GET /sync', { token })).status).toBe(200);
  });

  test('starts the reminder job', async () => {
    const account = await signUpAccount((await startInstance()).url);
    const tasks = [1, 2].map((dayCount) =>
      buildTask({ dueDate: new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10) }),
    );
    await account.push({ tasks });
    await changeSettings(account, { reminderTime: '00:00' });

    await startInstance();

    expect((await smtp.waitForMessage(account.email)).subject).toBe('1 task due tomorrow');
  });

  test('answers 503 while the database is unavailable, then recovers', async () => {
    const { url } = await startInstance();

    await setDatabaseAvailable(false);
    const outageResponse = await sendRequest(url, 'GET /health');
    await setDatabaseAvailable(true);

    expect(outageResponse).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    expect((await sendRequest(url, 'GET /health')).status).toBe(200);
  });

  test('answers GET /geocode with 503 when the index is missing', async () => {
    const account = await signUpAccount((await startInstance()).url);

    expect((await account.send('GET /geocode?text=Newport')).status).toBe(503);
  });
});
