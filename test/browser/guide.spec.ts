import type { Page } from '@playwright/test';
import { createEolImage, startEolServer } from '../fakes/eolServer.ts';
import { seedBrowserFinds } from '../support/seedBrowserFinds.ts';
import { dragFingers, openTab, pressButton } from './actions.ts';
import { expect, test } from './fixtures.ts';

/** Excludes the copy of the first plate that covers the carousel until its slide has loaded. */
const getSlideImage = (page: Page, platePath: string) =>
  page.getByTestId('plate-carousel').locator(`img[src*="${platePath}."]`);

test('acceptance 2: the guide lists 156 species, and the needle filter only needle species', async ({
  page,
}) => {
  // Mounts every row of the virtualised list. Reading rows while scrolling skips some.
  await page.setViewportSize({ width: 390, height: 9000 });
  await page.goto('/');
  await openTab(page, 'Guide');
  const rows = page.getByTestId('species-row');
  await expect(page.getByText('156 species')).toBeVisible();
  await expect(rows).toHaveCount(156);
  const names = (await rows.allInnerTexts()).map((text) => text.split('\n')[0]);
  expect([new Set(names).size, names[0], names.at(-1)]).toEqual([156, 'Alder', 'Yew']);

  await page.getByRole('checkbox', { name: 'Needle' }).click();
  await expect(page.getByText('27 species')).toBeVisible();
  await expect(rows).toHaveText(Array(27).fill(/Needle$/));
  await expect(rows.filter({ hasText: 'Scots pine' })).toHaveCount(1);
});

test('the guide scrolls to its last species', async ({ page }) => {
  await page.goto('/guide');
  const rows = page.getByTestId('species-row');
  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded({ timeout: 1000 });
    await expect(rows.filter({ hasText: 'Taxus baccata' })).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [60] });
});

test('acceptance 3: a conifer’s carousel has groups for needle, cone and bark', async ({ page }) => {
  await page.goto('/guide');
  await page.getByRole('searchbox').fill('scots pine');
  await page.getByRole('button', { name: /Scots pine/ }).click();

  for (const part of ['needle', 'cone', 'bark']) {
    await page.getByRole('radio', { name: part }).click();
    const plate = getSlideImage(page, `pinus-sylvestris/${part}`);
    await expect(plate).toBeInViewport({ ratio: 0.9 });
    await expect(plate).toHaveJSProperty('naturalWidth', 1200);
  }
});

test('the carousel swipes, and a plate zooms full screen by double tap and by pinch', async ({ page }) => {
  await page.goto('/species/quercus-robur');
  await expect(page.getByRole('radio', { name: 'Leaf' })).toBeChecked();
  await expect(async () => {
    await dragFingers(page, { from: [340, 380], to: [60, 380] });
    await expect(page.getByRole('radio', { name: 'Leaf' })).not.toBeChecked({ timeout: 3000 });
  }).toPass();

  const getZoomedWidth = async () =>
    (await page.getByRole('dialog').locator('img').first().boundingBox())!.width;
  const zoomGestures = [
    () => page.mouse.dblclick(195, 400, { delay: 30 }),
    () => dragFingers(page, { from: [180, 400], to: [40, 400] }, { from: [210, 400], to: [350, 400] }),
  ];
  for (const performGesture of zoomGestures) {
    await page.getByTestId('plate-carousel').tap();
    await expect.poll(getZoomedWidth).toBe(390);
    await expect(async () => {
      await performGesture();
      await expect.poll(getZoomedWidth, { timeout: 3000 }).toBeGreaterThan(700);
    }).toPass();
    await pressButton(page, 'Close');
  }
});

