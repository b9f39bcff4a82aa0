import { findDifference } from '@leafmark/domain/guide';
import { pressButton, takePhoto } from './actions.ts';
import { expect, test } from './fixtures.ts';

test('Compare opens from a look-alike, calls out differences and swaps a species', async ({ page }) => {
  await page.goto('/species/quercus-robur');
  await pressButton(page, 'Compare with Sessile oak');
  const screen = page.getByRole('main');
  await expect(screen).toContainText(findDifference('quercus-robur', 'quercus-petraea')!);
  await expect(screen.getByRole('heading', { level: 2 })).toContainText([
    'Leaf',
    'Twig',
    'Fruit',
    'Bark',
    'Flower',
    'Seed',
  ]);
  await expect(
    page.getByRole('group', { name: 'Leaf stalk. English oak: Shorter. Sessile oak: Longer.' }),
  ).toBeVisible();

  await pressButton(page, 'Sessile oak leaf, open full screen');
  await expect(page.getByRole('dialog')).toContainText('Sessile oak leaf');
  await pressButton(page, 'Close');

  await pressButton(page, 'Sessile oak, change this tree');
  await page.getByRole('dialog').getByLabel('Search trees').fill('scots');
  await page.getByRole('dialog').getByText('Scots pine').click();
  await expect(page).toHaveURL('/compare/quercus-robur/pinus-sylvestris');
  await expect(page.getByRole('heading', { name: 'Fruit and cone' })).toBeVisible();
});

test('Compare warns which of two chestnuts is poisonous, and links to both', async ({ page }) => {
  await page.goto('/compare/aesculus-hippocastanum/castanea-sativa');
  await expect(page.getByText('Poisonous', { exact: true })).toBeInViewport();
  await expect(page.getByText(/Never mistake conkers/)).toBeVisible();

  for (const [name, speciesId] of [
    ['Horse chestnut', 'aesculus-hippocastanum'],
    ['Sweet chestnut', 'castanea-sativa'],
  ]) {
    await pressButton(page, `Guide page for ${name}`);
    await expect(page).toHaveURL(`/species/${speciesId}`);
    await pressButton(page, 'Back');
  }
});

test('from Results, the photo stays in view and either species can be confirmed', async ({
  page,
  fakeRecognizer,
}) => {
  fakeRecognizer.setResponse({
    candidates: [
      { speciesId: 'fagus-sylvatica', score: 0.5 },
      { speciesId: 'carpinus-betulus', score: 0.4 },
    ],
  });
  await page.goto('/');
  await takePhoto(page);
  await pressButton(page, 'Compare Beech');
  await page.getByRole('heading', { name: 'Where they grow' }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('button', { name: /^Your photo/ })).toBeInViewport({ ratio: 0.99 });

  await pressButton(page, 'This is it: Hornbeam');
  await expect(page.getByText('Recorded as Hornbeam')).toBeVisible();
  await expect(page).toHaveURL(/\/find\//);
});

test('a link with an unknown species says so, and an unknown Find is ignored', async ({ page }) => {
  await page.goto('/compare/quercus-robur/triffid');
  await expect(page.getByText('These trees aren’t both in the guide')).toBeVisible();

  await page.goto('/compare/quercus-robur/quercus-rubra?findId=missing');
  await expect(page.getByText('How to tell them apart')).toBeVisible();
  await expect(page.getByRole('button', { name: /^This is it/ })).toHaveCount(0);
});
