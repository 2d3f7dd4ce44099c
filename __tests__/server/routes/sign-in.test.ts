import type { SessionResponse } from '@tickover/domain';
import { sql } from 'kysely';

import { DAY_MS, MINUTE_MS } from '@/server/src/durations';
import { buildGroup, buildTask } from '@/test/builders/rows';
import { runReminderJob } from '@/test/server/reminder-helpers';
import { setUpTestServer } from '@/test/server/set-up-test-server';
import {
  createEmailAddress,
  sendRequest,
  signUpAccount,
  TEST_PASSWORD,
} from '@/test/server/test-account';

const context = setUpTestServer();

function logIn(email: string, password: string, url = context.server.url) {
  return sendRequest<SessionResponse>(url, 'POST /auth/login', { body: { email, password } });
}

function signUp(email: string, password: string) {
  return sendRequest(context.server.url, 'POST /auth/signup', { body: { email, password } });
}

async function failSignIns(email: string, count: number): Promise<number[]> {
  const responses = await Promise.all(Array.from({ length: count }, () => logIn(email, 'wrong')));
  return responses.map((response) => response.status).sort();
}

describe('sign-up', () => {
  test('returns a profile with reminders on at 09:00', async () => {
    const { profile } = await signUpAccount(context.server.url, { timezone: 'Europe/Rome' });

    expect(profile).toMatchObject({
      timezone: 'Europe/Rome',
      remindersOn: true,
      reminderTime: '09:00',
    });
  });

  test('refuses an email address that has an account', async () => {
    const { email } = await signUpAccount(context.server.url);

    const response = await signUp(email.toUpperCase(), 'another password');

    expect(response).toMatchObject({ status: 409, body: { code: 'email_taken' } });
  });

  test.each([
    [7, 400],
    [8, 200],
    [128, 200],
    [129, 400],
  ])('answers a password of %i characters with %i', async (length, status) => {
    expect((await signUp(createEmailAddress(), 'p'.repeat(length))).status).toBe(status);
  });

  test('stores the password as an Argon2id hash', async () => {
    const { email } = await signUpAccount(context.server.url);

    const account = await context.server.database
      .selectFrom('accounts')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirstOrThrow();

    expect(account.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });
});

describe('login', () => {
  test('accepts the email address with capitals and surrounding spaces', async () => {
    const { email, profile } = await signUpAccount(context.server.url);

    const response = await logIn(`  ${email.toUpperCase()} `, TEST_PASSWORD);

    expect(response.body.profile).toEqual(profile);
  });

  test('accepts an accented password in another Unicode form', async () => {
    const { email } = await signUpAccount(context.server.url, { password: 'caf\u00E9 au lait' });

    expect((await logIn(email, 'cafe\u0301 au lait')).status).toBe(200);
  });

  test('gives a wrong password and an unknown address the same 401', async () => {
    const { email } = await signUpAccount(context.server.url);

    const wrongPassword = await logIn(email, 'wrong');
    const unknownAddress = await logIn(createEmailAddress(), TEST_PASSWORD);

    expect(wrongPassword).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
    expect(unknownAddress).toMatchObject({ status: 401, body: wrongPassword.body });
  });

  test('succeeds repeatedly after 9 failures', async () => {
    const { email } = await signUpAccount(context.server.url);
    await failSignIns(email, 9);
    await logIn(email, TEST_PASSWORD);

    expect((await logIn(email, TEST_PASSWORD)).status).toBe(200);
  });

  test('checks only 10 of 12 concurrent wrong passwords', async () => {
    const statuses = await failSignIns(createEmailAddress(), 12);

    expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
  });

  test('is refused on every instance for 15 minutes after 10 failures', async () => {
    const { email } = await signUpAccount(context.server.url);
    const otherInstance = await context.server.startInstance();
    await failSignIns(email, 10);

    context.now += 15 * MINUTE_MS - 1;
    const refusal = await logIn(email, TEST_PASSWORD, otherInstance.url);
    context.now += 1;
    const retry = await logIn(email, TEST_PASSWORD, otherInstance.url);
    await otherInstance.close();

    expect(refusal.body).toEqual({
      code: 'rate_limited',
      message: 'The limit is 10 failed sign-ins in 15 minutes for one email address',
    });
    expect(refusal.headers.get('retry-after')).toBe('1');
    expect(retry.status).toBe(200);
  });
});

describe('a session', () => {
  test('is stored without its token', async () => {
    const { token } = await signUpAccount(context.server.url);

    const sessions = await context.server.database.selectFrom('sessions').selectAll().execute();

    expect(JSON.stringify(sessions)).not.toContain(token);
  });

  test('is revoked by logout', async () => {
    const account = await signUpAccount(context.server.url);

    await account.send('POST /auth/logout');

    expect((await account.send('GET /sync')).body.code).toBe('unauthorized');
  });

  test('survives the logout of another session', async () => {
    const account = await signUpAccount(context.server.url);
    const { token } = (await logIn(account.email, TEST_PASSWORD)).body;

    await account.send('POST /auth/logout');

    expect((await sendRequest(context.server.url, 'GET /sync', { token })).status).toBe(200);
  });

  test('expires after 90 days without use', async () => {
    const account = await signUpAccount(context.server.url);

    context.now += 90 * DAY_MS + 1;

    expect((await account.send('GET /sync')).status).toBe(401);
  });

  test('is extended by use', async () => {
    const account = await signUpAccount(context.server.url);
    context.now += 90 * DAY_MS;
    await account.pull();

    context.now += 90 * DAY_MS;

    expect((await account.send('GET /sync')).status).toBe(200);
  });

  test.each([
    'GET /sync',
    'POST /sync',
    'POST /export',
    'GET /geocode?text=a',
    'POST /auth/logout',
    'DELETE /account',
  ])('is required for %s', async (route) => {
    const response = await sendRequest(context.server.url, route, { token: 'unknown' });

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });
});

describe('account deletion', () => {
  test('needs the password', async () => {
    const account = await signUpAccount(context.server.url);

    const response = await account.send('DELETE /account', { password: 'wrong' });

    expect(response.body.code).toBe('invalid_credentials');
    expect((await account.send('GET /sync')).status).toBe(200);
  });

  test('erases the rows of the account from every table', async () => {
    const { server } = context;
    const account = await signUpAccount(server.url);
    await account.push({ tasks: [buildTask({ dueDate: '2027-01-13' })], groups: [buildGroup()] });
    context.now = Date.parse('2027-01-12T09:00Z');
    await runReminderJob(server);
    await account.send('POST /auth/reset', { email: account.email });
    await server.smtp.waitForMessage(account.email, 1);

    await account.send('DELETE /account', { password: TEST_PASSWORD });

    for (const { name } of await server.database.introspection.getTables()) {
      const { rows } = await sql`select * from ${sql.table(name)}`.execute(server.database);
      expect(JSON.stringify(rows)).not.toMatch(
        new RegExp(`${account.profile.userId}|${account.email}`),
      );
    }
  });
});
