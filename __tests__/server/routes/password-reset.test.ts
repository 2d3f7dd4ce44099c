import type { SessionResponse } from '@tickover/domain';

import { HOUR_MS, MINUTE_MS } from '@/server/src/durations';
import { setUpTestServer } from '@/test/server/set-up-test-server';
import {
  createEmailAddress,
  sendRequest,
  signUpAccount,
  TEST_PASSWORD,
} from '@/test/server/test-account';

const NEW_PASSWORD = 'a new password';
const context = setUpTestServer();

function requestReset(email: string) {
  return sendRequest(context.server.url, 'POST /auth/reset', { body: { email } });
}

async function requestCode(email: string): Promise<string> {
  const messageIndex = context.server.smtp.getMessages(email).length;
  await requestReset(email);
  const { text } = await context.server.smtp.waitForMessage(email, messageIndex);
  return text?.match(/\d{8}/)?.[0] ?? '';
}

function confirmReset(email: string, code: string) {
  return sendRequest<SessionResponse>(context.server.url, 'POST /auth/reset/confirm', {
    body: { email, code, password: NEW_PASSWORD },
  });
}

async function getLoginStatus(email: string, password: string): Promise<number> {
  const body = { email, password };
  return (await sendRequest(context.server.url, 'POST /auth/login', { body })).status;
}

test('the emailed code replaces the password', async () => {
  const { email } = await signUpAccount(context.server.url);

  await confirmReset(email, await requestCode(email));

  expect(await getLoginStatus(email, NEW_PASSWORD)).toBe(200);
  expect(await getLoginStatus(email, TEST_PASSWORD)).toBe(401);
});

test('a reset revokes every token but the new one', async () => {
  const account = await signUpAccount(context.server.url);

  const { token } = (await confirmReset(account.email, await requestCode(account.email))).body;

  expect((await account.send('GET /sync')).status).toBe(401);
  expect((await sendRequest(context.server.url, 'GET /sync', { token })).status).toBe(200);
});

test('a reset ends a sign-in lockout', async () => {
  const { email } = await signUpAccount(context.server.url);
  await Promise.all(Array.from({ length: 10 }, () => getLoginStatus(email, 'wrong')));

  await confirmReset(email, await requestCode(email));

  expect(await getLoginStatus(email, NEW_PASSWORD)).toBe(200);
});

test('the reply is the same for an unknown address and for a failed email', async () => {
  const { email } = await signUpAccount(context.server.url);
  context.server.smtp.refuseRecipient(email, 451);

  const responses = [await requestReset(email), await requestReset(createEmailAddress())];

  const expectedResponse = { status: 200, body: { ok: true } };
  expect(responses).toMatchObject([expectedResponse, expectedResponse]);
});

test('the email is in the language of the profile', async () => {
  const { email } = await signUpAccount(context.server.url, { language: 'it' });

  const code = await requestCode(email);

  const [message] = context.server.smtp.getMessages(email);
  expect(message.subject).toBe('Il tuo codice Tickover per reimpostare la password');
  expect(message.html).toContain(code);
});

test('the code is stored hashed', async () => {
  const { email } = await signUpAccount(context.server.url);

  const code = await requestCode(email);

  const rows = await context.server.database.selectFrom('reset_codes').selectAll().execute();
  expect(JSON.stringify(rows)).not.toContain(code);
});

test('the code works once, even in two concurrent requests', async () => {
  const { email } = await signUpAccount(context.server.url);
  const code = await requestCode(email);

  const responses = await Promise.all([confirmReset(email, code), confirmReset(email, code)]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
});

test('a new code replaces the earlier one', async () => {
  const { email } = await signUpAccount(context.server.url);
  const earlierCode = await requestCode(email);
  await requestCode(email);

  expect((await confirmReset(email, earlierCode)).body).toMatchObject({
    code: 'invalid_reset_code',
  });
});

test("one account's code does not reset another account", async () => {
  const [account, otherAccount] = [
    await signUpAccount(context.server.url),
    await signUpAccount(context.server.url),
  ];
  await requestCode(otherAccount.email);

  const response = await confirmReset(otherAccount.email, await requestCode(account.email));

  expect(response.status).toBe(400);
});

test.each([
  [15 * MINUTE_MS - 1, 200],
  [15 * MINUTE_MS, 400],
])('a code that is %i ms old gets %i', async (ageMs, status) => {
  const { email } = await signUpAccount(context.server.url);
  const code = await requestCode(email);

  context.now += ageMs;

  expect((await confirmReset(email, code)).status).toBe(status);
});

test.each([
  [4, 200],
  [5, 400],
])('the right code after %i wrong ones gets %i', async (wrongCount, status) => {
  const { email } = await signUpAccount(context.server.url);
  const code = await requestCode(email);

  await Promise.all(Array.from({ length: wrongCount }, () => confirmReset(email, 'wrong')));

  expect((await confirmReset(email, code)).status).toBe(status);
});

test('an email address gets 3 reset emails an hour', async () => {
  const email = createEmailAddress();
  const statuses: number[] = [];

  for (const delayMs of [0, 0, 0, HOUR_MS - 1, 1]) {
    context.now += delayMs;
    statuses.push((await requestReset(email)).status);
  }

  expect(statuses).toEqual([200, 200, 200, 429, 200]);
});

test('closing an instance waits for its reset email', async () => {
  const { email } = await signUpAccount(context.server.url);
  const instance = await context.server.startInstance();
  await sendRequest(instance.url, 'POST /auth/reset', { body: { email } });

  await instance.close();

  expect(context.server.smtp.getMessages(email)).toHaveLength(1);
});
