import compress from '@fastify/compress';
import { fastify, type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';

import type { AppDependencies } from './app-dependencies';
import { MINUTE_MS } from './durations';
import { ApiError } from './http/api-error';
import { registerGracefulShutdown } from './http/graceful-shutdown';
import { getLoggerOptions } from './http/logger-options';
import { registerOpenApi } from './http/openapi';
import { registerSecurityHeaders } from './http/security-headers';
import { sendError } from './http/send-error';
import { compileValidator } from './http/validation';
import { isScreenRequest, registerWebBuild } from './http/web-build';
import { apiRoutes } from './routes/api-routes';

const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;

/** Builds the HTTP app. The caller migrates the database, listens, and closes the dependencies. */
export async function buildApp(dependencies: AppDependencies): Promise<FastifyInstance> {
  const { webDirectory, trustedProxies = [] } = dependencies;
  const app = fastify({
    logger: getLoggerOptions(dependencies),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(async (request, reply) => {
    if (webDirectory && isScreenRequest(request)) return reply.sendFile('index.html');
    throw new ApiError('not_found', 'No route has this method and path');
  });

  registerGracefulShutdown(app);
  await registerSecurityHeaders(app, dependencies);
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    requestEncodings: ['gzip', 'identity'],
  });
  await registerOpenApi(app);
  await app.register(apiRoutes, dependencies);
  if (webDirectory) await registerWebBuild(app, webDirectory);
  return app;
}
