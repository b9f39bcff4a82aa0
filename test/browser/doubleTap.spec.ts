import type { Locator } from '@playwright/test';
import { seedBrowserFinds } from '../support/seedBrowserFinds.ts';
import { takePhoto, waitForCameraPreview } from './actions.ts';
import { expect, test } from './fixtures.ts';

/** Taps twice, 250 ms apart by the page's clock however slow the machine is. Needs `page.clock.install()`. */
async function doubleTap(control: Locator) {
  const page = control.page();
  await page.clock.runFor(1000);
  await control.tap({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  for (const delayMs of [250, 1000]) {
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    // Storage runs in real time.
    await page.waitForTimeout(500);
    await page.clock.runFor(delayMs);
  }
  await page.clock.resume();
}

test.beforeEach(({ page }) => page.clock.install());

test('a double tap on Save stays on the Find, and on Delete opens no other', async ({ page }) => {
  await seedBrowserFinds(page, Array(12).fill({}));
  await page.goto('/collection');
  await page.getByTestId('find-row').first().click();
  await page.getByRole('textbox', { name: 'Label' }).fill('Gate');
  await doubleTap(page.getByRole('button', { name: 'Save', exact: true }));
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  await doubleTap(page.getByRole('button', { name: 'Delete find' }));
  await expect(page).toHaveURL('/collection');
});

test('a double tap on Retake returns to the camera', async ({ page }) => {
  await page.goto('/');
  await takePhoto(page);
  await doubleTap(page.getByRole('button', { name: 'Retake' }).last());
  await expect(page.getByRole('tab', { name: 'Identify' })).toHaveAttribute('aria-selected', 'true');
});

test('a double tap on Play answers no round', async ({ page }) => {
  await page.goto('/games');
  await doubleTap(page.getByRole('button', { name: /^Play/ }).first());
  await expect(page.getByText(/Round 1\b/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Next/ })).toHaveCount(0);
});

test('a double click on the shutter selects no text on Results', async ({ page }) => {
  await page.goto('/');
  await waitForCameraPreview(page);
  await page.getByRole('button', { name: 'Take photo' }).dblclick();
  await expect(page.getByTestId('candidate').first()).toBeVisible();
  expect(await page.evaluate(() => String(getSelection()))).toBe('');
});
