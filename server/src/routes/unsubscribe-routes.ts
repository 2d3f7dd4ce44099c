import { applyStampedChanges, getNextStamp, PROFILE_MERGE_UNITS } from '@tickover/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { AppDependencies } from '../app-dependencies';
import { renderUnsubscribePage } from '../emails/unsubscribe-page';
import { ignoreRequestBodies } from '../http/ignore-request-bodies';
import { lockAccount } from '../repositories/accounts';
import { findSubscriber } from '../repositories/reminder-schedules';
import { saveSettings } from '../sync/save-settings';
import type { RoutePlugin } from './route-plugin';

// A damaged link gets the same page as an unknown token.
const querystring = z.object({ token: z.base64url().catch('') });

async function turnRemindersOff(
  { database, getNow }: AppDependencies,
  ownerId: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const account = await lockAccount(transaction, ownerId);
    if (!account) return;

    const now = getNow();
    const settings = applyStampedChanges(
      account.settings,
      { remindersOn: false },
      PROFILE_MERGE_UNITS,
      getNextStamp(now, account.settings),
    );
    await saveSettings(transaction, account, settings, now);
  });
}

export const unsubscribeRoutes: RoutePlugin = async (app, dependencies) => {
  // Mail providers post a URL-encoded or multipart form. Only the token in the URL is needed.
  ignoreRequestBodies(app);

  async function handleUnsubscribe(
    { method, query }: FastifyRequest<{ Querystring: { token: string } }>,
    reply: FastifyReply,
  ): Promise<string> {
    const subscriber = await findSubscriber(dependencies.database, query.token);
    reply.type('text/html; charset=utf-8');
    if (!subscriber) {
      reply.code(404);
      return renderUnsubscribePage('en', 'invalid');
    }

    // Link scanners send GET requests, so only POST changes anything.
    if (method === 'POST') await turnRemindersOff(dependencies, subscriber.id);
    const { language, remindersOn } = subscriber.settings;
    return renderUnsubscribePage(language, method !== 'POST' && remindersOn ? 'confirm' : 'done');
  }

  app.get(
    '/unsubscribe',
    { schema: { summary: 'Show a page that offers to turn reminders off', querystring } },
    handleUnsubscribe,
  );
  app.post(
    '/unsubscribe',
    { schema: { summary: 'Turn reminders off (RFC 8058)', querystring } },
    handleUnsubscribe,
  );
};
