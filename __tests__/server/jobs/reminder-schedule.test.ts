import { addCalendarDays, type ProfileSettings } from '@tickover/domain';
import { sql } from 'kysely';

import { MINUTE_MS } from '@/server/src/durations';
import { deleteExpiredRows } from '@/server/src/jobs/delete-expired-rows';
import { processReminder } from '@/server/src/jobs/process-reminder';
import { createSmtpMailer } from '@/server/src/mail/smtp-mailer';
import { claimDueReminder } from '@/server/src/repositories/reminder-schedules';
import { buildTask } from '@/test/builders/rows';
import { changeSettings, runReminderJob } from '@/test/server/reminder-helpers';
import { setUpTestServer } from '@/test/server/set-up-test-server';
import { startSmtpListener } from '@/test/server/smtp-listener';
import { signUpAccount, type TestAccount } from '@/test/server/test-account';
import { TEST_SENDER } from '@/test/server/test-server';

const context = setUpTestServer();

afterEach(() => context.server.database.deleteFrom('accounts').execute());

/** Creates an account with a task due on each of the six days around the clock's date. */
async function createAccount(settings: Partial<ProfileSettings> = {}): Promise<TestAccount> {
  const today = new Date(context.now).toISOString().slice(0, 10);
  const account = await signUpAccount(context.server.url);
  await account.push({
    tasks: [-1, 0, 1, 2, 3, 4].map((offset) =>
      buildTask({ dueDate: addCalendarDays(today, offset) }),
    ),
  });
  await changeSettings(account, settings);
  return account;
}

async function runJobAt(time: string): Promise<void> {
  context.now = Date.parse(time);
  await runReminderJob(context.server);
}

function countEmails({ email }: TestAccount): number {
  return context.server.smtp.getMessages(email).length;
}

/** Runs the job every 15 minutes for `hourCount` hours. Returns the times at which it sent an email. */
async function getSendTimes(account: TestAccount, hourCount: number): Promise<string[]> {
  const sendTimes: string[] = [];
  for (let step = 0; step < hourCount * 4; step += 1) {
    const previousCount = countEmails(account);
    await runReminderJob(context.server);
    if (countEmails(account) > previousCount)
      sendTimes.push(new Date(context.now).toISOString().slice(0, 16));
    context.now += 15 * MINUTE_MS;
  }
  return sendTimes;
}

describe('the reminder time', () => {
  test.each([
    ['Asia/Kathmandu', '09:00', '2027-01-11T18:15Z', ['2027-01-12T03:15', '2027-01-13T03:15']],
    ['Pacific/Kiritimati', '09:00', '2027-01-11T10:00Z', ['2027-01-11T19:00', '2027-01-12T19:00']],
    ['Pacific/Pago_Pago', '23:45', '2027-01-12T11:00Z', ['2027-01-13T10:45', '2027-01-14T10:45']],
  ])('in %s at %s gives one email a day', async (timezone, reminderTime, startTime, sendTimes) => {
    context.now = Date.parse(startTime);
    const account = await createAccount({ timezone, reminderTime });

    expect(await getSendTimes(account, 48)).toEqual(sendTimes);
  });

  test.each([
    ['Europe/Berlin', '02:30', '2027-03-27T23:00Z', ['2027-03-28T01:30', '2027-03-29T00:30']],
    ['America/Santiago', '00:00', '2027-09-05T04:00Z', ['2027-09-05T04:00', '2027-09-06T03:00']],
    ['America/Nuuk', '23:30', '2027-03-27T12:00Z', ['2027-03-28T00:30', '2027-03-29T00:30']],
  ])(
    'in a daylight-saving gap (%s, %s) gives one email that day',
    async (timezone, reminderTime, startTime, sendTimes) => {
      context.now = Date.parse(startTime);
      const account = await createAccount({ timezone, reminderTime });

      expect(await getSendTimes(account, 40)).toEqual(sendTimes);
    },
  );

  test('in a daylight-saving overlap gives one email that day', async () => {
    context.now = Date.parse('2027-10-30T22:00Z');
    const account = await createAccount({ timezone: 'Europe/Berlin', reminderTime: '02:30' });

    expect(await getSendTimes(account, 25)).toEqual([
      expect.stringMatching(/^2027-10-31T0[01]:30$/),
    ]);
  });

  test('decides "tomorrow" by the local date', async () => {
    const account = await createAccount({ timezone: 'Pacific/Kiritimati' });

    await runJobAt('2027-01-12T19:00Z');

    expect(context.server.smtp.getMessages(account.email)[0].text).toContain('14 January 2027');
  });

  test('gives no email when nothing is due', async () => {
    const account = await signUpAccount(context.server.url);

    expect(await getSendTimes(account, 2)).toEqual([]);
  });
});

