import { claimDueReminder } from '../repositories/reminder-schedules';
import type { JobContext } from './job-context';
import { processReminder } from './process-reminder';

/**
 * Processes due accounts one at a time until none is left. Any number of calls may run at once, in
 * one process or several. Each claims an account only when it is ready for it, so a slow SMTP reply
 * delays no other account.
 */
export async function sendDueReminders(context: JobContext): Promise<void> {
  while (!context.signal?.aborted) {
    const claim = await claimDueReminder(context.database, context.getNow());
    if (!claim) return;
    await processReminder(context, claim);
  }
}
