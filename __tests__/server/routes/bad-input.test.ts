import { gzipSync } from 'node:zlib';

import { MAX_PUSH_BYTES } from '@tickover/domain';
import fc from 'fast-check';

import { MAX_PUSH_VALUE_COUNT } from '@/server/src/sync/parse-push-body';
import { buildGroup, buildTask, buildTasks } from '@/test/builders/rows';
import { setUpTestServer } from '@/test/server/set-up-test-server';
import {
  type RequestOptions,
  sendRequest,
  signUpAccount,
  type TestAccount,
} from '@/test/server/test-account';

const GZIP_HEADERS = { 'content-encoding': 'gzip' };
const DELETED_AT = '2027-01-01T00:00:00.000Z';

const context = setUpTestServer();
let account: TestAccount;

beforeEach(async () => {
  account = await signUpAccount(context.server.url);
});

function sendPush(options: RequestOptions) {
  return sendRequest(context.server.url, 'POST /sync', { token: account.token, ...options });
}

function compressText(text: string): Uint8Array<ArrayBuffer> {
  return new Uint8Array(gzipSync(text));
}

describe('an invalid row', () => {
  test.each<[string, string, unknown]>([
    ['NUL', 'notes', 'a\0b'],
    ['a lone surrogate', 'description', 'a\uD83D'],
    ['only spaces', 'description', '  '],
    ['501 characters', 'description', 'd'.repeat(501)],
    ['20,001 characters', 'notes', 'n'.repeat(20_001)],
    ['an impossible date', 'dueDate', '2027-02-29'],
    ['a date before 1900', 'dueDate', '1899-12-31'],
    ['a date after 2999', 'dueDate', '3000-01-01'],
    ['an impossible time', 'updatedAt', '2026-01-01T25:00:00Z'],
    ['a fraction', 'priority', 1.5],
    ['366', 'recurrenceDays', 366],
    ['text that is not a UUID', 'id', "'; select 1"],
  ])('with %s in %s is named, and nothing is stored', async (_problem, field, value) => {
    const invalidTask = { ...buildTask(), [field]: value };

    const response = await sendPush({ body: { tasks: [buildTask(), invalidTask] } });

    expect(response.status).toBe(400);
    expect(response.body).toEqual({
      code: 'invalid_rows',
      message: expect.stringContaining(`tasks.1.${field}: `),
      invalidIds: [invalidTask.id],
    });
    expect((await account.pull()).tasks).toEqual([]);
  });

  test('is listed with every other invalid task and group', async () => {
    const tasks = buildTasks(2).map((task) => ({ ...task, priority: 6 }));
    const group = { ...buildGroup(), name: 'g'.repeat(41) };

    const response = await sendPush({ body: { tasks, groups: [group] } });

    expect(response.body.invalidIds).toEqual([tasks[0].id, tasks[1].id, group.id]);
  });

  test('includes one that repeats an ID in another letter case', async () => {
    const task = buildTask({ id: 'abcdef00-0000-4000-8000-000000000000' });

    const response = await sendPush({
      body: { tasks: [task, { ...task, id: task.id.toUpperCase() }] },
    });

    expect(response.body).toMatchObject({
      message: 'tasks.1.id: must be unique',
      invalidIds: [task.id],
    });
  });
});

test('rows at the limit of every field are stored', async () => {
  const fields = { description: 'd'.repeat(500), notes: 'n'.repeat(20_000), recurrenceDays: 365 };
  const tasks = [
    buildTask({ ...fields, dueDate: '1900-01-01' }),
    buildTask({ dueDate: '2999-12-31' }),
  ];

  await account.push({ tasks, groups: [buildGroup({ name: 'g'.repeat(40) })] });

  expect((await account.pull()).tasks).toMatchObject([fields, { dueDate: '2999-12-31' }]);
});

test.each([
  ['{"tasks":', /JSON/],
  ['{"__proto__":{}}', /JSON/],
  ['null', /^body: /],
  ['{"tasks":{}}', /^tasks: /],
  ['{"groups":[{}]}', /^groups\.0\.id: /],
  ['{"profile":{"timezone":"Mars/Olympus"}}', /^profile\.timezone: /],
])('the push body %s gets a 400 that names the problem', async (rawBody, message) => {
  expect(await sendPush({ rawBody })).toMatchObject({
    status: 400,
    body: { code: 'invalid_request', message: expect.stringMatching(message) },
  });
});

test.each([
  ['GET /sync?since=yesterday', 400],
  ['GET /sync?since=99999999999999999999', 400],
  ['GET /sync?since=999999999999999999', 200],
  ['GET /geocode?text=%00', 400],
  ['GET /%E0%A4%A', 400],
  ['GET /unknown', 404],
])('%s gets %i', async (route, status) => {
  expect((await account.send(route)).status).toBe(status);
});

