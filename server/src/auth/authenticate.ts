import type { FastifyInstance } from 'fastify';

import type { AppDependencies } from '../app-dependencies';
import { ApiError } from '../http/api-error';
import { resumeSession, type Session } from '../repositories/sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only on routes in the scope of `requireSession`. */
    session: Session;
  }
}

const BEARER_HEADER = /^Bearer (\S+)$/i;

export function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'authorization: must be the bearer token of a live session');
}

/** Authenticates each request to the routes of `scope` before its body is read. */
export function requireSession(
  scope: FastifyInstance,
  { database, getNow }: AppDependencies,
): void {
  scope.decorateRequest('session');
  scope.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.match(BEARER_HEADER)?.[1];
    const session = token && (await resumeSession(database, token, getNow()));
    if (!session) throw createUnauthorizedError();
    request.session = session;
  });
}
