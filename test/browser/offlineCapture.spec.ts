import type { Page } from '@playwright/test';
import { confirmFirstCandidate, openTab, pressButton, takePhoto } from './actions.ts';
import { expect, test } from './fixtures.ts';

/** Ends on Collection, still offline. */
async function captureOffline(page: Page) {
  await page.goto('/collection');
  await pressButton(page, 'Identify a tree');
  await page.context().setOffline(true);
  await takePhoto(page);
  await expect(page.getByText('Saved as pending')).toBeVisible();
  await pressButton(page, 'Keep for later');
  await openTab(page, 'Collection');
  await expect(page.getByTestId('find-row')).toContainText(/Pending.*Waiting for signal/);
}

test('acceptance 6: an offline capture is pending, and gains candidates on reconnection', async ({
  page,
  context,
  fakeRecognizer,
}) => {
  await captureOffline(page);
  expect(fakeRecognizer.requests).toHaveLength(0);
  const row = page.getByTestId('find-row');
  const getThumbnailWidth = () =>
    row.locator('img').evaluate((image: HTMLImageElement) => image.naturalWidth);
  await expect.poll(getThumbnailWidth).toBeGreaterThan(0);
  expect(await getThumbnailWidth()).toBeLessThanOrEqual(320);

  await context.setOffline(false);
  await expect(row).toContainText(/Pending.*Ready to review/);
  await row.click();
  await confirmFirstCandidate(page);
  await expect(page.getByText('New to you! 1 of 156')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(row).toContainText('English oak');
});

test('a pending Find survives a restart and a failing server, and can be retried from its detail', async ({
  page,
  context,
  fakeRecognizer,
}) => {
  fakeRecognizer.setResponse({ error: new Error('Fake recognizer failure') });
  await captureOffline(page);
  await context.setOffline(false);
  await page.clock.install();
  await page.reload();
  await page.getByTestId('find-row').click();
  await expect(async () => {
    await page.clock.fastForward(10_000);
    expect(await page.getByText('Couldn’t identify this yet').isVisible()).toBe(true);
  }).toPass({ intervals: [200] });
  await expect(page.getByRole('button', { name: 'Use the tree key' })).toBeVisible();

  fakeRecognizer.setResponse({});
  await pressButton(page, 'Retry');
  await pressButton(page, 'Review matches');
  await confirmFirstCandidate(page);
  await expect(page.getByRole('heading', { name: 'English oak' })).toBeVisible();
});
