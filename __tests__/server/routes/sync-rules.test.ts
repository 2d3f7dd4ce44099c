import { applyStampedChanges, formatStamp, type Task, TASK_MERGE_UNITS } from '@tickover/domain';
import { sql } from 'kysely';

import { changeEpoch } from '@/server/src/repositories/sync-epoch';
import { buildGroup, buildTask, buildTasks } from '@/test/builders/rows';
import { setUpTestServer, START_TIME } from '@/test/server/set-up-test-server';
import {
  sendRequest,
  signUpAccount,
  TEST_PASSWORD,
  type TestAccount,
} from '@/test/server/test-account';

const EARLIER = START_TIME - 2_000;
const LATER = START_TIME - 1_000;

const context = setUpTestServer();
let account: TestAccount;

beforeEach(async () => {
  account = await signUpAccount(context.server.url);
});

function editTask(task: Task, changes: Partial<Task>, stamp: number): Task {
  return applyStampedChanges(task, changes, TASK_MERGE_UNITS, stamp);
}

function buildTombstone({ id }: { id: string }, stamp: number) {
  return { id, deleted: true, updatedAt: formatStamp(stamp) };
}

async function pushInOrder(...rows: object[]): Promise<void> {
  for (const row of rows) await account.push({ tasks: [row] });
}

test('sync rule 1: a later tombstone wins whole and keeps no content', async () => {
  const task = buildTask({ notes: 'Private' });

  await pushInOrder(task, { ...task, ...buildTombstone(task, LATER) });

  expect((await account.pull()).tasks).toEqual([buildTombstone(task, LATER)]);
});

test('sync rule 1: a live row wins a tie with a tombstone', async () => {
  const task = buildTask({ updatedAt: formatStamp(LATER) });

  await pushInOrder(buildTombstone(task, LATER), task);

  expect((await account.pull()).tasks).toMatchObject([{ deleted: false }]);
});

test('sync rule 1: a group has a tombstone too', async () => {
  const group = buildGroup();
  await account.push({ groups: [buildTombstone(group, LATER)] });

  await account.push({ groups: [group] });

  expect((await account.pull()).groups).toEqual([buildTombstone(group, LATER)]);
});

test('sync rule 2: edits of different fields are both kept', async () => {
  const task = buildTask();

  await pushInOrder(
    editTask(task, { notes: 'From a browser' }, LATER),
    editTask(task, { priority: 1 }, EARLIER),
  );

  expect((await account.pull()).tasks).toMatchObject([{ notes: 'From a browser', priority: 1 }]);
});

test('sync rule 2: a row with no field stamps uses its updatedAt for every field', async () => {
  const task = buildTask();

  await pushInOrder(editTask(task, { notes: 'Earlier' }, EARLIER), {
    ...task,
    priority: 1,
    updatedAt: formatStamp(LATER),
  });

  expect((await account.pull()).tasks).toMatchObject([{ notes: '', priority: 1 }]);
});

test('sync rule 2: the profile merges field by field', async () => {
  const { profile } = account;
  const editProfile = (field: string, value: string) => ({
    profile: {
      ...profile,
      [field]: value,
      fieldUpdatedAt: { ...profile.fieldUpdatedAt, [field]: LATER },
    },
  });

  await account.push(editProfile('reminderTime', '07:30'));
  await account.push(editProfile('language', 'fr'));

  expect((await account.pull()).profile).toMatchObject({ reminderTime: '07:30', language: 'fr' });
});

test('sync rule 3: a row comes back with its stamps unchanged', async () => {
  const task = editTask(buildTask(), { notes: 'Line 1\nLine "2" \\ 🙂\u2028' }, EARLIER);

  await pushInOrder(task);

  expect((await account.pull()).tasks).toEqual([{ ...task, ownerId: account.profile.userId }]);
});

test('sync rule 4: a late copy of a successor does not reopen it', async () => {
  const successor = buildTask({ fieldUpdatedAt: { done: 0 } });
  const completion = { done: true, completedAt: formatStamp(EARLIER) };

  await pushInOrder(editTask(successor, completion, EARLIER), {
    ...successor,
    updatedAt: formatStamp(LATER),
  });

  expect((await account.pull()).tasks).toMatchObject([completion]);
});

test('sync rule 5: the cursor is the server time in microseconds', async () => {
  await pushInOrder(buildTask());

  expect((await account.pull()).cursor).toBe(`${START_TIME}000`);
});

test('sync rule 5: revisions rise when the server clock goes back', async () => {
  await pushInOrder(buildTask());
  const { cursor } = await account.pull();
  const task = buildTask();

  context.now -= 60_000;
  await pushInOrder(task);

  expect((await account.pull(cursor)).tasks).toMatchObject([{ id: task.id }]);
});

test('sync rule 5: a reader misses no row of concurrent pushes to two instances', async () => {
  const otherInstance = await context.server.startInstance();
  const tasks = buildTasks(100);
  const pulledIds: string[] = [];
  let cursor = '0';
  const pullNextPage = async () => {
    const page = await account.pull(cursor);
    pulledIds.push(...page.tasks.map((task) => task.id));
    cursor = page.cursor;
  };

  let isPushing = true;
  const pushes = Promise.all(
    tasks.map((task, index) =>
      sendRequest(index % 2 ? otherInstance.url : context.server.url, 'POST /sync', {
        token: account.token,
        body: { tasks: [task] },
      }),
    ),
  ).finally(() => (isPushing = false));
  while (isPushing) await pullNextPage();
  await pushes;
  await pullNextPage();
  await otherInstance.close();

  expect(pulledIds.sort()).toEqual(tasks.map((task) => task.id));
});

