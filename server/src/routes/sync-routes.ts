import {
  formatStamp,
  MAX_PUSH_BYTES,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  type PushResponse,
  pushResponseSchema,
} from '@tickover/domain';
import type { FastifyInstance } from 'fastify';

import type { AppDependencies } from '../app-dependencies';
import { ApiError } from '../http/api-error';
import { BEARER_SECURITY, describeResponses } from '../http/openapi';
import { compileValidator } from '../http/validation';
import { pullChanges } from '../sync/pull-changes';
import { pushChanges } from '../sync/push-changes';
import { type PushEnvelope, pushEnvelopeSchema, validatePush } from '../sync/validate-push';

export async function syncRoutes(
  app: FastifyInstance,
  dependencies: AppDependencies,
): Promise<void> {
  app.get<{ Querystring: { since: string } }>(
    '/sync',
    {
      schema: {
        summary: 'Pull one page of the rows that changed after a cursor',
        security: BEARER_SECURITY,
        querystring: pullQuerySchema,
        response: describeResponses(pullResponseSchema),
      },
    },
    async ({ session, query }, reply) =>
      reply.type('application/json').send(await pullChanges(dependencies, session, query.since)),
  );

  app.post<{ Body: PushEnvelope }>(
    '/sync',
    {
      bodyLimit: MAX_PUSH_BYTES,
      schema: {
        summary: 'Merge changed rows in one transaction',
        security: BEARER_SECURITY,
        body: pushRequestSchema,
        response: describeResponses(pushResponseSchema),
      },
      validatorCompiler: (route) => compileValidator({ ...route, schema: pushEnvelopeSchema }),
    },
    async ({ session: { ownerId, epoch }, body }): Promise<PushResponse> => {
      if (body.epoch !== undefined && body.epoch !== epoch) {
        throw new ApiError('epoch_mismatch', 'epoch: has changed; pull again from cursor 0');
      }
      await pushChanges(dependencies, ownerId, await validatePush(body, dependencies.getNow()));
      return { epoch, serverTime: formatStamp(dependencies.getNow()) };
    },
  );
}
