import swagger from '@fastify/swagger';
import { apiErrorSchema } from '@tickover/domain';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

export const BEARER_SECURITY = [{ bearerToken: [] }];

/** Describes the responses of a route that replies with `successSchema` or an error. */
export function describeResponses<Schema>(successSchema: Schema): {
  200: Schema;
  default: typeof apiErrorSchema;
} {
  return { 200: successSchema, default: apiErrorSchema };
}

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tickover API', version: '1.0.0' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
