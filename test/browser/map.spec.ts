import type { Page } from '@playwright/test';
import { seedBrowserFinds } from '../support/seedBrowserFinds.ts';
import { pressButton } from './actions.ts';
import { expect, test } from './fixtures.ts';

const KEW_OAK = { label: 'Kew oak', lat: 51.4787, lng: -0.2956 };
const FORTINGALL_YEW = { label: 'Fortingall', speciesId: 'taxus-baccata', lat: 56.5982, lng: -4.0509 };

const getPins = (page: Page) => page.getByRole('button', { name: /^Pin:/ });

test('acceptance 8: each located Find has a pin whose sheet links to it', async ({ page }) => {
  const [, yew] = await seedBrowserFinds(page, [KEW_OAK, FORTINGALL_YEW, { lat: undefined, lng: undefined }]);
  await page.goto('/map');
  await expect(getPins(page)).toHaveCount(2);

  await pressButton(page, /^Pin:.*Fortingall/);
  await expect(page.getByRole('dialog')).toContainText(/Fortingall.*NN 74\d\d 4\d{3}/);
  await pressButton(page, 'Open find');
  await expect(page).toHaveURL(`/find/${yew.id}`);

  await pressButton(page, 'Delete find');
  await expect(getPins(page)).toHaveCount(1);
});

test('a cluster zooms in until it splits, and Finds at one coordinate open as a list', async ({ page }) => {
  await seedBrowserFinds(page, [
    KEW_OAK,
    { ...KEW_OAK, label: 'Same spot' },
    { ...KEW_OAK, label: 'Neighbour', lng: -0.295 },
    FORTINGALL_YEW,
  ]);
  await page.goto('/map');
  await pressButton(page, 'Group of 3 finds');
  await expect(page.getByRole('button', { name: /^Pin:.*Neighbour/ })).toBeInViewport();
  await expect(page.getByText(/km [NESW]+ of (Kew|Brentford)/)).toBeVisible();

  await pressButton(page, 'Group of 2 finds');
  await expect(page.getByTestId('find-row')).toHaveCount(2);
  await page.getByText('Same spot').click();
  await expect(page.getByRole('textbox', { name: 'Label' })).toHaveValue('Same spot');
});

test('pins can be filtered by species and opened with the keyboard, and a label stays text', async ({
  page,
}) => {
  const label = '<b>"Old" & bold</b>';
  await seedBrowserFinds(page, [KEW_OAK, { ...FORTINGALL_YEW, label }]);
  await page.goto('/map');
  await pressButton(page, 'All species');
  await pressButton(page, /Taxus baccata/);
  await expect(getPins(page)).toHaveCount(1);

  await getPins(page).press('Enter');
  await expect(page.getByRole('dialog')).toContainText(label);
});

test('with location denied, the map shows the UK and its pins', async ({ page, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await seedBrowserFinds(page, [KEW_OAK]);
  await page.goto('/map');
  await expect(getPins(page)).toBeInViewport();
  await expect(page.getByText('Edinburgh')).toBeInViewport();

  await pressButton(page, 'My location');
  await expect(page.getByRole('alert')).toContainText('isn’t allowed to use your location');
});

test('"My location" moves the map to the user, also offline', async ({ page, context }) => {
  await seedBrowserFinds(page, [FORTINGALL_YEW]);
  await page.goto('/map');
  await expect(getPins(page)).toHaveCount(1);
  await context.setOffline(true);

  await pressButton(page, 'My location');
  await expect(page.locator('.map-user-position')).toBeInViewport();
  await expect(getPins(page)).toHaveCount(0);
  await pressButton(page, 'Show all pins');
  await expect(getPins(page)).toBeInViewport();
});

test('at street scale a pin shows its name, and a tree with two visits has one pin', async ({ page }) => {
  const treeId = crypto.randomUUID();
  await seedBrowserFinds(page, [
    { ...KEW_OAK, treeId },
    { ...KEW_OAK, treeId, lng: -0.29562 },
    { ...FORTINGALL_YEW, label: '<b>Yew', lat: 51.479, lng: -0.295 },
  ]);
  await page.goto('/map');
  await expect(getPins(page)).toHaveCount(2);
  await expect(getPins(page).getByText('<b>Yew')).toBeInViewport();

  await pressButton(page, /^Pin:.*Kew oak/);
  await expect(page.getByRole('dialog')).toContainText('2 visits');
});

test('"Show all pins" shows pins across the world, also when pressed during a zoom', async ({ page }) => {
  await seedBrowserFinds(page, [KEW_OAK, { lat: -41.3, lng: 174.8 }, { lat: 61.2, lng: -149.9 }]);
  await page.goto('/map');
  await expect(getPins(page)).toHaveCount(3);
  await page.evaluate(async () => {
    const clickButton = (label) => document.querySelector(`[aria-label="${label}"]`).click();
    const waitForAnimation = async (isRunning) => {
      while (Boolean(document.querySelector('.leaflet-zoom-anim')) !== isRunning)
        await new Promise(requestAnimationFrame);
    };
    clickButton('Zoom in');
    await waitForAnimation(true);
    clickButton('Show all pins');
    await waitForAnimation(false);
  });
  for (const index of [0, 1, 2]) await expect(getPins(page).nth(index)).toBeInViewport({ ratio: 1 });
});
