import type { FastifyServerOptions } from 'fastify';

import type { AppDependencies } from '../app-dependencies';

export function getLoggerOptions({
  logLevel,
  logStream,
}: AppDependencies): FastifyServerOptions['logger'] {
  return {
    level: logLevel,
    stream: logStream,
    serializers: {
      // A query string can contain an unsubscribe token or an address from a task's notes.
      req: ({ method, url, ip }) => ({ method, url: url.split('?')[0], remoteAddress: ip }),
      // The other properties of a PostgreSQL error can contain the values of a row.
      err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
    },
  };
}
