import { gzipSync } from 'node:zlib';

import type { Page } from '@playwright/test';

/**
 * Reloads a page that shows the List, and returns the gzipped size in bytes of the scripts whose
 * download starts before the first task is in the document.
 */
export async function measureStartupScriptBytes(page: Page): Promise<number> {
  await page.getByTestId('task-row').first().waitFor();
  const initScript = await page.addInitScript(`
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[data-testid="task-row"]')) return;
      performance.mark('firstTask');
      observer.disconnect();
    }).observe(document, { childList: true, subtree: true });
  `);
  await page.reload();
  await page.getByTestId('task-row').first().waitFor();
  await page.waitForLoadState('networkidle');
  await initScript.dispose();

  const scriptUrls = await page.evaluate(() => {
    const [firstTask] = performance.getEntriesByName('firstTask');
    return performance
      .getEntriesByType('resource')
      .filter(({ name, startTime }) => name.endsWith('.js') && startTime < firstTask.startTime)
      .map(({ name }) => name);
  });
  let byteCount = 0;
  for (const url of scriptUrls)
    byteCount += gzipSync(await (await page.request.get(url)).body()).length;
  return byteCount;
}