test('sync rule 6: a page is capped by rows, with tasks and groups in one revision order', async () => {
  const tasks = buildTasks(2_000);
  await account.push({ tasks, groups: [buildGroup()] });

  const firstPage = await account.pull();
  const lastPage = await account.pull(firstPage.cursor);

  expect([firstPage.groups.length, firstPage.tasks.length, firstPage.hasMore]).toEqual([
    1,
    1_999,
    true,
  ]);
  expect(lastPage).toMatchObject({ tasks: [{ id: tasks[1_999].id }], groups: [], hasMore: false });
});

test('sync rule 6: a page is capped by bytes', async () => {
  await account.push({ tasks: buildTasks(100, { notes: 'n'.repeat(20_000) }) });

  const firstPage = await account.pull();

  expect([firstPage.tasks.length, firstPage.hasMore]).toEqual([74, true]);
  expect((await account.pullAll()).tasks).toHaveLength(100);
});

test('sync rule 7: a repeated push changes nothing', async () => {
  const push = { tasks: [buildTask(), buildTombstone(buildTask(), LATER)], groups: [buildGroup()] };
  await account.push(push);
  const { cursor } = await account.pull();

  await account.push(push);

  expect(await account.pull(cursor)).toMatchObject({ tasks: [], groups: [], cursor });
});

test('sync rule 7: a client whose row loses gets the winner on its next pull', async () => {
  const task = buildTask();
  await pushInOrder(editTask(task, { notes: 'Winner' }, LATER));
  const { cursor } = await account.pull();

  await pushInOrder(editTask(task, { notes: 'Loser' }, EARLIER));

  expect((await account.pull(cursor)).tasks).toMatchObject([{ notes: 'Winner' }]);
});

test.each([
  [60_000, 200],
  [60_001, 400],
])('sync rule 8: a stamp %i ms ahead gets %i', async (leadMs, status) => {
  const stamp = START_TIME + leadMs;
  const updatedAt = formatStamp(stamp);
  const pushes = [
    { tasks: [buildTask({ updatedAt })] },
    { tasks: [buildTask({ fieldUpdatedAt: { notes: stamp } })] },
    { groups: [buildTombstone(buildGroup(), stamp)] },
    { profile: { ...account.profile, updatedAt } },
  ];

  for (const push of pushes) expect((await account.send('POST /sync', push)).status).toBe(status);
});

test('sync rule 9: a push that fails in its last batch stores nothing', async () => {
  const { schema } = context.server.database;
  await schema
    .alterTable('tasks')
    .addCheckConstraint('fail_write', sql`group_id <> 'fails'`)
    .execute();
  const tasks = [...buildTasks(1_000), buildTask({ groupId: 'fails' })];

  const response = await account.send('POST /sync', { tasks, groups: [buildGroup()] });

  expect(response).toMatchObject({ status: 500, body: { code: 'internal_error' } });
  expect(await account.pull()).toMatchObject({ tasks: [], groups: [] });
});

describe('sync rule 11: an account', () => {
  let otherAccount: TestAccount;
  const group = buildGroup();
  const task = buildTask({ description: 'Private', groupId: group.id });

  beforeEach(async () => {
    otherAccount = await signUpAccount(context.server.url);
    await otherAccount.push({ tasks: [task], groups: [group] });
  });

  test("pulls only its own rows, even with another account's IDs", async () => {
    await pushInOrder(buildTask({ id: task.id, description: 'Mine' }));

    expect(await account.pull()).toMatchObject({ tasks: [{ description: 'Mine' }], groups: [] });
  });

  test("cannot change another account's rows or profile by naming its IDs", async () => {
    const expectedPull = await otherAccount.pull();
    const updatedAt = formatStamp(START_TIME + 1);

    await account.push({
      tasks: [{ ...task, ownerId: otherAccount.profile.userId, notes: 'Changed', updatedAt }],
      groups: [{ ...buildTombstone(group, LATER), mergedInto: 'another-group' }],
      profile: { ...otherAccount.profile, reminderTime: '23:00', updatedAt },
    });

    expect(await otherAccount.pull()).toEqual(expectedPull);
  });

  test('exports only its own rows', async () => {
    await pushInOrder(buildTask({ description: 'Mine', groupId: group.id }));

    await account.send('POST /export', { format: 'csv', to: account.email });

    const [message] = context.server.smtp.getMessages(account.email);
    expect(message.attachments[0].content.toString()).toMatch(
      /notes\r\nMine,3,2027-01-12,,none,false,,\r\n$/,
    );
  });

  test("is deleted without another account's rows", async () => {
    await pushInOrder(task);

    await account.send('DELETE /account', { password: TEST_PASSWORD });

    expect((await otherAccount.pull()).tasks).toHaveLength(1);
  });
});

test('sync rule 12: a push with an old epoch gets 409 and stores nothing', async () => {
  const { epoch } = await account.pull();
  const newEpoch = await changeEpoch(context.server.database);

  const response = await account.send('POST /sync', { tasks: [buildTask()], epoch });

  expect(response).toMatchObject({ status: 409, body: { code: 'epoch_mismatch' } });
  expect(await account.pull()).toMatchObject({ tasks: [], epoch: newEpoch });
});
