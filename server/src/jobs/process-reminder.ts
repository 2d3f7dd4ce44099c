import { setTimeout } from 'node:timers/promises';

import { addCalendarDays } from '@tickover/domain';

import { MINUTE_MS, SECOND_MS } from '../durations';
import { createReminderEmail } from '../emails/reminder-email';
import { MailError } from '../mail/mailer';
import {
  findLatestReminder,
  logReminder,
  type ReminderLogEntry,
} from '../repositories/reminder-log';
import { releaseReminderClaim, type ReminderClaim } from '../repositories/reminder-schedules';
import { findReminderTasks } from '../repositories/reminder-tasks';
import type { JobContext } from './job-context';
import { getDateInTimeZone, getNextReminderInstant, getReminderInstant } from './reminder-times';

const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;
const LOG_RETRY_DELAY_MS = SECOND_MS;

async function isReminderDue(
  { database }: JobContext,
  { ownerId, settings }: ReminderClaim,
  now: number,
): Promise<boolean> {
  const today = getDateInTimeZone(now, settings.timezone);
  if (now < getReminderInstant(settings, today)) return false;

  const latest = await findLatestReminder(database, ownerId);
  if (!latest) return true;
  // The two conditions differ only after a change of time zone: the first prevents a second email
  // about one date, and the second prevents a second email on one date.
  return (
    latest.dueDate <= today && getDateInTimeZone(latest.sentAt.getTime(), settings.timezone) < today
  );
}

/**
 * Retries for as long as the lease lasts. The email has been sent, and with no log entry it would
 * be sent again, for example after a restart of PostgreSQL.
 */
async function logSentReminder(
  { database, getNow, log }: JobContext,
  { ownerId, leaseExpiresAt }: ReminderClaim,
  entry: ReminderLogEntry,
): Promise<void> {
  for (;;) {
    try {
      return await logReminder(database, ownerId, entry);
    } catch (error) {
      if (getNow() >= leaseExpiresAt.getTime()) throw error;
      log.warn({ err: error, ownerId }, 'Retrying the reminder log write');
      await setTimeout(LOG_RETRY_DELAY_MS);
    }
  }
}

async function sendReminder(context: JobContext, claim: ReminderClaim, now: number): Promise<void> {
  const { database, mailer, publicUrl } = context;
  const { timezone, language } = claim.settings;
  const dueDate = addCalendarDays(getDateInTimeZone(now, timezone), 1);
  const { tasks, taskCount } = await findReminderTasks(database, claim.ownerId, dueDate);
  if (tasks.length === 0) return;

  const unsubscribeUrl = `${publicUrl}/unsubscribe?token=${claim.unsubscribeToken}`;
  await mailer.sendEmail(
    claim.email,
    createReminderEmail({
      language,
      dueDate,
      tasks,
      taskCount,
      appUrl: `${publicUrl}/`,
      unsubscribeUrl,
    }),
  );
  const taskIds = tasks.map((task) => task.id);
  await logSentReminder(context, claim, { taskIds, dueDate, sentAt: new Date(now) });
}

/** Sends the claimed account's email for today if it is due, then schedules the next run. */
export async function processReminder(context: JobContext, claim: ReminderClaim): Promise<void> {
  const now = context.getNow();
  let nextRun = { nextRunAt: getNextReminderInstant(claim.settings, now), failureCount: 0 };

  try {
    if (await isReminderDue(context, claim, now)) await sendReminder(context, claim, now);
  } catch (error) {
    context.log.error({ err: error, ownerId: claim.ownerId }, 'Reminder email failed');
    const isPermanent = error instanceof MailError && error.failure !== 'unavailable';
    if (!isPermanent) {
      const delayMs = Math.min(MINUTE_MS * 2 ** claim.failureCount, MAX_RETRY_DELAY_MS);
      nextRun = { nextRunAt: context.getNow() + delayMs, failureCount: claim.failureCount + 1 };
    }
  }
  await releaseReminderClaim(context.database, claim, nextRun);
}
