import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { AppDependencies } from '../app-dependencies';

export type RoutePlugin = FastifyPluginAsyncZod<AppDependencies>;
