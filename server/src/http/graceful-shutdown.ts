import type { FastifyInstance } from 'fastify';

/**
 * Closes the connection of each request that is in progress at shutdown once it is answered. Node
 * would otherwise keep it alive, and `app.close()` would wait for the keep-alive timeout.
 */
export function registerGracefulShutdown(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onResponse', async (request) => {
    if (isClosing) request.socket.end();
  });
}
