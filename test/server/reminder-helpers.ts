import { formatStamp, type ProfileSettings } from '@tickover/domain';

import { sendDueReminders } from '@/server/src/jobs/send-due-reminders';

import type { TestAccount } from './test-account';
import type { TestInstance } from './test-server';

/** Runs one worker of the reminder job until no account is due. */
export function runReminderJob({ app, dependencies }: TestInstance): Promise<void> {
  return sendDueReminders({ ...dependencies, log: app.log });
}

/** Pushes a change of the account's settings that is stamped with the server's time. */
export async function changeSettings(
  account: TestAccount,
  changes: Partial<ProfileSettings>,
): Promise<void> {
  const { profile, serverTime } = await account.pull();
  const updatedAt = formatStamp(
    Math.max(Date.parse(serverTime), Date.parse(profile.updatedAt) + 1),
  );
  await account.push({ profile: { ...profile, ...changes, updatedAt, fieldUpdatedAt: undefined } });
}
