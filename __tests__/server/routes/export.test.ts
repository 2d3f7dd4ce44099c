import type { ExportRequest } from '@tickover/domain';
import type { ParsedMail } from 'mailparser';

import { DAY_MS } from '@/server/src/durations';
import { createSmtpMailer } from '@/server/src/mail/smtp-mailer';
import { buildGroup, buildTask, buildTasks } from '@/test/builders/rows';
import { setUpTestServer } from '@/test/server/set-up-test-server';
import { startSmtpListener } from '@/test/server/smtp-listener';
import {
  createEmailAddress,
  sendRequest,
  signUpAccount,
  type TestAccount,
} from '@/test/server/test-account';
import { TEST_SENDER } from '@/test/server/test-server';

const CSV_HEADER = 'description,priority,due_date,group,recurrence,done,completed_at,notes';
const MARKUP_TASKS = [
  buildTask({ description: '=1+1' }),
  buildTask({ description: '<script>' }),
  buildTask({ description: 'Pay "A", B' }),
  buildTask({ description: 'Café', notes: 'Line 1\nLine 2' }),
];

const context = setUpTestServer();
let account: TestAccount;

beforeEach(async () => {
  account = await signUpAccount(context.server.url, { timezone: 'Pacific/Honolulu' });
});

function requestExport(to = account.email) {
  return account.send('POST /export', { format: 'csv', to });
}

/** The reply comes after delivery, so the message is read without waiting. */
async function exportList(format: ExportRequest['format']): Promise<ParsedMail> {
  await account.send('POST /export', { format, to: account.email });
  return context.server.smtp.getMessages(account.email)[0];
}

async function requestExportThrough(smtpUrl: string) {
  const instance = await context.server.startInstance({
    mailer: createSmtpMailer(smtpUrl, TEST_SENDER),
  });
  const body = { format: 'csv', to: account.email };
  const response = await sendRequest(instance.url, 'POST /export', { token: account.token, body });
  await instance.close();
  return response;
}

test('acceptance check 11: a CSV export arrives as an attachment with the eight columns', async () => {
  const group = buildGroup({ name: 'Bills' });
  const task = buildTask({ description: 'Pay rent', groupId: group.id, recurrence: 'monthly' });
  await account.push({ tasks: [task], groups: [group] });

  const { attachments } = await exportList('csv');

  expect(attachments).toMatchObject([{ contentType: 'text/csv' }]);
  expect(attachments[0].content.toString()).toBe(
    `\uFEFF${CSV_HEADER}\r\nPay rent,3,2027-01-12,Bills,monthly,false,,\r\n`,
  );
});

test('the file name has the date in the time zone of the account', async () => {
  expect((await exportList('html')).attachments[0].filename).toBe('tickover-2027-01-11.html');
});

test('the export has the live tasks in the default order', async () => {
  await account.push({
    tasks: [
      buildTask({ description: 'Later', dueDate: '2027-02-01' }),
      buildTask({ description: 'Earlier', done: true }),
      { id: buildTask().id, deleted: true, updatedAt: '2027-01-01T00:00:00.000Z' },
    ],
  });

  const { attachments, text } = await exportList('csv');

  expect(attachments[0].content.toString()).toMatch(/notes\r\nEarlier,.*\r\nLater,.*\r\n$/);
  expect(text).toContain('(2 tasks)');
});

test('user text stays text in the CSV file', async () => {
  await account.push({ tasks: MARKUP_TASKS });

  const { attachments } = await exportList('csv');

  expect(attachments[0].content.toString().split('\r\n').slice(1, -1)).toEqual([
    `"'=1+1",3,2027-01-12,,none,false,,`,
    '<script>,3,2027-01-12,,none,false,,',
    '"Pay ""A"", B",3,2027-01-12,,none,false,,',
    'Café,3,2027-01-12,,none,false,,"Line 1\nLine 2"',
  ]);
});

test('user text stays text in the HTML file', async () => {
  await account.push({ tasks: MARKUP_TASKS });

  const html = (await exportList('html')).attachments[0].content.toString();

  expect(html).toMatch(/=1\+1.*&lt;script&gt;.*Pay &quot;A&quot;, B.*Café.*Line 1\nLine 2/s);
});

test('another recipient is told which account sent the list', async () => {
  const recipient = createEmailAddress();

  await requestExport(recipient);

  expect(context.server.smtp.getMessages(recipient)[0].text).toContain(account.email);
});

test.each(['a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  'the recipient %j is refused',
  async (to) => {
    expect((await requestExport(to)).body.message).toMatch(/^to: /);
  },
);

test('a recipient that the mail server refuses gets recipient_rejected', async () => {
  context.server.smtp.refuseRecipient(account.email, 550);

  expect(await requestExport()).toMatchObject({
    status: 422,
    body: { code: 'recipient_rejected' },
  });
});

test('an SMTP outage gets mail_unavailable', async () => {
  const smtp = await startSmtpListener();
  await smtp.close();

  expect(await requestExportThrough(smtp.url)).toMatchObject({
    status: 502,
    body: { code: 'mail_unavailable' },
  });
});

test('an email that is too large for the mail server gets payload_too_large', async () => {
  const smtp = await startSmtpListener({ maxMessageBytes: 100 });

  const response = await requestExportThrough(smtp.url);
  await smtp.close();

  expect(response.body.code).toBe('payload_too_large');
});

test('a list above 48 MB is refused', async () => {
  const notes = 'n'.repeat(20_000);
  await account.push({ tasks: buildTasks(1_240, { notes }) });
  await account.push({ tasks: buildTasks(1_240, { notes }) });

  expect((await requestExport()).body.message).toBe(
    'An export has at most 50331648 bytes of tasks',
  );
});

test('a list that is above 48 MB once escaped as HTML is refused', async () => {
  await account.push({ tasks: buildTasks(510, { notes: '&'.repeat(20_000) }) });

  const response = await account.send('POST /export', { format: 'html', to: account.email });

  expect(response.status).toBe(413);
});

test('an account sends 10 exports a day', async () => {
  const responses = await Promise.all(Array.from({ length: 11 }, () => requestExport()));
  context.now += DAY_MS;
  const nextDayResponse = await requestExport();

  expect(responses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(200), 429]);
  expect(nextDayResponse.status).toBe(200);
});

test('a failed export does not count towards the limit', async () => {
  const acceptRecipient = context.server.smtp.refuseRecipient(account.email, 451);
  await Promise.all(Array.from({ length: 10 }, () => requestExport()));
  acceptRecipient();

  expect((await requestExport()).status).toBe(200);
});
