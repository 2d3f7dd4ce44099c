import assert from 'node:assert/strict';

import { addCalendarDays } from '@tickover/domain';
import type { ParsedMail } from 'mailparser';
import type { Pool } from 'pg';

import { MINUTE_MS, SECOND_MS } from '@/server/src/durations';
import { getDateInTimeZone } from '@/server/src/jobs/reminder-times';

import { buildTask } from '../builders/rows';
import { waitUntil } from '../faults/wait-until';
import { changeSettings } from '../server/reminder-helpers';
import type { SmtpListener } from '../server/smtp-listener';
import { signUpAccount, type TestAccount } from '../server/test-account';

const BATCH_SIZE = 30;
/** Longer than the lease of a killed instance, which is 3 minutes. */
const RECOVERY_TIMEOUT_MS = 5 * MINUTE_MS;

/** In this zone the run passes neither midnight nor the default reminder time. */
function getNoonTimeZone(): string {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

function getSenderName(message: ParsedMail): string | undefined {
  return message.from?.value[0].name;
}

/** Makes reminders due, and checks that each account gets one email. */
export class ReminderAudit {
  private readonly accounts: TestAccount[] = [];
  /** Accepted by SMTP from a process that was killed before its log write. These may be repeated. */
  private readonly unloggedMessages = new Set<ParsedMail>();

  constructor(
    private readonly smtp: SmtpListener,
    private readonly pool: Pool,
  ) {}

  /** Signs up accounts that have a task due tomorrow and no reminder due yet. */
  async signUpBatch(serverUrl: string): Promise<TestAccount[]> {
    const timezone = getNoonTimeZone();
    const dueDate = addCalendarDays(getDateInTimeZone(Date.now(), timezone), 1);
    const batch: TestAccount[] = [];
    while (batch.length < BATCH_SIZE) {
      const account = await signUpAccount(serverUrl, { timezone });
      await account.push({ tasks: [buildTask({ dueDate })] });
      batch.push(account);
    }
    this.accounts.push(...batch);
    return batch;
  }

  /** Makes the reminders of `batch` due. Resolves at its first email, with the sender's name. */
  async triggerBatch(batch: TestAccount[]): Promise<string | undefined> {
    await Promise.all(batch.map((account) => changeSettings(account, { reminderTime: '10:00' })));
    await waitUntil('a reminder is sent', () => this.listMessages(batch).length > 0);
    return getSenderName(this.listMessages(batch)[0]);
  }

  /** Call after the process is gone, and before its leases end. */
  async recordKill(instanceName: string): Promise<void> {
    const { rows } = await this.pool.query<{ owner_id: string }>(
      'select owner_id from reminder_log',
    );
    const loggedIds = new Set(rows.map((row) => row.owner_id));
    const unloggedAccounts = this.accounts.filter(({ profile }) => !loggedIds.has(profile.userId));
    for (const message of this.listMessages(unloggedAccounts)) {
      if (getSenderName(message) === instanceName) this.unloggedMessages.add(message);
    }
  }

  /** Waits until no reminder is due or leased, so that no further email can follow the check. */
  async assertSentOnce(): Promise<{ accountCount: number; duplicateCount: number }> {
    await waitUntil('no reminder is due', () => this.isJobIdle(), {
      timeoutMs: RECOVERY_TIMEOUT_MS,
      intervalMs: SECOND_MS,
    });
    for (const { email } of this.accounts) {
      const messages = this.smtp.getMessages(email);
      const loggedCount = messages.filter((message) => !this.unloggedMessages.has(message)).length;
      assert.equal(loggedCount, 1, `${email} got ${messages.length} emails, ${loggedCount} logged`);
    }
    return { accountCount: this.accounts.length, duplicateCount: this.unloggedMessages.size };
  }

  private listMessages(accounts: TestAccount[]): ParsedMail[] {
    return accounts.flatMap(({ email }) => this.smtp.getMessages(email));
  }

  private async isJobIdle(): Promise<boolean> {
    const { rowCount } = await this.pool.query(`
      select from reminder_schedules
      where next_run_at <= now() or lease_expires_at is not null or failure_count > 0`);
    return rowCount === 0;
  }
}
