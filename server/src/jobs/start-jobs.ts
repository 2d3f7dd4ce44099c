import { setMaxListeners } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { HOUR_MS, SECOND_MS } from '../durations';
import { deleteExpiredRows } from './delete-expired-rows';
import type { JobContext } from './job-context';
import { sendDueReminders } from './send-due-reminders';

const REMINDER_WORKER_COUNT = 10;
const REMINDER_POLL_INTERVAL_MS = 10 * SECOND_MS;

async function repeatJob(
  job: (context: JobContext) => Promise<void>,
  context: JobContext,
  intervalMs: number,
): Promise<void> {
  const { log, signal } = context;
  while (!signal?.aborted) {
    await job(context).catch((error) => log.error({ err: error, job: job.name }, 'Job failed'));
    // The timer rejects when `signal` is aborted, which also ends the loop.
    await setTimeout(intervalMs, undefined, { signal }).catch(() => undefined);
  }
}

/** Returns a function that stops the jobs, and resolves when the emails in progress are logged. */
export function startJobs(jobContext: Omit<JobContext, 'signal'>): () => Promise<void> {
  const controller = new AbortController();
  setMaxListeners(REMINDER_WORKER_COUNT + 1, controller.signal);
  const context = { ...jobContext, signal: controller.signal };

  const loops = [
    repeatJob(deleteExpiredRows, context, HOUR_MS),
    ...Array.from({ length: REMINDER_WORKER_COUNT }, () =>
      repeatJob(sendDueReminders, context, REMINDER_POLL_INTERVAL_MS),
    ),
  ];
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
