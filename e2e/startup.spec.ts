import { buildTask } from '@/test/builders/rows';

import { expect, test } from './support/fixtures';
import { measureStartupScriptBytes } from './support/measure-scripts';

const MAX_STARTUP_SCRIPT_BYTES = 600_000;
const DEFERRED_CHUNK_URL = '**/deferred-components-*.js';

test.use({ webExport: 'production' });

test('at most 600 kB of gzipped JavaScript loads before the first task', async ({ app, page }) => {
  await app.openWebList({ tasks: [buildTask()], now: null });

  expect(await measureStartupScriptBytes(page)).toBeLessThan(MAX_STARTUP_SCRIPT_BYTES);
});

test('a screen whose download failed opens on Try again', async ({ app, page, pageProblems }) => {
  await page.route(DEFERRED_CHUNK_URL, (route) => route.abort());
  await app.open();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await page.unroute(DEFERRED_CHUNK_URL);

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(pageProblems.splice(0)).toEqual([expect.stringContaining('deferred-components')]);
});
