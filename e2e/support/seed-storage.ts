import type { Page } from '@playwright/test';

/** Writes `entries` to an IndexedDB database of the page's origin, in AsyncStorage's layout. */
export async function seedKeyValueStore(
  page: Page,
  databaseName: string,
  entries: Record<string, string>,
): Promise<void> {
  await page.evaluate(
    ([name, entriesJson]) =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open(name, 1);
        request.onupgradeneeded = () => request.result.createObjectStore('entries');
        request.onerror = () => reject(request.error);
        request.onsuccess = () => {
          const transaction = request.result.transaction('entries', 'readwrite');
          for (const [key, value] of Object.entries(JSON.parse(entriesJson))) {
            transaction.objectStore('entries').put(value, key);
          }
          transaction.oncomplete = () => resolve(request.result.close());
          transaction.onabort = () => reject(transaction.error);
        };
      }),
    // One string crosses to the page far faster than an object with 50,000 keys.
    [databaseName, JSON.stringify(entries)],
  );
}
