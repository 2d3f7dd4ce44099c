import { buildGroup, buildTask } from '@/test/builders/rows';
import { setUpTestServer } from '@/test/server/set-up-test-server';
import { signUpAccount, type TestAccount } from '@/test/server/test-account';

function buildGroupOfYear(name: string, year: number) {
  const createdAt = `${year}-01-01T00:00:00.000Z`;
  return buildGroup({ name, createdAt, updatedAt: createdAt });
}

const LATER = '2027-01-01T00:00:00.000Z';
const olderGroup = buildGroupOfYear('Caf\u00E9', 2024);
const newerGroup = buildGroupOfYear(' CAFE\u0301 ', 2025);
const task = buildTask({ groupId: newerGroup.id });

const context = setUpTestServer();
let account: TestAccount;

beforeEach(async () => {
  account = await signUpAccount(context.server.url);
});

test('sync rule 10: of two groups with one name, the older is kept', async () => {
  await account.push({ groups: [newerGroup] });

  await account.push({ groups: [olderGroup] });

  expect((await account.pull()).groups).toMatchObject([
    { id: olderGroup.id, deleted: false },
    { id: newerGroup.id, deleted: true, mergedInto: olderGroup.id },
  ]);
});

test('sync rule 10: stored tasks of the merged group are repointed and pulled again', async () => {
  await account.push({ groups: [newerGroup], tasks: [task] });
  const { cursor } = await account.pull();

  await account.push({ groups: [olderGroup] });

  expect((await account.pull(cursor)).tasks).toMatchObject([{ groupId: olderGroup.id }]);
});

test('sync rule 10: a task that arrives later is repointed', async () => {
  await account.push({ groups: [olderGroup, newerGroup] });

  await account.push({ tasks: [task] });

  expect((await account.pull()).tasks).toMatchObject([{ groupId: olderGroup.id }]);
});

test('sync rule 10: a task follows a chain of merges', async () => {
  const oldestGroup = buildGroupOfYear('café', 2023);
  await account.push({ groups: [olderGroup, newerGroup] });
  await account.push({ groups: [oldestGroup] });

  await account.push({ tasks: [task] });

  expect((await account.pull()).tasks).toMatchObject([{ groupId: oldestGroup.id }]);
});

test('sync rule 10: a rename to an existing name merges the groups', async () => {
  await account.push({ groups: [olderGroup, { ...newerGroup, name: 'Work' }], tasks: [task] });

  await account.push({ groups: [{ ...newerGroup, updatedAt: LATER }] });

  expect((await account.pull()).tasks).toMatchObject([{ groupId: olderGroup.id }]);
});

test('sync rule 10: two groups that exchange names in one push both stay', async () => {
  const [home, work] = [buildGroup({ name: 'Home' }), buildGroup({ name: 'Work' })];
  await account.push({ groups: [home, work] });

  await account.push({
    groups: [
      { ...home, name: 'Work', updatedAt: LATER },
      { ...work, name: 'Home', updatedAt: LATER },
    ],
  });

  expect((await account.pull()).groups).toMatchObject([{ name: 'Work' }, { name: 'Home' }]);
});

test('sync rule 10: repointing does not override an edit that was queued before it', async () => {
  await account.push({ groups: [olderGroup, newerGroup], tasks: [task] });

  await account.push({ tasks: [{ ...task, groupId: null, updatedAt: LATER }] });

  expect((await account.pull()).tasks).toMatchObject([{ groupId: null }]);
});

test('sync rule 10: a repeat of the push does not undo the merge', async () => {
  const push = { groups: [olderGroup, newerGroup], tasks: [task] };
  await account.push(push);
  const { tasks, groups } = await account.pull();

  await account.push(push);

  expect(await account.pull()).toMatchObject({ tasks, groups });
});

test('a cycle of mergedInto values does not block a push', async () => {
  const groups = [
    { id: olderGroup.id, deleted: true, updatedAt: LATER, mergedInto: newerGroup.id },
    { id: newerGroup.id, deleted: true, updatedAt: LATER, mergedInto: olderGroup.id },
  ];

  await account.push({ groups, tasks: [task] });

  expect((await account.pull()).tasks).toMatchObject([{ id: task.id }]);
});
