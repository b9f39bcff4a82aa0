import type { Find } from '@leafmark/domain/finds';
import type { Page } from '@playwright/test';
import { createSampleRecord, type SampleOverrides } from './sampleFinds.ts';

/** Stores a sample record for each entry of `overrides`. Call it before the app first opens. */
export async function seedBrowserFinds(page: Page, overrides: SampleOverrides[]): Promise<Find[]> {
  const records = overrides.map(createSampleRecord);
  const entries = records.map((record) => [
    `find:${record.find.id}`,
    JSON.stringify({ version: 2, records: [record] }),
  ]);
  await page.goto('/health');
  await page.evaluate(
    (values) =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open('leafmark', 1);
        request.addEventListener('upgradeneeded', () => {
          const store = request.result.createObjectStore('values');
          for (const [key, value] of values) store.put(value, key);
        });
        request.addEventListener('success', () => resolve(request.result.close()));
        request.addEventListener('error', () => reject(request.error));
      }),
    entries,
  );
  return records.map(({ find }) => find);
}
