import type { FastifyBaseLogger } from 'fastify';

import type { AppDependencies } from '../app-dependencies';

export interface JobContext extends AppDependencies {
  log: FastifyBaseLogger;
  /** Aborted at shutdown. */
  signal?: AbortSignal;
}
