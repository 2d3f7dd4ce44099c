import { deleteExpiredRateLimits } from '../auth/rate-limits';
import { deleteOldReminderLog } from '../repositories/reminder-log';
import { deleteExpiredSessions } from '../repositories/sessions';
import type { JobContext } from './job-context';

export async function deleteExpiredRows({ database, getNow }: JobContext): Promise<void> {
  await deleteExpiredSessions(database, getNow());
  await deleteExpiredRateLimits(database, getNow());
  await deleteOldReminderLog(database, getNow());
}
