import type { Page } from '@playwright/test';
import { CAMERA_SPECIES } from '../support/leafPhotos.ts';
import { readBrowserFinds } from '../support/readBrowserFinds.ts';
import { confirmFirstCandidate, pressButton, takePhoto } from './actions.ts';
import { expect, test } from './fixtures.ts';

const MODEL_LOAD_TIMEOUT_MS = 90_000;

/** Suspends requests to /identify until the returned function is called. */
async function pauseIdentifyRequests(page: Page) {
  let resume = () => {};
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  await page.route('**/identify', (route) => resumed.then(() => route.continue()));
  return resume;
}

function readButtonBounds(page: Page) {
  return page
    .getByRole('button')
    .evaluateAll((buttons) =>
      Object.fromEntries(
        buttons.map((button) => [button.ariaLabel, button.getBoundingClientRect().toJSON()]),
      ),
    );
}

test('no button moves or changes meaning when the first answer arrives', async ({ page }) => {
  const resume = await pauseIdentifyRequests(page);
  await page.goto('/');
  await takePhoto(page);
  await expect(page.getByText('Looking at your photo')).toBeVisible();
  const bounds = await readButtonBounds(page);
  expect(bounds).toHaveProperty(['Keep for later']);
  resume();
  await expect(page.getByTestId('candidate').first()).toBeVisible();
  expect(await readButtonBounds(page)).toMatchObject(bounds);
});

test("a proxy's HTML 403 is retried", async ({ page }) => {
  await page.route(
    '**/identify',
    (route) => route.fulfill({ status: 403, contentType: 'text/html', body: '<h1>Blocked</h1>' }),
    { times: 1 },
  );
  await page.goto('/');
  await takePhoto(page);
  await expect(page.getByTestId('candidate').first()).toContainText('English oak');
});

test.describe('with the model on the device', () => {
  test.use({ hasDeviceModel: true });

  test("the server's answer moves nothing until it is asked for", async ({ page }) => {
    const resume = await pauseIdentifyRequests(page);
    await page.goto('/');
    await takePhoto(page);
    const leader = page.getByTestId('candidate').first();
    await expect(leader).toContainText(CAMERA_SPECIES.commonName, { timeout: MODEL_LOAD_TIMEOUT_MS });
    await expect(page.getByRole('button', { name: /^Use the tree key/ })).toBeVisible();
    const bounds = await readButtonBounds(page);

    resume();
    await expect(page.getByTestId('second-opinion')).toContainText(
      /Second opinion differs.*82% English oak/,
      { timeout: 45_000 },
    );
    expect(await readButtonBounds(page)).toMatchObject(bounds);
    await pressButton(page, 'Show the new matches');
    await expect(leader).toContainText('English oak');
    await confirmFirstCandidate(page);
    expect(await readBrowserFinds(page)).toMatchObject([{ speciesId: 'quercus-robur', confidence: 0.82 }]);
  });

  test('"Identify on this device only" sends no photo', async ({ page, fakeRecognizer }) => {
    await page.goto('/settings');
    await page.getByRole('switch', { name: 'Identify on this device only' }).click();
    await expect(page.getByRole('switch', { name: 'Identify on this device only' })).toBeChecked();
    await pressButton(page, 'Back');
    await takePhoto(page);
    await expect(page.getByTestId('candidate').first()).toContainText(CAMERA_SPECIES.commonName, {
      timeout: MODEL_LOAD_TIMEOUT_MS,
    });
    await confirmFirstCandidate(page);
    expect(fakeRecognizer.requests).toEqual([]);
  });
});
