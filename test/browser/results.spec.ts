import type { Page } from '@playwright/test';
import { loadLeafPlate } from '../support/leafPhotos.ts';
import { readBrowserFinds } from '../support/readBrowserFinds.ts';
import { confirmFirstCandidate, importPhoto, openTab, pressButton, takePhoto } from './actions.ts';
import { expect, test } from './fixtures.ts';

const toCandidates = (scores: Record<string, number>) =>
  Object.entries(scores).map(([speciesId, score]) => ({ speciesId, score }));
const CLOSE_OAKS = toCandidates({ 'quercus-robur': 0.5, 'quercus-petraea': 0.46, 'fagus-sylvatica': 0.004 });

async function openResults(page: Page) {
  await page.goto('/');
  await takePhoto(page);
  await page.waitForURL(/\/results\//);
}

test('close candidates of one genus are explained, and can be confirmed from the guide', async ({
  page,
  fakeRecognizer,
}) => {
  fakeRecognizer.setResponse({ candidates: toCandidates({ 'salix-alba': 0.45, 'salix-fragilis': 0.4 }) });
  await openResults(page);
  await expect(page.getByText('A willow: 85%')).toBeVisible();

  await pressButton(page, /fragilis, 40% match/);
  await pressButton(page, 'This is it: Crack willow');
  await expect(page.getByRole('alert')).toContainText('Recorded as Crack willow');
  await expect(page).toHaveURL(/\/find\//);

  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeVisible();
});

test('one question re-ranks close leaders, and the Find gets the score on display', async ({
  page,
  fakeRecognizer,
}) => {
  fakeRecognizer.setResponse({ candidates: CLOSE_OAKS });
  await openResults(page);
  const leader = page.getByTestId('candidate').first();
  await pressButton(page, /^Answer one question/);
  await expect(page.getByTestId('key-answer').first()).toBeVisible();
  const answerCount = await page.getByTestId('key-answer').count();
  for (let index = 0; index < answerCount; index += 1) {
    await page.getByTestId('key-answer').nth(index).click();
    await expect(page.getByTestId('key-answer')).toHaveCount(0);
    if ((await leader.innerText()).includes('Quercus petraea')) break;
    await pressButton(page, /^Change your answer/);
  }
  const percentage = await leader.getByText(/^\d+%$/).innerText();
  expect(parseInt(percentage)).toBeGreaterThan(46);

  await confirmFirstCandidate(page);
  await expect(page.getByText(`${percentage} match`)).toBeVisible();
  expect(await readBrowserFinds(page)).toMatchObject([
    { speciesId: 'quercus-petraea', identificationMethod: 'key' },
  ]);
});

test('up to three photos are combined, and the Find keeps the chosen one', async ({
  page,
  fakeRecognizer,
}) => {
  await page.clock.install({ time: new Date('2026-10-05T12:00:00Z') });
  fakeRecognizer.setResponse({ candidates: CLOSE_OAKS });
  await openResults(page);
  await pressButton(page, 'Add another photo. The fruit would help most in October');
  await expect(page.getByText('Fill the frame with a fruit or cone')).toBeVisible();
  fakeRecognizer.setResponse({
    candidates: toCandidates({ 'quercus-petraea': 0.8, 'quercus-robur': 0.1 }),
    subject: 'fruit',
  });
  await takePhoto(page);
  await expect(page.getByTestId('candidate').first()).toContainText('Quercus petraea');

  await pressButton(page, /^Add another photo/);
  await importPhoto(page, await loadLeafPlate('quercus-petraea').resize(333, 333).jpeg().toBuffer());
  await page.getByRole('radio', { name: 'Keep photo 3' }).click();
  await expect(page.getByRole('radio', { name: 'Keep photo 3' })).toBeChecked();
  await expect(page.getByRole('button', { name: /^Use the tree key/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Add another photo/ })).toHaveCount(0);
  expect(fakeRecognizer.requests).toHaveLength(3);

  await confirmFirstCandidate(page);
  await page.reload();
  await expect(page.getByAltText('Your photo')).toHaveJSProperty('naturalWidth', 333);
  expect(await readBrowserFinds(page)).toHaveLength(1);
});

test('a poisonous species is marked on its card, on the saved Find and in the collection', async ({
  page,
  fakeRecognizer,
}) => {
  fakeRecognizer.setResponse({ candidates: toCandidates({ 'taxus-baccata': 0.9, 'abies-alba': 0.05 }) });
  await openResults(page);
  await expect(page.getByTestId('candidate').filter({ hasText: 'poisonous' })).toHaveText([/Taxus baccata/]);
  await confirmFirstCandidate(page);
  await expect(page.getByText('Very poisonous')).toBeVisible();
  await page.goto('/collection');
  await expect(page.getByTestId('find-row')).toContainText('Very poisonous');
});

test('a picture with no plant leads with Retake and tips, and folds every candidate away', async ({
  page,
  fakeRecognizer,
}) => {
  fakeRecognizer.setResponse({
    candidates: toCandidates({ 'quercus-robur': 0.03, 'salix-alba': 0.001 }),
    subject: 'none',
  });
  await openResults(page);
  await expect(page.getByText('No plant in this picture')).toBeVisible();
  await expect(page.getByText('Low confidence, try another leaf')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Photo tips' })).toBeVisible();
  await expect(page.getByTestId('candidate')).toHaveCount(0);
  await pressButton(page, 'Show 2 unlikely matches');
  await expect(page.getByTestId('candidate')).toHaveCount(2);
  await pressButton(page, 'Retake photo');
  await expect(page.getByRole('button', { name: 'Take photo', exact: true })).toBeVisible();
  expect(await readBrowserFinds(page)).toEqual([]);
});

test('a tree that may be outside the guide is flagged, and another tree can be chosen', async ({
  page,
  fakeRecognizer,
}) => {
  fakeRecognizer.setResponse({ candidates: toCandidates({ 'cornus-mas': 0.297 }), outsideScore: 0.65 });
  await openResults(page);
  await expect(page.getByText('This may not be in the guide')).toBeVisible();
  await expect(page.getByText('Low confidence, try another leaf')).toBeVisible();
  await expect(page.getByTestId('candidate')).toContainText('29%');

  await expect(page.getByRole('button', { name: 'Choose another tree' })).toBeInViewport({ ratio: 1 });
  await pressButton(page, 'Choose another tree');
  await page.getByLabel('Search trees').fill('Fagus sylvatica');
  await page.getByText('Fagus sylvatica', { exact: true }).click();
  await page.waitForURL(/\/find\//);
  expect(await readBrowserFinds(page)).toMatchObject([
    { speciesId: 'fagus-sylvatica', identificationMethod: 'manual', confidence: 0 },
  ]);
});

test('Back says that the photo was kept, and offers to discard it', async ({ page }) => {
  await openResults(page);
  await pressButton(page, 'Back');
  await page
    .getByRole('alert')
    .filter({ hasText: 'Kept for later' })
    .getByRole('button', { name: 'Discard' })
    .click();
  await expect.poll(() => readBrowserFinds(page)).toEqual([]);
});

test('a pending Find can be labelled and deleted', async ({ page }) => {
  await openResults(page);
  await expect(page.getByTestId('candidate').first()).toBeVisible();
  await pressButton(page, 'Edit label, date and pin');
  await page.getByLabel('Label', { exact: true }).fill('By the stile');
  await pressButton(page, 'Save');
  await pressButton(page, 'Done');
  await pressButton(page, 'Keep for later');
  await openTab(page, 'Collection');
  await page
    .getByTestId('find-row')
    .filter({ hasText: /Pending.*By the stile/ })
    .click();
  await pressButton(page, 'Delete');
  await page.waitForURL(/\/collection/);
  expect(await readBrowserFinds(page)).toEqual([]);
});

test('several gallery photos become a Find each, past a file that is no photo', async ({ page }) => {
  await page.goto('/');
  const photo = await loadLeafPlate('quercus-robur').jpeg().toBuffer();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a photo'),
  ]);
  await fileChooser.setFiles(
    [photo, Buffer.from('not an image'), photo].map((buffer, index) => ({
      name: `${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
  await expect(page.getByRole('alert')).toContainText('2 of 3 photos imported', { timeout: 90_000 });
  await expect(page.getByTestId('find-row')).toHaveText(Array(2).fill(/Ready to review.*Date unknown/));
});

test('a photo with no date has none until the user adds one, and a future date is refused', async ({
  page,
}) => {
  await page.goto('/');
  await importPhoto(page, await loadLeafPlate('quercus-robur').jpeg().toBuffer());
  await expect(page.getByText('No location', { exact: true })).toBeVisible();
  await confirmFirstCandidate(page);
  await expect(page.getByText('Date unknown')).toBeVisible();

  await pressButton(page, 'Add date');
  await page.getByLabel('Date', { exact: true }).fill('2999-01-01');
  await pressButton(page, 'Use this date');
  await expect(page.getByText('That date is in the future')).toBeVisible();
  await page.getByLabel('Date', { exact: true }).fill('2024-07-02');
  await pressButton(page, 'Use this date');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  await page.reload();
  await expect(page.getByText('2 July 2024')).toBeVisible();
  await expect(page.getByText('Tuesday', { exact: true })).toBeVisible();
});

for (const [geolocation, expectedMessage] of [
  [null, 'Couldn’t find your position'],
  [{ latitude: 51.5, longitude: -0.1, accuracy: 3000 }, 'Your position is approximate'],
] as const) {
  test(`Results says "${expectedMessage}", and takes a pin`, async ({ page, context }) => {
    await context.setGeolocation(geolocation);
    await openResults(page);
    await expect(page.getByText(expectedMessage)).toBeVisible();
    await pressButton(page, 'Add a pin');
    await page.getByRole('dialog').getByRole('textbox').fill('52.2, -1.5');
    await pressButton(page, 'Use this position');
    await expect(page.getByText(expectedMessage)).toBeHidden();
    expect(await readBrowserFinds(page)).toMatchObject([{ status: 'pending', lat: 52.2, lng: -1.5 }]);
  });
}
