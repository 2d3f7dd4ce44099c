import type { Page } from '@playwright/test';

/** Makes every IndexedDB write fail as it does on a full disk, until the page reloads. */
export async function failStorageWrites(page: Page): Promise<void> {
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('injected failure in put', 'QuotaExceededError');
    };
  });
}
