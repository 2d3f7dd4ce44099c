import { consumeRateLimits, type RateCounter } from '@/server/src/auth/rate-limits';
import { setUpTestServer } from '@/test/server/set-up-test-server';
import { createEmailAddress, sendRequest, TEST_PASSWORD } from '@/test/server/test-account';

const context = setUpTestServer({ trustedProxies: ['127.0.0.1'] });

/** Counts `useCount` uses without the cost of a password hash for each. */
async function fillCounter(counter: RateCounter, useCount: number): Promise<void> {
  await consumeRateLimits(context.server.database, Array(useCount).fill(counter), context.now);
}

async function getStatus(url: string, route: string, forwardedFor: string): Promise<number> {
  const body = { email: createEmailAddress(), password: TEST_PASSWORD };
  const headers = { 'x-forwarded-for': forwardedFor };
  return (await sendRequest(url, route, { body, headers })).status;
}

test.each([
  { route: 'POST /auth/login', limitName: 'failedSignInsByClient', maxCount: 100, status: 401 },
  { route: 'POST /auth/reset', limitName: 'resetsByClient', maxCount: 30, status: 200 },
  { route: 'POST /auth/signup', limitName: 'signUpsByClient', maxCount: 300, status: 200 },
] as const)(
  '$route is limited to $maxCount for each client address',
  async ({ route, limitName, maxCount, status }) => {
    const { url } = context.server;
    await fillCounter({ limitName, subject: '192.0.2.1' }, maxCount - 1);

    expect(await getStatus(url, route, '192.0.2.1')).toBe(status);
    expect(await getStatus(url, route, '192.0.2.1')).toBe(429);
    expect(await getStatus(url, route, '192.0.2.2')).toBe(status);
  },
);

test('X-Forwarded-For is ignored unless the proxy is trusted', async () => {
  const instance = await context.server.startInstance({ trustedProxies: [] });
  await fillCounter({ limitName: 'resetsByClient', subject: '127.0.0.1' }, 30);

  const status = await getStatus(instance.url, 'POST /auth/reset', '192.0.2.3');
  await instance.close();

  expect(status).toBe(429);
});
