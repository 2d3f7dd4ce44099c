import { OK_RESPONSE, okResponseSchema } from '@tickover/domain';
import { sql } from 'kysely';

import { describeResponses } from '../http/openapi';
import type { RoutePlugin } from './route-plugin';

export const healthRoute: RoutePlugin = async (app, { database }) => {
  app.get(
    '/health',
    {
      schema: {
        summary: 'Check that the database answers',
        response: describeResponses(okResponseSchema),
      },
    },
    async () => {
      await sql`select 1`.execute(database);
      return OK_RESPONSE;
    },
  );
};
