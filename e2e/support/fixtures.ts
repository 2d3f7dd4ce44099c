import { type BrowserContext, expect, test as base } from '@playwright/test';

import type { ExpoProject } from '@/scripts/expo-cli';

import { AppDriver } from './app-driver';
import { type AppServer, startAppServer } from './app-server';
import { recordPageProblems } from './page-problems';

export { expect };

interface TestFixtures {
  app: AppDriver;
  /** Returns the app in another browser context, which shares only the server with `app`. */
  createSecondApp(): Promise<AppDriver>;
  /** Must be empty when the test ends. A test that expects an entry removes it. */
  pageProblems: string[];
}

interface WorkerFixtures {
  webExport: ExpoProject;
  server: AppServer;
}

const SERVER_START_TIMEOUT_MS = 60_000;

export const test = base.extend<TestFixtures, WorkerFixtures>({
  webExport: ['dev', { scope: 'worker', option: true }],

  server: [
    async ({ webExport }, provide) => {
      const server = await startAppServer(webExport);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  pageProblems: [
    async ({ context, server }, provide) => {
      const problems: string[] = [];
      await recordPageProblems(context, server.url, problems);
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],

  app: ({ page, server }, provide) => provide(new AppDriver(page, server.url)),

  async createSecondApp({ browser, server, pageProblems }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await recordPageProblems(context, server.url, pageProblems);
      return new AppDriver(await context.newPage(), server.url);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