test('no value in any field of a task gets a 500', async () => {
  const task = buildTask();
  const values = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }));

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.keys(task), 'fieldUpdatedAt'),
      values,
      async (field, value) => {
        const { status } = await sendPush({ body: { tasks: [{ ...task, [field]: value }] } });
        expect([200, 400]).toContain(status);
      },
    ),
  );
});

describe('the request body', () => {
  test('of a push may be compressed with gzip', async () => {
    const rawBody = compressText(JSON.stringify({ tasks: [buildTask()] }));

    await sendPush({ rawBody, headers: GZIP_HEADERS });

    expect((await account.pull()).tasks).toHaveLength(1);
  });

  test('gets a 400 when its gzip data is cut short', async () => {
    const rawBody = compressText(JSON.stringify({ tasks: [buildTask()] })).slice(0, 40);

    expect((await sendPush({ rawBody, headers: GZIP_HEADERS })).status).toBe(400);
  });

  test('of a push may be 48 MB after decompression', async () => {
    const rawBody = compressText('{}'.padEnd(MAX_PUSH_BYTES));

    expect((await sendPush({ rawBody, headers: GZIP_HEADERS })).status).toBe(200);
  });

  test('of a push is refused above 48 MB after decompression', async () => {
    const rawBody = compressText('{}'.padEnd(MAX_PUSH_BYTES + 1));

    expect(await sendPush({ rawBody, headers: GZIP_HEADERS })).toMatchObject({
      status: 413,
      body: { code: 'payload_too_large', message: 'body: must not exceed 50331648 bytes' },
    });
  });

  test.each([
    [MAX_PUSH_VALUE_COUNT, 200],
    [MAX_PUSH_VALUE_COUNT + 1, 413],
  ])('of a push with %i JSON values gets %i', async (valueCount, status) => {
    const body = { unknownField: Array(valueCount - 2).fill(0) };

    expect((await sendPush({ body })).status).toBe(status);
  });

  test.each<[string, RequestOptions]>([
    ['missing', {}],
    ['plain text', { rawBody: '{}', headers: { 'content-type': 'text/plain' } }],
  ])('of a push gets a 400 when it is %s', async (_name, options) => {
    const response = await sendPush(options);

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });

  test('of a push is not read before authentication', async () => {
    const response = await sendPush({
      rawBody: 'not gzip',
      headers: GZIP_HEADERS,
      token: 'unknown',
    });

    expect(response.status).toBe(401);
  });

  test.each([
    [65_536, 200],
    [65_537, 413],
  ])('of another route with %i bytes after decompression gets %i', async (byteCount, status) => {
    const rawBody = compressText(JSON.stringify({ email: 'nobody@example.com' }).padEnd(byteCount));

    const response = await sendRequest(context.server.url, 'POST /auth/reset', {
      rawBody,
      headers: GZIP_HEADERS,
    });

    expect(response.status).toBe(status);
  });
});

describe('the row limits', () => {
  const buildGroups = (count: number) =>
    Array.from({ length: count }, (_, index) => buildGroup({ name: `Group ${index}` }));

  test('allow 50,000 live tasks, and name only the task that does not fit', async () => {
    const tasks = buildTasks(50_002);
    const [lastTask, surplusTask, replacementTask] = tasks.splice(49_999);
    await account.push({ tasks });

    const refusal = await sendPush({ body: { tasks: [lastTask, surplusTask] } });
    const tombstone = { id: tasks[0].id, deleted: true, updatedAt: DELETED_AT };
    const replacement = await sendPush({ body: { tasks: [lastTask, replacementTask, tombstone] } });

    expect(refusal.body).toEqual({
      code: 'limit_exceeded',
      message: 'tasks: an account has at most 50000 live rows',
      invalidIds: [surplusTask.id],
    });
    expect(replacement.status).toBe(200);
  });

  test('refuse group 501 and store nothing of that push', async () => {
    const groups = buildGroups(501);
    await account.push({ groups: groups.slice(0, 499) });
    const { cursor } = await account.pull();

    const response = await sendPush({ body: { groups, tasks: [buildTask()] } });

    expect(response.body).toMatchObject({ code: 'limit_exceeded', invalidIds: [groups[500].id] });
    expect(await account.pull(cursor)).toMatchObject({ tasks: [], groups: [] });
  });

  test('allow 500 groups, and do not count one that is merged', async () => {
    await account.push({ groups: buildGroups(500) });

    expect((await sendPush({ body: { groups: buildGroups(1) } })).status).toBe(200);
  });
});
