import type { Page } from '@playwright/test';
import { seedBrowserFinds } from '../support/seedBrowserFinds.ts';
import { writeTileArchive } from '../support/writeTileArchive.ts';
import { openTab, pressButton, waitForPreloadedTabs } from './actions.ts';
import { expect, test } from './fixtures.ts';

const KEW_OAK = { label: 'Kew oak', lat: 51.4787, lng: -0.2956 };
const NEIGHBOR = { label: 'Neighbour', lat: 51.4797, lng: -0.2946 };

test.use({
  serverEnvironment: async ({}, use, testInfo) => {
    const archivePath = testInfo.outputPath('map.pmtiles');
    await writeTileArchive(archivePath);
    await use({ MAP_TILES_FILE: archivePath });
  },
});

/** Only a street is pure white. */
function countTilesWithStreets(page: Page) {
  return page.locator('canvas.leaflet-tile').evaluateAll(
    (canvases: HTMLCanvasElement[]) =>
      canvases.filter((canvas) => {
        const { data } = canvas.getContext('2d')!.getImageData(0, 0, 1, canvas.height);
        return new Uint32Array(data.buffer).includes(0xffffffff);
      }).length,
  );
}

function countStoredTiles(page: Page) {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('leafmark-map-tiles'));
    return getResult(database.transaction('tiles').objectStore('tiles').count());
  });
}

test('streets are drawn with their credit, kept for use offline and erased with all data', async ({
  page,
}) => {
  await seedBrowserFinds(page, [KEW_OAK, NEIGHBOR]);
  const tileRequest = page.waitForRequest(/\.mvt$/);
  await page.goto('/map');
  await expect.poll(() => countTilesWithStreets(page)).toBeGreaterThan(3);
  await expect(page.getByText('© OpenStreetMap contributors')).toBeInViewport();
  const { authorization, cookie, referer } = await (await tileRequest).allHeaders();
  expect([authorization, cookie, referer].filter(Boolean)).toEqual([]);

  await page.route(/\/tiles/, (route) => route.abort());
  await page.reload();
  await expect.poll(() => countTilesWithStreets(page)).toBeGreaterThan(3);

  expect(await countStoredTiles(page)).toBeGreaterThan(1);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete all my data');
  await pressButton(page, 'Delete everything');
  await expect.poll(() => countStoredTiles(page)).toBe(0);
});

test('streets that could not be downloaded appear when the signal returns', async ({ page }) => {
  await seedBrowserFinds(page, [KEW_OAK, NEIGHBOR]);
  await page.route(/\.mvt$/, (route) => route.abort());
  await page.goto('/map');
  await expect(page.locator('.leaflet-tile-loaded').first()).toBeAttached();
  expect(await countTilesWithStreets(page)).toBe(0);

  await page.unrouteAll();
  await expect.poll(() => countTilesWithStreets(page), { timeout: 60_000 }).toBeGreaterThan(3);
});

test('no streets are requested until the map is opened', async ({ page }) => {
  await seedBrowserFinds(page, [KEW_OAK, NEIGHBOR]);
  const tileUrls: string[] = [];
  page.on('request', (request) => request.url().includes('/tiles') && tileUrls.push(request.url()));
  await page.goto('/');
  await waitForPreloadedTabs(page);
  expect(tileUrls).toEqual([]);

  await openTab(page, 'Map');
  await expect.poll(() => countTilesWithStreets(page)).toBeGreaterThan(0);
});
