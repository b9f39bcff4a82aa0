import { getSpecies } from '@leafmark/domain/catalogue';
import { getGuideEntry, isCommon } from '@leafmark/domain/guide';
import type { Locator, Page } from '@playwright/test';
import { pressButton, waitForServiceWorker } from './actions.ts';
import { expect, test } from './fixtures.ts';
import { expectImageLoaded } from './images.ts';
import { DOWNLOAD_TIMEOUT_MS, waitForSmallPlates } from './plateCache.ts';

/** Nothing that a player can see or hear gives the answer, so the test reads it from the asset's path. */
async function getPicturedSpecies(container: Locator) {
  const source = await container.locator('img').first().getAttribute('src');
  return getSpecies(/\/(?:species|games)\/([a-z]+-[a-z]+)/.exec(source!)![1]!);
}

/** Answers wrongly in the first `missCount` rounds. Returns the species of each round. */
async function playGame(page: Page, missCount: number) {
  const askedSpecies = [];
  for (let roundIndex = 0; roundIndex < 10; roundIndex += 1) {
    await expect(page.getByText(`Round ${roundIndex + 1} of 10`)).toBeVisible();
    const picture = page.getByTestId('game-picture');
    await expectImageLoaded(picture.locator('img'));
    const species = await getPicturedSpecies(picture);
    askedSpecies.push(species);

    const options = page.getByTestId('game-option');
    await expect(options).toHaveCount(4);
    const answer = page
      .getByText(species.commonName, { exact: true })
      .or(page.locator(`img[src*="/${species.id}/"]`));
    const isMiss = roundIndex < missCount;
    await options
      .filter(isMiss ? { hasNot: answer } : { has: answer })
      .first()
      .click();

    const feedback = page.getByRole('alert').filter({ hasText: species.commonName });
    await expect(feedback).toContainText(isMiss ? 'Not quite' : 'Right!');
    await expect(feedback).toContainText(getGuideEntry(species.id).fieldMarks[0]!);
    await expect(
      page.getByRole('button', { name: `${species.commonName}, the right answer` }),
    ).toBeDisabled();
    await pressButton(page, roundIndex < 9 ? 'Next' : 'See your score');
  }
  return askedSpecies;
}

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 11: "Name that leaf" plays ten rounds offline, and the best score persists', async ({
    page,
    context,
    server,
  }) => {
    test.setTimeout(DOWNLOAD_TIMEOUT_MS + 120_000);
    await page.goto('/games');
    await waitForServiceWorker(page);
    await waitForSmallPlates(page, /(leaf|needle)-small\./);
    await context.setOffline(true);
    await server.stopListening();
    await page.reload();

    await pressButton(page, 'Play Name that leaf');
    expect(new Set(await playGame(page, 2)).size).toBe(10);
    await expect(page.getByTestId('game-summary')).toContainText('New best score!');
    await expect(page.getByTestId('game-summary')).toContainText('8 / 10Your score');

    await pressButton(page, 'All games');
    await expect(page).toHaveURL(/\/games$/);
    await page.reload();
    await expect(page.getByTestId('game-nameLeaf')).toContainText('8 / 10');
    await expect(page.getByTestId('game-matchPart')).toContainText('None yet');
  });
});

test('"Match the part" links missed species to the guide and keeps the higher score', async ({ page }) => {
  test.slow();
  await page.goto('/games');
  await pressButton(page, 'Play Match the part');
  const [missedSpecies] = await playGame(page, 1);
  await expect(page.getByTestId('species-row')).toContainText([missedSpecies!.commonName]);
  await page.getByTestId('species-row').click();
  await expect(page).toHaveURL(`/species/${missedSpecies!.id}`);
  await pressButton(page, 'Back');

  await pressButton(page, 'Play again');
  await playGame(page, 6);
  await expect(page.getByTestId('game-summary')).toContainText('4 / 10Your score9 / 10Best score');
  await expect(page.getByTestId('game-summary')).not.toContainText('New best');
});

test('the next round is preloaded, and no label names the answer', async ({ page }) => {
  await page.goto('/play/matchPart');
  const preloader = page.getByTestId('round-preloader');
  await expect(preloader.locator('img')).toHaveCount(5);
  for (const image of await preloader.locator('img').all()) await expectImageLoaded(image);
  const preloadedSpecies = await getPicturedSpecies(preloader);

  await page.getByTestId('game-option').first().click();
  await pressButton(page, 'Next');
  await expect(page.getByText('Round 2 of 10')).toBeVisible();
  expect(await getPicturedSpecies(page.getByTestId('game-picture'))).toBe(preloadedSpecies);
  // Retries while the placeholder, which has the same name, is still there.
  await expect(page.getByRole('img', { name: /^Fruit\. / }).filter({ visible: true })).toHaveCount(1);
  expect(await page.getByRole('main').ariaSnapshot()).not.toContain(preloadedSpecies.commonName);
});

test('a new player meets only common trees, and each choice of trees has its own best score', async ({
  page,
}) => {
  await page.goto('/games');
  await expect(page.getByRole('radio', { name: 'Common trees' })).toBeChecked();
  await pressButton(page, 'Play Name that leaf');
  expect((await playGame(page, 3)).filter(({ id }) => !isCommon(id))).toEqual([]);
  await pressButton(page, 'Back');

  const card = page.getByTestId('game-nameLeaf');
  await expect(card).toContainText('7 / 10');
  await page.getByRole('radio', { name: 'All trees' }).click();
  await expect(card).toContainText('None yet');
  await page.getByRole('radio', { name: 'My trees' }).click();
  await expect(card.getByRole('button')).toBeDisabled();
});

test('"My trees" starts with a found tree, and Back asks before discarding the game', async ({ page }) => {
  await page.goto('/species/ginkgo-biloba');
  await pressButton(page, 'Add a find');
  await pressButton(page, 'No, add without a pin');
  await page.waitForURL(/\/find\//);
  await page.goto('/games');
  await page.getByRole('radio', { name: 'My trees' }).click();
  await pressButton(page, 'Play Name that leaf');
  await pressButton(page, 'Ginkgo');

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep playing');
  await expect(page.getByText('Score 1')).toBeVisible();
  await page.goBack();
  await pressButton(page, 'Leave game');
  await expect(page.getByTestId('game-nameLeaf')).toBeVisible();
  await expect(page).toHaveURL(/\/games$/);
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 375, height: 667 },
  { width: 320, height: 568 },
]) {
  test(`feedback leaves the question and its options in view at ${viewport.width} wide`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await page.goto('/play/matchPart');
    await page.getByTestId('game-option').last().click();
    await expect(page.getByText(/^(Right!|Not quite\.) It’s/)).toBeInViewport();
    const question = [page.getByText('Which leaf goes with'), page.getByTestId('game-picture')];
    for (const element of [...question, ...(await page.getByTestId('game-option').all())])
      await expect(element).toBeInViewport({ ratio: 0.99 });
  });
}

test('a link to an unknown game says so', async ({ page }) => {
  await page.goto('/play/chess');
  await expect(page.getByText('There’s no such game')).toBeVisible();
});
