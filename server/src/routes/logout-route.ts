import { OK_RESPONSE, okResponseSchema } from '@tickover/domain';

import { ignoreRequestBodies } from '../http/ignore-request-bodies';
import { BEARER_SECURITY, describeResponses } from '../http/openapi';
import { deleteSession } from '../repositories/sessions';
import type { RoutePlugin } from './route-plugin';

export const logoutRoute: RoutePlugin = async (app, { database }) => {
  ignoreRequestBodies(app);

  app.post(
    '/auth/logout',
    {
      schema: {
        summary: 'Revoke the bearer token',
        security: BEARER_SECURITY,
        response: describeResponses(okResponseSchema),
      },
    },
    async ({ session }) => {
      await deleteSession(database, session.tokenHash);
      return OK_RESPONSE;
    },
  );
};
