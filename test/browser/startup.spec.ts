import type { Page, Route } from '@playwright/test';
import { seedBrowserFinds } from '../support/seedBrowserFinds.ts';
import { confirmFirstCandidate, openTab, pressButton, takePhoto, waitForPreloadedTabs } from './actions.ts';
import { expect, test } from './fixtures.ts';

/** Resolves to the request for the core, which is the first script that the page does not name, left unanswered. */
async function openWithoutCore(page: Page): Promise<Route> {
  const html = await (await page.request.get('/')).text();
  const isCore = ({ pathname }: URL) => /^\/_expo\/.*\.js$/.test(pathname) && !html.includes(pathname);
  return new Promise((resolve) => {
    void page.route(isCore, resolve, { times: 1 }).then(() => page.goto('/', { waitUntil: 'commit' }));
  });
}

test('a photo taken before the rest of the app has downloaded joins the stored Finds', async ({ page }) => {
  await seedBrowserFinds(page, [{ label: 'Kew oak' }]);
  const coreRequest = await openWithoutCore(page);
  await takePhoto(page);
  await expect(page.getByText('Saving… keep Leafmark open')).toBeVisible();

  await coreRequest.continue();
  await confirmFirstCandidate(page);
  await expect(page.getByText(/^TQ /)).toBeVisible();
  await page.goto('/collection');
  await expect(page.getByTestId('find-row')).toHaveCount(2);
});

test('a failed download can be retried, and keeps the photo taken meanwhile', async ({ page }) => {
  const coreRequest = await openWithoutCore(page);
  await takePhoto(page);
  await expect(page.getByText('Saving… keep Leafmark open')).toBeVisible();
  await coreRequest.abort();
  await expect(page.getByText('Leafmark hasn’t finished downloading')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(page.locator('video')).not.toBeAttached();

  await pressButton(page, 'Try again');
  await confirmFirstCandidate(page);
});

test('a tab opened before its code has arrived never claims to be empty', async ({ page }) => {
  await seedBrowserFinds(page, [{ label: 'Kew oak' }]);
  const coreRequest = await openWithoutCore(page);
  await openTab(page, 'Collection');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByText('No finds yet')).toHaveCount(0);

  await coreRequest.continue();
  await expect(page.getByTestId('find-row')).toContainText('Kew oak');
});

test('the keyboard cannot reach a tab that is not on display', async ({ page }) => {
  await page.goto('/');
  await waitForPreloadedTabs(page);
  const focusedLabels = new Set<string | null>();
  for (let pressCount = 0; pressCount < 20; pressCount += 1) {
    await page.keyboard.press('Tab');
    focusedLabels.add(await page.evaluate(() => document.activeElement!.ariaLabel));
  }
  expect(focusedLabels).toContain('Take photo');
  expect(focusedLabels).toContain('Games');
  expect(focusedLabels).not.toContain('Search trees');
});

test('a preloaded Collection shows a Find that was saved afterwards', async ({ page }) => {
  await page.goto('/');
  await waitForPreloadedTabs(page);
  await takePhoto(page);
  await confirmFirstCandidate(page);
  await pressButton(page, 'Done');
  await openTab(page, 'Collection');
  await expect(page.getByTestId('find-row')).toHaveCount(1);
});
