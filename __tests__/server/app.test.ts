import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { sql } from 'kysely';

import { createFakeGeocoder } from '@/dev/fake-geocoder';
import { buildTask } from '@/test/builders/rows';
import { setUpTestServer } from '@/test/server/set-up-test-server';
import { sendRequest, signUpAccount, TEST_PASSWORD } from '@/test/server/test-account';

const HASH = '0123456789abcdef0123456789abcdef';
const INDEX_HTML = '<!doctype html><title>Tickover</title>';
const BUNDLE_PATH = `/_expo/static/js/web/index-${HASH}.js`;
const ICON_PATH = `/assets/node_modules/@react-navigation/back-icon.${HASH}@2x.png`;
const TILES_PATH = `/assets/build/map/tiles.${HASH}.pmtiles`;
const PREVIEW_ORIGIN = 'http://localhost:8081';
const WEB_FILES = {
  '/index.html': INDEX_HTML,
  '/privacy.html': 'Privacy',
  '/.env': 'Secret',
  [BUNDLE_PATH]: 'start();'.repeat(1_000),
  [ICON_PATH]: 'Icon',
  [TILES_PATH]: '0123456789'.repeat(1_000),
};

const webDirectory = mkdtempSync(path.join(tmpdir(), 'tickover-web-'));
for (const [urlPath, content] of Object.entries(WEB_FILES)) {
  mkdirSync(path.dirname(webDirectory + urlPath), { recursive: true });
  writeFileSync(webDirectory + urlPath, content);
}
afterAll(() => rmSync(webDirectory, { recursive: true }));

const logLines: string[] = [];
const context = setUpTestServer({
  webDirectory,
  corsOrigins: [PREVIEW_ORIGIN],
  geocode: async (text) => createFakeGeocoder().geocode(text),
  logLevel: 'info',
  logStream: { write: (line) => logLines.push(line) },
});

function fetchPath(urlPath: string, headers: Record<string, string> = {}): Promise<Response> {
  return fetch(context.server.url + urlPath, { headers: { accept: 'text/html', ...headers } });
}

describe('the browser build', () => {
  test.each(['/', '/calendar/2027-01-12', '/notes/abc', '/map?address=St.%20Mary'])(
    'answers %s with index.html, which is revalidated',
    async (urlPath) => {
      const response = await fetchPath(urlPath);

      expect([response.status, await response.text()]).toEqual([200, INDEX_HTML]);
      expect(response.headers.get('cache-control')).toBe('no-cache');
    },
  );

  test('includes static pages', async () => {
    expect(await (await fetchPath('/privacy.html')).text()).toBe('Privacy');
  });

  test.each([BUNDLE_PATH, ICON_PATH])('lets browsers cache %s for ever', async (urlPath) => {
    expect((await fetchPath(urlPath)).headers.get('cache-control')).toContain('immutable');
  });

  test('is compressed', async () => {
    const response = await fetchPath(BUNDLE_PATH, { 'accept-encoding': 'gzip' });

    expect(response.headers.get('content-encoding')).toBe('gzip');
    expect(await response.text()).toBe(WEB_FILES[BUNDLE_PATH]);
  });

  test('serves a range of the map tiles', async () => {
    const response = await fetchPath(TILES_PATH, { range: 'bytes=2-5001' });

    expect([response.status, await response.text()]).toEqual([
      206,
      WEB_FILES[TILES_PATH].slice(2, 5_002),
    ]);
  });

  test.each(['/_expo/static/js/web/missing.js', '/.env'])(
    'answers %s with 404',
    async (urlPath) => {
      expect((await fetchPath(urlPath)).status).toBe(404);
    },
  );
});

describe('the response headers', () => {
  test('allow only scripts of the same origin', async () => {
    const policy = (await fetchPath('/')).headers.get('content-security-policy');

    expect(policy?.split(';')).toEqual(
      expect.arrayContaining(["default-src 'none'", "script-src 'self'"]),
    );
  });

  test('do not ask for HTTPS when the public URL is HTTP', async () => {
    const instance = await context.server.startInstance({ publicUrl: 'http://localhost' });

    const { headers } = await instance.app.inject('/health');
    await instance.close();

    expect(JSON.stringify(headers)).not.toMatch(
      /strict-transport-security|upgrade-insecure-requests/,
    );
  });

  test('keep API responses out of caches', async () => {
    const account = await signUpAccount(context.server.url);

    expect((await account.send('GET /sync')).headers.get('cache-control')).toBe('no-store');
  });

  test.each([
    [PREVIEW_ORIGIN, PREVIEW_ORIGIN],
    ['https://other.example', null],
  ])('give the origin %s the CORS permission %s', async (origin, expectedHeader) => {
    const response = await fetchPath('/sync', { origin });

    expect(response.headers.get('access-control-allow-origin')).toBe(expectedHeader);
  });
});

test.each([
  ['37 Balmoral Road, Newport', expect.objectContaining({ precision: 'address' })],
  ['Nowhere', null],
])('GET /geocode looks up "%s"', async (text, expectedBody) => {
  const account = await signUpAccount(context.server.url);

  expect((await account.send(`GET /geocode?text=${encodeURIComponent(text)}`)).body).toEqual(
    expectedBody,
  );
});

test('the log has no token, password, query string or task text, even after a database error', async () => {
  const { schema } = context.server.database;
  await schema
    .alterTable('tasks')
    .addCheckConstraint('fail_write', sql`false`)
    .execute();
  const account = await signUpAccount(context.server.url);

  await account.send('POST /sync', { tasks: [buildTask({ description: 'Confidential' })] });
  await account.send('GET /geocode?text=Confidential');
  await fetchPath('/unsubscribe?token=Confidential');

  expect(logLines.join()).toContain('fail_write');
  expect(logLines.join()).not.toMatch(new RegExp(`${account.token}|${TEST_PASSWORD}|Confidential`));
});

test('docs/openapi.json is the current OpenAPI document', async () => {
  const document = await (await fetchPath('/openapi.json')).json();

  expect(document).toEqual(JSON.parse(readFileSync('docs/openapi.json', 'utf8')));
});

test('closing the app answers the request in progress, then ends its keep-alive connection', async () => {
  const { token } = await signUpAccount(context.server.url);
  let closing: Promise<void> | undefined;
  const instance = await context.server.startInstance({
    async geocode() {
      closing = instance.close();
      while (instance.app.server.listening) await setImmediate();
      return null;
    },
  });

  const response = await sendRequest(instance.url, 'GET /geocode?text=a', { token });
  await closing;

  expect(response.status).toBe(200);
});
