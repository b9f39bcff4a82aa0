import type { Page } from '@playwright/test';
import { seedBrowserFinds } from '../support/seedBrowserFinds.ts';
import { dragFingers, openTab, pauseClock, pressButton } from './actions.ts';
import { expect, test } from './fixtures.ts';

const FINDS = [
  { label: 'By the café', createdAt: '2026-05-01T10:00:00.000Z' },
  {
    label: 'Churchyard',
    speciesId: 'taxus-baccata',
    createdAt: '2026-06-14T23:30:00.000Z',
    sync: { shared: true },
  },
  {
    label: 'Gran’s garden',
    status: 'unidentified',
    speciesId: undefined,
    createdAt: '2026-04-01T10:00:00.000Z',
  },
] as const;

const getRows = (page: Page) => page.getByTestId('find-row');

async function openCollection(page: Page) {
  await seedBrowserFinds(page, [...FINDS]);
  await page.goto('/collection');
  await expect(getRows(page)).toHaveCount(FINDS.length);
}

async function swipeRow(page: Page, label: string, distance = 260) {
  const box = (await getRows(page).filter({ hasText: label }).boundingBox())!;
  const y = box.y + box.height / 2;
  await dragFingers(page, { from: [340, y], to: [340 - distance, y] });
}

test('acceptance 1: a fresh install has an empty collection and a map without pins', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Collection');
  await expect(page.getByText('No finds yet')).toBeVisible();
  await expect(page.getByText('0 finds')).toBeVisible();
  await expect(getRows(page)).toHaveCount(0);

  await openTab(page, 'Map');
  await expect(page.getByText('Your identified trees will appear here')).toBeVisible();
  await expect(page.getByText('London', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Pin:|Group of)/ })).toHaveCount(0);
});

test('Finds are listed newest first, and can be searched and filtered', async ({ page }) => {
  await openCollection(page);
  await expect(page.getByText('2 of 156 species')).toBeVisible();
  await expect(getRows(page)).toHaveText([
    /Churchyard.*15 Jun 2026.*Sign in to share/,
    /English oak.*By the café.*1 May 2026.*Private/,
    /Unidentified.*Gran’s garden/,
  ]);

  const search = page.getByRole('searchbox', { name: 'Search your finds' });
  await search.fill(' CAFE');
  await expect(getRows(page)).toHaveText([/By the café/]);
  await search.fill('nowhere');
  await pressButton(page, 'Show all finds');

  await pressButton(page, 'All species');
  await expect(page.getByTestId('species-row')).toHaveCount(2);
  await pressButton(page, /Taxus baccata/);
  await expect(getRows(page)).toHaveText([/Churchyard/]);
  await getRows(page).click();
  await expect(page.getByRole('textbox', { name: 'Label' })).toHaveValue('Churchyard');
});

test('acceptance 9: a swiped Find comes back with undo, and otherwise stays deleted', async ({ page }) => {
  await page.clock.install();
  await openCollection(page);
  await pauseClock(page);

  await swipeRow(page, 'Churchyard');
  await expect(getRows(page)).toHaveCount(2);
  await page.clock.fastForward(4900);
  await pressButton(page, /^Undo/);
  await expect(getRows(page)).toHaveCount(3);

  await swipeRow(page, 'By the café');
  await expect(page.getByRole('button', { name: /^Undo.*café/ })).toBeVisible();
  await page.clock.fastForward(5100);
  await expect(page.getByRole('button', { name: /^Undo/ })).toHaveCount(0);

  await page.clock.resume();
  await page.reload();
  await expect(getRows(page)).toHaveText([/Churchyard/, /Gran’s garden/]);
});

test('quick deletions are undone separately, and a restart during undo keeps the deletion', async ({
  page,
}) => {
  await page.clock.install();
  await openCollection(page);
  await pauseClock(page);
  for (const [index, { label }] of FINDS.entries()) {
    await swipeRow(page, label);
    await expect(getRows(page)).toHaveCount(FINDS.length - index - 1);
  }
  await page.clock.runFor(1000);
  await pressButton(page, /^Undo.*café/);
  await pressButton(page, /^Undo.*garden/);
  await expect(page.getByText('2 finds')).toBeVisible();

  await page.clock.resume();
  await page.reload();
  await expect(getRows(page)).toHaveText([/By the café/, /Gran’s garden/]);
});

test('a short drag with the mouse neither deletes nor opens a Find', async ({ page }) => {
  await openCollection(page);
  const row = getRows(page).first();
  const { x, y } = (await row.boundingBox())!;
  await page.mouse.move(300, y + 20);
  await page.mouse.down();
  await page.mouse.move(260, y + 20, { steps: 20 });
  await expect(page.getByText('Delete', { exact: true })).toBeVisible();
  await page.mouse.up();

  await expect.poll(async () => (await row.boundingBox())?.x).toBe(x);
  await expect(getRows(page)).toHaveCount(3);
  await expect(page).toHaveURL(/\/collection$/);
});

test('Species detail previews a few of hundreds of Finds, and lists the rest on request', async ({
  page,
}) => {
  await seedBrowserFinds(
    page,
    Array.from({ length: 300 }, (_, index) => ({ label: `Oak ${index}` })),
  );
  await page.goto('/species/quercus-robur');
  await expect(getRows(page)).toHaveCount(3);

  await pressButton(page, 'See all 300 finds');
  await page.getByRole('dialog').getByText('Oak 295').click();
  await expect(page.getByRole('textbox', { name: 'Label' })).toHaveValue('Oak 295');
});
