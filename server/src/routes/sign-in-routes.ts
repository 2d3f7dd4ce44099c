import { loginRequestSchema, sessionResponseSchema, signupRequestSchema } from '@tickover/domain';

import { signUp, startSession, verifyCredentials } from '../auth/sign-in';
import { describeResponses } from '../http/openapi';
import type { RoutePlugin } from './route-plugin';

export const signInRoutes: RoutePlugin = async (app, dependencies) => {
  const response = describeResponses(sessionResponseSchema);

  app.post(
    '/auth/signup',
    { schema: { summary: 'Create an account', body: signupRequestSchema, response } },
    ({ body, ip }) => signUp(dependencies, body, ip),
  );

  app.post(
    '/auth/login',
    { schema: { summary: 'Start a session', body: loginRequestSchema, response } },
    async ({ body, ip }) => {
      const account = await verifyCredentials(dependencies, body, ip);
      return startSession(dependencies.database, account, dependencies.getNow());
    },
  );
};
