import { readdir } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';

export const DOWNLOAD_TIMEOUT_MS = 180_000;

export function listCachedUrls(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const requests = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return requests.flat().map(({ url }) => url);
  });
}

/** Waits until the service worker has stored every file of the build that matches `pathPattern`. */
export async function waitForSmallPlates(page: Page, pathPattern = /-small\./) {
  const countMatches = (paths: string[]) => paths.filter((filePath) => pathPattern.test(filePath)).length;
  const expectedCount = countMatches(await readdir(process.env.TEST_WEB_DIRECTORY!, { recursive: true }));
  await expect
    .poll(async () => countMatches(await listCachedUrls(page)), {
      timeout: DOWNLOAD_TIMEOUT_MS,
      intervals: [2000],
    })
    .toBe(expectedCount);
}
