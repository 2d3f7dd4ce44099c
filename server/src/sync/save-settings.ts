import { compareFields, type ProfileSettings } from '@tickover/domain';

import type { Database } from '../database/database';
import { type Account, updateAccount } from '../repositories/accounts';
import { resetReminderSchedule } from '../repositories/reminder-schedules';

const SCHEDULE_FIELDS = ['remindersOn', 'reminderTime', 'timezone'] as const;

/** `account` must be locked by `transaction`. */
export async function saveSettings(
  transaction: Database,
  account: Account,
  settings: ProfileSettings,
  now: number,
): Promise<void> {
  if (settings === account.settings) return;

  await updateAccount(transaction, account.id, { settings: JSON.stringify(settings) });
  if (compareFields(settings, account.settings, SCHEDULE_FIELDS) !== 0) {
    // The reminder job decides on its next run whether today's email is due.
    await resetReminderSchedule(
      transaction,
      account.id,
      settings.remindersOn ? new Date(now) : null,
    );
  }
}
