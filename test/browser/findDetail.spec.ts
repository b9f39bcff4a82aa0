import type { Find } from '@leafmark/domain/finds';
import type { Page } from '@playwright/test';
import { seedBrowserFinds } from '../support/seedBrowserFinds.ts';
import { dragFingers, pressButton, saveEdits } from './actions.ts';
import { expect, test } from './fixtures.ts';

const getField = (page: Page, name: string) => page.getByRole('textbox', { name });

async function openFind(page: Page, overrides: Partial<Find> = {}) {
  await seedBrowserFinds(page, [overrides]);
  await page.goto('/collection');
  await page.getByTestId('find-row').click();
  await page.waitForURL(/\/find\//);
}

test('acceptance 7: a label of 61 characters is refused and one of 60 is saved', async ({ page }) => {
  await openFind(page, { label: 'Gate' });
  await getField(page, 'Label').fill('a'.repeat(61));
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([/^The label is too long/, /wasn’t saved.*60 characters/]);
  await expect(getField(page, 'Label')).toBeFocused();
  await page.reload();
  await expect(getField(page, 'Label')).toHaveValue('Gate');

  const label = `${'a'.repeat(59)}🌳`;
  await getField(page, 'Label').fill(label);
  await expect(page.getByText('60/60')).toBeVisible();
  await saveEdits(page);
  await page.reload();
  await expect(getField(page, 'Label')).toHaveValue(label);
});

test('the local day is shown, with a grid reference no finer than the fix', async ({ page }) => {
  await openFind(page, { accuracyM: 120 });
  await expect(page.getByText('15 June 2026')).toBeVisible();
  await expect(page.getByText('Monday at 00:30')).toBeVisible();
  await expect(page.getByText('TQ 306 783')).toBeVisible();
  await expect(page.getByText('Guide picture')).toBeVisible();
});

test('leaving with unsaved edits asks first, from the app and from the browser', async ({ page }) => {
  await openFind(page, { label: 'Gate' });
  await getField(page, 'Label').fill('Stile');
  await page.goBack();
  await pressButton(page, 'Keep editing');
  await expect(getField(page, 'Label')).toHaveValue('Stile');

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard changes');
  await expect(page).toHaveURL(/\/collection$/);
  await expect(page.getByTestId('find-row')).toContainText('Gate');
});

test('the species can be changed, and the Find deleted', async ({ page }) => {
  await openFind(page);
  await pressButton(page, 'Change species');
  await expect(page.getByTestId('species-row').nth(1)).toContainText(/petraea.*11% match/);
  await page.getByRole('searchbox', { name: 'Search trees' }).fill('rowan');
  await pressButton(page, /Sorbus aucuparia/);
  await saveEdits(page);
  await pressButton(page, 'Done');
  await expect(page.getByTestId('find-row')).toContainText('Rowan');

  await page.getByTestId('find-row').click();
  await getField(page, 'Notes').fill('Unsaved');
  await pressButton(page, 'Delete find');
  await expect(page.getByText('No finds yet')).toBeVisible();
});

test('the pin can be dragged, set to the current position and removed', async ({ page }) => {
  await openFind(page);
  await pressButton(page, 'Move pin');
  const dialog = page.getByRole('dialog');
  const { x, y } = (await dialog.locator('.map-active-pin').boundingBox())!;
  await dragFingers(page, { from: [x + 22, y + 22], to: [x + 22, y - 100] });
  await expect(dialog.getByText(/^TQ 306\d 784\d$/)).toBeVisible();

  await pressButton(page, 'My location');
  await expect(dialog.getByText(/51\.47871, -0\.29563/)).toBeVisible();
  await pressButton(page, 'Use this position');
  await saveEdits(page);
  await page.reload();
  await expect(page.getByText(/51\.47871, -0\.29563/)).toBeVisible();

  await pressButton(page, 'Remove pin');
  await saveEdits(page);
  await page.reload();
  await expect(page.getByText(/No location yet/)).toBeVisible();
});

test('with location denied, the pin editor starts on the UK and takes a typed position', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openFind(page, { lat: undefined, lng: undefined, accuracyM: undefined });
  await pressButton(page, 'Add a pin');
  await expect(page.getByText('London', { exact: true })).toBeInViewport();
  await expect(page.getByText('Edinburgh')).toBeInViewport();
  await pressButton(page, 'My location');
  await expect(page.getByText(/isn’t allowed to use your location/)).toBeVisible();

  await getField(page, 'Grid reference').fill('nt 191 70');
  await pressButton(page, 'Use this position');
  await expect(page.getByText(/needs two equal groups/)).toBeVisible();
  await getField(page, 'Grid reference').fill('nt19187094');
  await pressButton(page, 'Use this position');
  await saveEdits(page);
  await page.reload();
  await expect(page.getByText('NT 1918 7094')).toBeVisible();
});

test('two tabs that edit the same Find and add their own lose nothing', async ({ page, context }) => {
  await openFind(page);
  const otherPage = await context.newPage();
  await otherPage.goto(page.url());
  await getField(page, 'Label').fill('From the first tab');
  await getField(otherPage, 'Notes').fill('From the second tab');
  await saveEdits(otherPage);
  await expect(getField(page, 'Notes')).toHaveValue('From the second tab');
  await saveEdits(page);

  await Promise.all(
    [page, otherPage].map(async (tab) => {
      await tab.goto('/species/taxus-baccata');
      await pressButton(tab, 'Add a find');
      await pressButton(tab, 'No, add without a pin');
      await tab.waitForURL(/\/find\//);
    }),
  );
  await otherPage.goto('/collection');
  await expect(otherPage.getByTestId('find-row')).toHaveCount(3);
  await otherPage.getByText('From the first tab').click();
  await expect(getField(otherPage, 'Notes')).toHaveValue('From the second tab');
});
