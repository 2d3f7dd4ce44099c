import type { FastifyInstance } from 'fastify';

/** Makes the routes of the plugin `scope` accept any content type. The size limit still applies. */
export function ignoreRequestBodies(scope: FastifyInstance): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));
}
