import type { Page } from '@playwright/test';
import { seedBrowserFinds } from '../support/seedBrowserFinds.ts';
import { confirmFirstCandidate, pauseClock, pressButton, takePhoto } from './actions.ts';
import { expect, test } from './fixtures.ts';

/** Returns a function that lists the lower edge of every toast after each DOM change since this call. */
async function recordToastBottoms(page: Page) {
  const bottoms = await page.evaluateHandle(() => {
    const values: number[] = [];
    new MutationObserver(() => {
      for (const toast of document.querySelectorAll('[role=alert]'))
        values.push(toast.getBoundingClientRect().bottom);
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    return values;
  });
  return () => bottoms.jsonValue();
}

test('the "Saved" toast never passes over Done, where it would take the press', async ({ page }) => {
  await page.goto('/');
  await takePhoto(page);
  await expect(page.getByTestId('candidate').first()).toBeVisible();
  const listBottoms = await recordToastBottoms(page);
  await confirmFirstCandidate(page);

  const doneBox = (await page.getByRole('button', { name: 'Done' }).boundingBox())!;
  await expect.poll(listBottoms).not.toEqual([]);
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(Math.max(...(await listBottoms()))).toBeLessThanOrEqual(doneBox.y);
});

test('the "Saved" toast does not stay over the shutter after Done', async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
  await takePhoto(page);
  await expect(page.getByTestId('candidate').first()).toBeVisible();
  await pauseClock(page);
  await confirmFirstCandidate(page);
  await page.clock.runFor(1000);
  await expect(page.getByRole('alert')).toContainText('Saved to your collection');

  await pressButton(page, 'Done');
  await page.getByRole('button', { name: 'Take photo' }).click({ trial: true });
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('the undo toast never passes over the tab bar, where a press would restore the Find', async ({
  page,
}) => {
  await seedBrowserFinds(page, [{}]);
  await page.goto('/collection');
  const tabBarBox = (await page.getByRole('tablist').boundingBox())!;
  await page.getByTestId('find-row').click();
  const listBottoms = await recordToastBottoms(page);
  await pressButton(page, 'Delete find');

  await expect.poll(listBottoms).not.toEqual([]);
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(Math.max(...(await listBottoms()))).toBeLessThanOrEqual(tabBarBox.y);
});
