import { deleteAccountRequestSchema, OK_RESPONSE, okResponseSchema } from '@tickover/domain';

import { verifyCredentials } from '../auth/sign-in';
import { BEARER_SECURITY, describeResponses } from '../http/openapi';
import { deleteAccount } from '../repositories/accounts';
import type { RoutePlugin } from './route-plugin';

export const accountRoute: RoutePlugin = async (app, dependencies) => {
  app.delete(
    '/account',
    {
      schema: {
        summary: 'Erase the account and all of its rows',
        security: BEARER_SECURITY,
        body: deleteAccountRequestSchema,
        response: describeResponses(okResponseSchema),
      },
    },
    async ({ session, body: { password }, ip }) => {
      await verifyCredentials(dependencies, { email: session.profile.email, password }, ip);
      await deleteAccount(dependencies.database, session.ownerId);
      return OK_RESPONSE;
    },
  );
};