test('a search by what one sees shows that part, and opens the species at its plate', async ({ page }) => {
  await page.goto('/guide');
  await page.getByRole('searchbox').fill('black buds');
  const firstRow = page.getByTestId('species-row').first();
  await expect(firstRow.locator('img[src*="fraxinus-excelsior/petiole"]')).toBeVisible();
  await firstRow.click();

  await expect(page.getByRole('radio', { name: 'Twig' })).toBeChecked();
  await expect(getSlideImage(page, 'fraxinus-excelsior/petiole')).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByRole('img', { name: /Still on the tree: January/ })).toBeVisible();
  await page.getByRole('button', { name: 'Report to TreeAlert' }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('heading', { name: 'Ash dieback' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Ash', exact: true })).toBeInViewport();
});

test('the picture grid shows one part of the trees that the filters and a letter leave', async ({ page }) => {
  await page.goto('/guide');
  for (const name of ['Pictures', 'Evergreen', 'Common']) await page.getByRole('checkbox', { name }).click();
  await page.getByRole('radio', { name: 'Fruit' }).click();
  await pressButton(page, 'A–Z');
  await page.getByRole('button', { name: 'Y', exact: true }).click();

  const tiles = page.getByTestId('species-tile');
  await expect(tiles).toHaveText([/^Yew.*Very poisonous$/]);
  await expect(tiles.locator('img[src*="taxus-baccata/cone"]')).toBeVisible();
  await page.getByRole('searchbox').fill('holly');
  await expect(tiles).toHaveText([/^Holly/]);
});

test('yew is marked as poisonous, and plane only has a caution', async ({ page }) => {
  await page.goto('/species/taxus-baccata');
  await expect(page.getByText('Very poisonous', { exact: true })).toBeInViewport();
  await page.goto('/species/platanus-hispanica?part=roots');
  await expect(page.getByText('Take care')).toBeVisible();
  await expect(page.getByText('poisonous')).toHaveCount(0);
  await expect(page.getByRole('radio', { name: 'Leaf' })).toBeChecked();
});

test('"Look for this month" names a feature of the month, and drops a tree once it is found', async ({
  page,
}) => {
  await page.clock.setSystemTime('2027-01-15T12:00:00Z');
  await page.goto('/guide');
  await pressButton(page, 'Look for this month');
  const trees = page.getByTestId('monthly-tree');
  await expect(trees.filter({ hasText: 'Hazel' })).toContainText('catkins');
  await trees.filter({ hasText: 'Hazel' }).click();
  await expect(page.getByRole('radio', { name: 'Flower' })).toBeChecked();
  await pressButton(page, 'Add a find');
  await pressButton(page, 'No, add without a pin');
  await page.waitForURL(/\/find\//);

  await page.goto('/this-month');
  await expect(trees).toHaveCount(4);
  await expect(trees.filter({ hasText: 'Hazel' })).toHaveCount(0);
});

test('the species count opens an album of found trees in colour and the rest as outlines', async ({
  page,
}) => {
  await seedBrowserFinds(page, [{ speciesId: 'taxus-baccata' }, { speciesId: 'quercus-robur' }]);
  await page.goto('/collection');
  await pressButton(page, /^2 of 156 species/);

  const tiles = page.getByTestId('species-tile');
  await expect(tiles.nth(0)).toHaveAccessibleName('Found: English oak');
  await expect(tiles.nth(1).locator('img')).toHaveCSS('filter', 'none');
  await expect(tiles.nth(2)).toHaveAccessibleName('Not found yet: Alder');
  await expect(tiles.nth(2).locator('img')).toHaveCSS('filter', /^url/);
  await tiles.nth(2).click();
  await expect(getSlideImage(page, 'alnus-glutinosa/tree')).toBeInViewport({ ratio: 0.9 });
});

test('a search with no match offers the whole guide again', async ({ page }) => {
  await page.goto('/guide');
  await page.getByRole('searchbox').fill('zzzz');
  await pressButton(page, 'Show all trees');
  await expect(page.getByText('156 species')).toBeVisible();
});

test('a Find added from the guide marks its species as found', async ({ page }) => {
  await page.goto('/species/alnus-glutinosa');
  await pressButton(page, 'Add a find');
  await pressButton(page, 'No, add without a pin');
  await page.waitForURL(/\/find\//);

  await page.goto('/guide');
  await expect(page.getByTestId('species-row').filter({ hasText: 'Found' })).toHaveText([/Alnus glutinosa/]);
});

test('encyclopedia photographs appear with their credit, and a failure is silent', async ({ page }) => {
  const eol = await startEolServer([{ id: 1, name: 'Quercus robur', images: [createEolImage()] }]);
  await page.route(/eol\.org/, async (route) => {
    const { pathname, search } = new URL(route.request().url());
    const response = await fetch(eol.url + pathname + search);
    await route.fulfill({
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: Buffer.from(await response.arrayBuffer()),
    });
  });

  await page.goto('/species/quercus-robur');
  await pressButton(page, 'Photograph by Test Herbarium · CC BY-NC 2.0');
  await expect(page.getByRole('dialog').locator('img').first()).toHaveJSProperty('naturalWidth', 580);

  eol.state.isUnavailable = true;
  await Promise.all([page.waitForResponse(/api\/pages/), page.reload()]);
  await expect(page.getByText('How to be sure')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Photographs' })).toBeHidden();
  await expect(page.getByRole('alert')).toBeHidden();
  eol.close();
});

test('a link to an unknown species explains itself', async ({ page }) => {
  await page.goto('/species/unknown');
  await expect(page.getByText('This tree isn’t in the guide')).toBeVisible();
});
