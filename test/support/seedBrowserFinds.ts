import type { Find } from '@leafmark/domain/finds';
import type { Page } from '@playwright/test';
import { createSampleFind } from './sampleFinds.ts';

/** Stores a version 1 record for each entry of `overrides`. Call it before the app first opens. */
export async function seedBrowserFinds(page: Page, overrides: Partial<Find>[]): Promise<Find[]> {
  const finds = overrides.map(createSampleFind);
  const entries = finds.map((find) => [
    `find:${find.id}`,
    JSON.stringify({ version: 1, find, remoteDeletions: [] }),
  ]);
  await page.goto('/health');
  await page.evaluate(
    (records) =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open('leafmark', 1);
        request.addEventListener('upgradeneeded', () => {
          const store = request.result.createObjectStore('values');
          for (const [key, value] of records) store.put(value, key);
        });
        request.addEventListener('success', () => resolve(request.result.close()));
        request.addEventListener('error', () => reject(request.error));
      }),
    entries,
  );
  return finds;
}
