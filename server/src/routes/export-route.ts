import {
  type ExportRequest,
  exportRequestSchema,
  MAX_PUSH_BYTES,
  OK_RESPONSE,
  okResponseSchema,
  sortTasks,
  type Task,
} from '@tickover/domain';
import { escapeHtml } from '@tickover/formats';

import type { AppDependencies } from '../app-dependencies';
import { consumeRateLimits, type RateCounter, refundRateLimits } from '../auth/rate-limits';
import { createExportEmail } from '../emails/export-email';
import { ApiError } from '../http/api-error';
import { BEARER_SECURITY, describeResponses } from '../http/openapi';
import { getDateInTimeZone } from '../jobs/reminder-times';
import { createLargeRequestQueue } from '../large-request-queue';
import { findLiveGroups } from '../repositories/groups';
import type { Session } from '../repositories/sessions';
import { countLiveTaskBytes, findLiveTasks } from '../repositories/tasks';
import type { RoutePlugin } from './route-plugin';

/** Bounds the memory of an export. Mail providers refuse far smaller attachments. */
const MAX_LIST_BYTES = MAX_PUSH_BYTES;

function assertListSize(byteCount: number): void {
  if (byteCount > MAX_LIST_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `An export has at most ${MAX_LIST_BYTES} bytes of tasks`,
    );
  }
}

/** Escaping can make text six times as long. */
function countHtmlBytes(tasks: Task[]): number {
  return tasks.reduce(
    (byteCount, { description, notes }) =>
      byteCount + Buffer.byteLength(escapeHtml(description + notes)),
    0,
  );
}

async function sendExport(
  { database, mailer, getNow }: AppDependencies,
  { ownerId, profile }: Session,
  { format, to }: ExportRequest,
): Promise<void> {
  const { tasks, groups } = await database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      assertListSize(await countLiveTaskBytes(snapshot, ownerId));
      return {
        tasks: await findLiveTasks(snapshot, ownerId),
        groups: await findLiveGroups(snapshot, ownerId),
      };
    });
  if (format === 'html') assertListSize(countHtmlBytes(tasks));

  await mailer.sendEmail(
    to,
    createExportEmail({
      format,
      groups,
      tasks: sortTasks(tasks, groups, 'default'),
      language: profile.language,
      accountEmail: profile.email,
      today: getDateInTimeZone(getNow(), profile.timezone),
    }),
  );
}

export const exportRoute: RoutePlugin = async (app, dependencies) => {
  const { database, getNow } = dependencies;
  const enqueueExport = createLargeRequestQueue();

  app.post(
    '/export',
    {
      schema: {
        summary: 'Email the list as an HTML or CSV attachment',
        security: BEARER_SECURITY,
        body: exportRequestSchema,
        response: describeResponses(okResponseSchema),
      },
    },
    async ({ session, body }) => {
      const counters: RateCounter[] = [{ limitName: 'exportsByAccount', subject: session.ownerId }];
      await consumeRateLimits(database, counters, getNow());
      try {
        const byteCount = await countLiveTaskBytes(database, session.ownerId);
        await enqueueExport(byteCount, () => sendExport(dependencies, session, body));
      } catch (error) {
        await refundRateLimits(database, counters);
        throw error;
      }
      return OK_RESPONSE;
    },
  );
};
