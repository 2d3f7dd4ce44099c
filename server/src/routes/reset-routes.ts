import {
  OK_RESPONSE,
  okResponseSchema,
  resetConfirmRequestSchema,
  resetRequestSchema,
  sessionResponseSchema,
} from '@tickover/domain';

import { confirmReset, sendResetCode } from '../auth/password-reset';
import { consumeRateLimits, type RateCounter, refundRateLimits } from '../auth/rate-limits';
import { describeResponses } from '../http/openapi';
import type { RoutePlugin } from './route-plugin';

export const resetRoutes: RoutePlugin = async (app, dependencies) => {
  const { database, getNow } = dependencies;
  const pendingEmails = new Set<Promise<unknown>>();
  app.addHook('onClose', async () => {
    await Promise.all(pendingEmails);
  });

  app.post(
    '/auth/reset',
    {
      schema: {
        summary: 'Email a one-time code, if the account exists',
        body: resetRequestSchema,
        response: describeResponses(okResponseSchema),
      },
    },
    async ({ body: { email }, ip, log }) => {
      const counters: RateCounter[] = [
        { limitName: 'resetsByClient', subject: ip },
        { limitName: 'resetsByEmail', subject: email },
      ];
      await consumeRateLimits(database, counters, getNow());

      // Not awaited: the duration or the failure of the email would reveal that the account exists.
      const pendingEmail: Promise<unknown> = sendResetCode(dependencies, email)
        .catch((error) => log.error({ err: error }, 'Reset email failed'))
        .finally(() => pendingEmails.delete(pendingEmail));
      pendingEmails.add(pendingEmail);
      return OK_RESPONSE;
    },
  );

  app.post(
    '/auth/reset/confirm',
    {
      schema: {
        summary: 'Set a new password and revoke all other tokens',
        body: resetConfirmRequestSchema,
        response: describeResponses(sessionResponseSchema),
      },
    },
    async ({ body, ip }) => {
      const counters: RateCounter[] = [{ limitName: 'failedSignInsByClient', subject: ip }];
      await consumeRateLimits(database, counters, getNow());
      const session = await confirmReset(dependencies, body);
      await refundRateLimits(database, counters);
      return session;
    },
  );
};