describe('a change of settings', () => {
  test("before the email moves today's email", async () => {
    const account = await createAccount();

    await changeSettings(account, { reminderTime: '10:30' });

    expect(await getSendTimes(account, 4)).toEqual(['2027-01-12T10:30']);
  });

  test("to a time that has passed sends today's email at once", async () => {
    const account = await createAccount({ reminderTime: '07:00' });

    expect(await getSendTimes(account, 4)).toEqual(['2027-01-12T08:00']);
  });

  test('that turns reminders off stops the email', async () => {
    const account = await createAccount({ remindersOn: false });

    expect(await getSendTimes(account, 2)).toEqual([]);
  });

  test.each<[string, Partial<ProfileSettings>[], string]>([
    ['a later time', [{ reminderTime: '10:00' }], '2027-01-13T10:00'],
    ['a zone to the west', [{ timezone: 'America/New_York' }], '2027-01-13T14:00'],
    ['a zone that is on the previous date', [{ timezone: 'Pacific/Honolulu' }], '2027-01-13T19:00'],
    ['off and on again', [{ remindersOn: false }, { remindersOn: true }], '2027-01-13T09:00'],
  ])('after the email (%s) gives no second email that day', async (_name, changes, sendTime) => {
    const account = await createAccount();
    await runJobAt('2027-01-12T09:00Z');

    for (const change of changes) await changeSettings(account, change);

    expect(await getSendTimes(account, 36)).toEqual([sendTime]);
  });

  test('to a zone that is on the next date gives no second email at once', async () => {
    const account = await createAccount({ timezone: 'Pacific/Honolulu' });
    await runJobAt('2027-01-12T19:00Z');

    await changeSettings(account, { timezone: 'Pacific/Kiritimati' });

    expect(await getSendTimes(account, 25)).toEqual(['2027-01-13T19:00']);
  });

  test('while the job holds the account is not lost', async () => {
    const { database, dependencies, app } = context.server;
    const account = await createAccount();
    context.now = Date.parse('2027-01-12T09:00Z');
    const claim = await claimDueReminder(database, context.now);

    await changeSettings(account, { remindersOn: false });
    await processReminder({ ...dependencies, log: app.log }, claim!);

    expect(await getSendTimes(account, 25)).toEqual([]);
  });
});

describe('the job', () => {
  test('sends one email to each account when it runs twice on each of two instances', async () => {
    const accounts = await Promise.all(Array.from({ length: 12 }, () => createAccount()));
    const otherInstance = await context.server.startInstance();
    context.now = Date.parse('2027-01-12T09:00Z');

    await Promise.all(
      [context.server, otherInstance, context.server, otherInstance].map(runReminderJob),
    );
    await otherInstance.close();

    expect(accounts.map(countEmails)).toEqual(Array(12).fill(1));
  });

  test('sends one email after days of downtime', async () => {
    const account = await createAccount();

    context.now = Date.parse('2027-01-14T20:00Z');

    expect(await getSendTimes(account, 6)).toEqual(['2027-01-14T20:00']);
  });

  test('sends nothing again after a restart', async () => {
    const account = await createAccount();
    await runJobAt('2027-01-12T09:00Z');
    const restartedInstance = await context.server.startInstance();

    await runReminderJob(restartedInstance);
    await restartedInstance.close();

    expect(countEmails(account)).toBe(1);
  });

  test("continues a killed instance's claim when its lease ends", async () => {
    const account = await createAccount();
    context.now = Date.parse('2027-01-12T09:00Z');
    await claimDueReminder(context.server.database, context.now);

    expect(await getSendTimes(account, 1)).toEqual(['2027-01-12T09:15']);
  });

  test('retries after an SMTP outage', async () => {
    const account = await createAccount();
    const stoppedSmtp = await startSmtpListener();
    await stoppedSmtp.close();
    const instance = await context.server.startInstance({
      mailer: createSmtpMailer(stoppedSmtp.url, TEST_SENDER),
    });
    context.now = Date.parse('2027-01-12T09:00Z');
    await runReminderJob(instance);
    await instance.close();

    await runJobAt('2027-01-12T09:01Z');

    expect(countEmails(account)).toBe(1);
  });

  test("does not let one account's SMTP failure delay another", async () => {
    const failingAccount = await createAccount({ reminderTime: '08:59' });
    const account = await createAccount();
    context.server.smtp.refuseRecipient(failingAccount.email, 451);

    await runJobAt('2027-01-12T09:00Z');

    expect([failingAccount, account].map(countEmails)).toEqual([0, 1]);
  });

  test('does not retry a permanently refused address until the next day', async () => {
    const account = await createAccount();
    const acceptRecipient = context.server.smtp.refuseRecipient(account.email, 550);
    await runJobAt('2027-01-12T09:00Z');
    acceptRecipient();

    expect(await getSendTimes(account, 25)).toEqual(['2027-01-13T09:00']);
  });

  test('does not send again when the log write fails at first', async () => {
    const { database, smtp } = context.server;
    const account = await createAccount();
    await sql`
      create sequence write_count;
      alter table reminder_log add constraint fail_once check (nextval('write_count') > 1)
    `.execute(database);

    await getSendTimes(account, 2);

    expect(smtp.getMessages(account.email)).toHaveLength(1);
  });
});

test.each(['sessions', 'rate_limits', 'reminder_log'] as const)(
  'clean-up deletes only expired rows of %s',
  async (table) => {
    const { database, dependencies, app } = context.server;
    const cleanUpAndCount = async (): Promise<number> => {
      await deleteExpiredRows({ ...dependencies, log: app.log });
      return (await database.selectFrom(table).selectAll().execute()).length;
    };
    await createAccount({ reminderTime: '08:00' });
    await runReminderJob(context.server);

    expect(await cleanUpAndCount()).toBeGreaterThan(0);
    context.now = Date.parse('2029-01-01T00:00Z');
    expect(await cleanUpAndCount()).toBe(0);
  },
);
