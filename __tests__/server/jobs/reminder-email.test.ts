import type { SignupRequest, Task } from '@tickover/domain';
import type { ParsedMail } from 'mailparser';

import { DAY_MS } from '@/server/src/durations';
import { buildGroup, buildTask, buildTasks } from '@/test/builders/rows';
import { runReminderJob } from '@/test/server/reminder-helpers';
import { setUpTestServer } from '@/test/server/set-up-test-server';
import { signUpAccount, type TestAccount } from '@/test/server/test-account';
import { TEST_PUBLIC_URL } from '@/test/server/test-server';

const TOMORROW = '2027-01-13';
const group = buildGroup({ name: 'Bills & <b>' });
const context = setUpTestServer();

async function receiveReminder(
  tasks: Task[],
  fields: Partial<SignupRequest> = {},
): Promise<{ account: TestAccount; message: ParsedMail }> {
  const account = await signUpAccount(context.server.url, fields);
  await account.push({ tasks, groups: [group] });
  context.now = Date.parse('2027-01-12T09:00Z');
  await runReminderJob(context.server);
  return { account, message: context.server.smtp.getMessages(account.email)[0] };
}

function getHeader({ headerLines }: ParsedMail, name: string): string {
  const line = headerLines.find(({ key }) => key === name)?.line ?? '';
  return line.slice(`${name}:`.length).trim();
}

test("acceptance check 12: in web storage, one email at 09:00 lists tomorrow's incomplete tasks", async () => {
  const { message } = await receiveReminder([
    buildTask({ description: 'Return books', dueDate: TOMORROW }),
    buildTask({ description: 'Pay rent', dueDate: TOMORROW, priority: 1, groupId: group.id }),
    buildTask({ description: 'Done', dueDate: TOMORROW, done: true }),
    buildTask({ description: 'Due today', dueDate: '2027-01-12' }),
    buildTask({ description: 'Due later', dueDate: '2027-01-14' }),
  ]);

  expect(message.subject).toBe('2 tasks due tomorrow');
  expect(message.text?.match(/^- .*/gm)).toEqual([
    '- Pay rent (Priority 1, Bills & <b>)',
    '- Return books (Priority 3)',
  ]);
});

test('the email lists 1,000 tasks and counts the rest', async () => {
  const { message } = await receiveReminder(buildTasks(1_002, { dueDate: TOMORROW }));

  expect(message.subject).toBe('1,002 tasks due tomorrow');
  expect(message.text?.match(/^- .*/gm)).toHaveLength(1_000);
  expect(message.text).toContain('Not shown here: 2 tasks.');
});

test('each listed task is recorded in the reminder log', async () => {
  const task = buildTask({ dueDate: TOMORROW });

  await receiveReminder([task]);

  const query = context.server.database.selectFrom('reminder_log').selectAll();
  expect(await query.where('task_id', '=', task.id).execute()).toMatchObject([
    { due_date: TOMORROW, sent_at: new Date('2027-01-12T09:00Z') },
  ]);
});

test('the email has no task or group of another account with the same IDs', async () => {
  const task = buildTask({ description: 'Mine', dueDate: TOMORROW, groupId: 'shared-id' });
  const otherAccount = await signUpAccount(context.server.url);
  await otherAccount.push({
    tasks: [{ ...task, description: 'Private' }],
    groups: [buildGroup({ id: 'shared-id' })],
  });

  const { message } = await receiveReminder([task]);

  expect(message.text?.match(/^- .*/gm)).toEqual(['- Mine (Priority 3)']);
});

test('the HTML part escapes user text', async () => {
  const { message } = await receiveReminder([
    buildTask({ description: '<script>', dueDate: TOMORROW, groupId: group.id }),
  ]);

  expect(message.html).toMatch(/&lt;script&gt;.*Bills &amp; &lt;b&gt;/);
  expect(message.html).not.toMatch(/<script>|<b>/);
});

test('the email links to the browser version', async () => {
  const { message } = await receiveReminder([buildTask({ dueDate: TOMORROW })]);

  expect(message.html).toContain(`href="${TEST_PUBLIC_URL}/"`);
});

test.each([
  ['en', 1, 'Wednesday 13 January 2027\n1 task due tomorrow'],
  ['es', 2, 'Miércoles 13 de enero de 2027\n2 tareas para mañana'],
  ['fr', 1, 'Mercredi 13 janvier 2027\n1 tâche pour demain'],
  ['it', 2, 'Mercoledì 13 gennaio 2027\n2 attività in scadenza domani'],
] as const)(
  'the date and the count follow the language %s',
  async (language, taskCount, heading) => {
    const { message } = await receiveReminder(buildTasks(taskCount, { dueDate: TOMORROW }), {
      language,
    });

    expect(message.text).toContain(heading);
  },
);

describe('the unsubscribe link', () => {
  let account: TestAccount;
  let message: ParsedMail;
  let url: string;

  beforeEach(async () => {
    const tasks = [buildTask({ dueDate: TOMORROW }), buildTask({ dueDate: '2027-01-14' })];
    ({ account, message } = await receiveReminder(tasks));
    url = getHeader(message, 'list-unsubscribe')
      .slice(1, -1)
      .replace(TEST_PUBLIC_URL, context.server.url);
  });

  test('is announced as one-click', () => {
    expect(getHeader(message, 'list-unsubscribe-post')).toBe('List-Unsubscribe=One-Click');
  });

  test('shows a form and changes nothing on GET', async () => {
    const response = await fetch(url);

    expect(await response.text()).toContain('<form method="post"');
    expect((await account.pull()).profile.remindersOn).toBe(true);
  });

  test.each([
    ['URL-encoded', new URLSearchParams()],
    ['multipart', new FormData()],
  ])('turns reminders off on a %s POST', async (_encoding, body) => {
    body.append('List-Unsubscribe', 'One-Click');

    await fetch(url, { method: 'POST', body });

    expect((await account.pull()).profile.remindersOn).toBe(false);
  });

  test('stops the next email, even after a device pushes its old profile', async () => {
    await fetch(url, { method: 'POST' });
    await account.push({ profile: account.profile });

    context.now += DAY_MS;
    await runReminderJob(context.server);

    expect(context.server.smtp.getMessages(account.email)).toHaveLength(1);
  });

  test.each(['x', '%00'])('gets a 404 page when %s is appended to its token', async (suffix) => {
    const response = await fetch(url + suffix, { method: 'POST' });

    expect(response.status).toBe(404);
    expect(await response.text()).toContain('This link doesn’t work');
  });
});
