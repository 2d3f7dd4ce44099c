import { textSchema } from '@tickover/domain';
import { geocodeResultSchema, MAX_GEOCODE_TEXT_LENGTH } from '@tickover/geocoder';
import { z } from 'zod';

import { BEARER_SECURITY, describeResponses } from '../http/openapi';
import type { RoutePlugin } from './route-plugin';

export const geocodeRoute: RoutePlugin = async (app, { geocode }) => {
  app.get(
    '/geocode',
    {
      schema: {
        summary: 'Look up an address in the bundled index',
        security: BEARER_SECURITY,
        querystring: z.object({ text: textSchema.max(MAX_GEOCODE_TEXT_LENGTH) }),
        response: describeResponses(geocodeResultSchema.nullable()),
      },
    },
    ({ query }) => geocode(query.text),
  );
};
