import { requireSession } from '../auth/authenticate';
import { accountRoute } from './account-route';
import { exportRoute } from './export-route';
import { geocodeRoute } from './geocode-route';
import { healthRoute } from './health-route';
import { logoutRoute } from './logout-route';
import { resetRoutes } from './reset-routes';
import type { RoutePlugin } from './route-plugin';
import { signInRoutes } from './sign-in-routes';
import { syncRoutes } from './sync-routes';
import { unsubscribeRoutes } from './unsubscribe-routes';

const sessionRoutes: RoutePlugin = async (app, dependencies) => {
  requireSession(app, dependencies);
  await app.register(logoutRoute, dependencies);
  await app.register(accountRoute, dependencies);
  await app.register(syncRoutes, dependencies);
  await app.register(exportRoute, dependencies);
  await app.register(geocodeRoute, dependencies);
};

export const apiRoutes: RoutePlugin = async (app, dependencies) => {
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  await app.register(healthRoute, dependencies);
  await app.register(signInRoutes, dependencies);
  await app.register(resetRoutes, dependencies);
  await app.register(unsubscribeRoutes, dependencies);
  await app.register(sessionRoutes, dependencies);
};
