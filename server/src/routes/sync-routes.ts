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
import { z } from 'zod';

import type { AppDependencies } from '../app-dependencies';
import { ApiError } from '../http/api-error';
import { BEARER_SECURITY, describeResponses } from '../http/openapi';
import { compileValidator } from '../http/validation';
import { createLargeRequestQueue } from '../large-request-queue';
import type { Session } from '../repositories/sessions';
import { parsePushBody } from '../sync/parse-push-body';
import { pullChanges } from '../sync/pull-changes';
import { pushChanges } from '../sync/push-changes';
import { validatePush } from '../sync/validate-push';

const unparsedBodySchema = z.instanceof(Buffer, { error: 'must be application/json' });

async function handlePush(
  dependencies: AppDependencies,
  { ownerId, epoch }: Session,
  body: Buffer,
): Promise<PushResponse> {
  const envelope = parsePushBody(body);
  if (envelope.epoch !== undefined && envelope.epoch !== epoch) {
    throw new ApiError('epoch_mismatch', 'epoch: has changed; pull again from cursor 0');
  }
  await pushChanges(dependencies, ownerId, await validatePush(envelope, dependencies.getNow()));
  return { epoch, serverTime: formatStamp(dependencies.getNow()) };
}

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

  // A push that waits for its turn stays in a buffer, which is outside the heap.
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  const enqueuePush = createLargeRequestQueue();

  app.post<{ Body: Buffer }>(
    '/sync',
    {
      bodyLimit: MAX_PUSH_BYTES,
      schema: {
        summary: 'Merge changed rows in one transaction',
        security: BEARER_SECURITY,
        body: pushRequestSchema,
        response: describeResponses(pushResponseSchema),
      },
      validatorCompiler: (route) => compileValidator({ ...route, schema: unparsedBodySchema }),
    },
    ({ session, body }) => enqueuePush(body.length, () => handlePush(dependencies, session, body)),
  );
}
