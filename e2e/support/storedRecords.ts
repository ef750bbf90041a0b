import { expect, type Page } from '@playwright/test';

function countStoredRecords(page: Page, collection: string) {
  return page.evaluate(
    (collectionName) =>
      new Promise<number>((resolve) => {
        const openRequest = indexedDB.open('shotline-records');
        // Only the app may create the database.
        openRequest.onupgradeneeded = () => openRequest.transaction.abort();
        openRequest.onerror = () => resolve(0);
        openRequest.onsuccess = () => {
          const keysRequest = openRequest.result.transaction('records').objectStore('records').getAllKeys();
          keysRequest.onsuccess = () => resolve(keysRequest.result.filter((key) => key[1] === collectionName).length);
          openRequest.result.close();
        };
      }),
    collection,
  );
}

/** Waits until a background pull has stored `expectedCount` records in `collection`. */
export async function waitForStoredRecords(page: Page, collection: string, expectedCount: number) {
  await expect.poll(() => countStoredRecords(page, collection)).toBe(expectedCount);
}
