import type { Page } from '@playwright/test';
import { seedBrowserFinds } from '../support/seedBrowserFinds.ts';
import { pressButton } from './actions.ts';
import { expect, test } from './fixtures.ts';

async function openEditor(page: Page, position) {
  const [find] = await seedBrowserFinds(page, [{ accuracyM: undefined, ...position }]);
  await page.goto(`/find/${find.id}`);
  await pressButton(page, /^(Move|Add a) pin$/);
  const dialog = page.getByRole('dialog');
  return { dialog, map: dialog.getByRole('region', { name: 'Map' }) };
}

test('a tap is as accurate as the zoom allows, and a possible postcode is shown before it is used', async ({
  page,
}) => {
  const { dialog, map } = await openEditor(page, { lat: undefined, lng: undefined });
  await map.click();
  await expect(dialog.getByText(/±\d\d\skm/)).toBeVisible();

  await dialog.getByRole('textbox').fill('SW19');
  await pressButton(page, 'Use this position');
  await expect(dialog.getByRole('alert')).toContainText('not a postcode');
  await expect(dialog.locator('.map-active-pin')).toBeInViewport();

  await dialog.getByRole('textbox').fill('526600, 179000');
  await dialog.getByRole('textbox').press('Enter');
  await expect(dialog.getByText('TQ 2660 7900')).toBeVisible();
  await expect(map.locator('.leaflet-control-scale')).toHaveText(/^\d\d m$/);
  await map.click({ position: { x: 60, y: 60 } });
  await expect(dialog.getByText(/±\d\sm/)).toBeVisible();
});

test('the editor opens at street scale, a double-click only zooms, and the caption follows the pin', async ({
  page,
}) => {
  const { dialog, map } = await openEditor(page, { lat: 51.4787, lng: -0.2956 });
  const scale = map.locator('.leaflet-control-scale');
  const caption = map.locator('.map-vicinity');
  await expect(scale).toHaveText('50 m');
  await expect(caption).toHaveText(/Kew|Brentford/);
  const captionText = await caption.innerText();

  await map.dblclick({ position: { x: 60, y: 60 } });
  await expect(scale).toHaveText(/^[23]0 m$/);
  await expect(dialog.getByText(/51\.47870, -0\.29560$/)).toBeVisible();

  await dialog.getByRole('button', { name: 'Zoom out' }).click({ clickCount: 6, delay: 50 });
  await expect(scale).toHaveText(/^[12] km$/);
  await expect(caption).toHaveText(captionText);
  await map.click({ position: { x: 30, y: 30 } });
  await expect(caption).not.toHaveText(/Kew|Brentford/);
});
