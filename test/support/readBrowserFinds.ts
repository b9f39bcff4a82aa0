import type { Find } from '@leafmark/domain/finds';
import type { FindRecord } from '@leafmark/domain/sync';
import type { Page } from '@playwright/test';

/** Returns the Finds that the open app has stored. */
export async function readBrowserFinds(page: Page): Promise<Find[]> {
  const texts = await page.evaluate(
    () =>
      new Promise<string[]>((resolve, reject) => {
        const request = indexedDB.open('leafmark');
        request.addEventListener('error', () => reject(request.error));
        request.addEventListener('success', () => {
          const values = request.result.transaction('values').objectStore('values').getAll();
          values.addEventListener('success', () => resolve(values.result));
          request.result.close();
        });
      }),
  );
  const records = texts.flatMap((text): FindRecord[] => JSON.parse(text).records ?? []);
  return records.flatMap(({ find }) => find ?? []);
}
